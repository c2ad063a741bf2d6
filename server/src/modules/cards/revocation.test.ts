import {expect, it} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {buildDays} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

it("cancels a revoked card's upcoming reservation, and keeps its loan for an admin to return", async () => {
  const {
    admin,
    group,
    createLoan,
    createReservation,
    fetchReservation,
    requestAction,
  } = await createLendingFixture(server);
  const card = await group.addCard();
  const loan = await createLoan({}, card);
  const reservation = await createReservation(buildDays(20), card);

  await admin.delete(`/memberships/${card.membershipId}`);

  expect((await fetchReservation(reservation)).status).toBe('cancelled');
  expect(
    (await admin.get(`/groups/${group.id}/loans?view=open`)).body.data,
  ).toMatchObject([{id: loan.id, status: 'on_loan', borrowerName: 'Desk 1'}]);
  expect((await requestAction(loan, 'return', admin)).body.status).toBe(
    'returned',
  );
});
