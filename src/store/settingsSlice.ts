import {
  DEFAULT_SETTINGS,
  readSettings,
  writeSettings,
  type Settings,
} from '../modules/settings/services/settingsStorage';
import type { SliceCreator } from './types';

export interface SettingsSlice {
  settings: Settings;
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export const createSettingsSlice: SliceCreator<SettingsSlice> = () => (set, get) => ({
  settings: DEFAULT_SETTINGS,

  loadSettings: async () => set({ settings: await readSettings() }),

  updateSettings: async (changes) => {
    const settings = { ...get().settings, ...changes };
    set({ settings });
    await writeSettings(settings);
  },
});
