import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { useScheduler } from '@/hooks/useReminders';
import { type IconName, space, usePalette } from '@/theme';
import type { Reminder } from '@/types/reminder';

import { PermissionNotice } from './PermissionNotice';

/** The list's header: how reminders work, and any condition that prevents or delays delivery. */
export function ReminderNotices({ reminders }: { reminders: Reminder[] }): ReactElement {
  const { t } = useTranslation();
  const { delivery, hasFailed, hasPermission, rescheduleAll } = useScheduler();
  const hasEnabledReminder = reminders.some(({ enabled }) => enabled);

  return (
    <View style={styles.notices}>
      {reminders.length > 0 && <Hint icon="gesture-tap" text={t('reminders.explanation')} />}
      {delivery.kind === 'whileOpen' && <Hint icon="web" text={t('reminders.whileOpen')} />}
      {hasEnabledReminder && <PermissionNotice />}
      {hasEnabledReminder && hasPermission && delivery.kind === 'inexact' && (
        <InlineNotice
          icon="clock-alert-outline"
          message={t('reminders.inexact.message')}
          action={{ label: t('reminders.inexact.action'), onPress: delivery.openSetting }}
        />
      )}
      {hasFailed && (
        <InlineNotice
          level="error"
          message={t('reminders.schedulingFailed')}
          action={{ label: t('common.retry'), onPress: rescheduleAll }}
        />
      )}
    </View>
  );
}

function Hint({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const { accent } = usePalette();
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={20} color={accent} />
      <AppText variant="detail" tone="quiet" style={styles.hintText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.x3 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: space.x3, paddingHorizontal: space.x1 },
  hintText: { flex: 1 },
});
