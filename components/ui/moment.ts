/** What each platform's `MomentInput` takes. */
export interface MomentInputProps {
  mode: 'time' | 'date';
  label: string;
  value: Date;
  earliest?: Date;
  onChange: (value: Date) => void;
}

/** ISO 8601, as date-fns patterns. */
export const ISO_PATTERNS = { time: 'HH:mm', date: 'yyyy-MM-dd' } as const;
