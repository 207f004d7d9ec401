import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { LicensesSheet } from '@/components/about/LicensesSheet';
import { PrivacySheet } from '@/components/about/PrivacySheet';
import { SoundSheet } from '@/components/library/SoundSheet';
import { AddSoundSheet } from '@/components/mixer/AddSoundSheet';
import { LayerSettingsSheet } from '@/components/mixer/LayerSettingsSheet';
import { MixerMenuSheet } from '@/components/mixer/MixerMenuSheet';
import { DeleteMixSheet } from '@/components/mixes/DeleteMixSheet';
import { MixMenuSheet } from '@/components/mixes/MixMenuSheet';
import { MixNameSheet } from '@/components/mixes/MixNameSheet';
import { UnsyncMixSheet } from '@/components/mixes/UnsyncMixSheet';
import { AddAudioSheet } from '@/components/own/AddAudioSheet';
import { DeleteSoundSheet } from '@/components/own/DeleteSoundSheet';
import { LinkSheet } from '@/components/own/LinkSheet';
import { MissingLinksSheet } from '@/components/own/MissingLinksSheet';
import { OwnSoundSheet } from '@/components/own/OwnSoundSheet';
import { PreviewSheet } from '@/components/own/PreviewSheet';
import { RecordSheet } from '@/components/own/RecordSheet';
import { RenameSoundSheet } from '@/components/own/RenameSoundSheet';
import { NightView } from '@/components/player/NightView';
import { NowPlayingSheet } from '@/components/player/NowPlayingSheet';
import { ReminderEditorSheet } from '@/components/reminders/ReminderEditorSheet';
import { TargetPickerSheet } from '@/components/reminders/TargetPickerSheet';
import { UsageCountsSheet } from '@/components/settings/UsageCountsSheet';
import { SyncOfferSheet } from '@/components/sync/SyncOfferSheet';
import { SleepTimerSheet } from '@/components/timer/SleepTimerSheet';
import { CoveredBySheetContext } from '@/components/ui/coveredBySheet';
import { SheetSlotContext } from '@/components/ui/SheetSlot';
import { UnlockSheet } from '@/components/unlock/UnlockSheet';
import { useApp } from '@/hooks/useApp';
import { type SheetRequest, topSheet } from '@/stores/sheets';

import { DiscardSheet } from './DiscardSheet';
import { Notices } from './Notices';

function sheetFor(request: SheetRequest): ReactNode {
  switch (request.name) {
    case 'addAudio':
      return <AddAudioSheet />;
    case 'deleteSound':
      return <DeleteSoundSheet sound={request.sound} />;
    case 'discard':
      return <DiscardSheet subject={request.subject} onDiscard={request.onDiscard} />;
    case 'link':
      return <LinkSheet />;
    case 'missingLinks':
      return <MissingLinksSheet draft={request.draft} />;
    case 'ownSound':
      return <OwnSoundSheet sound={request.sound} />;
    case 'preview':
      return <PreviewSheet />;
    case 'record':
      return <RecordSheet />;
    case 'renameSound':
      return <RenameSoundSheet sound={request.sound} />;
    case 'night':
      return <NightView />;
    case 'addSound':
      return <AddSoundSheet />;
    case 'deleteMix':
      return <DeleteMixSheet mix={request.mix} />;
    case 'layerSettings':
      return <LayerSettingsSheet layerId={request.layerId} />;
    case 'mixerMenu':
      return <MixerMenuSheet />;
    case 'mixMenu':
      return <MixMenuSheet mix={request.mix} />;
    case 'mixName':
      return <MixNameSheet mix={request.mix} />;
    case 'unsyncMix':
      return <UnsyncMixSheet />;
    case 'nowPlaying':
      return <NowPlayingSheet />;
    case 'reminderEditor':
      return <ReminderEditorSheet reminder={request.reminder} initialError={request.error} />;
    case 'reminderTarget':
      return <TargetPickerSheet selected={request.selected} onSelect={request.onSelect} />;
    case 'sleepTimer':
      return <SleepTimerSheet />;
    case 'sound':
      return <SoundSheet sound={request.sound} />;
    case 'unlock':
      return <UnlockSheet />;
    case 'licenses':
      return <LicensesSheet />;
    case 'privacy':
      return <PrivacySheet />;
    case 'syncOffer':
      return <SyncOfferSheet reason={request.reason} />;
    case 'usageCounts':
      return <UsageCountsSheet />;
  }
}

/** Draws the open sheets over every screen, the latest on top. */
export function SheetHost(): ReactElement[] {
  const { stack, close, forget } = useStore(useApp().stores.sheets);
  const top = topSheet(stack);

  return stack.map(({ id, request, isOpen }) => (
    <SheetSlotContext
      key={id}
      value={{
        isOpen,
        isTop: id === top?.id,
        notices: id === top?.id && <Notices />,
        onRequestClose: () => close(request.name),
        onClosed: () => forget(id),
      }}
    >
      <CoveredBySheetContext value={() => id !== top?.id}>
        {sheetFor(request)}
      </CoveredBySheetContext>
    </SheetSlotContext>
  ));
}
