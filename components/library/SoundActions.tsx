import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { useCloseThen } from '@/components/ui/SheetSlot';
import { useAddToMix } from '@/hooks/useAddToMix';
import { useFavorite } from '@/hooks/useFavorite';
import type { LibrarySound } from '@/stores/library';
import { space, usePalette, wash } from '@/theme';

/** Favorite and Add to mix, for the sheet of any sound. */
export function SoundActions({ sound }: { sound: LibrarySound }): ReactElement {
  const { t } = useTranslation();
  const { heart } = usePalette();
  const { isFavorite, toggle } = useFavorite(sound.ref);
  const addToMix = useAddToMix();
  const closeThen = useCloseThen();

  return (
    <View style={styles.row}>
      <PillButton
        variant="glass"
        icon={isFavorite ? 'heart' : 'heart-outline'}
        label={t('library.favorite')}
        aria-pressed={isFavorite}
        accessibilityState={{ selected: isFavorite }}
        onPress={toggle}
        style={[styles.action, isFavorite && { backgroundColor: wash(heart), borderColor: heart }]}
      />
      <PillButton
        icon={sound.availability === 'locked' ? 'lock' : 'plus'}
        label={t('library.addToMix')}
        onPress={closeThen(() => addToMix(sound))}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.x2 },
  action: { flexGrow: 1, paddingHorizontal: space.x3 },
});
