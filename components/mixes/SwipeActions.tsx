import type { ReactElement } from 'react';
import { Animated } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { glassSurface, radius, space, themedStyles, usePalette } from '@/theme';
import type { Mix } from '@/types/mix';

import { useMixActions } from './useMixActions';

const BUTTON_WIDTH = 92;
const LABEL_SCALE_LIMIT = 1.3;
export const SWIPE_ACTIONS_WIDTH = 2 * (BUTTON_WIDTH + space.x2);

interface Props {
  mix: Mix;
  isVisible: boolean;
  onAction: () => void;
  /** The card's translation, injected by `SwipeRow`. */
  swipeAnimatedValue?: Animated.Value;
}

/** Slides in beside the card. Behind it, the buttons would show through the glass. */
export function SwipeActions(props: Props): ReactElement | null {
  // `SwipeRow` needs an element here even while the row is closed.
  return props.isVisible ? <ActionGrid {...props} /> : null;
}

function ActionGrid({ mix, onAction, swipeAnimatedValue }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const actions = useMixActions(mix);

  return (
    <Animated.View style={[styles.grid, { transform: [{ translateX: swipeAnimatedValue ?? 0 }] }]}>
      {actions.map(({ icon, title, danger, onPress }) => (
        <Tappable
          key={title}
          aria-label={title}
          onPress={() => {
            onAction();
            onPress();
          }}
          style={[styles.button, danger && styles.danger]}
        >
          <Icon name={icon} color={danger ? palette.onFill : palette.accent} />
          <AppText
            variant="label"
            tone={danger ? 'onFill' : 'text'}
            maxFontSizeMultiplier={LABEL_SCALE_LIMIT}
          >
            {title}
          </AppText>
        </Tappable>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -SWIPE_ACTIONS_WIDTH,
    width: SWIPE_ACTIONS_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    justifyContent: 'flex-end',
    gap: space.x2,
  },
  button: {
    ...glassSurface(palette),
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.x1,
    borderRadius: radius.large,
    outlineOffset: -2,
  },
  danger: { backgroundColor: palette.dangerFill, borderColor: palette.dangerFill },
}));
