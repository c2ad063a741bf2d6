import {
  convertToPeriod,
  getInterval,
  isAvailable,
  isWithinItemLimits,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {runTransaction} from '../../database/transaction';
import {enqueueJobs, type QueuedJob} from '../../jobs/queuedJob';
import {lockItem} from '../items/access';
import {
  getReservableWindow,
  loadSchedule,
} from '../reservations/scheduleService';
import * as queries from './queries';
import {convertToEntry} from './service';

/** An entry is deleted as it is published, so it is published once. */
async function publishAvailableEntries(
  context: ServiceContext,
  itemId: string,
): Promise<void> {
  const {db, clock} = context;
  await lockItem(context, itemId);
  const schedule = await loadSchedule(
    context,
    itemId,
    getReservableWindow(context),
  );
  const {item} = schedule;
  for (const row of await queries.listUnexpiredEntries(
    db,
    [itemId],
    clock.now(),
  )) {
    const entry = convertToEntry({entry: row, item});
    const period = convertToPeriod(entry);
    if (
      isWithinItemLimits(item, period) &&
      isAvailable(schedule, getInterval(period, item.timeZone), row.qty) &&
      (await queries.deleteEntries(db, {id: row.id})) > 0
    ) {
      await publishEvent(context, 'waitlistAvailable', {
        borrowerId: row.borrowerId,
        entry,
      });
    }
  }
}

export const checkWaitlistJob: QueuedJob<{itemId: string}> = {
  name: 'check_waitlist',
  execute: (context, {itemId}) =>
    runTransaction(context, transaction =>
      publishAvailableEntries(transaction, itemId),
    ),
};

/** The check runs after commit, because a later step of the transaction can take the units or the borrower's access away. */
export async function enqueueWaitlistChecks(
  context: ServiceContext,
  itemIds: string[],
): Promise<void> {
  if (itemIds.length === 0) {
    return;
  }
  const entries = await queries.listUnexpiredEntries(
    context.db,
    itemIds,
    context.clock.now(),
  );
  await enqueueJobs(
    context,
    checkWaitlistJob,
    Array.from(new Set(entries.map(entry => entry.itemId)), itemId => ({
      itemId,
    })),
  );
}

export function deleteExpiredWaitlistEntries({
  db,
  clock,
}: ServiceContext): Promise<void> {
  return queries.deleteExpiredEntries(db, clock.now());
}
