import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {createApiClient} from '../../dev/apiClient';
import {createTemporaryDatabase} from '../../dev/databases';
import {listItemNames} from '../support/items';
import {fetchAllRows} from '../support/pages';
import {expect, test} from './fixtures';
import {signInByEmail} from './signIn';

/** Runs what `npm run dev` runs, and passes the URL that it prints to operation. */
async function runWithDevEntry(databaseUrl, operation) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env: {
      ...process.env,
      HOST: '',
      PUBLIC_URL: '',
      PORT: '0',
      DATABASE_URL: databaseUrl,
    },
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
  // Vite transforms each screen at its first request.
  context.setDefaultTimeout(60_000);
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
    const tokens = await page.evaluate(() =>
      JSON.parse(localStorage.getItem('lendcrate.tokens')),
    );
    await Promise.all([page.close(), toolsPage.close()]);
    return tokens;
  }

  async function expectStoredData(url, {accessToken}) {
    const admin = createApiClient(url.origin, accessToken);
    const groups = await fetchAllRows(admin, '/groups');
    expect(groups).toHaveLength(2);
    const {id} = groups.find(({name}) => name === 'Harbour Film Club');
    expect(await listItemNames({id, admin})).toContain('Clapperboard');
  }

  try {
    const tokens = await runWithDevEntry(databaseUrl, addItem);
    await runWithDevEntry(databaseUrl, url => expectStoredData(url, tokens));
  } finally {
    await drop();
  }
});
