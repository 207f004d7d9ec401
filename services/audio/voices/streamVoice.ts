import { BEAT_SEC, type OwnFile } from '@/ports/audioOutput';
import type { Chance } from '@/ports/chance';
import { between } from '@/rules/numbers';
import type { Gap } from '@/types/sound';
import type { Seconds } from '@/types/units';
import type { Trim } from '@/types/userSound';

import { createStreamPlayer } from './streamPlayer';
import type { Voice } from './voice';

/** The longest delay from `startPlayback` to output. The gain stays 0 until then. */
const START_LATENCY_SEC: Seconds = 0.06;
const EDGE_FADE_SEC: Seconds = 0.04;
/** Iterations start only on beats, so a crossfade lasts up to `BEAT_SEC` longer than this. */
const MIN_CROSSFADE_SEC: Seconds = 0.5;

interface StreamVoiceOptions extends OwnFile, Trim {
  spacing: Gap | null;
  onElapsed(elapsedSec: Seconds): void;
}

/** Repeats the trimmed range of a long file. Two players alternate, so neither seeks audibly. */
export function createStreamVoice(options: StreamVoiceOptions, chance: Chance): Voice {
  const { localPath, spacing, trimStartSec, trimEndSec, onElapsed } = options;

  /** The offset from an iteration's end to the earliest beat that may start the next. */
  function pickRestartOffset(): Seconds {
    if (!spacing) return -MIN_CROSSFADE_SEC - BEAT_SEC;
    return Math.max(0, between(spacing.minSec, spacing.maxSec, chance.fraction()) - BEAT_SEC / 2);
  }

  return (stage, outlet) => {
    let iteration = { startTime: -Infinity, endTime: -Infinity, restartTime: -Infinity };
    let isStopped = false;

    function onFailure(): void {
      if (isStopped) return;
      isStopped = true;
      outlet.onFailure();
    }

    const request = { localPath, startSec: trimStartSec, onReady: updatePlayers, onFailure };
    const players = [
      createStreamPlayer(stage, request, outlet.node),
      createStreamPlayer(stage, request, outlet.node),
    ];

    function startIteration(now: Seconds): void {
      const nextPlayer = players.find((player) => player.isReady());
      if (!nextPlayer) return;
      const start = now + START_LATENCY_SEC;
      const crossfade = { start, end: Math.max(iteration.endTime, start + EDGE_FADE_SEC) };
      const endTime = now + trimEndSec - trimStartSec;
      for (const player of players) player.rescheduleFadeOut(crossfade);
      nextPlayer.playIteration(crossfade, { start: endTime - EDGE_FADE_SEC, end: endTime });
      iteration = { startTime: now, endTime, restartTime: endTime + pickRestartOffset() };
    }

    function updatePlayers(): void {
      if (isStopped) return;
      const now = stage.graph.currentTime;
      // Start before resetting: a player that was reset on this beat may still be seeking.
      if (now >= iteration.restartTime) startIteration(now);
      for (const player of players) player.resetFinishedStream();
      if (now < iteration.endTime) onElapsed(now - iteration.startTime);
    }

    return {
      advance: updatePlayers,
      dispose() {
        isStopped = true;
        for (const player of players) player.dispose();
      },
    };
  };
}
