import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import Palette from 'lucide-react-native/icons/palette';
import Pilcrow from 'lucide-react-native/icons/pilcrow';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionLabel } from '../../components/SectionLabel';
import { selectSettings } from '../settings/settingsSlice';
import { McpPacksRow } from '../subscription/McpPacksRow';
import { selectPlanId } from '../subscription/subscriptionSlice';
import { PREMIUM_FAMILY_IDS } from './premiumOptions';
import { PremiumRow } from './PremiumRow';
import { SpaceThemeRow } from './SpaceThemeRow';

/** The Settings rows for the subscription, its options and MCP packs. */
export function PlusSettingsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planId = useSelector(selectPlanId);
  const { family, vibe } = useSelector(selectSettings);
  const openFontsAndVibes = () => navigation.navigate('FontsAndVibes');

  return (
    <>
      <SectionLabel>{t('subscription.name')}</SectionLabel>
      <Card>
        <NavigationRow
          icon={Pilcrow}
          title={t('premium.subscription')}
          value={t(`subscription.plans.${planId}`)}
          onPress={() => navigation.navigate('Paywall')}
        />
        <PremiumRow
          icon={Type}
          title={t('premium.extraFonts')}
          value={PREMIUM_FAMILY_IDS.includes(family) && t(`settings.families.${family}`)}
          onPress={openFontsAndVibes}
        />
        <PremiumRow
          icon={Palette}
          title={t('premium.vibe')}
          value={t(`premium.vibes.${vibe ?? 'none'}`)}
          onPress={openFontsAndVibes}
        />
        <SpaceThemeRow />
        <PremiumRow
          icon={House}
          title={t('premium.pages.title')}
          onPress={() => navigation.navigate('CustomPages')}
        />
        <McpPacksRow icon={Package} />
      </Card>
    </>
  );
}
