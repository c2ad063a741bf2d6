import {MAX_WAITLIST_ENTRIES} from '@lendcrate/domain';
import {expect, it} from 'vitest';
import {waitForIdleQueue} from '../../../../dev/jobControl';
import {createLendingFixture} from '../../../../test/support/lending';
import {formatOutcome, recordEvents} from '../../../../test/support/outcomes';
import {
  buildDays,
  buildHours,
  getTimestamp,
} from '../../../../test/support/periods';
import {raceBehindRowLock} from '../../../../test/support/races';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

async function createWaitlistFixture(itemFields = {}) {
  const fixture = await createLendingFixture(server, itemFields);
  const events = recordEvents(server, 'waitlistAvailable');
  return {
    ...fixture,
    async listEvents() {
      await waitForIdleQueue(server.runtime);
      return events;
    },
    requestEntry: (fields, client = fixture.member) =>
      client.post('/waitlist-entries', fixture.buildInput(fields)),
    listEntries: async (client = fixture.member) =>
      (await client.get('/waitlist-entries')).body.data,
  };
}

it('publishes an entry once, when its whole period and qty are free, and holds no stock', async () => {
  const {
    admin,
    member,
    listEvents,
    createReservation,
    requestAction,
    requestEntry,
    listEntries,
  } = await createWaitlistFixture({stock: 2});
  const first = await createReservation(buildDays(2), admin);
  const second = await createReservation(buildDays(3), admin);
  const fields = {...buildDays(2, 3), qty: 2};
  const {body: entry} = await requestEntry(fields);
  await requestEntry(fields);
  await requestAction(first, 'cancel', admin);
  expect(await listEntries()).toEqual([entry]);
  expect(await listEvents()).toEqual([]);

  await requestAction(second, 'cancel', admin);
  expect(await listEvents()).toHaveLength(1);
  await requestAction(await createReservation(fields, admin), 'cancel', admin);
  expect(await listEvents()).toEqual([
    {borrowerId: member.userId, entry: {...entry, ...fields}},
  ]);
  expect(await listEntries()).toEqual([]);
});

it('publishes after a confirmed return, a raised stock and a removed blocked range', async () => {
  const {admin, item, listEvents, createLoan, requestAction, requestEntry} =
    await createWaitlistFixture({
      userReturn: false,
      hourly: true,
      blockedRanges: [buildDays(30)],
    });
  const loan = await createLoan();
  await requestEntry(buildHours(2, '09:00', '10:00'));
  await requestEntry({...buildDays(20), qty: 2});
  await requestEntry(buildDays(30));
  const eventCounts = [];
  for (const applyChange of [
    () => requestAction(loan, 'return'),
    () => requestAction(loan, 'confirm', admin),
    () => admin.patch(`/items/${item.id}`, {stock: 2}),
    () => admin.patch(`/items/${item.id}`, {blockedRanges: []}),
  ]) {
    await applyChange();
    eventCounts.push((await listEvents()).length);
  }
  expect(eventCounts).toEqual([0, 1, 2, 3]);
});

it('publishes once when two cancellations are concurrent', async () => {
  const {item, listEvents, createReservation, requestAction, requestEntry} =
    await createWaitlistFixture();
  const reservations = [
    await createReservation(buildDays(2)),
    await createReservation(buildDays(3)),
  ];
  await requestEntry(buildDays(2, 3));
  await raceBehindRowLock(
    server,
    'items',
    item.id,
    reservations.map(reservation => () => requestAction(reservation, 'cancel')),
  );
  expect(await listEvents()).toHaveLength(1);
});

it('refuses a free period, a date limit, an outsider and an entry over the limit', async () => {
  const {requestEntry} = await createWaitlistFixture({
    blockedRanges: [buildDays(2, 200)],
  });
  expect(formatOutcome(await requestEntry(buildDays(1)))).toBe(
    '409 already_available',
  );
  expect(formatOutcome(await requestEntry(buildDays(2, 30)))).toBe(
    '422 max_days_exceeded',
  );
  expect(
    (await requestEntry(buildDays(2), await server.createUser())).status,
  ).toBe(404);
  for (let index = 0; index < MAX_WAITLIST_ENTRIES; index++) {
    expect((await requestEntry(buildDays(2 + index))).status).toBe(201);
  }
  expect(formatOutcome(await requestEntry(buildDays(200)))).toBe(
    '409 waitlist_limit_reached',
  );
});

it('deletes an entry on request, after its first day, and when its borrower loses access', async () => {
  const {admin, member, item, listEvents, requestEntry, listEntries} =
    await createWaitlistFixture({
      allowNonMembers: true,
      blockedRanges: [buildDays(1, 30)],
    });
  const {body: entry} = await requestEntry(buildDays(9));
  expect((await admin.delete(`/waitlist-entries/${entry.id}`)).status).toBe(
    404,
  );
  expect((await member.delete(`/waitlist-entries/${entry.id}`)).status).toBe(
    204,
  );
  await requestEntry(buildDays(2, 5));
  await requestEntry(buildDays(3, 5));
  await server.setClock(getTimestamp(3));
  expect(await listEntries()).toMatchObject([buildDays(3, 5)]);

  const nonMember = await server.createUser();
  await requestEntry({...buildDays(9), qrCode: item.qrCode}, nonMember);
  await requestEntry(buildDays(9), admin);
  for (const [client, revokeAccess] of [
    [
      nonMember,
      () => admin.patch(`/items/${item.id}`, {allowNonMembers: false}),
    ],
    [member, () => admin.delete(`/memberships/${member.membershipId}`)],
    [admin, () => admin.delete(`/items/${item.id}`)],
  ]) {
    expect(await listEntries(client)).toHaveLength(1);
    await revokeAccess();
    expect(await listEntries(client)).toEqual([]);
  }
  expect(await listEvents()).toEqual([]);
});

it.each([
  ['lengthens the blocked range', {blockedRanges: [buildDays(10, 14)]}],
  ['unblocks the period and lowers stock', {blockedRanges: [], stock: 1}],
  ['unblocks the period and lowers maxDays', {blockedRanges: [], maxDays: 1}],
])('keeps an entry after an edit that %s', async (_, changes) => {
  const {admin, item, listEvents, requestEntry, listEntries} =
    await createWaitlistFixture({stock: 2, blockedRanges: [buildDays(10, 12)]});
  await requestEntry({...buildDays(10, 11), qty: 2});
  expect((await admin.patch(`/items/${item.id}`, changes)).status).toBe(200);
  expect(await listEvents()).toEqual([]);
  expect(await listEntries()).toHaveLength(1);
});

it('publishes no entry of a removed member whose own reservation held the units', async () => {
  const {admin, member, listEvents, createReservation, requestEntry} =
    await createWaitlistFixture();
  await createReservation(buildDays(3));
  await requestEntry(buildDays(3, 4));
  await requestEntry(buildDays(3, 4), admin);
  await admin.delete(`/memberships/${member.membershipId}`);
  expect(await listEvents()).toMatchObject([{borrowerId: admin.userId}]);
});
