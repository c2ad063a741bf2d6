import {createFolder, createItemBatch} from '../support/items';
import {createLendingFixture} from '../support/lending';
import {expect, expectNoAxeViolations, openAs, test} from './fixtures';
import {expectItemNames, getItemRows, openItem} from './itemControls';
import {getButton, getTextbox, selectOption} from './controls';

test('acceptance check 10: "Available now" hides an item that is on loan', async ({
  page,
  server,
}) => {
  const {group, member, createLoan} = await createLendingFixture(server);
  await group.createItem({name: 'Projector', stock: 3, price: 250});
  await createLoan();
  await openAs(page, member, `groups/${group.id}`);
  await expect(getItemRows(page)).toHaveText([
    /Projector.*3 of 3 available.*€2\.50 \/ day/,
    /Tripod.*Unavailable/,
  ]);
  await expect(getButton(page, 'Add item')).toHaveCount(0);

  await page.getByRole('checkbox', {name: 'Available now'}).click();
  await expectItemNames(page, ['Projector']);
});

test('searches, filters and sorts, with separate filters for each tab', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  const otherGroup = await server.createGroup({
    name: 'Choir',
    admin: group.admin,
  });
  await otherGroup.createItem({name: 'Piano'});
  const cameras = await createFolder(group, 'Cameras');
  const lenses = await createFolder(group, 'Lenses', cameras);
  await createItemBatch(server, group, [
    {
      name: 'Emma',
      author: 'Jane Austen',
      publisher: 'Penguin',
      hashtags: [...'abcdefg', 'novel'],
    },
    {name: 'Zoom lens', hashtags: ['video', 'photo'], folderId: lenses.id},
    {name: 'カメラ', hashtags: ['video'], folderId: cameras.id},
  ]);
  await openAs(page, group.admin, `groups/${group.id}`);
  await expectItemNames(page, ['カメラ', 'Zoom lens', 'Emma']);
  await expectNoAxeViolations(page);

  await selectOption(page, 'Sort by', 'Name');
  await expectItemNames(page, ['Emma', 'Zoom lens', 'カメラ']);
  await selectOption(page, 'Folder', /^Cameras$/);
  await expectItemNames(page, ['Zoom lens', 'カメラ']);
  await getTextbox(page, 'Search items').pressSequentially('ｶﾒﾗ');
  await expectItemNames(page, ['カメラ']);

  await page.getByRole('tab', {name: 'Choir'}).click();
  await expectItemNames(page, ['Piano']);
  await page.getByRole('tab', {name: 'Film club'}).click();
  await expectItemNames(page, ['カメラ']);
  await getTextbox(page, 'Search items').fill('kayak');
  await getButton(page, 'Clear filters').click();

  await page.getByRole('checkbox', {name: '#video'}).click();
  await expectItemNames(page, ['Zoom lens', 'カメラ']);
  await getButton(page, 'More hashtags').click();
  await getTextbox(page, 'Search hashtags').fill('ph');
  await page
    .getByRole('dialog')
    .getByRole('checkbox', {name: '#photo'})
    .click();
  await getButton(page, 'Done').click();
  await expectItemNames(page, ['Zoom lens']);

  await openItem(page, 'Zoom lens');
  await getButton(page, '#video').click();
  await expectItemNames(page, ['Zoom lens', 'カメラ']);
  await page.getByRole('checkbox', {name: '#video'}).click();
  for (const [label, value] of [
    ['Author', 'Jane Austen'],
    ['Publisher', 'Penguin'],
  ]) {
    await openItem(page, 'Emma');
    await getButton(page, `${label}: ${value}`).click();
    await expect(getTextbox(page, 'Search items')).toHaveValue(value);
    await expectItemNames(page, ['Emma']);
  }
});

test('loads further pages while scrolling and unmounts distant rows', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  await createItemBatch(
    server,
    group,
    Array.from({length: 150}, (_, index) => ({
      name: index === 0 ? 'Oldest' : `Chair ${index}`,
    })),
  );
  await openAs(page, group.admin, `groups/${group.id}`);
  await getItemRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Oldest')).toBeVisible({timeout: 100});
  }).toPass({intervals: [50]});
  await expect(page.getByText('Chair 100')).toHaveCount(0);
});

test('a like makes an item a favourite and the most popular', async ({
  page,
  server,
}) => {
  const {group, member} = await createLendingFixture(server);
  await group.createItem({name: 'Lamp'});
  await openAs(page, member, `groups/${group.id}`);
  await selectOption(page, 'Sort by', 'Most popular');
  await openItem(page, 'Tripod');
  await expect(getButton(page, 'Edit')).toHaveCount(0);
  await getButton(page, 'Like: 0 likes').click();
  await expectNoAxeViolations(page);
  await getButton(page, 'Back').click();
  await expectItemNames(page, ['Tripod', 'Lamp']);

  await page.getByRole('button', {name: 'My loans'}).click();
  await page.getByRole('tab', {name: 'Favourites'}).click();
  await openItem(page, 'Tripod');
  await getButton(page, 'Unlike: 1 like').click();
  await getButton(page, 'Back').click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
});

test('creates, nests, renames and deletes folders from Group settings', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  async function saveFolder(name) {
    await getTextbox(page, 'Folder name').fill(name);
    await getButton(page.getByRole('dialog'), 'Save').click();
  }
  await openAs(page, group.admin, `groups/${group.id}/settings`);
  await page.getByRole('button', {name: 'Folders'}).click();
  await getButton(page, 'Create a folder').click();
  await saveFolder('A/V');
  await expect(
    page.getByText('A folder name can’t contain “/”.'),
  ).toBeVisible();
  await saveFolder('Cameras');
  await getButton(page, 'New folder').click();
  await selectOption(page, 'Inside', 'Cameras');
  await saveFolder('Lenses');
  await getButton(page, 'Edit Cameras').click();
  await saveFolder('Video');
  await expect(page.getByRole('group', {name: 'Lenses'})).toContainText(
    'In Video',
  );
  await expectNoAxeViolations(page);

  await getButton(page, 'Delete Video').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('group', {name: 'Lenses'})).not.toContainText(
    'In Video',
  );
  await expect(page.getByRole('group', {name: 'Video'})).toHaveCount(0);
});
