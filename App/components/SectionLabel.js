import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

/** The heading above a card. */
export function SectionLabel({ style, children }) {
  return (
    <AppText role="heading" variant="captionStrong" color="textSecondary" style={[styles.label, style]}>
      {children}
    </AppText>
  );
}

/** The explanation under a card. */
export function SectionNote({ style, children }) {
  return (
    <AppText variant="caption" color="textSecondary" style={[styles.note, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 20, paddingBottom: 8, paddingHorizontal: 4 },
  note: { paddingTop: 12, paddingHorizontal: 4 },
});
