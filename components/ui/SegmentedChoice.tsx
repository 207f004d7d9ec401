import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { glassSurface, radius, space, themedStyles } from '@/theme';

import { AppText } from './AppText';
import { Tappable } from './Tappable';
import { useRadioGroup } from './useRadioGroup';

/** This much of the row is shared out evenly, and the rest goes to the longer labels. */
const EVEN_PERCENT = 80;

interface Props<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** One choice out of a few, side by side. Large text wraps them onto more rows. */
export function SegmentedChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const values = options.map((option) => option.value);
  const getRadioProps = useRadioGroup(values, value, onChange);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            {...getRadioProps(option.value)}
            style={[styles.segment, { minWidth: `${EVEN_PERCENT / options.length}%` }]}
          >
            <View collapsable={false} style={[styles.pill, isChosen && styles.chosen]}>
              <AppText variant="label" tone={isChosen ? 'onFill' : 'quiet'} align="center">
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: {
    ...glassSurface(palette),
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.medium,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: 3,
    borderRadius: radius.medium,
    outlineOffset: 0,
  },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.x2,
    borderRadius: radius.medium - space.x1,
  },
  chosen: { backgroundColor: palette.accentFill },
}));
