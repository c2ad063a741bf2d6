import {DOMParser} from '@xmldom/xmldom';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {name as appName} from '../../app.json';

const MAIN_DIRECTORY = path.join(__dirname, '../../android/app/src/main');
const readText = filePath =>
  readFileSync(path.join(MAIN_DIRECTORY, filePath), 'utf8');
const manifest = new DOMParser().parseFromString(
  readText('AndroidManifest.xml'),
  'text/xml',
);

function listAttributes(tagName, attributeName) {
  return Array.from(manifest.getElementsByTagName(tagName))
    .filter(element => element.getAttribute('tools:node') !== 'remove')
    .map(element => element.getAttribute(`android:${attributeName}`));
}

it('declares the network, camera and notification permissions, and requires no camera', () => {
  expect(listAttributes('uses-permission', 'name')).toEqual([
    'android.permission.INTERNET',
    'android.permission.CAMERA',
    'android.permission.POST_NOTIFICATIONS',
  ]);
  expect(listAttributes('uses-feature', 'required')).toEqual([
    'false',
    'false',
  ]);
});

it('opens lendcrate links in the running activity', () => {
  expect(listAttributes('data', 'scheme')).toEqual(['lendcrate']);
  expect(listAttributes('category', 'name')).toContain(
    'android.intent.category.BROWSABLE',
  );
  expect(listAttributes('activity', 'launchMode')).toEqual(['singleTask']);
});

it('leaves cleartext traffic to the build type and disables backups', () => {
  expect(listAttributes('application', 'usesCleartextTraffic')).toEqual([
    '${usesCleartextTraffic}',
  ]);
  expect(listAttributes('application', 'allowBackup')).toEqual(['false']);
});

it('starts the registered component with the react-native-screens fragment factory', () => {
  const source = readText('java/app/lendcrate/MainActivity.kt');
  expect(source).toContain(`getMainComponentName(): String = "${appName}"`);
  expect(source).toMatch(/RNScreensFragmentFactory\(\).*super\.onCreate/s);
});

it('keeps a link that arrives before JavaScript has started', () => {
  expect(readText('java/app/lendcrate/MainActivity.kt')).toMatch(
    /fun onNewIntent[^}]*setIntent\(intent\)/,
  );
});

it('reads release signing from the environment and never uses the debug key', () => {
  const buildScript = readText('../../build.gradle');
  expect(buildScript).toMatch(/storePassword System\.getenv/);
  expect(buildScript).toMatch(/keyPassword System\.getenv/);
  expect(buildScript).not.toContain('signingConfigs.debug');
});

it('defines every resource that the XML files and the reminders reference', () => {
  const resourcePaths = readdirSync(path.join(MAIN_DIRECTORY, 'res'), {
    recursive: true,
  }).map(filePath => path.join('res', filePath));
  const xmlText = ['AndroidManifest.xml', ...resourcePaths]
    .filter(filePath => filePath.endsWith('.xml'))
    .map(readText)
    .join('');
  const definedResources = [
    ...resourcePaths.map(filePath => {
      const {dir, name} = path.parse(filePath);
      return `@${path.basename(dir).split('-')[0]}/${name}`;
    }),
    ...Array.from(
      xmlText.matchAll(/<(color|string|style) name="(\w+)"/g),
      ([, type, name]) => `@${type}/${name}`,
    ),
  ];
  // AppCompat defines the abc_ resources.
  const referencedResources = xmlText.match(/@[a-z]+\/(?!abc_)\w+/g);

  expect(definedResources).toEqual(
    expect.arrayContaining([
      ...referencedResources,
      '@drawable/ic_notification',
    ]),
  );
});
