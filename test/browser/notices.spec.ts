import {pressButton} from './controls';
import {expect, expectNoAxeViolations, openAs, test} from './fixtures';

test('an admin posts, pins, edits and deletes notices, and members read them on Home', async ({
  page,
  server,
  createPage,
}) => {
  const group = await server.createGroup();
  await group.createItem();
  const titleField = page.getByRole('textbox', {name: 'Title'});
  const bodyField = page.getByRole('textbox', {name: 'Details'});
  await openAs(page, group.admin, `groups/${group.id}`);
  await page.getByRole('button', {name: 'Manage'}).click();
  await page.getByRole('button', {name: 'Notices'}).click();

  await pressButton(page, 'Post a notice');
  await bodyField.fill('Draft');
  await pressButton(page, 'Post');
  await expect(titleField).toHaveAccessibleDescription('This is required.');
  await expectNoAxeViolations(page);
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard');

  for (const title of [
    'Closed on Friday',
    'Old news',
    'New lenses',
    'Stocktake',
  ]) {
    await pressButton(page, 'Post a notice');
    await titleField.fill(title);
    await pressButton(page, 'Post');
    await expect(page.getByRole('group', {name: title})).toBeVisible();
  }
  await pressButton(page, 'Pin Closed on Friday');
  await expect(
    page.getByRole('button', {name: 'Unpin Closed on Friday'}),
  ).toBeVisible();
  await pressButton(page, 'Edit Closed on Friday');
  await expect(
    page.getByRole('switch', {name: 'Pin to the top'}),
  ).toBeChecked();
  await bodyField.fill('Return items by Thursday.\n'.repeat(40));
  await pressButton(page, 'Save');
  await pressButton(page, 'Delete Old news');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('group', {name: 'Old news'})).toBeHidden();
  await expectNoAxeViolations(page);

  const memberPage = await createPage();
  await openAs(memberPage, await group.addMember(), `groups/${group.id}`);
  const board = memberPage.getByRole('group', {name: 'Notices'});
  await expect(board).toContainText('+1 more');
  await expect(memberPage.getByText('Tripod')).toBeInViewport();
  await board
    .getByRole('button', {name: 'Closed on Friday', expanded: false})
    .click();
  await expect(board.getByRole('listitem')).toHaveText([
    /^Closed on FridayReturn items.*Pinned/s,
    /^Stocktake/,
    /^New lenses/,
  ]);
});
