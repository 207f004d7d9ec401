import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, usePalette, type IconName } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Tappable, type ControlProps } from './Tappable';
import { useScaledWindow } from './useScaledWindow';

/** Below this scaled width, the icon would force line breaks inside words. */
const MIN_WIDTH_FOR_ICON = 200;

export interface ListRowProps extends ControlProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tint?: string;
  /** Marks a row that deletes something. */
  danger?: boolean;
  /** Marks a row that leads somewhere. */
  chevron?: boolean;
  /** A value or a mark. A control belongs here only on a row with no `onPress`. */
  trailing?: ReactNode;
}

/** One line of a grouped card, a menu or a picker. With `onPress`, the whole row is a button. */
export function ListRow({
  title,
  detail,
  icon,
  tint,
  danger,
  chevron,
  trailing,
  style,
  ...control
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const hasRoomForIcon = useScaledWindow().width >= MIN_WIDTH_FOR_ICON;
  const content = (
    <>
      {icon && hasRoomForIcon && (
        <IconBadge icon={icon} tint={danger ? palette.danger : tint} size={36} />
      )}
      <View style={styles.words}>
        <AppText variant="strong" tone={danger ? 'danger' : 'text'}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" tone="quiet">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-right" color={palette.quiet} />}
    </>
  );

  return control.onPress ? (
    <Tappable {...control} style={[styles.row, style]}>
      {content}
    </Tappable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.x3,
    minHeight: 60,
    paddingHorizontal: space.x4,
    paddingVertical: space.x2,
    borderRadius: radius.medium,
    outlineOffset: -2,
  },
  words: { flex: 1, paddingVertical: space.x1 },
});
