import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { usePalette } from '@/theme';

/** The backdrop of every screen: the ground color under two soft glows. It fills its parent. */
export function Ground(): ReactElement {
  const { ground, glowHigh, glowLow } = usePalette();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Glow color={glowHigh} cx={0} cy={0} rx={125} ry={58} />
        <Glow color={glowLow} cx={100} cy={75} rx={105} ry={48} />
      </Svg>
    </View>
  );
}

type GlowProps = Record<'cx' | 'cy' | 'rx' | 'ry', number> & { color: string };

function Glow({ color, ...shape }: GlowProps): ReactElement {
  // In a browser ids are global, and a gradient on a hidden tab paints nothing.
  const id = useId();

  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={color} />
          <Stop offset={0.7} stopColor={color} stopOpacity={0.2} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse {...shape} fill={`url(#${id})`} />
    </>
  );
}
