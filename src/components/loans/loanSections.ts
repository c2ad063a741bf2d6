import type {Reservation} from '@lendcrate/domain';

const SECTIONS = [
  {name: 'unpaid', statuses: ['pending_payment']},
  {name: 'overdue', statuses: ['overdue']},
  {name: 'active', statuses: ['on_loan', 'returned_pending']},
  {name: 'upcoming', statuses: ['reserved']},
] as const;

export interface SectionedLoan extends Reservation {
  /** Set on the first row of a section. */
  sectionName?: (typeof SECTIONS)[number]['name'];
  /** Set on the first row of a batch: its reservations within the section. */
  batchReservations?: Reservation[];
}

/** Orders open reservations by section, and within a section keeps each batch contiguous. */
export function groupLoansIntoSections(
  reservations: Reservation[],
): SectionedLoan[] {
  return SECTIONS.flatMap(({name, statuses}) => {
    const batches = new Map<string, Reservation[]>();
    for (const reservation of reservations) {
      if (statuses.some(status => status === reservation.status)) {
        const key = reservation.batchId ?? reservation.id;
        batches.set(key, [...(batches.get(key) ?? []), reservation]);
      }
    }
    return [...batches.values()].flatMap((batch, batchIndex) =>
      batch.map((reservation, index) => ({
        ...reservation,
        sectionName: batchIndex === 0 && index === 0 ? name : undefined,
        batchReservations: index === 0 ? batch : undefined,
      })),
    );
  });
}
