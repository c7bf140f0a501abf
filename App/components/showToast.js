import Toast from 'react-native-toast-message';
import { UNDO_TIMEOUT_MS } from './undoTimeout';

const MESSAGE_TIMEOUT_MS = 3000;

/** Shows `message` above the toolbar. With `action`, `{ label, onPress }`, it stays for `UNDO_TIMEOUT_MS`. */
export function showToast(message, action) {
  Toast.show({
    type: 'message',
    text1: message,
    visibilityTime: action ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    props: { action },
  });
}

export function hideToast() {
  Toast.hide();
}
