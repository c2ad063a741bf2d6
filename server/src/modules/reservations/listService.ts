import {
  DAY_MS,
  type GroupLoanQuery,
  type LoanSummary,
  type Page,
  type Reservation,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {buildPage} from '../../database/pagination';
import {convertToReservation} from './converters';
import {countLoans, getSortKey, listReservationPage} from './listQueries';
import type {ReservationScope} from './queries';
import {getVisibleReservation} from './service';

export async function getReservation(
  context: ServiceContext,
  caller: Caller,
  reservationId: string,
): Promise<Reservation> {
  const details = await getVisibleReservation(context, caller, reservationId);
  return convertToReservation(context, caller, details);
}

export async function listReservations(
  context: ServiceContext,
  caller: Caller,
  scope: ReservationScope,
  query: GroupLoanQuery,
): Promise<Page<Reservation>> {
  return buildPage(
    await listReservationPage(context.db, scope, query),
    query.limit,
    ({reservation}) => [reservation[getSortKey(query)], reservation.id],
    details => convertToReservation(context, caller, details),
  );
}

export function getLoanSummary(
  {db, clock}: ServiceContext,
  scope: ReservationScope,
): Promise<LoanSummary> {
  return countLoans(db, scope, new Date(clock.now().getTime() + DAY_MS));
}
