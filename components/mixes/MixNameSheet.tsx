import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { useSheetSlot } from '@/components/ui/SheetSlot';
import { TextField } from '@/components/ui/TextField';
import { useMixNameForm } from '@/hooks/useMixNameForm';
import { useSheets } from '@/hooks/useSheets';
import type { Mix } from '@/types/mix';

/** Renames `mix`, or saves the draft as a new mix if `mix` is null. */
export function MixNameSheet({ mix }: { mix: Mix | null }): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const { isOpen, onRequestClose } = useSheetSlot();
  const { name, suffixedName, isDirty, error, setName, submitName } = useMixNameForm(mix);

  function submitAndClose(): void {
    if (isOpen && submitName()) onRequestClose();
  }

  // During the exit animation, the name collides with the mix that was just saved.
  const hint =
    suffixedName && isOpen
      ? t('mixes.name.suffixed', { name: suffixedName })
      : t('common.nameHint');

  function confirmDiscard(): void {
    open({ name: 'discard', subject: 'mixName', onDiscard: onRequestClose });
  }

  return (
    <Sheet
      title={t(mix ? 'mixes.name.renameTitle' : 'mixes.name.saveTitle')}
      footer={<PillButton label={t('common.save')} onPress={submitAndClose} />}
      onDismiss={isDirty ? confirmDiscard : undefined}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        label={t('mixes.name.label')}
        value={name}
        hint={hint}
        error={error}
        onChangeText={setName}
        onSubmitEditing={submitAndClose}
      />
    </Sheet>
  );
}
