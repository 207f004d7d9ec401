import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { ReadingPane } from '@/components/ui/ReadingPane';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useUsageCounts } from '@/hooks/useUsage';
import type { IconName } from '@/theme';
import { USAGE_EVENTS, type UsageEvent } from '@/types/usage';

const ICONS: Record<UsageEvent, IconName> = {
  appOpened: 'home-roof',
  playbackStarted: 'play',
  timerSet: 'timer-outline',
  favoriteAdded: 'heart',
  mixCreated: 'layers-triple',
  audioAdded: 'microphone',
  reminderCreated: 'bell',
  unlockViewed: 'lock-open-variant',
};

export function UsageCountsSheet(): ReactElement {
  const { t } = useTranslation();
  const counts = useUsageCounts();

  return (
    <Sheet title={t('settings.usage.counted')}>
      {counts === 'failed' ? (
        <InlineNotice level="error" message={t('settings.loadFailed')} />
      ) : (
        <ReadingPane>
          <AppText tone="quiet">{t('settings.usage.summary')}</AppText>
          <RowGroup>
            {USAGE_EVENTS.map((event) => (
              <ListRow
                key={event}
                icon={ICONS[event]}
                title={t(`settings.usage.events.${event}`)}
                trailing={
                  counts !== 'loading' && <AppText variant="name">{counts[event] ?? 0}</AppText>
                }
              />
            ))}
          </RowGroup>
        </ReadingPane>
      )}
    </Sheet>
  );
}
