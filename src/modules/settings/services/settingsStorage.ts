import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_GPS_THRESHOLD_METERS } from '../../../config/limits';
import type { Language } from '../../../types/domain';

const STORAGE_KEY = 'settings';

export interface Settings {
  /** Null until the user chooses; the app then follows the device. */
  chosenLanguage: Language | null;
  gpsThresholdMeters: number;
  isSnappingEnabled: boolean;
  isGpsAveragingEnabled: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  chosenLanguage: null,
  gpsThresholdMeters: DEFAULT_GPS_THRESHOLD_METERS,
  isSnappingEnabled: true,
  isGpsAveragingEnabled: false,
};

export async function readSettings(): Promise<Settings> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(json ?? '{}') as Partial<Settings>) };
}

export async function writeSettings(settings: Settings): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
