import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { act, cleanup, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import AccountProvider from '../../src/components/AccountProvider';
import AppProviders from '../../src/components/AppProviders';
import { i18n } from '../../src/i18n';
import RootStack from '../../src/navigation/RootStack';
import { createAccountServices } from '../../src/services/createAccountServices';
import { createAppStore } from '../../src/store/createAppStore';
import {
  buildApiSession,
  buildBasemap,
  buildServerLayers,
  buildServerProject,
  PNG_BYTES,
  PROJECT_ID,
} from './apiBuilders';
import { createFakeDevicePlatform } from './fakeDevicePlatform';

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
 * The API's reads are Jest spies that serve the given data; its other requests fail as network errors.
 */
export async function createTestApp({
  user = {},
  project = {},
  layers = buildServerLayers(),
  objects = [],
  relations = [],
  isDownloaded = true,
  language = 'en',
} = {}) {
  await i18n.changeLanguage(language);
  const platform = createFakeDevicePlatform();
  const session = buildApiSession(user);
  const services = await createAccountServices({
    platform,
    accountId: session.user.id,
    token: session.token,
    onUnauthorized: jest.fn(),
    onLicenceRefused: jest.fn(),
  });
  openApps.push({ services, platform });

  const { api } = services;
  jest.spyOn(api, 'listProjects').mockResolvedValue([buildServerProject(project)]);
  jest.spyOn(api, 'getSchema').mockResolvedValue({ epoch: 'epoch-1', layers });
  jest.spyOn(api, 'getObjectPage').mockResolvedValue({ objects, relations, nextCursor: '1', hasMore: false });
  jest.spyOn(api, 'getBasemap').mockResolvedValue(buildBasemap());
  jest.spyOn(api, 'getTile').mockResolvedValue(PNG_BYTES);
  await services.projects.refresh();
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
