import {expect, it} from 'vitest';
import {completeOnboarding} from '../../../../dev/paymentPages';
import {createLendingFixture} from '../../../../test/support/lending';
import {buildDays, getTimestamp} from '../../../../test/support/periods';
import {createPaidFixture} from '../../../../test/support/payments';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

const runJobs = () => server.setClock(server.clock.now());
const listNotifications = async client =>
  (await client.get('/notifications')).body.data;
const listKinds = async client =>
  (await listNotifications(client)).map(({kind}) => kind).reverse();

async function deliverMails({email}) {
  await runJobs();
  return server.listMails(email);
}

it('delivers a new reservation to the list, email and push of admins, and not to the actor', async () => {
  const {admin, member, createReservation} = await createLendingFixture(server);
  const {id} = await createReservation(buildDays(10, 12));

  const [mail] = await deliverMails(admin);

  expect(mail.subject).toBe('Mina reserved Tripod');
  expect(mail.text).toContain(`${server.url}/app/reservations/${id}`);
  expect(
    server.pushGateway.pushes.filter(push => push.payload.reservationId === id),
  ).toMatchObject([{userId: admin.userId, kind: 'reserved'}]);
  expect(await listNotifications(admin)).toMatchObject([
    {reservationId: id, period: buildDays(10, 12), isRead: false},
  ]);
  expect(await listKinds(member)).toEqual([]);
});

it('sends several of one kind as one email, in the language of the recipient', async () => {
  const {admin, createReservation} = await createLendingFixture(server, {
    name: '{{actorName}} $&',
  });
  await admin.patch('/me', {locale: 'ja'});
  await Promise.all([10, 11, 12].map(day => createReservation(buildDays(day))));
  expect(await deliverMails(admin)).toMatchObject([
    {subject: 'Minaさんが「{{actorName}} $&」を予約しました(ほか2件)'},
  ]);
});

it('marks only the given and older notifications as read', async () => {
  const {admin, member, createReservation} = await createLendingFixture(server);
  await createReservation(buildDays(10));
  await createReservation(buildDays(11));
  const [newest] = await listNotifications(admin);
  await createReservation(buildDays(12));
  expect((await member.post(`/notifications/${newest.id}/read`)).status).toBe(
    404,
  );
  await admin.post(`/notifications/${newest.id}/read`);
  expect((await admin.get('/notifications/unread-count')).body).toEqual({
    unreadCount: 1,
  });
});

it('notifies the other party of messages, returns, conflicts and cancellations', async () => {
  const {admin, member, item, createLoan, createReservation, requestAction} =
    await createLendingFixture(server, {userReturn: false, maxDays: 2});
  const loan = await createLoan();
  await requestAction(loan, 'messages', admin, {text: 'Bring the plate'});
  await requestAction(loan, 'messages', member, {text: 'Will do'});
  await requestAction(loan, 'return');
  await requestAction(loan, 'condition', member, {text: 'Loose leg'});
  await requestAction(loan, 'reject', admin);
  const reservation = await createReservation(buildDays(20));
  await admin.post(`/items/${item.id}/blocked-ranges`, {
    ...buildDays(20),
    confirmConflicts: true,
  });
  await requestAction(reservation, 'cancel', admin);
  await requestAction(await createReservation(buildDays(25)), 'cancel');

  expect(await listKinds(member)).toEqual([
    'message',
    'returnRejected',
    'conflict',
    'cancelled',
  ]);
  expect(await listKinds(admin)).toEqual([
    'borrowed',
    'message',
    'returnToConfirm',
    'condition',
    'reserved',
    'reserved',
  ]);
  expect((await deliverMails(member)).map(mail => mail.text).join()).toContain(
    `> Bring the plate\n${server.url}/app/reservations/${loan.id}/messages`,
  );
});

it('notifies of payments, refunds and a replaced payout account', async () => {
  const {admin, member, group, reservation, requestAction} =
    await createPaidFixture(server);
  await server.setClock(getTimestamp(12));
  await requestAction(reservation, 'refund', admin);
  await runJobs();
  await completeOnboarding({
    id: group.id,
    admin: await group.addMember('Second admin', 'admin'),
  });
  expect(await listKinds(member)).toEqual(['paid', 'cancelled', 'refunded']);
  expect(await listKinds(admin)).toEqual([
    'reserved',
    'refundDecision',
    'payoutAccount',
  ]);
});

it('links a waitlist notification to Reserve with its dates', async () => {
  const {admin, member, item, buildInput, createReservation, requestAction} =
    await createLendingFixture(server);
  const reservation = await createReservation(buildDays(10), admin);
  await member.post('/waitlist-entries', buildInput(buildDays(10)));
  await requestAction(reservation, 'cancel', admin);
  expect(await deliverMails(member)).toMatchObject([
    {
      text: expect.stringMatching(
        `/app/items/${item.id}/reserve\\?.*startDate=2027-03-10`,
      ),
    },
  ]);
});

it('removes the notifications of a demoted admin', async () => {
  const {admin, group, createReservation} = await createLendingFixture(server);
  const demoted = await group.addMember('Second admin', 'admin');
  await createReservation(buildDays(10));
  await admin.patch(`/memberships/${demoted.membershipId}`, {role: 'member'});
  expect(await listKinds(demoted)).toEqual([]);
  expect(await deliverMails(demoted)).toEqual([]);
});

it('switches off only the category of a signed unsubscribe link', async () => {
  const {admin, createReservation} = await createLendingFixture(server);
  await createReservation(buildDays(10));
  const [{text, headers}] = await deliverMails(admin);
  const [query] = /\?token=\S+/.exec(text);
  expect(headers['list-unsubscribe']).toContain(query);

  expect(
    (
      await server.anonymous.post(
        `/email-settings/unsubscribe${query.replace('newReservations', 'reminders')}`,
      )
    ).status,
  ).toBe(404);
  expect(
    (await server.anonymous.post(`/email-settings/unsubscribe${query}`)).status,
  ).toBe(200);
  await createReservation(buildDays(11));

  expect((await admin.get('/email-settings')).body).toMatchObject({
    newReservations: false,
    reminders: true,
  });
  expect(await deliverMails(admin)).toHaveLength(1);
  expect(await listKinds(admin)).toHaveLength(2);
});

it('accepts requests while SMTP is down and mails once it returns', async () => {
  const {admin, requestReservation} = await createLendingFixture(server);
  server.mailbox.setAvailable(false);
  expect((await requestReservation(buildDays(10))).status).toBe(201);
  expect(await deliverMails(admin)).toEqual([]);
  server.mailbox.setAvailable(true);
  expect(await deliverMails(admin)).toHaveLength(1);
});

it('passes a device token to the PushGateway', async () => {
  const user = await server.createUser();
  await user.post('/push-tokens', {token: 'device-token'});
  expect(server.pushGateway.userIdsByToken.get('device-token')).toBe(
    user.userId,
  );
});
