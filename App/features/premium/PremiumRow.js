import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { NavigationRow } from '../../components/NavigationRow';
import { Row } from '../../components/Row';
import { selectIsPlusActive } from '../subscription/subscriptionSlice';

/** The row component `as` for a subscriber. Without Plus it shows a lock and opens the paywall. */
export function PremiumRow({ as: UnlockedRow = NavigationRow, icon, title, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPlusActive = useSelector(selectIsPlusActive);

  if (isPlusActive) return <UnlockedRow icon={icon} title={title} {...rowProps} />;
  return (
    <Row
      icon={icon}
      title={title}
      aria-label={t('premium.lockedLabel', { title })}
      trailingIcon={Lock}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
