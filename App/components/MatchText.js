import { StyleSheet, Text } from 'react-native';

/** Inline text with the first occurrence of `query` in bold, ignoring case. */
export function MatchText({ text, query }) {
  const lowerCaseText = text.toLowerCase();
  // Where lower-casing changes the length (İ), offsets no longer apply to `text`.
  const start = lowerCaseText.length === text.length ? lowerCaseText.indexOf(query.toLowerCase()) : -1;
  if (start === -1) return text;
  return (
    <>
      {text.slice(0, start)}
      <Text style={styles.strong}>{text.slice(start, start + query.length)}</Text>
      {text.slice(start + query.length)}
    </>
  );
}

const styles = StyleSheet.create({ strong: { fontWeight: '700' } });
