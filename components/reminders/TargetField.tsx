import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { useSheets } from '@/hooks/useSheets';
import type { TargetSummary } from '@/services/reminders/targets';
import { fieldSurface, themedStyles } from '@/theme';
import type { ReminderTarget } from '@/types/reminder';

import { TargetRow } from './TargetRow';

interface Props extends FieldProps {
  summary: TargetSummary | null;
  onChange: (target: ReminderTarget) => void;
}

/** Displays the selected target, and opens the picker. */
export function TargetField({ summary, onChange, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { open } = useSheets();
  const selected = summary?.target ?? null;
  // A mix's full subtitle lists its layers, and would push the other fields out of view.
  const compactSummary =
    summary?.target.kind === 'mix' ? { ...summary, subtitle: t('reminders.picker.mix') } : summary;

  return (
    <FieldFrame {...field}>
      <TargetRow
        chevron
        summary={compactSummary}
        aria-label={summary ? t('reminders.editor.change', { name: summary.title }) : undefined}
        onPress={() => open({ name: 'reminderTarget', selected, onSelect: onChange })}
        style={styles.row}
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles((palette) => ({ row: fieldSurface(palette) }));
