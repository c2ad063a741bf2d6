import {eq} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {reservations} from '../reservations/tables';
import {checkouts, type CheckoutRow} from './tables';

export async function selectCheckout(
  db: Database,
  column: 'reservationId' | 'checkoutRef',
  value: string,
): Promise<CheckoutRow | undefined> {
  const [row] = await db
    .select()
    .from(checkouts)
    .where(eq(checkouts[column], value));
  return row;
}

export async function insertCheckout(
  db: Database,
  row: CheckoutRow,
): Promise<void> {
  await db.insert(checkouts).values(row).onConflictDoNothing();
}

/** Returns false when another transaction deleted it first. */
export async function deleteCheckout(
  db: Database,
  reservationId: string,
): Promise<boolean> {
  const {rowCount} = await db
    .delete(checkouts)
    .where(eq(checkouts.reservationId, reservationId));
  return rowCount === 1;
}

export async function selectCancelledReservationIds(
  db: Database,
): Promise<string[]> {
  const rows = await db
    .select({id: reservations.id})
    .from(checkouts)
    .innerJoin(reservations, eq(reservations.id, checkouts.reservationId))
    .where(eq(reservations.status, 'cancelled'));
  return rows.map(row => row.id);
}
