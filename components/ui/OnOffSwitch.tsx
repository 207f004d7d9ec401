import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationMs, knobSurface, radius, themedStyles } from '@/theme';

import { Tappable } from './Tappable';

const KNOB = 24;
const TRAVEL = 20;
const RIM = 3;

interface Props {
  /** The name that a screen reader says. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function OnOffSwitch({ label, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: durationMs.quick }) }],
  }));

  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.knob, slide]} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { width: KNOB + TRAVEL + 2 * RIM, justifyContent: 'center', borderRadius: radius.small },
  track: { padding: RIM, borderRadius: radius.pill, backgroundColor: palette.outline },
  on: { backgroundColor: palette.accentFill },
  knob: knobSurface(palette, KNOB),
}));
