import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {Router} from 'express';
import {
  createWebAppRouter,
  webBuildDirectory,
} from '../../server/src/http/webApp';
import {startTestServer} from '../support/testServer';
import {expect, openAs, test} from './fixtures';

/** A second build: a changed index.html, and a service worker that lists its new revision. */
const editsByFileName = {
  'index.html': text => text.replace('<body', '<body data-build="2"'),
  'sw.js': text =>
    text.replace(/(url:"index\.html",revision:")\w+/, '$1second'),
};

test('the installable app updates after a deployment, but not while a form is open', async ({
  createPage,
}) => {
  let isDeployed = false;
  async function serveSecondBuild({params: {fileName}}, response, next) {
    if (!isDeployed || !editsByFileName[fileName]) {
      return next();
    }
    const text = await readFile(join(webBuildDirectory, fileName), 'utf8');
    // The API's policy would block the page's scripts.
    response.removeHeader('Content-Security-Policy');
    response.type(fileName).send(editsByFileName[fileName](text));
  }
  const server = await startTestServer({
    createWebApp: () =>
      Router().get('/:fileName', serveSecondBuild).use(createWebAppRouter()),
  });

  try {
    const page = await createPage({
      baseURL: server.url,
      serviceWorkers: 'allow',
    });
    const group = await server.createGroup();
    await openAs(page, group.admin, `groups/${group.id}/settings`);
    await page.getByLabel('Group name').fill('Camera club');
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    const devTools = await page.context().newCDPSession(page);
    const {installabilityErrors} = await devTools.send(
      'Page.getInstallabilityErrors',
    );
    expect(
      installabilityErrors.filter(error => error.errorId !== 'in-incognito'),
    ).toEqual([]);

    isDeployed = true;
    await page.evaluate(async () => {
      const {serviceWorker} = navigator;
      const controllerChange = new Promise(resolve =>
        serviceWorker.addEventListener('controllerchange', resolve),
      );
      await (await serviceWorker.ready).update();
      await controllerChange;
    });
    await expect(page.getByLabel('Group name')).toHaveValue('Camera club');
    await page.getByRole('button', {name: 'Save'}).click();
    await expect(page.getByText('Saved', {exact: true})).toBeVisible();
    await expect(page.locator('body')).not.toHaveAttribute('data-build');

    await page.getByRole('button', {name: 'Back', exact: true}).click();
    await expect(page.locator('body')).toHaveAttribute('data-build', '2');
    await expect(page.getByRole('tab', {name: 'Camera club'})).toBeVisible();
  } finally {
    await server.stop();
  }
});
