import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/ThemeContext';
import { RADII } from '../../../theme/tokens';
import { goHome } from '../../tabs/navigationThunks';

// Below this window width, at a text scale of 1, the four labels need two rows.
const MIN_SINGLE_ROW_WIDTH = 360;

/** The menu's tiles for the app's own screens. */
export function MenuShortcuts({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoRows = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  const shortcuts = [
    { icon: House, label: t('menu.home'), open: () => dispatch(goHome()) },
    { icon: BookOpen, label: t('menu.bookmarks'), open: () => navigation.navigate('Bookmarks') },
    { icon: History, label: t('menu.history'), open: () => navigation.navigate('History') },
    { icon: Settings, label: t('settings.title'), open: () => navigation.navigate('Settings') },
  ];

  function openShortcut(shortcut) {
    onClose();
    shortcut.open();
  }

  return (
    <View style={styles.tiles}>
      {shortcuts.map((shortcut) => (
        <Touchable
          key={shortcut.label}
          onPress={() => openShortcut(shortcut)}
          style={[styles.tile, hasTwoRows && styles.wideTile]}
        >
          <Icon icon={shortcut.icon} />
          <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
            {shortcut.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: 'auto', minWidth: '48%', flexDirection: 'row', gap: 10, paddingHorizontal: 14 },
  label: { fontSize: 12, textAlign: 'center' },
}));
