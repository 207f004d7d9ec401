import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { LayerBadge } from '@/components/mixer/LayerBadge';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { onHold } from '@/components/ui/onHold';
import { Tappable } from '@/components/ui/Tappable';
import { useMixCard } from '@/hooks/useMixCard';
import { useSheets } from '@/hooks/useSheets';
import { useIsSynced } from '@/hooks/useSync';
import { useTap } from '@/hooks/useTap';
import { glassSurface, PaletteProvider, radius, space, themedStyles, usePalette } from '@/theme';
import type { Mix } from '@/types/mix';

import { BannerMenuButton, MixBanner } from './MixBanner';

const BADGE_SIZES = { full: 30, compact: 25 };
/** Below this window width, eight full-size badges do not fit on one line. */
const MIN_WIDTH_FOR_FULL_SIZE = 360;

export interface MixCardProps {
  mix: Mix;
  /** Puts the badges on their own line, so that adjacent cards have the same height. */
  isInGrid: boolean;
}

/** A saved mix. One tap plays it. */
export const MixCard = memo(function MixCard({ mix, isInGrid }: MixCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { quiet } = usePalette();
  const { open } = useSheets();
  const { sounds, sceneKind, warning, isMixPlaying, isLoading, playMix } = useMixCard(mix);
  const isSynced = useIsSynced(mix);
  const badgeSize = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_SIZE ? 'compact' : 'full';

  const layerCount = t('mixes.layerCount', { count: sounds.length });
  const syncStatus = t(isSynced ? 'mixes.synced' : 'mixes.deviceOnly');
  const labelParts = [mix.name, layerCount, syncStatus, warning, ...sounds.map(({ name }) => name)];
  const menuLabel = t('mixes.menu', { name: mix.name });
  const openMenu = (): void => open({ name: 'mixMenu', mix });

  return (
    <View>
      <Tappable
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-busy={isLoading}
        aria-current={isMixPlaying}
        accessibilityState={{ selected: isMixPlaying }}
        onPress={useTap(playMix)}
        {...onHold(menuLabel, openMenu)}
        style={[styles.card, isMixPlaying && styles.playing]}
      >
        <PaletteProvider theme="dark">
          <MixBanner kind={sceneKind} isPlaying={isMixPlaying} isLoading={isLoading} />
        </PaletteProvider>
        <View style={styles.footer}>
          <View style={[styles.summary, isInGrid && styles.fullWidth]}>
            <AppText variant="name" style={styles.name}>
              {mix.name}
            </AppText>
            <View style={styles.details}>
              <AppText variant="detail" tone="quiet">
                {t('mixes.detailPrefix', { layerCount })}
              </AppText>
              <Icon name={isSynced ? 'cloud-check-outline' : 'cellphone'} size={15} color={quiet} />
              <AppText variant="detail" tone="quiet">
                {syncStatus}
              </AppText>
            </View>
            {warning && (
              <AppText variant="detail" tone="caution">
                {warning}
              </AppText>
            )}
          </View>
          <View style={styles.badges}>
            {sounds.map((sound, index) => (
              <LayerBadge key={index} sound={sound} size={BADGE_SIZES[badgeSize]} />
            ))}
          </View>
        </View>
      </Tappable>
      <PaletteProvider theme="dark">
        {/* Keyed, so that focus never returns to a deleted mix's button on a recycled card. */}
        <BannerMenuButton key={mix.id} label={menuLabel} onPress={openMenu} />
      </PaletteProvider>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  card: {
    ...glassSurface(palette),
    overflow: 'hidden',
    borderRadius: radius.large,
    outlineOffset: -2,
  },
  playing: { borderColor: palette.accent },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.x2,
    paddingHorizontal: 18,
    paddingTop: space.x3,
    paddingBottom: space.x4,
  },
  summary: { maxWidth: '100%' },
  fullWidth: { width: '100%' },
  name: { alignSelf: 'flex-start', maxWidth: '100%' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.x1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 5, maxWidth: '100%' },
}));
