import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

/** The line or short paragraph directly under a `ScreenTitle`. */
export function ScreenSubtitle({ children }) {
  return (
    <AppText color="textSecondary" style={styles.subtitle}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ subtitle: { marginTop: -6, marginBottom: 16 } });
