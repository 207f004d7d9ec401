import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/ui/PillButton';
import { PaletteProvider } from '@/theme';

import { FailureScreen } from './FailureScreen';

export function LaunchFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <PaletteProvider theme="system">
      <FailureScreen
        icon="database-alert"
        title={t('shell.unreadable.title')}
        message={t('shell.unreadable.body')}
      >
        <PillButton label={t('common.retry')} onPress={onRetry} />
      </FailureScreen>
    </PaletteProvider>
  );
}
