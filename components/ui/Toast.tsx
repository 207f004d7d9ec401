import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durationMs, floatingSurface, radius, size, space, themedStyles } from '@/theme';

import { AppText } from './AppText';
import { Tappable, type Action } from './Tappable';
import { useAnnouncement } from './useAnnouncement';

/** A toast does not scroll, so this bounds its height. */
const MAX_FONT_SCALE = 1.4;

interface Props {
  message: string;
  action?: Action;
}

/** A passing message. Its host places it and decides how long it stays. */
export function Toast({ message, action }: Props): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <Animated.View entering={FadeIn.duration(durationMs.quick)} style={styles.toast}>
      <AppText role="alert" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Tappable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="action" tone="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    ...floatingSurface(palette),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.sheetWidth,
    padding: space.x1,
    borderRadius: radius.small,
  },
  message: { flexGrow: 1, flexBasis: '60%', maxWidth: '100%', padding: space.x3 },
  action: { justifyContent: 'center', paddingHorizontal: space.x3, borderRadius: radius.small },
}));
