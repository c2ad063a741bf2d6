import {expect} from './fixtures';

export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

export async function selectOption(page, fieldLabel, optionName) {
  await page.getByRole('button', {name: `${fieldLabel}:`}).click();
  await page
    .getByRole('dialog', {name: fieldLabel})
    .getByRole('radio', {name: optionName})
    .click();
}

export async function selectTab(page, name) {
  await page.getByRole('tab', {name}).click();
}

export async function typeCode(page, code) {
  const field = page.getByRole('textbox', {name: 'Type a code'});
  await field.fill(code);
  await field.press('Enter');
}

export async function expectToast(page, text) {
  await expect(page.getByRole('status').filter({hasText: text})).toBeVisible();
}

export async function expectAlert(scope, text) {
  await expect(scope.getByRole('alert').filter({hasText: text})).toBeVisible();
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function getTextbox(scope, name) {
  return scope.getByRole('textbox', {name, exact: true});
}
