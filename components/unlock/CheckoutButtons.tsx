import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { PillButton } from '@/components/ui/PillButton';
import { useUnlock } from '@/hooks/useUnlock';
import type { CheckoutNotice } from '@/stores/checkout';
import type { IconName } from '@/theme';

/** The other notices are failures, and keep the warning icon. */
const NOTICE_ICONS: Partial<Record<CheckoutNotice, IconName>> = {
  cancelled: 'information-outline',
  offline: 'wifi-off',
  pending: 'clock-outline',
};

/** Buy, at the store's price, and Restore, under whatever the store last said. */
export function CheckoutButtons(): ReactElement {
  const { t } = useTranslation();
  const { price, waitingFor, notice, loadPrice, buy, restore } = useUnlock();
  useEffect(() => void loadPrice(), [loadPrice]);

  if (notice === 'phoneOnly') {
    return <InlineNotice icon="cellphone" message={t('unlock.notices.phoneOnly')} />;
  }
  return (
    <>
      {notice && (
        <InlineNotice
          level="warning"
          icon={NOTICE_ICONS[notice]}
          message={t(`unlock.notices.${notice}`)}
        />
      )}
      {price === null && notice ? (
        <PillButton icon="refresh" label={t('common.retry')} onPress={loadPrice} />
      ) : (
        <PillButton
          label={price === null ? t('unlock.buy') : t('unlock.buyFor', { price })}
          busy={price === null || waitingFor === 'purchase'}
          onPress={buy}
        />
      )}
      <PillButton
        compact
        variant="plain"
        label={t('unlock.restore')}
        busy={waitingFor === 'restore'}
        onPress={restore}
      />
    </>
  );
}
