import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import {name as appName} from '../../app.json';

const resolvePath = filePath => path.join(__dirname, '../../ios', filePath);
const readText = filePath => readFileSync(resolvePath(filePath), 'utf8');
const infoPlist = plist.parse(readText('Lendcrate/Info.plist'));
const xcodeProject = readText('Lendcrate.xcodeproj/project.pbxproj');

function readUsageStrings(language) {
  const text = readText(`Lendcrate/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries(
    Array.from(text.matchAll(/^"(\w+)" = "(.+)";$/gm), match => match.slice(1)),
  );
}

it('explains each permission in English and Japanese', () => {
  const usageKeys = Object.keys(infoPlist).filter(key =>
    key.endsWith('UsageDescription'),
  );
  expect(usageKeys).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(infoPlist).toMatchObject({
    ...readUsageStrings('en'),
    CFBundleLocalizations: ['en', 'ja'],
  });
  for (const language of infoPlist.CFBundleLocalizations) {
    expect(Object.keys(readUsageStrings(language))).toEqual(usageKeys);
    expect(xcodeProject).toContain(
      `Lendcrate/${language}.lproj/InfoPlist.strings`,
    );
  }
});

it('registers the font files of the icon package', () => {
  expect(infoPlist.UIAppFonts).toEqual(
    readdirSync(
      resolvePath(
        '../node_modules/@react-native-vector-icons/material-icons/fonts',
      ),
    ),
  );
});

it('starts the registered component and passes lendcrate links to Linking', () => {
  const appDelegate = readText('Lendcrate/AppDelegate.swift');
  expect(infoPlist.CFBundleURLTypes).toMatchObject([
    {CFBundleURLSchemes: ['lendcrate']},
  ]);
  expect(appDelegate).toContain(`withModuleName: "${appName}"`);
  expect(appDelegate).toContain('RCTLinkingManager.application(app, open: url');
});

it('allows cleartext traffic to the local network in Debug only', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  const scripts = xcodeProject
    .match(/(?<=shellScript = )".*NSAppTransportSecurity.*"/g)
    .map(quotedScript => JSON.parse(quotedScript));
  expect(scripts).toEqual([
    expect.stringMatching(
      /^if \[ "\$CONFIGURATION" = Debug \]; then\n.*NSAllowsLocalNetworking -bool YES.*\nfi\n$/,
    ),
  ]);
});

it('targets the iOS version that the barcode scanner requires', () => {
  expect(
    new Set(xcodeProject.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g)),
  ).toEqual(new Set(['15.5']));
  expect(readText('Podfile')).toContain("platform :ios, '15.5'");
});

it('defines every object that the Xcode project references', () => {
  const definedIds = xcodeProject.match(/(?<=^\t\t)[0-9A-F]{24}/gm);
  expect(new Set(xcodeProject.match(/\b[0-9A-F]{24}\b/g))).toEqual(
    new Set(definedIds),
  );
});

it('has a 1024-pixel app icon without an alpha channel', () => {
  const png = readFileSync(
    resolvePath('Lendcrate/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );
  const header = {
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png[25],
  };
  // PNG colour type 2 is RGB.
  expect(header).toEqual({width: 1024, height: 1024, colorType: 2});
});
