import {expect, it} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {formatOutcome} from '../../../../test/support/outcomes';
import {
  buildDays,
  getDate,
  getTimestamp,
} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

it('lets only an admin extend for a non-member once allowNonMembers is false', async () => {
  const {admin, item, createReservation, requestAction, fetchReservation} =
    await createLendingFixture(server, {allowNonMembers: true});
  const nonMember = await server.createUser();
  const reservation = await createReservation(
    {...buildDays(3), qrCode: item.qrCode},
    nonMember,
  );
  const extendUntil = async (dayNumber, client) =>
    formatOutcome(
      await requestAction(reservation, 'extend', client, {
        endDate: getDate(dayNumber),
      }),
    );
  expect(await extendUntil(4, nonMember)).toBe('200');

  await admin.patch(`/items/${item.id}`, {allowNonMembers: false});
  expect(await extendUntil(5, nonMember)).toBe('403 forbidden');
  expect((await fetchReservation(reservation, nonMember)).actions).toEqual([
    'pickup',
    'cancel',
  ]);
  expect(await extendUntil(5, admin)).toBe('200');
});

it('extends an overdue loan over an elapsed blocked range, but not into a future one', async () => {
  const {member, createLoan, requestAction} = await createLendingFixture(
    server,
    {blockedRanges: [buildDays(3), buildDays(9)]},
  );
  const loan = await createLoan({endDate: getDate(2)});
  await server.setClock(getTimestamp(6));
  const extendUntil = dayNumber =>
    requestAction(loan, 'extend', member, {endDate: getDate(dayNumber)});
  expect(
    (await member.get(`/reservations/${loan.id}/extension`)).body.longestPeriod,
  ).toMatchObject(buildDays(1, 8));
  expect(formatOutcome(await extendUntil(9))).toBe('409 blocked_range');
  expect((await extendUntil(8)).body.status).toBe('on_loan');
});
