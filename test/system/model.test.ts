import fc from 'fast-check';
import {expect, it} from 'vitest';
import {waitForIdleQueue} from '../../dev/jobControl';
import {completeOnboarding} from '../../dev/paymentPages';
import {buildDays, getDate} from '../support/periods';
import {getProcessorAmounts} from '../support/payments';
import {useTestServer} from '../support/useTestServer';
import {isCheckedOut, LendingModel, listDays, sumQty} from './LendingModel';
import {commands, DAY_STEP_MINUTES, getModelTime} from './modelCommands';

const server = useTestServer({environment: {REQUESTS_PER_MINUTE: '100000'}});

const ITEM_SETTINGS = [
  {stock: 1, maxDays: 4, userReturn: true},
  {stock: 3, maxDays: 5, graceBefore: 1, graceAfter: 1, userReturn: false},
  {stock: 2, maxDays: 3, price: 200, userReturn: true},
];

/** Commands that are not listed have weight 1. */
const COMMAND_WEIGHTS = {
  reserveItem: 7,
  advanceClock: 5,
  pickUpReservation: 5,
  payReservation: 4,
  returnLoan: 3,
  reserveBatch: 2,
  cancelReservation: 2,
  extendReservation: 2,
};

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(
    ...Object.keys(commands).flatMap(name =>
      Array(COMMAND_WEIGHTS[name] ?? 1).fill(name),
    ),
  ),
  itemIndex: fc.nat(ITEM_SETTINGS.length - 1),
  borrowerIndex: fc.nat(1),
  targetIndex: fc.nat(99),
  dayOffset: fc.nat(3),
  dayCount: fc.integer({min: 1, max: 3}),
  qty: fc.constantFrom(1, 1, 2),
  minuteCount: fc.constantFrom(7, 70, DAY_STEP_MINUTES, 2 * DAY_STEP_MINUTES),
  isByAdmin: fc.constantFrom(false, false, true),
  isAnyStatus: fc.constantFrom(false, false, false, false, true),
  isWholeBatch: fc.boolean(),
});

async function createSystem() {
  const group = await server.createGroup();
  await completeOnboarding(group);
  const items = [];
  for (const settings of ITEM_SETTINGS) {
    items.push(await group.createItem(settings));
  }
  return {
    server,
    group,
    borrowers: [await group.addMember(), await group.addCard()],
    model: new LendingModel(items),
  };
}

async function expectStoredState({model, group}) {
  await waitForIdleQueue(server.runtime);
  const rows = await server.queryRows(
    'select * from reservations where group_id = $1',
    [group.id],
  );
  for (const item of model.items) {
    expect(
      sumQty(rows.filter(row => row.item_id === item.id && isCheckedOut(row))),
    ).toBeLessThanOrEqual(item.stock);
  }
  expect(
    Object.fromEntries(
      rows.map(row => [
        row.id,
        [
          row.status,
          row.cancel_reason,
          Number(row.fee),
          row.start_at,
          row.end_at,
        ],
      ]),
    ),
  ).toEqual(
    Object.fromEntries(
      model.reservations.map(
        ({id, status, cancelReason, fee, firstDay, lastDay}) => [
          id,
          [
            status,
            cancelReason,
            fee,
            new Date(getDate(firstDay)),
            new Date(getDate(lastDay + 1)),
          ],
        ],
      ),
    ),
  );
  const entries = await server.queryRows(
    'select id from waitlist_entries where group_id = $1',
    [group.id],
  );
  expect(entries.map(({id}) => id).toSorted()).toEqual(
    model.waitlistEntries.map(({id}) => id).toSorted(),
  );
}

async function expectAvailability({model, group}, item) {
  const lastDay = model.today + 8;
  const calendar = await group.admin.get(
    `/items/${item.id}/availability?${new URLSearchParams(buildDays(model.today, lastDay))}`,
  );
  const list = await group.admin.get(`/groups/${group.id}/items`);
  const expectedQtys = listDays(model.today, lastDay).map(day =>
    model.getAvailableQty(item, day),
  );
  expect(calendar.body.data.map(day => day.availableQty)).toEqual(expectedQtys);
  expect(list.body.data.find(({id}) => id === item.id).availableQty).toBe(
    expectedQtys[0],
  );
}

/** Returns the kind of settlement of each captured payment. */
async function expectReconciledPayments({model}) {
  const settlements = [];
  for (const reservation of model.reservations.filter(({fee}) => fee > 0)) {
    const {fee, status, paidMinute, isRefundWithheld} = reservation;
    const {captured, refunded} = await getProcessorAmounts(server, reservation);
    if (paidMinute === undefined) {
      // The checkout of a cancelled reservation can be paid until a job closes it.
      expect(refunded).toEqual(captured);
    } else {
      const isRefunded = status === 'cancelled' && !isRefundWithheld;
      expect({captured, refunded}).toEqual({
        captured: [fee],
        refunded: isRefunded ? [fee] : [],
      });
      settlements.push(`${status} ${isRefunded ? 'with' : 'without'} refund`);
    }
  }
  return settlements;
}

it('matches the model, stays within stock and reconciles payments over random command sequences', async () => {
  const observedOutcomes = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 80, maxLength: 80}),
      async steps => {
        const system = await createSystem();
        const {model} = system;
        for (const [index, step] of steps.entries()) {
          // The server's clock keeps running, and the model's does not.
          server.clock.setTime(getModelTime(model));
          const [expectedErrorCode, response] =
            (await commands[step.commandName](system, step)) ?? [];
          if (response) {
            expect(
              response.body.error?.code,
              `step ${index}: ${step.commandName}`,
            ).toBe(expectedErrorCode);
            observedOutcomes.add(expectedErrorCode ?? step.commandName);
          }
          await expectStoredState(system);
          await expectAvailability(system, model.items[step.itemIndex]);
          model.reservations.forEach(({status, cancelReason}) =>
            observedOutcomes.add(cancelReason ?? status),
          );
        }
        await commands.advanceClock(system, {minuteCount: 21});
        await expectStoredState(system);
        (await expectReconciledPayments(system)).forEach(settlement =>
          observedOutcomes.add(settlement),
        );
      },
    ),
    {seed: 2027, numRuns: 8, unbiased: true, endOnFailure: true},
  );

  // Fails when a change to the generator stops exercising one of these.
  const expectedOutcomes = [
    ...Object.keys(commands).filter(
      name => name !== 'advanceClock' && name !== 'payReservation',
    ),
    ...[
      'not_available',
      'blocked_range',
      'pickup_too_early',
      'units_checked_out',
      'invalid_transition',
    ],
    ...['overdue', 'returned_pending', 'unpaid', 'no_show', 'unavailable'],
    ...[
      'cancelled with refund',
      'cancelled without refund',
      'returned without refund',
    ],
  ];
  expect(
    expectedOutcomes.filter(outcome => !observedOutcomes.has(outcome)),
  ).toEqual([]);
}, 180_000);
