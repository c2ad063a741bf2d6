import type {WaitlistEntry} from '@lendcrate/domain';

export interface WaitlistEvents {
  /** Published once per entry. entry holds the parameters of the Reserve screen. */
  waitlistAvailable: {
    /** A user id, or the membership id of a card. */
    borrowerId: string;
    entry: WaitlistEntry;
  };
}
