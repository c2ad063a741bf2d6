import {createRequire} from 'node:module';
import {requireSuccess} from '../../dev/apiClient';
import {createPaidFixture} from '../support/payments';
import {expect, expectNoAxeViolations, openAs, test} from './fixtures';
import {listOverflowingText, waitUntilLoaded} from './layout';

// Playwright compiles src/ as CommonJS, whose named exports an ES module cannot import.
const require = createRequire(import.meta.url);
const {en} = require('../../src/i18n/en');
const {routeNames, routes} = require('../../src/navigation/routes');

/** The routes that a browser replaces with another one. */
const redirectTargets = {ServerAddress: 'Home', ItemCode: 'ItemDetail'};

/** Returns an admin's client, and functions that give the path and title of any route. */
async function createRouteFixture(server) {
  const {group, admin, createLoan, reservation} =
    await createPaidFixture(server);
  const item = await group.createItem({
    name: 'Carbon fibre video tripod with a fluid head and a padded bag',
    description: `See https://example.com/${'manual'.repeat(20)}`,
    hashtags: ['camera', 'support'],
    stock: 2,
  });
  await group.addCard();
  await requireSuccess(
    admin.post(`/groups/${group.id}/notices`, {
      title: 'Kit room hours',
      body: 'Weekdays from 17:00.',
    }),
  );
  const loan = await createLoan({itemId: item.id}, admin);
  const returnedLoan = await createLoan({itemId: item.id}, admin);
  await requireSuccess(admin.post(`/reservations/${returnedLoan.id}/return`));
  const reservationsByRoute = {
    ReturnCondition: returnedLoan,
    Pay: reservation,
  };

  function buildPath(routeName) {
    const params = {
      groupId: group.id,
      itemId: item.id,
      qrCode: item.qrCode,
      reservationId: (reservationsByRoute[routeName] ?? loan).id,
      noticeId: '',
    };
    return routes[routeName].path.replace(/:(\w+)\??/g, (_, paramName) => {
      expect(params).toHaveProperty(paramName);
      return params[paramName];
    });
  }

  function getTitle(routeName) {
    const dataTitles = {
      Home: group.name,
      ItemDetail: item.name,
      NoticeEditor: en.community.notices.newTitle,
      ItemEditor: en.items.editor.editTitle,
    };
    return (
      dataTitles[routeName] ??
      routes[routeName].titleKey.split('.').reduce((node, key) => node[key], en)
    );
  }

  return {admin, buildPath, getTitle};
}

test.use({viewport: {width: 320, height: 640}});

test('every route opens at 320 px with no axe violation, console error or horizontal overflow', async ({
  page,
  server,
  createPage,
}) => {
  test.slow();
  const {admin, buildPath, getTitle} = await createRouteFixture(server);
  const signedOutPage = await createPage();
  await openAs(page, admin);

  for (const routeName of routeNames) {
    await test.step(routeName, async () => {
      const routePage =
        routes[routeName].access === 'signedOut' ? signedOutPage : page;
      await routePage.goto(`/app/${buildPath(routeName)}`);
      await expect(routePage).toHaveTitle(
        `${getTitle(redirectTargets[routeName] ?? routeName)} · Lendcrate`,
      );
      await waitUntilLoaded(routePage);

      await expect(routePage.getByRole('button', {name: 'Retry'})).toBeHidden();
      expect(await listOverflowingText(routePage)).toEqual([]);
      await expectNoAxeViolations(routePage);
    });
  }
});
