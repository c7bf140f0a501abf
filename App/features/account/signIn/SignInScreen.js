import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { MessageView } from '../../../components/MessageView';
import { Screen, ScrollScreen } from '../../../components/Screen';
import { ScreenSubtitle } from '../../../components/ScreenSubtitle';
import { useServices } from '../../../services/ServicesContext';
import { selectIsSignedIn } from '../accountSlice';
import { LegalLinks } from '../LegalLinks';
import { EmailForm } from './EmailForm';

/** The first step of signing in. The route's `reason`, 'media' or 'purchase', selects the explanation. */
export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { apiBaseUrl } = useServices();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isFocused = useIsFocused();
  const reason = route.params?.reason ?? 'general';

  // The user can come back to this step while a code is being verified.
  useEffect(() => {
    if (isSignedIn && isFocused) navigation.goBack();
  }, [isFocused, isSignedIn, navigation]);

  function openCodeStep({ email, resendAt }) {
    if (navigation.isFocused()) navigation.navigate('SignInCode', { email, reason, resendAt });
  }

  if (apiBaseUrl === null) {
    return (
      <Screen isModal>
        <MessageView
          icon={CloudOff}
          title={t('account.signIn.unavailableTitle')}
          message={t('account.errors.not_configured')}
        >
          <Button label={t('account.signIn.keepReading')} onPress={navigation.goBack} />
        </MessageView>
      </Screen>
    );
  }
  return (
    <ScrollScreen isModal title={t(`account.signIn.titles.${reason}`)}>
      <ScreenSubtitle>{t(`account.signIn.reasons.${reason}`)}</ScreenSubtitle>
      <EmailForm onContinue={openCodeStep} />
      <LegalLinks />
    </ScrollScreen>
  );
}
