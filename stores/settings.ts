import type { StoreApi } from 'zustand/vanilla';

import { type Settings, settingsSchema } from '@/types/settings';
import { NEVER_EDITED } from '@/types/stamp';

import type { Archive } from './archive/archive';

export function createSettingsStore(archive: Archive): StoreApi<Settings> {
  return archive.single('settings', settingsSchema, {
    theme: 'system',
    themeUpdatedAt: NEVER_EDITED,
    accent: 'indigo',
    accentUpdatedAt: NEVER_EDITED,
    syncEnabled: false,
    analyticsEnabled: true,
  });
}
