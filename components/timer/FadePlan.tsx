import { millisecondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { useNow } from '@/hooks/useNow';
import { useClockText } from '@/hooks/useSleepTimer';
import { countdownFor, fadeStart } from '@/rules/sleepTimer';
import { space, usePalette, wash } from '@/theme';
import type { TimerChoice } from '@/types/sleepTimer';

/** Full volume, then the fade. It is a sketch: to scale, a minute's fade would be too thin to see. */
const VOLUME_LINE = 'M0 1H240L299 35';
const UNKNOWN = '–';

/** When a choice would begin to fade and fall silent, if it were set now. */
export function FadePlan({ choice }: { choice: TimerChoice | null }): ReactElement {
  const { t } = useTranslation();
  const { accent, outline } = usePalette();
  const clockText = useClockText();
  const now = useNow(millisecondsInMinute);
  const plan = choice && countdownFor(choice, now);
  const time = plan ? clockText(plan.endAt) : UNKNOWN;
  const color = plan ? accent : outline;

  return (
    <GlassPanel style={styles.panel}>
      <View style={styles.moments}>
        <View accessible style={styles.moment}>
          <AppText variant="detail" tone="quiet">
            {t('timer.fadeBegins')}
          </AppText>
          <AppText variant="strong">{plan ? clockText(fadeStart(plan)) : UNKNOWN}</AppText>
        </View>
        <View accessible style={styles.moment}>
          <AppText variant="detail" tone="quiet" align="right">
            {t('timer.silence')}
          </AppText>
          <AppText variant="strong" align="right">
            {plan && !isSameDay(plan.endAt, now) ? t('timer.tomorrow', { time }) : time}
          </AppText>
        </View>
      </View>
      <View aria-hidden>
        <Svg width="100%" height={36} viewBox="0 0 300 36" preserveAspectRatio="none">
          <Path d={`${VOLUME_LINE}H0Z`} fill={wash(color)} />
          <Path d={VOLUME_LINE} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
      </View>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.x3 },
  moments: { flexDirection: 'row', justifyContent: 'space-between', gap: space.x3 },
  moment: { flexShrink: 1 },
});
