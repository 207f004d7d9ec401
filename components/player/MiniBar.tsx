import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimeLeft } from '@/components/timer/TimeLeft';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { RoundButton } from '@/components/ui/RoundButton';
import { Tappable } from '@/components/ui/Tappable';
import { useScaledWindow } from '@/components/ui/useScaledWindow';
import { useSource } from '@/hooks/usePlayer';
import { usePlayStatus } from '@/hooks/usePlayStatus';
import { useSheets } from '@/hooks/useSheets';
import { useSleepTimer } from '@/hooks/useSleepTimer';
import { floatingSurface, radius, size, space, themedStyles, usePalette } from '@/theme';

import { MainPlayButton } from './MainPlayButton';

/** The bar never scrolls away, and Now Playing has the same words at any size. */
const TEXT_SCALE_LIMIT = 1.4;
/** In points at 100% text. In a narrower window, the text needs the badge's width. */
const MIN_WIDTH_FOR_BADGE = 360;

/** What plays, or why it is paused, with Play and the Sleep Timer. It opens Now Playing. */
export function MiniBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { open } = useSheets();
  const { title, lead } = useSource();
  const { countdown } = useSleepTimer();
  const status = usePlayStatus();
  const hasBadge = useScaledWindow().width >= MIN_WIDTH_FOR_BADGE;
  if (!lead) return null;

  return (
    <View style={styles.bar}>
      <Tappable
        aria-label={t('player.openNowPlaying', { title, status })}
        onPress={() => open({ name: 'nowPlaying' })}
        style={[styles.summary, !hasBadge && styles.summaryWithoutBadge]}
      >
        {hasBadge && <IconBadge icon={lead.icon} tint={palette.kinds[lead.kind]} />}
        <View style={styles.words}>
          <AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={TEXT_SCALE_LIMIT}>
            {title}
          </AppText>
          <AppText
            variant="detail"
            tone="quiet"
            maxFontSizeMultiplier={TEXT_SCALE_LIMIT}
            style={styles.status}
          >
            {status}
            {countdown && ' · '}
            {countdown && <TimeLeft countdown={countdown} />}
          </AppText>
        </View>
      </Tappable>
      <RoundButton
        variant="plain"
        icon={countdown ? 'timer' : 'timer-outline'}
        color={countdown ? palette.accent : palette.quiet}
        label={t('timer.title')}
        onPress={() => open({ name: 'sleepTimer' })}
      />
      <MainPlayButton />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    ...floatingSurface(palette),
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.x1,
    width: '100%',
    maxWidth: size.sheetWidth,
    paddingRight: 10,
    borderRadius: radius.medium,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingVertical: 10,
    borderRadius: radius.medium,
    outlineOffset: -2,
  },
  summaryWithoutBadge: { paddingLeft: space.x4, paddingVertical: space.x3 },
  words: { flex: 1 },
  status: { fontVariant: ['tabular-nums'] },
}));
