import {
  DEFAULT_ITEM_SETTINGS,
  ITEM_LIMITS,
  itemSchema,
} from '@lendcrate/domain';
import {describe, expect, test} from 'vitest';
import {uploadImage} from '../../../../test/support/images';
import {
  createFolder,
  fetchHashtagCounts,
  listItemNames,
} from '../../../../test/support/items';
import {createLendingFixture} from '../../../../test/support/lending';
import {formatOutcome, recordEvents} from '../../../../test/support/outcomes';
import {buildDays} from '../../../../test/support/periods';
import {fetchAllRows} from '../../../../test/support/pages';
import {raceBehindRowLock} from '../../../../test/support/races';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

describe('POST /items', () => {
  test('applies the defaults to a name alone and returns only documented fields', async () => {
    const group = await server.createGroup();
    const item = await group.createItem({name: ' Tripod '});
    expect(itemSchema.strict().parse(item)).toMatchObject({
      ...DEFAULT_ITEM_SETTINGS,
      name: 'Tripod',
      ownerGroupId: group.id,
      groupIds: [group.id],
      availableQty: 1,
      currency: null,
      qrCode: expect.stringMatching(/^[0-9A-HJKMNP-TV-Z]{10}$/),
    });
  });

  test('stores every setting', async () => {
    const group = await server.createGroup({timeZone: 'Asia/Tokyo'});
    const folder = await createFolder(group, 'Books');
    const settings = {
      description: 'Signed\n"copy" \\ {1}',
      photoUrl: (await uploadImage(group.admin)).url,
      author: 'Jane Austen',
      publisher: 'Penguin',
      maxDays: 3,
      graceBefore: 1,
      graceAfter: 2,
      stock: 4,
      hourly: true,
      allowNonMembers: true,
      price: 200,
      currency: 'EUR',
      userReturn: false,
    };
    const {id} = await group.createItem({
      ...settings,
      isbn: '0-8044-2957-x',
      hashtags: ['#Novel', 'novel', 'NULL'],
      folderId: folder.id,
      blockedRanges: [buildDays(10, 12)],
    });
    expect((await group.admin.get(`/items/${id}`)).body).toMatchObject({
      ...settings,
      isbn: '080442957X',
      hashtags: ['Novel', 'NULL'],
      groups: [{id: group.id, folderId: folder.id}],
      blockedRanges: [
        {
          ...buildDays(10, 12),
          start: '2027-03-09T15:00:00.000Z',
          end: '2027-03-12T15:00:00.000Z',
        },
      ],
    });
  });

  test('returns 422 naming the invalid field and creates nothing', async () => {
    const group = await server.createGroup();
    const foreignFolder = await createFolder(
      await server.createGroup(),
      'Other',
    );
    const invalidFields = [
      ['name', ' '],
      ['name', 'x'.repeat(121)],
      ['name', 'a\0b'],
      ['stock', 0],
      ['stock', 1.5],
      ['stock', 1_000_001],
      ['maxDays', 366],
      ['graceAfter', 31],
      ['price', -1],
      ['price', 2 ** 31],
      ['currency', 'JPY'],
      ['isbn', '4901234567894'],
      ['isbn', '0804429570'],
      ['hashtags', ['\ud800']],
      ['photoUrl', 'photo.jpg'],
      ['folderId', foreignFolder.id],
      ['groupIds', []],
      ['blockedRanges', [buildDays(3, 2)]],
    ];
    for (const [field, value] of invalidFields) {
      const {status, body} = await group.admin.post('/items', {
        name: 'Tripod',
        groupIds: [group.id],
        [field]: value,
      });
      expect(status, field).toBe(422);
      expect(Object.keys(body.error.fieldErrors)[0].split('.')[0]).toBe(field);
    }
    expect(await listItemNames(group)).toEqual([]);
  });

  test('indexes text that NFKC expands 18 times', async () => {
    const group = await server.createGroup();
    const folder = await createFolder(group, 'ﷺ'.repeat(80));
    const {name} = await group.createItem({
      name: 'ﷺ'.repeat(120),
      hashtags: ['ﷺ'.repeat(50)],
      folderId: folder.id,
    });
    await group.createItem({name});
    expect(
      await listItemNames(group, {q: 'ﷺ', sort: 'name', limit: 1}),
    ).toEqual([name, name]);
  });
});

describe('PATCH /items/:id', () => {
  test('changes only the given fields, updates search and publishes the difference', async () => {
    const group = await server.createGroup();
    const item = await group.createItem({
      stock: 3,
      hashtags: ['video'],
      price: 200,
    });
    const events = recordEvents(server, 'itemsChanged');
    const changes = {name: 'Monopod', hashtags: ['photo'], price: null};
    const {body} = await group.admin.patch(`/items/${item.id}`, {
      ...changes,
      stock: 3,
    });
    await group.admin.patch(`/items/${item.id}`, body);

    expect(body).toEqual({...item, ...changes, currency: null});
    expect(await listItemNames(group, {q: 'tripod'})).toEqual([]);
    expect(await listItemNames(group, {q: 'mono', tag: 'photo'})).toEqual([
      'Monopod',
    ]);
    expect(await fetchHashtagCounts(group)).toEqual(['photo 1']);
    expect(
      events.map(event => Object.keys(event.changes[0].changedFields)),
    ).toEqual([['name', 'hashtags', 'price']]);
  });

  test('lists stock and blocked range conflicts together and cancels nothing', async () => {
    const {admin, item, createReservation, fetchReservation} =
      await createLendingFixture(server, {stock: 2});
    const reservations = [
      await createReservation({...buildDays(3), qty: 2}),
      await createReservation(buildDays(10)),
    ];
    const path = `/items/${item.id}`;
    const update = {stock: 1, blockedRanges: [buildDays(10)]};

    const refusal = await admin.patch(path, update);
    expect(formatOutcome(refusal)).toBe('409 unconfirmed_conflicts');
    expect(
      refusal.body.error.details.conflicts.map(
        ({reservationId}) => reservationId,
      ),
    ).toEqual(reservations.map(({id}) => id));
    expect(
      formatOutcome(
        await admin.patch(path, {blockedRanges: update.blockedRanges}),
      ),
    ).toBe('409 unconfirmed_conflicts');
    expect((await admin.get(path)).body).toMatchObject({
      stock: 2,
      blockedRanges: [],
    });

    expect(
      (await admin.patch(path, {...update, confirmConflicts: true})).body,
    ).toMatchObject(update);
    expect((await fetchReservation(reservations[0])).status).toBe('reserved');
    expect(
      formatOutcome(await admin.patch(path, {...update, name: 'Renamed'})),
    ).toBe('200');
  });
});

test('finds a book by either ISBN form and counts concurrent copies', async () => {
  const {admin, group, item} = await createLendingFixture(server, {
    isbn: '080442957X',
  });
  const addCopy = () => admin.post(`/items/${item.id}/copies`);
  await raceBehindRowLock(server, 'items', item.id, [addCopy, addCopy]);
  expect(
    (await admin.get(`/groups/${group.id}/items/by-isbn/9780804429573`)).body,
  ).toMatchObject({id: item.id, stock: 3});
  expect(
    (await admin.get(`/groups/${group.id}/items/by-isbn/9780141439518`)).status,
  ).toBe(404);
  await admin.patch(`/items/${item.id}`, {stock: ITEM_LIMITS.stock});
  expect((await addCopy()).status).toBe(422);
});

test('archives an item once its reservations are closed, and restores it', async () => {
  const {admin, member, group, item, createReservation, requestAction} =
    await createLendingFixture(server, {hashtags: ['video']});
  const path = `/items/${item.id}`;
  const listArchived = () =>
    fetchAllRows(admin, `/groups/${group.id}/archived-items`);
  const reservation = await createReservation(buildDays(3));
  expect(formatOutcome(await admin.delete(path))).toBe('409 open_reservations');

  await requestAction(reservation, 'cancel');
  expect([
    (await admin.delete(path)).status,
    (await admin.delete(path)).status,
  ]).toEqual([204, 204]);
  expect(await listItemNames(group)).toEqual([]);
  expect(await fetchHashtagCounts(group)).toEqual([]);
  expect(await listArchived()).toMatchObject([{id: item.id}]);
  expect((await member.get(path)).body).toMatchObject({
    archivedAt: expect.any(String),
    availableQty: 0,
  });

  await admin.post(`${path}/restore`);
  expect(await listItemNames(group)).toEqual(['Tripod']);
  expect(await fetchHashtagCounts(group)).toEqual(['video 1']);
  expect(await listArchived()).toEqual([]);
});

test('locks the currency while the group owns a priced item', async () => {
  const group = await server.createGroup();
  const item = await group.createItem({price: 200});
  const changeCurrency = () =>
    group.admin.patch(`/groups/${group.id}`, {currency: 'JPY'});
  expect(formatOutcome(await changeCurrency())).toBe('409 currency_locked');
  await group.admin.patch(`/items/${item.id}`, {price: 0});
  expect(formatOutcome(await changeCurrency())).toBe('200');
});
