import {readdirSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {build} from 'esbuild';

const sourceDirectory = join(import.meta.dirname, 'src');
const outputDirectory = join(import.meta.dirname, 'dist');
const {dependencies} = JSON.parse(
  readFileSync(join(import.meta.dirname, 'package.json'), 'utf8'),
);
const workerFiles = readdirSync(sourceDirectory, {
  recursive: true,
  encoding: 'utf8',
}).filter(file => file.endsWith('.worker.js'));

rmSync(outputDirectory, {recursive: true, force: true});
await build({
  entryPoints: ['main.ts', 'loadBooks.ts', ...workerFiles].map(file =>
    join(sourceDirectory, file),
  ),
  entryNames: '[name]',
  outdir: outputDirectory,
  bundle: true,
  // The domain package is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(dependencies).filter(
    name => name !== '@lendcrate/domain',
  ),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
});
