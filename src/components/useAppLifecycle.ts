import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { i18n, toLanguage } from '../i18n';
import type { AppStore } from '../store/createAppStore';
import { useAppStore, useAppStoreApi } from '../store/hooks';

const LICENCE_EXPIRY_POLL_MS = 60_000;

/** Starts the app, then keeps its language, network state and licence state current. */
export function useAppLifecycle(): void {
  const store = useAppStoreApi();
  const isOnline = useAppStore((state) => state.isOnline);
  const accountId = useAppStore((state) => state.account?.user.id);
  const chosenLanguage = useAppStore((state) => state.settings.chosenLanguage);
  const [deviceLocale] = useLocales();
  const language = chosenLanguage ?? toLanguage(deviceLocale.languageCode);

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    const { session, restoreSession, watchNetwork } = store.getState();
    if (session.status === 'restoring') void restoreSession();
    return watchNetwork();
  }, [store]);

  useEffect(() => {
    if (accountId) checkLicenceIfOnline(store);
  }, [store, isOnline, accountId]);

  useEffect(() => {
    const { updateReadOnly } = store.getState();
    const timer = setInterval(updateReadOnly, LICENCE_EXPIRY_POLL_MS);
    const subscription = AppState.addEventListener('change', (status) => {
      updateReadOnly();
      // A phone keeps the process for days, during which the office may renew an expired licence.
      if (status === 'active' && store.getState().isReadOnly) checkLicenceIfOnline(store);
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [store]);
}

/** A failed check leaves the last known expiry in force, which is the offline rule. */
function checkLicenceIfOnline(store: AppStore): void {
  const { isOnline, checkLicence } = store.getState();
  if (isOnline) checkLicence().catch(() => undefined);
}
