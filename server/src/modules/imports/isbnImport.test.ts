import {describe, expect, it} from 'vitest';
import {createImportGroup} from '../../../../test/fixtures/imports/importGroup';
import {useTestServer} from '../../../../test/support/useTestServer';

describe('POST /items/import/isbns', () => {
  const server = useTestServer();

  function importIsbns(group, input, dryRun = false) {
    return group.admin.post(
      `/items/import/isbns?groupId=${group.id}&dryRun=${dryRun}`,
      input,
    );
  }

  it('merges repeats into copies and requires a title for unknown books', async () => {
    const group = await createImportGroup(server);
    const entries = [
      {isbn: '0141439513'},
      {isbn: '9791000000015', name: 'Club yearbook'},
      {isbn: '978-0-14-143951-8', copyCount: 2},
      {isbn: '9791000000022'},
    ];
    const expectedResult = {
      createdCount: 2,
      matches: [
        {name: 'Pride and Prejudice', currentStock: null},
        {name: null},
        {name: null},
      ],
      rowErrors: [{rowNumber: 3, code: 'title_not_found'}],
    };

    expect((await importIsbns(group, {entries}, true)).body).toMatchObject(
      expectedResult,
    );
    expect(await group.listItems()).toEqual([]);
    expect((await importIsbns(group, {entries})).body).toMatchObject(
      expectedResult,
    );
    expect(await group.listItems()).toMatchObject([
      {name: 'Club yearbook', stock: 1},
      {
        name: 'Pride and Prejudice',
        author: 'Jane Austen',
        isbn: '0141439513',
        stock: 3,
      },
    ]);
  });

  it('adds copies to an owned book, also from concurrent batches', async () => {
    const group = await createImportGroup(server);
    await Promise.all(
      ['0141439513', '9780141439518', '0141439513'].map(isbn =>
        importIsbns(group, {entries: [{isbn}]}),
      ),
    );
    expect(await group.listItems()).toMatchObject([{stock: 3}]);
  });

  it('keeps the stock when duplicates are skipped or the sum exceeds the limit', async () => {
    const group = await createImportGroup(server);
    await group.createItem({isbn: '0141439513', stock: 1_000_000});
    const entries = [{isbn: '9780141439518'}];
    expect(
      (await importIsbns(group, {entries, skipDuplicates: true})).body,
    ).toMatchObject({updatedCount: 0, skippedDuplicateCount: 1, rowErrors: []});
    expect((await importIsbns(group, {entries})).body).toMatchObject({
      updatedCount: 0,
      rowErrors: [{column: 'stock', code: 'too_big'}],
    });
  });

  it.each([
    ['an invalid ISBN', [{isbn: '4901234567894'}]],
    ['1,001 entries', Array(1001).fill({isbn: '0141439513'})],
  ])('returns 422 for %s', async (_description, entries) => {
    expect(
      (await importIsbns(await server.createGroup(), {entries})).status,
    ).toBe(422);
  });
});
