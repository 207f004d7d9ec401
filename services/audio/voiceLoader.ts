import type { AudioOutput } from '@/ports/audioOutput';
import type { Chance } from '@/ports/chance';
import { soundKey } from '@/rules/soundKey';
import type { LayerWithSound } from '@/stores/library';
import type { Gap } from '@/types/sound';

import { createBundledLoader } from './voices/bundledVoice';
import { createOwnVoiceLoader } from './voices/ownVoice';
import type { Voice } from './voices/voice';

function spacingOf({ layer, sound }: LayerWithSound): Gap | null {
  const isSpaced = layer.mode === 'spaced' && sound.isShort;
  return isSpaced ? { minSec: layer.spacingMinSec, maxSec: layer.spacingMaxSec } : null;
}

/** Equal for layers that differ only in volume and place, which need no new voice. */
export function voiceKey(part: LayerWithSound): string {
  const { sound } = part;
  const trim = sound.kind === 'own' && [sound.record.trimStartSec, sound.record.trimEndSec];
  return JSON.stringify([soundKey(sound.ref), spacingOf(part), trim]);
}

export interface VoiceLoader {
  /** Resolves null if the sound cannot be read. Each voice can begin once. */
  loadVoice(part: LayerWithSound): Promise<Voice | null>;
  /** Begins loading for a tap that may follow. Only the latest is kept: this is the whole cache. */
  warm(part: LayerWithSound): void;
}

export function createVoiceLoader(output: AudioOutput, chance: Chance): VoiceLoader {
  const loadBundled = createBundledLoader(output.decode, chance.fraction);
  const loadOwnVoice = createOwnVoiceLoader(output, chance);
  let warmed: { key: string; voice: Promise<Voice | null> } | null = null;

  async function loadVoice(part: LayerWithSound): Promise<Voice | null> {
    // A preloaded voice has no position listener.
    if (warmed?.key === voiceKey(part) && !part.onPosition) {
      const { voice } = warmed;
      warmed = null;
      return voice;
    }
    const { sound, onPosition } = part;
    const loading =
      sound.kind === 'own'
        ? loadOwnVoice(sound.record, spacingOf(part), onPosition)
        : loadBundled(sound.record, spacingOf(part));
    return loading.catch((error: unknown) => {
      console.warn(error);
      return null;
    });
  }

  return {
    loadVoice,
    warm(part) {
      warmed = { key: voiceKey(part), voice: loadVoice(part) };
    },
  };
}
