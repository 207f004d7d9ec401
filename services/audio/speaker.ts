import { createNanoEvents, type Emitter } from 'nanoevents';

import type { AudioOutput } from '@/ports/audioOutput';
import type { Core } from '@/services/core';
import { TAP_LIFE_MS, type TapGate } from '@/services/tap/gate';
import type { Tap } from '@/services/tap/Tap';
import type { LayerWithSound } from '@/stores/library';
import type { Channel, PauseReason } from '@/types/playback';

import { type Engine, openEngine } from './engine';
import { createVoiceLoader, type VoiceLoader } from './voiceLoader';

/** The sound has already gone, or would come out of the wrong speaker, so it gets no ramp. */
const ABRUPT: PauseReason[] = ['interrupted', 'unplugged', 'outputLost'];

interface SpeakerEvents {
  beat(): void;
  stop(reason: PauseReason): void;
  /** Nothing sounds or is about to, and the output has closed. */
  idle(): void;
}

/** The only holder of the audio output. */
export interface Speaker {
  events: Emitter<SpeakerEvents>;
  /** The one function that starts sound. It calls `onStart` as the sound begins, if it does. */
  startPlayback(
    tap: Tap,
    channel: Channel,
    parts: LayerWithSound[],
    onStart?: () => void,
  ): Promise<void>;
  /** Changes what a channel plays, if it is playing. */
  updateLayers(channel: Channel, parts: LayerWithSound[]): void;
  /** Stops all sound, and voids every tap so far. */
  stop(reason: PauseReason): void;
  /** Resolves once the output can play every kind of sound. On a phone, streams need the UI. */
  waitForOutput(): Promise<void>;
  setFade: Engine['setFade'];
  warm: VoiceLoader['warm'];
}

export function createSpeaker(core: Core, output: AudioOutput, gate: TapGate): Speaker {
  const { audioSession, clock, say, t } = core;
  const { master, playback } = core.stores;
  const events = createNanoEvents<SpeakerEvents>();
  const voices = createVoiceLoader(output, core.chance);
  let engine: Engine | null = null;
  let closing: Engine | null = null;
  let waitingTap: Tap | null = null;

  master.subscribe(({ volume }) => engine?.setVolume(volume));

  function tellIfIdle(): void {
    if (!engine && !closing && !waitingTap) events.emit('idle');
  }

  function silence(reason: PauseReason): void {
    const { sounding, pauseReason } = playback.getState();
    if (engine) [closing, engine] = [engine, null];
    if (sounding && !ABRUPT.includes(reason)) closing?.windDown();
    else void closing?.close();
    playback.setState({ sounding: null, pauseReason: sounding === 'main' ? reason : pauseReason });
  }

  function stop(reason: PauseReason): void {
    gate.voidTaps();
    waitingTap = null;
    silence(reason);
    playback.setState({ starting: null });
    events.emit('stop', reason);
    tellIfIdle();
  }

  function stopIfUnplayable(): void {
    if (engine && !engine.hasPlayableLayer()) stop('unplayable');
  }

  function sayUnreadable({ sound }: LayerWithSound): void {
    say(t('player.unreadable', { name: sound.name }));
  }

  /** Opens the output while the sound still loads, since both take a moment. */
  async function readyEngine(tap: Tap): Promise<Engine | null> {
    if (engine) return engine;
    await closing?.close();
    if (!(await audioSession.claim())) say(t('player.audioRefused'));
    else if (tap.isFresh()) {
      engine = openEngine(output, clock, master.getState().volume, {
        onBeat: () => events.emit('beat'),
        onLost: () => stop('outputLost'),
        onLayerFailure(part) {
          sayUnreadable(part);
          stopIfUnplayable();
        },
        onClosed() {
          closing = null;
          tellIfIdle();
        },
      });
    }
    return engine;
  }

  function endWait(tap: Tap): void {
    if (waitingTap !== tap) return;
    waitingTap = null;
    playback.setState({ starting: null });
    if (!playback.getState().sounding) silence('unplayable');
    tellIfIdle();
  }

  // A new tap voids `waitingTap`. `endWait` is deferred, so that it does nothing if the new tap
  // calls `startPlayback`, which reuses the open engine.
  gate.onTap(() => {
    const voidedTap = waitingTap;
    if (voidedTap) void Promise.resolve().then(() => endWait(voidedTap));
  });

  return {
    events,
    stop,
    warm: voices.warm,
    waitForOutput: async () => output.waitForStreamHost?.(),
    setFade: (countdown) => engine?.setFade(countdown),

    async startPlayback(tap, channel, parts, onStart) {
      if (!tap.spend()) return;
      waitingTap = tap;
      const { sounding } = playback.getState();
      if (sounding && sounding !== channel) silence('preview');
      playback.setState({ starting: channel });
      const cancelTimeout = clock.after(TAP_LIFE_MS, () => {
        if (waitingTap === tap) say(t('player.tooSlow'));
        endWait(tap);
      });

      try {
        const [opened, ...loaded] = await Promise.all([
          readyEngine(tap),
          ...parts.map(voices.loadVoice),
        ]);
        if (!opened || waitingTap !== tap || !tap.isFresh()) return;
        if (!loaded.some(Boolean)) return sayUnreadable(parts[0]);
        opened.removeFailedLayers();
        opened.setLayers(parts, async (part) => loaded[parts.indexOf(part)]);
        onStart?.();
        playback.setState({ sounding: channel, starting: null });
      } catch (error) {
        console.warn(error);
        say(t('player.audioRefused'));
      } finally {
        cancelTimeout();
        endWait(tap);
      }
    },

    updateLayers(channel, parts) {
      if (playback.getState().sounding !== channel) return;
      engine?.setLayers(parts, voices.loadVoice);
      if (parts.length === 0) stop('emptied');
      else stopIfUnplayable();
    },
  };
}
