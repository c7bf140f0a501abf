import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

/** An inline error that screen readers announce. Renders nothing without a `message`. */
export function ErrorText({ message, style }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" color="danger" style={style}>
      {message}
    </AppText>
  );
}
