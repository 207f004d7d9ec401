import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { TimeField } from '@/components/ui/TimeField';
import type { ReminderForm } from '@/hooks/useReminderForm';
import { useReminderCalendar } from '@/hooks/useReminders';
import { formatIsoDate } from '@/rules/reminderForm';

import { WeekdayField } from './WeekdayField';

const REPEAT_MODES = ['once', 'weekly'] as const;

/** The editor's time and repeat mode, and its date or weekdays. */
export function TimingFields({ form }: { form: ReminderForm }): ReactElement {
  const { t } = useTranslation();
  const { now, region } = useReminderCalendar();
  const { values, setTime, updateValues } = form;

  return (
    <>
      <TimeField label={t('reminders.editor.time')} value={values} onChange={setTime} />
      <SegmentedChoice
        label={t('reminders.editor.repeat')}
        options={REPEAT_MODES.map((value) => ({ value, label: t(`reminders.editor.${value}`) }))}
        value={values.repeat}
        onChange={(repeat) => updateValues({ repeat })}
      />
      {values.repeat === 'once' ? (
        <DateField
          label={t('reminders.editor.date')}
          value={values.date}
          earliest={formatIsoDate(now)}
          onChange={(date) => updateValues({ date, isDateAutomatic: false })}
        />
      ) : (
        <WeekdayField
          label={t('reminders.editor.weekdays')}
          value={values.weekdays}
          region={region}
          onChange={(weekdays) => updateValues({ weekdays })}
        />
      )}
    </>
  );
}
