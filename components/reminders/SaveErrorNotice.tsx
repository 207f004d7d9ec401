import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { MAX_PENDING_NOTIFICATIONS } from '@/rules/reminders';
import type { ReminderError } from '@/types/reminder';

import { PermissionNotice } from './PermissionNotice';

/** Rendered above Save, because on a small screen the invalid field can be scrolled out of view. */
export function SaveErrorNotice({ error }: { error: ReminderError | null }): ReactElement | null {
  const { t } = useTranslation();
  if (error === null) return null;
  if (error === 'denied') return <PermissionNotice />;
  const message = t(`reminders.errors.${error}`, { limit: MAX_PENDING_NOTIFICATIONS });
  return <InlineNotice level="error" message={message} />;
}
