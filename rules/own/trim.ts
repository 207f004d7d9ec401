import type { Seconds } from '@/types/units';
import type { Trim } from '@/types/userSound';

import { clamp, roundToDecimals } from '../numbers';
import { isStreamed } from './limits';

const MIN_DECODED_TRIM_SEC: Seconds = 0.5;
/** Two streams alternate, and each must fade out and seek back while the other plays. */
const MIN_STREAMED_TRIM_SEC: Seconds = 3;

function getMinTrimmedDuration(durationSec: Seconds): Seconds {
  return isStreamed(durationSec)
    ? MIN_STREAMED_TRIM_SEC
    : Math.min(durationSec, MIN_DECODED_TRIM_SEC);
}

export function createFullTrim(durationSec: Seconds): Trim {
  return { trimStartSec: 0, trimEndSec: durationSec };
}

/** Returns the nearest trim that lies within `durationSec` and is long enough to loop. */
export function clampTrim({ trimStartSec, trimEndSec }: Trim, durationSec: Seconds): Trim {
  const minDuration = getMinTrimmedDuration(durationSec);
  const start = clamp(trimStartSec, 0, durationSec - minDuration);
  return { trimStartSec: start, trimEndSec: clamp(trimEndSec, start + minDuration, durationSec) };
}

export function getTrimStep(durationSec: Seconds): Seconds {
  return isStreamed(durationSec) ? 1 : 0.1;
}

/** Moves `edge` to the step nearest `targetSec`, keeping the minimum distance to the other edge. */
export function moveTrimEdge(
  { trimStartSec, trimEndSec }: Trim,
  edge: keyof Trim,
  targetSec: Seconds,
  durationSec: Seconds,
): Trim {
  const stepsPerSec = 1 / getTrimStep(durationSec);
  const time =
    targetSec >= durationSec ? durationSec : Math.round(targetSec * stepsPerSec) / stepsPerSec;
  const minDuration = getMinTrimmedDuration(durationSec);
  return edge === 'trimStartSec'
    ? { trimStartSec: Math.max(0, Math.min(time, trimEndSec - minDuration)), trimEndSec }
    : { trimStartSec, trimEndSec: clamp(time, trimStartSec + minDuration, durationSec) };
}

/** Rounds to the displayed 0.1 s, so that "0:30.0" always qualifies for Spaced mode. */
export function getTrimmedDuration({ trimStartSec, trimEndSec }: Trim): Seconds {
  return roundToDecimals(trimEndSec - trimStartSec, 1);
}
