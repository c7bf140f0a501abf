import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { SectionNote } from '../../components/SectionLabel';
import { showToast } from '../../components/showToast';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../services/ServicesContext';
import { flushStorage, removeCorruptValues } from '../../store/storageThunks';
import { selectBookmarkCount } from '../bookmarks/bookmarkSelectors';
import { deleteAllBookmarks } from '../bookmarks/bookmarkThunks';
import { selectHistoryEntryCount } from '../history/historySelectors';
import { clearHistory } from '../history/historyThunks';
import { selectSavedPages } from '../savedPages/savedPagesSlice';
import { deleteAllSavedPages } from '../savedPages/savedPageThunks';
import { selectSyncedCollections } from '../sync/syncSelectors';
import { selectTabCount } from '../tabs/tabsSlice';
import { discardAllTabs } from '../tabs/tabThunks';

const DATA_KINDS = [
  { id: 'history', icon: History, clearData: () => clearHistory('all') },
  { id: 'tabs', icon: Copy, clearData: discardAllTabs },
  { id: 'savedPages', icon: Download, clearData: deleteAllSavedPages },
  { id: 'bookmarks', icon: BookOpen, clearData: deleteAllBookmarks },
];

function selectCounts(state) {
  return {
    history: selectHistoryEntryCount(state),
    tabs: selectTabCount(state),
    savedPages: selectSavedPages(state).length,
    bookmarks: selectBookmarkCount(state),
  };
}

export function ClearDataScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { triggerHaptic } = useServices();
  const counts = useSelector(selectCounts, shallowEqual);
  const syncedCollections = useSelector(selectSyncedCollections, shallowEqual);
  const [selection, setSelection] = useState({
    history: true,
    tabs: false,
    savedPages: false,
    bookmarks: false,
  });
  const [isConfirming, setIsConfirming] = useState(false);
  const selectedKinds = DATA_KINDS.filter(({ id }) => selection[id]);
  const syncedKinds = selectedKinds.filter(({ id }) => syncedCollections[id]);

  function getRowProps({ id, icon }) {
    return {
      icon,
      title: t(`settings.clearData.kinds.${id}`),
      subtitle: t(`settings.clearData.counts.${id}`, { count: counts[id] }),
    };
  }

  async function clearSelectedData() {
    setIsConfirming(false);
    triggerHaptic();
    try {
      await Promise.all(selectedKinds.map(({ clearData }) => dispatch(clearData())));
      await dispatch(removeCorruptValues(selectedKinds.map(({ id }) => id)));
      await dispatch(flushStorage());
      showToast(t('settings.clearData.done'));
      navigation.goBack();
    } catch {
      showToast(t('settings.clearData.failed'));
    }
  }

  return (
    <ScrollScreen title={t('settings.clearData.title')}>
      <Card>
        {DATA_KINDS.map((kind) => (
          <SwitchRow
            key={kind.id}
            {...getRowProps(kind)}
            isOn={selection[kind.id]}
            onChange={(isOn) => setSelection({ ...selection, [kind.id]: isOn })}
          />
        ))}
      </Card>
      <SectionNote>{t('settings.clearData.historyNote')}</SectionNote>
      <Button
        variant="danger"
        label={t('settings.clearData.action')}
        disabled={selectedKinds.length === 0}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.clearData.confirmTitle')}
          message={t('settings.clearData.confirmMessage')}
          confirmLabel={t('settings.clearData.confirm')}
          onConfirm={clearSelectedData}
          onClose={() => setIsConfirming(false)}
        >
          <Card>
            {selectedKinds.map((kind) => (
              <Row key={kind.id} {...getRowProps(kind)} />
            ))}
          </Card>
          {syncedKinds.map(({ id }) => (
            <Notice
              key={id}
              icon={RefreshCw}
              message={t(`settings.clearData.syncWarnings.${id}`)}
              style={styles.notice}
            />
          ))}
        </ConfirmSheet>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 24 },
  notice: { marginTop: 0 },
});
