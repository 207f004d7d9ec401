import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { glassSurface, radius, space, themedStyles } from '@/theme';

import { AppText } from './AppText';
import { onKeys } from './keys';
import { Tappable } from './Tappable';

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
  const chosen = useRef<View>(null);
  const [keyMoves, setKeyMoves] = useState(0);

  // The focus follows a choice made by key, and stays where it is for any other change.
  useEffect(() => {
    if (keyMoves > 0) chosen.current?.focus();
  }, [keyMoves]);

  function moveTo(position: number): void {
    onChange(options[(position + options.length) % options.length].value);
    setKeyMoves(keyMoves + 1);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option, index) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            ref={isChosen ? chosen : undefined}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            {...onKeys({
              ' ': () => moveTo(index),
              ArrowLeft: () => moveTo(index - 1),
              ArrowRight: () => moveTo(index + 1),
            })}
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
