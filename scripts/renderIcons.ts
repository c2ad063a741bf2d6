// Renders every icon from logo/mark.svg. Run with `npx tsx scripts/renderIcons.ts`.
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Lendcrate/Images.xcassets';
const BRAND_COLOR = '#1976d2';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** Lengths are percentages of the icon's side. A null cornerRadius omits the background. */
interface IconStyle {
  markSize: number;
  cornerRadius: number | null;
}

const ROUNDED: IconStyle = {markSize: 70, cornerRadius: 22};
const SQUARE: IconStyle = {markSize: 70, cornerRadius: 0};
const CIRCLE: IconStyle = {markSize: 62, cornerRadius: 50};
// The safe zone of a maskable icon is a circle of 80%; of an adaptive icon, 61%.
const MASKABLE: IconStyle = {markSize: 60, cornerRadius: 0};
const ADAPTIVE_FOREGROUND: IconStyle = {markSize: 44, cornerRadius: null};
const MARK_ONLY: IconStyle = {markSize: 100, cornerRadius: null};

type Icon = [outputPath: string, sizePx: number, style: IconStyle];

const icons: Icon[] = [
  ['src/assets/logo.png', 288, ROUNDED],
  ['web/public/icon-192.png', 192, ROUNDED],
  ['web/public/icon-512.png', 512, ROUNDED],
  ['web/public/icon-maskable-512.png', 512, MASKABLE],
  ['web/public/apple-touch-icon.png', 180, SQUARE],
  [`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, 1024, SQUARE],
  ...[2, 3].map((scale): Icon => [
    `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    120 * scale,
    MARK_ONLY,
  ]),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]): Icon[] => {
    const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const drawable = `${ANDROID_RESOURCES}/drawable-${density}`;
    return [
      [`${mipmap}/ic_launcher.png`, 48 * scale, ROUNDED],
      [`${mipmap}/ic_launcher_round.png`, 48 * scale, CIRCLE],
      [
        `${mipmap}/ic_launcher_foreground.png`,
        108 * scale,
        ADAPTIVE_FOREGROUND,
      ],
      [`${drawable}/ic_notification.png`, 24 * scale, MARK_ONLY],
      [`${drawable}/launch_mark.png`, 120 * scale, MARK_ONLY],
    ];
  }),
];

const markSvg = await readFile(
  path.join(PROJECT_ROOT, 'logo/mark.svg'),
  'utf8',
);

function composeSvg(
  sizePx: number,
  {markSize, cornerRadius}: IconStyle,
): string {
  const offset = (100 - markSize) / 2;
  const bounds = `x="${offset}" y="${offset}" width="${markSize}" height="${markSize}"`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">`,
    cornerRadius === null
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${BRAND_COLOR}"/>`,
    markSvg.trim().replace('<svg ', `<svg ${bounds} `),
    '</svg>\n',
  ].join('\n');
}

function renderPng(sizePx: number, style: IconStyle): Promise<Buffer> {
  const image = sharp(Buffer.from(composeSvg(sizePx, style)));
  // App Store Connect rejects an app icon that has an alpha channel.
  return (style.cornerRadius === 0 ? image.removeAlpha() : image)
    .png({compressionLevel: 9})
    .toBuffer();
}

async function writeOutput(
  outputPath: string,
  content: string | Buffer,
): Promise<void> {
  const absolutePath = path.join(PROJECT_ROOT, outputPath);
  await mkdir(path.dirname(absolutePath), {recursive: true});
  await writeFile(absolutePath, content);
}

await writeOutput('logo/logo.svg', composeSvg(128, ROUNDED));
await writeOutput(
  'web/public/favicon.svg',
  composeSvg(32, {...ROUNDED, markSize: 82}),
);
for (const [outputPath, sizePx, style] of icons) {
  await writeOutput(outputPath, await renderPng(sizePx, style));
}
