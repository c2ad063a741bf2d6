const preset = 'module:@react-native/babel-preset';

// Testing Library registers Jest hooks when it loads, which is an error inside a test.
const isLazyImport = moduleName => !moduleName.startsWith('@testing-library/');

module.exports = {
  presets: [preset],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    test: {
      // Like Metro's inline requires: a module is transformed and loaded at its first use.
      presets: [[preset, {lazyImportExportTransform: isLazyImport}]],
      // Jest runs CommonJS modules, which cannot use a native import().
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  },
};
