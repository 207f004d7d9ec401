import type { ReactElement } from 'react';

import { PlayButton } from '@/components/ui/PlayButton';
import { useApp } from '@/hooks/useApp';
import { useIsPlaying, useIsStarting } from '@/hooks/usePlayer';
import { useSlowWait } from '@/hooks/useSlowWait';
import { useTap } from '@/hooks/useTap';

/** Plays and pauses the draft. */
export function MainPlayButton({ size }: { size?: 'small' | 'large' }): ReactElement {
  const { playback } = useApp().services;
  const isStarting = useIsStarting();
  const isOn = useIsPlaying() || isStarting;
  const isSlow = useSlowWait(isStarting);
  const play = useTap(playback.resume);

  return (
    <PlayButton size={size} isPlaying={isOn} busy={isSlow} onPress={isOn ? playback.pause : play} />
  );
}
