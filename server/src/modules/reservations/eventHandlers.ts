import {addGraceDays, canApplyTransition, DomainError} from '@lendcrate/domain';
import type {EventHandlers} from '../../core/events';
import {requireNoOpenReservations} from './conflictService';
import {convertToState} from './converters';
import {listOpenDetails} from './queries';
import {hasOpenReservations, listUpcomingIds} from './statusQueries';
import {cancelLockedReservation, lockReservation} from './service';
import {updateGraceIntervals} from './writeQueries';

// Each publisher holds a row lock that lockBorrowerAndItem waits for, so no
// reservation can be created between a handler's query and the commit.
export const reservationEventHandlers: EventHandlers = {
  async membershipChanged(context, {action, membership}) {
    if (!membership.revoked) {
      return;
    }
    // Leaving counts as the borrower's own cancellation, so it cannot bypass the refund rules.
    const cancelReason = action === 'left' ? 'borrower' : 'membership_ended';
    for (const {id} of await listUpcomingIds(
      context.db,
      membership.userId ?? membership.id,
      membership.id,
    )) {
      const locked = await lockReservation(context, id);
      if (canApplyTransition('cancel', locked.reservation.status)) {
        await cancelLockedReservation(context, locked, cancelReason);
      }
    }
  },

  async groupUpdating(context, {group, changes}) {
    if (
      changes.timeZone &&
      (await hasOpenReservations(context.db, {ownerGroupId: group.id}))
    ) {
      throw new DomainError(
        'time_zone_locked',
        `timeZone cannot change while items of groupId ${group.id} have open reservations`,
      );
    }
  },

  groupDeleting: (context, {group}) =>
    requireNoOpenReservations(context, {groupId: group.id}),

  accountDeleting: (context, {userId}) =>
    requireNoOpenReservations(context, {borrowerId: userId}),

  async itemsChanged({db}, {changes}) {
    const itemIds = changes
      .filter(
        ({changedFields}) =>
          changedFields?.graceBefore ?? changedFields?.graceAfter,
      )
      .map(({item}) => item.id);
    if (itemIds.length === 0) {
      return;
    }
    const openDetails = await listOpenDetails(db, itemIds);
    await updateGraceIntervals(
      db,
      openDetails.map(({reservation, item}) => ({
        id: reservation.id,
        ...addGraceDays(convertToState(reservation), item),
      })),
    );
  },
};
