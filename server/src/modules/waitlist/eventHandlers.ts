import {OPEN_STATUSES} from '@lendcrate/domain';
import type {EventHandlers} from '../../core/events';
import {enqueueWaitlistChecks} from './jobs';
import {deleteEntries} from './queries';

export const waitlistEventHandlers: EventHandlers = {
  async reservationChanged(context, {reservation}) {
    if (!OPEN_STATUSES.includes(reservation.status)) {
      await enqueueWaitlistChecks(context, [reservation.itemId]);
    }
  },

  async itemsChanged(context, {changes}) {
    for (const {action, item, changedFields, targetGroupId} of changes) {
      if (action === 'archived') {
        await deleteEntries(context.db, {itemId: item.id});
      } else if (action === 'unshared') {
        await deleteEntries(context.db, {
          itemId: item.id,
          groupId: targetGroupId,
        });
      } else if (changedFields?.allowNonMembers?.to === false) {
        await deleteEntries(context.db, {
          itemId: item.id,
          borrowerMembershipId: null,
        });
      }
    }
    const changedItemIds = changes
      .filter(({action}) => action === 'updated' || action === 'unblocked')
      .map(({item}) => item.id);
    await enqueueWaitlistChecks(context, changedItemIds);
  },

  async membershipChanged({db}, {membership}) {
    if (membership.revoked) {
      await deleteEntries(db, {
        borrowerId: membership.userId ?? membership.id,
        borrowerMembershipId: membership.id,
      });
    }
  },

  async groupDeleting({db}, {group}) {
    await deleteEntries(db, {groupId: group.id});
  },

  async accountDeleting({db}, {userId}) {
    await deleteEntries(db, {borrowerId: userId});
  },
};
