import {expect, test} from 'vitest';
import {requireSuccess} from '../../../../dev/apiClient';
import {uploadImage} from '../../../../test/support/images';
import {useTestServer} from '../../../../test/support/useTestServer';

const SUPPORT_EMAIL = 'help@lendcrate.test';
const server = useTestServer({environment: {SUPPORT_EMAIL}});
const ticketFields = {
  subject: 'Scanner is dark',
  body: 'カメラ stays <b>black</b>.\nSecond line',
};

const createTicket = (client, fields = {}) =>
  requireSuccess(client.post('/support', {...ticketFields, ...fields}));
const listTicketMails = async ({id}) =>
  (await server.listMails()).filter(({text}) => text.includes(id));

test("stores a ticket and mails it with its screenshot and the author's reply address", async () => {
  const user = await server.createUser('Mina');
  const upload = await uploadImage(user, 'support');
  const {status, body: ticket} = await user.post('/support', {
    ...ticketFields,
    imageUrl: upload.url,
  });

  expect(status).toBe(201);
  expect(
    await server.queryRows('select * from support_tickets where id = $1', [
      ticket.id,
    ]),
  ).toMatchObject([
    {...ticketFields, author_id: user.userId, upload_id: upload.id},
  ]);
  expect(await listTicketMails(ticket)).toMatchObject([
    {
      to: SUPPORT_EMAIL,
      subject: '[Lendcrate support] Scanner is dark',
      text: expect.stringContaining(ticketFields.body),
      headers: {'reply-to': expect.stringContaining(user.email)},
      attachmentNames: ['screenshot.jpg'],
    },
  ]);
});

test("names a card's label and group, and sets no reply address", async () => {
  const group = await server.createGroup({name: 'Class 4B'});
  const [mail] = await listTicketMails(
    await createTicket(await group.addCard('Desk 7')),
  );
  expect(mail.text).toContain('From: card "Desk 7" of group "Class 4B"');
  expect(mail.headers).not.toHaveProperty('reply-to');
  expect(mail.attachmentNames).toEqual([]);
});

test('keeps a subject with line breaks in one header', async () => {
  const ticket = await createTicket(await server.createUser(), {
    subject: 'First\r\nX-Second: line',
  });
  const [mail] = await listTicketMails(ticket);
  expect(mail.subject).toBe('[Lendcrate support] First X-Second: line');
  expect(mail.headers).not.toHaveProperty('x-second');
});

test("returns 422 for blank fields and for another user's upload", async () => {
  const user = await server.createUser();
  const {url: imageUrl} = await uploadImage(
    await server.createUser(),
    'support',
  );
  const fetchFieldErrors = async fields =>
    (await user.post('/support', fields)).body.error.fieldErrors;
  expect(await fetchFieldErrors({subject: ' ', body: ''})).toMatchObject({
    subject: {code: 'required'},
    body: {code: 'required'},
  });
  expect(await fetchFieldErrors({...ticketFields, imageUrl})).toMatchObject({
    imageUrl: {code: 'invalid_upload'},
  });
});

test('returns 429 for the 21st ticket in an hour', async () => {
  const user = await server.createUser();
  await Promise.all(Array.from({length: 20}, () => createTicket(user)));
  expect((await user.post('/support', ticketFields)).status).toBe(429);
});

test("keeps a screenshot until its author's account is deleted", async () => {
  const user = await server.createUser();
  await createTicket(user, {
    imageUrl: (await uploadImage(user, 'support')).url,
  });
  const countRows = async tableName =>
    (
      await server.queryRows(`select from ${tableName} where author_id = $1`, [
        user.userId,
      ])
    ).length;

  await server.setClock('2027-03-05T09:00:00Z');
  expect([
    await countRows('support_tickets'),
    await countRows('uploads'),
  ]).toEqual([1, 1]);
  await requireSuccess(user.delete('/me'));
  await server.setClock('2027-03-07T09:00:00Z');
  expect([
    await countRows('support_tickets'),
    await countRows('uploads'),
  ]).toEqual([0, 0]);
});
