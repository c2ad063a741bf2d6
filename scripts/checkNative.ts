// Runs the steps of a native build that need no Apple or Android SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {runInNewContext} from 'node:vm';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const HERMES_COMPILERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
const FORBIDDEN_SOURCE_PATTERN =
  /^(web|server|dev|test|__tests__|bench|src\/platform\/web|node_modules\/(react-dom|react-native-web|barcode-detector|zxing-wasm))\//;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lendcrate-native-'));

function resolveModulePath(...segments: string[]): string {
  return path.join(PROJECT_ROOT, 'node_modules', ...segments);
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Returns the standard output of a script in the react-native package. */
function runReactNativeScript(scriptPath: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [resolveModulePath('react-native', scriptPath), ...args],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
    },
  );
}

function buildBundle(entryFile: string, platform: Platform): string {
  const bundlePath = path.join(
    outputDirectory,
    `${path.parse(entryFile).name}.${platform}.js`,
  );
  runReactNativeScript('cli.js', [
    'bundle',
    '--dev=false',
    // Release builds leave minification to the Hermes compiler.
    '--minify=false',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(outputDirectory, 'assets', platform)}`,
  ]);
  return bundlePath;
}

function checkBundleSources(bundlePath: string): string {
  const {sources} = readJson<{sources: string[]}>(`${bundlePath}.map`);
  const forbiddenSources = sources
    .map(source =>
      path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
    )
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert(
    forbiddenSources.length === 0,
    `The bundle includes non-phone modules: ${forbiddenSources.join(', ')}`,
  );
  return `${sources.length} modules`;
}

function compileBytecode(bundlePath: string): string {
  const host = `${process.platform}-${process.arch}`;
  const compiler = HERMES_COMPILERS[host];
  if (!compiler) {
    return `SKIPPED, because hermes-compiler has no binary for ${host}`;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(resolveModulePath('hermes-compiler/hermesc', compiler), [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return `${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`;
}

function listDependencyNames(): string[] {
  return Object.keys(
    readJson<{dependencies: object}>(path.join(PROJECT_ROOT, 'package.json'))
      .dependencies,
  );
}

function checkAutolinking(): string {
  const {project, dependencies} = JSON.parse(
    runReactNativeScript('cli.js', ['config']),
  );
  const nativeNames = listDependencyNames().filter(
    name =>
      name !== 'react-native' &&
      readdirSync(resolveModulePath(name)).some(fileName =>
        fileName.endsWith('.podspec'),
      ),
  );
  for (const platform of PLATFORMS) {
    assert(project[platform], `The CLI found no ${platform} project`);
    for (const name of nativeNames) {
      assert(
        dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
  return `${nativeNames.length} libraries`;
}

function checkCodegen(platform: Platform): string {
  const codegenDirectory = path.join(outputDirectory, 'codegen', platform);
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
    '--forceOutputPath',
  ]);
  assert(
    existsSync(codegenDirectory),
    `Codegen wrote no output for ${platform}`,
  );
  const generatedPaths = readdirSync(codegenDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  const specNames = listDependencyNames().flatMap(
    name =>
      readJson<{codegenConfig?: {name: string}}>(
        resolveModulePath(name, 'package.json'),
      ).codegenConfig?.name ?? [],
  );
  for (const specName of specNames) {
    assert(
      generatedPaths.some(filePath => filePath.includes(specName)),
      `Codegen omitted ${specName} on ${platform}`,
    );
  }
  return `${specNames.length} specs`;
}

/** Jest resolves packages differently from Metro, so only running a bundle shows that ECharts loads. */
function checkChartLibrary(): string {
  const globals = {
    self: {},
    navigator: {product: 'ReactNative'},
    setTimeout,
    clearTimeout,
    chartSvg: '',
  };
  runInNewContext(
    readFileSync(buildBundle('scripts/chartSmokeTest.ts', 'ios'), 'utf8'),
    globals,
  );
  assert.match(globals.chartSvg, /<svg.*March/s);
  return 'renders from a Metro bundle';
}

try {
  console.log(`Autolinking: ${checkAutolinking()}`);
  for (const platform of PLATFORMS) {
    console.log(`Codegen (${platform}): ${checkCodegen(platform)}`);
    const bundlePath = buildBundle('index.js', platform);
    console.log(`Bundle (${platform}): ${checkBundleSources(bundlePath)}`);
    console.log(
      `Hermes bytecode (${platform}): ${compileBytecode(bundlePath)}`,
    );
  }
  console.log(`ECharts: ${checkChartLibrary()}`);
} finally {
  rmSync(outputDirectory, {recursive: true});
}
