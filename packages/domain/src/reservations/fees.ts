import {countPeriodDays} from '../time/periods';
import {createRefusal} from './refusals';
import type {LendableItem, PeriodRequest} from './types';

/** Minor units. Card processors take at most eight digits. */
export const MAX_FEE = 99_999_999;

/** price × qty × days in minor units; 0 for a free item. */
export function calculateFee(
  item: LendableItem,
  {period, qty}: PeriodRequest,
): number {
  const fee = (item.price ?? 0) * qty * countPeriodDays(period);
  if (fee > MAX_FEE) {
    throw createRefusal(
      item,
      'fee_too_large',
      `fee ${fee} exceeds ${MAX_FEE}`,
      {field: 'qty'},
    );
  }
  return fee;
}

export function requireFreeItem(item: LendableItem): void {
  if (item.price) {
    throw createRefusal(
      item,
      'free_items_only',
      `price ${item.price} requires a checkout`,
    );
  }
}

/** Whether days can be added at no charge: it was free when it was made, and the item still is. */
export function isFreeReservation(
  reservation: {fee: number},
  item: Pick<LendableItem, 'price'>,
): boolean {
  return reservation.fee === 0 && !item.price;
}
