import {
  convertToIsbn13,
  createRefusal,
  getLoanStatus,
  getStatusAfterReturn,
  parseIsbn,
  requireFound,
  shouldApplyTransition,
  type ScannedReturn,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {convertToReservation} from './converters';
import {
  listCheckedOutDetails,
  listItemsByCode,
  type ReservationDetails,
} from './queries';
import {lockReservation, saveReservationChange} from './service';

export async function returnLoan(
  context: ServiceContext,
  locked: ReservationDetails,
  isOwn = locked.reservation.borrowerId === context.actorId,
): Promise<ReservationDetails> {
  if (!shouldApplyTransition('return', locked.reservation)) {
    return locked;
  }
  const now = context.clock.now();
  const status = getStatusAfterReturn({...locked.item, isOwn});
  return saveReservationChange(context, locked, 'returned', {
    status,
    returnedAt: now,
    closedAt: status === 'returned' ? now : null,
  });
}

export async function confirmReturn(
  context: ServiceContext,
  locked: ReservationDetails,
): Promise<ReservationDetails> {
  if (!shouldApplyTransition('confirm', locked.reservation)) {
    return locked;
  }
  return saveReservationChange(context, locked, 'confirmed', {
    status: 'returned',
    closedAt: context.clock.now(),
  });
}

export async function rejectReturn(
  context: ServiceContext,
  locked: ReservationDetails,
): Promise<ReservationDetails> {
  if (!shouldApplyTransition('reject', locked.reservation)) {
    return locked;
  }
  const status = getLoanStatus(
    locked.reservation.endAt.getTime(),
    context.clock.now().getTime(),
  );
  return saveReservationChange(context, locked, 'rejected', {
    status,
    returnedAt: null,
    // The next return can have its own report; this one stays in the message thread.
    conditionNote: null,
    repairBlockedAt: null,
  });
}

/** The admin holds the item, so the loan is closed without a separate confirmation. */
export async function returnByCode(
  context: ServiceContext,
  caller: Caller,
  groupId: string,
  code: string,
): Promise<ScannedReturn> {
  // Ten digits can be both a qrCode and an ISBN-10; the qrCode takes precedence.
  const isbn = parseIsbn(code);
  let matches = await listItemsByCode(context.db, groupId, {qrCode: code});
  if (matches.length === 0 && isbn) {
    matches = await listItemsByCode(context.db, groupId, {
      isbn13: convertToIsbn13(isbn),
    });
  }
  const item = requireFound(
    matches[0],
    `An item with code ${code} in groupId ${groupId}`,
  );
  const loans = await listCheckedOutDetails(
    context.db,
    groupId,
    matches.map(match => match.id),
  );
  const [loan] = loans;
  if (!loan) {
    throw createRefusal(
      item,
      'not_on_loan',
      `groupId ${groupId} has no checked-out reservation`,
    );
  }
  if (loans.length > 1) {
    return {
      returned: null,
      candidates: loans.map(details =>
        convertToReservation(context, caller, details),
      ),
    };
  }
  const locked = await lockReservation(context, loan.reservation.id);
  const returned = await confirmReturn(
    context,
    await returnLoan(context, locked, false),
  );
  return {
    returned: convertToReservation(context, caller, returned),
    candidates: [],
  };
}
