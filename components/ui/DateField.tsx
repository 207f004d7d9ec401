import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { ISO_PATTERNS } from './moment';
import { MomentInput } from './MomentInput';

interface Props extends FieldProps {
  value: string;
  earliest?: string;
  onChange: (value: string) => void;
}

/** A calendar day as an ISO date, such as `2027-01-12`, chosen with the platform's own picker. */
export function DateField({ value, earliest, onChange, ...field }: Props): ReactElement {
  return (
    <FieldFrame {...field}>
      <MomentInput
        mode="date"
        label={field.label}
        value={parseISO(value)}
        earliest={earliest ? parseISO(earliest) : undefined}
        onChange={(picked) => onChange(lightFormat(picked, ISO_PATTERNS.date))}
      />
    </FieldFrame>
  );
}
