import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { NavigationRow } from '../../components/NavigationRow';
import { selectMcpBalance } from './subscriptionSlice';

export function McpPacksRow({ icon }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = useSelector(selectMcpBalance);
  return (
    <NavigationRow
      icon={icon}
      title={t('subscription.packs.title')}
      value={balance !== null && t('subscription.packs.callCount', { count: balance })}
      onPress={() => navigation.navigate('McpPacks')}
    />
  );
}
