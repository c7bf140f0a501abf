import HardDrive from 'lucide-react-native/icons/hard-drive';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { Screen, ScreenTitle } from '../../components/Screen';
import { selectHistoryStatus } from '../../store/storageSlice';
import { loadHistory } from '../../store/storageThunks';
import { useTheme } from '../../theme/ThemeContext';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { Banner } from '../banner/Banner';
import { ClearHistorySheet } from './ClearHistorySheet';
import { HistoryList } from './HistoryList';
import { selectHistoryEntryCount } from './historySelectors';

export function HistoryScreen() {
  const { t } = useTranslation();
  const status = useSelector(selectHistoryStatus);
  const hasEntries = useSelector(selectHistoryEntryCount) > 0 && status === 'ready';
  const [isClearSheetOpen, setIsClearSheetOpen] = useState(false);

  const clearButton = (
    <Button
      variant="plain"
      label={t('history.clear.action')}
      onPress={() => setIsClearSheetOpen(true)}
      style={styles.clearButton}
    />
  );

  return (
    <Screen actions={hasEntries && clearButton} footer={<Banner />}>
      {hasEntries ? (
        <HistoryList />
      ) : (
        <>
          <ScreenTitle style={styles.title}>{t('history.title')}</ScreenTitle>
          <StatusView status={status} />
        </>
      )}
      {isClearSheetOpen && <ClearHistorySheet onClose={() => setIsClearSheetOpen(false)} />}
    </Screen>
  );
}

function StatusView({ status }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();

  if (status === 'loading') {
    return (
      <ActivityIndicator
        aria-label={t('history.loading')}
        color={colors.textSecondary}
        style={styles.spinner}
      />
    );
  }
  if (status === 'failed') {
    return (
      <MessageView
        icon={HardDrive}
        title={t('history.readFailedTitle')}
        message={t('history.readFailedMessage')}
      >
        <Button label={t('common.retry')} onPress={() => dispatch(loadHistory())} />
      </MessageView>
    );
  }
  return <MessageView icon={History} title={t('history.emptyTitle')} message={t('history.emptyMessage')} />;
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SCREEN_MARGIN },
  clearButton: { paddingHorizontal: 12 },
  spinner: { flex: 1 },
});
