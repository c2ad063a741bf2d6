import {expect, expectNoAxeViolations, openAs, test} from './fixtures';
import {signInByEmail} from './signIn';

const readStorage = page => page.evaluate(() => JSON.stringify(localStorage));
const readRefreshToken = page =>
  page.evaluate(
    () => JSON.parse(localStorage.getItem('lendcrate.tokens')).refreshToken,
  );

test('an invitation survives a reload, invalid input and sign-up, and stays out of the URL', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  const {body: invitation} = await group.admin.post(
    `/groups/${group.id}/invitations`,
  );
  const email = 'invited@example.com';

  await page.goto(invitation.url);
  await expect(page).toHaveURL('/app/sign-in');
  await page.reload();
  await expect(page.getByText('to accept your invitation')).toBeVisible();

  await page.getByRole('radio', {name: 'Sign up'}).click();
  await page.getByLabel('Email address').fill('invited');
  await page.getByLabel('Email address').press('Enter');
  await expect(page.getByText('This is required.')).toBeVisible();
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByLabel('Your name').fill('Grace');
  await page.getByLabel('Email address').fill(email);
  await page.getByLabel('Email address').press('Enter');

  const codeField = page.getByLabel('6-digit code');
  await expect(codeField).toBeFocused();
  await page.reload();
  const voidedCode = await server.readSignInCode(email);
  await page.getByRole('button', {name: 'Send a new code'}).click();
  await expect(page.getByText('New code sent')).toBeVisible();
  await codeField.fill(voidedCode);
  await codeField.press('Enter');
  await expect(
    page.getByText('That code is wrong or has expired'),
  ).toBeVisible();
  await codeField.fill(await server.readSignInCode(email));
  await codeField.press('Enter');

  await expect(page.getByRole('heading', {name: /Film club/})).toBeVisible();
  await expect(page).toHaveURL('/app/join');
  expect(await readStorage(page)).not.toContain(invitation.token);
});

test('a link survives the sign-in that an expired session requires', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  const {body: invitation} = await group.admin.post(
    `/groups/${group.id}/invitations`,
  );
  const user = await server.createUser();
  await openAs(page, user);
  await expect(page.getByText('Create or join a group')).toBeVisible();
  await page.goto('/health');
  await server.anonymous.post('/auth/logout', {
    refreshToken: user.refreshToken,
  });

  await page.goto(invitation.url);
  await signInByEmail(page, server, user.email);
  await expect(page.getByRole('heading', {name: /Film club/})).toBeVisible();
});

test('two tabs share token rotation, and sign-out clears both and the server session', async ({
  page,
  context,
  server,
}) => {
  const group = await server.createGroup();
  await group.createItem();
  await page.goto(`/app/groups/${group.id}`);
  await signInByEmail(page, server, group.admin.email);
  await expect.poll(() => readStorage(page)).toContain('Tripod');
  const firstRefreshToken = await readRefreshToken(page);
  const secondTab = await context.newPage();
  await secondTab.goto('/app/');
  await expect(secondTab.getByRole('button', {name: /^Tripod/})).toBeVisible();

  await server.setClock('2027-03-01T10:00:00Z');
  await page.reload();
  await expect.poll(() => readRefreshToken(page)).not.toBe(firstRefreshToken);
  // The refresh token that secondTab loaded at launch is now past its grace period.
  await server.setClock('2027-03-01T11:00:00Z');
  await secondTab.getByRole('button', {name: 'Account'}).click();
  await secondTab.getByRole('button', {name: 'Change name'}).click();
  await secondTab.getByLabel('Your name').fill('Renamed admin');
  await secondTab.getByRole('button', {name: 'Save'}).click();
  await expect(secondTab.getByText('Renamed admin')).toBeVisible();

  const refreshToken = await readRefreshToken(secondTab);
  await secondTab.getByRole('button', {name: 'Sign out'}).click();
  await expect(secondTab).toHaveURL('/app/sign-in');
  await expect(page).toHaveURL('/app/sign-in');
  await expect
    .poll(
      async () =>
        (await server.anonymous.post('/auth/refresh', {refreshToken})).status,
    )
    .toBe(401);
  await expect.poll(() => readStorage(page)).toBe('{}');
  await secondTab.goBack();
  await expect(secondTab.getByLabel('Email address')).toBeVisible();
  await expect(secondTab.getByText('Tripod')).toHaveCount(0);
});

test('a user changes appearance and language, leaves a group and deletes the account', async ({
  page,
  server,
}) => {
  const filmClub = await server.createGroup();
  const member = await filmClub.addMember();
  const ownGroup = await server.createGroup({admin: member, name: 'Choir'});
  const dialog = page.getByRole('dialog');
  await openAs(page, member, 'account');

  await page.getByRole('button', {name: 'Leave Choir'}).click();
  await dialog.getByRole('button', {name: 'Leave group'}).click();
  await expect(dialog.getByText('A group must keep one admin')).toBeVisible();
  await dialog.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('button', {name: 'Leave Film club'}).click();
  await dialog.getByRole('button', {name: 'Leave group'}).click();
  await expect(dialog).toBeHidden();
  await expect(
    page.getByRole('button', {name: 'Leave Film club'}),
  ).toBeHidden();

  await page.getByRole('radio', {name: 'Dark'}).click();
  await page.getByRole('radio', {name: '日本語'}).click();
  await expect
    .poll(async () => (await member.get('/me')).body.locale)
    .toBe('ja');
  await member.delete(`/groups/${ownGroup.id}`);
  await page.reload();
  await expect(page.getByRole('radio', {name: 'ダーク'})).toBeChecked();
  await expect(page.getByRole('group', {name: '設定', exact: true})).toHaveCSS(
    'background-color',
    'rgb(30, 30, 30)',
  );
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  await expectNoAxeViolations(page);

  await page.getByRole('button', {name: 'アカウントを削除'}).click();
  await dialog.getByRole('button', {name: 'アカウントを削除'}).click();
  await expect(page).toHaveURL('/app/sign-in');
  expect((await member.get('/me')).status).toBe(401);
});
