import type { TFunction } from 'i18next';

import type { App } from '@/hooks/useApp';
import type { Adapters } from '@/ports/adapters';
import { createServices } from '@/services/createServices';
import { openArchive } from '@/stores/archive/archive';
import { createStores } from '@/stores/createStores';

/** Builds one whole app, paused, from its adapters. Rejects if the storage cannot be read. */
export async function createApp(
  { audioOutput, ...adapters }: Adapters,
  t: TFunction,
): Promise<App> {
  const { clock, device, storage } = adapters;
  const archive = await openArchive(storage, clock);
  const stores = createStores(archive, t);
  const { say } = stores.messages.getState();

  const { setAsideCount } = archive.health.getState();
  if (setAsideCount > 0) say(t('shell.setAside', { count: setAsideCount }));
  device.onBackground(archive.flush);
  device.onForeground(archive.flush);

  const services = createServices({ ...adapters, archive, stores, say, t }, audioOutput);
  return { archive, clock, device, say, services, stores };
}
