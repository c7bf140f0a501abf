import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ErrorText } from '../../../components/ErrorText';
import { getErrorMessage } from '../../account/getErrorMessage';

/** The paywall's main control at the bottom of the screen, between its `error` and a `note` of small print. */
export function PaywallActions({ error, note, children }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.spacer} />
      <View style={styles.actions}>
        <ErrorText message={getErrorMessage(t, error)} style={styles.centered} />
        {children}
        {note ? (
          <AppText variant="caption" color="textSecondary" style={styles.centered}>
            {note}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The limit keeps the control near the plans on a tablet.
  spacer: { flexGrow: 1, maxHeight: 140 },
  actions: { gap: 10, paddingTop: 16 },
  centered: { textAlign: 'center' },
});
