import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { OnOffSwitch } from '@/components/ui/OnOffSwitch';
import { Tappable } from '@/components/ui/Tappable';
import { useReminderCalendar, useReminderSwitch, useScheduler } from '@/hooks/useReminders';
import { useTargetSummary } from '@/hooks/useReminderTargets';
import { useSheets } from '@/hooks/useSheets';
import { isActive } from '@/rules/reminders';
import { formatDays, formatNextFiring, formatTime } from '@/services/reminders/formatting';
import { glassSurface, radius, space, themedStyles, usePalette } from '@/theme';
import type { Reminder } from '@/types/reminder';

import { ReminderTime } from './ReminderTime';
import { getTargetIcon } from './targetIcon';
import { WeekdayIndicators } from './WeekdayIndicators';

/** The width that the time leaves free for the switch. */
const SWITCH_INSET = 56;

/** A list item. Pressing it opens the editor, and never starts playback. */
export function ReminderCard({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { open } = useSheets();
  const { now, region } = useReminderCalendar();
  const { hasPermission } = useScheduler();
  const summary = useTargetSummary(reminder.target);
  const setEnabled = useReminderSwitch(reminder);
  const isEnabled = isActive(reminder, now);
  const hasNextFiring = isEnabled && hasPermission && summary !== null;

  function getStatus(): string {
    if (hasNextFiring)
      return t('reminders.next', { when: formatNextFiring(reminder, now, region, t) });
    if (!summary) return t('reminders.card.chooseAgain');
    return t(isEnabled ? 'reminders.card.noPermission' : 'reminders.card.off');
  }

  const name = summary?.title ?? t('reminders.card.unknownTarget');
  const time = formatTime(reminder, region);
  const days = formatDays(reminder, now, region, t);
  const status = getStatus();

  // The switch is a sibling of the button, because screen readers skip nested controls.
  return (
    <View>
      <Tappable
        aria-label={t('reminders.card.edit', { time, name, days, status })}
        onPress={() => open({ name: 'reminderEditor', reminder })}
        style={styles.card}
      >
        <View style={styles.time}>
          <ReminderTime text={time} tone={isEnabled ? 'text' : 'quiet'} />
        </View>
        <View style={styles.target}>
          <IconBadge {...getTargetIcon(summary, palette)} size={30} />
          <AppText variant="strong" style={styles.name}>
            {name}
          </AppText>
        </View>
        {reminder.repeat === 'weekly' ? (
          <WeekdayIndicators weekdays={reminder.weekdays} region={region} isEnabled={isEnabled} />
        ) : (
          <AppText variant="label" tone={isEnabled ? 'text' : 'quiet'}>
            {hasNextFiring ? t('reminders.editor.once') : days}
          </AppText>
        )}
        <AppText variant="detail" tone={isEnabled && !hasNextFiring ? 'caution' : 'quiet'}>
          {status}
        </AppText>
      </Tappable>
      <View style={styles.switch}>
        <OnOffSwitch
          label={t('reminders.card.switch', { name, time })}
          value={isEnabled}
          onChange={setEnabled}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...glassSurface(palette),
    gap: space.x2,
    padding: space.x4,
    borderRadius: radius.medium,
  },
  time: { paddingRight: SWITCH_INSET },
  target: { flexDirection: 'row', alignItems: 'center', gap: space.x2 },
  name: { flexShrink: 1, minWidth: 0 },
  switch: { position: 'absolute', top: space.x4, right: space.x4 },
}));
