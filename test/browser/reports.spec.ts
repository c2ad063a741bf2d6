import {createLendingFixture} from '../support/lending';
import {readDownload} from './files';
import {expect, openAs, test} from './fixtures';

test('an admin reads the usage report and the audit log, and a member cannot', async ({
  page,
  server,
}) => {
  const {admin, member, group, item, createLoan, requestAction} =
    await createLendingFixture(server);
  await group.createItem({name: 'Dolly'});
  await requestAction(await createLoan(), 'return');
  await admin.patch(`/items/${item.id}`, {stock: 3, userReturn: false});

  await openAs(page, admin, `groups/${group.id}/manage`);
  await page.getByRole('button', {name: 'Usage report'}).click();
  await expect(
    page.getByRole('img', {name: /March 2027: 1$/}).locator('svg'),
  ).toBeVisible();
  await expect(page.getByRole('img', {name: 'On time: 100%'})).toBeVisible();
  await expect(page.getByRole('group', {name: 'Most borrowed'})).toContainText(
    'Tripod',
  );
  await expect(page.getByRole('group', {name: 'Never borrowed'})).toContainText(
    'Dolly',
  );
  expect(
    await readDownload(
      page.getByRole('button', {name: 'Download loan history'}),
    ),
  ).toContain('Tripod,Mina,1,returned');
  await page.getByRole('button', {name: '12 months to March 2027'}).click();
  await page.getByRole('dialog').getByText('February 2027').click();
  await expect(
    page
      .getByRole('group', {name: 'Loans per month'})
      .getByText('Nothing was borrowed in these months.'),
  ).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Audit log'}).click();
  await expect(page.getByText('Tripod was lent to Mina')).toBeVisible();
  await page.getByRole('tab', {name: 'Items'}).click();
  await expect(page.getByText('Tripod was lent to Mina')).toBeHidden();
  await expect(
    page.getByRole('group', {name: 'Tripod was edited'}),
  ).toContainText(
    /Stock: 1 → 3\sReturns confirmed by: Group default → Admin.*Group admin/,
  );

  await openAs(page, member, `groups/${group.id}/audit-log`);
  await expect(page.getByText(/admin/i).first()).toBeVisible();
  await expect(page.getByText('Tripod was edited')).toBeHidden();
});

test('creates, copies and revokes the calendar link', async ({
  page,
  context,
  server,
}) => {
  const {member, createLoan} = await createLendingFixture(server);
  await createLoan();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(page, member, 'account');
  await page.getByRole('button', {name: 'Create calendar link'}).click();
  await page.getByRole('button', {name: 'Copy link'}).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());
  expect((await server.anonymous.get(url)).body).toContain('SUMMARY:Tripod');

  await page.getByRole('button', {name: 'Turn off'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Turn off'})
    .click();
  await expect(
    page.getByRole('button', {name: 'Create calendar link'}),
  ).toBeVisible();
  expect((await server.anonymous.get(url)).status).toBe(404);
});
