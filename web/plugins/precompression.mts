import {constants} from 'node:zlib';
import type {PluginOption} from 'vite';
import {compression, defineAlgorithm} from 'vite-plugin-compression2';

const BROTLI_QUALITY = 9;

/** Writes a .br and a .gz file next to each compressible file. */
export function precompressFiles(): PluginOption {
  return compression({
    include: /\.(html|css|js|svg|wasm)$/,
    algorithms: [
      defineAlgorithm('brotliCompress', {
        params: {[constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY},
      }),
      'gzip',
    ],
  });
}
