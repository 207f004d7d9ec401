import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import type { EditableLayer } from '@/hooks/useLayer';
import { radius, usePalette, withAlpha } from '@/theme';
import { FULL_VOLUME } from '@/types/mix';

import { AvailabilityMark } from '../LayerBadge';

/** In a view box of radius 24. */
const RING = { r: 22.75, strokeWidth: 2.5, fill: 'none' };
const SELECTION_RADIUS = 18.5;
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface Props {
  layer: EditableLayer;
  size: number;
  isSelected: boolean;
}

/** A sound's icon inside a ring that shows the layer's volume. The selected one is filled. */
export const PadIcon = memo(function PadIcon({ layer, size, isSelected }: Props): ReactElement {
  const { kinds, sheet } = usePalette();
  const { sound, volume } = layer;
  const tint = kinds[sound.kind];

  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: sheet }]}>
      <Svg width={size} height={size} viewBox="-24 -24 48 48" style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={withAlpha(tint, 0.3)} />
        <Circle
          {...RING}
          stroke={tint}
          strokeDasharray={[(CIRCUMFERENCE * volume) / FULL_VOLUME, CIRCUMFERENCE]}
          strokeLinecap="round"
          transform="rotate(-90)"
        />
        {isSelected && <Circle r={SELECTION_RADIUS} fill={tint} />}
      </Svg>
      <View>
        <Icon name={sound.icon} size={Math.round(size / 2)} color={isSelected ? sheet : tint} />
      </View>
      <AvailabilityMark availability={sound.availability} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    pointerEvents: 'box-only',
  },
});
