import type { TFunction } from 'i18next';

import type { Adapters } from '@/ports/adapters';
import type { Archive } from '@/stores/archive/archive';
import type { Stores } from '@/stores/createStores';
import type { Messages } from '@/stores/messages';

/** What every service may use. The audio output is left out: only the speaker holds it. */
export interface Core extends Omit<Adapters, 'audioOutput'> {
  archive: Archive;
  stores: Stores;
  t: TFunction;
  say: Messages['say'];
}
