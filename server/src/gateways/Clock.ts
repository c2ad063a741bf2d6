/** The only source of the current time for lending rules. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = {now: () => new Date()};
