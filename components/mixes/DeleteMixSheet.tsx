import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmBody } from '@/components/ui/ConfirmBody';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDraft } from '@/hooks/useDraft';
import { useMixCommands } from '@/hooks/useMixCommands';
import { useReminderLines } from '@/hooks/useReminderLines';
import { useIsSynced } from '@/hooks/useSync';
import type { Mix } from '@/types/mix';

/** Asks before a mix is deleted, and lists the reminders that are deleted with it. */
export function DeleteMixSheet({ mix }: { mix: Mix }): ReactElement {
  const { t } = useTranslation();
  const { deleteMix } = useMixCommands();
  const reminderLines = useReminderLines({ kind: 'mix', id: mix.id });
  const isSynced = useIsSynced(mix);
  const isCurrent = useDraft().mixId === mix.id;

  return (
    <Sheet title={t('mixes.delete.title', { name: mix.name })}>
      <ConfirmBody
        danger
        message={t(isSynced ? 'mixes.delete.bodySynced' : 'mixes.delete.body')}
        confirm={{ label: t('common.delete'), onPress: () => deleteMix(mix) }}
      >
        {reminderLines.length > 0 && (
          <RowGroup title={t('mixes.delete.reminders', { count: reminderLines.length })}>
            {reminderLines.map((line, index) => (
              <ListRow key={index} icon="bell" title={line} />
            ))}
          </RowGroup>
        )}
        {isCurrent && <InlineNotice icon="tune-vertical" message={t('mixes.delete.current')} />}
      </ConfirmBody>
    </Sheet>
  );
}
