import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {formatOutcome, recordEvents} from '../../../../test/support/outcomes';
import {
  buildDays,
  getDate,
  getTimestamp,
} from '../../../../test/support/periods';
import {countStatuses, raceBehindRowLock} from '../../../../test/support/races';
import {startServerProcess} from '../../../../test/support/serverProcess';
import {useTestServer} from '../../../../test/support/useTestServer';
import {markOverdueLoans} from './jobs';

const server = useTestServer();

/** Sends the second request once the first is waiting for the row, which fixes their lock order. */
function raceInOrder(tableName, rowId, sendFirst, sendSecond) {
  const hasLockWaiter = async () =>
    (
      await server.queryRows(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      )
    ).length > 0;
  return raceBehindRowLock(server, tableName, rowId, [
    sendFirst,
    () => vi.waitUntil(hasLockWaiter, {timeout: 10_000}).then(sendSecond),
  ]);
}

it('gives the last unit to exactly one of 200 concurrent requests across two processes', async () => {
  const {admin, member, item, buildInput, createReservation} =
    await createLendingFixture(server, {stock: 3});
  await createReservation({...buildDays(9, 14), qty: 2});
  const processes = await Promise.all(
    [0, 1].map(() => startServerProcess(server, {DATABASE_POOL_SIZE: '8'})),
  );
  onTestFinished(() => Promise.all(processes.map(({stop}) => stop())));
  const clients = [admin, member].flatMap(client =>
    processes.map(({connectClient}) => connectClient(client)),
  );
  const sendTwentyRequests = () =>
    Promise.all(
      Array.from({length: 20}, (_, index) =>
        clients[index % clients.length].post(
          '/reservations',
          buildInput(buildDays(10 + (index % 3), 12)),
        ),
      ),
    );
  // The lock is released at 10 waiters, more than one pool holds, so both processes have some.
  const responses = (
    await raceBehindRowLock(
      server,
      'items',
      item.id,
      Array(10).fill(sendTwentyRequests),
    )
  ).flat();
  expect(countStatuses(responses)).toEqual({201: 1, 409: 199});
  expect(
    await server.queryRows(
      'select sum(qty)::integer as qty from reservations where item_id = $1',
      [item.id],
    ),
  ).toEqual([{qty: 3}]);
});

describe('requests that wait for the same item lock', () => {
  it('reserve no more than stock', async () => {
    const {item, requestReservation} = await createLendingFixture(server, {
      stock: 2,
    });
    const responses = await raceBehindRowLock(
      server,
      'items',
      item.id,
      Array(5).fill(() => requestReservation(buildDays(2))),
    );
    expect(countStatuses(responses)).toEqual({201: 2, 409: 3});
  });

  it('create one reservation for one Idempotency-Key', async () => {
    const {member, item, buildInput} = await createLendingFixture(server, {
      stock: 2,
    });
    const sendRequest = () =>
      member.post('/reservations', buildInput(buildDays(2)), {
        'Idempotency-Key': 'key-1',
      });
    const responses = await raceBehindRowLock(
      server,
      'items',
      item.id,
      Array(3).fill(sendRequest),
    );
    const {data} = (await member.get('/reservations')).body;
    expect(data).toHaveLength(1);
    expect(responses.map(({body}) => body.id)).toEqual(
      Array(3).fill(data[0].id),
    );
  });

  it.each(['extend', 'reserve'])(
    'give a day to only the first of an extension and a reservation: %s',
    async firstAction => {
      const {
        admin,
        member,
        item,
        createLoan,
        requestAction,
        requestReservation,
      } = await createLendingFixture(server);
      const loan = await createLoan({endDate: getDate(2)});
      const senders = [
        () => requestAction(loan, 'extend', member, {endDate: getDate(4)}),
        () => requestReservation(buildDays(4), admin),
      ];
      const responses = await raceInOrder(
        'items',
        item.id,
        ...(firstAction === 'extend' ? senders : senders.toReversed()),
      );
      expect(responses.map(formatOutcome)).toEqual([
        firstAction === 'extend' ? '200' : '201',
        '409 not_available',
      ]);
    },
  );

  it('pick up no more units than are in', async () => {
    const {admin, item, createReservation, requestAction} =
      await createLendingFixture(server, {stock: 2});
    const reservations = [
      await createReservation(buildDays(1)),
      await createReservation(buildDays(1)),
    ];
    await admin.patch(`/items/${item.id}`, {stock: 1, confirmConflicts: true});
    const responses = await raceBehindRowLock(
      server,
      'items',
      item.id,
      reservations.map(
        reservation => () => requestAction(reservation, 'pickup'),
      ),
    );
    expect(countStatuses(responses)).toEqual({200: 1, 409: 1});
  });

  it('apply only one of a pickup and a cancellation', async () => {
    const {item, createReservation, requestAction} =
      await createLendingFixture(server);
    const reservation = await createReservation(buildDays(1));
    const responses = await raceBehindRowLock(
      server,
      'items',
      item.id,
      ['pickup', 'cancel'].map(
        action => () => requestAction(reservation, action),
      ),
    );
    expect(countStatuses(responses)).toEqual({200: 1, 409: 1});
  });

  it('lock the items of batches in id order, whatever order the requests list them in', async () => {
    const {group, admin, member, item} = await createLendingFixture(server);
    const itemIds = [
      item.id,
      (await group.createItem()).id,
      (await group.createItem()).id,
    ].toSorted();
    const events = recordEvents(server, 'reservationChanged');
    const createSender = (client, ids) => () =>
      client.post('/reservation-batches', {
        groupId: group.id,
        items: ids.map(itemId => ({itemId})),
        ...buildDays(2),
      });
    const responses = await raceBehindRowLock(server, 'items', itemIds[1], [
      createSender(member, itemIds),
      createSender(admin, itemIds.toReversed()),
    ]);
    expect(countStatuses(responses)).toEqual({201: 1, 409: 1});
    // A deadlock would be retried, and the rolled-back attempt would add events.
    expect(
      events
        .filter(event => event.action === 'created')
        .map(event => event.item.id),
    ).toEqual(itemIds);
  });

  it('do not mark a loan overdue after it was extended', async () => {
    const {member, item, createLoan, requestAction, fetchReservation} =
      await createLendingFixture(server);
    const loan = await createLoan({endDate: getDate(1)});
    await raceInOrder(
      'items',
      item.id,
      () => requestAction(loan, 'extend', member, {endDate: getDate(4)}),
      () =>
        markOverdueLoans({
          ...server.context,
          clock: {now: () => new Date(getTimestamp(2))},
        }),
    );
    expect((await fetchReservation(loan)).status).toBe('on_loan');
  });
});

const CONCURRENT_CHANGES = {
  removeMember: ({admin, member}) =>
    admin.delete(`/memberships/${member.membershipId}`),
  deleteAccount: ({member}) => member.delete('/me'),
  deleteGroup: ({admin, group}) => admin.delete(`/groups/${group.id}`),
  changeTimeZone: ({admin, group}) =>
    admin.patch(`/groups/${group.id}`, {timeZone: 'Asia/Tokyo'}),
  archiveItem: ({admin, item}) => admin.delete(`/items/${item.id}`),
};

describe('a reservation concurrent with another change', () => {
  it.each([
    ['removeMember', '204', 'cancelled'],
    ['deleteAccount', '409 open_reservations', 'reserved'],
    ['deleteGroup', '409 open_reservations', 'reserved'],
    ['changeTimeZone', '409 time_zone_locked', 'reserved'],
    ['archiveItem', '409 open_reservations', 'reserved'],
  ])(
    'is seen by a later %s',
    async (changeName, expectedOutcome, expectedStatus) => {
      const fixture = await createLendingFixture(server);
      const [created, changed] = await raceInOrder(
        'items',
        fixture.item.id,
        () => fixture.requestReservation(buildDays(2)),
        () => CONCURRENT_CHANGES[changeName](fixture),
      );
      expect(formatOutcome(changed)).toBe(expectedOutcome);
      expect((await fixture.fetchReservation(created.body)).status).toBe(
        expectedStatus,
      );
    },
  );

  it.each([
    ['removeMember', 'memberships', {error: {code: 'not_found'}}],
    ['deleteAccount', 'users', {error: {code: 'not_found'}}],
    ['deleteGroup', 'groups', {error: {code: 'not_found'}}],
    ['changeTimeZone', 'groups', {start: '2027-03-01T15:00:00.000Z'}],
    ['archiveItem', 'items', {error: {code: 'item_archived'}}],
  ])('sees an earlier %s', async (changeName, tableName, expectedBody) => {
    const fixture = await createLendingFixture(server);
    const {member, group, item} = fixture;
    const rowId = {
      memberships: member.membershipId,
      users: member.userId,
      groups: group.id,
      items: item.id,
    }[tableName];
    const [, created] = await raceInOrder(
      tableName,
      rowId,
      () => CONCURRENT_CHANGES[changeName](fixture),
      () => fixture.requestReservation(buildDays(2)),
    );
    expect(created.body).toMatchObject(expectedBody);
  });
});
