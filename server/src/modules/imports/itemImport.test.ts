import {describe, expect, it} from 'vitest';
import {buildFileForm, requireSuccess} from '../../../../dev/apiClient';
import {createImportGroup} from '../../../../test/fixtures/imports/importGroup';
import {
  buildNumberedCsv,
  readSample,
} from '../../../../test/fixtures/imports/samples';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

describe('POST /items/import', () => {
  it('reports the folder limit in a dry run', async () => {
    const group = await createImportGroup(server);
    const rows = Array.from(
      {length: 501},
      (_, index) => `Lamp,${index}/b/c/d/e/f/g/h/i/j`,
    );
    expect(
      await group.previewFile(['name,folder', ...rows].join('\n')),
    ).toMatchObject({
      status: 409,
      body: {error: {code: 'folder_limit_reached'}},
    });
  });

  it('gives the same counts in a dry run and writes nothing', async () => {
    const group = await createImportGroup(server);
    const tripod = await group.createItem({stock: 2});
    const lamp = await group.createItem({name: 'Lamp'});
    const csv = `id,name,stock,price,folder
${tripod.id},Tripod,3,,Film/Support
${lamp.id},Lamp,1,,
,Projector,1,12.50,Film
,Boom pole,0,,`;
    const expectedCounts = {
      createdCount: 1,
      updatedCount: 1,
      unchangedCount: 1,
      rowErrors: [{rowNumber: 5}],
    };
    const exportBefore = await group.exportCsv();

    expect((await group.previewFile(csv)).body).toMatchObject({
      ...expectedCounts,
      preview: {
        creates: [{rowNumber: 4, name: 'Projector', price: 1250}],
        updates: [
          {
            rowNumber: 2,
            changes: [
              {field: 'stock', from: 2, to: 3},
              {field: 'folder', from: null, to: 'Film/Support'},
            ],
          },
        ],
        pricedCount: 1,
      },
      skippedRows: {rows: [['', 'Boom pole', '0']]},
    });
    expect(await group.exportCsv()).toBe(exportBefore);
    expect(
      (await group.admin.get(`/groups/${group.id}/folders`)).body.data,
    ).toEqual([]);

    expect((await group.importFile(csv)).body).toMatchObject(expectedCounts);
    const items = await group.listItems();
    expect(items).toMatchObject([
      {id: lamp.id},
      {name: 'Projector'},
      {id: tripod.id, stock: 3},
    ]);
    expect(await Promise.all(items.map(group.getFolderPath))).toEqual([
      null,
      'Film',
      'Film/Support',
    ]);
  });

  it('keeps missing columns, clears blank cells and updates the search index', async () => {
    const group = await createImportGroup(server);
    await group.importFile(
      'name,description,price,folder\nTripod,Carbon,5,Film',
    );
    const [{id}] = await group.listItems();

    await group.importFile(`id,name,price\n${id},Monopod,`);
    const [item] = await group.listItems();
    expect(item).toMatchObject({
      name: 'Monopod',
      description: 'Carbon',
      price: null,
      currency: null,
    });
    expect(await group.getFolderPath(item)).toBe('Film');
    expect(
      (await group.admin.get(`/groups/${group.id}/items?q=monopod`)).body.data,
    ).toHaveLength(1);

    await group.importFile(`id,folder\n${id},`);
    expect(await group.getFolderPath((await group.listItems())[0])).toBeNull();
  });

  it('rejects the ids of archived items and of items that another group owns', async () => {
    const group = await createImportGroup(server);
    const otherGroup = await server.createGroup({admin: group.admin});
    const sharedItem = await otherGroup.createItem({
      groupIds: [otherGroup.id, group.id],
    });
    const archivedItem = await group.createItem();
    await requireSuccess(group.admin.delete(`/items/${archivedItem.id}`));

    const {body} = await group.importFile(
      `id,stock\n${sharedItem.id},5\n${archivedItem.id},5`,
    );
    expect(body).toMatchObject({
      updatedCount: 0,
      rowErrors: [{code: 'unknown_id'}, {code: 'unknown_id'}],
    });
    expect((await group.exportCsv()).trim().split('\r\n')).toHaveLength(1);
  });

  it('takes a missing title from the book table', async () => {
    const group = await createImportGroup(server);
    await group.importFile('isbn\n0141439513');
    expect(await group.listItems()).toMatchObject([
      {name: 'Pride and Prejudice', author: 'Jane Austen', isbn: '0141439513'},
    ]);
  });

  it('flags rows that match an item by name or ISBN-13, and skips them on request', async () => {
    const group = await createImportGroup(server);
    await group.createItem({name: 'カメラ'});
    await group.createItem({name: 'Handbook', isbn: '080442957X'});
    const csv = 'name,isbn\nｶﾒﾗ,\nAnother title,9780804429573\nLamp,';

    expect((await group.previewFile(csv)).body).toMatchObject({
      createdCount: 3,
      preview: {
        duplicateCount: 2,
        creates: [
          {isDuplicate: true},
          {isDuplicate: true},
          {isDuplicate: false},
        ],
      },
    });
    expect(
      (await group.importFile(csv, {skipDuplicates: 'true'})).body,
    ).toMatchObject({createdCount: 1, skippedDuplicateCount: 2});
    expect(await group.listItems()).toHaveLength(3);
  });

  it('writes nothing until conflicts from a lowered stock are confirmed', async () => {
    const group = await createImportGroup(server);
    const item = await group.createItem({stock: 2});
    const reservation = await requireSuccess(
      group.admin.post('/reservations', {
        itemId: item.id,
        groupId: group.id,
        qty: 2,
        startDate: '2027-03-10',
        endDate: '2027-03-11',
      }),
    );
    const csv = `id,name,stock,folder\n,Lamp,1,Lights\n${item.id},Tripod,1,`;

    expect((await group.previewFile(csv)).body.preview.conflicts).toMatchObject(
      [{reservationId: reservation.id}],
    );
    expect(await group.importFile(csv)).toMatchObject({
      status: 409,
      body: {error: {code: 'unconfirmed_conflicts'}},
    });
    expect(await group.listItems()).toMatchObject([{stock: 2}]);
    expect(
      (await group.admin.get(`/groups/${group.id}/folders`)).body.data,
    ).toEqual([]);

    await group.importFile(csv, {confirmConflicts: 'true'});
    expect(await group.listItems()).toMatchObject([{name: 'Lamp'}, {stock: 1}]);
  });

  it('imports once for concurrent and later repeats of an Idempotency-Key', async () => {
    const group = await createImportGroup(server);
    const sendImport = () =>
      group.importFile(
        readSample('items_clean.csv'),
        {},
        {'Idempotency-Key': 'import-1'},
      );
    const responses = [
      ...(await Promise.all([sendImport(), sendImport()])),
      await sendImport(),
    ];
    expect(responses.map(({body}) => body.createdCount)).toEqual([3, 3, 3]);
    expect(await group.listItems()).toHaveLength(3);
  });

  it('applies columnMapping', async () => {
    const group = await createImportGroup(server);
    await group.importFile('ID;Bezeichnung;Menge;Price\n17;Stativ;2;249,00', {
      columnMapping: JSON.stringify({
        ID: null,
        Bezeichnung: 'name',
        Menge: 'stock',
        Price: null,
      }),
    });
    expect(await group.listItems()).toMatchObject([
      {name: 'Stativ', stock: 2, price: null},
    ]);
  });

  it.each(['{', '[]', 'null', '{"name":"qrCode"}'])(
    'returns 422 for columnMapping %s',
    async columnMapping => {
      const group = await createImportGroup(server);
      expect(
        await group.importFile('name\nTripod', {columnMapping}),
      ).toMatchObject({
        status: 422,
        body: {error: {code: 'validation_failed'}},
      });
    },
  );

  it.each([
    ['payload_too_large', () => Buffer.alloc(21 * 1024 * 1024, 'a')],
    ['too_many_rows', () => buildNumberedCsv('name', 20_001)],
  ])('returns 413 with %s', async (expectedCode, buildContent) => {
    const group = await createImportGroup(server);
    expect(await group.importFile(buildContent())).toMatchObject({
      status: 413,
      body: {error: {code: expectedCode}},
    });
    expect(await group.listItems()).toEqual([]);
  });
});

describe('GET /items/export', () => {
  it('writes a BOM, every column, hyphenated ISBNs and major units', async () => {
    const group = await createImportGroup(server);
    const {id} = await group.createItem({
      isbn: '9780306406157',
      price: 1250,
      hashtags: ['a', 'b'],
      description: 'a;=1',
    });
    const {headers, body} = await group.admin.get(
      `/items/export?groupId=${group.id}`,
    );
    expect(headers.get('Content-Type')).toBe('text/csv; charset=utf-8');
    expect(headers.get('Content-Disposition')).toBe(
      'attachment; filename=items-2027-03-01.csv',
    );
    expect(body.split('\r\n')).toEqual([
      '\ufeffid,name,description,hashtags,isbn,author,publisher,maxDays,stock,hourly,price,folder,graceBefore,graceAfter,allowNonMembers,userReturn',
      `${id},Tripod,"a;=1",a b,978-0306406157,,,14,1,false,12.50,,0,0,false,`,
      '',
    ]);
  });

  it('keeps the order of an import across batches', async () => {
    const group = await createImportGroup(server);
    const csv = buildNumberedCsv('name', 2001);
    await group.importFile(csv);
    const names = (await group.exportCsv())
      .trim()
      .split('\r\n')
      .map(line => line.split(',')[1]);
    expect(names).toEqual(csv.split('\n'));
  });
});

describe('GET /items/import/template', () => {
  it('maps every column when it is filled in', async () => {
    const group = await createImportGroup(server);
    const template = await requireSuccess(
      group.admin.get('/items/import/template'),
    );
    const {body} = await group.previewFile(`${template}Tripod`);
    expect(body.createdCount).toBe(1);
    expect(body.layout.columns.filter(({field}) => field)).toHaveLength(15);
  });
});

describe('permissions', () => {
  it('admits only admins of the group', async () => {
    const group = await server.createGroup();
    for (const [client, expectedStatus] of [
      [server.anonymous, 401],
      [await group.addMember(), 403],
      [await group.addCard(), 403],
      [await server.createUser(), 404],
    ]) {
      const form = buildFileForm('list.csv', 'name\nTripod');
      const responses = await Promise.all([
        client.post(`/items/import?groupId=${group.id}`, form),
        client.post(`/items/import/isbns?groupId=${group.id}`, {
          entries: [{isbn: '0141439513'}],
        }),
        client.get(`/items/export?groupId=${group.id}`),
        client.post(`/groups/${group.id}/cards/import`, form),
      ]);
      expect(responses.map(({status}) => status)).toEqual(
        Array(4).fill(expectedStatus),
      );
    }
  });
});
