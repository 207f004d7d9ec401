import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, themedStyles } from '@/theme';

import { SHEET_TOP_MARGIN, SheetFrame } from './SheetFrame';
import { SheetHeader } from './SheetHeader';
import { useSheetSlot } from './SheetSlot';

/** Where a fitted sheet heads for during the frame before its content is measured. */
const UNMEASURED_HEIGHT = '40%';
/** One point lower, because the library ignores a snap point that changes to position 0. */
const FITTED_TOP_MARGIN = SHEET_TOP_MARGIN + 1;

interface Props {
  /** The heading, and the dialog's name for screen readers. */
  title: string;
  subtitle?: string;
  /**
   * `fit` is as tall as its children, pads and spaces them, and scrolls when they are too tall.
   * `tall` has a fixed height and a bare body, for a `BottomSheetFlatList` or its like.
   * `full` covers the window and draws nothing but its children, which place the slot's notices.
   */
  variant?: 'fit' | 'tall' | 'full';
  /** Buttons that stay in view under the body. */
  footer?: ReactNode;
  /** Runs in place of closing, to ask about unsaved work first. A drag then cannot close it. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A bottom sheet. The sheet host opens and closes it through its slot. */
export function Sheet({
  title,
  subtitle,
  variant = 'fit',
  footer,
  onDismiss,
  children,
}: Props): ReactElement {
  const { notices, onRequestClose } = useSheetSlot();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - FITTED_TOP_MARGIN;
  const paddingBottom = Math.max(insets.bottom + space.x2, space.x4);
  // The library's own sizing counts the scrolling part alone, without a header or footer beside it.
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const contentHeight = Math.ceil(headerHeight + bodyHeight + footerHeight);
  const fitted = bodyHeight ? Math.min(contentHeight, maxHeight) : UNMEASURED_HEIGHT;
  const isScrollable = variant === 'tall' || contentHeight > maxHeight;

  if (variant === 'full') {
    return (
      <SheetFrame title={title} height="full" onDismiss={onDismiss}>
        {children}
      </SheetFrame>
    );
  }

  return (
    <SheetFrame title={title} height={variant === 'tall' ? '100%' : fitted} onDismiss={onDismiss}>
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        <SheetHeader title={title} subtitle={subtitle} onClose={onDismiss ?? onRequestClose} />
        {/* A fitted sheet grows upward and a tall one's list gives way, so no control moves. */}
        {variant === 'fit' && notices}
      </View>
      {variant === 'tall' ? (
        <View style={styles.bare}>{children}</View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
            style={styles.body}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      )}
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={{ paddingBottom }}
      >
        {footer && isScrollable ? <View style={styles.divider} /> : null}
        {variant === 'tall' && notices}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </SheetFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  bare: { flex: 1 },
  body: { gap: space.x3, paddingHorizontal: space.side, paddingVertical: space.x1 },
  footer: { gap: space.x2, paddingHorizontal: space.side, paddingTop: space.x3 },
  // Absolute, so that it does not change the `contentHeight` that it depends on.
  divider: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: 1,
    backgroundColor: palette.edge,
  },
}));
