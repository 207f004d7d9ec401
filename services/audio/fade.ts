import type { AudioGraph, Param } from '@/ports/audioGraph';
import type { Clock } from '@/ports/clock';
import { between, clamp } from '@/rules/numbers';
import type { Countdown } from '@/types/sleepTimer';
import type { Gain, Seconds } from '@/types/units';

const RETURN_SEC: Seconds = 2;
const MAX_DRIFT_SEC: Seconds = 0.025;

interface Point {
  at: Seconds;
  gain: Gain;
}

export interface Fade {
  /** Plans the fade to this countdown's end. Null returns to full volume. */
  follow(countdown: Countdown | null): void;
  /** Moves the fade if the audio clock has drifted from the wall clock. */
  correct(): void;
}

function gainAt(curve: Point[], time: Seconds): Gain {
  const next = curve.findIndex((point) => point.at > time);
  if (next < 0) return curve[curve.length - 1].gain;
  const [from, to] = [curve[next - 1], curve[next]];
  return between(from.gain, to.gain, (time - from.at) / (to.at - from.at));
}

/** From wherever the gain is now, joins the straight line that reaches silence at `end`. */
function fadeCurve(now: Point, end: Seconds, fadeSec: Seconds): Point[] {
  const corners = [now.at + RETURN_SEC, Math.max(now.at + RETURN_SEC, end - fadeSec)]
    .filter((at) => at < end)
    .map((at) => ({ at, gain: clamp((end - at) / fadeSec, 0, 1) }));
  return [now, ...corners, { at: end, gain: 0 }];
}

/** The sleep timer's fade. It lies whole on the audio clock, so silence needs no JavaScript. */
export function createFade(graph: AudioGraph, param: Param, clock: Clock): Fade {
  let countdown: Countdown | null = null;
  let curve: Point[] = [{ at: 0, gain: 1 }];

  const audioTimeOf = ({ endAt }: Countdown): Seconds =>
    graph.currentTime + Math.max(0, endAt - clock.now()) / 1000;

  function plan(): void {
    const at = graph.currentTime;
    const now = { at, gain: gainAt(curve, at) };
    curve = countdown
      ? fadeCurve(now, audioTimeOf(countdown), countdown.fadeSec)
      : [now, { at: at + RETURN_SEC, gain: 1 }];

    param.cancelScheduledValues(at);
    param.setValueAtTime(now.gain, at);
    for (const point of curve.slice(1)) param.linearRampToValueAtTime(point.gain, point.at);
  }

  return {
    follow(next) {
      countdown = next;
      plan();
    },
    correct() {
      const plannedEnd = curve[curve.length - 1].at;
      if (countdown && Math.abs(audioTimeOf(countdown) - plannedEnd) > MAX_DRIFT_SEC) plan();
    },
  };
}
