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

const FLOW_PARSER = { syntax: 'flow', jsx: true, components: true, enums: true };

// SWC replaces the presets' Babel, which needs minutes for React Native on a cold cache.
function createSwcTransformer({ parser, transform } = {}) {
  const jsc = {
    parser,
    target: 'es2022',
    transform: { react: { runtime: 'automatic' }, ...transform },
  };
  return ['@swc/jest', { jsc, sourceMaps: true }];
}

function createPhoneTransform(os) {
  // React Native and Expo rely on these two behaviors of babel-preset-expo.
  const transform = {
    useDefineForClassFields: false,
    optimizer: { globals: { envs: { EXPO_OS: JSON.stringify(os) } } },
  };
  return {
    '\\.jsx?$': createSwcTransformer({ parser: FLOW_PARSER, transform }),
    '\\.tsx?$': createSwcTransformer({ transform }),
  };
}

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
};

const createNodeProject = (displayName, directories) => ({
  ...shared,
  displayName,
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  transform: { '\\.[jt]sx?$': createSwcTransformer() },
  // Sample loops call Math millions of times, and a sandbox global is slow to look up.
  sandboxInjectedGlobals: ['Math'],
  testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
});

const createPhoneProject = (os, otherOs) => ({
  ...shared,
  displayName: os,
  preset: `jest-expo/${os}`,
  transform: createPhoneTransform(os),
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
    createNodeProject('logic', ['rules', 'stores', 'services', 'audio', 'sounds', 'project']),
    createPhoneProject('ios', 'android'),
    createPhoneProject('android', 'ios'),
    createNodeProject('soak', ['soak']),
  ],
};
