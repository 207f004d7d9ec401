import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NothingFound } from '@/components/library/NothingFound';
import { MainPlayButton } from '@/components/player/MainPlayButton';
import { PillButton } from '@/components/ui/PillButton';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useCloseThen } from '@/components/ui/SheetSlot';
import { useDraft } from '@/hooks/useDraft';
import { useSoundSections } from '@/hooks/useSoundSections';
import { space } from '@/theme';
import { MAX_LAYERS } from '@/types/mix';

import { PickerGrid } from './PickerGrid';

/** Adds sounds to the draft. It stays open, so that several can be added in one visit. */
export function AddSoundSheet(): ReactElement {
  const { t } = useTranslation();
  const closeThen = useCloseThen();
  const layerCount = useDraft().layerIds.length;
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const sections = useSoundSections(query);

  const footer = (
    <View style={styles.row}>
      <PillButton
        variant="glass"
        label={t('mixer.picker.done')}
        onPress={closeThen()}
        style={styles.fill}
      />
      {layerCount > 0 && <MainPlayButton />}
    </View>
  );

  return (
    <Sheet
      variant="tall"
      title={t('mixer.addSound')}
      subtitle={t('mixer.picker.layerCount', { count: layerCount, max: MAX_LAYERS })}
      footer={footer}
    >
      <View style={[styles.row, styles.search]}>
        <SearchField
          label={t('library.searchField')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.fill}
        />
      </View>
      {sections.length > 0 ? (
        <PickerGrid key={query} sections={sections} />
      ) : (
        <NothingFound isSearching filter="all" onShowAll={() => setSearchText('')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.x2 },
  search: { paddingHorizontal: space.side, paddingVertical: space.x1 },
  fill: { flex: 1 },
});
