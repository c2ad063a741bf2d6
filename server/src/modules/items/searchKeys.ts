import {crc32} from 'node:zlib';
import {normalizeSearchText} from '@lendcrate/domain';
import type {ItemRow} from './tables';

// NFKC can expand a name past the size limit of a B-tree entry.
const MAX_SORT_NAME_LENGTH = 200;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Sorts É with E, and katakana with hiragana. */
export function buildSortName(name: string): string {
  const sortName = normalizeSearchText(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[ァ-ヶ]/g, character =>
      String.fromCharCode(
        character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET,
      ),
    );
  return [...sortName].slice(0, MAX_SORT_NAME_LENGTH).join('');
}

/** The distinct normalised words of text. */
export function splitKeywords(text: string): string[] {
  return [...new Set(normalizeSearchText(text).match(/\S+/g))];
}

/** A keyword has no whitespace, so dropping repeated words changes no match. */
export function buildSearchText({
  name,
  description,
  author,
  publisher,
}: Pick<ItemRow, 'name' | 'description' | 'author' | 'publisher'>): string {
  return splitKeywords([name, author, publisher, description].join(' ')).join(
    ' ',
  );
}

/** The distinct substrings of 1 and 2 characters in the space-separated words of text. */
export function listSearchGrams(text: string): string[] {
  const grams = new Set<string>();
  let previousCharacter = '';
  for (const character of text) {
    if (character === ' ') {
      previousCharacter = '';
    } else {
      grams.add(character).add(previousCharacter + character);
      previousCharacter = character;
    }
  }
  return [...grams];
}

const MAX_PAIRED_HASHTAG_COUNT = 8;
/** Replaces the pairs of an item that has more than MAX_PAIRED_HASHTAG_COUNT hashtags. */
export const UNPAIRED_HASHTAGS_TOKEN = '#unpaired';

/**
 * One token for each pair of hashtags, so the index finds that two frequent hashtags share
 * no item without intersecting their entries. A checksum collision only adds a candidate.
 */
export function listHashtagPairTokens(hashtags: string[]): string[] {
  if (hashtags.length > MAX_PAIRED_HASHTAG_COUNT) {
    return [UNPAIRED_HASHTAGS_TOKEN];
  }
  return hashtags.flatMap(first =>
    hashtags
      .filter(second => first < second)
      .map(second => `#${crc32(`${first} ${second}`).toString(36)}`),
  );
}

/** Whether pg_trgm extracts a trigram from keyword under every database locale. */
export function hasTrigram(keyword: string): boolean {
  return /[a-z0-9]{3}/.test(keyword);
}

/** A LIKE pattern in which keyword's `%`, `_` and `\` are ordinary characters. */
export function buildSubstringPattern(keyword: string): string {
  return `%${keyword.replace(/[%_\\]/g, '\\$&')}%`;
}
