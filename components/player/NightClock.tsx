import { millisecondsInMinute, minutesInHour, secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useNow } from '@/hooks/useNow';
import { useIsPlaying, useSource } from '@/hooks/usePlayer';
import { usePlayStatus } from '@/hooks/usePlayStatus';
import { useClockText, useSleepTimer, useTimeLeft } from '@/hooks/useSleepTimer';
import { NIGHT_COLORS, size, space } from '@/theme';
import type { Countdown } from '@/types/sleepTimer';

const FIGURE_SHARE_OF_WIDTH = 0.17;
/** The night view does not scroll, so this bounds its height. */
export const MAX_FONT_SCALE = 1.4;

/** The dim clock. Nothing ticks while paused, so it then shows only when asked, and is never stale. */
export function NightClock({ isAsked }: { isAsked: boolean }): ReactElement {
  const { countdown } = useSleepTimer();
  const { title } = useSource();
  const status = usePlayStatus();
  const isPlaying = useIsPlaying();
  const clockText = useClockText();
  const now = useNow(millisecondsInMinute);
  const fontSize = Math.min(useWindowDimensions().width, size.columnWidth) * FIGURE_SHARE_OF_WIDTH;

  return (
    <View style={styles.face}>
      {(isPlaying || isAsked) && (
        <AppText
          align="center"
          allowFontScaling={false}
          style={[styles.clock, { fontSize, lineHeight: fontSize * 1.25 }]}
        >
          {clockText(now)}
        </AppText>
      )}
      <AppText
        variant="name"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.detail}
      >
        {countdown ? <MinutesLeft countdown={countdown} /> : title}
      </AppText>
      <AppText align="center" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.detail}>
        {status}
      </AppText>
    </View>
  );
}

function MinutesLeft({ countdown }: { countdown: Countdown }): string {
  const { t } = useTranslation();
  const totalMinutes = Math.ceil(useTimeLeft(countdown) / secondsInMinute);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return t('timer.minutesLeft', { minutes });
  if (minutes === 0) return t('timer.hoursLeft', { hours });
  return t('timer.hoursAndMinutesLeft', { hours, minutes });
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.x1,
    paddingHorizontal: space.side,
    pointerEvents: 'none',
  },
  clock: { color: NIGHT_COLORS.clock, fontVariant: ['tabular-nums'], letterSpacing: -1 },
  detail: { color: NIGHT_COLORS.detail },
});
