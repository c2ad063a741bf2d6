import {normalizeSearchText} from '../common/text';

/** Whitespace, and `#` in its ASCII, full-width and small forms. */
const HASHTAG_SEPARATOR = /[\s#\uff03\ufe5f]+/;

/** The form in which hashtags are compared. */
export function normalizeHashtag(hashtag: string): string {
  return normalizeSearchText(hashtag).trim().replace(/^#+/, '');
}

/** Splits text into hashtags without `#`. Of those that compare equal, the first spelling is kept. */
export function parseHashtags(text: string): string[] {
  const hashtagsByKey = new Map<string, string>();
  for (const hashtag of text.split(HASHTAG_SEPARATOR)) {
    const key = normalizeHashtag(hashtag);
    if (key !== '' && !hashtagsByKey.has(key)) {
      hashtagsByKey.set(key, hashtag);
    }
  }
  return [...hashtagsByKey.values()];
}
