import {buildCardUrl, formatCode} from '@lendcrate/domain';
import {requireSuccess} from '../../dev/apiClient';
import {decodeQrCodes} from '../support/pdf';
import {pressButton} from './controls';
import {expect, expectNoAxeViolations, openAs, test} from './fixtures';
import {signInByEmail} from './signIn';

const getTopDialog = page => page.getByRole('dialog').last();

async function decodeFigure(page, name) {
  const [text] = await decodeQrCodes(
    await page.getByRole('img', {name}).screenshot(),
  );
  return text;
}

async function issueCard(page, cardLabel) {
  await pressButton(page, 'Issue card');
  await page.getByLabel('Name on the card').fill(cardLabel);
  await pressButton(getTopDialog(page), 'Issue card');
}

test('acceptance check 2: a card for a group of 25 is refused with "Member limit reached"', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  for (let index = 24; index >= 1; index--) {
    await (index <= 3
      ? group.addMember(`Member ${index}`)
      : group.addCard(`Pupil ${index}`));
  }
  await openAs(page, group.admin, `groups/${group.id}/members`);
  await expect(
    page.getByRole('heading', {name: '25 of 25 members'}),
  ).toBeVisible();
  await expect(page.getByRole('group', {name: /^Pupil/})).toContainText([
    'Pupil 4',
    'Pupil 9',
    'Pupil 10',
  ]);
  await expectNoAxeViolations(page);

  await issueCard(page, 'Pupil 25');

  await expect(page.getByRole('alert')).toContainText('Member limit reached');
  expect(
    (await group.admin.get(`/groups/${group.id}/members`)).body.data,
  ).toHaveLength(25);
});

test('an admin issues, replaces, renames and revokes a card', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  const getSignInStatus = async url =>
    (await server.anonymous.post('/auth/card', {cardToken: url.split('#')[1]}))
      .status;
  await openAs(page, group.admin, `groups/${group.id}/members`);

  await issueCard(page, 'Mia');
  const lostUrl = await decodeFigure(page, 'QR code for Mia');
  expect(lostUrl).toContain(buildCardUrl(server.url, ''));
  expect(await getSignInStatus(lostUrl)).toBe(200);

  await pressButton(page, 'Replace lost card');
  await expectNoAxeViolations(page);
  await pressButton(page, 'Replace card');
  await expect(page.getByText('This is the new code.')).toBeVisible();
  const newUrl = await decodeFigure(page, 'QR code for Mia');
  expect(await getSignInStatus(lostUrl)).toBe(401);
  expect(await getSignInStatus(newUrl)).toBe(200);
  await pressButton(page, 'Close');
  await expect(
    page.getByRole('heading', {name: '2 of 25 members'}),
  ).toBeVisible();

  await pressButton(page, 'Rename the card for Mia');
  await page.getByLabel('Name on the card').fill('Mia K.');
  await pressButton(page, 'Save');
  await pressButton(page, 'Revoke the card for Mia K.');
  await pressButton(page, 'Revoke card');
  await expect(
    page.getByRole('heading', {name: '1 of 25 members'}),
  ).toBeVisible();
  expect(await getSignInStatus(newUrl)).toBe(401);
});

test('an admin removes a member, and can leave only after promoting another', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  const promoted = await group.addMember('Ben');
  const removed = await group.addMember('Cleo');
  await openAs(page, group.admin, `groups/${group.id}/members`);

  await pressButton(page, 'Remove Cleo');
  await pressButton(page, 'Remove');
  await expect(
    page.getByRole('heading', {name: '2 of 25 members'}),
  ).toBeVisible();
  expect((await removed.get('/groups')).body.data).toEqual([]);

  await pressButton(page, 'Leave Film club');
  await pressButton(page, 'Leave group');
  await expect(page.getByRole('alert')).toContainText('admin');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Make Ben an admin');
  await pressButton(page, 'Make admin');
  await expect(page.getByRole('group', {name: 'Ben'})).toContainText('Admin');
  await pressButton(page, 'Leave Film club');
  await pressButton(page, 'Leave group');
  await expect(page.getByText('Create or join a group')).toBeVisible();
  expect((await promoted.get('/groups')).body.data).toMatchObject([
    {role: 'admin', memberCount: 1},
  ]);
});

test('an invitation link survives sign-up and stops working when revoked', async ({
  page,
  context,
  server,
  createPage,
}) => {
  const group = await server.createGroup({name: 'Chess circle'});
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(page, group.admin, `groups/${group.id}/members`);
  await pressButton(page, 'Invite');
  await pressButton(page, 'Create invitation');
  const url = await decodeFigure(page, 'Invitation QR code');
  await expectNoAxeViolations(page);
  await pressButton(page, 'Copy link');
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);

  const guestPage = await createPage();
  await guestPage.goto(url);
  await expect(guestPage.getByText('to accept your invitation')).toBeVisible();
  await expect(guestPage.getByRole('radio', {name: 'Sign up'})).toBeChecked();
  expect(guestPage.url()).not.toContain('#');
  await signInByEmail(guestPage, server, 'invited@lendcrate.test', 'Ines');
  await expect(
    guestPage.getByRole('heading', {name: 'Chess circle'}),
  ).toBeVisible();
  await pressButton(guestPage, 'Join group');
  await expect(
    guestPage.getByRole('tab', {name: 'Chess circle'}),
  ).toBeVisible();

  await pressButton(page, 'Revoke');
  await pressButton(page, 'Revoke invitation');
  await expect(page.getByText('Invite people to your group')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('group', {name: 'Ines'})).toBeVisible();

  await openAs(guestPage, await server.createUser(), url.split('/app/')[1]);
  await expect(
    guestPage.getByText('This invitation doesn’t work'),
  ).toBeVisible();
  await pressButton(guestPage, 'Enter another invitation');
  const field = guestPage.getByLabel('Invitation link or code');
  await field.fill('chess');
  await field.press('Enter');
  await expect(guestPage.getByText('type its 16-character code')).toBeVisible();
  const {token} = await requireSuccess(
    group.admin.post(`/groups/${group.id}/invitations`),
  );
  await field.fill(formatCode(token).toLowerCase());
  await field.press('Enter');
  await expect(
    guestPage.getByRole('tab', {name: 'Chess circle'}),
  ).toBeVisible();
});
