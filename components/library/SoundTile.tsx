import { memo, type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { onHold } from '@/components/ui/onHold';
import { RoundButton } from '@/components/ui/RoundButton';
import { Spinner } from '@/components/ui/Spinner';
import { Tappable } from '@/components/ui/Tappable';
import { useSoundTile } from '@/hooks/useSoundTile';
import { useTap } from '@/hooks/useTap';
import type { LibrarySound } from '@/stores/library';
import { usePalette, wash, withAlpha } from '@/theme';
import { useTileStyles } from './tileStyles';

import { HeartButton } from './HeartButton';

/** A sound in the Library. A tap plays it, and a long press opens its sheet. */
export const SoundTile = memo(function SoundTile({ sound }: { sound: LibrarySound }): ReactElement {
  const { t } = useTranslation();
  const tileStyles = useTileStyles();
  const palette = usePalette();
  const { isSounding, isSlowToLoad, warm, selectSound, showDetails } = useSoundTile(sound);
  const tint = palette.kinds[sound.kind];
  const obstacle =
    sound.availability !== 'ready' && t(`library.availability.${sound.availability}`);
  const origin = sound.kind === 'own' && t(`library.origins.${sound.record.origin}`);
  const note = obstacle || origin;
  const noteId = useId();
  const lit = {
    backgroundColor: wash(tint),
    borderColor: tint,
    boxShadow: `0 0 0 1px ${tint}, 0 0 18px ${withAlpha(tint, 0.35)}`,
  };

  return (
    <View style={styles.frame}>
      <Tappable
        aria-label={sound.name}
        aria-busy={isSlowToLoad}
        aria-current={isSounding}
        accessibilityState={{ selected: isSounding }}
        accessibilityHint={note || undefined}
        aria-describedby={note ? noteId : undefined}
        onPressIn={warm}
        onPress={useTap(selectSound)}
        {...onHold(t('library.details'), showDetails)}
        style={[tileStyles.tile, isSounding && lit]}
      >
        <Icon name={sound.icon} size={34} color={tint} />
        <View style={tileStyles.labels}>
          <AppText variant="label" align="center" numberOfLines={2}>
            {sound.name}
          </AppText>
          {origin && (
            <AppText
              id={noteId}
              variant="detail"
              tone={obstacle ? 'caution' : 'quiet'}
              align="center"
              numberOfLines={2}
            >
              {note}
            </AppText>
          )}
        </View>
        <View
          style={[styles.status, sound.kind === 'own' ? styles.statusBottom : styles.statusTop]}
        >
          {sound.availability === 'locked' && (
            <View id={noteId} role="img" aria-label={t('library.availability.locked')}>
              <Icon name="lock" size={16} color={palette.quiet} />
            </View>
          )}
          {isSounding && <Icon name="equalizer" size={18} color={tint} />}
          {isSlowToLoad && <Spinner color={tint} />}
        </View>
      </Tappable>
      {sound.kind === 'own' && (
        <RoundButton
          variant="plain"
          icon="dots-horizontal"
          iconSize={20}
          color={palette.quiet}
          label={t('library.detailsOf', { name: sound.name })}
          onPress={showDetails}
          style={styles.details}
        />
      )}
      <HeartButton sound={sound} iconSize={18} style={styles.heart} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  status: {
    position: 'absolute',
    left: 10,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  statusTop: { top: 10 },
  statusBottom: { bottom: 10 },
  details: { position: 'absolute', top: -1, left: -1, outlineOffset: -6 },
  heart: { position: 'absolute', top: -1, right: -1, outlineOffset: -6 },
});
