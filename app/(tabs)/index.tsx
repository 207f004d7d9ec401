import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SoundTile } from '@/components/library/SoundTile';
import { Screen } from '@/components/ui/Screen';
import { useApp } from '@/hooks/useApp';

export default function LibraryTab(): ReactElement {
  const { t } = useTranslation();
  const library = useStore(useApp().stores.library);
  return (
    <Screen scrolls title={t('shell.tabs.index')}>
      {[...library].map(([key, sound]) => (
        <SoundTile key={key} sound={sound} />
      ))}
    </Screen>
  );
}
