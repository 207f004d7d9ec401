import type { Favorite } from './favorite';
import type { MixLayer } from './mix';
import type { Accent, Theme } from './settings';
import type { Stamp } from './stamp';
import type { UserSound } from './userSound';

/** A deleted or withdrawn record. */
export interface Tombstone {
  updatedAt: Stamp;
  deletedAt: Stamp;
}

interface LiveRecord {
  updatedAt: Stamp;
  deletedAt: null;
}

export type SyncedLayer = Omit<MixLayer, 'id'>;

export interface SyncedMix extends LiveRecord {
  name: string;
  layers: SyncedLayer[];
}

type LinkField = 'name' | 'durationSec' | 'trimStartSec' | 'trimEndSec' | 'createdAt';

/** A link sound without its device-specific fields, `localPath` and `status`. */
export interface SyncedLink extends LiveRecord, Pick<UserSound, LinkField> {
  sourceUrl: string;
}

/** Everything that syncs. */
export interface Snapshot {
  theme: { value: Theme; updatedAt: Stamp };
  accent: { value: Accent; updatedAt: Stamp };
  /** Keyed by `SoundKey`. */
  favorites: Record<string, Favorite>;
  mixes: Record<string, SyncedMix | Tombstone>;
  /** The link sounds that `favorites` and `mixes` reference, or previously referenced. */
  links: Record<string, SyncedLink | Tombstone>;
}
