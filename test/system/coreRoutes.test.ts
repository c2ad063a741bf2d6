// Outside clients depend on these paths, statuses and field names, so none is imported from a schema.
import {expect, it} from 'vitest';
import {buildFileForm, createApiClient} from '../../dev/apiClient';
import {createImage} from '../support/images';
import {createItemBatch} from '../support/items';
import {createLendingFixture} from '../support/lending';
import {buildDays, getDate} from '../support/periods';
import {useTestServer} from '../support/useTestServer';

const TOKEN_FIELDS = 'accessToken refreshToken';
const GROUP_FIELDS = 'id name role membershipId';
const ITEM_FIELDS =
  'id name description photoUrl hashtags isbn author publisher maxDays graceBefore graceAfter stock hourly allowNonMembers price currency userReturn qrCode likeCount createdAt createdBy';
const RESERVATION_FIELDS =
  'id itemId groupId status qty start end fee currency createdAt';

const server = useTestServer();

/** fieldNames is separated by spaces. */
function expectFields(resource, fieldNames) {
  expect(Object.keys(resource)).toEqual(
    expect.arrayContaining(fieldNames.match(/\w+/g) ?? []),
  );
}

async function expectResponse(request, expectedStatus, fieldNames = '') {
  const {status, body} = await request;
  expect(status, JSON.stringify(body)).toBe(expectedStatus);
  expectFields(body, fieldNames);
  return body;
}

async function expectOneRow(request, fieldNames) {
  const {data, nextCursor} = await expectResponse(request, 200);
  expect([data.length, nextCursor]).toEqual([1, null]);
  expectFields(data[0], fieldNames);
}

it('redirects / to the web app', async () => {
  expect((await server.anonymous.get('/')).headers.get('Location')).toBe(
    '/app/',
  );
});

it('signs in with the first 6-digit number of the newest mail at GET /dev/mail', async () => {
  const {anonymous} = server;
  const email = 'ada@example.org';
  await expectResponse(
    anonymous.post('/auth/signup', {email, displayName: 'Ada'}),
    202,
  );
  await server.listMails(email);
  await expectResponse(anonymous.post('/auth/code', {email}), 202);
  const {data: mails} = await expectResponse(
    anonymous.get(`/dev/mail?to=${email}`),
    200,
  );
  expect(mails).toHaveLength(2);
  expectFields(mails[0], 'to subject text');

  const [code] = /\d{6}/.exec(mails[0].text);
  const {refreshToken} = await expectResponse(
    anonymous.post('/auth/login', {email, code}),
    200,
    TOKEN_FIELDS,
  );
  const {accessToken} = await expectResponse(
    anonymous.post('/auth/refresh', {refreshToken}),
    200,
    TOKEN_FIELDS,
  );
  await expectResponse(
    createApiClient(server.url, accessToken).get('/me'),
    200,
    'userId displayName',
  );
});

it('keeps the statuses and fields of groups, invitations and cards', async () => {
  const [admin, member] = [
    await server.createUser(),
    await server.createUser(),
  ];
  const settings = {name: 'Choir', timeZone: 'UTC', currency: 'EUR'};
  const {id} = await expectResponse(
    admin.post('/groups', settings),
    201,
    GROUP_FIELDS,
  );
  await expectResponse(
    admin.patch(`/groups/${id}`, settings),
    200,
    GROUP_FIELDS,
  );
  const {token} = await expectResponse(
    admin.post(`/groups/${id}/invitations`),
    201,
    'token url',
  );
  await expectResponse(member.post('/groups/join', {token}), 200, GROUP_FIELDS);
  await expectOneRow(member.get('/groups'), GROUP_FIELDS);

  const card = await expectResponse(
    admin.post(`/groups/${id}/cards`, {cardLabel: 'Desk 1'}),
    201,
    'id cardLabel cardToken',
  );
  await expectResponse(
    server.anonymous.post('/auth/card', {cardToken: card.cardToken}),
    200,
    TOKEN_FIELDS,
  );
  await expectResponse(admin.delete(`/memberships/${card.id}`), 204);
});

it('keeps the statuses and fields of items, availability, likes and comments', async () => {
  const {id: groupId, admin} = await server.createGroup();
  const {id, qrCode} = await expectResponse(
    admin.post('/items', {name: 'Tripod', groupIds: [groupId]}),
    201,
    ITEM_FIELDS,
  );
  const path = `/items/${id}`;
  await expectResponse(admin.patch(path, {stock: 2}), 200, ITEM_FIELDS);
  await expectResponse(admin.get(path), 200, ITEM_FIELDS);
  await expectResponse(admin.get(`/items/by-code/${qrCode}`), 200, ITEM_FIELDS);
  await expectOneRow(
    admin.get(`/groups/${groupId}/items`),
    'id name photoUrl stock availableQty price currency',
  );

  await expectResponse(admin.post(`${path}/blocked-ranges`, buildDays(2)), 201);
  const {data: days} = await expectResponse(
    admin.get(`${path}/availability?${new URLSearchParams(buildDays(1, 2))}`),
    200,
  );
  expect(days).toMatchObject([
    {date: getDate(1), availableQty: 2, isBlocked: false},
    {date: getDate(2), availableQty: 0, isBlocked: true},
  ]);

  await expectResponse(admin.put(`${path}/like`), 204);
  await expectResponse(admin.delete(`${path}/like`), 204);
  const comment = await expectResponse(
    admin.post(`${path}/comments`, {groupId, text: 'Heavy'}),
    201,
    'id text isRemoved',
  );
  await expectOneRow(
    admin.get(`${path}/comments?groupId=${groupId}`),
    'id text isRemoved',
  );
  await expectResponse(admin.delete(`/comments/${comment.id}`), 204);
  await expectResponse(admin.delete(path), 204);
});

it('keeps the statuses and fields of reservations and reviews', async () => {
  const {
    admin,
    member,
    group,
    item,
    buildInput,
    requestReservation,
    createReservation,
    requestAction,
  } = await createLendingFixture(server, {userReturn: false});
  await expectResponse(
    member.post('/reservations/quote', buildInput(buildDays(1))),
    200,
    'fee currency',
  );
  const reservation = await expectResponse(
    requestReservation(buildDays(1)),
    201,
    `${RESERVATION_FIELDS} checkoutUrl`,
  );
  await expectOneRow(member.get('/reservations'), RESERVATION_FIELDS);
  await expectResponse(
    member.get(`/reservations/${reservation.id}`),
    200,
    RESERVATION_FIELDS,
  );

  for (const actionArguments of [
    [reservation, 'pickup'],
    [reservation, 'extend', member, {endDate: getDate(2)}],
    [reservation, 'return'],
    [reservation, 'confirm', admin],
    [await createReservation(buildDays(10)), 'cancel'],
  ]) {
    await expectResponse(
      requestAction(...actionArguments),
      200,
      RESERVATION_FIELDS,
    );
  }
  await expectResponse(
    member.post(`/items/${item.id}/reviews`, {
      groupId: group.id,
      rating: 5,
      text: 'Sturdy',
    }),
    201,
  );
});

it('keeps the statuses and fields of books, imports, uploads and support', async () => {
  const {id, admin} = await server.createGroup();
  await expectResponse(
    admin.get('/books/9780141439518'),
    200,
    'isbn title author publisher',
  );
  const {rowErrors} = await expectResponse(
    admin.post(
      `/items/import?groupId=${id}`,
      buildFileForm('items.csv', 'name,stock\nTripod,0'),
    ),
    200,
    'createdCount updatedCount unchangedCount rowErrors',
  );
  expectFields(rowErrors[0], 'rowNumber column code message');

  const image = await createImage().png().toBuffer();
  const {url} = await expectResponse(
    admin.post(
      '/uploads',
      buildFileForm('photo.png', image, {purpose: 'support'}),
    ),
    201,
    'id url',
  );
  await expectResponse(
    admin.post('/support', {
      subject: 'Scanner',
      body: 'The preview is black.',
      imageUrl: url,
    }),
    201,
  );
});

it('returns 30 rows per page by default, and up to 100', async () => {
  const group = await server.createGroup();
  await createItemBatch(server, group, Array(101).fill({name: 'Chair'}));
  for (const [query, expectedCount] of [
    ['', 30],
    ['limit=100', 100],
  ]) {
    const {body} = await group.admin.get(`/groups/${group.id}/items?${query}`);
    expect(body.data).toHaveLength(expectedCount);
    expect(body.nextCursor).toEqual(expect.any(String));
  }
});
