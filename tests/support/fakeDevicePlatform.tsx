import { View } from 'react-native';

import type { DatePickerProps, DevicePlatform, GpsFix, PhotoPickResult } from '../../src/platform/types';
import { createFakeMap } from './fakeMap';
import { createNodePlatform } from './nodePlatform';

function FakeDatePicker(props: DatePickerProps) {
  return <View {...props} testID="date-picker" />;
}

function createFakeNetworkStatus() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createFakeLocation() {
  const watchers = new Set<{ onFix: (fix: GpsFix) => void; onError: () => void }>();
  return {
    requestAvailability: jest.fn().mockResolvedValue('available'),
    async watchPosition(onFix: (fix: GpsFix) => void, onError: () => void) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
    getWatcherCount: () => watchers.size,
    emitFix(overrides: Partial<GpsFix> = {}) {
      const fix = { longitude: 11.1, latitude: 46.05, accuracyMeters: 3, measuredAtMs: Date.now(), ...overrides };
      watchers.forEach(({ onFix }) => onFix(fix));
    },
    emitError() {
      watchers.forEach(({ onError }) => onError());
      watchers.clear();
    },
  };
}

/** Returns a device for component tests: real SQLite and files, and controllable fakes for the rest. */
export function createFakeDevicePlatform() {
  const cancelledPick: PhotoPickResult = { status: 'picked', uris: [] };
  return {
    ...createNodePlatform(),
    ...createFakeMap(),
    httpAdapter: jest.fn().mockRejectedValue(new Error('Network Error')),
    DatePicker: FakeDatePicker,
    networkStatus: createFakeNetworkStatus(),
    location: createFakeLocation(),
    photoSource: {
      takePhoto: jest.fn().mockResolvedValue(cancelledPick),
      pickPhotos: jest.fn().mockResolvedValue(cancelledPick),
      getPendingPhotoUris: jest.fn().mockResolvedValue([]),
    },
    googleTokenProvider: { requestIdToken: jest.fn().mockResolvedValue(null) },
  } satisfies DevicePlatform;
}
