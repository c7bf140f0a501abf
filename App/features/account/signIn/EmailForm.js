import { FORM_ERROR } from 'final-form';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { FormTextField } from '../../../components/FormTextField';
import { useServices } from '../../../services/ServicesContext';
import { sendSignInCode } from '../accountThunks';
import { getErrorMessage } from '../getErrorMessage';
import { isPlausibleEmail, normalizeEmail } from './signInInput';

/** Asks for an address and mails it a code. `onContinue` gets `{ email, resendAt }`. */
export function EmailForm({ onContinue }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { getTime } = useServices();
  // The last code still works while the server refuses to send another.
  const [rateLimitedRequest, setRateLimitedRequest] = useState(null);

  function validateValues({ email = '' }) {
    return isPlausibleEmail(email) ? {} : { email: t('account.errors.invalid_email') };
  }

  async function requestCode(values) {
    const email = normalizeEmail(values.email);
    setRateLimitedRequest(null);
    try {
      const resendAt = await dispatch(sendSignInCode({ email, language: i18n.resolvedLanguage }));
      onContinue({ email, resendAt });
      return undefined;
    } catch (error) {
      if (error.code === 'rate_limited')
        setRateLimitedRequest({ email, resendAt: getTime() + error.retryAfterMs });
      return { [error.code === 'invalid_email' ? 'email' : FORM_ERROR]: getErrorMessage(t, error) };
    }
  }

  return (
    <Form onSubmit={requestCode} validate={validateValues}>
      {({ form, submitting, submitError, dirtySinceLastSubmit }) => (
        <View style={styles.form}>
          <FormTextField
            name="email"
            label={t('account.signIn.email')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={() => form.submit()}
          />
          <ErrorText message={submitError} style={styles.error} />
          <Button label={t('account.signIn.sendCode')} isBusy={submitting} onPress={form.submit} />
          {rateLimitedRequest && !dirtySinceLastSubmit && (
            <Button
              variant="secondary"
              label={t('account.signIn.haveCode')}
              onPress={() => onContinue(rateLimitedRequest)}
            />
          )}
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {t('account.signIn.note')}
          </AppText>
        </View>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16, paddingTop: 4 },
  error: { marginTop: -8, paddingHorizontal: 4 },
  note: { textAlign: 'center' },
});
