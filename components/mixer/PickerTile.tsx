import { memo, type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useLayerToggle } from '@/hooks/useLayerToggle';
import type { LibrarySound } from '@/stores/library';
import { usePalette, wash } from '@/theme';
import { useTileStyles } from '@/components/library/tileStyles';

interface Props {
  sound: LibrarySound;
}

/** A toggle button that adds its sound to the draft, or removes it. */
export const PickerTile = memo(function PickerTile({ sound }: Props): ReactElement {
  const { t } = useTranslation();
  const tileStyles = useTileStyles();
  const palette = usePalette();
  const statusId = useId();
  const { isInMix, toggleLayer } = useLayerToggle(sound);
  const tint = palette.kinds[sound.kind];
  const { availability } = sound;
  const status = availability === 'ready' ? undefined : t(`mixer.unavailable.${availability}`);

  return (
    <Tappable
      aria-label={sound.name}
      aria-pressed={isInMix}
      accessibilityState={{ selected: isInMix }}
      accessibilityHint={status}
      aria-describedby={status && statusId}
      onPress={toggleLayer}
      style={[tileStyles.tile, isInMix && { backgroundColor: wash(tint), borderColor: tint }]}
    >
      <Icon name={sound.icon} size={34} color={tint} />
      <View style={tileStyles.labels}>
        <AppText variant="label" align="center" numberOfLines={2}>
          {sound.name}
        </AppText>
        {status && availability !== 'locked' && (
          <AppText id={statusId} variant="detail" tone="caution" align="center">
            {status}
          </AppText>
        )}
      </View>
      {availability === 'locked' && (
        <View id={statusId} role="img" aria-label={status} style={styles.lock}>
          <Icon name="lock" size={16} color={palette.quiet} />
        </View>
      )}
      <View style={styles.toggle}>
        {isInMix && <Icon name="check-circle" size={20} color={tint} />}
        {!isInMix && !status && <Icon name="plus" size={20} color={palette.quiet} />}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  lock: { position: 'absolute', top: 12, left: 12 },
  toggle: { position: 'absolute', top: 10, right: 10 },
});
