import HatGlasses from 'lucide-react-native/icons/hat-glasses';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PilcrowMark } from '../../components/PilcrowMark';
import { Touchable } from '../../components/Touchable';
import { getDisplayHost } from '../../network/displayUrl';
import { BarTheme } from '../../theme/BarTheme';
import { getFontStyle } from '../../theme/fonts';
import { INCOGNITO_PALETTE } from '../../theme/palettes';
import { createStylesHook } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';

export const TabCard = memo(function TabCard({ tab, isActive, onSelect, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStart = tab.entry.url === null;
  const host = isStart ? t('tabs.startPage') : getDisplayHost(tab.entry.url);
  const title = tab.entry.title || host;

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={title === host ? title : `${title}, ${host}`}
        aria-selected={isActive}
        onPress={() => onSelect(tab.id)}
        style={styles.card}
      >
        <BarTheme isIncognito={tab.isIncognito}>
          <View style={[styles.header, tab.isIncognito && styles.incognitoHeader]}>
            {tab.isIncognito && <Icon icon={HatGlasses} size={16} />}
            <AppText variant="caption" numberOfLines={1} style={styles.host}>
              {host}
            </AppText>
          </View>
        </BarTheme>
        {isStart ? (
          <View style={[styles.body, styles.startBody]}>
            <PilcrowMark size={44} />
          </View>
        ) : (
          <View style={styles.body}>
            <AppText numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <AppText color="textSecondary" numberOfLines={3} style={styles.excerpt}>
              {tab.excerpt}
            </AppText>
          </View>
        )}
        <View style={[styles.outline, isActive && styles.activeOutline]} />
      </Touchable>
      <BarTheme isIncognito={tab.isIncognito}>
        <IconButton
          icon={X}
          size={18}
          label={t('tabs.closeTab', { title })}
          onPress={() => onClose(tab)}
          style={styles.closeButton}
        />
      </BarTheme>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  cell: { flex: 1 },
  card: { flexGrow: 1, borderRadius: RADII.card, overflow: 'hidden', backgroundColor: colors.surface },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
  activeOutline: { borderWidth: 2, borderColor: colors.text },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 12,
    paddingRight: 36,
    backgroundColor: colors.fill,
  },
  incognitoHeader: { backgroundColor: INCOGNITO_PALETTE.colors.fill },
  host: { flexShrink: 1 },
  closeButton: { position: 'absolute', top: 0, right: 0 },
  body: { flexGrow: 1, minHeight: 136, gap: 4, padding: 12 },
  startBody: { alignItems: 'center', justifyContent: 'center' },
  title: { ...getFontStyle('serif', { isBold: true }), fontSize: 16, lineHeight: 20 },
  excerpt: { ...getFontStyle('serif'), fontSize: 12.5, lineHeight: 17 },
}));
