import fc from 'fast-check';
import {expect, test} from 'vitest';
import {requireSuccess} from '../../../../dev/apiClient';
import {createFolder, createItemBatch} from '../../../../test/support/items';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

// More than both scans read, so that queries reach the short scan, the long scan and the indexes.
const ITEM_COUNT = 3600;
const PAGE_COUNT = 3;
const intervalsByWord = {
  camera: 2,
  tripod: 17,
  三脚: 45,
  '4k': 130,
  '50%_\\off': 299,
  '🎸': 901,
};
const intervalsByHashtag = {video: 2, audio: 3, 屋外: 70};
const EXTRA_HASHTAGS = [...'abcdefghi'];

function selectByInterval(intervals, index) {
  return Object.keys(intervals).filter(key => index % intervals[key] === 0);
}

async function fetchPages(group, parameters) {
  const names = [];
  for (let pageIndex = 0; pageIndex < PAGE_COUNT; pageIndex++) {
    const {data, nextCursor} = await requireSuccess(
      group.admin.get(`/groups/${group.id}/items?${parameters}`),
    );
    names.push(...data.map(({name}) => name));
    if (!nextCursor) {
      break;
    }
    parameters.set('cursor', nextCursor);
  }
  return names;
}

test('every combination of sort and filters agrees with filtering in memory', async () => {
  const group = await server.createGroup();
  const parent = await createFolder(group, 'Parent');
  const child = await createFolder(group, 'Child', parent);
  const subtreeIds = {
    [parent.id]: [parent.id, child.id],
    [child.id]: [child.id],
  };
  const items = Array.from({length: ITEM_COUNT}, (_, index) => ({
    name: String((index * 7919) % ITEM_COUNT).padStart(4, '0'),
    description: [
      ...selectByInterval(intervalsByWord, index),
      index < 20 || index >= ITEM_COUNT - 4 ? 'clustered' : '',
    ].join(' '),
    hashtags: [
      ...selectByInterval(intervalsByHashtag, index),
      ...(index % 420 === 0 ? EXTRA_HASHTAGS : []),
    ],
    folderId: index < 400 ? subtreeIds[parent.id][index % 3] : null,
  }));
  await createItemBatch(server, group, items);
  await createItemBatch(server, await server.createGroup(), [
    {...items[0], name: 'Foreign', folderId: null},
  ]);
  await server.queryRows(
    "insert into blocked_ranges (item_id, start_at, end_at) select id, '2027-01-01', '2028-01-01' from items where name like '%3%'",
  );

  const queryArbitrary = fc.record({
    keywords: fc.subarray(
      [
        'camera',
        'ripo',
        '三脚',
        '脚',
        '4k',
        '%_\\off',
        '🎸',
        'clustered',
        'absent',
      ],
      {maxLength: 2},
    ),
    hashtags: fc.oneof(
      fc.constant([]),
      fc.shuffledSubarray(Object.keys(intervalsByHashtag)),
      fc.subarray(EXTRA_HASHTAGS),
    ),
    folderId: fc.constantFrom(null, null, parent.id, child.id),
    sort: fc.constantFrom('newest', 'popular', 'name'),
    available: fc.boolean(),
    limit: fc.constantFrom(1, 5, 30, 100),
  });
  const unfiltered = {
    keywords: [],
    hashtags: [],
    folderId: null,
    sort: 'newest',
    available: false,
    limit: 5,
  };

  await fc.assert(
    fc.asyncProperty(
      queryArbitrary,
      async ({keywords, hashtags, folderId, ...query}) => {
        const parameters = new URLSearchParams({
          ...query,
          q: keywords.join(' '),
          ...(folderId && {folderId}),
        });
        hashtags.forEach(hashtag => parameters.append('tag', hashtag));
        const matchingNames = items
          .filter(
            item =>
              keywords.every(keyword => item.description.includes(keyword)) &&
              hashtags.every(hashtag => item.hashtags.includes(hashtag)) &&
              (!folderId || subtreeIds[folderId].includes(item.folderId)) &&
              !(query.available && item.name.includes('3')),
          )
          .map(({name}) => name);
        const expectedNames =
          query.sort === 'name'
            ? matchingNames.sort()
            : matchingNames.reverse();
        expect(await fetchPages(group, parameters)).toEqual(
          expectedNames.slice(0, query.limit * PAGE_COUNT),
        );
      },
    ),
    {
      seed: 1,
      numRuns: 250,
      examples: [
        [{...unfiltered, keywords: ['clustered']}],
        [{...unfiltered, keywords: ['camera', 'tripod', 'amer', 'clustered']}],
        [{...unfiltered, folderId: parent.id, available: true}],
      ],
    },
  );
}, 60_000);

test.each(['wireless', "o'ne\\i", 'z & !:', '🎸🎸', 'デジタル'])(
  'name order pages through the matches before, in and after the names that start with %s',
  async prefix => {
    const group = await server.createGroup();
    const folder = await createFolder(group, 'Stock');
    const createSeries = (name, length, matchInterval) =>
      Array.from({length}, (_, index) => ({
        name: `${name} ${String(index).padStart(3, '0')}`,
        description: index % matchInterval === matchInterval - 1 ? 'match' : '',
        folderId: index % 3 === 0 ? null : folder.id,
      }));
    const seriesInNameOrder = [
      createSeries('a', 310, Infinity),
      createSeries('b', 40, 10),
      createSeries(prefix, 60, 1),
      createSeries('🪕', 20, 10),
    ].flat();
    await createItemBatch(server, group, seriesInNameOrder);
    await createItemBatch(server, await server.createGroup(), [
      {name: 'b foreign', description: 'match'},
    ]);

    for (const limit of [3, 30]) {
      for (const folderFilter of [{}, {folderId: folder.id}]) {
        const expectedNames = seriesInNameOrder
          .filter(
            item =>
              item.description && (!folderFilter.folderId || item.folderId),
          )
          .map(({name}) => name);
        const parameters = new URLSearchParams({
          q: 'match',
          sort: 'name',
          limit,
          ...folderFilter,
        });
        expect(await fetchPages(group, parameters)).toEqual(
          expectedNames.slice(0, limit * PAGE_COUNT),
        );
      }
    }
  },
);
