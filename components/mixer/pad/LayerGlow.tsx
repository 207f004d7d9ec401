import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { EditableLayer } from '@/hooks/useLayer';
import { usePalette } from '@/theme';
import { FULL_VOLUME, type Position } from '@/types/mix';

import { COMPOSITOR_LAYER } from './compositorLayer';
import { Halo } from './Halo';

/** As a multiple of the pad's unit radius. */
const GLOW_DIAMETER = 1.7;
const WAVEFRONT_HALF_ANGLE = 0.52;

/** Arcs below the origin, in a view box of radius 100. */
const WAVEFRONTS = [
  { radius: 31, opacity: 0.85 },
  { radius: 39, opacity: 0.5 },
  { radius: 47, opacity: 0.24 },
].map(({ radius, opacity }) => {
  const x = radius * Math.sin(WAVEFRONT_HALF_ANGLE);
  const y = radius * Math.cos(WAVEFRONT_HALF_ANGLE);
  return { opacity, path: `M${x} ${y}A${radius} ${radius} 0 0 1 ${-x} ${y}` };
});

interface Props {
  layer: EditableLayer;
  position: SharedValue<Position>;
  unitRadius: number;
}

/** A halo, and wavefronts that face the listener. Their opacity follows the layer's volume. */
export const LayerGlow = memo(function LayerGlow(props: Props): ReactElement {
  const { layer, position, unitRadius } = props;
  const tint = usePalette().kinds[layer.sound.kind];
  const diameter = GLOW_DIAMETER * unitRadius;
  const opacity = layer.sound.availability === 'ready' ? Math.sqrt(layer.volume / FULL_VOLUME) : 0;

  const placement = useAnimatedStyle(() => {
    const { x, y } = position.get();
    return {
      transform: [
        { translateX: x * unitRadius },
        { translateY: -y * unitRadius },
        { rotate: `${Math.atan2(x, y).toFixed(3)}rad` },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.glow, { width: diameter, height: diameter, opacity }, placement]}
    >
      <Halo color={tint} diameter={diameter} />
      <Svg width={diameter} height={diameter} viewBox="-100 -100 200 200">
        {WAVEFRONTS.map((wavefront) => (
          <Path
            key={wavefront.path}
            d={wavefront.path}
            fill="none"
            stroke={tint}
            strokeOpacity={wavefront.opacity}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  glow: { ...COMPOSITOR_LAYER, position: 'absolute', pointerEvents: 'none' },
});
