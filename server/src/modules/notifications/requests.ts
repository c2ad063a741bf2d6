import type {NotificationKind} from '@lendcrate/domain';
import type {ReservationRow} from '../reservations/tables';
import type {NotificationRequest} from './service';

type Subject = Pick<
  ReservationRow,
  'id' | 'borrowerId' | 'groupId' | 'ownerGroupId'
>;

export function buildBorrowerRequest(
  kind: NotificationKind,
  {id, borrowerId}: Subject,
): NotificationRequest {
  return {kind, reservationId: id, recipientId: borrowerId};
}

export function buildManagerRequest(
  kind: NotificationKind,
  {id, groupId, ownerGroupId}: Subject,
): NotificationRequest {
  return {kind, reservationId: id, adminGroupIds: [groupId, ownerGroupId]};
}

/** For the borrower and the managers; someone who is both gets one notification. */
export function buildParticipantRequest(
  kind: NotificationKind,
  reservation: Subject,
): NotificationRequest {
  return {
    ...buildBorrowerRequest(kind, reservation),
    ...buildManagerRequest(kind, reservation),
  };
}
