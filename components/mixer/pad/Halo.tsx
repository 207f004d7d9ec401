import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { usePalette } from '@/theme';

/** The light theme's colors are dark, and at the same opacity would look like stains. */
const PEAK_OPACITY = { dark: 0.5, light: 0.26 };
const FALLOFF = [1, 0.62, 0.3, 0.11, 0.025, 0];

interface Props {
  color: string;
  diameter: number;
}

/** A radial gradient from `color` to transparent. */
export const Halo = memo(function Halo({ color, diameter }: Props): ReactElement {
  const gradientId = useId();
  const { scheme } = usePalette();

  return (
    <Svg width={diameter} height={diameter} viewBox="-1 -1 2 2" style={styles.halo}>
      <Defs>
        <RadialGradient id={gradientId}>
          {FALLOFF.map((level, index) => (
            <Stop
              key={level}
              offset={index / (FALLOFF.length - 1)}
              stopColor={color}
              stopOpacity={level * PEAK_OPACITY[scheme]}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle r={1} fill={`url(#${gradientId})`} />
    </Svg>
  );
});

const styles = StyleSheet.create({ halo: { position: 'absolute' } });
