import CopyX from 'lucide-react-native/icons/copy-x';
import HatGlasses from 'lucide-react-native/icons/hat-glasses';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenTitle } from '../../components/Screen';
import { ScreenFrame } from '../../components/ScreenFrame';
import { StarField } from '../../components/StarField';
import { createStylesHook } from '../../theme/ThemeContext';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { CloseTabsSheet } from './CloseTabsSheet';
import { TabGrid } from './TabGrid';
import { useTabActions } from './useTabActions';

export function TabsScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openNewTab } = useTabActions();
  const [isCloseSheetOpen, setIsCloseSheetOpen] = useState(false);

  return (
    <ScreenFrame maxWidth="100%">
      <View style={styles.header}>
        <ScreenTitle style={styles.title}>{t('tabs.title')}</ScreenTitle>
        <View style={styles.spacer}>
          <StarField starCount={10} />
        </View>
        <IconButton icon={CopyX} label={t('tabs.closeAll')} onPress={() => setIsCloseSheetOpen(true)} />
        <Button variant="plain" label={t('common.done')} onPress={navigation.goBack} />
      </View>
      <TabGrid />
      <View style={styles.footer}>
        <Button
          variant="secondary"
          icon={HatGlasses}
          label={t('tabs.incognito')}
          aria-label={t('tabs.newIncognitoTab')}
          onPress={() => openNewTab({ isIncognito: true })}
          style={styles.footerButton}
        />
        <Button
          icon={Plus}
          label={t('tabs.newTab')}
          onPress={openNewTab}
          style={[styles.footerButton, styles.primaryButton]}
        />
      </View>
      {isCloseSheetOpen && (
        <CloseTabsSheet onClose={() => setIsCloseSheetOpen(false)} onAllTabsClosed={navigation.goBack} />
      )}
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 4,
  },
  title: { flexShrink: 1, marginBottom: 0 },
  spacer: { flex: 1, alignSelf: 'stretch' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footerButton: { flexGrow: 1, maxWidth: 360, paddingHorizontal: 8 },
  primaryButton: { flexGrow: 3 },
}));
