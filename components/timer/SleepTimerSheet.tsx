import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/ui/PillButton';
import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { Sheet } from '@/components/ui/Sheet';
import { useCloseThen, useSheetSlot } from '@/components/ui/SheetSlot';
import { TextField } from '@/components/ui/TextField';
import { TimeField } from '@/components/ui/TimeField';
import { useIsPlaying } from '@/hooks/usePlayer';
import { useClockText, useSleepTimer } from '@/hooks/useSleepTimer';
import { useTap } from '@/hooks/useTap';
import { useTimerForm } from '@/hooks/useTimerForm';
import { MAX_TIMER_MINUTES, timerChoiceSchema } from '@/types/sleepTimer';

import { DurationChoices } from './DurationChoices';
import { FadePlan } from './FadePlan';

const MODES = timerChoiceSchema.shape.mode.options;
const LIMIT = { max: MAX_TIMER_MINUTES };

/** Sets or cancels the timer. No timer runs while paused, so its button is then a Play button. */
export function SleepTimerSheet(): ReactElement {
  const { t } = useTranslation();
  const { countdown, set, playAndSet, cancel } = useSleepTimer();
  const form = useTimerForm();
  const isPlaying = useIsPlaying();
  const clockText = useClockText();
  const closeThen = useCloseThen();
  const { onRequestClose } = useSheetSlot();
  const [wasRefused, setWasRefused] = useState(false);

  function submit(start: typeof set): void {
    if (!form.choice) return setWasRefused(true);
    onRequestClose();
    start(form.choice);
  }
  const setTimer = (): void => submit(set);
  const playAndSetTimer = useTap(async (tap) => submit((choice) => void playAndSet(tap, choice)));

  const footer = (
    <>
      <PillButton
        icon={isPlaying ? undefined : 'play'}
        label={t(isPlaying ? 'timer.set' : 'timer.playAndSet')}
        onPress={isPlaying ? setTimer : playAndSetTimer}
      />
      {countdown && (
        <PillButton compact variant="plain" label={t('timer.cancel')} onPress={closeThen(cancel)} />
      )}
    </>
  );

  return (
    <Sheet
      title={t('timer.title')}
      subtitle={countdown ? t('timer.running', { time: clockText(countdown.endAt) }) : undefined}
      footer={footer}
    >
      <SegmentedChoice
        label={t('timer.mode')}
        options={MODES.map((value) => ({ value, label: t(`timer.modes.${value}`) }))}
        value={form.mode}
        onChange={(mode) => form.change({ mode })}
      />
      {form.mode === 'duration' ? (
        <DurationChoices form={form} />
      ) : (
        <TimeField
          label={t('timer.time')}
          value={form.time}
          onChange={(time) => form.change({ time })}
        />
      )}
      {form.mode === 'duration' && form.typedMinutes !== null && (
        <TextField
          label={t('timer.minutes')}
          hint={t('timer.minutesHint', LIMIT)}
          error={wasRefused && !form.choice ? t('timer.badMinutes', LIMIT) : null}
          value={form.typedMinutes}
          onChangeText={(typedMinutes) => form.change({ typedMinutes })}
          // The return key is no Play button.
          onSubmitEditing={isPlaying ? setTimer : undefined}
          submitBehavior="submit"
          autoFocus={form.typedMinutes === ''}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      <FadePlan choice={form.choice} />
    </Sheet>
  );
}
