import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { useScheduler } from '@/hooks/useReminders';

/** Links to the system settings. It renders nothing once the permission is granted. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { hasPermission, openSettings } = useScheduler();
  if (hasPermission) return null;
  if (!openSettings)
    return <InlineNotice level="warning" message={t('reminders.denied.browser')} />;

  return (
    <InlineNotice
      level="warning"
      message={t('reminders.denied.phone')}
      action={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
