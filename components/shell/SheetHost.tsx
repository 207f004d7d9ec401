import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { LicensesSheet } from '@/components/about/LicensesSheet';
import { PrivacySheet } from '@/components/about/PrivacySheet';
import { SoundSheet } from '@/components/library/SoundSheet';
import { NightView } from '@/components/player/NightView';
import { NowPlayingSheet } from '@/components/player/NowPlayingSheet';
import { DiscardReminderSheet } from '@/components/reminders/DiscardReminderSheet';
import { ReminderEditorSheet } from '@/components/reminders/ReminderEditorSheet';
import { TargetPickerSheet } from '@/components/reminders/TargetPickerSheet';
import { UsageCountsSheet } from '@/components/settings/UsageCountsSheet';
import { SyncOfferSheet } from '@/components/sync/SyncOfferSheet';
import { SleepTimerSheet } from '@/components/timer/SleepTimerSheet';
import { SheetSlotContext } from '@/components/ui/SheetSlot';
import { UnlockSheet } from '@/components/unlock/UnlockSheet';
import { useApp } from '@/hooks/useApp';
import { type SheetRequest, topSheet } from '@/stores/sheets';

import { Notices } from './Notices';

function sheetFor(request: SheetRequest): ReactNode {
  switch (request.name) {
    case 'missingLinks':
      return null;
    case 'night':
      return <NightView />;
    case 'nowPlaying':
      return <NowPlayingSheet />;
    case 'reminderDiscard':
      return <DiscardReminderSheet />;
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
      {sheetFor(request)}
    </SheetSlotContext>
  ));
}
