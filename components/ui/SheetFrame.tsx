import SlidingPanel from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationMs, radius, size, space, themedStyles } from '@/theme';

import { getInertProps } from './focusNavigation';
import { SheetBackdrop } from './SheetBackdrop';
import { useSheetSlot } from './SheetSlot';
import { useDialog } from './useDialog';

/** How far a finger goes up or down to drag the sheet, or sideways to leave it to a slider. */
const DRAG_SLOP: [number, number] = [-12, 12];
const CLOSED_INDEX = -1;
/** The gap between the status bar and a sheet of height `100%`. */
export const SHEET_TOP_MARGIN = space.x6;

interface Props {
  title: string;
  /** In points, as a percentage of the room below the status bar, or the whole window. */
  height: number | `${number}%` | 'full';
  onDismiss?: () => void;
  children: ReactNode;
}

/** What every sheet does: slide in and out over a backdrop, as a modal dialog. */
export function SheetFrame({ title, height, onDismiss, children }: Props): ReactElement {
  const { isOpen, isTop, onRequestClose, onClosed } = useSheetSlot();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFull = height === 'full';
  const isActive = isOpen && isTop;
  const dismiss = onDismiss ?? onRequestClose;
  const dialog = useDialog(isActive, dismiss);

  const panel = useRef<SlidingPanel>(null);
  const snapPoints = useMemo(() => [isFull ? '100%' : height], [isFull, height]);
  const index = useSharedValue(CLOSED_INDEX);

  const finishClosing = useEffectEvent(onClosed);
  useEffect(() => {
    if (isOpen) return;
    panel.current?.forceClose({ duration: durationMs.exit });
    // The library reports nothing for a sheet that is closed before its first layout.
    const timer = setTimeout(() => finishClosing(), durationMs.exit);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    <View
      ref={dialog}
      role="dialog"
      aria-label={title}
      aria-modal={isActive}
      aria-hidden={!isActive}
      onAccessibilityEscape={() => dismiss()}
      style={[StyleSheet.absoluteFill, styles.dialog, !isOpen && styles.leaving]}
    >
      <SheetBackdrop index={index} onDismiss={dismiss} />
      <View
        {...getInertProps(!isOpen)}
        style={[styles.lane, isOpen && styles.seeThrough, !isFull && styles.phoneWide]}
      >
        <SlidingPanel
          ref={panel}
          snapPoints={snapPoints}
          animatedIndex={index}
          topInset={isFull ? 0 : insets.top + SHEET_TOP_MARGIN}
          enableDynamicSizing={false}
          enableOverDrag={false}
          // Any other factor pads the sheet's bottom, which a browser scrolls to for a focused input.
          overDragResistanceFactor={0}
          enablePanDownToClose={!onDismiss}
          activeOffsetY={DRAG_SLOP}
          failOffsetX={DRAG_SLOP}
          keyboardBlurBehavior="restore"
          enableBlurKeyboardOnGesture
          handleComponent={null}
          backgroundComponent={null}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          onAnimate={(_from, to) => to === CLOSED_INDEX && isOpen && onRequestClose()}
          onClose={() => isOpen && onRequestClose()}
        >
          <View style={[styles.surface, !isFull && styles.rounded]}>{children}</View>
        </SlidingPanel>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dialog: { outlineStyle: 'solid', outlineWidth: 0 },
  // The second half of a double tap must reach neither the sheet nor a sound behind it.
  leaving: { pointerEvents: 'box-only' },
  lane: { flex: 1, width: '100%', alignSelf: 'center' },
  seeThrough: { pointerEvents: 'box-none' },
  phoneWide: { maxWidth: size.sheetWidth },
  surface: { flex: 1, overflow: 'hidden', backgroundColor: palette.sheet },
  rounded: { borderTopLeftRadius: radius.large, borderTopRightRadius: radius.large },
}));
