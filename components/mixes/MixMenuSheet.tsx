import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { MenuBody } from '@/components/ui/MenuBody';
import { Sheet } from '@/components/ui/Sheet';
import { useMixCard } from '@/hooks/useMixCard';
import type { Mix } from '@/types/mix';

import { useMixActions } from './useMixActions';

export function MixMenuSheet({ mix }: { mix: Mix }): ReactElement {
  const { sounds } = useMixCard(mix);
  const actions = useMixActions(mix);
  return (
    <Sheet title={mix.name}>
      {sounds.length > 0 && (
        <AppText variant="detail" tone="quiet" numberOfLines={3}>
          {sounds.map(({ name }) => name).join(' · ')}
        </AppText>
      )}
      <MenuBody items={actions} />
    </Sheet>
  );
}
