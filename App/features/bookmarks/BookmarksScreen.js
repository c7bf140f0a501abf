import Bookmark from 'lucide-react-native/icons/bookmark';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { MessageView } from '../../components/MessageView';
import { Screen, ScreenTitle } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { parseSearchTerms } from '../../store/tables/searchRows';
import { useSearchPreparation } from '../../store/tables/useSearchPreparation';
import { Banner } from '../banner/Banner';
import { SavedPagesCard } from '../savedPages/SavedPagesCard';
import { BookmarkList } from './BookmarkList';
import { selectBookmark, selectBookmarkTable, selectBookmarkTree } from './bookmarkSelectors';
import { getChildren, getFolderPath } from './bookmarkTree';
import { Breadcrumb } from './Breadcrumb';
import { searchBookmarks } from './searchBookmarks';

/** Shows the folder `route.params.folderId`, or the root if there is none or another device has deleted it. */
export function BookmarksScreen({ navigation, route }) {
  const { t } = useTranslation();
  const table = useSelector(selectBookmarkTable);
  const tree = useSelector(selectBookmarkTree);
  const [query, setQuery] = useState('');
  const searchQuery = useDeferredValue(query.trim());
  const isSearching = searchQuery !== '';
  const folder = useSelector((state) => selectBookmark(state, route.params?.folderId));
  const parentId = folder?.id ?? null;
  useSearchPreparation(table.livePartitions);

  const matches = useMemo(
    () => (searchQuery === '' ? null : searchBookmarks(table, parseSearchTerms(searchQuery))),
    [searchQuery, table],
  );

  const openForm = (isFolder) => navigation.navigate('BookmarkForm', { parentId, isFolder });
  const actions = (
    <>
      <IconButton icon={FolderPlus} label={t('bookmarks.newFolder')} onPress={() => openForm(true)} />
      <IconButton icon={Plus} size={26} label={t('bookmarks.addBookmark')} onPress={() => openForm(false)} />
    </>
  );
  const header = (
    <View>
      <ScreenTitle numberOfLines={2}>{folder?.title ?? t('bookmarks.title')}</ScreenTitle>
      {folder && <Breadcrumb path={getFolderPath(tree, folder.id)} />}
      {(tree.childrenByParentId.size > 0 || query !== '') && (
        <SearchField
          label={t('bookmarks.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.section}
        />
      )}
      {!folder && !isSearching && <SavedPagesCard style={styles.section} />}
    </View>
  );

  return (
    <Screen actions={actions} footer={<Banner />}>
      <BookmarkList
        rows={matches ?? getChildren(tree, parentId)}
        isSearching={isSearching}
        header={header}
        emptyView={<EmptyView isSearching={isSearching} isRoot={!folder} />}
      />
    </Screen>
  );
}

function EmptyView({ isSearching, isRoot }) {
  const { t } = useTranslation();
  if (isSearching) {
    return (
      <MessageView
        icon={SearchX}
        title={t('bookmarks.noMatchTitle')}
        message={t('bookmarks.noMatchMessage')}
      />
    );
  }
  if (isRoot) {
    return (
      <MessageView icon={Bookmark} title={t('bookmarks.emptyTitle')} message={t('bookmarks.emptyMessage')} />
    );
  }
  return (
    <MessageView
      icon={FolderOpen}
      title={t('bookmarks.emptyFolderTitle')}
      message={t('bookmarks.emptyFolderMessage')}
    />
  );
}

const styles = StyleSheet.create({ section: { marginBottom: 16 } });
