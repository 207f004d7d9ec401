import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
import { space } from '@/theme';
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
  const typedMinutes = form.mode === 'duration' ? form.typedMinutes : null;

  function submit(start: typeof set): void {
    if (!form.choice) return setWasRefused(true);
    onRequestClose();
    start(form.choice);
  }
  const setTimer = (): void => submit(set);
  const playAndSetTimer = useTap(async (tap) => submit((choice) => void playAndSet(tap, choice)));

  const footer = (
    <View style={typedMinutes === null ? styles.stackedActions : styles.inlineActions}>
      <PillButton
        icon={isPlaying ? undefined : 'play'}
        label={t(isPlaying ? 'timer.set' : 'timer.playAndSet')}
        onPress={isPlaying ? setTimer : playAndSetTimer}
        style={styles.action}
      />
      {countdown && (
        <PillButton
          compact
          variant="plain"
          label={t('timer.cancel')}
          onPress={closeThen(cancel)}
          style={styles.action}
        />
      )}
    </View>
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
      {/* Above the presets, because the keyboard leaves only the top of the body visible. */}
      {typedMinutes !== null && (
        <TextField
          label={t('timer.minutes')}
          hint={t('timer.minutesHint', LIMIT)}
          error={wasRefused && !form.choice ? t('timer.badMinutes', LIMIT) : null}
          value={typedMinutes}
          onChangeText={(text) => form.change({ typedMinutes: text })}
          // The return key is no Play button.
          onSubmitEditing={isPlaying ? setTimer : undefined}
          submitBehavior="submit"
          autoFocus={typedMinutes === ''}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      {form.mode === 'duration' ? (
        <DurationChoices form={form} />
      ) : (
        <TimeField
          label={t('timer.time')}
          value={form.time}
          onChange={(time) => form.change({ time })}
        />
      )}
      <FadePlan choice={form.choice} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stackedActions: { gap: space.x2 },
  // One row leaves room for the Minutes field above a small phone's keyboard.
  inlineActions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.x2 },
  action: { flexGrow: 1 },
});
