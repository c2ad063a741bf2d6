import {beforeAll, expect, it, vi} from 'vitest';
import {submitCheckout} from '../../dev/paymentPages';
import {sendSample} from '../../dev/routeSamples';
import {routeCases, useSampleServer} from './sampleServer';

const {createScope} = useSampleServer();
const ROW_COUNT = 4;

let scope;
let idsByResource;

// Gives the admin at least ROW_COUNT rows in every list.
beforeAll(async () => {
  scope = await createScope();
  const {
    server,
    admin,
    group,
    groupId,
    days,
    createItem,
    createReservation,
    createResource,
  } = scope;
  const reservation = await createReservation([], {stock: 10});
  const {itemId} = reservation;
  idsByResource = {
    groups: groupId,
    items: itemId,
    reservations: reservation.id,
  };
  for (let index = 0; index < ROW_COUNT; index++) {
    const reviewer = await group.addMember();
    const item = await createItem({hashtags: [`tag${index}`]});
    await reviewer.post('/reservations/borrow-now', {groupId, itemId});
    await reviewer.post(`/items/${itemId}/reviews`, {groupId, rating: 5});
    await reviewer.post(`/items/${itemId}/comments`, {groupId, text: 'Good'});
    await admin.post(`/reservations/${reservation.id}/messages`, {
      imageUrls: [await scope.createUpload(admin, 'message')],
    });
    await admin.post('/reservations', {groupId, itemId: item.id, ...days});
    await admin.post('/waitlist-entries', {groupId, itemId: item.id, ...days});
    await admin.put(`/items/${item.id}/like`);
    await admin.delete(`/items/${(await createItem()).id}`);
    await submitCheckout(
      (await createReservation([], {price: 200})).checkoutUrl,
    );
    await createResource('notices', {title: 'Notice'});
    await createResource('invitations');
    await server.createGroup({admin});
  }
});

it.each(routeCases.filter(([, route]) => route.query?.shape?.cursor))(
  '%s runs as many queries for a larger page',
  async (_routeKey, route) => {
    async function countQueries(limit) {
      const querySpy = vi.spyOn(scope.server.context.db.$client, 'query');
      const {body} = await sendSample(
        route,
        {
          params: {id: idsByResource[route.path.split('/')[1]]},
          query: {limit, groupId: scope.groupId},
        },
        scope.admin,
      );
      const queryCount = querySpy.mock.calls.length;
      querySpy.mockRestore();
      expect(body.data).toHaveLength(limit);
      return queryCount;
    }
    const expectedCount = await countQueries(1);
    expect(expectedCount).toBeGreaterThan(1);
    expect(await countQueries(ROW_COUNT)).toBe(expectedCount);
  },
);
