import {createdReservationSchema} from '@lendcrate/domain';
import {describe, expect, it} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {formatOutcome, recordEvents} from '../../../../test/support/outcomes';
import {buildDays, buildHours, getDate} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

describe('POST /reservations', () => {
  it("stores inclusive days as an exclusive interval in the owner group's time zone", async () => {
    const {requestReservation} = await createLendingFixture(
      server,
      {},
      {timeZone: 'Asia/Tokyo'},
    );
    const {status, body} = await requestReservation(buildDays(10, 12));
    expect(status).toBe(201);
    expect(createdReservationSchema.strict().parse(body)).toMatchObject({
      ...buildDays(10, 12),
      status: 'reserved',
      qty: 1,
      start: '2027-03-09T15:00:00.000Z',
      end: '2027-03-12T15:00:00.000Z',
      fee: 0,
      currency: 'EUR',
      checkoutUrl: null,
      itemName: 'Tripod',
      groupName: 'Film club',
      borrowerName: 'Mina',
      actions: ['pickup', 'cancel', 'extend'],
    });
  });

  it('gives the same refusal as the quote and creates nothing', async () => {
    const {
      admin,
      member,
      item,
      buildInput,
      requestReservation,
      createReservation,
    } = await createLendingFixture(server, {maxDays: 3, graceAfter: 1});
    await createReservation(buildDays(10, 12), admin);
    await admin.post(`/items/${item.id}/blocked-ranges`, buildDays(20, 21));
    for (const [fields, expectedOutcome] of [
      [buildDays(2, 5), '422 max_days_exceeded'],
      [buildDays(0, 1), '422 start_in_past'],
      [buildDays(732), '422 start_too_late'],
      [buildDays(3, 2), '422 end_not_later'],
      [buildHours(2, '09:00', '10:00'), '422 hourly_not_allowed'],
      [buildHours(2, '09:15', '10:00'), '422 validation_failed'],
      [
        {startDate: '2027-02-30', endDate: '2027-03-02'},
        '422 validation_failed',
      ],
      [{...buildDays(2), qty: 0}, '422 validation_failed'],
      [{...buildDays(2), qty: 2 ** 40}, '422 validation_failed'],
      [{}, '422 validation_failed'],
      [{...buildDays(2), qty: 2}, '409 not_available'],
      [buildDays(13), '409 not_available'],
      [buildDays(19, 20), '409 blocked_range'],
    ]) {
      const response = await requestReservation(fields);
      expect(formatOutcome(response), JSON.stringify(fields)).toBe(
        expectedOutcome,
      );
      expect('fieldErrors' in response.body.error).toBe(
        response.status === 422,
      );
      expect(
        (await member.post('/reservations/quote', buildInput(fields))).body,
      ).toEqual(response.body);
    }
    expect((await member.get('/reservations')).body.data).toEqual([]);
    expect((await requestReservation(buildDays(14))).status).toBe(201);
    expect((await requestReservation(buildDays(9))).status).toBe(201);
  });

  it('names the next free period, however far from the request', async () => {
    const {admin, item, requestReservation, createReservation} =
      await createLendingFixture(server);
    await createReservation(buildDays(2, 15));
    await createReservation(buildDays(17, 30));
    await admin.post(`/items/${item.id}/blocked-ranges`, buildDays(31, 90));
    expect(
      (await requestReservation(buildDays(2, 3))).body.error.details,
    ).toEqual({
      itemId: item.id,
      itemName: 'Tripod',
      availableQty: 0,
      nextAvailable: {...buildDays(91, 92), startTime: null, endTime: null},
    });
  });

  it('applies 30 grace days on both sides', async () => {
    const {member, buildInput, createReservation} = await createLendingFixture(
      server,
      {graceBefore: 30, graceAfter: 30},
      {timeZone: 'Pacific/Auckland'},
    );
    await createReservation(buildDays(50));
    const quotes = await Promise.all(
      [19, 20, 80, 81].map(day =>
        member.post('/reservations/quote', buildInput(buildDays(day))),
      ),
    );
    expect(quotes.map(quote => quote.status)).toEqual([200, 409, 409, 200]);
  });

  it('counts the reservations of every group that lists the item', async () => {
    const {group, admin, item, requestReservation, createReservation} =
      await createLendingFixture(server);
    const otherGroup = await server.createGroup({
      admin,
      timeZone: 'Asia/Tokyo',
    });
    const otherMember = await otherGroup.addMember();
    const requestDay = day =>
      requestReservation(
        {...buildDays(day), groupId: otherGroup.id},
        otherMember,
      );
    expect((await requestDay(3)).status).toBe(404);
    await admin.patch(`/items/${item.id}`, {
      groupIds: [group.id, otherGroup.id],
    });
    await createReservation(buildDays(2));
    expect((await requestDay(2)).status).toBe(409);
    expect((await requestDay(3)).body).toMatchObject({
      groupId: otherGroup.id,
      start: '2027-03-03T00:00:00.000Z',
    });
  });

  it('refuses an archived item', async () => {
    const {admin, item, requestReservation} =
      await createLendingFixture(server);
    await admin.delete(`/items/${item.id}`);
    expect(formatOutcome(await requestReservation(buildDays(2)))).toBe(
      '409 item_archived',
    );
  });

  it('publishes the first message unless it is empty', async () => {
    const {createReservation} = await createLendingFixture(server);
    const events = recordEvents(server, 'reservationChanged');
    await createReservation({
      ...buildDays(2),
      message: {text: 'For the school play'},
    });
    await createReservation({...buildDays(3), message: {text: ' '}});
    expect(events.map(event => event.message)).toEqual([
      {text: 'For the school play', imageUrls: []},
      undefined,
    ]);
  });
});

describe('non-members', () => {
  it('need an account, the qrCode and allowNonMembers', async () => {
    const {group, admin, item} = await createLendingFixture(server);
    const user = await server.createUser();
    const card = await (await server.createGroup()).addCard();
    const requestAs = (client, access) =>
      client.post('/reservations', {
        itemId: item.id,
        ...buildDays(2),
        ...access,
      });
    expect((await requestAs(user, {qrCode: item.qrCode})).status).toBe(404);
    await admin.patch(`/items/${item.id}`, {allowNonMembers: true});
    for (const access of [{}, {groupId: group.id}, {qrCode: '0000000000'}]) {
      expect((await requestAs(user, access)).status).toBe(404);
    }
    expect((await requestAs(card, {qrCode: item.qrCode})).status).toBe(404);
    expect(
      (await requestAs(user, {qrCode: item.qrCode.toLowerCase()})).body,
    ).toMatchObject({
      groupId: group.id,
      groupName: null,
      qrCode: item.qrCode,
      borrowerUserId: user.userId,
      borrowerMembershipId: null,
    });
  });

  it('can send the qrCode with a groupId that does not list the item', async () => {
    const {group, item, buildInput} = await createLendingFixture(server, {
      allowNonMembers: true,
    });
    const {id: groupId, admin: user} = await server.createGroup();
    const input = buildInput({...buildDays(2), groupId, qrCode: item.qrCode});
    expect((await user.post('/reservations/quote', input)).status).toBe(200);
    expect((await user.post('/reservations', input)).body.groupId).toBe(
      group.id,
    );
  });

  it('do not include a member who sends only the qrCode', async () => {
    const {member, item, createReservation} =
      await createLendingFixture(server);
    const reservation = await createReservation({
      ...buildDays(2),
      groupId: undefined,
      qrCode: item.qrCode,
    });
    expect(reservation.borrowerMembershipId).toBe(member.membershipId);
  });
});

describe('POST /reservations/borrow-now', () => {
  it('starts a loan for the proposed period', async () => {
    const {admin, member, item, buildInput, createLoan, createReservation} =
      await createLendingFixture(server);
    await createReservation(buildDays(6), admin);
    expect(
      (await member.get(`/items/${item.id}/lending`)).body.borrowNow,
    ).toMatchObject(buildDays(1, 5));
    expect(await createLoan()).toMatchObject({
      ...buildDays(1, 5),
      status: 'on_loan',
    });
    expect(
      (await admin.post('/reservations/borrow-now', buildInput())).body.error,
    ).toMatchObject({
      code: 'not_available',
      details: {nextAvailable: buildDays(7)},
    });
  });

  it('takes an endDate or an endTime, also from a card', async () => {
    const {group, createLoan} = await createLendingFixture(server, {
      stock: 2,
      hourly: true,
    });
    expect(await createLoan({endDate: getDate(2)})).toMatchObject(
      buildDays(1, 2),
    );
    expect(
      await createLoan({endTime: '11:00'}, await group.addCard()),
    ).toMatchObject({
      startTime: '09:00',
      endTime: '11:00',
      borrowerName: 'Desk 1',
      borrowerUserId: null,
    });
  });

  it('refuses a priced item', async () => {
    const {admin, member, item, buildInput} =
      await createLendingFixture(server);
    await admin.patch(`/items/${item.id}`, {price: 200});
    expect(
      (await member.get(`/items/${item.id}/lending`)).body.borrowNow,
    ).toBeNull();
    expect(
      formatOutcome(
        await member.post('/reservations/borrow-now', buildInput()),
      ),
    ).toBe('409 free_items_only');
  });
});
