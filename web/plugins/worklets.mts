import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

/**
 * Runs the worklets Babel plugin over the libraries that call Reanimated's hooks.
 * Without it those hooks have no dependencies and never update.
 */
export function compileWorklets(): Plugin {
  return {
    name: 'lendcrate:worklets',
    transform: {
      filter: {
        id: /node_modules\/react-native-(gesture-handler|zoom-toolkit)\/.*\.js$/,
        code: /['"]worklet['"]|react-native-reanimated/,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          parserOpts: {plugins: ['jsx']},
          plugins: [
            [
              'react-native-worklets/plugin',
              {omitNativeOnlyData: true, substituteWebPlatformChecks: true},
            ],
          ],
        });
        return {code: result?.code ?? code, map: null};
      },
    },
  };
}
