import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { space, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldProps {
  /** The id of the hint or error, for the input to be described by. */
  noteId?: string;
  children: ReactNode;
}

/** The label above an input, and the hint or error below it. */
export function FieldFrame({ label, hint, error, noteId, style, children }: Props): ReactElement {
  const palette = usePalette();
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" tone="quiet">
        {label}
      </AppText>
      {children}
      {error ? (
        <View role="alert" id={noteId} style={styles.error}>
          <Icon name="alert-circle-outline" size={18} color={palette.danger} />
          <AppText variant="detail" tone="danger" style={styles.message}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText id={noteId} variant="detail" tone="quiet">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.x2 },
  error: { flexDirection: 'row', gap: space.x1 },
  message: { flex: 1 },
});
