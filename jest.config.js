// These packages publish untranspiled or ESM-only code.
const transformedPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@rneui',
  '@notifee',
  '@wuba',
  'echarts',
  'zrender',
  'temporal-',
  'uuid',
];

/** Every test runs as both platforms, except `*.ios.test.*` and `*.android.test.*`. */
function createProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transform: {
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `node_modules/(?!${transformedPackages.join('|')})`,
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios', 'android'), createProject('android', 'ios')],
  // One per project, since each has its own transform cache. The default on two cores is 1.
  maxWorkers: 2,
  // With an empty cache, a lazy screen is transformed while its test runs.
  testTimeout: 240_000,
};
