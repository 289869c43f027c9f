import type { AxiosRequestConfig } from 'axios';
import type { ComponentType, RefAttributes } from 'react';
import type MapView from 'react-native-maps';
import type {
  MapCircleProps,
  MapMarkerProps,
  MapPolygonProps,
  MapPolylineProps,
  MapUrlTileProps,
  MapViewProps,
} from 'react-native-maps';

export type Unsubscribe = () => void;

/** Durable files. Every `path` is relative to the app's document directory, which iOS moves on updates. */
export interface FileStorage {
  /** Returns the decoded absolute path, without a scheme. */
  getAbsolutePath(path: string): string;
  /** Returns a URI that `Image` can load. */
  getUri(path: string): Promise<string>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getSize(path: string): Promise<number | null>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates missing parent directories and replaces an existing file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves the temporary file at `sourceUri` to `path`, creating missing parent directories. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Returns the entry names of a directory, or an empty list if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns null if the system does not report the free space. */
  getAvailableBytes(): Promise<number | null>;
  /** Appends the file at `path` to a multipart body. */
  appendToFormData(formData: FormData, fieldName: string, path: string, mimeType: string): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface CryptoProvider {
  createUuid(): string;
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface GpsFix {
  longitude: number;
  latitude: number;
  /** Zero or negative when the system does not know the accuracy. */
  accuracyMeters: number;
  /** The receiver's time of the measurement, which can disagree with a wrong device clock. */
  measuredAtMs: number;
}

export type LocationAvailability = 'available' | 'approximate' | 'off' | 'denied';

export interface LocationSource {
  /** Returns whether positions can be read, asking for a missing permission once per launch. */
  requestAvailability(): Promise<LocationAvailability>;
  /** Reports about one fix per second. No fix follows a call to `onError`. */
  watchPosition(onFix: (fix: GpsFix) => void, onError: () => void): Promise<Unsubscribe>;
}

/** A temporary file holding an upright, re-encoded JPEG, or null for a photo that could not be encoded. */
export type PickedPhotoUri = string | null;

/** `uris` is empty if the user cancelled. */
export type PhotoPickResult = { status: 'picked'; uris: PickedPhotoUri[] } | { status: 'denied' };

export interface PhotoSource {
  takePhoto(): Promise<PhotoPickResult>;
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
  /** Returns the photos of a picker that was open when Android destroyed the activity. */
  getPendingPhotoUris(): Promise<PickedPhotoUri[]>;
}

export interface GoogleTokenProvider {
  /** Returns a Google ID token, or null if the user cancelled. */
  requestIdToken(): Promise<string | null>;
}

/** A modal picker, open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string | null;
  language: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}

export type MapViewHandle = Pick<MapView, 'animateToRegion'>;

export interface MapPrimitives {
  MapView: ComponentType<MapViewProps & RefAttributes<MapViewHandle>>;
  UrlTile: ComponentType<MapUrlTileProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Polygon: ComponentType<MapPolygonProps>;
  Circle: ComponentType<MapCircleProps>;
}

/** What services need from the device. It holds nothing of React, so that they also run under Node. */
export interface ServicePlatform {
  apiBaseUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  fileStorage: FileStorage;
  secureStorage: SecureStorage;
  crypto: CryptoProvider;
  openDatabase(name: string): Promise<SqliteConnection>;
}

/** Every device API that an entry point hands to `App`. */
export interface DevicePlatform extends ServicePlatform {
  map: MapPrimitives;
  DatePicker: ComponentType<DatePickerProps>;
  networkStatus: NetworkStatus;
  location: LocationSource;
  photoSource: PhotoSource;
  googleTokenProvider: GoogleTokenProvider;
}
