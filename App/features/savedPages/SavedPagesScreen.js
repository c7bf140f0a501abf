import { FlashList } from '@shopify/flash-list';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ActionSheet } from '../../components/ActionSheet';
import { CardSegment } from '../../components/Card';
import { MessageView } from '../../components/MessageView';
import { RowWithMenu } from '../../components/RowWithMenu';
import { Screen, ScreenTitle } from '../../components/Screen';
import { SiteRow } from '../../components/SiteRow';
import { useFormatters } from '../../i18n/useFormatters';
import { getDisplayHost, getPageName } from '../../network/displayUrl';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { useTabActions } from '../tabs/useTabActions';
import { selectSavedPages } from './savedPagesSlice';
import { useSavedPageActions } from './useSavedPageActions';

export function SavedPagesScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { openPage } = useTabActions();
  const savedPages = useSelector(selectSavedPages);
  const { refreshCopy, removeCopy, refreshingId } = useSavedPageActions();
  const [selectedPage, setSelectedPage] = useState(null);

  function getActions(savedPage) {
    return [
      { icon: RotateCw, label: t('savedPages.refresh'), onPress: () => refreshCopy(savedPage) },
      {
        icon: Trash,
        label: t('savedPages.remove'),
        isDestructive: true,
        onPress: () => removeCopy(savedPage),
      },
    ];
  }

  function renderRow({ item: savedPage, index }) {
    const { id, title, url, savedAt } = savedPage;
    const status = id === refreshingId ? t('savedPages.refreshing') : formatDateTime(savedAt);
    return (
      <CardSegment isFirst={index === 0} isLast={index === savedPages.length - 1}>
        <RowWithMenu
          as={SiteRow}
          role="link"
          name={getPageName(savedPage)}
          title={title}
          url={url}
          subtitle={`${status} · ${getDisplayHost(url)}`}
          actions={getActions(savedPage)}
          onPress={() => openPage(url, { savedPageId: id })}
          onOpenMenu={() => setSelectedPage(savedPage)}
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
          title={getPageName(selectedPage)}
          subtitle={selectedPage.url}
          actions={getActions(selectedPage)}
          onClose={() => setSelectedPage(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SCREEN_MARGIN },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
