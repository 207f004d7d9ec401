import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { OnOffSwitch } from '@/components/ui/OnOffSwitch';
import { PillButton } from '@/components/ui/PillButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { usePreview } from '@/hooks/usePreview';
import { useSheets } from '@/hooks/useSheets';
import { nameProblem } from '@/rules/names';

import { PreviewPlayer } from './PreviewPlayer';
import { SoundNameField } from './SoundNameField';

export function PreviewSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { open } = useSheets();
  const { session, saveSound, discardChanges } = usePreview();
  const [initialSound] = useState(session?.sound);
  const [name, setName] = useState(initialSound?.name ?? '');
  const [isAddedToMix, setIsAddedToMix] = useState(session?.isForMix ?? false);
  if (!session) return null;

  const { sound, isNew, notice } = session;
  const hasUnsavedChanges = isNew || sound !== initialSound || name !== sound.name;

  function confirmDiscard(): void {
    open({
      name: 'discard',
      subject: isNew ? 'newSound' : 'soundChanges',
      onDiscard: discardChanges,
    });
  }

  return (
    <Sheet
      title={t('own.preview.title')}
      onDismiss={hasUnsavedChanges ? confirmDiscard : undefined}
      footer={
        <PillButton
          label={t(isNew ? 'own.preview.save' : 'common.save')}
          disabled={nameProblem(name) !== null}
          onPress={() => saveSound({ name, isAddedToMix })}
        />
      }
    >
      {/* First, so that the keyboard does not cover it on a small screen. */}
      <SoundNameField value={name} onChangeText={setName} />
      {notice && <InlineNotice level="warning" message={notice} />}
      <PreviewPlayer sound={sound} />
      {isNew && (
        <RowGroup>
          <ListRow
            icon="tune-vertical"
            title={t('own.preview.addToMix')}
            trailing={
              <OnOffSwitch
                label={t('own.preview.addToMix')}
                value={isAddedToMix}
                onChange={setIsAddedToMix}
              />
            }
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
