import { uniqueName } from '@/rules/names';
import { createFullTrim } from '@/rules/own/trim';
import { allLive, nextStamp } from '@/rules/stamps';
import type { Core } from '@/services/core';
import type { UserSound } from '@/types/userSound';

import type { IngestedFile } from './files/ingest';

type SoundSource = Pick<UserSound, 'id' | 'origin' | 'sourceUrl'> & { name: string | null };

/** Creates an untrimmed record with a unique name. A null `source.name` selects a default. */
export function createUserSound(
  { clock, stores, t }: Core,
  source: SoundSource,
  file: IngestedFile,
): UserSound {
  const existingNames = allLive(stores.userSounds.getState()).map(({ name }) => name);
  const timestamp = nextStamp(clock.now());
  return {
    ...source,
    ...file,
    ...createFullTrim(file.durationSec),
    name: uniqueName(source.name ?? t(`own.defaultNames.${source.origin}`), existingNames),
    status: 'ready',
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
  };
}
