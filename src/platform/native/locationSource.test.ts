import * as Location from 'expo-location';

import { createLocationSource } from './locationSource';

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);
let locationSource;

beforeEach(() => {
  locationSource = createLocationSource();
  jest.resetAllMocks();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
});

test.each([
  ['available', { granted: true, android: { accuracy: 'fine' } }],
  ['approximate', { granted: false, android: { accuracy: 'coarse' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['denied', { granted: false, ios: { accuracy: 'reduced' } }],
])('reports %s for the permission %j', async (expected, permission) => {
  location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await locationSource.requestAvailability()).toBe(expected);
});

test('reports that location services are off', async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await locationSource.requestAvailability()).toBe('off');
});

test('asks for a missing permission', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await locationSource.requestAvailability()).toBe('available');
});

test('does not ask again after a denial', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  await locationSource.requestAvailability();
  await locationSource.requestAvailability();

  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('watches at the best accuracy without requiring movement', async () => {
  await locationSource.watchPosition(jest.fn(), jest.fn());

  expect(location.watchPositionAsync.mock.calls[0][0]).toMatchObject({ accuracy: 6, distanceInterval: 0 });
});

test('reports a missing accuracy as unknown', async () => {
  const onFix = jest.fn();
  await locationSource.watchPosition(onFix, jest.fn());

  location.watchPositionAsync.mock.calls[0][1]({
    coords: { longitude: 11, latitude: 46, accuracy: null },
    timestamp: 5,
  });

  expect(onFix).toHaveBeenCalledWith({ longitude: 11, latitude: 46, accuracyMeters: 0, measuredAtMs: 5 });
});
