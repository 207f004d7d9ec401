import type { TFunction } from 'i18next';

import { type Library, type LibrarySound, withSounds } from '@/stores/library';
import type { Draft } from '@/types/draft';

export interface SourceSummary {
  title: string;
  /** A mix's sounds, or the kind of a sound that plays alone. */
  subtitle: string;
  /** The loudest layer's sound, which gives the icon and the scene. An empty mix has none. */
  lead: LibrarySound | null;
}

/** How a draft or a saved mix is named and pictured, in the app and on the lock screen. */
export function describeSource(
  { name, layers }: Pick<Draft, 'name' | 'layers'>,
  library: Library,
  t: TFunction,
): SourceSummary {
  const parts = withSounds(layers, library);
  const loudest = Math.max(...parts.map(({ layer }) => layer.volume));
  const lead = parts.find(({ layer }) => layer.volume === loudest)?.sound ?? null;
  if (name === null && lead && parts.length === 1) {
    return { title: lead.name, subtitle: t(`kinds.${lead.kind}.name`), lead };
  }
  const subtitle = parts.map(({ sound }) => sound.name).join(' · ');
  return { title: name ?? t('draft.untitled'), subtitle, lead };
}
