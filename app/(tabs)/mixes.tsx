import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MixList } from '@/components/mixes/MixList';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useMixCommands } from '@/hooks/useMixCommands';
import { size, space } from '@/theme';

export default function MixesTab(): ReactElement {
  const { t } = useTranslation();
  const { startNewMix } = useMixCommands();
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;

  const actions = (
    <>
      <RoundButton
        icon={isSearching ? 'close' : 'magnify'}
        label={t(isSearching ? 'library.closeSearch' : 'mixes.searchField')}
        onPress={() => setQuery(isSearching ? null : '')}
      />
      <RoundButton icon="plus" label={t('mixer.newMix')} onPress={startNewMix} />
    </>
  );

  return (
    <Screen wide title={t('shell.tabs.mixes')} actions={actions}>
      {isSearching && (
        <SearchField
          autoFocus
          label={t('mixes.searchField')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <MixList query={query?.trim() ?? ''} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { maxWidth: size.sheetWidth, marginHorizontal: space.side, marginBottom: space.x3 },
});
