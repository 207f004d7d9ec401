import type { StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/types/settings';

import type { Archive } from './archive/archive';

export function createSettingsStore(archive: Archive): StoreApi<Settings> {
  return archive.single('settings', settingsSchema, DEFAULT_SETTINGS);
}
