import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { OnOffSwitch } from '@/components/ui/OnOffSwitch';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSheets } from '@/hooks/useSheets';
import { useUsageSwitch } from '@/hooks/useUsage';

export function UsageGroup(): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const { isEnabled, setEnabled } = useUsageSwitch();
  const title = t('settings.usage.title');

  return (
    <RowGroup title={t('settings.usage.heading')}>
      <ListRow
        icon="tally-mark-5"
        title={title}
        detail={t(isEnabled ? 'settings.usage.on' : 'settings.usage.off')}
        trailing={<OnOffSwitch label={title} value={isEnabled} onChange={setEnabled} />}
      />
      {isEnabled && (
        <ListRow
          chevron
          icon="poll"
          title={t('settings.usage.counted')}
          onPress={() => open({ name: 'usageCounts' })}
        />
      )}
    </RowGroup>
  );
}
