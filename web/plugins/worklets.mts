import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

/** Runs the worklets Babel plugin, as Metro does. Without it gesture callbacks never fire. */
export function compileWorklets(): Plugin {
  return {
    name: 'lendcrate:worklets',
    transform: {
      filter: {
        id: /node_modules\/react-native-(gesture-handler|reanimated|worklets|zoom-toolkit)\/.*\.js$/,
        code: /worklet|useAnimated|useDerivedValue|Gesture|with(Timing|Spring|Decay)/,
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
