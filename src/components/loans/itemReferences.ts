import type {Reservation} from '@lendcrate/domain';
import type {ItemReference} from '../../services/lendingApi';

/** qrCode is set only for a non-member, who must not send groupId. */
export function getItemReference({
  itemId,
  groupId,
  qrCode,
}: Pick<Reservation, 'itemId' | 'groupId' | 'qrCode'>): ItemReference {
  return qrCode ? {itemId, qrCode} : {itemId, groupId};
}
