import { memo, type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { radius } from '@/theme';

import { MixCard, type MixCardProps } from './MixCard';
import { SWIPE_ACTIONS_WIDTH, SwipeActions } from './SwipeActions';

/** The library's default of 2 points would take a tap with a little jitter for a swipe. */
const SWIPE_SLOP = 10;
const OPEN_PERCENT = 25;
/** Critically damped, so that a row does not bounce. */
const SPRING = { friction: 12, tension: 80, restSpeedThreshold: 20, restDisplacementThreshold: 1 };

declare module 'react-native-swipe-list-view' {
  /** The library's types predate React 18, and omit `children`. */
  interface IPropsSwipeRow<T> {
    item: T;
    children: ReactElement[];
  }
}

interface Props extends MixCardProps {
  /** The row closes when this turns false, so that only one is open. */
  isLastSwiped: boolean;
  onSwipeStart: (mixId: string) => void;
  onScrollEnabledChange: (isEnabled: boolean) => void;
}

/** A mix's card, which a swipe to the left moves aside to show its actions. */
export const SwipeableMix = memo(function SwipeableMix(props: Props): ReactElement {
  const { mix, isInGrid, isLastSwiped, onSwipeStart, onScrollEnabledChange } = props;
  const rowRef = useRef<SwipeRow<unknown>>(null);
  const [openMixId, setOpenMixId] = useState<string | null>(null);
  const isOpen = openMixId === mix.id;
  const closeRow = (): void => rowRef.current?.closeRow();

  useEffect(() => {
    if (isOpen && !isLastSwiped) rowRef.current?.closeRow();
  }, [isLastSwiped, isOpen]);

  // The list may recycle an open row for another mix.
  useLayoutEffect(() => {
    if (openMixId !== null && !isOpen) rowRef.current?.closeRowWithoutAnimation();
  }, [isOpen, openMixId]);

  function startSwipe(): void {
    setOpenMixId(mix.id);
    onSwipeStart(mix.id);
  }

  return (
    <SwipeRow
      ref={rowRef}
      {...SPRING}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      useNativeDriver={false}
      rightOpenValue={-SWIPE_ACTIONS_WIDTH}
      stopRightSwipe={-SWIPE_ACTIONS_WIDTH}
      swipeToOpenPercent={OPEN_PERCENT}
      directionalDistanceChangeThreshold={SWIPE_SLOP}
      setScrollEnabled={onScrollEnabledChange}
      swipeGestureBegan={startSwipe}
      onRowOpen={startSwipe}
      onRowDidClose={() => setOpenMixId(null)}
      style={styles.row}
    >
      <SwipeActions mix={mix} isVisible={isOpen} onAction={closeRow} />
      <CardLayer mix={mix} isInGrid={isInGrid} isOpen={isOpen} onClose={closeRow} />
    </SwipeRow>
  );
});

interface CardLayerProps extends MixCardProps {
  isOpen: boolean;
  onClose: () => void;
}

/** While the row is open an overlay takes the card's touches, so that none can play the mix. */
function CardLayer({ mix, isInGrid, isOpen, onClose }: CardLayerProps): ReactElement {
  return (
    <View>
      <MixCard mix={mix} isInGrid={isInGrid} />
      {isOpen && (
        <Pressable
          accessible={false}
          importantForAccessibility="no"
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { overflow: 'hidden', borderRadius: radius.large } });
