import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {createTemporaryDatabase} from '../../dev/databases';
import {expect, test} from './fixtures';
import {signInByEmail} from './signIn';

/** Runs what `npm run dev` runs, and passes the URL that it prints to operation. */
async function runWithDevEntry(environment, operation) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env: {...process.env, HOST: '', PUBLIC_URL: '', ...environment},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  try {
    for await (const line of createInterface(child.stdout)) {
      const url = /running at (\S+)/.exec(line)?.[1];
      if (url) {
        return await operation(new URL(url));
      }
    }
    throw new Error('dev/main.ts exited without printing its URL');
  } finally {
    child.kill();
    await exit;
  }
}

test('the dev entry serves the app, the mailbox and the demo groups, and keeps data over a restart', async ({
  context,
}) => {
  test.slow();
  const {databaseUrl, drop} = await createTemporaryDatabase();

  async function addItem(url) {
    const [page, toolsPage] = [
      await context.newPage(),
      await context.newPage(),
    ];
    await toolsPage.goto(`${url.origin}/dev/`);
    const email = await toolsPage.getByText(/^admin@/).textContent();
    const readSignInCode = async () =>
      (await toolsPage.getByText(/^\d{6} is your/).textContent()).slice(0, 6);
    await page.goto(url.origin);
    await signInByEmail(page, {readSignInCode}, email);
    await page.getByRole('button', {name: /^Harbour Film Club/}).click();
    await page.getByRole('button', {name: 'Add item'}).click();
    await page.getByRole('textbox', {name: 'Name'}).fill('Clapperboard');
    await page.getByRole('button', {name: 'Save'}).click();
    await expect(
      page.getByRole('button', {name: /^Clapperboard/}),
    ).toBeVisible();
    await Promise.all([page.close(), toolsPage.close()]);
    return url.port;
  }

  async function expectItem(url) {
    const page = await context.newPage();
    const listResponse = page.waitForResponse(/\/groups\/.*\/items/, {
      timeout: 60_000,
    });
    await page.goto(url.href);
    expect((await (await listResponse).json()).data[0].name).toBe(
      'Clapperboard',
    );
    await expect(page.getByRole('tab')).toHaveCount(2);
    await page.close();
  }

  try {
    const port = await runWithDevEntry(
      {DATABASE_URL: databaseUrl, PORT: '0'},
      addItem,
    );
    await runWithDevEntry({DATABASE_URL: databaseUrl, PORT: port}, expectItem);
  } finally {
    await drop();
  }
});
