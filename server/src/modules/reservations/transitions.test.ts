import {describe, expect, it} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {formatOutcome, recordEvents} from '../../../../test/support/outcomes';
import {
  buildDays,
  buildHours,
  getDate,
  getTimestamp,
} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

describe('pickup, return and cancel', () => {
  it('applies each transition once when it is repeated', async () => {
    const {createReservation, requestReservation, requestAction} =
      await createLendingFixture(
        server,
        {userReturn: true},
        {userReturnDefault: false},
      );
    const events = recordEvents(server, 'reservationChanged');
    const reservation = await createReservation(buildDays(1, 2));
    const statuses = [];
    for (const action of [
      'return',
      'pickup',
      'pickup',
      'cancel',
      'return',
      'return',
    ]) {
      const {body} = await requestAction(reservation, action);
      statuses.push(body.status ?? body.error.code);
    }
    expect(statuses).toEqual([
      'invalid_transition',
      'on_loan',
      'on_loan',
      'invalid_transition',
      'returned',
      'returned',
    ]);
    expect(events.map(event => event.action)).toEqual([
      'created',
      'pickedUp',
      'returned',
    ]);
    expect((await requestReservation(buildDays(1, 2))).status).toBe(201);
  });

  it('keeps returned_pending past its end until an admin rejects or confirms it', async () => {
    const {admin, createLoan, requestAction, fetchReservation} =
      await createLendingFixture(server, {}, {userReturnDefault: false});
    const loan = await createLoan({endDate: getDate(2)});
    await requestAction(loan, 'return');
    expect((await requestAction(loan, 'confirm')).status).toBe(403);
    expect((await requestAction(loan, 'reject')).status).toBe(403);
    await server.setClock(getTimestamp(5));
    expect(await fetchReservation(loan)).toMatchObject({
      status: 'returned_pending',
      actions: ['confirm', 'reject'],
    });
    expect((await requestAction(loan, 'reject', admin)).body).toMatchObject({
      status: 'overdue',
      returnedAt: null,
    });
    await requestAction(loan, 'return');
    expect((await requestAction(loan, 'confirm', admin)).body.status).toBe(
      'returned',
    );
  });

  it('lets an admin return and cancel for the borrower, and hides both from others', async () => {
    const {group, admin, createLoan, createReservation, requestAction} =
      await createLendingFixture(server, {userReturn: false});
    const loan = await createLoan();
    const reservation = await createReservation(buildDays(20));
    for (const client of [
      await group.addMember(),
      (await server.createGroup()).admin,
    ]) {
      expect((await client.get(`/reservations/${loan.id}`)).status).toBe(404);
      expect(
        (await client.get(`/reservations/${loan.id}/extension`)).status,
      ).toBe(404);
      for (const action of [
        'pickup',
        'return',
        'cancel',
        'confirm',
        'reject',
        'extend',
      ]) {
        expect((await requestAction(reservation, action, client)).status).toBe(
          404,
        );
      }
    }
    expect((await requestAction(loan, 'return', admin)).body.status).toBe(
      'returned',
    );
    expect(
      (await requestAction(reservation, 'cancel', admin)).body,
    ).toMatchObject({status: 'cancelled', cancelReason: 'admin'});
  });

  it("moves start on an early pickup, ignoring the reservation's own grace", async () => {
    const {admin, createReservation, requestAction} =
      await createLendingFixture(server, {graceBefore: 1});
    const earlierReservation = await createReservation(buildDays(2), admin);
    const reservation = await createReservation(buildDays(5, 6));
    expect(
      (await requestAction(reservation, 'pickup')).body.error,
    ).toMatchObject({code: 'pickup_too_early', details: {date: getDate(5)}});
    await requestAction(earlierReservation, 'cancel', admin);
    expect((await requestAction(reservation, 'pickup')).body).toMatchObject({
      ...buildDays(1, 6),
      status: 'on_loan',
    });
  });
});

describe('scheduled jobs', () => {
  it('marks a loan overdue at its end and counts it through today', async () => {
    const {createLoan, requestReservation, requestAction, fetchReservation} =
      await createLendingFixture(server);
    const loan = await createLoan({endDate: getDate(5)});
    await server.setClock(getTimestamp(5, '23:55'));
    expect((await fetchReservation(loan)).status).toBe('on_loan');
    await server.setClock(getTimestamp(6, '00:00'));
    expect((await fetchReservation(loan)).status).toBe('overdue');
    await server.setClock(getTimestamp(15));
    expect((await requestReservation(buildDays(15))).status).toBe(409);
    expect((await requestReservation(buildDays(16))).status).toBe(201);
    expect((await requestAction(loan, 'return')).body.status).toBe('returned');
  });

  it('cancels as unavailable after a pickup refused for lack of units, and otherwise as no_show', async () => {
    const {
      admin,
      createLoan,
      createReservation,
      requestAction,
      fetchReservation,
    } = await createLendingFixture(server);
    await createLoan({endDate: getDate(1)}, admin);
    const refused = await createReservation(buildDays(2));
    const unattempted = await createReservation(buildDays(3));
    await server.setClock(getTimestamp(2));
    expect(formatOutcome(await requestAction(refused, 'pickup'))).toBe(
      '409 units_checked_out',
    );
    expect(formatOutcome(await requestAction(unattempted, 'pickup'))).toBe(
      '409 pickup_too_early',
    );
    await server.setClock(getTimestamp(9));
    expect(await fetchReservation(refused)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'unavailable',
    });
    expect(await fetchReservation(unattempted)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'no_show',
    });
  });
});

describe('POST /reservations/:id/extend', () => {
  it("checks maxDays and the added period, ignoring the reservation's own grace", async () => {
    const {admin, member, createReservation, requestAction} =
      await createLendingFixture(server, {maxDays: 6, graceAfter: 1});
    const reservation = await createReservation(buildDays(2, 3));
    await createReservation(buildDays(7), admin);
    expect(
      (await member.get(`/reservations/${reservation.id}/extension`)).body
        .longestPeriod,
    ).toMatchObject(buildDays(2, 6));
    for (const [body, expectedOutcome] of [
      [{endDate: getDate(8)}, '422 max_days_exceeded'],
      [{endDate: getDate(7)}, '409 not_available'],
      [{endDate: getDate(2)}, '422 end_not_later'],
      [{endTime: '12:00'}, '422 validation_failed'],
      [{endDate: getDate(6)}, '200'],
      [{endDate: getDate(6)}, '200'],
    ]) {
      expect(
        formatOutcome(await requestAction(reservation, 'extend', member, body)),
      ).toBe(expectedOutcome);
    }
    expect((await requestAction(reservation, 'cancel')).body).toMatchObject(
      buildDays(2, 6),
    );
    expect(
      formatOutcome(
        await requestAction(reservation, 'extend', member, {
          endDate: getDate(6),
        }),
      ),
    ).toBe('409 invalid_transition');
  });

  it('extends an hourly reservation to 24:00', async () => {
    const {admin, createReservation, requestAction} =
      await createLendingFixture(server, {hourly: true});
    const reservation = await createReservation(
      buildHours(2, '09:00', '10:00'),
    );
    expect(
      (await requestAction(reservation, 'extend', admin, {endTime: '24:00'}))
        .body,
    ).toMatchObject({
      endDate: getDate(2),
      endTime: '24:00',
      end: '2027-03-03T00:00:00.000Z',
    });
  });

  it('sets an overdue loan to on_loan only when its new end is after now', async () => {
    const {member, createLoan, requestAction} =
      await createLendingFixture(server);
    const loan = await createLoan({endDate: getDate(2)});
    await server.setClock(getTimestamp(5));
    expect(
      (await requestAction(loan, 'extend', member, {endDate: getDate(4)})).body
        .status,
    ).toBe('overdue');
    expect(
      (await requestAction(loan, 'extend', member, {endDate: getDate(5)})).body
        .status,
    ).toBe('on_loan');
  });
});
