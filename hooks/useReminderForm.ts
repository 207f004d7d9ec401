import { useState } from 'react';

import {
  applyTime,
  getDefaultValues,
  getReminderValues,
  getTiming,
  type ReminderFormValues,
} from '@/rules/reminderForm';
import type { Reminder, ReminderError } from '@/types/reminder';
import type { TimeOfDay } from '@/types/sleepTimer';

import { useApp } from './useApp';
import { useDefaultTarget } from './useReminderTargets';

export interface ReminderForm {
  values: ReminderFormValues;
  /** The error of the latest save. Any edit clears it. */
  error: ReminderError | null;
  isDirty: boolean;
  isSaving: boolean;
  updateValues(changes: Partial<ReminderFormValues>): void;
  setTime(time: TimeOfDay): void;
  /** Resolves true on success. */
  saveReminder(): Promise<boolean>;
  /** Undefined for a new reminder. */
  deleteReminder?: () => void;
}

function serializeValues(values: ReminderFormValues): string {
  return JSON.stringify([values.target?.id, getTiming(values)]);
}

/** The editor's state for `reminder`, or for a new reminder if it is undefined. */
export function useReminderForm(reminder?: Reminder, initialError?: ReminderError): ReminderForm {
  const { clock, services } = useApp();
  const defaultTarget = useDefaultTarget();
  const [initialValues] = useState(() =>
    reminder
      ? getReminderValues(reminder, clock.now())
      : getDefaultValues(defaultTarget, clock.now()),
  );
  const [values, setValues] = useState(initialValues);
  const [error, setError] = useState(initialError ?? null);
  const [isSaving, setIsSaving] = useState(false);

  function updateValues(changes: Partial<ReminderFormValues>): void {
    setValues((current) => ({ ...current, ...changes }));
    setError(null);
  }

  async function saveReminder(): Promise<boolean> {
    setIsSaving(true);
    const saveError = values.target
      ? await services.reminders.saveReminder(values.target, getTiming(values), reminder?.id)
      : 'noTarget';
    setError(saveError);
    setIsSaving(false);
    return saveError === null;
  }

  return {
    values,
    error,
    isDirty: serializeValues(values) !== serializeValues(initialValues),
    isSaving,
    updateValues,
    setTime: (time) => updateValues(applyTime(values, time, clock.now())),
    saveReminder,
    deleteReminder: reminder && (() => services.reminders.deleteReminder(reminder)),
  };
}
