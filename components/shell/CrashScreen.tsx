import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/ui/PillButton';
import { useRecovery } from '@/hooks/useRecovery';

import { FailureScreen } from './FailureScreen';

/** Takes the place of a screen or sheet that threw. The sound plays on, so Pause stays in reach. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { isSounding, pause, dropSheets } = useRecovery();

  async function startOver(): Promise<void> {
    dropSheets();
    await retry();
    router.dismissTo('/');
  }

  return (
    <FailureScreen icon="home-alert" title={t('shell.crash.title')} message={t('shell.crash.body')}>
      <PillButton label={t('shell.toLibrary')} onPress={startOver} />
      {isSounding && (
        <PillButton variant="glass" icon="pause" label={t('common.pause')} onPress={pause} />
      )}
    </FailureScreen>
  );
}
