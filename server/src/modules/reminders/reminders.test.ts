import {afterAll, beforeAll, expect, it} from 'vitest';
import {completeOnboarding, submitCheckout} from '../../../../dev/paymentPages';
import {createLendingFixture} from '../../../../test/support/lending';
import {
  buildDays,
  buildHours,
  getDate,
  getTimestamp,
} from '../../../../test/support/periods';
import {startServerProcess} from '../../../../test/support/serverProcess';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();
let secondProcess;

beforeAll(async () => {
  secondProcess = await startServerProcess(server);
});
afterAll(() => secondProcess.stop());

/** Runs the jobs of both processes at once, and returns the kinds that either has pushed to user. */
async function listKindsAt(user, dayNumber, time) {
  const now = getTimestamp(dayNumber, time);
  const clients = [server.anonymous, secondProcess.anonymous];
  await Promise.all(clients.map(client => client.post('/dev/clock', {now})));
  const responses = await Promise.all(
    clients.map(client => client.get('/dev/push')),
  );
  return responses
    .flatMap(({body}) => body.data)
    .filter(push => push.userId === user.userId)
    .map(push => push.kind)
    .sort();
}

it.each([
  [
    'day',
    buildDays(10, 12),
    [
      [8, '23:59'],
      [9, '00:00'],
      [10, '09:00'],
      [11, '23:59'],
      [12, '00:00'],
      [13, '00:59'],
      [13, '01:00'],
    ],
  ],
  [
    'hourly',
    buildHours(10, '14:00', '17:00'),
    ['12:59', '13:00', '14:00', '15:59', '16:00', '17:59', '18:00'].map(
      time => [10, time],
    ),
  ],
])(
  'sends each %s reminder once, at its time, with two processes',
  async (_type, period, times) => {
    const {member, createReservation, requestAction} =
      await createLendingFixture(server, {hourly: true});
    const reservation = await createReservation(period);
    const [
      beforePickup,
      atPickup,
      atStart,
      beforeDue,
      atDue,
      beforeOverdue,
      atOverdue,
    ] = times;

    expect(await listKindsAt(member, ...beforePickup)).toEqual([]);
    expect(await listKindsAt(member, ...atPickup)).toEqual(['pickup']);
    await listKindsAt(member, ...atStart);
    await requestAction(reservation, 'pickup');
    expect(await listKindsAt(member, ...beforeDue)).toEqual(['pickup']);
    expect(await listKindsAt(member, ...atDue)).toEqual(['due', 'pickup']);
    expect(await listKindsAt(member, ...beforeOverdue)).toEqual([
      'due',
      'pickup',
    ]);
    expect(await listKindsAt(member, ...atOverdue)).toEqual([
      'due',
      'overdue',
      'pickup',
    ]);
    expect(await listKindsAt(member, 20)).toHaveLength(3);
  },
);

it('sends none that was past at creation, and none after return or cancellation', async () => {
  const {member, createLoan, createReservation, requestAction} =
    await createLendingFixture(server, {
      stock: 3,
      maxDays: 3,
      userReturn: false,
    });
  const tomorrow = await createReservation(buildDays(2));
  await requestAction(await createLoan(), 'return');
  await requestAction(await createReservation(buildDays(4)), 'cancel');
  expect(await listKindsAt(member, 1, '10:00')).toEqual([]);
  await requestAction(tomorrow, 'cancel');
  expect(await listKindsAt(member, 3)).toEqual([]);
  expect(await listKindsAt(member, 6)).toEqual([]);
});

it('sends only those that still apply after three days of downtime', async () => {
  const {member, createLoan, createReservation} = await createLendingFixture(
    server,
    {stock: 2, maxDays: 2},
  );
  await createLoan();
  await createReservation(buildDays(3));
  expect(await listKindsAt(member, 4)).toEqual(['cancelled', 'overdue']);
});

it('holds a reminder that falls due during checkout until the payment', async () => {
  const {group, member, createReservation} = await createLendingFixture(
    server,
    {hourly: true, price: 200},
  );
  await completeOnboarding(group);
  await listKindsAt(member, 1, '09:55');
  const {checkoutUrl} = await createReservation(
    buildHours(1, '11:00', '15:00'),
  );
  expect(await listKindsAt(member, 1, '10:01')).toEqual([]);
  await submitCheckout(checkoutUrl);
  expect(await listKindsAt(member, 1, '10:02')).toEqual(['paid', 'pickup']);
});

it('moves reminders with an extension, also one that was already sent', async () => {
  const {member, createLoan, requestAction} =
    await createLendingFixture(server);
  const loan = await createLoan({endDate: getDate(3)});
  expect(await listKindsAt(member, 3)).toEqual(['due']);
  await requestAction(loan, 'extend', member, {endDate: getDate(6)});
  expect(await listKindsAt(member, 5)).toEqual(['due']);
  expect(await listKindsAt(member, 6)).toEqual(['due', 'due']);
});

it("tells admins of a card's overdue loan", async () => {
  const {admin, group, createLoan} = await createLendingFixture(server, {
    maxDays: 1,
  });
  await createLoan({}, await group.addCard());
  expect(await listKindsAt(admin, 2, '01:00')).toEqual([
    'borrowed',
    'cardOverdue',
  ]);
});

it('lists an 08:00 alert until its time, although its reminder was sent at midnight', async () => {
  const {member, createLoan, requestAction} = await createLendingFixture(
    server,
    {maxDays: 3},
  );
  const loan = await createLoan();
  const listAlerts = async () =>
    (await member.get('/reminders')).body.data.map(
      ({kind, alertAt}) => `${kind} ${alertAt.slice(8, 16)}`,
    );
  await listKindsAt(member, 3, '07:00');
  expect(await listAlerts()).toEqual(['due 03T08:00', 'overdue 04T08:00']);
  await listKindsAt(member, 3, '08:01');
  expect(await listAlerts()).toEqual(['overdue 04T08:00']);
  await requestAction(loan, 'return');
  expect(await listAlerts()).toEqual([]);
});
