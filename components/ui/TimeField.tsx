import type { ReactElement } from 'react';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { MomentInput } from './MomentInput';

interface TimeOfDay {
  hour: number;
  minute: number;
}

interface Props extends FieldProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

/** A time of day, chosen with the platform's own picker. */
export function TimeField({ value, onChange, ...field }: Props): ReactElement {
  // Not today, which may be the day when daylight saving skips an hour.
  const onPlainDay = new Date(2024, 0, 10, value.hour, value.minute);

  return (
    <FieldFrame {...field}>
      <MomentInput
        mode="time"
        label={field.label}
        value={onPlainDay}
        onChange={(picked) => onChange({ hour: picked.getHours(), minute: picked.getMinutes() })}
      />
    </FieldFrame>
  );
}
