import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { Screen, ScrollScreen } from '../../components/Screen';
import { selectIsPlusActive } from '../subscription/subscriptionSlice';

/** A `ScrollScreen` of Plus options. It locks if Plus lapses while it is open, so defaults never overwrite stored values. */
export function PremiumScreen({ title, isModal, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPlusActive = useSelector(selectIsPlusActive);

  if (isPlusActive) {
    return (
      <ScrollScreen isModal={isModal} title={title}>
        {children}
      </ScrollScreen>
    );
  }
  return (
    <Screen isModal={isModal}>
      <MessageView icon={Lock} title={t('premium.lockedTitle')} message={t('premium.lockedMessage')}>
        <Button label={t('subscription.seePlans')} onPress={() => navigation.navigate('Paywall')} />
      </MessageView>
    </Screen>
  );
}
