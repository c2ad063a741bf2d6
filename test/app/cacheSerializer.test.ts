import {expect, test} from 'vitest';
import {
  MAX_CACHE_CHARACTERS,
  MAX_CACHED_PAGES,
  MAX_CACHED_QUERIES,
  serializeCache,
} from '../../src/services/cacheSerializer';

/** A higher index is more recent. */
const buildQueries = (queryCount, state) =>
  Array.from({length: queryCount}, (_, index) => ({
    queryKey: [index],
    state: {dataUpdatedAt: index, ...state},
  }));
const storeQueries = queries =>
  JSON.parse(serializeCache({clientState: {queries}})).clientState.queries;

test('keeps the most recent queries up to MAX_CACHED_QUERIES', () => {
  const stored = storeQueries(buildQueries(MAX_CACHED_QUERIES + 5, {data: 1}));
  expect(stored).toHaveLength(MAX_CACHED_QUERIES);
  expect(stored.at(-1).queryKey).toEqual([5]);
});

test('keeps an old essential query when MAX_CACHE_CHARACTERS is exceeded', () => {
  const queries = buildQueries(10, {
    data: 'x'.repeat(MAX_CACHE_CHARACTERS / 4),
  });
  queries[0].meta = {isEssential: true};
  expect(storeQueries(queries).flatMap(query => query.queryKey)).toEqual([
    0, 9, 8,
  ]);
});

test('keeps the first MAX_CACHED_PAGES pages of a list, without its last error', () => {
  const pages = Array.from({length: 40}, (_, index) => index);
  const expectedPages = pages.slice(0, MAX_CACHED_PAGES);
  const [stored] = storeQueries(
    buildQueries(1, {
      data: {pages, pageParams: pages},
      status: 'error',
      error: {code: 'timeout'},
    }),
  );
  expect(stored.state).toMatchObject({
    data: {pages: expectedPages, pageParams: expectedPages},
    status: 'success',
    error: null,
  });
});
