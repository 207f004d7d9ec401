import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutGroup } from '@/components/about/AboutGroup';
import { AppearanceGroup } from '@/components/settings/AppearanceGroup';
import { PurchaseGroup } from '@/components/settings/PurchaseGroup';
import { UsageGroup } from '@/components/settings/UsageGroup';
import { SyncGroup } from '@/components/sync/SyncGroup';
import { Screen } from '@/components/ui/Screen';

export default function SettingsTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen scrolls title={t('shell.tabs.settings')}>
      <AppearanceGroup />
      <PurchaseGroup />
      <SyncGroup />
      <UsageGroup />
      <AboutGroup />
    </Screen>
  );
}
