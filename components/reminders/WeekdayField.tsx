import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import type { Region } from '@/ports/device';
import { formatWeekday, getOrderedWeekdays } from '@/services/reminders/formatting';
import { space } from '@/theme';
import { WEEKDAYS } from '@/types/reminder';

/** At 100% text. */
const MIN_CHIP_WIDTH = 60;

interface Props extends FieldProps {
  /** ISO weekdays in ascending order. */
  value: number[];
  region: Region;
  onChange: (value: number[]) => void;
}

/** Seven weekday chips and Daily, in two rows: seven 44-point targets overflow a narrow phone. */
export function WeekdayField({ value, region, onChange, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const isDaily = value.length === WEEKDAYS.length;
  const chipStyle = [styles.chip, { minWidth: MIN_CHIP_WIDTH * useWindowDimensions().fontScale }];

  function toggleWeekday(weekday: number): void {
    if (value.includes(weekday)) onChange(value.filter((other) => other !== weekday));
    else onChange([...value, weekday].sort((a, b) => a - b));
  }

  return (
    <FieldFrame {...field}>
      <View role="group" aria-label={field.label} style={styles.grid}>
        {getOrderedWeekdays(region).map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday, 'short', region)}
            aria-label={formatWeekday(weekday, 'long', region)}
            selected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={chipStyle}
          />
        ))}
        <Chip
          label={t('reminders.editor.daily')}
          selected={isDaily}
          onPress={() => onChange(isDaily ? [] : WEEKDAYS)}
          style={chipStyle}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.x2 },
  chip: { flexGrow: 1, flexBasis: '22%' },
});
