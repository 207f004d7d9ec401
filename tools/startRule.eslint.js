// Enforces the start rule in docs/what-starts-sound.md.

/** The only modules that may construct a `Tap`. */
const TAP_SOURCES = [
  'hooks/useTap.ts',
  'services/playback/systemEvents.ts',
  'services/reminders/notificationTaps.ts',
];

/** The only components that may call `useTap`. */
const PLAY_CONTROLS = [
  'components/library/SoundTile.tsx',
  'components/mixes/MixCard.tsx',
  'components/own/MissingLinksSheet.tsx',
  'components/own/PreviewPlayer.tsx',
  'components/player/MainPlayButton.tsx',
  'components/timer/SleepTimerSheet.tsx',
];

const TAP_CLASS = {
  regex: '/Tap(\\.ts)?$',
  message: 'Only the modules in TAP_SOURCES may import Tap as a value.',
};
const TAP_HOOK = {
  regex: '/useTap(\\.ts)?$',
  message: 'Only the components in PLAY_CONTROLS may import useTap.',
};
const AUDIO_LIBRARIES = {
  regex: '^(react-native-audio-api|expo-audio)(/|$)',
  message: 'Only platform/ may import an audio library.',
};
const AUDIO_GLOBALS = ['Audio', 'AudioContext'].map((name) => ({
  name,
  message: 'Only platform/ may open an audio output.',
}));

function restrictImports(...patterns) {
  const options = patterns.map((pattern) => ({
    ...pattern,
    allowTypeImports: true,
    caseSensitive: true,
  }));
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns: options }] };
}

// A later entry replaces the import restrictions of an earlier one for the files that it matches.
module.exports = [
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'tools/**'],
    rules: {
      ...restrictImports(TAP_CLASS, TAP_HOOK, AUDIO_LIBRARIES),
      'no-restricted-globals': ['error', { globals: AUDIO_GLOBALS, checkGlobalObject: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector: ':matches(TSAsExpression, TSTypeAssertion)[typeAnnotation.typeName.name="Tap"]',
          message: 'A type assertion to Tap bypasses the tap gate.',
        },
      ],
    },
  },
  { files: TAP_SOURCES, rules: restrictImports(TAP_HOOK, AUDIO_LIBRARIES) },
  { files: PLAY_CONTROLS, rules: restrictImports(TAP_CLASS, AUDIO_LIBRARIES) },
  {
    files: ['platform/**/*.{ts,tsx}'],
    rules: { ...restrictImports(TAP_CLASS, TAP_HOOK), 'no-restricted-globals': 'off' },
  },
];
