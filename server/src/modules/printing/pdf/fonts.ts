import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {create, type Font} from 'fontkit';

export type FontWeight = 'regular' | 'bold';

export interface SheetFont {
  bytes: Buffer;
  metrics: Font;
}

// In fallback order. Noto Sans JP lacks Latin letters such as Ł, ř, ğ and İ.
const FONT_MODULE_PATHS: Record<FontWeight, [string, ...string[]]> = {
  regular: [
    '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
    '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
  ],
  bold: [
    '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
    '@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf',
  ],
};

const fontsByModulePath = new Map<string, SheetFont>();

function loadFont(modulePath: string): SheetFont {
  let font = fontsByModulePath.get(modulePath);
  if (!font) {
    const bytes = readFileSync(
      createRequire(import.meta.url).resolve(modulePath),
    );
    font = {bytes, metrics: create(bytes) as Font};
    fontsByModulePath.set(modulePath, font);
  }
  return font;
}

/** Returns the first font that covers codePoint, or the primary font, which draws a box. */
export function selectFont(codePoint: number, weight: FontWeight): SheetFont {
  const modulePaths = FONT_MODULE_PATHS[weight];
  return loadFont(
    modulePaths.find(modulePath =>
      loadFont(modulePath).metrics.hasGlyphForCodePoint(codePoint),
    ) ?? modulePaths[0],
  );
}
