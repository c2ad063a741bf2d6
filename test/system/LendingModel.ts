const MINUTES_PER_DAY = 1440;

const isOpen = ({status}) => status !== 'returned' && status !== 'cancelled';
export const isCheckedOut = ({status}) =>
  ['on_loan', 'overdue', 'returned_pending'].includes(status);
export const sumQty = reservations =>
  reservations.reduce((total, {qty}) => total + qty, 0);

export function listDays(firstDay, lastDay) {
  return Array.from(
    {length: lastDay - firstDay + 1},
    (_, index) => firstDay + index,
  );
}

/**
 * The lending rules over whole UTC days, written without the domain package.
 * An operation returns the expected error code, or undefined for success.
 */
export class LendingModel {
  /** Minutes since the start of day 1. */
  minute = 540;
  reservations = [];
  waitlistEntries = [];

  constructor(items) {
    this.items = items.map(item => ({...item, blockedDays: new Set()}));
  }

  get today() {
    return Math.floor(this.minute / MINUTES_PER_DAY) + 1;
  }

  listOpenReservations(item) {
    return this.reservations.filter(
      reservation => reservation.item === item && isOpen(reservation),
    );
  }

  getAvailableQty(item, day, excludedReservation = undefined) {
    const counted = this.listOpenReservations(item).filter(reservation => {
      const lastDay = isCheckedOut(reservation)
        ? Math.max(reservation.lastDay, this.today)
        : reservation.lastDay;
      return (
        reservation !== excludedReservation &&
        reservation.firstDay - item.graceBefore <= day &&
        day <= lastDay + item.graceAfter
      );
    });
    return item.blockedDays.has(day)
      ? 0
      : Math.max(item.stock - sumQty(counted), 0);
  }

  /** Checks maxDays for firstDay to lastDay, and availability for addedDays. */
  checkPeriod(
    request,
    {firstDay, lastDay} = request,
    addedDays = listDays(firstDay, lastDay),
  ) {
    const {item, qty} = request;
    if (lastDay - firstDay >= item.maxDays) {
      return 'max_days_exceeded';
    }
    if (addedDays.some(day => item.blockedDays.has(day))) {
      return 'blocked_range';
    }
    if (addedDays.some(day => this.getAvailableQty(item, day, request) < qty)) {
      return 'not_available';
    }
  }

  /** Creates all of requests or none. */
  createReservations(requests, {isFreeOnly = false, status = 'reserved'} = {}) {
    const errorCode = requests
      .map(request =>
        isFreeOnly && request.item.price
          ? 'free_items_only'
          : this.checkPeriod(request),
      )
      .find(Boolean);
    for (const request of errorCode ? [] : requests) {
      const fee =
        (request.item.price ?? 0) *
        request.qty *
        (request.lastDay - request.firstDay + 1);
      Object.assign(request, {
        fee,
        status: fee ? 'pending_payment' : status,
        cancelReason: null,
        createdMinute: this.minute,
      });
      this.reservations.push(request);
    }
    return errorCode;
  }

  closeReservation(reservation, status, cancelReason = null) {
    Object.assign(reservation, {status, cancelReason});
    this.waitlistEntries = this.waitlistEntries.filter(
      entry => entry.item !== reservation.item || this.checkPeriod(entry),
    );
  }

  payReservation(reservation) {
    if (reservation.status === 'pending_payment') {
      Object.assign(reservation, {status: 'reserved', paidMinute: this.minute});
    }
  }

  checkPickup(reservation) {
    const {item, qty, firstDay, lastDay} = reservation;
    const addedDays = listDays(this.today, firstDay - 1);
    const isEarly = addedDays.length > 0;
    if (
      isEarly &&
      (reservation.fee ||
        this.checkPeriod(
          reservation,
          {firstDay: this.today, lastDay},
          addedDays,
        ))
    ) {
      return 'pickup_too_early';
    }
    if (
      sumQty(this.listOpenReservations(item).filter(isCheckedOut)) + qty >
      item.stock
    ) {
      reservation.wasPickupRefused ||= !isEarly;
      return 'units_checked_out';
    }
  }

  /** Picks up all of reservations or none. */
  pickUpReservations(reservations) {
    if (
      reservations.every(
        ({status}) => status === 'cancelled' || status === 'pending_payment',
      )
    ) {
      return 'invalid_transition';
    }
    const reserved = reservations.filter(({status}) => status === 'reserved');
    const errorCode = reserved
      .map(reservation => this.checkPickup(reservation))
      .find(Boolean);
    for (const reservation of errorCode ? [] : reserved) {
      Object.assign(reservation, {
        status: 'on_loan',
        firstDay: Math.min(reservation.firstDay, this.today),
      });
    }
    return errorCode;
  }

  returnLoans(reservations, isByAdmin) {
    if (
      !reservations.some(
        reservation =>
          isCheckedOut(reservation) || reservation.status === 'returned',
      )
    ) {
      return 'invalid_transition';
    }
    for (const loan of reservations.filter(
      ({status}) => status === 'on_loan' || status === 'overdue',
    )) {
      if (isByAdmin || loan.item.userReturn) {
        this.closeReservation(loan, 'returned');
      } else {
        loan.status = 'returned_pending';
      }
    }
  }

  confirmReturn(loan) {
    if (loan.status === 'returned_pending') {
      this.closeReservation(loan, 'returned');
    }
    return loan.status === 'returned' ? undefined : 'invalid_transition';
  }

  rejectReturn(loan) {
    if (!isCheckedOut(loan)) {
      return 'invalid_transition';
    }
    loan.status = loan.lastDay < this.today ? 'overdue' : 'on_loan';
  }

  cancelReservation(reservation, isByAdmin) {
    if (
      reservation.status === 'reserved' ||
      reservation.status === 'pending_payment'
    ) {
      reservation.isRefundWithheld =
        !isByAdmin &&
        reservation.firstDay <= this.today &&
        this.minute - reservation.paidMinute > 60;
      this.closeReservation(
        reservation,
        'cancelled',
        isByAdmin ? 'admin' : 'borrower',
      );
    }
    return reservation.status === 'cancelled'
      ? undefined
      : 'invalid_transition';
  }

  extendReservation(reservation, lastDay) {
    const {status, fee, firstDay} = reservation;
    if (!['reserved', 'on_loan', 'overdue'].includes(status)) {
      return 'invalid_transition';
    }
    const errorCode = fee
      ? 'free_items_only'
      : this.checkPeriod(
          reservation,
          {firstDay, lastDay},
          listDays(Math.max(reservation.lastDay + 1, this.today), lastDay),
        );
    if (!errorCode) {
      Object.assign(reservation, {
        lastDay,
        status:
          status === 'overdue' && lastDay >= this.today ? 'on_loan' : status,
      });
    }
    return errorCode;
  }

  createWaitlistEntry(request) {
    const errorCode = this.checkPeriod(request) ?? 'already_available';
    if (errorCode !== 'not_available' && errorCode !== 'blocked_range') {
      return errorCode;
    }
    const otherEntries = this.waitlistEntries.filter(entry =>
      ['item', 'borrower', 'firstDay', 'lastDay'].some(
        key => entry[key] !== request[key],
      ),
    );
    this.waitlistEntries = [...otherEntries, request];
  }

  advanceClock(minuteCount) {
    this.minute += minuteCount;
    this.waitlistEntries = this.waitlistEntries.filter(
      entry => entry.firstDay >= this.today,
    );
    for (const reservation of this.reservations) {
      const {status, lastDay, createdMinute, wasPickupRefused} = reservation;
      if (status === 'pending_payment' && this.minute - createdMinute >= 15) {
        this.closeReservation(reservation, 'cancelled', 'unpaid');
      } else if (status === 'reserved' && lastDay < this.today) {
        reservation.isRefundWithheld = !wasPickupRefused;
        this.closeReservation(
          reservation,
          'cancelled',
          wasPickupRefused ? 'unavailable' : 'no_show',
        );
      } else if (status === 'on_loan' && lastDay < this.today) {
        reservation.status = 'overdue';
      }
    }
  }
}
