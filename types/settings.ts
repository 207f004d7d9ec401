import { z } from 'zod';

import { NEVER_EDITED, stampSchema } from './stamp';

export const THEMES = ['system', 'light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

export const ACCENTS = ['indigo', 'teal', 'green', 'amber', 'rose', 'violet'] as const;
export type Accent = (typeof ACCENTS)[number];

export const settingsSchema = z.object({
  theme: z.enum(THEMES),
  themeUpdatedAt: stampSchema,
  accent: z.enum(ACCENTS),
  accentUpdatedAt: stampSchema,
  syncEnabled: z.boolean(),
  analyticsEnabled: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  themeUpdatedAt: NEVER_EDITED,
  accent: 'indigo',
  accentUpdatedAt: NEVER_EDITED,
  syncEnabled: false,
  analyticsEnabled: true,
};
