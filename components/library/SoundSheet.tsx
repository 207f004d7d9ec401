import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SheetBanner } from '@/components/scenes/SheetBanner';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { Sheet } from '@/components/ui/Sheet';
import type { BundledSound } from '@/stores/library';
import { space, usePalette } from '@/theme';

import { SoundActions } from './SoundActions';
import { SpectrumChart } from './SpectrumChart';

/** What a bundled sound is. It plays nothing. */
export function SoundSheet({ sound }: { sound: BundledSound }): ReactElement {
  const { t } = useTranslation();
  const tint = usePalette().kinds[sound.kind];
  const { id, bed, takes, spectrum } = sound.record;
  const facts = [
    t(`kinds.${sound.kind}.name`),
    bed && t('library.steady'),
    takes && t('library.takes', { count: takes.clips.length }),
    sound.availability === 'locked' && t('library.filters.premium'),
  ];

  return (
    <Sheet
      title={sound.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      footer={<SoundActions sound={sound} />}
    >
      <SheetBanner kind={sound.kind} />
      <View style={styles.about}>
        <IconBadge icon={sound.icon} tint={tint} />
        <AppText style={styles.words}>{t(`sounds.${id}.about`)}</AppText>
      </View>
      <SpectrumChart levels={spectrum} tint={tint} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  about: { flexDirection: 'row', alignItems: 'center', gap: space.x3, paddingVertical: space.x1 },
  words: { flex: 1 },
});
