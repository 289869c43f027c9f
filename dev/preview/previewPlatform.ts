import { cryptoProvider } from '../../src/platform/native/cryptoProvider';
import type { DevicePlatform } from '../../src/platform/types';
import { requestTestIdToken } from '../auth/testSignIn';
import { openDatabase } from './device/database';
import DatePicker from './device/DatePicker';
import { useDeviceState } from './device/deviceState';
import { fileStorage } from './device/fileStorage';
import { locationSource } from './device/locationSource';
import { httpAdapter, networkStatus } from './device/network';
import { photoSource } from './device/photoSource';
import { secureStorage } from './device/secureStorage';
import MapView from './map/MapView';
import Marker from './map/Marker';
import { Circle, Polygon, Polyline } from './map/shapes';
import UrlTile from './map/UrlTile';

export const previewPlatform: DevicePlatform = {
  // The browser tests serve the preview from the API's own origin.
  apiBaseUrl: process.env.EXPO_PUBLIC_DEV_API_URL ?? window.location.origin,
  httpAdapter,
  fileStorage,
  secureStorage,
  crypto: cryptoProvider,
  openDatabase,
  map: { MapView, UrlTile, Marker, Polyline, Polygon, Circle },
  DatePicker,
  networkStatus,
  location: locationSource,
  photoSource,
  googleTokenProvider: { requestIdToken: () => requestTestIdToken(useDeviceState.getState().accountEmail) },
};
