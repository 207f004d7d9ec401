import { live } from '@/rules/stamps';
import type { Mix, MixLayer } from '@/types/mix';
import type { Snapshot } from '@/types/snapshot';
import type { SoundRef } from '@/types/sound';
import type { UserSound } from '@/types/userSound';

type UserSounds = Partial<Record<string, UserSound>>;

/** Whether another device can have this sound too: it is bundled, or comes from a link. */
export function canTravel({ kind, id }: SoundRef, userSounds: UserSounds): boolean {
  return kind === 'bundled' || userSounds[id]?.origin === 'link';
}

/** A mix with a recording or an import in it stays on its device. */
export function isSyncEligible(layers: MixLayer[], userSounds: UserSounds): boolean {
  return layers.every((layer) => canTravel(layer.soundRef, userSounds));
}

/** False for an absent or deleted `mix`. */
export function isDeviceOnly(mix: Mix | undefined, userSounds: UserSounds): boolean {
  return !isSyncEligible(live(mix)?.layers ?? [], userSounds);
}

/** Whether the reference is to a bundled sound or to an entry in `links`. */
export function isResolvable({ kind, id }: SoundRef, links: Snapshot['links']): boolean {
  return kind === 'bundled' || id in links;
}
