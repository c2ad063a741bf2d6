import {DomainError} from '@lendcrate/domain';
import type {EventHandlers} from '../../core/events';
import {hasCurrentBlockedRanges} from './blockedRangeQueries';
import {archiveGroupItems, incrementCounter} from './itemGroupQueries';
import {hasPricedItems} from './itemQueries';

export const itemEventHandlers: EventHandlers = {
  async reservationChanged({db}, {reservation, previous}) {
    if (reservation.status === 'returned' && previous?.status !== 'returned') {
      await incrementCounter(db, [reservation.itemId], 'completedLoanCount', 1);
    }
  },

  // Archived items count, because they can be restored.
  async groupUpdating({db, clock}, {group, changes}) {
    if (changes.currency && (await hasPricedItems(db, group.id))) {
      throw new DomainError(
        'currency_locked',
        `currency cannot change while groupId ${group.id} owns priced items`,
      );
    }
    if (
      changes.timeZone &&
      (await hasCurrentBlockedRanges(db, group.id, clock.now()))
    ) {
      throw new DomainError(
        'time_zone_locked',
        `timeZone cannot change while items of groupId ${group.id} have future blocked ranges`,
      );
    }
  },

  groupDeleting: ({db, clock}, {group}) =>
    archiveGroupItems(db, group.id, clock.now()),
};
