const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@audio',
  'nanoevents',
  'standard-navigation',
  'uuid',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
};

const inNode = (displayName, folders) => ({
  ...shared,
  displayName,
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  // Sample loops call Math millions of times, and a sandbox global is slow to look up.
  sandboxInjectedGlobals: ['Math'],
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.ts`),
});

const onPhone = (os, otherOs) => ({
  ...shared,
  displayName: os,
  preset: `jest-expo/${os}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/test/{screens,platform}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [`\\.${otherOs}\\.test\\.`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    inNode('logic', ['rules', 'stores', 'services', 'audio', 'sounds', 'project']),
    onPhone('ios', 'android'),
    onPhone('android', 'ios'),
    inNode('soak', ['soak']),
  ],
};
