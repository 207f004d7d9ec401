import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { TargetSummary } from '@/services/reminders/targets';
import { usePalette } from '@/theme';

import { getTargetIcon } from './targetIcon';

interface Props extends Omit<ListRowProps, 'title'> {
  /** Null renders a placeholder. */
  summary: TargetSummary | null;
}

/** A mix or a sound, as a row of the editor or the picker. */
export function TargetRow({ summary, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const subtitle = summary?.subtitle;

  return (
    <ListRow
      {...getTargetIcon(summary, palette)}
      title={summary?.title ?? t('reminders.editor.choose')}
      detail={summary?.isLocked ? t('reminders.picker.locked', { subtitle }) : subtitle}
      {...rowProps}
    />
  );
}
