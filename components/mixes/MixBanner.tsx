import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BannerImage } from '@/components/scenes/BannerImage';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { Spinner } from '@/components/ui/Spinner';
import type { Action } from '@/components/ui/Tappable';
import { radius, space, themedStyles, usePalette } from '@/theme';
import type { Kind } from '@/types/sound';

interface Props {
  /** Null for an empty mix. */
  kind: Kind | null;
  isPlaying: boolean;
  isLoading: boolean;
}

/** The scene at the top of a mix's card. Scenes are dark, so it needs the dark palette. */
export function MixBanner({ kind, isPlaying, isLoading }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onFill, outline } = usePalette();

  return (
    <View style={styles.banner}>
      {kind ? (
        <BannerImage kind={kind} />
      ) : (
        <Icon name="layers-off-outline" size={36} color={outline} />
      )}
      {isLoading && (
        <View style={styles.status}>
          <Spinner color={onFill} />
        </View>
      )}
      {isPlaying && (
        <View style={styles.status}>
          <Icon name="equalizer" size={16} color={onFill} />
          <AppText variant="tab" tone="onFill">
            {t('mixes.playing')}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** Overlays the banner's top right corner, from outside the card, since buttons cannot nest. */
export function BannerMenuButton(action: Action): ReactElement {
  const styles = useStyles();
  return <RoundButton icon="dots-horizontal" {...action} style={styles.menuButton} />;
}

const useStyles = themedStyles((palette) => ({
  banner: {
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.sheet,
    // Below the card's inset focus ring.
    zIndex: -1,
  },
  status: {
    position: 'absolute',
    top: space.x4,
    left: space.x4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.x1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.accentFill,
  },
  menuButton: { position: 'absolute', top: 10, right: 10, backgroundColor: palette.scrim },
}));
