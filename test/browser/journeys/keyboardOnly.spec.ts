import {expect, test} from '../fixtures';
import {getItemRows} from '../itemControls';
import {expectToast, getButton, getTextbox} from '../controls';
import {getCalendarDay} from '../loanSteps';

/** A control that is further than this from the previous one counts as unreachable. */
const MAX_TAB_COUNT = 15;

async function focusWithTab(control) {
  await expect(control).toBeEnabled();
  const hasFocus = () =>
    control.evaluate(element => element === document.activeElement);
  for (
    let tabCount = 0;
    tabCount < MAX_TAB_COUNT && !(await hasFocus());
    tabCount++
  ) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function pressWithKeyboard(control, key = 'Enter') {
  await focusWithTab(control);
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await control.page().keyboard.press(key);
}

async function pressKey(page, key, pressCount = 1) {
  for (let index = 0; index < pressCount; index++) {
    await page.keyboard.press(key);
  }
}

async function submitText(field, text) {
  await focusWithTab(field);
  await field.page().keyboard.type(`${text}\n`);
}

test('signs in, adds an item, reserves, picks up, returns and borrows it by keyboard only', async ({
  page,
  server,
}) => {
  const email = 'keyboard@film.example';
  await server.createGroup({admin: await server.createUser('Noor', {email})});
  await page.goto('/');

  await submitText(getTextbox(page, 'Email address'), email);
  await expect(getTextbox(page, '6-digit code')).toBeFocused();
  await submitText(
    getTextbox(page, '6-digit code'),
    await server.readSignInCode(email),
  );
  await pressWithKeyboard(page.getByRole('button', {name: 'Film club'}));

  await pressWithKeyboard(getButton(page, 'Add your first item'), 'Space');
  await submitText(getTextbox(page, 'Name'), 'Tripod');
  await pressWithKeyboard(getItemRows(page));

  await pressWithKeyboard(getButton(page, 'Reserve'));
  await expect(page.getByText('Choose the first day.')).toBeVisible();
  await pressWithKeyboard(getCalendarDay(page, 1));
  await pressKey(page, 'ArrowLeft');
  await expect(getCalendarDay(page, 1)).toBeFocused();
  await pressKey(page, 'ArrowDown', 5);
  await expect(page.getByRole('button', {name: /\b5 April/})).toBeFocused();
  await pressKey(page, 'ArrowUp', 5);
  await pressKey(page, 'ArrowRight', 2);
  await expect(getCalendarDay(page, 3)).toBeFocused();
  await pressKey(page, 'Space');
  await pressWithKeyboard(getButton(page, 'Reserve'));
  await expectToast(page, 'Tripod is reserved.');

  await pressWithKeyboard(getButton(page, 'Pick up'));
  await expectToast(page, /Picked up Tripod\. Return it by .*3 Mar/);
  await pressWithKeyboard(getButton(page, 'Return'));
  await expect(page.getByText('Returned', {exact: true})).toBeVisible();

  await page.goBack();
  await expect(getButton(page, 'Reserve')).toBeFocused();
  await pressWithKeyboard(getButton(page, 'Borrow now'));
  await expect(page.locator(':focus')).toHaveText('Borrow Tripod');
  await pressWithKeyboard(getButton(page, 'Borrow'));
  await expect(getButton(page, 'Return')).toBeVisible();
  await page.goBack();
  await expect(getItemRows(page)).toBeFocused();
});
