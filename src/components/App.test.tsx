import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import App from '../../App';
import { buildApiSession } from '../../tests/support/apiBuilders';
import { createFakeDevicePlatform } from '../../tests/support/fakeDevicePlatform';

const LICENCE_REFUSAL = {
  code: 'licence',
  reason: 'expired',
  params: { email: 'anna@utility.example', userId: 'user-1' },
};

let platform;

beforeEach(async () => {
  await AsyncStorage.clear();
  platform = createFakeDevicePlatform();
  platform.googleTokenProvider.requestIdToken.mockResolvedValue('id-token');
});

afterEach(() => platform.dispose());

function mockResponse(status, data) {
  platform.httpAdapter.mockImplementation(async (config) =>
    config.url === '/projects' && status === 200
      ? { status, data: [], headers: {}, config }
      : { status, data, headers: {}, config },
  );
}

async function signIn() {
  render(<App platform={platform} />);
  fireEvent.press(await screen.findByText('Continue with Google'));
}

async function signInAndRelaunch(userOverrides, prepareLaunch) {
  mockResponse(200, buildApiSession(userOverrides));
  await signIn();
  await screen.findByText('No projects assigned yet.');
  screen.unmount();
  prepareLaunch();
  // A new process has a platform object of its own.
  render(<App platform={{ ...platform }} />);
}

function disconnectNetwork() {
  platform.networkStatus.setOnline(false);
  platform.httpAdapter.mockRejectedValue(new Error('Network Error'));
}

test('says that a sign-in was cancelled', async () => {
  platform.googleTokenProvider.requestIdToken.mockResolvedValue(null);

  await signIn();

  expect(await screen.findByText('Sign-in was cancelled.')).toBeOnTheScreen();
});

test('reports a server error at sign-in', async () => {
  mockResponse(500, { code: 'internal', reason: 'unexpected server error', params: {} });

  await signIn();

  expect(await screen.findByText('The server had a problem. Try again later.')).toBeOnTheScreen();
});

test('names the account whose licence is refused at sign-in', async () => {
  mockResponse(403, LICENCE_REFUSAL);

  await signIn();

  expect(await screen.findByText('anna@utility.example')).toBeOnTheScreen();
});

test('checks the licence at an online launch', async () => {
  await signInAndRelaunch({}, () => mockResponse(403, LICENCE_REFUSAL));

  expect(await screen.findByText('No active licence, contact your administrator')).toBeOnTheScreen();
});

test('leaves the refusal screen once the licence is renewed', async () => {
  await signInAndRelaunch({}, () => mockResponse(403, LICENCE_REFUSAL));
  const checkButton = await screen.findByRole('button', { name: 'Check again' });
  mockResponse(200, buildApiSession());

  fireEvent.press(checkButton);

  expect(await screen.findByText('No projects assigned yet.')).toBeOnTheScreen();
});

test('signs out after a 401', async () => {
  await signInAndRelaunch({}, () => mockResponse(401, { code: 'unauthenticated', reason: 'expired', params: {} }));

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('opens with the cached account at an offline launch', async () => {
  await signInAndRelaunch({}, disconnectNetwork);

  expect(await screen.findByText('Test Utility')).toBeOnTheScreen();
  expect(screen.queryByText(/Read-only/)).not.toBeOnTheScreen();
});

test('is read-only offline after the last known expiry', async () => {
  await signInAndRelaunch({ licenceValidUntil: '2020-01-01T00:00:00Z' }, disconnectNetwork);

  expect(await screen.findByText(/Read-only/)).toBeOnTheScreen();
});

test('takes up a renewed licence on returning to the foreground', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  mockResponse(200, buildApiSession({ licenceValidUntil: '2020-01-01T00:00:00Z' }));
  await signIn();
  await screen.findByText('No projects assigned yet.');
  mockResponse(200, buildApiSession());

  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );

  await waitFor(() => expect(screen.queryByText(/Read-only/)).not.toBeOnTheScreen());
});

test('opens the database once when the app mounts again in the same process', async () => {
  const openDatabase = jest.spyOn(platform, 'openDatabase');
  mockResponse(200, buildApiSession());
  await signIn();
  await screen.findByText('No projects assigned yet.');
  screen.unmount();

  render(<App platform={platform} />);

  await screen.findByText('No projects assigned yet.');
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('switches language on the sign-in screen', async () => {
  render(<App platform={platform} />);
  const italianOption = await screen.findByRole('radio', { name: 'IT' });

  await act(async () => fireEvent.press(italianOption));

  expect(screen.getByText('Continua con Google')).toBeOnTheScreen();
});
