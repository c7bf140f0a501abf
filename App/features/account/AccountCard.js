import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { IconTile, Initial } from '../../components/Initial';
import { NavigationRow } from '../../components/NavigationRow';
import { selectIsPlusActive } from '../subscription/subscriptionSlice';
import { selectEndReason, selectQuota, selectSession } from './accountSlice';

/** The first card of Settings: the signed-in account, or the way to sign in. */
export function AccountCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSelector(selectSession);
  const endReason = useSelector(selectEndReason);
  const quota = useSelector(selectQuota);
  const isPlusActive = useSelector(selectIsPlusActive);

  function getSummary() {
    if (isPlusActive) return t('account.plusSummary');
    if (quota === null) return t('subscription.plans.free');
    return t('account.freeSummary', { count: quota.remaining, limit: quota.limit });
  }

  return (
    <Card>
      {session ? (
        <NavigationRow
          leading={<Initial name={session.email} />}
          title={session.email}
          subtitle={getSummary()}
          lineCount={2}
          onPress={() => navigation.navigate('Account')}
        />
      ) : (
        <NavigationRow
          leading={<IconTile icon={UserRound} />}
          title={t('account.signInRow')}
          subtitle={t(endReason === 'expired' ? 'account.errors.unauthorized' : 'account.signInRowNote')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Card>
  );
}
