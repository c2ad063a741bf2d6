import AxeBuilder from '@axe-core/playwright';
import {test as baseTest, expect} from '@playwright/test';
import {startTestServer, type TestServer} from '../support/testServer';

export {expect};

/** Collects uncaught exceptions and console errors. Chromium's own line for a refused request is not one. */
function recordPageErrors(context, pageErrors) {
  context.on('weberror', webError => pageErrors.push(webError.error().stack));
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    ) {
      pageErrors.push(message.text());
    }
  });
}

/** Opens path, which is relative to /app/, with the session of client. */
export async function openAs(page, {accessToken, refreshToken}, path = '') {
  await page.goto('/health');
  await page.evaluate(tokens => {
    localStorage.clear();
    localStorage.setItem('lendcrate.tokens', tokens);
  }, JSON.stringify({accessToken, refreshToken}));
  await page.goto(`/app/${path}`);
}

export async function expectNoAxeViolations(page) {
  // Legacy mode opens no extra page. It skips only cross-origin frames, of which the app has none.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  expect(
    violations.map(({id, nodes}) => ({
      id,
      nodes: nodes.map(node => node.html.slice(0, 200)),
    })),
    page.url(),
  ).toEqual([]);
}

export const test = baseTest.extend<
  {server: TestServer; pageErrors; createPage},
  {workerServer: TestServer}
>({
  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],
  async server({workerServer}, provide) {
    workerServer.resetFakes();
    await provide(workerServer);
  },
  baseURL: ({server}, provide) => provide(server.url),
  async pageErrors({}, provide) {
    const pageErrors = [];
    await provide(pageErrors);
    expect(pageErrors).toEqual([]);
  },
  async context({context, pageErrors}, provide) {
    recordPageErrors(context, pageErrors);
    await provide(context);
  },
  /** Returns a page on another device, with its own storage. */
  async createPage({browser, pageErrors}, provide) {
    const contexts = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      recordPageErrors(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
