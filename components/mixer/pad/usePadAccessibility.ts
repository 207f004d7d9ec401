import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type ViewProps } from 'react-native';

import { onKeys } from '@/components/ui/keys';
import { stepPosition } from '@/rules/pad';
import { describePosition } from '@/services/mixer/describeLayer';
import type { Position } from '@/types/mix';

const STEP = 0.1;

/** `swipeAction` is what a screen reader sends for a vertical swipe on an adjustable view. */
const MOVES = [
  { action: 'moveLeft', swipeAction: 'decrement', key: 'ArrowLeft', axis: 'x', delta: -STEP },
  { action: 'moveRight', swipeAction: 'increment', key: 'ArrowRight', axis: 'x', delta: STEP },
  { action: 'moveForward', swipeAction: null, key: 'ArrowUp', axis: 'y', delta: STEP },
  { action: 'moveBack', swipeAction: null, key: 'ArrowDown', axis: 'y', delta: -STEP },
] as const;

interface Options {
  name: string;
  position: Position;
  onSelect: () => void;
  onMove: (position: Position) => void;
}

/** Props that let arrow keys and a screen reader select and move an icon, and read its position. */
export function usePadAccessibility({ name, position, onSelect, onMove }: Options): ViewProps {
  const { t } = useTranslation();

  function applyMove({ axis, delta }: (typeof MOVES)[number]): Position {
    const nextPosition = stepPosition(position, axis, delta);
    onMove(nextPosition);
    return nextPosition;
  }

  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': t('mixer.position.label', { name }),
    'aria-valuemin': -100,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(100 * position.x),
    'aria-valuetext': describePosition(position, t),
    tabIndex: 0,
    onFocus: onSelect,
    ...onKeys(Object.fromEntries(MOVES.map((move) => [move.key, () => applyMove(move)]))),
    accessibilityActions: [
      { name: 'activate' },
      { name: 'increment' },
      { name: 'decrement' },
      ...MOVES.map(({ action }) => ({ name: action, label: t(`mixer.pad.actions.${action}`) })),
    ],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      onSelect();
      const move = MOVES.find(
        ({ action, swipeAction }) => actionName === action || actionName === swipeAction,
      );
      if (!move) return;
      const nextPosition = applyMove(move);
      // The system reads the new value after a swipe, but not after a custom action.
      if (actionName === move.action) {
        AccessibilityInfo.announceForAccessibility(describePosition(nextPosition, t));
      }
    },
  };
}
