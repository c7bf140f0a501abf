import { FORM_ERROR } from 'final-form';
import { useEffect } from 'react';
import { Form, useField, useForm, useFormState } from 'react-final-form';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { ScrollScreen } from '../../../components/Screen';
import { ScreenSubtitle } from '../../../components/ScreenSubtitle';
import { showToast } from '../../../components/showToast';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { selectIsSignedIn } from '../accountSlice';
import { sendSignInCode, signIn } from '../accountThunks';
import { getErrorMessage } from '../getErrorMessage';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { CODE_LENGTH } from './signInInput';

const REJECTED_CODE_ERRORS = ['code_incorrect', 'code_expired', 'too_many_attempts'];

/** The second step of signing in. The route has `email`, `reason`, and `resendAt`, from which time a resend works. */
export function SignInCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { getTime } = useServices();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { email, reason, resendAt } = route.params;
  const setResendAt = (time) => navigation.setParams({ resendAt: time });

  // Closing both steps returns to the screen that asked for sign-in.
  useEffect(() => {
    if (isSignedIn) navigation.pop(2);
  }, [isSignedIn, navigation]);

  async function verifyCode({ code }, form) {
    try {
      await dispatch(signIn({ email, code }));
      // On the paywall, the toast would cover Subscribe.
      if (reason !== 'purchase') showToast(t('account.signedIn', { email }));
      return undefined;
    } catch (error) {
      if (error.status === 429) setResendAt(getTime() + error.retryAfterMs);
      // A code that the server never judged stays, so that it can be sent again.
      if (REJECTED_CODE_ERRORS.includes(error.code)) form.change('code', '');
      return { [FORM_ERROR]: getErrorMessage(t, error) };
    }
  }

  return (
    <ScrollScreen title={t('account.code.title')}>
      <ScreenSubtitle>
        <Trans i18nKey="account.code.sentTo" components={{ email: <EmailText email={email} /> }} />
      </ScreenSubtitle>
      <Form onSubmit={verifyCode}>
        {() => <CodeFields email={email} resendAt={resendAt} onResend={setResendAt} />}
      </Form>
    </ScrollScreen>
  );
}

// A prop keeps the address out of the markup that `Trans` parses.
function EmailText({ email }) {
  return <AppText>{email}</AppText>;
}

function CodeFields({ email, resendAt, onResend }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const form = useForm();
  const { input } = useField('code');
  const { submitting, submitError, dirtySinceLastSubmit } = useFormState();
  const errorMessage = dirtySinceLastSubmit && input.value !== '' ? undefined : submitError;

  const resend = useAsyncAction(async () => {
    onResend(await dispatch(sendSignInCode({ email, language: i18n.resolvedLanguage })));
    form.reset();
    showToast(t('account.code.resent'));
  });

  function changeCode(code) {
    if (submitting || code === input.value) return;
    input.onChange(code);
    if (code.length === CODE_LENGTH) form.submit();
  }

  return (
    <View style={styles.fields}>
      <CodeInput
        label={t('account.code.label')}
        code={input.value}
        isInvalid={Boolean(errorMessage) && input.value === ''}
        onChange={changeCode}
      />
      <ErrorText message={errorMessage} />
      <Button
        label={t('account.code.submit')}
        disabled={input.value.length < CODE_LENGTH}
        isBusy={submitting}
        style={styles.submit}
        onPress={form.submit}
      />
      <ResendButton key={resendAt} resendAt={resendAt} isBusy={resend.isBusy} onPress={resend.runAction} />
      <ErrorText message={getErrorMessage(t, resend.error)} style={styles.resendError} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { maxWidth: 420, gap: 8, paddingTop: 8 },
  submit: { marginTop: 14 },
  resendError: { textAlign: 'center' },
});
