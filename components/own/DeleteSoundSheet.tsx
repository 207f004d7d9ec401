import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmBody } from '@/components/ui/ConfirmBody';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDependentMixes, useOwnSound } from '@/hooks/useOwnSound';
import { useReminderLines } from '@/hooks/useReminderLines';
import { useIsSyncOn } from '@/hooks/useSync';
import type { OwnSound } from '@/stores/library';

/** Confirms the deletion of `sound`, and lists the affected mixes and reminders. */
export function DeleteSoundSheet({ sound }: { sound: OwnSound }): ReactElement {
  const { t } = useTranslation();
  const { deleteSound } = useOwnSound(sound);
  const mixes = useDependentMixes(sound.ref);
  const reminders = useReminderLines(sound.ref);
  const isSynced = useIsSyncOn() && sound.record.origin === 'link';

  return (
    <Sheet title={t('own.delete.title', { name: sound.name })}>
      <ConfirmBody
        danger
        message={t(isSynced ? 'own.delete.syncedBody' : 'own.delete.body')}
        confirm={{ label: t('common.delete'), onPress: deleteSound }}
      >
        {mixes.length > 0 && (
          <RowGroup title={t('own.delete.mixes')}>
            {mixes.map(({ name, layers }, index) => (
              <ListRow
                key={index}
                icon="layers-triple"
                title={name ?? t('draft.untitled')}
                detail={layers.length === 1 ? t('own.delete.leftEmpty') : undefined}
              />
            ))}
          </RowGroup>
        )}
        {reminders.length > 0 && (
          <RowGroup title={t('own.delete.reminders')}>
            {reminders.map((line, index) => (
              <ListRow key={index} icon="bell" title={line} />
            ))}
          </RowGroup>
        )}
      </ConfirmBody>
    </Sheet>
  );
}
