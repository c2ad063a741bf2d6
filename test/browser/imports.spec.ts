import {requireSuccess} from '../../dev/apiClient';
import {createImportGroup} from '../fixtures/imports/importGroup';
import {buildNumberedCsv, readSample} from '../fixtures/imports/samples';
import {buildWorkbook} from '../fixtures/imports/workbooks';
import {readDownload, uploadFile} from './files';
import {expect, expectNoAxeViolations, openAs, test} from './fixtures';

async function chooseFile(
  page,
  name: string,
  content: string | Buffer = readSample(name),
) {
  await uploadFile(
    page.getByRole('button', {name: /^(Choose a|Change) file$/}),
    name,
    content,
  );
}

async function downloadText(page, buttonName: string) {
  return readDownload(page.getByRole('button', {name: buttonName}));
}

async function selectOption(page, fieldName: string, optionName: string) {
  await page.getByRole('button', {name: `${fieldName}:`}).click();
  await page.getByRole('radio', {name: optionName, exact: true}).click();
}

test('acceptance check 6: a CSV with 3 valid rows and 1 row with stock 0 creates 3 items and reports 1 row error', async ({
  page,
  server,
}) => {
  const group = await createImportGroup(server);
  await openAs(page, group.admin);
  await page.getByRole('button', {name: 'Manage'}).click();
  await page.getByRole('button', {name: 'Import / Export'}).click();
  await expect(page.getByRole('heading', {name: 'Import items'})).toBeVisible();
  await expectNoAxeViolations(page);

  await chooseFile(page, 'items_stock_zero.csv');
  await expect(page.getByRole('group', {name: 'To create: 3'})).toBeVisible();
  await expect(page.getByRole('group', {name: 'With errors: 1'})).toBeVisible();
  await expect(
    page.getByText('1 item will charge borrowers a fee per day'),
  ).toBeVisible();
  await expectNoAxeViolations(page);
  expect(await group.listItems()).toEqual([]);

  await page.getByRole('button', {name: 'Import 3 items'}).click();
  await expect(page.getByText('3 items created')).toBeVisible();
  await expect(page.getByRole('group', {name: 'Boom pole'})).toContainText(
    /Row 5.*Stock: Enter 1 or more/,
  );
  const skippedCsv = await downloadText(page, 'Download skipped rows');
  expect(skippedCsv).toContain('"5","Stock: Enter 1 or more.","Boom pole"');
  expect(
    (await group.previewFile(skippedCsv.replace('"0"', '"1"'))).body,
  ).toMatchObject({createdCount: 1, rowErrors: []});

  await page.getByRole('button', {name: 'View items'}).click();
  for (const name of ['Tripod', 'Café projector', 'Lighting handbook']) {
    await expect(page.getByText(name, {exact: true})).toBeVisible();
  }
  expect(await group.listItems()).toHaveLength(3);
});

test('chooses an encoding, skips duplicates, ignores prices and imports once after a lost response', async ({
  page,
  server,
}) => {
  const group = await createImportGroup(server);
  await group.createItem({name: 'Tripod'});
  await openAs(page, group.admin, `groups/${group.id}/import`);

  await chooseFile(page, 'items_semicolon_windows_1252.csv');
  await expect(page.getByRole('alert')).toContainText('wasn’t saved as UTF-8');
  await page.getByRole('button', {name: 'Western European'}).click();
  await expect(page.getByRole('group', {name: 'Tripod'})).toContainText(
    'Already listed',
  );
  await page.getByRole('switch', {name: 'Skip matching rows'}).click();
  await page.getByRole('button', {name: 'Ignore the price column'}).click();
  await expect(page.getByText('Ignored: price')).toBeVisible();

  await page.route(
    /dryRun=false/,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  const confirmButton = page.getByRole('button', {name: 'Import 2 items'});
  await confirmButton.click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  expect(await group.listItems()).toHaveLength(3);
  await confirmButton.click();
  await expect(page.getByText('2 items created')).toBeVisible();
  expect(await group.listItems()).toMatchObject([
    {name: 'Café projector', price: null},
    {name: 'Lighting handbook'},
    {name: 'Tripod'},
  ]);
});

test('changes the sheet and maps unrecognised columns', async ({
  page,
  server,
}) => {
  const group = await createImportGroup(server);
  await openAs(page, group.admin, `groups/${group.id}/import`);

  await chooseFile(page, 'old.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await expect(page.getByRole('alert')).toContainText('old Excel file');
  await uploadFile(
    page.getByRole('button', {name: 'Choose another'}),
    'inventory.xlsx',
    buildWorkbook({
      Film: [
        ['id', 'Name', 'Bought on'],
        [1, 'Tripod', '2024'],
      ],
      Ton: [
        ['Bezeichnung', 'Menge'],
        ['Mikrofon', 4],
      ],
    }),
  );
  await expect(page.getByText('Ignored: Bought on')).toBeVisible();
  await page.getByRole('button', {name: 'Ignore the ID column'}).click();
  await expect(page.getByRole('group', {name: 'To create: 1'})).toBeVisible();

  await selectOption(page, 'Sheet', 'Ton');
  await expect(page.getByRole('alert')).toContainText(
    'which column holds the names',
  );
  await selectOption(page, 'Bezeichnung', 'Name');
  await selectOption(page, 'Menge', 'Stock');
  await expect(page.getByRole('group', {name: 'Mikrofon'})).toContainText(
    'Stock 4',
  );
  await expectNoAxeViolations(page);
  await page.getByRole('button', {name: 'Import 1 item'}).click();
  await expect(page.getByText('1 item created')).toBeVisible();
  expect(await group.listItems()).toMatchObject([{name: 'Mikrofon', stock: 4}]);
});

test('lists the headings and totals that it leaves out, and skips name-only rows on request', async ({
  page,
  server,
}) => {
  const group = await createImportGroup(server);
  await openAs(page, group.admin, `groups/${group.id}/import`);
  const rows = [
    ['Name', 'Qty'],
    ['Cameras'],
    ['Tripod', 2],
    ['Audio'],
    ['Mixer', 1],
    ['Total', 3],
  ];

  await chooseFile(
    page,
    'inventory.xlsx',
    buildWorkbook({Items: {rows, mergedRanges: ['A2:B2']}}),
  );
  await expect(
    page.getByText(
      'Left out as headings or totals: Cameras (row 2), Total (row 6)',
    ),
  ).toBeVisible();
  await expect(page.getByText('Audio (row 4)')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('switch', {name: 'Skip rows with only a name'}).click();
  await page.getByRole('button', {name: 'Import 2 items'}).click();
  await expect(page.getByText('2 items created')).toBeVisible();
  expect(await group.listItems()).toMatchObject([
    {name: 'Mixer'},
    {name: 'Tripod'},
  ]);
});

test('asks whether the first row of a one-column list is a name', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  await openAs(page, group.admin, `groups/${group.id}/import-cards`);

  for (const [firstRow, answer, expectedCount] of [
    ['Class 4B', 'A heading', 2],
    ['Ada', 'A name', 3],
  ]) {
    await chooseFile(page, 'class.csv', `${firstRow}\nGrace\nAlan`);
    await page
      .getByRole('group', {name: `Is “${firstRow}” a name or a heading?`})
      .getByRole('button', {name: answer})
      .click();
    await expect(
      page.getByRole('button', {name: `Issue ${expectedCount} cards`}),
    ).toBeEnabled();
  }
});

test('re-imports an edited export after its conflicts are confirmed', async ({
  page,
  server,
}) => {
  const group = await createImportGroup(server);
  const {id: itemId} = await group.createItem({stock: 2});
  const member = await group.addMember('Mina Borrower');
  await requireSuccess(
    member.post('/reservations', {
      itemId,
      groupId: group.id,
      qty: 2,
      startDate: '2027-03-10',
      endDate: '2027-03-11',
    }),
  );
  await openAs(page, group.admin, `groups/${group.id}/import`);
  const template = await downloadText(page, 'Download a template');
  expect(template).toMatch(/^\ufeffname,description,/);
  const csv = await downloadText(page, 'Export as CSV');

  await chooseFile(page, 'template.csv', template);
  await expect(page.getByText('nothing below the headings')).toBeVisible();
  await chooseFile(page, 'items.csv', csv);
  await expect(page.getByText('1 item is already up to date.')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Import', exact: true}),
  ).toBeDisabled();

  await chooseFile(page, 'items.csv', csv.replace(',14,2,', ',14,1,'));
  await expect(page.getByRole('group', {name: 'Tripod'})).toContainText(
    'Stock: 2 → 1',
  );
  await page.getByRole('button', {name: 'Import 1 item'}).click();
  await expect(page.getByRole('dialog')).toContainText('Mina Borrower');
  await page.getByRole('button', {name: 'Import anyway'}).click();
  await expect(page.getByText('1 item updated')).toBeVisible();
  expect(await group.listItems()).toMatchObject([{stock: 1}]);
});

test('issues cards from a file up to the member limit and leads to the printed sheet', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  await openAs(page, group.admin, `groups/${group.id}/import-cards`);

  await chooseFile(page, 'school.csv', buildNumberedCsv('name', 100));
  await expect(page.getByRole('alert')).toContainText(
    'at most 99 cards. Split the list',
  );
  await chooseFile(page, 'cards.csv');
  await expect(page.getByText('Member limit reached')).toHaveCount(6);
  await expectNoAxeViolations(page);
  await page.getByRole('button', {name: 'Issue 24 cards'}).click();
  await expect(
    page.getByRole('heading', {name: '24 cards issued'}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Print these cards'}).click();
  await expect(page).toHaveURL(
    url => url.searchParams.get('membershipIds')?.split(',').length === 24,
  );
});
