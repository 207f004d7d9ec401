import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { moveTrimEdge } from '@/rules/own/trim';
import { space, themedStyles, usePalette, wash } from '@/theme';
import type { Trim, UserSound } from '@/types/userSound';

import { LevelBars } from './LevelBars';
import { Playhead } from './Playhead';
import { HANDLE_MARGIN, type TrimEdgeProps, TrimHandle } from './TrimHandle';
import { TrimStepper } from './TrimStepper';

const EDGES = ['trimStartSec', 'trimEndSec'] as const;
/** Shown while `peaks` is null. */
const TIMELINE_TICKS = Array.from({ length: 41 }, (_, tick) => (tick % 5 === 0 ? 0.4 : 0.12));

interface Props {
  sound: UserSound;
  peaks: number[] | null;
  /** Called at the end of a drag, and after each key press or step. */
  onChange: (trim: Trim) => void;
}

/** The waveform of `sound`, with a handle at each end of the trimmed range. */
export function TrimEditor({ sound, peaks, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { kinds, track } = usePalette();
  const [width, setWidth] = useState(0);
  const [dragTrim, setDragTrim] = useState<Trim | null>(null);
  const { durationSec } = sound;
  const trim = dragTrim ?? sound;
  const pointsPerSec = width / durationSec;
  const [left, right] = EDGES.map((edge) => trim[edge] * pointsPerSec);

  const edgeProps = (edge: keyof Trim): TrimEdgeProps => ({
    edge,
    durationSec,
    time: trim[edge],
    onCommit(time) {
      setDragTrim(null);
      onChange(moveTrimEdge(sound, edge, time, durationSec));
    },
  });

  return (
    <View>
      <View>
        <View
          style={styles.timeline}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <View style={styles.bars}>
            <LevelBars levels={peaks ?? TIMELINE_TICKS} color={track} />
          </View>
          <View style={[styles.selection, { left, width: right - left }]}>
            <View style={[styles.bars, styles.selectedBars, { left: -left, width }]}>
              <LevelBars levels={peaks ?? TIMELINE_TICKS} color={kinds.own} />
            </View>
          </View>
          <Playhead
            trimStartSec={sound.trimStartSec}
            trimEndSec={sound.trimEndSec}
            pointsPerSec={pointsPerSec}
          />
        </View>
        {EDGES.map((edge) => (
          <TrimHandle
            key={edge}
            {...edgeProps(edge)}
            committedTime={sound[edge]}
            pointsPerSec={pointsPerSec}
            onDrag={(time) => setDragTrim(moveTrimEdge(sound, edge, time, durationSec))}
          />
        ))}
      </View>
      <View style={styles.steppers}>
        {EDGES.map((edge) => (
          <TrimStepper key={edge} {...edgeProps(edge)} />
        ))}
      </View>
    </View>
  );
}

const BORDER_WIDTH = 2;

const useStyles = themedStyles((palette) => ({
  timeline: { height: 96, marginHorizontal: HANDLE_MARGIN },
  bars: { flex: 1, marginVertical: space.x3 },
  selectedBars: { marginVertical: space.x3 - BORDER_WIDTH },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    overflow: 'hidden',
    borderTopWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: palette.accentFill,
    backgroundColor: wash(palette.accentFill),
  },
  steppers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    paddingTop: space.x2,
  },
}));
