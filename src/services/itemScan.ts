import {fetchItemByCode} from './itemsApi';
import {fetchItemLending, type ItemReference} from './lendingApi';
import {applyTransition} from './reservationsApi';

export interface ItemScanResult {
  reference: ItemReference;
  itemName: string;
  /** Undefined when the caller has no started reservation of the item. */
  pickup?: PromiseSettledResult<unknown>;
}

/** Resolves qrCode and picks up the caller's started reservation. A failed pickup does not reject. */
export async function scanItem(
  qrCode: string,
  preferredGroupId: string | undefined,
): Promise<ItemScanResult> {
  const {id: itemId, name: itemName, groupIds} = await fetchItemByCode(qrCode);
  // groupIds is empty for a non-member, whose access is the code itself.
  const groupId = groupIds.find(id => id === preferredGroupId) ?? groupIds[0];
  const reference = groupId ? {itemId, groupId} : {itemId, qrCode};
  const {startedReservationId: reservationId} =
    await fetchItemLending(reference);
  const [pickup] = await Promise.allSettled(
    reservationId
      ? [applyTransition({reservationId, transition: 'pickup'})]
      : [],
  );
  return {reference, itemName, pickup};
}
