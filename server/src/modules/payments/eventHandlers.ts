import {
  DomainError,
  findPriceError,
  isRefundAutomatic,
  requireFound,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {publishEvent, type EventHandlers} from '../../core/events';
import {selectPayment} from './paymentQueries';
import {abandonOnboarding} from './payoutService';
import {hasUnsettledRefund, insertRefund} from './refundQueries';

async function requireSettledRefunds(
  {db}: ServiceContext,
  column: Parameters<typeof hasUnsettledRefund>[1],
  value: string,
): Promise<void> {
  if (await hasUnsettledRefund(db, column, value)) {
    throw new DomainError(
      'unsettled_refunds',
      `${column} ${value} has a pending or failed refund`,
    );
  }
}

export const paymentEventHandlers: EventHandlers = {
  async reservationChanged(context, {action, reservation, item}) {
    if (action !== 'cancelled' || !reservation.paymentId) {
      return;
    }
    const details = await selectPayment(
      context.db,
      'reservationId',
      reservation.id,
    );
    const {payment} = requireFound(
      details,
      `paymentId ${reservation.paymentId}`,
    );
    const isAutomatic = isRefundAutomatic({
      cancelReason: reservation.cancelReason,
      isByBorrower: context.actorId === reservation.borrowerId,
      cancelledAt: context.clock.now().getTime(),
      start: reservation.startAt.getTime(),
      paidAt: payment.paidAt.getTime(),
    });
    await (isAutomatic
      ? insertRefund(context.db, payment.id)
      : publishEvent(context, 'refundDecisionNeeded', {
          payment,
          reservation,
          item,
        }));
  },

  async itemsChanged(_context, {changes}) {
    for (const {action, item, changedFields} of changes) {
      const isPriceNew = action === 'created' || changedFields?.price;
      const priceError =
        isPriceNew &&
        item.currency &&
        findPriceError(item.price, item.currency);
      if (priceError) {
        throw new DomainError('validation_failed', priceError.message, {
          fieldErrors: {price: priceError},
        });
      }
    }
  },

  async membershipChanged(
    context,
    {action, membership: {groupId, userId, role, revoked}},
  ) {
    if (userId && action !== 'joined' && (revoked || role !== 'admin')) {
      await abandonOnboarding(context, groupId, userId);
    }
  },

  async groupDeleting(context, {group}) {
    await requireSettledRefunds(context, 'ownerGroupId', group.id);
    await requireSettledRefunds(context, 'groupId', group.id);
  },

  accountDeleting: (context, {userId}) =>
    requireSettledRefunds(context, 'borrowerId', userId),
};
