import {expect} from './fixtures';

/** Completes the Sign in screen. With displayName it signs up. */
export async function signInByEmail(page, server, email, displayName?) {
  if (displayName) {
    await page.getByRole('radio', {name: 'Sign up'}).click();
    await page.getByLabel('Your name').fill(displayName);
  }
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
  const codeField = page.getByLabel('6-digit code');
  await expect(codeField).toBeVisible();
  await codeField.fill(await server.readSignInCode(email));
  await page.getByRole('button', {name: 'Sign in'}).click();
  await expect(codeField).toBeHidden();
}
