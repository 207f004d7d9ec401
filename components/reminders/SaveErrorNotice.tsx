import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { MAX_PENDING_NOTIFICATIONS } from '@/rules/reminders';
import type { ReminderError } from '@/types/reminder';

import { PermissionNotice } from './PermissionNotice';

/** Displays the save errors that belong to no single field. */
export function SaveErrorNotice({ error }: { error: ReminderError | null }): ReactElement | null {
  const { t } = useTranslation();
  if (error === 'denied') return <PermissionNotice />;
  if (error !== 'tooMany' && error !== 'permissionFailed') return null;
  const message = t(`reminders.errors.${error}`, { limit: MAX_PENDING_NOTIFICATIONS });
  return <InlineNotice level="error" message={message} />;
}
