import { useTimeLeft } from '@/hooks/useSleepTimer';
import { lengthText } from '@/i18n/formats';
import type { Countdown } from '@/types/sleepTimer';

/** "27:12", for use inside a text. It stands alone so that each second redraws nothing else. */
export function TimeLeft({ countdown }: { countdown: Countdown }): string {
  return lengthText(useTimeLeft(countdown));
}
