import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { size, space } from '@/theme';

import { RoundButton } from './RoundButton';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import type { Action } from './Tappable';

interface Props {
  title: string;
  searchText: { button: string; field: string; placeholder: string };
  addAction: Action;
  /** Renders the list for the trimmed `query`, which is empty while the search is closed. */
  renderList: (query: string) => ReactNode;
}

/** A wide screen with a list, an Add button and a search field that opens from the header. */
export function SearchableScreen({
  title,
  searchText,
  addAction,
  renderList,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;

  const actions = (
    <>
      <RoundButton
        icon={isSearching ? 'close' : 'magnify'}
        label={isSearching ? t('library.closeSearch') : searchText.button}
        onPress={() => setQuery(isSearching ? null : '')}
      />
      <RoundButton icon="plus" {...addAction} />
    </>
  );

  return (
    <Screen wide title={title} actions={actions}>
      {isSearching && (
        <SearchField
          autoFocus
          label={searchText.field}
          placeholder={searchText.placeholder}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      {renderList(query?.trim() ?? '')}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { maxWidth: size.sheetWidth, marginHorizontal: space.side, marginBottom: space.x3 },
});
