import NetInfo from '@react-native-community/netinfo';
import { AppState, BackHandler } from 'react-native';

// Each service has one method, `subscribe(listener)`, which returns the function that unsubscribes.

/** Reports `isOnline` on subscription and on each change. */
export function createConnectivity() {
  // By default NetInfo polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

/** Reports `isForeground` on each change. */
export function createAppState() {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) => listener(status === 'active'));
      return () => subscription.remove();
    },
  };
}

/** Reports each press of Android's back button to the newest listener only. */
export function createBackButton() {
  return {
    subscribe(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
