import {expect, test} from './fixtures';
import {signInByEmail} from './signIn';

const MAX_FIRST_VISIT_BYTES = 500_000;

test('a first visit transfers at most 500 kB up to the item list, with no policy violation', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  for (let index = 0; index < 30; index++) {
    await group.createItem({name: `Tripod ${index}`});
  }
  const responseSizes = [];
  page.on('requestfinished', request => responseSizes.push(request.sizes()));
  await page.addInitScript(() =>
    // A violation that the page catches is not logged otherwise.
    document.addEventListener('securitypolicyviolation', event =>
      console.error(
        `${event.violatedDirective} blocked ${event.blockedURI} in ${event.sourceFile}`,
      ),
    ),
  );

  await page.goto('/');
  await signInByEmail(page, server, group.admin.email);
  await page.getByRole('button', {name: /^Film club/}).click();
  await expect(page.getByRole('button', {name: /^Tripod 29/})).toBeVisible();

  const byteCount = (await Promise.all(responseSizes)).reduce(
    (sum, size) => sum + size.responseHeadersSize + size.responseBodySize,
    0,
  );
  console.log(
    `First visit: ${byteCount} bytes in ${responseSizes.length} responses`,
  );
  expect(byteCount).toBeGreaterThan(100_000);
  expect(byteCount).toBeLessThanOrEqual(MAX_FIRST_VISIT_BYTES);
});
