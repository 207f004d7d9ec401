import type { NotificationTap } from '@/ports/scheduler';
import type { Speaker } from '@/services/audio/speaker';
import type { Core } from '@/services/core';
import type { Playback } from '@/services/playback/playback';
import { TAP_LIFE_MS, type TapGate } from '@/services/tap/gate';
import { Tap } from '@/services/tap/Tap';

import { getTargetName } from './targets';

/** The system replays only its latest tap, so this history has a wide margin. */
const MAX_CONSUMED_FIRINGS = 50;

/** Converts each notification tap into a `Tap` at most once, also across restarts. */
export function handleNotificationTaps(
  core: Core,
  gate: TapGate,
  speaker: Speaker,
  playback: Playback,
): void {
  const { archive, clock, say, scheduler, t } = core;
  const { consumedFirings, mixes } = core.stores;

  function isConsumed(firingId: string): boolean {
    const corruptIds = archive.unreadableIds('consumedFirings');
    return firingId in consumedFirings.getState() || corruptIds.includes(firingId);
  }

  /** Resolves true once `firingId` is persisted. */
  function markConsumed(firingId: string): Promise<boolean> {
    const history = consumedFirings.getState();
    // A sequence number, unlike a timestamp, stays ordered when the clock is set back.
    const sequenceNumber = Math.max(0, ...Object.values(history)) + 1;
    const retained = Object.entries(history).filter(
      ([, entryNumber]) => entryNumber > sequenceNumber - MAX_CONSUMED_FIRINGS,
    );
    consumedFirings.setState({ ...Object.fromEntries(retained), [firingId]: sequenceNumber }, true);
    return archive.flush();
  }

  async function handleTap({ firingId, target, receivedAt }: NotificationTap): Promise<void> {
    if (isConsumed(firingId)) return;
    // Created before the write, so a pause during the write invalidates it.
    const tap = new Tap(gate);
    const isPersisted = await markConsumed(firingId);
    // A launch tap arrives before the first render.
    await speaker.waitForOutput();
    const isExpired = clock.now() - receivedAt >= TAP_LIFE_MS;

    const name = getTargetName(core, target);
    if (name === undefined) say(t('reminders.targetMissing'));
    else if (isExpired) say(t('reminders.tap.expired', { name }));
    // An unpersisted `firingId` could be replayed at the next launch.
    else if (!isPersisted) say(t('reminders.tap.storageFailed', { name }));
    else if (target.kind === 'mix') await playback.playMix(tap, mixes.getState()[target.id]);
    else await playback.playSound(tap, target);
  }

  scheduler.onTap(handleTap);
}
