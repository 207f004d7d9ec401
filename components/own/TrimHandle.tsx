import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { getSliderProps } from '@/components/ui/sliderProps';
import { getTrimStep } from '@/rules/own/trim';
import { radius, size, themedStyles } from '@/theme';
import type { Seconds } from '@/types/units';
import type { Trim } from '@/types/userSound';

import { formatTrimTime } from './formatTrimTime';

const GRIP_WIDTH = 16;
const GRIP_RADIUS = 10;
/** The part of the touch target inside the selection. The rest is clear of the other handle. */
const SELECTION_OVERLAP = 12;
const DRAG_SLOP: [number, number] = [-2, 2];

export interface TrimEdgeProps {
  edge: keyof Trim;
  time: Seconds;
  durationSec: Seconds;
  onCommit: (time: Seconds) => void;
}

interface Props extends TrimEdgeProps {
  /** The edge's time before the current drag. */
  committedTime: Seconds;
  pointsPerSec: number;
  onDrag: (time: Seconds) => void;
}

export function TrimHandle({
  edge,
  time,
  committedTime,
  durationSec,
  pointsPerSec,
  onDrag,
  onCommit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStart = edge === 'trimStartSec';
  // Not `translationX`, which omits the movement before the gesture activates.
  const originX = useSharedValue(0);
  const getDragTime = (x: number): Seconds => committedTime + (x - originX.get()) / pointsPerSec;
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(DRAG_SLOP)
    .onBegin(({ absoluteX }) => originX.set(absoluteX))
    .onUpdate(({ absoluteX }) => onDrag(getDragTime(absoluteX)))
    .onEnd(({ absoluteX }) => onCommit(getDragTime(absoluteX)));
  const slider = {
    label: t(`own.trim.${edge}.handle`),
    value: time,
    valueText: formatTrimTime(time, durationSec),
    min: 0,
    max: durationSec,
    step: getTrimStep(durationSec),
  };

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        {...getSliderProps(slider, onCommit)}
        style={[styles.target, isStart ? styles.start : styles.end, { left: time * pointsPerSec }]}
      >
        <View style={[styles.grip, !isStart && styles.mirrored]}>
          <View style={styles.gripLine} />
        </View>
      </View>
    </GestureDetector>
  );
}

/** The horizontal margin that the waveform leaves for each handle. */
export const HANDLE_MARGIN = size.target - SELECTION_OVERLAP;

const useStyles = themedStyles((palette) => ({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: size.target,
    paddingHorizontal: SELECTION_OVERLAP,
    borderRadius: radius.small,
    outlineColor: palette.accent,
    cursor: 'pointer',
  },
  start: { alignItems: 'flex-end' },
  end: { marginLeft: HANDLE_MARGIN - SELECTION_OVERLAP },
  grip: {
    flex: 1,
    width: GRIP_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: GRIP_RADIUS,
    borderBottomLeftRadius: GRIP_RADIUS,
    backgroundColor: palette.accentFill,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  gripLine: { width: 3, height: 24, borderRadius: radius.pill, backgroundColor: palette.onFill },
}));
