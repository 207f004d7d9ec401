import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { useCloseThen, useSheetSlot } from '@/components/ui/SheetSlot';
import { MIN_HEIGHT_FOR_FOOTER_NOTICE, useScaledWindow } from '@/components/ui/useScaledWindow';
import { useReminderForm } from '@/hooks/useReminderForm';
import { useReminderCalendar, useScheduler } from '@/hooks/useReminders';
import { useTargetSummary } from '@/hooks/useReminderTargets';
import { useSheets } from '@/hooks/useSheets';
import { getTiming } from '@/rules/reminderForm';
import { formatNextFiring } from '@/services/reminders/formatting';
import { space } from '@/theme';
import type { Reminder, ReminderError } from '@/types/reminder';

import { SaveErrorNotice } from './SaveErrorNotice';
import { TargetField } from './TargetField';
import { TimingFields } from './TimingFields';

interface Props {
  /** Undefined creates a new reminder. */
  reminder?: Reminder;
  initialError?: ReminderError;
}

export function ReminderEditorSheet({ reminder, initialError }: Props): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const { isOpen, onRequestClose } = useSheetSlot();
  const closeThen = useCloseThen();
  const { delivery } = useScheduler();
  const { now, region } = useReminderCalendar();
  const form = useReminderForm(reminder, initialError);
  const summary = useTargetSummary(form.values.target);
  const when = formatNextFiring(getTiming(form.values), now, region, t);
  const hasFooter = useScaledWindow().height >= MIN_HEIGHT_FOR_FOOTER_NOTICE;

  async function submitForm(): Promise<void> {
    // A second press during the closing animation would create a duplicate.
    if (!isOpen) return;
    if (await form.saveReminder()) onRequestClose();
  }

  const actions = (
    <>
      <SaveErrorNotice error={form.error} />
      <View style={styles.buttons}>
        {form.deleteReminder && (
          <PillButton
            variant="glass"
            icon="trash-can-outline"
            label={t('common.delete')}
            aria-label={t('reminders.editor.delete')}
            onPress={closeThen(form.deleteReminder)}
            style={styles.delete}
          />
        )}
        <PillButton
          label={t('common.save')}
          busy={form.isSaving}
          onPress={submitForm}
          style={styles.save}
        />
      </View>
    </>
  );

  function confirmDiscard(): void {
    open({ name: 'discard', subject: 'reminder', onDiscard: onRequestClose });
  }

  return (
    <Sheet
      title={t(reminder ? 'reminders.editor.editTitle' : 'reminders.editor.newTitle')}
      subtitle={delivery.kind === 'whileOpen' ? t('reminders.whileOpen') : undefined}
      footer={hasFooter && actions}
      onDismiss={form.isDirty ? confirmDiscard : undefined}
    >
      <TargetField
        label={t('reminders.editor.target')}
        summary={summary}
        onChange={(target) => form.updateValues({ target })}
      />
      <TimingFields form={form} />
      {when !== null && form.error === null && (
        <InlineNotice icon="bell-outline" message={t('reminders.editor.preview', { when })} />
      )}
      {!hasFooter && actions}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.x2 },
  delete: { flexGrow: 1 },
  save: { flexGrow: 10 },
});
