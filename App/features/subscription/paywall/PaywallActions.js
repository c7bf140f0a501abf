import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';

/** The paywall's main control at the bottom of the screen, over a `note` of small print. */
export function PaywallActions({ note, children }) {
  return (
    <View style={styles.actions}>
      {children}
      {note ? (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: 10, paddingTop: 16 },
  note: { textAlign: 'center' },
});
