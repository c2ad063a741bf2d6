import type {ReminderKind} from '@lendcrate/domain';
import {and, asc, eq, inArray, lte, ne, not, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {pipelineWrite} from '../../database/pipelining';
import {definePreparedQuery} from '../../database/preparedQuery';
import {items} from '../items/tables';
import {reservations, type ReservationRow} from '../reservations/tables';
import {reminders} from './tables';

/** kinds and sendTimes are parallel arrays. The select list follows the table's column order. */
export const insertReminders = pipelineWrite(
  definePreparedQuery('insert_reminders', db =>
    db.insert(reminders).select(sql`
    select gen_random_uuid(), ${sql.placeholder('reservationId')}::uuid, kind, send_at, false
    from unnest(${sql.placeholder('kinds')}::text[], ${sql.placeholder('sendTimes')}::timestamptz[]) as planned(kind, send_at)`),
  ),
);

export async function deleteReminders(
  db: Database,
  reservationId: string,
  kinds: readonly ReminderKind[],
): Promise<void> {
  await db
    .delete(reminders)
    .where(
      and(
        eq(reminders.reservationId, reservationId),
        inArray(reminders.kind, [...kinds]),
      ),
    );
}

export type DueReminder = {kind: ReminderKind} & Pick<
  ReservationRow,
  | 'id'
  | 'status'
  | 'endAt'
  | 'borrowerId'
  | 'borrowerUserId'
  | 'groupId'
  | 'ownerGroupId'
>;

/**
 * The advisory lock gives all due rows to one process, so that a borrower's
 * reminders share an email. A locked row is being rescheduled and is skipped.
 */
export async function claimDueReminders(
  db: Database,
  now: Date,
  limit: number,
): Promise<DueReminder[]> {
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtext('send reminders'))`,
  );
  const dueIds = db
    .select({id: reminders.id})
    .from(reminders)
    .where(and(not(reminders.sent), lte(reminders.sendAt, now)))
    .orderBy(asc(reminders.sendAt))
    .limit(limit)
    .for('update', {skipLocked: true});
  const {id, status, endAt, borrowerId, borrowerUserId, groupId, ownerGroupId} =
    reservations;
  return db
    .update(reminders)
    .set({sent: true})
    .from(reservations)
    .where(
      and(
        eq(reservations.id, reminders.reservationId),
        // Its reminder waits for the payment's outcome.
        ne(reservations.status, 'pending_payment'),
        sql`${reminders.id} = any(array(${dueIds}))`,
      ),
    )
    .returning({
      kind: reminders.kind,
      id,
      status,
      endAt,
      borrowerId,
      borrowerUserId,
      groupId,
      ownerGroupId,
    });
}

/** Soonest first. */
export function selectBorrowerReminders(
  db: Database,
  borrowerId: string,
  limit: number,
): Promise<
  {kind: ReminderKind; reservation: ReservationRow; itemName: string}[]
> {
  return db
    .select({
      kind: reminders.kind,
      reservation: reservations,
      itemName: items.name,
    })
    .from(reservations)
    .innerJoin(reminders, eq(reminders.reservationId, reservations.id))
    .innerJoin(items, eq(items.id, reservations.itemId))
    .where(
      and(
        eq(reservations.borrowerId, borrowerId),
        inArray(reservations.status, ['reserved', 'on_loan', 'overdue']),
      ),
    )
    .orderBy(asc(reminders.sendAt))
    .limit(limit);
}
