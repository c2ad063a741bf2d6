import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {buildFileForm, requireSuccess} from '../../../../dev/apiClient';
import {createLendingFixture} from '../../../../test/support/lending';
import {formatOutcome, recordEvents} from '../../../../test/support/outcomes';
import {
  buildDays,
  getDate,
  getTimestamp,
} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();
const CONDITION = {text: 'One leg is bent'};

async function uploadPhoto(client) {
  const image = await sharp({
    create: {width: 8, height: 8, channels: 3, background: 'red'},
  })
    .png()
    .toBuffer();
  const {url} = await requireSuccess(
    client.post(
      '/uploads',
      buildFileForm('leg.png', image, {purpose: 'message'}),
    ),
  );
  return url;
}

describe('condition reports', () => {
  it('stores the note and photo of a repeated return once', async () => {
    const {admin, member, createLoan, requestAction} =
      await createLendingFixture(server);
    const events = recordEvents(server, 'conditionReported');
    const loan = await createLoan();
    const body = {
      condition: {...CONDITION, imageUrls: [await uploadPhoto(member)]},
    };
    await requestAction(loan, 'return', member, body);
    expect(
      (await requestAction(loan, 'return', member, body)).body,
    ).toMatchObject({status: 'returned', conditionNote: CONDITION.text});
    expect(events).toHaveLength(1);
    expect(
      (await admin.get(`/reservations/${loan.id}/messages`)).body.data,
    ).toMatchObject([{...CONDITION, imageUrls: [expect.any(String)]}]);
  });

  it("leaves the loan open when the report references another user's upload", async () => {
    const {admin, member, createLoan, requestAction, fetchReservation} =
      await createLendingFixture(server);
    const loan = await createLoan();
    const body = {condition: {imageUrls: [await uploadPhoto(admin)]}};
    expect((await requestAction(loan, 'return', member, body)).status).toBe(
      422,
    );
    expect(await fetchReservation(loan)).toMatchObject({
      status: 'on_loan',
      conditionNote: null,
    });
  });

  it('accepts one report within 24 hours after the return', async () => {
    const {member, createLoan, requestAction} = await createLendingFixture(
      server,
      {stock: 2},
    );
    const [loan, unreportedLoan] = [await createLoan(), await createLoan()];
    const sendReport = async (reservation, body = CONDITION) =>
      (await requestAction(reservation, 'condition', member, body)).status;
    expect(await sendReport(loan)).toBe(409);
    await requestAction(loan, 'return');
    await requestAction(unreportedLoan, 'return');
    expect(await sendReport(loan, {text: ' '})).toBe(422);
    expect(await sendReport(loan)).toBe(200);
    expect(await sendReport(loan, {text: 'Another note'})).toBe(409);
    await server.setClock(getTimestamp(2, '10:00'));
    expect(await sendReport(unreportedLoan)).toBe(409);
  });
});

describe('POST /reservations/:id/block-for-repair', () => {
  it('blocks 7 days for an admin who confirms the conflicts, which exclude the returned loan', async () => {
    const {admin, member, item, createLoan, createReservation, requestAction} =
      await createLendingFixture(server, {userReturn: false});
    const loan = await createLoan({endDate: getDate(2)});
    const laterReservation = await createReservation(buildDays(4));
    const requestBlock = (body, client = admin) =>
      requestAction(loan, 'block-for-repair', client, body);
    expect(formatOutcome(await requestBlock())).toBe('409 invalid_transition');
    await requestAction(loan, 'return', member, {condition: CONDITION});
    expect((await requestBlock({}, member)).status).toBe(403);
    expect((await requestBlock({endDate: getDate(0)})).status).toBe(422);
    expect((await requestBlock()).body.error.details.conflicts).toMatchObject([
      {reservationId: laterReservation.id},
    ]);
    expect((await requestBlock({confirmConflicts: true})).body.actions).toEqual(
      ['confirm', 'reject'],
    );
    expect(
      (await admin.get(`/items/${item.id}`)).body.blockedRanges,
    ).toMatchObject([buildDays(1, 7)]);
  });
});
