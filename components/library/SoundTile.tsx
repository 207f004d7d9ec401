import type { ReactElement } from 'react';

import { PillButton } from '@/components/ui/PillButton';
import { useApp } from '@/hooks/useApp';
import { useTap } from '@/hooks/useTap';
import type { LibrarySound } from '@/stores/library';

export function SoundTile({ sound }: { sound: LibrarySound }): ReactElement {
  const { playback } = useApp().services;
  const play = useTap((tap) => playback.playSound(tap, sound.ref));
  return <PillButton variant="glass" icon={sound.icon} label={sound.name} onPress={play} />;
}
