import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MixList } from '@/components/mixes/MixList';
import { SearchableScreen } from '@/components/ui/SearchableScreen';
import { useMixCommands } from '@/hooks/useMixCommands';

export default function MixesTab(): ReactElement {
  const { t } = useTranslation();
  const { startNewMix } = useMixCommands();
  const searchLabel = t('mixes.searchField');

  return (
    <SearchableScreen
      title={t('shell.tabs.mixes')}
      searchText={{ button: searchLabel, field: searchLabel, placeholder: searchLabel }}
      addAction={{ label: t('mixer.newMix'), onPress: startNewMix }}
      renderList={(query) => <MixList query={query} />}
    />
  );
}
