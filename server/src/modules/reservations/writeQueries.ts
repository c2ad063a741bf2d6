import {requireFound, type Interval} from '@lendcrate/domain';
import {eq, getTableColumns, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildJsonRowSql} from '../../database/jsonRow';
import {definePreparedQuery} from '../../database/preparedQuery';
import {
  reservations,
  type NewReservationRow,
  type ReservationRow,
} from './tables';

const insertRow = definePreparedQuery('insert_reservation', db =>
  db
    .insert(reservations)
    .values({
      itemId: sql.placeholder('itemId'),
      groupId: sql.placeholder('groupId'),
      ownerGroupId: sql.placeholder('ownerGroupId'),
      borrowerId: sql.placeholder('borrowerId'),
      borrowerUserId: sql.placeholder('borrowerUserId'),
      borrowerMembershipId: sql.placeholder('borrowerMembershipId'),
      batchId: sql.placeholder('batchId'),
      qty: sql.placeholder('qty'),
      startAt: sql.placeholder('startAt'),
      endAt: sql.placeholder('endAt'),
      graceStartAt: sql.placeholder('graceStartAt'),
      graceEndAt: sql.placeholder('graceEndAt'),
      isHourly: sql.placeholder('isHourly'),
      timeZone: sql.placeholder('timeZone'),
      status: sql.placeholder('status'),
      fee: sql.placeholder('fee'),
      currency: sql.placeholder('currency'),
      createdAt: sql.placeholder('createdAt'),
      // A bare placeholder goes through the column's encoder, which throws on null.
      paymentDeadline: sql`${sql.placeholder('paymentDeadline')}`,
      pickedUpAt: sql`${sql.placeholder('pickedUpAt')}`,
    })
    .returning({reservation: buildJsonRowSql(getTableColumns(reservations))}),
);

export async function insertReservation(
  db: Database,
  values: NewReservationRow,
): Promise<ReservationRow> {
  const [row] = await insertRow(db, values);
  return requireFound(row?.reservation, `itemId ${values.itemId}`);
}

export async function updateReservation(
  db: Database,
  reservationId: string,
  changes: Partial<NewReservationRow>,
): Promise<ReservationRow> {
  const [row] = await db
    .update(reservations)
    .set(changes)
    .where(eq(reservations.id, reservationId))
    .returning();
  return requireFound(row, `reservationId ${reservationId}`);
}

export async function updateGraceIntervals(
  db: Database,
  intervals: (Interval & {id: string})[],
): Promise<void> {
  const rows = intervals.map(({id, start, end}) => ({
    id,
    start_at: new Date(start),
    end_at: new Date(end),
  }));
  await db
    .update(reservations)
    .set({graceStartAt: sql`grace.start_at`, graceEndAt: sql`grace.end_at`})
    .from(
      sql`json_to_recordset(${JSON.stringify(rows)}::json) as grace(id uuid, start_at timestamptz, end_at timestamptz)`,
    )
    .where(eq(reservations.id, sql`grace.id`));
}
