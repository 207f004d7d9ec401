import * as parser from '@typescript-eslint/parser';
import plugin from '@typescript-eslint/eslint-plugin';
import { Linter } from 'eslint';

import startRule from '@/tools/startRule.eslint';

const CONFIG = [
  {
    languageOptions: { parser, globals: { window: 'readonly' } },
    plugins: { '@typescript-eslint': plugin },
  },
  ...startRule,
];
const TAP_IMPORT = "import { Tap } from '@/services/tap/Tap';";
const HOOK_IMPORT = "import { useTap } from '@/hooks/useTap';";
const LIBRARY_IMPORT = "import { AudioContext } from 'react-native-audio-api';";

const getLintMessages = (filename, code) =>
  new Linter().verify(code, CONFIG, filename).map(({ message }) => message);

test.each([
  ['services/sync/sync.ts', TAP_IMPORT, 'TAP_SOURCES'],
  ['services/tap/gate.ts', "export { Tap } from './Tap';", 'TAP_SOURCES'],
  ['components/library/SoundTile.tsx', TAP_IMPORT, 'TAP_SOURCES'],
  ['platform/device.ts', TAP_IMPORT, 'TAP_SOURCES'],
  ['components/unlock/UnlockSheet.tsx', HOOK_IMPORT, 'PLAY_CONTROLS'],
  ['hooks/usePlayer.ts', 'play({} as unknown as Tap);', 'type assertion'],
  ['services/audio/engine.ts', LIBRARY_IMPORT, 'audio library'],
  ['app/_layout.tsx', "import { createAudioPlayer } from 'expo-audio';", 'audio library'],
  ['hooks/usePlayer.ts', 'new AudioContext();', 'audio output'],
  ['hooks/usePlayer.ts', 'new window.Audio(url);', 'audio output'],
])('rejects in %s: %s', (filename, code, expectedMessage) => {
  expect(getLintMessages(filename, code)).toEqual([expect.stringContaining(expectedMessage)]);
});

test.each([
  ['hooks/useTap.ts', TAP_IMPORT],
  ['services/sync/sync.ts', "import type { Tap } from '@/services/tap/Tap';"],
  ['components/library/SoundTile.tsx', HOOK_IMPORT],
  ['platform/audio/phoneStage.ts', LIBRARY_IMPORT],
])('allows in %s: %s', (filename, code) => {
  expect(getLintMessages(filename, code)).toEqual([]);
});
