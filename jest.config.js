const BOTH_PLATFORM_DIRECTORIES = ['acceptance', 'native'];
const IOS_DIRECTORIES = [...BOTH_PLATFORM_DIRECTORIES, 'components', 'context', 'hooks', 'navigation', 'screens'];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // A global lookup inside Jest's sandbox is slow, and the math modules make millions of them.
  sandboxInjectedGlobals: ['Array', 'BigInt', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
  // The same font rule as in metro.config.js.
  moduleNameMapper: { '^#default-font/(.*)$': '@mathjax/mathjax-tex-font/js/$1' },
};

/** Tests of pure modules run in plain Node, without the React Native preset. */
const unitProject = {
  ...sharedOptions,
  displayName: 'unit',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: [...IOS_DIRECTORIES, 'e2e'].map((directory) => `<rootDir>/test/${directory}/`),
  transform: { '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }] },
};

function createPlatformProject(platform, directories) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeModules.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which doubles the time on two cores.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/support/SweepFirstSequencer.js',
  projects: [
    unitProject,
    createPlatformProject('ios', IOS_DIRECTORIES),
    createPlatformProject('android', BOTH_PLATFORM_DIRECTORIES),
  ],
};
