import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import MapView, { Circle, Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';

import AndroidDatePicker from './native/AndroidDatePicker';
import { cryptoProvider } from './native/cryptoProvider';
import { fileStorage } from './native/fileStorage';
import { googleTokenProvider } from './native/googleTokenProvider';
import IosDatePicker from './native/IosDatePicker';
import IosMarker from './native/IosMarker';
import { createLocationSource } from './native/locationSource';
import { createNetworkStatus } from './native/networkStatus';
import { photoSource } from './native/photoSource';
import { secureStorage } from './native/secureStorage';
import type { DevicePlatform } from './types';

export function createNativePlatform(apiBaseUrl: string): DevicePlatform {
  return {
    apiBaseUrl,
    // Expo's fetch rejects the multipart file parts that XMLHttpRequest streams from disk.
    httpAdapter: 'xhr',
    fileStorage,
    secureStorage,
    crypto: cryptoProvider,
    openDatabase: (name) => openDatabaseAsync(name),
    map: { MapView, UrlTile, Marker: Platform.OS === 'ios' ? IosMarker : Marker, Polyline, Polygon, Circle },
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    networkStatus: createNetworkStatus(),
    location: createLocationSource(),
    photoSource,
    googleTokenProvider,
  };
}
