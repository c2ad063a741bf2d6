import {ITEM_LIMITS} from '@lendcrate/domain';
import {expect, test} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {formatOutcome} from '../../../../test/support/outcomes';
import {buildDays, getTimestamp} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

test('a blocked range needs confirmConflicts over a reservation, ignores a repeat and can be removed', async () => {
  const {admin, item, createReservation, requestReservation} =
    await createLendingFixture(server);
  const path = `/items/${item.id}/blocked-ranges`;
  await createReservation(buildDays(10));
  expect(formatOutcome(await admin.post(path, buildDays(10, 12)))).toBe(
    '409 unconfirmed_conflicts',
  );

  const {body: range} = await admin.post(path, {
    ...buildDays(10, 12),
    confirmConflicts: true,
  });
  expect((await admin.post(path, buildDays(10, 12))).body).toEqual(range);
  expect((await requestReservation(buildDays(12))).status).toBe(409);
  expect((await admin.delete(`${path}/${range.id}`)).status).toBe(204);
  expect((await requestReservation(buildDays(12))).status).toBe(201);
});

test('returns 409 past ITEM_LIMITS.blockedRangeCount', async () => {
  const group = await server.createGroup();
  const {id} = await group.createItem({
    blockedRanges: Array.from(
      {length: ITEM_LIMITS.blockedRangeCount},
      (_, index) => buildDays(index + 2),
    ),
  });
  expect(
    formatOutcome(
      await group.admin.post(`/items/${id}/blocked-ranges`, buildDays(1)),
    ),
  ).toBe('409 blocked_range_limit_reached');
});

test('locks the time zone until the last range has ended', async () => {
  const group = await server.createGroup();
  await group.createItem({blockedRanges: [buildDays(1)]});
  const changeTimeZone = () =>
    group.admin.patch(`/groups/${group.id}`, {timeZone: 'America/New_York'});
  expect(formatOutcome(await changeTimeZone())).toBe('409 time_zone_locked');
  await server.setClock(getTimestamp(2, '00:01'));
  expect(formatOutcome(await changeTimeZone())).toBe('200');
  expect((await group.admin.get(`/groups/${group.id}/today`)).body).toEqual({
    today: '2027-03-01',
  });
});
