import { lightFormat } from 'date-fns/lightFormat';
import { useState, type CSSProperties, type ReactElement } from 'react';

import { fieldSurface, textStyles, usePalette } from '@/theme';

import { ISO_PATTERNS, type MomentInputProps } from './moment';

/** The browser's own time or date input, dressed as a field. */
export function MomentInput({
  mode,
  label,
  value,
  earliest,
  onChange,
}: MomentInputProps): ReactElement {
  const palette = usePalette();
  // A half-typed value reads as empty. It stays in the input until it is whole or focus leaves.
  const [typed, setTyped] = useState<string | null>(null);

  function accept(text: string): void {
    setTyped(text);
    const day = lightFormat(value, ISO_PATTERNS.date);
    const moment = new Date(mode === 'time' ? `${day}T${text}` : `${text}T12:00`);
    if (!Number.isNaN(moment.getTime())) onChange(moment);
  }

  const style: CSSProperties = {
    ...fieldSurface(palette),
    width: '100%',
    boxSizing: 'border-box',
    borderStyle: 'solid',
    fontFamily: textStyles.name.fontFamily,
    fontSize: textStyles.name.fontSize,
    color: palette.text,
    colorScheme: palette.scheme,
  };

  return (
    <input
      type={mode}
      required
      aria-label={label}
      value={typed ?? lightFormat(value, ISO_PATTERNS[mode])}
      min={earliest && lightFormat(earliest, ISO_PATTERNS[mode])}
      onChange={(event) => accept(event.target.value)}
      onBlur={() => setTyped(null)}
      style={style}
    />
  );
}
