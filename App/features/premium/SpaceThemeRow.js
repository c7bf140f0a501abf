import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { SwitchRow } from '../../components/SwitchRow';
import { selectSettings, updateSettings } from '../settings/settingsSlice';
import { getSpaceThemeChanges } from './premiumOptions';
import { PremiumRow } from './PremiumRow';

export function SpaceThemeRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  return (
    <PremiumRow
      as={SwitchRow}
      icon={Sparkles}
      title={t('premium.spaceTheme')}
      isOn={settings.theme === 'space'}
      onChange={(isOn) => dispatch(updateSettings(getSpaceThemeChanges(settings, isOn)))}
    />
  );
}
