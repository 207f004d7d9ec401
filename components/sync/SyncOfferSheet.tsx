import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmBody } from '@/components/ui/ConfirmBody';
import { Sheet } from '@/components/ui/Sheet';
import { useSync } from '@/hooks/useSync';
import type { SyncOfferReason } from '@/stores/sync';

/** Asks whether to switch sync on. Any other answer leaves it off. */
export function SyncOfferSheet({ reason }: { reason: SyncOfferReason }): ReactElement {
  const { t } = useTranslation();
  const sync = useSync();
  return (
    <Sheet title={t(`sync.offers.${reason}.title`)}>
      <ConfirmBody
        message={`${t(`sync.offers.${reason}.message`)} ${t('sync.offers.later')}`}
        confirm={{
          label: t(`sync.offers.${reason}.accept`),
          onPress: () => sync?.setEnabled(true),
        }}
        cancelLabel={t('sync.offers.decline')}
      />
    </Sheet>
  );
}
