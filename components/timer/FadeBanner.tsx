import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PillButton } from '@/components/ui/PillButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useTopSheet } from '@/hooks/useSheets';
import { useSleepTimer } from '@/hooks/useSleepTimer';
import { EXTRA_MINUTES } from '@/rules/sleepTimer';
import { floatingSurface, radius, size, space, themedStyles, usePalette } from '@/theme';

import { TimeLeft } from './TimeLeft';

/** Offers more time for as long as the Sleep Timer fades. */
export function FadeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = usePalette();
  const timer = useSleepTimer();
  // The night view updates once a minute, which would freeze a count of seconds.
  const hasSeconds = useTopSheet() !== 'night';
  useAnnouncement(timer.state === 'fading' ? t('timer.fading') : null);
  if (timer.state !== 'fading') return null;

  return (
    <View style={styles.banner}>
      <View style={styles.headline}>
        <Icon name="timer" size={20} color={accent} />
        <AppText role="alert" variant="strong" style={styles.grow}>
          {t('timer.fading')}
        </AppText>
        {hasSeconds && (
          <AppText variant="strong" tone="quiet" style={styles.figures}>
            <TimeLeft countdown={timer.countdown} />
          </AppText>
        )}
      </View>
      <View style={styles.answers}>
        <PillButton
          compact
          label={t('timer.extend', { count: EXTRA_MINUTES })}
          onPress={timer.extend}
          style={styles.grow}
        />
        <PillButton
          compact
          variant="glass"
          label={t('timer.keepListening')}
          onPress={timer.cancel}
          style={styles.grow}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    ...floatingSurface(palette),
    alignSelf: 'center',
    gap: space.x3,
    width: '100%',
    maxWidth: size.sheetWidth,
    padding: space.x3,
    borderRadius: radius.medium,
  },
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.x2,
    paddingHorizontal: space.x1,
  },
  figures: { fontVariant: ['tabular-nums'] },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.x2 },
  grow: { flexGrow: 1, flexShrink: 1 },
}));
