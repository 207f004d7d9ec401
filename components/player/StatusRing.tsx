import { secondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { usePlayStatus } from '@/hooks/usePlayStatus';
import { useSleepTimer, useTimeLeft } from '@/hooks/useSleepTimer';
import { lengthText } from '@/i18n/formats';
import { type IconName, space, textStyles, usePalette, withAlpha } from '@/theme';
import type { Countdown } from '@/types/sleepTimer';

import { DEFAULT_DIAMETER, MAX_FONT_SCALE } from './ringLayout';

const ICON_SIZE = 56;
const RING = { cx: 50, cy: 50, r: 48, strokeWidth: 3 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** The countdown in a ring that empties, or with no timer, the sound's icon and whether it plays. */
export function StatusRing({ icon, diameter }: { icon: IconName; diameter: number }): ReactElement {
  const { ground, track } = usePalette();
  const { countdown } = useSleepTimer();
  const status = usePlayStatus();
  const scale = diameter / DEFAULT_DIAMETER;

  return (
    <View style={[styles.ring, { width: diameter, height: diameter, padding: space.x5 * scale }]}>
      <Drawing>
        <Circle
          {...RING}
          fill={withAlpha(ground, 0.35)}
          stroke={track}
          strokeWidth={countdown ? RING.strokeWidth : 0.5}
        />
      </Drawing>
      {countdown ? (
        <Remainder countdown={countdown} scale={scale} />
      ) : (
        <Icon name={icon} size={Math.round(ICON_SIZE * scale)} />
      )}
      <AppText variant="detail" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {status}
      </AppText>
    </View>
  );
}

function Remainder({ countdown, scale }: { countdown: Countdown; scale: number }): ReactElement {
  const { accent } = usePalette();
  const remainingSec = useTimeLeft(countdown);
  const fraction = (remainingSec * 1000) / (countdown.endAt - countdown.setAt);
  const variant = remainingSec < secondsInHour ? 'countdown' : 'clock';
  const { fontSize, lineHeight } = textStyles[variant];

  return (
    <>
      <Drawing>
        <Circle
          {...RING}
          fill="none"
          stroke={accent}
          strokeLinecap="round"
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      </Drawing>
      <AppText
        role="timer"
        variant={variant}
        // `scale` already includes the font scale.
        allowFontScaling={false}
        style={[styles.figures, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }]}
      >
        {lengthText(remainingSec)}
      </AppText>
    </>
  );
}

/** Turned so that a stroke begins at the top. */
function Drawing({ children }: { children: ReactElement }): ReactElement {
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
  figures: { fontVariant: ['tabular-nums'] },
});
