import type { GraphNode } from '@/ports/audioGraph';
import type { Stage } from '@/ports/audioOutput';
import type { LayerWithSound } from '@/stores/library';
import type { Seconds } from '@/types/units';

import { createLayerStrip, type LayerStrip } from './layerStrip';
import { voiceKey, type VoiceLoader } from './voiceLoader';
import type { Sounding } from './voices/voice';

export interface LayerRack extends Sounding {
  /** Brings in, moves and takes out layers to match. One that stays is never restarted. */
  setLayers(parts: LayerWithSound[], load: VoiceLoader['loadVoice']): void;
  /** A failed layer is not loaded again by `setLayers` until this is called. */
  removeFailedLayers(): void;
  /** Whether any layer is playing or still loading. */
  hasPlayableLayer(): boolean;
}

export type OnLayerFailure = (part: LayerWithSound) => void;

interface Slot {
  part: LayerWithSound;
  /** Null while it loads, and after it failed. */
  strip: LayerStrip | null;
  hasFailed: boolean;
}

/** The layers that are playing into `node`. */
export function createLayerRack(
  stage: Stage,
  node: GraphNode,
  onLayerFailure: OnLayerFailure,
): LayerRack {
  const slots = new Map<string, Slot>();
  const silentAt = new Map<LayerStrip, Seconds>();

  function retire(slot: Slot): void {
    if (slot.strip) silentAt.set(slot.strip, slot.strip.leave());
    slot.strip = null;
  }

  function markFailed(slot: Slot): void {
    retire(slot);
    slot.hasFailed = true;
    onLayerFailure(slot.part);
  }

  async function bringIn(key: string, slot: Slot, load: VoiceLoader['loadVoice']): Promise<void> {
    slots.set(key, slot);
    const voice = await load(slot.part);
    if (slots.get(key) !== slot) return;
    const onFailure = (): void => markFailed(slot);
    if (voice) slot.strip = createLayerStrip(stage, voice, slot.part.layer, { node, onFailure });
    else onFailure();
  }

  function disposeSilentBy(time: Seconds): void {
    for (const [strip, at] of silentAt) {
      if (at > time) continue;
      strip.dispose();
      silentAt.delete(strip);
    }
  }

  return {
    setLayers(parts, load) {
      const wanted = new Map(parts.map((part) => [voiceKey(part), part]));
      for (const [key, slot] of slots) {
        if (wanted.has(key)) continue;
        retire(slot);
        slots.delete(key);
      }
      for (const [key, part] of wanted) {
        const slot = slots.get(key);
        if (slot) {
          slot.part = part;
          slot.strip?.place(part.layer);
        } else {
          void bringIn(key, { part, strip: null, hasFailed: false }, load);
        }
      }
    },
    removeFailedLayers() {
      for (const [key, slot] of slots) if (slot.hasFailed) slots.delete(key);
    },
    hasPlayableLayer: () => [...slots.values()].some((slot) => !slot.hasFailed),
    advance() {
      for (const { strip } of slots.values()) strip?.advance();
      if (silentAt.size > 0) disposeSilentBy(stage.graph.currentTime);
    },
    dispose() {
      for (const { strip } of slots.values()) strip?.dispose();
      slots.clear();
      disposeSilentBy(Infinity);
    },
  };
}
