import { FlashList } from '@shopify/flash-list';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ActionSheet } from '../../components/ActionSheet';
import { CardSegment } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { MessageView } from '../../components/MessageView';
import { Screen, ScreenTitle } from '../../components/Screen';
import { SiteRow } from '../../components/SiteRow';
import { useFormatters } from '../../i18n/useFormatters';
import { getDisplayHost } from '../../network/displayUrl';
import { useTheme } from '../../theme/ThemeContext';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { useTabActions } from '../tabs/useTabActions';
import { selectSavedPages } from './savedPagesSlice';
import { useSavedPageActions } from './useSavedPageActions';

export function SavedPagesScreen() {
  const { t } = useTranslation();
  const savedPages = useSelector(selectSavedPages);
  const { refreshCopy, removeCopy, refreshingId } = useSavedPageActions();
  const [selectedPage, setSelectedPage] = useState(null);

  function renderRow({ item: savedPage, index }) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === savedPages.length - 1}>
        <SavedPageRow
          savedPage={savedPage}
          isRefreshing={savedPage.id === refreshingId}
          onOpenMenu={setSelectedPage}
        />
      </CardSegment>
    );
  }

  return (
    <Screen>
      <ScreenTitle style={styles.title}>{t('savedPages.title')}</ScreenTitle>
      {savedPages.length === 0 ? (
        <MessageView
          icon={Download}
          title={t('savedPages.emptyTitle')}
          message={t('savedPages.emptyMessage')}
        />
      ) : (
        <FlashList
          data={savedPages}
          renderItem={renderRow}
          keyExtractor={(savedPage) => savedPage.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
      {selectedPage && (
        <ActionSheet
          title={selectedPage.title || getDisplayHost(selectedPage.url)}
          subtitle={selectedPage.url}
          actions={[
            { icon: RotateCw, label: t('savedPages.refresh'), onPress: () => refreshCopy(selectedPage) },
            {
              icon: Trash,
              label: t('savedPages.remove'),
              isDestructive: true,
              onPress: () => removeCopy(selectedPage),
            },
          ]}
          onClose={() => setSelectedPage(null)}
        />
      )}
    </Screen>
  );
}

function SavedPageRow({ savedPage, isRefreshing, onOpenMenu }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const { openPage } = useTabActions();
  const { id, title, url, savedAt } = savedPage;
  return (
    <View style={styles.row}>
      <SiteRow
        role="link"
        title={title}
        url={url}
        subtitle={`${formatDateTime(savedAt)} · ${getDisplayHost(url)}`}
        onPress={() => openPage(url, { savedPageId: id })}
        onLongPress={() => onOpenMenu(savedPage)}
        style={styles.site}
      />
      <IconButton
        icon={Ellipsis}
        color="textSecondary"
        label={t('common.moreActions', { title: title || getDisplayHost(url) })}
        aria-busy={isRefreshing}
        onPress={() => onOpenMenu(savedPage)}
      >
        {isRefreshing ? <ActivityIndicator color={colors.textSecondary} /> : null}
      </IconButton>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SCREEN_MARGIN },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  site: { flex: 1, paddingRight: 0 },
});
