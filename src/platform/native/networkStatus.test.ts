import NetInfo from '@react-native-community/netinfo';

import { createNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %p to isOnline %p', (isConnected, expected) => {
  jest.mocked(NetInfo.addEventListener).mockImplementation((emit) => emit({ isConnected, isInternetReachable: false }));
  const listener = jest.fn();

  createNetworkStatus().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('turns the reachability probe off', () => {
  createNetworkStatus();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
