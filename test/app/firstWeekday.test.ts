import {expect, it} from 'vitest';
import {getFirstWeekday} from '../../src/utils/firstWeekday';

it.each([
  ['en-US', 0],
  ['en', 0],
  ['ja', 0],
  ['zh-Hant-TW', 0],
  ['en-GB', 1],
  ['de', 1],
  ['es-419', 1],
  ['ar-EG', 6],
])('getFirstWeekday(%s) is %i', (languageTag, expectedWeekday) => {
  expect(getFirstWeekday(languageTag)).toBe(expectedWeekday);
});
