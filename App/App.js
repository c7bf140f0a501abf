import 'react-native-get-random-values';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { RecoveryView } from './components/RecoveryView';
import { ScreenFrame } from './components/ScreenFrame';
import { ToastHost } from './components/ToastHost';
import { createRuntime } from './createRuntime';
import { AccountManager } from './features/account/AccountManager';
import { useDeviceStatus } from './features/device/useDeviceStatus';
import { AppThemeProvider } from './features/settings/AppThemeProvider';
import { SyncManager } from './features/sync/SyncManager';
import { IncomingLinkHandler } from './features/tabs/IncomingLinkHandler';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './services/ServicesContext';
import { StorageGate } from './store/StorageGate';
import { getFontSources } from './theme/fonts';

const INTERFACE_FONTS = { ...getFontSources('serif'), ...getFontSources('mono') };

/** The whole app. `services` come from `createDeviceServices`, or from a dev entry point or test. */
export function App({ services }) {
  const [runtime] = useState(() => createRuntime(services));
  return (
    <ServicesContext value={runtime.services}>
      <Provider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <AppContent />
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}

function renderRecovery(retryRender) {
  return (
    <ScreenFrame>
      <RecoveryView onRetry={retryRender} />
    </ScreenFrame>
  );
}

function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(INTERFACE_FONTS);
  useDeviceStatus();
  // The launch screen stays until the first view renders.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppThemeProvider>
          <StorageGate>
            <ErrorBoundary renderFallback={renderRecovery}>
              <RootNavigator>
                <IncomingLinkHandler />
                <AccountManager />
                <SyncManager />
              </RootNavigator>
            </ErrorBoundary>
          </StorageGate>
          <ToastHost />
        </AppThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
