import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { useSheetSlot } from '@/components/ui/SheetSlot';
import { useOwnSound } from '@/hooks/useOwnSound';
import { useSheets } from '@/hooks/useSheets';
import { nameProblem } from '@/rules/names';
import type { OwnSound } from '@/stores/library';

import { SoundNameField } from './SoundNameField';

export function RenameSoundSheet({ sound }: { sound: OwnSound }): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const { onRequestClose } = useSheetSlot();
  const { renameSound } = useOwnSound(sound);
  const [name, setName] = useState(sound.name);

  function submitName(): void {
    if (nameProblem(name)) return;
    renameSound(name);
    onRequestClose();
  }

  function confirmDiscard(): void {
    open({ name: 'discard', subject: 'soundChanges', onDiscard: onRequestClose });
  }

  return (
    <Sheet
      title={t('common.rename')}
      onDismiss={name === sound.name ? undefined : confirmDiscard}
      footer={<PillButton label={t('common.save')} onPress={submitName} />}
    >
      <SoundNameField
        autoFocus
        selectTextOnFocus
        value={name}
        hint={t('common.nameHint')}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
