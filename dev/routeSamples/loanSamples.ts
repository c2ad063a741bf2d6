import {addDays} from '@lendcrate/domain';
import {requireSuccess} from '../apiClient';
import {submitCheckout} from '../paymentPages';
import {
  shareSample,
  targetResource,
  type RequestSample,
  type RouteSamples,
  type SampleScope,
} from './sampleScope';

const pricedItem = {price: 200};

async function buildBatchSample({
  groupId,
  days,
  createItem,
}: SampleScope): Promise<RequestSample> {
  const items = await Promise.all([createItem(), createItem()]);
  return {
    body: {
      groupId,
      ...days,
      items: items.map(({id}) => ({itemId: id, qty: 1})),
    },
  };
}

async function createBatch(scope: SampleScope): Promise<{id: string}> {
  return requireSuccess(
    scope.member.post(
      '/reservation-batches',
      (await buildBatchSample(scope)).body,
    ),
  );
}

async function buildWaitlistSample({
  groupId,
  days,
  createReservation,
}: SampleScope): Promise<RequestSample> {
  return {body: {groupId, ...days, itemId: (await createReservation()).itemId}};
}

export const loanSamples: RouteSamples = {
  ...shareSample(
    ['GET /reservations', 'GET /reservations/summary', 'GET /waitlist-entries'],
    ({member}) => ({sender: member}),
  ),
  ...shareSample(
    [
      'GET /groups/:id/loans',
      'GET /groups/:id/loans/summary',
      'GET /groups/:id/payments',
      'GET /groups/:id/payout-account',
      'POST /groups/:id/payout-account',
      'POST /groups/:id/payout-account/sync',
    ],
    () => ({}),
  ),
  'GET /items/:id/availability': ({createItem, days}) =>
    targetResource(createItem(), {query: {...days}}),
  'GET /items/:id/schedule': ({createItem, days}) =>
    targetResource(createItem({hourly: true}), {query: {date: days.endDate}}),
  'GET /items/:id/lending': ({createItem, groupId}) =>
    targetResource(createItem(), {query: {groupId}}),

  ...shareSample(
    ['POST /reservations', 'POST /reservations/quote'],
    async ({groupId, days, createItem}) => ({
      body: {groupId, ...days, itemId: (await createItem()).id},
    }),
  ),
  'POST /reservations/borrow-now': async ({groupId, createItem}) => ({
    body: {groupId, itemId: (await createItem({hourly: true})).id},
  }),
  ...shareSample(
    [
      'GET /reservations/:id',
      'GET /reservations/:id/extension',
      'GET /reservations/:id/messages',
      'POST /reservations/:id/pickup',
      'POST /reservations/:id/cancel',
    ],
    ({createReservation}) => targetResource(createReservation()),
  ),
  'POST /reservations/:id/return': ({createReservation}) =>
    targetResource(createReservation(['pickup'])),
  ...shareSample(
    ['POST /reservations/:id/confirm', 'POST /reservations/:id/reject'],
    ({createReservation}) =>
      targetResource(createReservation(['pickup', 'return'])),
  ),
  ...shareSample(
    ['POST /reservations/:id/condition', 'POST /reservations/:id/messages'],
    ({createReservation}) =>
      targetResource(createReservation(['pickup', 'return']), {
        body: {text: 'One leg is loose.'},
      }),
  ),
  'POST /reservations/:id/block-for-repair': async ({
    member,
    createReservation,
  }) =>
    targetResource(
      requireSuccess(
        member.post(
          `/reservations/${(await createReservation(['pickup'])).id}/return`,
          {condition: {text: 'Broken'}},
        ),
      ),
    ),
  'POST /reservations/:id/extend': ({createReservation, days}) =>
    targetResource(createReservation(), {
      body: {endDate: addDays(days.endDate, 1)},
    }),

  'POST /groups/:id/loans': async ({groupId, member, createItem}) => ({
    body: {
      itemId: (await createItem()).id,
      membershipId: (await requireSuccess(member.get(`/groups/${groupId}`)))
        .membershipId,
    },
  }),
  async 'POST /groups/:id/returns'({admin, createReservation}) {
    const {itemId} = await createReservation(['pickup']);
    return {
      body: {
        code: (await requireSuccess(admin.get(`/items/${itemId}`))).qrCode,
      },
    };
  },

  ...shareSample(
    ['POST /reservation-batches', 'POST /reservation-batches/quote'],
    buildBatchSample,
  ),
  ...shareSample(
    ['GET /reservation-batches/:id', 'POST /reservation-batches/:id/pickup'],
    scope => targetResource(createBatch(scope)),
  ),
  'POST /reservation-batches/:id/return': async scope =>
    targetResource(
      requireSuccess(
        scope.member.post(
          `/reservation-batches/${(await createBatch(scope)).id}/pickup`,
        ),
      ),
    ),

  'POST /waitlist-entries': buildWaitlistSample,
  'DELETE /waitlist-entries/:id': async scope =>
    targetResource(
      requireSuccess(
        scope.member.post(
          '/waitlist-entries',
          (await buildWaitlistSample(scope)).body,
        ),
      ),
      {sender: scope.member},
    ),

  ...shareSample(
    [
      'POST /reservations/:id/checkout',
      'GET /reservations/:id/payment',
      'POST /reservations/:id/payment/sync',
    ],
    ({member, createReservation}) =>
      targetResource(createReservation([], pricedItem), {sender: member}),
  ),
  async 'POST /reservations/:id/refund'({admin, createReservation}) {
    const {id, checkoutUrl} = await createReservation([], pricedItem);
    await submitCheckout(checkoutUrl!);
    return targetResource(
      requireSuccess(admin.post(`/reservations/${id}/cancel`)),
    );
  },
  // Unsigned, so it is refused for every caller.
  'POST /payments/webhook': () => ({
    body: {type: 'checkout.session.completed'},
  }),
};
