import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {create, type Font} from 'fontkit';

export type FontWeight = 'regular' | 'bold';

export interface SheetFont {
  bytes: Buffer;
  metrics: Font;
  /** Whether fontkit lays out this font's script from right to left. */
  isRightToLeft: boolean;
}

interface FontFamily {
  /** The family name after "Noto Sans". */
  suffix: string;
  /** The font is loaded only for a character that matches. */
  characterPattern: RegExp;
  isRightToLeft?: boolean;
}

/** Covers Latin, Greek, Cyrillic and Devanagari. */
const PRIMARY_FAMILY: FontFamily = {suffix: '', characterPattern: /./u};
/** Also covers symbols such as ☆ and ①, but lacks Latin letters such as Ł, ř, ğ and İ. */
const JAPANESE_FAMILY: FontFamily = {suffix: 'JP', characterPattern: /./u};
const CHINESE_FAMILY: FontFamily = {
  suffix: 'SC',
  characterPattern: /\p{scx=Han}/u,
};
const SCRIPT_FAMILIES: FontFamily[] = [
  {suffix: 'Arabic', characterPattern: /\p{scx=Arabic}/u, isRightToLeft: true},
  {suffix: 'Hebrew', characterPattern: /\p{scx=Hebrew}/u, isRightToLeft: true},
  {suffix: 'Bengali', characterPattern: /\p{sc=Bengali}/u},
  {suffix: 'Tamil', characterPattern: /\p{sc=Tamil}/u},
  {suffix: 'Thai', characterPattern: /\p{sc=Thai}/u},
  {suffix: 'KR', characterPattern: /\p{sc=Hangul}/u},
];

const STYLE_NAMES: Record<FontWeight, string> = {
  regular: '400Regular',
  bold: '700Bold',
};

const fontsByFamily: Record<FontWeight, Map<FontFamily, SheetFont>> = {
  regular: new Map(),
  bold: new Map(),
};

function resolveFontPath({suffix}: FontFamily, weight: FontWeight): string {
  const packageName = `noto-sans${suffix && `-${suffix.toLowerCase()}`}`;
  const styleName = STYLE_NAMES[weight];
  return createRequire(import.meta.url).resolve(
    `@expo-google-fonts/${packageName}/${styleName}/NotoSans${suffix}_${styleName}.ttf`,
  );
}

function loadFont(family: FontFamily, weight: FontWeight): SheetFont {
  let font = fontsByFamily[weight].get(family);
  if (!font) {
    const bytes = readFileSync(resolveFontPath(family, weight));
    font = {
      bytes,
      metrics: create(bytes) as Font,
      isRightToLeft: family.isRightToLeft ?? false,
    };
    fontsByFamily[weight].set(family, font);
  }
  return font;
}

export function hasGlyph({metrics}: SheetFont, character: string): boolean {
  return metrics.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

/**
 * Returns a function from a character of text to the first font that covers it, or to the primary font,
 * which draws a box. One Han character that the Japanese font lacks gives all of them Chinese forms.
 */
export function createFontSelector(
  text: string,
  weight: FontWeight,
): (character: string) => SheetFont {
  const isChinese = text
    .match(/\p{sc=Han}/gu)
    ?.some(
      character => !hasGlyph(loadFont(JAPANESE_FAMILY, weight), character),
    );
  const families = [
    PRIMARY_FAMILY,
    ...SCRIPT_FAMILIES,
    ...(isChinese ? [CHINESE_FAMILY] : []),
    JAPANESE_FAMILY,
  ];
  return character =>
    loadFont(
      families.find(
        family =>
          family.characterPattern.test(character) &&
          hasGlyph(loadFont(family, weight), character),
      ) ?? PRIMARY_FAMILY,
      weight,
    );
}
