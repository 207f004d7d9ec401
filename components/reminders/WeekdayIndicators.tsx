import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Region } from '@/ports/device';
import { formatWeekday, getOrderedWeekdays } from '@/services/reminders/formatting';
import { radius, space, usePalette, wash } from '@/theme';

const DIAMETER = 30;

/** The largest scale at which a letter fits in `DIAMETER`. */
const MAX_FONT_SCALE = 1.5;

interface Props {
  weekdays: number[];
  region: Region;
  isEnabled: boolean;
}

/** The initials of the week, with `weekdays` circled. The card's label names them in full. */
export function WeekdayIndicators({ weekdays, region, isEnabled }: Props): ReactElement {
  const { accent, outline } = usePalette();
  const color = isEnabled ? accent : outline;
  const selectedStyle = { backgroundColor: wash(color), borderColor: color, borderWidth: 1 };

  return (
    <View aria-hidden style={styles.row}>
      {getOrderedWeekdays(region).map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <View key={weekday} style={[styles.indicator, isSelected && selectedStyle]}>
            <AppText
              variant="label"
              tone={isSelected ? 'text' : 'quiet'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatWeekday(weekday, 'narrow', region)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.x1, paddingVertical: space.x1 },
  indicator: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
