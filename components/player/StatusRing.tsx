import { secondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { usePlayStatus } from '@/hooks/usePlayStatus';
import { useSleepTimer, useTimeLeft } from '@/hooks/useSleepTimer';
import { lengthText } from '@/i18n/formats';
import { type IconName, space, usePalette, withAlpha } from '@/theme';
import type { Countdown } from '@/types/sleepTimer';

const DIAMETER = 204;
const TEXT_SCALE_LIMIT = 1.35;
const RING = { cx: 50, cy: 50, r: 48, strokeWidth: 3 };
const ROUND = 2 * Math.PI * RING.r;

/** The countdown in a ring that empties, or with no timer, the sound's icon and whether it plays. */
export function StatusRing({ icon }: { icon: IconName }): ReactElement {
  const { ground, track } = usePalette();
  const { countdown } = useSleepTimer();
  const status = usePlayStatus();
  const side = DIAMETER * Math.min(useWindowDimensions().fontScale, TEXT_SCALE_LIMIT);

  return (
    <View style={[styles.ring, { width: side, height: side }]}>
      <Drawing>
        <Circle
          {...RING}
          fill={withAlpha(ground, 0.35)}
          stroke={track}
          strokeWidth={countdown ? RING.strokeWidth : 0.5}
        />
      </Drawing>
      {countdown ? <Remainder countdown={countdown} /> : <Icon name={icon} size={56} />}
      <AppText variant="detail" align="center" maxFontSizeMultiplier={TEXT_SCALE_LIMIT}>
        {status}
      </AppText>
    </View>
  );
}

function Remainder({ countdown }: { countdown: Countdown }): ReactElement {
  const { accent } = usePalette();
  const left = useTimeLeft(countdown);
  const share = (left * 1000) / (countdown.endAt - countdown.setAt);

  return (
    <>
      <Drawing>
        <Circle
          {...RING}
          fill="none"
          stroke={accent}
          strokeLinecap="round"
          strokeDasharray={[share * ROUND, ROUND]}
        />
      </Drawing>
      <AppText
        role="timer"
        variant={left < secondsInHour ? 'countdown' : 'clock'}
        maxFontSizeMultiplier={TEXT_SCALE_LIMIT}
        style={styles.figures}
      >
        {lengthText(left)}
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
  ring: { alignItems: 'center', justifyContent: 'center', padding: space.x5 },
  drawing: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
  figures: { fontVariant: ['tabular-nums'] },
});
