import { countdownFor, EXTRA_MINUTES, fadeStart } from '@/rules/sleepTimer';
import type { Speaker } from '@/services/audio/speaker';
import type { Core } from '@/services/core';
import type { Playback } from '@/services/playback/playback';
import type { Tap } from '@/services/tap/Tap';
import { isPlaying } from '@/stores/playback';
import type { Countdown, TimerChoice } from '@/types/sleepTimer';

export interface SleepTimerControl {
  /** Does nothing while paused, when no timer may run. */
  set(choice: TimerChoice): void;
  playAndSet(tap: Tap, choice: TimerChoice): Promise<void>;
  extend(): void;
  cancel(): void;
}

/** The timer's state follows the wall clock on the speaker's beat, which goes on in the background. */
export function createSleepTimer(
  { clock, stores, say, t }: Core,
  speaker: Speaker,
  playback: Playback,
): SleepTimerControl {
  const { sleepTimer, timerChoice } = stores;

  function show(countdown: Countdown): void {
    const state = clock.now() < fadeStart(countdown) ? 'running' : 'fading';
    const shown = sleepTimer.getState();
    if (state !== shown.state || countdown !== shown.countdown) {
      sleepTimer.setState({ state, countdown });
    }
  }

  function run(choice: TimerChoice): void {
    if (!isPlaying(stores.playback.getState())) return;
    const countdown = countdownFor(choice, clock.now());
    speaker.setFade(countdown);
    show(countdown);
  }

  function set(choice: TimerChoice): void {
    run(choice);
    timerChoice.setState(choice);
  }

  speaker.events.on('beat', () => {
    const { countdown } = sleepTimer.getState();
    if (!countdown) return;
    if (clock.now() < countdown.endAt) return show(countdown);
    sleepTimer.setState({ state: 'done', countdown: null });
    speaker.stop('timer');
  });

  stores.playback.subscribe((state) => {
    if (isPlaying(state) || !sleepTimer.getState().countdown) return;
    sleepTimer.setState({ state: 'idle', countdown: null });
    say(t('timer.cancelledByPause'));
  });

  return {
    set,
    async playAndSet(tap, choice) {
      timerChoice.setState(choice);
      await playback.resume(tap, () => run(choice));
    },
    extend: () => run({ ...timerChoice.getState(), mode: 'duration', minutes: EXTRA_MINUTES }),
    cancel() {
      speaker.setFade(null);
      sleepTimer.setState({ state: 'idle', countdown: null });
    },
  };
}
