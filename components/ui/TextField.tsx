import { useId, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { fieldSurface, textStyles, themedStyles } from '@/theme';

import { BareInput } from './BareInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

type Props = FieldProps & Omit<TextInputProps, 'style'>;

/** A labeled text input with its error beside it, for a screen or a sheet. */
export function TextField({ label, hint, error, style, ...input }: Props): ReactElement {
  const styles = useStyles();
  const noteId = useId();

  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId} style={style}>
      <BareInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        {...input}
        style={[styles.input, error ? styles.invalid : null]}
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  input: { ...fieldSurface(palette), ...textStyles.input, color: palette.text },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
}));
