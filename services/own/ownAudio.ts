import type { AudioDecoder } from '@/ports/audioOutput';
import type { Speaker } from '@/services/audio/speaker';
import type { Core } from '@/services/core';
import type { DraftEditor } from '@/services/mixer/draftEditor';
import type { Playback } from '@/services/playback/playback';

import { cascadeDeletions } from './cascadeDeletions';
import { createIngester } from './files/ingest';
import { reconcileFiles } from './files/reconcile';
import { createImporter, type Importer } from './importer';
import { createLinkSounds, type LinkSounds } from './linkSounds';
import { createMyAudio, type MyAudio } from './myAudio';
import { createPreview, type Preview } from './preview';
import { createRecordingControl, type RecordingControl } from './recording';

export interface OwnAudio {
  importer: Importer;
  linkSounds: LinkSounds;
  myAudio: MyAudio;
  preview: Preview;
  recording: RecordingControl;
}

interface Dependencies {
  decoder: AudioDecoder;
  draft: DraftEditor;
  playback: Playback;
  speaker: Speaker;
}

export function createOwnAudio(
  core: Core,
  { decoder, draft, playback, speaker }: Dependencies,
): OwnAudio {
  const ingester = createIngester(core.audioDirectory, decoder);
  const myAudio = createMyAudio(core);
  const preview = createPreview(core, { decoder, draft, myAudio, speaker });
  cascadeDeletions(core.stores);
  reconcileFiles(core, speaker);

  return {
    importer: createImporter(core, ingester, preview),
    linkSounds: createLinkSounds(core, ingester, playback, draft),
    myAudio,
    preview,
    recording: createRecordingControl(core, speaker, ingester, preview),
  };
}
