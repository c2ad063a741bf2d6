import {
  createConflictPredicate,
  DomainError,
  type AvailabilityReduction,
  type ReservationConflict,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {convertToState, getLocalPeriod} from './converters';
import type {ReservationEventItem} from './events';
import {listOpenDetails, type ReservationDetails} from './queries';
import {hasOpenReservations, type OpenReservationFilter} from './statusQueries';

const MAX_LISTED_CONFLICTS = 100;

/** An item can appear in several, one for each added blocked range. */
export interface ItemReduction extends AvailabilityReduction {
  item: ReservationEventItem;
}

async function listConflictingDetails(
  context: ServiceContext,
  reductions: readonly ItemReduction[],
): Promise<ReservationDetails[]> {
  if (reductions.length === 0) {
    return [];
  }
  const detailsByItemId = new Map<string, ReservationDetails[]>(
    reductions.map(({item}) => [item.id, []]),
  );
  for (const details of await listOpenDetails(context.db, [
    ...detailsByItemId.keys(),
  ])) {
    detailsByItemId.get(details.item.id)?.push(details);
  }
  const now = context.clock.now().getTime();
  const conflicts = reductions.flatMap(reduction => {
    const itemDetails = detailsByItemId.get(reduction.item.id) ?? [];
    const item = itemDetails[0]?.item;
    if (!item) {
      return [];
    }
    const reservations = itemDetails.map(({reservation}) =>
      convertToState(reservation),
    );
    const isConflicting = createConflictPredicate(
      {item, reservations, blockedRanges: [], now},
      reduction,
    );
    return itemDetails.filter(({reservation}) =>
      isConflicting(convertToState(reservation)),
    );
  });
  return [...new Set(conflicts)];
}

function convertToConflict({
  reservation,
  item,
  borrowerName,
}: ReservationDetails): ReservationConflict {
  return {
    reservationId: reservation.id,
    itemId: item.id,
    itemName: item.name,
    borrowerName,
    qty: reservation.qty,
    ...getLocalPeriod(reservation),
  };
}

/** The open reservations that reductions conflict with, in one query. */
export async function findReservationConflicts(
  context: ServiceContext,
  reductions: readonly ItemReduction[],
): Promise<ReservationConflict[]> {
  return (await listConflictingDetails(context, reductions)).map(
    convertToConflict,
  );
}

/** Call with the items locked. Conflicts are a 409 or, when confirmed, a reservationsConflicted event. */
export async function checkReservationConflicts(
  context: ServiceContext,
  reductions: readonly ItemReduction[],
  confirmConflicts = false,
): Promise<void> {
  const conflicts = await listConflictingDetails(context, reductions);
  if (conflicts.length === 0) {
    return;
  }
  if (!confirmConflicts) {
    throw new DomainError(
      'unconfirmed_conflicts',
      `conflictCount ${conflicts.length} requires confirmConflicts`,
      {
        details: {
          conflictCount: conflicts.length,
          conflicts: conflicts
            .slice(0, MAX_LISTED_CONFLICTS)
            .map(convertToConflict),
        },
      },
    );
  }
  await publishEvent(context, 'reservationsConflicted', {conflicts});
}

/** Call with the item, group or user that filter names locked. */
export async function requireNoOpenReservations(
  context: ServiceContext,
  filter: OpenReservationFilter,
): Promise<void> {
  if (await hasOpenReservations(context.db, filter)) {
    throw new DomainError(
      'open_reservations',
      `Open reservations exist for ${JSON.stringify(filter)}`,
    );
  }
}
