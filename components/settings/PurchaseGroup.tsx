import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Spinner } from '@/components/ui/Spinner';
import { CATALOGUE, PREMIUM_SOUNDS } from '@/data/catalogue';
import { useSheets } from '@/hooks/useSheets';
import { useUnlock } from '@/hooks/useUnlock';
import { usePalette } from '@/theme';

export function PurchaseGroup(): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const { quiet } = usePalette();
  const { isUnlocked, waitingFor, restore } = useUnlock();
  const isRestoring = waitingFor === 'restore';

  return (
    <RowGroup title={t('settings.sounds')}>
      {isUnlocked ? (
        <ListRow
          icon="check-decagram"
          title={t('settings.unlocked', { count: CATALOGUE.length })}
          detail={t('settings.thanks')}
        />
      ) : (
        <ListRow
          chevron
          icon="lock-open-variant"
          title={t('unlock.title')}
          detail={t('settings.offer', { count: PREMIUM_SOUNDS.length })}
          onPress={() => open({ name: 'unlock' })}
        />
      )}
      <ListRow
        icon="restore"
        title={t('unlock.restore')}
        aria-busy={isRestoring}
        trailing={isRestoring && <Spinner color={quiet} />}
        onPress={restore}
      />
    </RowGroup>
  );
}
