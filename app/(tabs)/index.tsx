import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SoundBrowser } from '@/components/library/SoundBrowser';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useSheets } from '@/hooks/useSheets';
import { size, space } from '@/theme';

export default function LibraryTab(): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;

  const actions = (
    <>
      <RoundButton
        icon={isSearching ? 'close' : 'magnify'}
        label={t(isSearching ? 'library.closeSearch' : 'library.search')}
        onPress={() => setQuery(isSearching ? null : '')}
      />
      <RoundButton
        icon="plus"
        label={t('own.add.title')}
        onPress={() => open({ name: 'addAudio' })}
      />
    </>
  );

  return (
    <Screen wide title={t('shell.tabs.index')} actions={actions}>
      {isSearching && (
        <SearchField
          autoFocus
          label={t('library.searchField')}
          placeholder={t('library.searchHint')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <SoundBrowser query={query?.trim() ?? ''} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { maxWidth: size.sheetWidth, marginHorizontal: space.side, marginBottom: space.x3 },
});
