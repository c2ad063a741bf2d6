import {expect} from './fixtures';

export function getItemRows(page) {
  return page.getByRole('button', {name: /available/i});
}

/** Waits until the list shows exactly expectedNames, in order. */
export function expectItemNames(page, expectedNames) {
  return expect(getItemRows(page)).toHaveText(
    expectedNames.map(name => new RegExp(name)),
  );
}

export async function openItem(page, name) {
  await getItemRows(page).filter({hasText: name}).click();
  await expect(page.getByRole('heading', {name, level: 2})).toBeVisible();
}
