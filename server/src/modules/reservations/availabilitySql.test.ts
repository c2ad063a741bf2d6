import {
  buildTimeline,
  getAvailability,
  getAvailableQtyNow,
  getInterval,
} from '@lendcrate/domain';
import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {buildSchedule} from '../../../../test/support/schedules';
import {
  createScenarioArbitrary,
  TRANSITION_DATES,
} from '../../../../test/support/lendingScenarios';
import {useTestServer} from '../../../../test/support/useTestServer';
import {runTransaction} from '../../database/transaction';
import {blockedRanges, items} from '../items/tables';
import {buildAvailableQtySql} from './availabilitySql';
import {convertToPeriodColumns} from './converters';
import {getPeriodWindow, loadSchedule} from './scheduleService';
import {reservations} from './tables';

const server = useTestServer();

async function storeSchedule(
  db,
  {item: {id: itemId}, group, member},
  schedule,
) {
  const {stock, graceBefore, graceAfter, timeZone} = schedule.item;
  await db
    .update(items)
    .set({stock, graceBefore, graceAfter})
    .where(eq(items.id, itemId));
  await db.delete(reservations).where(eq(reservations.itemId, itemId));
  await db.delete(blockedRanges).where(eq(blockedRanges.itemId, itemId));
  for (const state of schedule.reservations) {
    await db.insert(reservations).values({
      ...state,
      ...convertToPeriodColumns(state, schedule.item),
      id: undefined,
      itemId,
      groupId: group.id,
      ownerGroupId: group.id,
      borrowerId: member.userId,
      timeZone,
      currency: 'EUR',
      createdAt: new Date(schedule.now),
    });
  }
  for (const {start, end} of schedule.blockedRanges) {
    await db
      .insert(blockedRanges)
      .values({itemId, startAt: new Date(start), endAt: new Date(end)});
  }
}

it.each(TRANSITION_DATES)(
  'buildAvailableQtySql and loadSchedule agree with the domain in %s around %s',
  async (timeZone, transitionDate) => {
    const fixture = await createLendingFixture(server, {}, {timeZone});
    await fc.assert(
      fc.asyncProperty(
        createScenarioArbitrary(timeZone, transitionDate),
        ({requestedPeriod, ...scenario}) =>
          runTransaction(server.context, async context => {
            const schedule = buildSchedule({...scenario, timeZone});
            await storeSchedule(context.db, fixture, schedule);
            const rows = await context.db
              .select({
                availableQty: buildAvailableQtySql({
                  now: new Date(schedule.now),
                }),
              })
              .from(items)
              .where(eq(items.id, fixture.item.id));
            expect(rows).toEqual([
              {availableQty: getAvailableQtyNow(schedule)},
            ]);

            const loaded = await loadSchedule(
              context,
              fixture.item.id,
              getPeriodWindow(requestedPeriod),
            );
            const interval = getInterval(requestedPeriod, timeZone);
            expect(
              getAvailability(
                buildTimeline({...loaded, now: schedule.now}),
                interval,
              ),
            ).toEqual(getAvailability(buildTimeline(schedule), interval));
          }),
      ),
      {seed: 2027, numRuns: 50},
    );
  },
);
