import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders, AuthenticationGuard, ErrorBoundary } from './src/components';
import { i18n } from './src/i18n';
import AppNavigator from './src/navigation/AppNavigator';
import type { DevicePlatform } from './src/platform/types';
import { getAppStore } from './src/store/createAppStore';

interface AppProps {
  platform: DevicePlatform;
}

export default function App({ platform }: AppProps) {
  const store = getAppStore(platform);

  return (
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary onCrash={store.getState().recordCrash}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppProviders platform={platform} store={store}>
              <StatusBar style="dark" />
              <AuthenticationGuard>
                <AppNavigator />
              </AuthenticationGuard>
            </AppProviders>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ErrorBoundary>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
