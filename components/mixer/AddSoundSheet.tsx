import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NothingFound } from '@/components/library/NothingFound';
import { MainPlayButton } from '@/components/player/MainPlayButton';
import { PillButton } from '@/components/ui/PillButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useCloseThen } from '@/components/ui/SheetSlot';
import { useScaledWindow } from '@/components/ui/useScaledWindow';
import { useDraft } from '@/hooks/useDraft';
import { useSheets } from '@/hooks/useSheets';
import { useSoundSections } from '@/hooks/useSoundSections';
import { space } from '@/theme';
import { MAX_LAYERS } from '@/types/mix';

import { PickerGrid } from './PickerGrid';

/** Below this scaled window width, Add Audio is an icon, so that the footer is one row. */
const MIN_WIDTH_FOR_LABEL = 240;
/** Below this scaled window height, the keyboard and the footer leave no room for search results. */
const MIN_HEIGHT_FOR_SEARCH_FOOTER = 600;

/** Adds sounds to the draft. It stays open, so that several can be added in one visit. */
export function AddSoundSheet(): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const closeThen = useCloseThen();
  const layerCount = useDraft().layerIds.length;
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const sections = useSoundSections(query);
  const { width, height } = useScaledWindow();
  const isSearching = query !== '';
  const hasFooter = !isSearching || height >= MIN_HEIGHT_FOR_SEARCH_FOOTER;
  const addAudioAction = { label: t('own.add.title'), onPress: () => open({ name: 'addAudio' }) };

  const footer = (
    <View style={styles.footer}>
      {width < MIN_WIDTH_FOR_LABEL ? (
        <RoundButton icon="microphone-plus" {...addAudioAction} />
      ) : (
        <PillButton compact variant="glass" {...addAudioAction} style={styles.button} />
      )}
      <PillButton
        compact
        variant="glass"
        label={t('mixer.picker.done')}
        onPress={closeThen()}
        style={styles.button}
      />
      {layerCount > 0 && <MainPlayButton />}
    </View>
  );

  return (
    <Sheet
      variant="tall"
      title={t('mixer.addSound')}
      subtitle={t('mixer.picker.layerCount', { count: layerCount, max: MAX_LAYERS })}
      footer={hasFooter && footer}
    >
      <SearchField
        label={t('library.searchField')}
        placeholder={t('library.search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      {sections.length > 0 ? (
        <PickerGrid key={query} sections={sections} isFlat={isSearching} />
      ) : (
        <NothingFound isSearching filter="all" onShowAll={() => setSearchText('')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.x2 },
  button: { flexGrow: 1 },
  search: { marginHorizontal: space.side, marginVertical: space.x1 },
});
