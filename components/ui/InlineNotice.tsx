import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, usePalette, type IconName } from '@/theme';

import { AppText } from './AppText';
import { GlassPanel } from './GlassPanel';
import { Icon } from './Icon';
import { PillButton } from './PillButton';
import type { Action } from './Tappable';
import { useAnnouncement } from './useAnnouncement';

const LEVELS = {
  info: { icon: 'information-outline', tone: 'accent' },
  warning: { icon: 'alert-outline', tone: 'caution' },
  error: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

interface Props {
  message: string;
  level?: keyof typeof LEVELS;
  icon?: IconName;
  action?: Action;
}

/** A message that stays in the page. Screen readers say a warning or an error as it appears. */
export function InlineNotice({ message, level = 'info', icon, action }: Props): ReactElement {
  const color = usePalette()[LEVELS[level].tone];
  const isUrgent = level !== 'info';
  useAnnouncement(isUrgent ? message : null);

  return (
    <GlassPanel style={[styles.notice, isUrgent && { borderColor: color }]}>
      <Icon name={icon ?? LEVELS[level].icon} size={20} color={color} />
      <View style={styles.body}>
        <AppText role={isUrgent ? 'alert' : undefined} variant="detail">
          {message}
        </AppText>
        {action && <PillButton compact variant="glass" {...action} style={styles.action} />}
      </View>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.x3,
    paddingVertical: space.x3,
    borderRadius: radius.small,
  },
  body: { flex: 1, justifyContent: 'center', gap: space.x2 },
  action: { alignSelf: 'flex-start' },
});
