import {dayScheduleSchema, itemLendingSchema} from '@lendcrate/domain';
import {describe, expect, it} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {buildDays, buildHours, getDate} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

describe('GET /items/:id/availability', () => {
  const buildPath = (item, query) =>
    `/items/${item.id}/availability?${new URLSearchParams(query)}`;

  it("lists each day's minimum, 0 when blocked, and whether a slot is free", async () => {
    const {admin, member, item, createReservation} = await createLendingFixture(
      server,
      {stock: 3, hourly: true},
      {timeZone: 'America/Los_Angeles'},
    );
    await createReservation(buildDays(2, 3));
    await createReservation({...buildHours(3, '23:30', '24:00'), qty: 2});
    await admin.post(`/items/${item.id}/blocked-ranges`, buildDays(5));
    await createReservation({...buildDays(6), qty: 3});
    expect(
      (await member.get(buildPath(item, buildDays(2, 6)))).body.data,
    ).toEqual([
      {date: getDate(2), availableQty: 2, isBlocked: false, hasFreeSlot: true},
      {date: getDate(3), availableQty: 0, isBlocked: false, hasFreeSlot: true},
      {date: getDate(4), availableQty: 3, isBlocked: false, hasFreeSlot: true},
      {date: getDate(5), availableQty: 0, isBlocked: true, hasFreeSlot: false},
      {date: getDate(6), availableQty: 0, isBlocked: false, hasFreeSlot: false},
    ]);
  });

  it('takes 1 to 366 days, and a qrCode from a non-member', async () => {
    const {member, item} = await createLendingFixture(server, {
      allowNonMembers: true,
    });
    const user = await server.createUser();
    expect(
      (await member.get(buildPath(item, buildDays(1, 366)))).body.data,
    ).toHaveLength(366);
    expect((await member.get(buildPath(item, buildDays(1, 367)))).status).toBe(
      422,
    );
    expect((await member.get(buildPath(item, buildDays(2, 1)))).status).toBe(
      422,
    );
    expect((await user.get(buildPath(item, buildDays(1)))).status).toBe(404);
    expect(
      (await user.get(buildPath(item, {...buildDays(1), qrCode: item.qrCode})))
        .status,
    ).toBe(200);
  });
});

describe('GET /items/:id/schedule', () => {
  it('shows a borrower name only to the same group, managers and the borrower', async () => {
    const {group, admin, item, createReservation} = await createLendingFixture(
      server,
      {hourly: true, allowNonMembers: true},
    );
    const otherGroup = await server.createGroup({admin});
    await admin.patch(`/items/${item.id}`, {
      groupIds: [group.id, otherGroup.id],
    });
    const otherMember = await otherGroup.addMember('Omar');
    const nonMember = await server.createUser('Nell');
    await createReservation(buildHours(2, '09:00', '09:30'));
    await createReservation(
      {...buildHours(2, '10:00', '10:30'), groupId: otherGroup.id},
      otherMember,
    );
    await createReservation(
      {...buildHours(2, '11:00', '12:00'), qrCode: item.qrCode},
      nonMember,
    );

    for (const [client, expectedNames, expectedIdCount] of [
      [admin, ['Mina', 'Omar', 'Nell'], 3],
      [await group.addMember(), ['Mina', null, null], 0],
      [otherMember, [null, 'Omar', null], 1],
      [nonMember, [null, null, 'Nell'], 1],
    ]) {
      const {body} = await client.get(
        `/items/${item.id}/schedule?date=${getDate(2)}&qrCode=${item.qrCode}`,
      );
      const {reservations, slots} = dayScheduleSchema.parse(body);
      expect(reservations.map(entry => entry.borrowerName)).toEqual(
        expectedNames,
      );
      expect(reservations.filter(entry => entry.id)).toHaveLength(
        expectedIdCount,
      );
      expect(
        slots
          .filter(slot => slot.availableQty === 0)
          .map(slot => slot.startTime),
      ).toEqual(['09:00', '10:00', '11:00', '11:30']);
    }
  });
});

describe('GET /items/:id/lending', () => {
  it("gives the item's local time and the caller's started reservation", async () => {
    const {admin, member, item, createReservation} = await createLendingFixture(
      server,
      {},
      {timeZone: 'Pacific/Honolulu'},
    );
    const later = await createReservation(buildDays(5));
    const started = await createReservation(buildDays(0, 1));
    expect(
      itemLendingSchema.parse(
        (await member.get(`/items/${item.id}/lending`)).body,
      ),
    ).toMatchObject({
      today: '2027-02-28',
      currentSlot: '23:00',
      latestStartDate: getDate(730),
      borrowNow: null,
      nextAvailableDate: getDate(2),
      reservations: [{id: started.id}, {id: later.id}],
      startedReservationId: started.id,
    });
    expect((await admin.get(`/items/${item.id}/lending`)).body).toMatchObject({
      reservations: [],
      startedReservationId: null,
    });
  });
});
