import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders, AuthenticationGuard, ErrorBoundary } from './src/components';
import { i18n } from './src/i18n';
import AppNavigator from './src/navigation/AppNavigator';
import type { DevicePlatform } from './src/platform/types';
import { createAppStore } from './src/store/createAppStore';

interface AppProps {
  platform: DevicePlatform;
}

export default function App({ platform }: AppProps) {
  // The store outlives a restart from the crash screen, so the account's database is never opened twice.
  const [store] = useState(() => createAppStore({ platform }));

  return (
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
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
