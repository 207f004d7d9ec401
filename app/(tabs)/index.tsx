import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SoundBrowser } from '@/components/library/SoundBrowser';
import { SearchableScreen } from '@/components/ui/SearchableScreen';
import { useSheets } from '@/hooks/useSheets';

export default function LibraryTab(): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();

  return (
    <SearchableScreen
      title={t('shell.tabs.index')}
      searchText={{
        button: t('library.search'),
        field: t('library.searchField'),
        placeholder: t('library.searchHint'),
      }}
      addAction={{ label: t('own.add.title'), onPress: () => open({ name: 'addAudio' }) }}
      renderList={(query) => <SoundBrowser query={query} />}
    />
  );
}
