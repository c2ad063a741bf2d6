import {expect, expectNoAxeViolations, openAs, test} from './fixtures';
import {signInByEmail} from './signIn';

test('acceptance check 1: a new account creates a group and finds its item under the group tab', async ({
  createPage,
  server,
}) => {
  const page = await createPage({
    locale: 'en-NZ',
    timezoneId: 'Pacific/Auckland',
  });
  await page.goto('/');
  await signInByEmail(page, server, 'founder@example.com', 'Ada');
  await expect(
    page.getByRole('heading', {name: 'Create or join a group'}),
  ).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole('button', {name: 'Create group'}).click();
  await page.getByLabel('Group name').press('Enter');
  await expect(page.getByText('This is required.')).toBeVisible();
  await expectNoAxeViolations(page);
  await expect(
    page.getByRole('button', {name: 'Time zone: Pacific/Auckland'}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Currency: NZD'})).toBeVisible();
  await page.getByLabel('Group name').fill('Film club');
  await page.getByRole('button', {name: 'Create group'}).click();

  await page.getByRole('button', {name: 'Add your first item'}).click();
  await page.getByRole('textbox', {name: 'Name', exact: true}).fill('Tripod');
  await page.getByRole('textbox', {name: 'Stock'}).fill('1');
  await page.getByRole('button', {name: 'Save', exact: true}).click();

  await expect(
    page.getByRole('tab', {name: 'Film club', selected: true}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: /^Tripod/})).toBeVisible();
  await expectNoAxeViolations(page);
});

test('acceptance check 12: each group tab shows only the items of its group', async ({
  page,
  server,
}) => {
  const filmClub = await server.createGroup();
  const library = await server.createGroup({name: 'Library'});
  await filmClub.createItem({name: 'Tripod'});
  await library.createItem({name: 'Atlas'});
  const member = await library.addMember(await filmClub.addMember());
  const tripodRow = page.getByRole('button', {name: /^Tripod/});
  const atlasRow = page.getByRole('button', {name: /^Atlas/});

  await openAs(page, member, `groups/${filmClub.id}`);
  await expect(tripodRow).toBeVisible();
  await expect(atlasRow).toBeHidden();

  await page.getByRole('tab', {name: 'Library'}).click();
  await expect(atlasRow).toBeVisible();
  await expect(tripodRow).toBeHidden();
  await expect(page).toHaveURL(`/app/groups/${library.id}`);

  await test.step('Back, reload and a new visit keep the tab', async () => {
    await atlasRow.click();
    await expect(page).toHaveURL(/\/app\/items\//);
    await page.goBack();
    await expect(atlasRow).toBeVisible();
    await page.goForward();
    await page.reload();
    await page.getByRole('button', {name: 'Back', exact: true}).click();
    await expect(atlasRow).toBeVisible();
    await page.goto('/app/unknown/path');
    await expect(atlasRow).toBeVisible();
  });

  await test.step('the picker and the side bar select a group', async () => {
    await page.getByRole('button', {name: 'Library, switch group'}).click();
    await page.getByRole('button', {name: /^Film club/}).click();
    await expect(tripodRow).toBeVisible();

    await page.setViewportSize({width: 1280, height: 800});
    const libraryTab = page.getByRole('tab', {name: 'Library'});
    await expect
      .poll(async () => (await libraryTab.boundingBox())?.y)
      .toBeLessThan(200);
    await libraryTab.press('Enter');
    await expect(atlasRow).toBeVisible();
    await expectNoAxeViolations(page);
  });

  await test.step('a member gets no admin screen', async () => {
    await expect(page.getByRole('button', {name: 'Manage'})).toBeHidden();
    await page.goto(`/app/groups/${library.id}/settings`);
    await expect(page.getByText('For group admins only')).toBeVisible();
  });
});

test('an admin edits the group settings and deletes the group', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  await openAs(page, group.admin);
  await page.getByRole('button', {name: 'Manage'}).click();
  const settingsRow = page.getByRole('button', {name: /^Group settings/});
  await expect(settingsRow).toBeVisible();
  await expectNoAxeViolations(page);
  await settingsRow.click();

  await page.getByLabel('Group name').fill('Camera club');
  await page.getByRole('button', {name: 'Time zone: UTC'}).click();
  await page
    .getByRole('textbox', {name: 'Search', exact: true})
    .fill('new york');
  await page.getByRole('radio', {name: 'America/New York'}).click();
  await page
    .getByRole('switch', {name: 'Members return items themselves'})
    .click();
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('button', {name: 'Keep editing'}).click();
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  expect((await group.admin.get(`/groups/${group.id}`)).body).toMatchObject({
    name: 'Camera club',
    timeZone: 'America/New_York',
    userReturnDefault: false,
  });

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await settingsRow.click();
  await page.getByLabel('Group name').fill('Unsaved name');
  await page.getByRole('button', {name: 'Delete group'}).click();
  await page
    .getByRole('dialog', {name: 'Delete “Camera club”?'})
    .getByRole('button', {name: 'Delete group'})
    .click();
  await expect(page.getByText('Create or join a group')).toBeVisible();
  expect((await group.admin.get('/groups')).body.data).toEqual([]);
});
