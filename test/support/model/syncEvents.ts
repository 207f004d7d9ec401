import { allLive, nextStamp } from '@/rules/stamps';
import { EMPTY_SNAPSHOT } from '@/rules/sync/merge';
import { aLayer } from '@/test/support/records';

/** Another device has replaced the starter mix's layers and deleted every other mix. */
export async function receiveSync({ phone, pick }) {
  const layers = [aLayer(pick(['drizzle', 'campfire']))];
  const mixes = allLive(phone.stores.mixes.getState()).map((mix) => {
    const updatedAt = nextStamp(phone.clock.now(), mix.updatedAt);
    return [
      mix.id,
      { name: mix.name, layers, updatedAt, deletedAt: mix.isStarter ? null : updatedAt },
    ];
  });
  await phone.syncStore.write({ ...EMPTY_SNAPSHOT, mixes: Object.fromEntries(mixes) });
  phone.services.sync.setEnabled(true);
}
