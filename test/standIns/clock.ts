import { setImmediate } from 'node:timers/promises';

/** Lets every promise that can settle do so. */
export const settle = () => setImmediate();

/** A clock that moves only when told. Set `areTimersStopped` to be Android in the background. */
export function createTestClock(start = new Date(2027, 0, 7, 22, 0).getTime()) {
  let now = start;
  const timers = new Set();
  const clock = {
    timers,
    areTimersStopped: false,
    now: () => now,
    after(delay, action) {
      const timer = { at: now + delay, action };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(duration) {
      const end = now + duration;
      while (!clock.areTimersStopped) {
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next) break;
        timers.delete(next);
        now = Math.max(now, next.at);
        next.action();
      }
      now = end;
    },
    kill: () => timers.clear(),
  };
  return clock;
}
