import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Ground } from '@/components/ui/Ground';
import { PillButton } from '@/components/ui/PillButton';

export function LaunchFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Ground />
      <EmptyState
        icon="database-alert"
        title={t('shell.unreadable.title')}
        message={t('shell.unreadable.body')}
      >
        <PillButton label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </>
  );
}
