import {join} from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {precompressFiles} from './plugins/precompression.mts';
import {provideIconFont} from './plugins/iconFont.mts';
import {buildInstallableApp} from './plugins/installableApp.mts';
import {compileWorklets} from './plugins/worklets.mts';

const baseExtensions = ['.mjs', '.js', '.ts', '.tsx', '.jsx'];
const extensions = [
  ...baseExtensions.map(extension => `.web${extension}`),
  ...baseExtensions,
  '.json',
];
// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({command}) => {
  const define = {global: 'globalThis', __DEV__: String(command === 'serve')};
  return {
    root: import.meta.dirname,
    base: '/app/',
    define,
    resolve: {
      extensions,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    plugins: [
      react(),
      compileWorklets(),
      provideIconFont(join(import.meta.dirname, '../src')),
      buildInstallableApp(),
      precompressFiles(),
    ],
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: {extensions},
        transform: {define},
        plugins: [compileWorklets()],
      },
    },
    build: {
      rolldownOptions: {
        moduleTypes,
        // React Native Elements does not declare that its unused components can be dropped.
        treeshake: {
          moduleSideEffects: [{test: /@rneui\//, sideEffects: false}],
        },
      },
      // test/browser/firstVisit.spec.ts limits the transferred size instead.
      chunkSizeWarningLimit: 1500,
      reportCompressedSize: false,
    },
  };
});
