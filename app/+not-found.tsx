import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PillButton } from '@/components/ui/PillButton';
import { Screen } from '@/components/ui/Screen';

export default function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen scrolls title={t('shell.notFound.heading')}>
      <EmptyState
        icon="sign-direction"
        title={t('shell.notFound.title')}
        message={t('shell.notFound.body')}
      >
        <PillButton label={t('shell.toLibrary')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
