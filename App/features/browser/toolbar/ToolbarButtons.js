import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../services/ServicesContext';
import { createStylesHook } from '../../../theme/ThemeContext';
import { BookmarkButton } from '../../bookmarks/BookmarkButton';
import { openFind } from '../../find/findSlice';
import { goBack, goForward } from '../../tabs/navigationThunks';
import { selectTabCount } from '../../tabs/tabsSlice';

export function TraversalButtons({ tab }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        size={26}
        label={t('common.back')}
        disabled={tab.backStack.length === 0}
        onPress={() => dispatch(goBack())}
      />
      <IconButton
        icon={ChevronRight}
        size={26}
        label={t('browser.forward')}
        disabled={tab.forwardStack.length === 0}
        onPress={() => dispatch(goForward())}
      />
    </>
  );
}

export function PageButtons({ entry: { title, url }, hasPage, onOpenMenu }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { shareLink } = useServices();
  return (
    <>
      <IconButton icon={Share} label={t('common.share')} onPress={() => shareLink({ title, url })} />
      <BookmarkButton title={title} url={url} />
      <IconButton
        icon={TextSearch}
        label={t('menu.find')}
        disabled={!hasPage}
        onPress={() => dispatch(openFind())}
      />
      <TabsButton />
      <IconButton icon={Ellipsis} label={t('menu.title')} onPress={onOpenMenu} />
    </>
  );
}

export function StartButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon={BookOpen}
        label={t('menu.bookmarks')}
        onPress={() => navigation.navigate('Bookmarks')}
      />
      <IconButton icon={History} label={t('menu.history')} onPress={() => navigation.navigate('History')} />
      <TabsButton />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

function TabsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const tabCount = useSelector(selectTabCount);
  return (
    <IconButton
      label={t('browser.tabsButton', { count: tabCount })}
      onPress={() => navigation.navigate('Tabs')}
    >
      <View style={styles.tabCountBox}>
        <AppText allowFontScaling={false} style={styles.tabCount}>
          {tabCount}
        </AppText>
      </View>
    </IconButton>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tabCountBox: {
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1.6,
    borderColor: colors.text,
    borderRadius: 7,
  },
  tabCount: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
}));
