import { lengthText } from '@/i18n/formats';
import { isStreamed } from '@/rules/own/limits';
import type { Seconds } from '@/types/units';

/** Formats `time` at the trim resolution for `durationSec`: "0:01.5" or "12:07". */
export function formatTrimTime(time: Seconds, durationSec: Seconds): string {
  if (isStreamed(durationSec)) return lengthText(time);
  const tenths = Math.round(time * 10);
  return `${lengthText(Math.floor(tenths / 10))}.${tenths % 10}`;
}
