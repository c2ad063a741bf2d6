const nativeLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-clipboard/clipboard',
    '@react-native-documents/picker',
    '@wuba/react-native-echarts',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-share',
    'react-native-vision-camera*',
    'react-native-webview',
    '**/platform/native/**',
  ],
  message: 'Native-only code is imported by src/platform/native/ and index.js.',
};
const webAdapters = {
  group: ['**/platform/web/**'],
  message: 'Web adapters are imported by web/ only.',
};
const toolingCode = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Production code must not import dev/, test/ or bench/.',
};
const serverCode = {
  group: ['**/server/src/**', '@lendcrate/server'],
  message: 'Only dev/, test/ and bench/ may import server code.',
};
const appCode = {
  group: ['**/../src/**', 'react', 'react-native'],
  message: 'Server and domain code must not import app code.',
};
const appServices = {
  group: ['**/services/**'],
  allowTypeImports: true,
  message: 'Screens and components reach services through hooks.',
};
const foreignQueries = {
  group: ['../*/*queries', '../*/*Queries'],
  allowTypeImports: true,
  message: 'A module uses another module through its service.',
};
const ioLibraries = {
  group: ['node:*', 'pg', 'drizzle-orm', 'express', 'axios'],
  message: 'The domain package performs no I/O.',
};

const testFiles = ['**/*.test.*', 'test/**', '__tests__/**'];

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: testFiles,
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
  };
}

const appRestrictions = [toolingCode, serverCode];
const sharedAppRestrictions = [
  ...appRestrictions,
  nativeLibraries,
  webAdapters,
];

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: ['dist/', 'android/', 'ios/', 'test-results/', '!.*.js'],
  rules: {'no-void': ['error', {allowAsStatement: true}]},
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'no-undef': 'off'},
    },
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      excludedFiles: testFiles,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      // Neither React nor Jest runs here.
      files: ['server/**', 'packages/**', 'test/**', 'dev/**'],
      rules: {'jest/valid-expect': 'off', 'react-hooks/rules-of-hooks': 'off'},
    },
    restrictImports(['App.tsx', 'src/**/*.ts?(x)'], sharedAppRestrictions),
    restrictImports(
      ['src/screens/**', 'src/components/**'],
      [...sharedAppRestrictions, appServices],
    ),
    restrictImports(
      ['src/platform/native/**'],
      [...appRestrictions, webAdapters],
    ),
    restrictImports(
      ['src/platform/web/**', 'web/**/*.ts?(x)'],
      [...appRestrictions, nativeLibraries],
    ),
    restrictImports(
      ['server/src/**/*.ts'],
      [toolingCode, appCode, foreignQueries],
    ),
    restrictImports(
      ['packages/domain/src/**/*.ts'],
      [toolingCode, serverCode, appCode, ioLibraries],
    ),
  ],
};
