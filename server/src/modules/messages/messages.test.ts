import {expect, test} from 'vitest';
import {requireSuccess} from '../../../../dev/apiClient';
import {uploadImage} from '../../../../test/support/images';
import {createLendingFixture} from '../../../../test/support/lending';
import {recordEvents} from '../../../../test/support/outcomes';
import {buildDays, getTimestamp} from '../../../../test/support/periods';
import {fetchAllRows} from '../../../../test/support/pages';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();
const getThreadPath = ({id}) => `/reservations/${id}/messages`;
const listMessages = (client, reservation) =>
  fetchAllRows(client, getThreadPath(reservation), {limit: 2});

test('starts the thread with the message of the reservation request and lists it newest first', async () => {
  const {admin, member, createReservation} = await createLendingFixture(server);
  const events = recordEvents(server, 'messagePosted');
  const reservation = await createReservation({
    ...buildDays(2),
    message: {text: 'When can I come?'},
  });
  await server.setClock(getTimestamp(1, '10:00'));
  const reply = await requireSuccess(
    admin.post(getThreadPath(reservation), {text: ' At noon '}),
  );
  await server.setClock(getTimestamp(1, '11:00'));
  await requireSuccess(
    member.post(getThreadPath(reservation), {text: 'Thanks'}),
  );

  expect(await listMessages(member, reservation)).toMatchObject([
    {text: 'Thanks', authorName: 'Mina', isOwn: true},
    {...reply, text: 'At noon', authorName: 'Group admin', isOwn: false},
    {text: 'When can I come?', authorName: 'Mina', isOwn: true, imageUrls: []},
  ]);
  expect(events).toMatchObject([
    {
      messageId: reply.id,
      reservationId: reservation.id,
    },
    {reservationId: reservation.id},
  ]);
});

test('keeps four images in order and signs their URLs again on each read', async () => {
  const {group, admin, createReservation} = await createLendingFixture(server);
  const card = await group.addCard('Desk 1');
  const reservation = await createReservation(buildDays(10), card);
  const uploads = await Promise.all(
    [1, 2, 3, 4].map(() => uploadImage(card, 'message')),
  );
  await server.setClock(getTimestamp(1, '12:00'));
  await requireSuccess(
    card.post(getThreadPath(reservation), {
      imageUrls: uploads.map(({url}) => url),
    }),
  );
  await server.setClock(getTimestamp(5));

  const [message] = await listMessages(admin, reservation);
  expect(message).toMatchObject({
    authorName: 'Desk 1',
    text: '',
    imageUrls: uploads.map(({id}) => expect.stringContaining(id)),
  });
  expect((await server.anonymous.get(uploads[0].url)).status).toBe(404);
  expect((await server.anonymous.get(message.imageUrls[0])).status).toBe(200);
});

test('returns 422 for an empty or overlong message, a fifth image and a foreign upload', async () => {
  const {admin, member, createReservation} = await createLendingFixture(server);
  const reservation = await createReservation(buildDays(2));
  const {id, url} = await uploadImage(member, 'message');
  const cases = [
    [{text: ' '}, {text: {code: 'required'}}],
    [{text: 'a'.repeat(1001)}, {text: {code: 'too_long'}}],
    [{imageUrls: Array(5).fill(url)}, {imageUrls: {code: 'too_many'}}],
    [
      {imageUrls: [url, (await uploadImage(admin, 'message')).url]},
      {imageUrls: {code: 'invalid_upload'}},
    ],
    [
      {imageUrls: [(await uploadImage(member, 'item')).url]},
      {imageUrls: {code: 'invalid_upload'}},
    ],
  ];
  for (const [content, expectedErrors] of cases) {
    expect(
      await member.post(getThreadPath(reservation), content),
    ).toMatchObject({
      status: 422,
      body: {error: {fieldErrors: expectedErrors}},
    });
  }
  expect(await listMessages(member, reservation)).toEqual([]);
  expect(
    await server.queryRows(
      'select reference_count from uploads where id = $1',
      [id],
    ),
  ).toEqual([{reference_count: 0}]);
});

test('creates no reservation when its message has a foreign upload', async () => {
  const {admin, member, requestReservation} =
    await createLendingFixture(server);
  const {url} = await uploadImage(admin, 'message');
  const {body} = await requestReservation({
    ...buildDays(2),
    message: {imageUrls: [url]},
  });
  expect(body.error.fieldErrors).toMatchObject({
    'message.imageUrls': {code: 'invalid_upload'},
  });
  expect(await fetchAllRows(member, '/reservations')).toEqual([]);
});

test("admits the borrower and the admins of the reservation's group and of the owner group", async () => {
  const ownerGroup = await server.createGroup();
  const borrowerGroup = await server.createGroup({admin: ownerGroup.admin});
  const thirdGroup = await server.createGroup({admin: ownerGroup.admin});
  const item = await ownerGroup.createItem({
    groupIds: [ownerGroup.id, borrowerGroup.id, thirdGroup.id],
  });
  const borrower = await borrowerGroup.addMember();
  const reservation = await requireSuccess(
    borrower.post('/reservations', {
      itemId: item.id,
      groupId: borrowerGroup.id,
      ...buildDays(2),
    }),
  );
  const cases = [
    ['borrower', borrower, [200, 201]],
    [
      'owner group admin',
      await ownerGroup.addMember('Admin', 'admin'),
      [200, 201],
    ],
    [
      'borrower group admin',
      await borrowerGroup.addMember('Admin', 'admin'),
      [200, 201],
    ],
    [
      'third group admin',
      await thirdGroup.addMember('Admin', 'admin'),
      [404, 404],
    ],
    ['other member', await borrowerGroup.addMember(), [404, 404]],
    ['card', await borrowerGroup.addCard(), [404, 404]],
  ];
  for (const [description, client, expectedStatuses] of cases) {
    const responses = [
      await client.get(getThreadPath(reservation)),
      await client.post(getThreadPath(reservation), {text: 'Hello'}),
    ];
    expect(
      responses.map(({status}) => status),
      description,
    ).toEqual(expectedStatuses);
  }
});

test("keeps a non-member's messages without a name after the account is deleted", async () => {
  const {admin, item, createReservation, requestAction} =
    await createLendingFixture(server, {allowNonMembers: true});
  const nonMember = await server.createUser('Visitor');
  const reservation = await createReservation(
    {...buildDays(2), groupId: undefined, qrCode: item.qrCode},
    nonMember,
  );
  await requireSuccess(
    nonMember.post(getThreadPath(reservation), {text: 'I have to cancel'}),
  );
  await requireSuccess(requestAction(reservation, 'cancel', nonMember));
  await requireSuccess(nonMember.delete('/me'));
  expect(await listMessages(admin, reservation)).toMatchObject([
    {text: 'I have to cancel', authorName: ''},
  ]);
});

test('stores a condition report in the thread', async () => {
  const {admin, member, createLoan, requestAction} =
    await createLendingFixture(server);
  const loan = await createLoan();
  const {id, url} = await uploadImage(member, 'message');
  await requireSuccess(requestAction(loan, 'return'));
  await requireSuccess(
    requestAction(loan, 'condition', member, {
      text: 'One leg is bent',
      imageUrls: [url],
    }),
  );
  expect(await listMessages(admin, loan)).toMatchObject([
    {
      authorName: 'Mina',
      text: 'One leg is bent',
      imageUrls: [expect.stringContaining(id)],
    },
  ]);
});
