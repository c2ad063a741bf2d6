import {and, eq, isNull, lte, or, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import type {RefundOutcome} from '../../gateways/PaymentGateway';
import {reservations} from '../reservations/tables';
import {payments, refunds, type RefundRow} from './tables';

/** Restarts a failed refund, and returns false for any other existing one. */
export async function insertRefund(
  db: Database,
  paymentId: string,
): Promise<boolean> {
  const values = {
    status: 'pending',
    refundRef: null,
    failureReason: null,
    nextAttemptAt: null,
  } as const;
  const {rowCount} = await db
    .insert(refunds)
    .values({...values, paymentId})
    .onConflictDoUpdate({
      target: refunds.paymentId,
      set: values,
      setWhere: eq(refunds.status, 'failed'),
    });
  return rowCount === 1;
}

function buildDueCondition(now: Date): SQL | undefined {
  return and(
    eq(refunds.status, 'pending'),
    or(isNull(refunds.nextAttemptAt), lte(refunds.nextAttemptAt, now)),
  );
}

export async function selectDuePaymentIds(
  db: Database,
  now: Date,
): Promise<string[]> {
  const rows = await db
    .select({paymentId: refunds.paymentId})
    .from(refunds)
    .where(buildDueCondition(now));
  return rows.map(row => row.paymentId);
}

/** Leases a due refund until nextAttemptAt. Returns undefined when another process has it. */
export async function claimRefund(
  db: Database,
  paymentId: string,
  now: Date,
  nextAttemptAt: Date,
): Promise<RefundRow | undefined> {
  const [row] = await db
    .update(refunds)
    .set({nextAttemptAt, attemptCount: sql`${refunds.attemptCount} + 1`})
    .where(and(eq(refunds.paymentId, paymentId), buildDueCondition(now)))
    .returning();
  return row;
}

export async function selectRefundByRef(
  db: Database,
  refundRef: string,
): Promise<RefundRow | undefined> {
  const [row] = await db
    .select()
    .from(refunds)
    .where(eq(refunds.refundRef, refundRef));
  return row;
}

export async function lockRefund(
  db: Database,
  paymentId: string,
): Promise<RefundRow | undefined> {
  const [row] = await db
    .select()
    .from(refunds)
    .where(eq(refunds.paymentId, paymentId))
    .for('update');
  return row;
}

export async function updateRefund(
  db: Database,
  paymentId: string,
  values: RefundOutcome & {nextAttemptAt: Date},
): Promise<void> {
  await db.update(refunds).set(values).where(eq(refunds.paymentId, paymentId));
}

export async function hasUnsettledRefund(
  db: Database,
  column: 'ownerGroupId' | 'groupId' | 'borrowerId',
  value: string,
): Promise<boolean> {
  const rows = await db
    .select({paymentId: refunds.paymentId})
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .innerJoin(reservations, eq(reservations.id, payments.reservationId))
    .where(
      and(
        sql`${refunds.status} <> 'succeeded'`,
        eq(reservations[column], value),
      ),
    )
    .limit(1);
  return rows.length > 0;
}
