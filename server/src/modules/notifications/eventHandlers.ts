import type {EventHandlers} from '../../core/events';
import type {ReservationEvents} from '../reservations/events';
import {getReservationDetails} from '../reservations/service';
import {
  buildBorrowerRequest,
  buildManagerRequest,
  buildParticipantRequest,
} from './requests';
import {sendNotifications, type NotificationRequest} from './service';
import {deleteRecipientNotifications} from './writeQueries';

function listChangeRequests({
  action,
  reservation,
}: ReservationEvents['reservationChanged']): NotificationRequest[] {
  const {status} = reservation;
  switch (action) {
    case 'created':
      return status === 'pending_payment'
        ? []
        : [
            buildManagerRequest(
              status === 'on_loan' ? 'borrowed' : 'reserved',
              reservation,
            ),
          ];
    case 'paid':
      return [
        buildBorrowerRequest('paid', reservation),
        buildManagerRequest('reserved', reservation),
      ];
    case 'returned':
      return status === 'returned_pending'
        ? [buildManagerRequest('returnToConfirm', reservation)]
        : [];
    case 'rejected':
      return [buildBorrowerRequest('returnRejected', reservation)];
    case 'cancelled':
      return [buildBorrowerRequest('cancelled', reservation)];
    default:
      return [];
  }
}

export const notificationEventHandlers: EventHandlers = {
  reservationChanged: (context, event) =>
    sendNotifications(context, listChangeRequests(event)),
  reservationsConflicted: (context, {conflicts}) =>
    sendNotifications(
      context,
      conflicts.map(({reservation}) =>
        buildBorrowerRequest('conflict', reservation),
      ),
    ),
  conditionReported: (context, {reservation}) =>
    sendNotifications(context, [
      buildParticipantRequest('condition', reservation),
    ]),
  async messagePosted(context, {reservationId, messageId}) {
    const {reservation} = await getReservationDetails(context, reservationId);
    await sendNotifications(context, [
      {...buildParticipantRequest('message', reservation), messageId},
    ]);
  },
  waitlistAvailable: (context, {borrowerId, entry}) =>
    sendNotifications(context, [
      {kind: 'waitlist', recipientId: borrowerId, waitlistEntry: entry},
    ]),
  refundChanged: (context, {status, reservation}) =>
    sendNotifications(context, [
      status === 'succeeded'
        ? buildBorrowerRequest('refunded', reservation)
        : buildParticipantRequest('refundFailed', reservation),
    ]),
  refundDecisionNeeded: (context, {reservation}) =>
    sendNotifications(context, [
      buildManagerRequest('refundDecision', reservation),
    ]),
  payoutAccountReplaced: (context, {groupId}) =>
    sendNotifications(context, [
      {kind: 'payoutAccount', adminGroupIds: [groupId]},
    ]),
  async membershipChanged(
    {db},
    {action, membership: {userId, groupId, role, revoked}},
  ) {
    // An admin's notifications name other members' loans.
    if (
      userId &&
      (revoked || (action === 'role_changed' && role !== 'admin'))
    ) {
      await deleteRecipientNotifications(db, userId, groupId);
    }
  },
  accountDeleting: ({db}, {userId}) => deleteRecipientNotifications(db, userId),
};
