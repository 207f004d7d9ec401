const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@audio',
  '@shopify',
  'nanoevents',
  'standard-navigation',
  'uuid',
];

const SWC_OPTIONS = { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } };

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
};

const inNode = (displayName, folders) => ({
  ...shared,
  displayName,
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  // These tests load no React Native code, so they can skip its slow Babel preset.
  transform: { '\\.[jt]sx?$': ['@swc/jest', SWC_OPTIONS] },
  // Sample loops call Math millions of times, and a sandbox global is slow to look up.
  sandboxInjectedGlobals: ['Math'],
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.ts`),
});

const onPhone = (os, otherOs) => ({
  ...shared,
  displayName: os,
  preset: `jest-expo/${os}`,
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/test/{screens,platform}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [`\\.${otherOs}\\.test\\.`],
});

module.exports = {
  maxWorkers: '100%',
  // With a cold cache, a file's first test also transforms every route that it renders.
  testTimeout: 180_000,
  projects: [
    inNode('logic', ['rules', 'stores', 'services', 'audio', 'sounds', 'project']),
    onPhone('ios', 'android'),
    onPhone('android', 'ios'),
    inNode('soak', ['soak']),
  ],
};
