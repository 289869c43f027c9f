import { TokenRequest } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { REQUEST_TIMEOUT_MS } from '../../config/limits';
import { googleTokenProvider } from './googleTokenProvider';

jest.mock('expo-application', () => ({ applicationId: 'app.caposaldo.field' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  CryptoEncoding: {},
  getRandomValues: (bytes) => bytes,
  digestStringAsync: async () => 'challenge',
}));
jest.mock('../../config/environment', () => ({
  environment: { googleAndroidClientId: 'android-client', googleIosClientId: 'ios-client' },
}));

const REDIRECT_URI = 'app.caposaldo.field:/oauthredirect';
const openBrowser = jest.mocked(openAuthSessionAsync);
const exchangeCode = jest.spyOn(TokenRequest.prototype, 'performAsync');

function getAuthorizationParams() {
  return Object.fromEntries(new URL(openBrowser.mock.lastCall[0]).searchParams);
}

function buildRedirectUrl(query: string): string {
  return `${REDIRECT_URI}?state=${getAuthorizationParams().state}&${query}`;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  openBrowser.mockImplementation(async () => ({ type: 'success', url: buildRedirectUrl('code=code-1') }));
  exchangeCode.mockReset().mockResolvedValue({ idToken: 'id-token' });
});

afterEach(() => jest.useRealTimers());

test("requests a code with PKCE for the platform's client", async () => {
  await googleTokenProvider.requestIdToken();

  expect(getAuthorizationParams()).toMatchObject({
    client_id: `${Platform.OS}-client`,
    redirect_uri: REDIRECT_URI,
    response_type: 'code',
    code_challenge_method: 'S256',
    scope: 'openid email profile',
    prompt: 'select_account',
  });
});

test('exchanges the code with its verifier', async () => {
  await googleTokenProvider.requestIdToken();

  expect(exchangeCode.mock.contexts[0].getQueryBody()).toMatchObject({
    code: 'code-1',
    code_verifier: expect.any(String),
  });
});

test('returns the ID token', async () => {
  expect(await googleTokenProvider.requestIdToken()).toBe('id-token');
});

test('returns null when the user closes the browser', async () => {
  openBrowser.mockResolvedValue({ type: 'dismiss' });

  const idToken = googleTokenProvider.requestIdToken();
  await jest.runAllTimersAsync();

  expect(await idToken).toBeNull();
});

test('returns null when the user refuses consent', async () => {
  openBrowser.mockImplementation(async () => ({ type: 'success', url: buildRedirectUrl('error=access_denied') }));

  expect(await googleTokenProvider.requestIdToken()).toBeNull();
});

test('signs in when the redirect arrives after a dismissal', async () => {
  openBrowser.mockResolvedValue({ type: 'dismiss' });

  const idToken = googleTokenProvider.requestIdToken();
  await jest.advanceTimersByTimeAsync(500);
  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: buildRedirectUrl('code=code-1') });

  expect(await idToken).toBe('id-token');
});

test('rejects a redirect with the state of another request', async () => {
  openBrowser.mockResolvedValue({ type: 'success', url: `${REDIRECT_URI}?state=other&code=code-1` });

  await expect(googleTokenProvider.requestIdToken()).rejects.toMatchObject({ code: 'state_mismatch' });
});

test('rejects when the code exchange times out', async () => {
  exchangeCode.mockReturnValue(new Promise(() => {}));

  const outcome = googleTokenProvider.requestIdToken().catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toContain('no idToken');
});
