import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { act, cleanup, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import AccountProvider from '../../src/components/AccountProvider';
import AppProviders from '../../src/components/AppProviders';
import { i18n } from '../../src/i18n';
import RootStack from '../../src/navigation/RootStack';
import { createAppStore } from '../../src/store/createAppStore';
import { buildApiSession, buildBasemap, PROJECT_ID } from './apiBuilders';
import { createFakeDevicePlatform } from './fakeDevicePlatform';
import { openTestAccount } from './testAccount';

const openApps = [];

afterEach(async () => {
  await act(async () => cleanup());
  for (const { services, platform } of openApps.splice(0)) {
    await services.close();
    await platform.dispose();
  }
});

/**
 * Returns a signed-in app on real SQLite, with the project `PROJECT_ID` downloaded unless `isDownloaded` is false.
 * The API's reads serve `serverData`, as in `openTestAccount`; its other requests fail as network errors.
 */
export async function createTestApp({ user = {}, isDownloaded = true, language = 'en', ...serverData } = {}) {
  await i18n.changeLanguage(language);
  const platform = createFakeDevicePlatform();
  const session = buildApiSession(user);
  const services = await openTestAccount(platform, serverData);
  openApps.push({ services, platform });
  if (isDownloaded) {
    const { signal } = new AbortController();
    await services.projectDownloads.download(PROJECT_ID, { basemap: buildBasemap(), zoomMax: 16, signal });
  }

  const store = createAppStore({ platform });
  const account = { ...session, isLicenceRefused: false, services };
  store.setState({ account, session: { status: 'signedIn' } });
  const navigation = createNavigationContainerRef();

  /** Renders `element` inside the app's providers and a navigation container. */
  async function renderElement(element, initialState = undefined) {
    render(
      <I18nextProvider i18n={i18n}>
        <AppProviders platform={platform} store={store}>
          <AccountProvider account={account}>
            <NavigationContainer ref={navigation} initialState={initialState}>
              {element}
            </NavigationContainer>
          </AccountProvider>
        </AppProviders>
      </I18nextProvider>,
    );
    await act(async () => undefined);
  }

  /** Renders the app's real stack with `name` in front, above the routes `below` or else the tabs. */
  function renderRoute(name, params = undefined, below = name === 'Tabs' ? [] : [{ name: 'Tabs' }]) {
    return renderElement(<RootStack />, { routes: [...below, { name, params }] });
  }

  return { platform, services, store, navigation, renderElement, renderRoute };
}
