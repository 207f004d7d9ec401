import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isPlaying } from '@/stores/playback';

import { useApp } from './useApp';
import { useClockText, useSleepTimer } from './useSleepTimer';

/** "Playing", the timer's end time, or "Paused" with the reason. */
export function usePlayStatus(): string {
  const { t } = useTranslation();
  const { countdown } = useSleepTimer();
  const clockText = useClockText();
  const status = useStore(useApp().stores.playback, (state) =>
    isPlaying(state) ? 'playing' : (state.pauseReason ?? 'listener'),
  );
  return countdown
    ? t('timer.silentAt', { time: clockText(countdown.endAt) })
    : t(`player.status.${status}`);
}
