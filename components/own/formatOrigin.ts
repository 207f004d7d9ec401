import type { TFunction } from 'i18next';

import { getHostname } from '@/rules/own/url';
import type { UserSound } from '@/types/userSound';

/** Returns "Recorded", "Imported" or "From example.com". */
export function formatOrigin({ origin, sourceUrl }: UserSound, t: TFunction): string {
  return t(`own.sound.origins.${origin}`, { host: getHostname(sourceUrl) });
}
