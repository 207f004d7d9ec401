import { useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useApp } from '@/hooks/useApp';
import { useLayerPosition } from '@/hooks/useLayer';
import { getPadZone, type PadZone, snapPosition } from '@/rules/pad';
import { clampToCircle } from '@/rules/placement';
import { durationMs } from '@/theme';
import type { Position } from '@/types/mix';

/** Below the scroll view's touch slop, so that the drag wins, and above the jitter of a tap. */
const ACTIVATION_DISTANCE = 4;

interface Options {
  layerId: string;
  unitRadius: number;
  /** Both callbacks must be stable, or each render rebuilds the gesture. */
  onTouch: () => void;
  onMove: (position: Position) => void;
}

interface PadDrag {
  gesture: PanGesture;
  /** The draft's position. During a drag, it stays at the position where the drag began. */
  storedPosition: Position;
  /** The pointer's position during a drag, and otherwise `storedPosition`. */
  position: SharedValue<Position>;
}

/** Tracks the drag of one icon on the UI thread. */
export function usePadDrag({ layerId, unitRadius, onTouch, onMove }: Options): PadDrag {
  const { vibrate } = useApp().device;
  // React state, so that it is cleared only after the JS thread has handled every queued move.
  const [dragStartPosition, setDragStartPosition] = useState<Position | null>(null);
  const isDragging = dragStartPosition !== null;
  const storedPosition = useLayerPosition(layerId, dragStartPosition);
  const position = useSharedValue(storedPosition);
  /** The window coordinates at which the pointer would put the icon at the center. */
  const origin = useSharedValue({ x: 0, y: 0 });
  const zone = useSharedValue<PadZone>('interior');

  useEffect(() => {
    if (!isDragging) position.set(withTiming(storedPosition, { duration: durationMs.quick }));
  }, [isDragging, position, storedPosition]);

  const gesture = useMemo(() => {
    function trackPointer(event: { absoluteX: number; absoluteY: number }): void {
      'worklet';
      const pointer = {
        x: (event.absoluteX - origin.get().x) / unitRadius,
        y: (origin.get().y - event.absoluteY) / unitRadius,
      };
      const nextZone = getPadZone(pointer, zone.get());
      if (nextZone !== zone.get() && nextZone !== 'interior') {
        scheduleOnRN(vibrate, nextZone === 'rim' ? 'bump' : 'tick');
      }
      zone.set(nextZone);
      position.set(clampToCircle(pointer));
      scheduleOnRN(onMove, clampToCircle(pointer));
    }

    return Gesture.Pan()
      .minDistance(ACTIVATION_DISTANCE)
      .onBegin(({ absoluteX, absoluteY }) => {
        const { x, y } = position.get();
        origin.set({ x: absoluteX - x * unitRadius, y: absoluteY + y * unitRadius });
        zone.set(getPadZone({ x, y }, 'rim'));
        scheduleOnRN(onTouch);
      })
      .onStart((event) => {
        scheduleOnRN(setDragStartPosition, position.get());
        trackPointer(event);
      })
      .onUpdate(trackPointer)
      .onEnd(() => {
        scheduleOnRN(onMove, snapPosition(position.get()));
        scheduleOnRN(setDragStartPosition, null);
      });
  }, [onMove, onTouch, origin, position, unitRadius, vibrate, zone]);

  return { gesture, storedPosition, position };
}
