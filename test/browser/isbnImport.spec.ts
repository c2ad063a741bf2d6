import {createImportGroup} from '../fixtures/imports/importGroup';
import {test} from './fakeCamera';
import {expect, expectNoAxeViolations, openAs} from './fixtures';

test('imports a pasted and scanned batch that persists across a reload', async ({
  page,
  server,
  camera,
}) => {
  const group = await createImportGroup(server);
  await group.createItem({
    name: 'Lighting handbook',
    isbn: '080442957X',
    stock: 4,
  });
  await openAs(page, group.admin, `groups/${group.id}/import`);
  await page.getByRole('button', {name: 'ISBN import'}).click();

  const pasteField = page.getByRole('textbox', {name: 'ISBNs'});
  await pasteField.fill(
    '0141439513\n9791000000015\n4901234567894\n9791000000022',
  );
  await page.getByRole('button', {name: 'Add to batch'}).click();
  await expect(pasteField).toHaveValue('4901234567894');
  await expect(page.getByText('is a product barcode')).toBeVisible();
  const titleField = page
    .getByRole('group', {name: '9791000000015'})
    .getByRole('textbox', {name: 'Title'});
  await titleField.pressSequentially('Club yearbook');

  await page.getByRole('radio', {name: 'Scan barcodes'}).click();
  await camera.showBarcode('9780141439518');
  await expect(
    page.getByText('4 books so far. Last: Pride and Prejudice'),
  ).toBeVisible();
  await camera.showBarcode('9780804429573');
  await expect(
    page.getByText('5 books so far. Last: Lighting handbook'),
  ).toBeVisible();
  await expectNoAxeViolations(page);

  await page.reload();
  await expect(titleField).toHaveValue('Club yearbook');
  for (const name of [
    'New titles: 2',
    'Already listed: 1',
    'Need a title: 1',
  ]) {
    await expect(page.getByRole('group', {name})).toBeVisible();
  }
  await page.getByRole('button', {name: 'Import 3 titles'}).click();
  await expect(page.getByText('2 items created')).toBeVisible();
  expect(await group.listItems()).toMatchObject([
    {name: 'Club yearbook', stock: 1},
    {name: 'Lighting handbook', stock: 5},
    {name: 'Pride and Prejudice', stock: 2},
  ]);

  await page.getByRole('button', {name: 'Finish the skipped books'}).click();
  await page.getByRole('button', {name: 'Remove 9791000000022'}).click();
  await expect(page.getByText('Books you add wait here')).toBeVisible();
});

test('collects ISBNs offline and looks them up after reconnecting', async ({
  page,
  context,
  server,
}) => {
  const group = await server.createGroup();
  await openAs(page, group.admin, `groups/${group.id}/import`);
  await page.getByRole('button', {name: 'ISBN import'}).click();
  await page.getByRole('textbox', {name: 'ISBNs'}).fill('0141439513');

  await context.setOffline(true);
  await page.getByRole('button', {name: 'Add to batch'}).click();
  await expect(page.getByText('You can keep adding books')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'ISBN import'}).click();
  await expect(page.getByText('Not looked up yet')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Import', exact: true}),
  ).toBeDisabled();

  await context.setOffline(false);
  await expect(
    page.getByRole('button', {name: 'Import 1 title'}),
  ).toBeEnabled();
});
