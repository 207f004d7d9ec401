import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { EDGE_SNAP_X } from '@/rules/pad';
import { glassSurface, radius, space, themedStyles, usePalette } from '@/theme';

import { COMPOSITOR_LAYER } from './compositorLayer';
import { Halo } from './Halo';

const DIRECTIONS = ['front', 'behind', 'left', 'right'] as const;
const LABEL_SCALE_LIMIT = 1.3;
const TICK_COUNT = 72;
/** In the dial's view box, where the rim is at 100. */
const RING_RADII = [30, 60];
const TICK_RADIUS = 97.5;

const TICKS_PATH = Array.from({ length: TICK_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / TICK_COUNT;
  const formatPoint = (distance: number): string =>
    `${(distance * Math.sin(angle)).toFixed(2)} ${(distance * Math.cos(angle)).toFixed(2)}`;
  const tickLength = index % (TICK_COUNT / 8) === 0 ? 5 : 2;
  return `M${formatPoint(TICK_RADIUS)}L${formatPoint(TICK_RADIUS - tickLength)}`;
}).join('');

/** The two arcs of the rim at which a drag snaps to full left or full right. */
const SNAP_ARCS_PATH = [-1, 1]
  .map((side) => {
    const x = side * TICK_RADIUS * EDGE_SNAP_X;
    const y = side * TICK_RADIUS * Math.sqrt(1 - EDGE_SNAP_X ** 2);
    return `M${x} ${-y}A${TICK_RADIUS} ${TICK_RADIUS} 0 0 1 ${x} ${y}`;
  })
  .join('');

interface Props {
  diameter: number;
  /** Absolutely positioned children start at the center. */
  children?: ReactNode;
}

/** The circle of the Spatial Pad, with the listener at its center and the front at the top. */
export function PadSurface({ diameter, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, { width: diameter, height: diameter }]}>
      <Dial diameter={diameter} />
      {children}
    </View>
  );
}

const Dial = memo(function Dial({ diameter }: Pick<Props, 'diameter'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent, accentFill, quiet, track } = usePalette();

  return (
    <View aria-hidden style={styles.dial}>
      <Halo color={accentFill} diameter={diameter} />
      <Svg width="100%" height="100%" viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        {RING_RADII.map((ringRadius) => (
          <Circle
            key={ringRadius}
            r={ringRadius}
            fill="none"
            stroke={track}
            strokeWidth={0.6}
            strokeDasharray="1.5 2"
          />
        ))}
        <Path d={TICKS_PATH} stroke={track} strokeWidth={0.8} strokeLinecap="round" />
        <Path
          d={SNAP_ARCS_PATH}
          fill="none"
          stroke={accent}
          strokeOpacity={0.6}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </Svg>
      <View>
        <Icon name="headphones" size={32} color={quiet} />
      </View>
      {DIRECTIONS.map((direction) => (
        <AppText
          key={direction}
          variant="eyebrow"
          tone="quiet"
          maxFontSizeMultiplier={LABEL_SCALE_LIMIT}
          style={styles[direction]}
        >
          {t(`mixer.pad.${direction}`)}
        </AppText>
      ))}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  surface: {
    ...glassSurface(palette),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    userSelect: 'none',
  },
  dial: {
    ...COMPOSITOR_LAYER,
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  front: { position: 'absolute', top: space.x4 },
  behind: { position: 'absolute', bottom: space.x4 },
  left: { position: 'absolute', left: space.x5 },
  right: { position: 'absolute', right: space.x5 },
}));
