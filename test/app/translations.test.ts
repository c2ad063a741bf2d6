import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {errorStatuses} from '@lendcrate/domain';
import {expect, test} from 'vitest';
import {en} from '../../src/i18n/en';
import {ja} from '../../src/i18n/ja';
import {TRANSPORT_ERROR_CODES} from '../../src/utils/ApiError';

function flattenCatalogue(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenCatalogue(value, `${prefix}${name}.`),
  );
}

/** Returns the distinct first groups of pattern in the source files under directories. */
function findInSource(directories, pattern) {
  const source = directories
    .map(directory => join(import.meta.dirname, '../..', directory))
    .flatMap(directory =>
      readdirSync(directory, {recursive: true}).map(path =>
        join(directory, path),
      ),
    )
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => readFileSync(path, 'utf8'))
    .join('\n');
  const matches = [
    ...new Set([...source.matchAll(pattern)].map(match => match[1])),
  ];
  expect(matches.length).toBeGreaterThan(0);
  return matches;
}

const listCodes = section =>
  Object.values(en).flatMap(namespace => Object.keys(namespace[section] ?? {}));
const stripPluralSuffix = key => key.replace(/_(one|other)$/, '');
const findMissing = (expected, defined) =>
  expected.filter(key => !defined.map(stripPluralSuffix).includes(key));
const englishTexts = new Map(flattenCatalogue(en));
const japaneseTexts = new Map(flattenCatalogue(ja));

test('both catalogues have the same keys and no empty text', () => {
  expect([...japaneseTexts.keys()].sort()).toEqual(
    [...englishTexts.keys()].sort(),
  );
  expect(
    [...englishTexts, ...japaneseTexts].filter(([, text]) => !text),
  ).toEqual([]);
});

test('a translation has the placeholders of its English text', () => {
  // A singular form may spell its count out.
  const listPlaceholders = text =>
    [...new Set(text.match(/(?<=\{\{)\w+/g))]
      .filter(name => name !== 'count')
      .sort()
      .join();
  const mismatches = [...englishTexts].filter(
    ([key, text]) =>
      listPlaceholders(text) !== listPlaceholders(japaneseTexts.get(key)),
  );
  expect(mismatches).toEqual([]);
});

test('every literal key that the app translates exists', () => {
  const usedKeys = findInSource(['src'], /\bt\(\s*'([\w.]+)'/g);
  // returnObjects reads a text's parent.
  const definedKeys = [...englishTexts.keys()].flatMap(key => [
    key,
    key.replace(/\.\w+$/, ''),
  ]);
  expect(findMissing(usedKeys, definedKeys)).toEqual([]);
});

test('every error code has text', () => {
  const codes = [...Object.keys(errorStatuses), ...TRANSPORT_ERROR_CODES];
  expect(findMissing(codes, listCodes('errors'))).toEqual([]);
});

test('every field error code has text', () => {
  const codes = findInSource(
    ['src', 'server/src', 'packages/domain/src'],
    /(?:createFieldError\([^,]+,|params: \{\s*code:)\s*'(\w+)'/g,
  );
  expect(findMissing(codes, listCodes('fieldErrors'))).toEqual([]);
});

test.each(['errors', 'fieldErrors'])(
  'no code is in the %s of two namespaces',
  section => {
    const codes = listCodes(section);
    expect(
      codes.filter((code, index) => codes.indexOf(code) !== index),
    ).toEqual([]);
  },
);
