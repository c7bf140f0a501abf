import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Folder from 'lucide-react-native/icons/folder';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useSelector } from 'react-redux';
import { ActionSheet } from '../../components/ActionSheet';
import { CardSegment } from '../../components/Card';
import { IconTile } from '../../components/Initial';
import { Row } from '../../components/Row';
import { RowWithMenu } from '../../components/RowWithMenu';
import { SiteRow } from '../../components/SiteRow';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { useTabActions } from '../tabs/useTabActions';
import { selectBookmarkTree } from './bookmarkSelectors';
import { getUnsortedChildren } from './bookmarkTree';
import { DeleteFolderSheet } from './DeleteFolderSheet';
import { useBookmarkActions } from './useBookmarkActions';

export const DRAG_DELAY_MS = 350;

/** A bookmark or folder in `BookmarkList`, with its menu. A long press drags it, or opens the menu in search results. */
export const BookmarkRow = memo(function BookmarkRow({ row, index, rowCount, isReorderable }) {
  const { triggerHaptic } = useServices();
  const startDrag = useReorderableDrag();
  const [openSheet, setOpenSheet] = useState(null);
  const onDeleteFolder = () => setOpenSheet('deleteFolder');
  const actions = useBookmarkActions({ row, index, rowCount, isReorderable, onDeleteFolder });
  const openMenu = () => setOpenSheet('menu');
  const closeSheet = () => setOpenSheet(null);

  function startDragWithHaptic() {
    triggerHaptic();
    startDrag();
  }

  return (
    <CardSegment isFirst={index === 0} isLast={index === rowCount - 1}>
      <RowWithMenu
        as={row.isFolder ? FolderRow : PageRow}
        row={row}
        name={row.title}
        trailingIcon={row.isFolder ? ChevronRight : isReorderable && GripVertical}
        actions={actions}
        onOpenMenu={openMenu}
        onLongPress={isReorderable ? startDragWithHaptic : openMenu}
        delayLongPress={DRAG_DELAY_MS}
      />
      {openSheet === 'menu' && (
        <ActionSheet title={row.title} subtitle={row.url} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'deleteFolder' && <DeleteFolderSheet folder={row} onClose={closeSheet} />}
    </CardSegment>
  );
});

function FolderRow({ row: { id, title }, ...rowProps }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const count = useSelector((state) => getUnsortedChildren(selectBookmarkTree(state), id).length);
  return (
    <Row
      aria-label={t('bookmarks.folderLabel', { title, count })}
      leading={<IconTile icon={Folder} />}
      title={title}
      value={formatNumber(count)}
      lineCount={1}
      onPress={() => navigation.push('Bookmarks', { folderId: id })}
      {...rowProps}
    />
  );
}

function PageRow({ row: { title, url }, ...rowProps }) {
  const { openPage } = useTabActions();
  return <SiteRow role="link" title={title} url={url} onPress={() => openPage(url)} {...rowProps} />;
}
