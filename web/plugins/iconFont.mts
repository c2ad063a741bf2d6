import {readdir, readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {join, posix} from 'node:path';
import subsetFont from 'subset-font';
import {normalizePath, type Plugin, type ResolvedConfig} from 'vite';

type GlyphMap = Record<string, number>;

const require = createRequire(import.meta.url);
const ICON_PACKAGE = '@react-native-vector-icons/material-icons';
const fontPath = normalizePath(
  require.resolve(`${ICON_PACKAGE}/fonts/MaterialIcons.ttf`),
);
const glyphMapPath = normalizePath(
  require.resolve(`${ICON_PACKAGE}/glyphmaps/MaterialIcons.json`),
);

/** Returns the icons whose name occurs as a string literal under sourceDirectory. */
async function findUsedGlyphs(sourceDirectory: string): Promise<GlyphMap> {
  const paths = await readdir(sourceDirectory, {recursive: true});
  const sources = await Promise.all(
    paths
      .filter(path => /\.tsx?$/.test(path))
      .map(path => readFile(join(sourceDirectory, path), 'utf8')),
  );
  const literals = new Set(
    sources.join('\n').match(/(?<=['"])[a-z\d-]+(?=['"])/g),
  );
  const glyphMap: GlyphMap = require(glyphMapPath);
  return Object.fromEntries(
    Object.entries(glyphMap).filter(([name]) => literals.has(name)),
  );
}

/**
 * Declares the Material icon font. A build reduces the font and its glyph map
 * to the icons in use, so icon names must not be assembled at run time.
 */
export function provideIconFont(sourceDirectory: string): Plugin {
  let config: ResolvedConfig;
  let usedGlyphs: GlyphMap | undefined;
  let fontFileName = posix.join('@fs', fontPath);

  return {
    name: 'lendcrate:icon-font',
    enforce: 'pre',
    configResolved(resolvedConfig) {
      config = resolvedConfig;
    },
    async buildStart() {
      if (config.command === 'build') {
        usedGlyphs = await findUsedGlyphs(sourceDirectory);
        const text = String.fromCodePoint(...Object.values(usedGlyphs));
        const source = await subsetFont(await readFile(fontPath), text, {
          targetFormat: 'woff2',
        });
        fontFileName = this.getFileName(
          this.emitFile({type: 'asset', name: 'icons.woff2', source}),
        );
      }
    },
    load(id) {
      return usedGlyphs && id === glyphMapPath
        ? JSON.stringify(usedGlyphs)
        : null;
    },
    transformIndexHtml() {
      const href = config.base + fontFileName;
      return [
        {
          tag: 'link',
          injectTo: 'head',
          attrs: {rel: 'preload', as: 'font', crossorigin: true, href},
        },
        {
          tag: 'style',
          injectTo: 'head',
          children: `@font-face{font-family:MaterialIcons-Regular;font-display:block;src:url("${href}")}`,
        },
      ];
    },
  };
}
