import type { StoreApi } from 'zustand/vanilla';

import { allLive } from '@/rules/stamps';
import type { Core } from '@/services/core';
import { isPlaying } from '@/stores/playback';
import type { UsageCounts, UsageEvent } from '@/types/usage';

export interface Usage {
  getCounts(): Promise<UsageCounts>;
  /** Disabling also clears the counts. */
  setEnabled(isEnabled: boolean): void;
}

/** Derives usage events from store changes, so that no other service depends on analytics. */
export function createUsage({ analytics, stores }: Core): Usage {
  const { settings, sheets, syncProgress } = stores;
  const isEnabled = (): boolean => settings.getState().analyticsEnabled;
  const clearCounts = (): void => void analytics.clear().catch(console.warn);

  function trackEvent(event: UsageEvent): void {
    if (isEnabled() && !syncProgress.getState().isApplyingRemote) {
      analytics.track(event).catch(console.warn);
    }
  }

  /** Tracks `event` whenever `selectValue` increases, or changes from false to true. */
  function trackIncreases<T>(
    event: UsageEvent,
    store: StoreApi<T>,
    selectValue: (state: T) => number | boolean,
  ): void {
    let previous = selectValue(store.getState());
    store.subscribe(() => {
      const next = selectValue(store.getState());
      if (next > previous) trackEvent(event);
      previous = next;
    });
  }

  trackIncreases('playbackStarted', stores.playback, isPlaying);
  trackIncreases('timerSet', stores.sleepTimer, (timer) => timer.countdown !== null);
  trackIncreases('favoriteAdded', stores.favorites, (favorites) => allLive(favorites).length);
  trackIncreases('mixCreated', stores.mixes, (mixes) => allLive(mixes).length);
  trackIncreases('audioAdded', stores.userSounds, (sounds) => allLive(sounds).length);
  trackIncreases('reminderCreated', stores.reminders, (reminders) => Object.keys(reminders).length);
  trackIncreases('unlockViewed', sheets, ({ isOpen }) => isOpen('unlock'));
  trackEvent('appOpened');
  // Covers an exit between an opt-out and its clear.
  if (!isEnabled()) clearCounts();

  return {
    getCounts: analytics.counts,
    setEnabled(analyticsEnabled) {
      settings.setState({ analyticsEnabled });
      if (!analyticsEnabled) clearCounts();
    },
  };
}
