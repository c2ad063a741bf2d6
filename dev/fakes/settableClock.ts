import type {Clock} from '../../server/src/gateways/Clock';

export interface SettableClock extends Clock {
  /** Moves the clock to instant, from which it keeps running. */
  setTime(instant: Date): void;
}

export function createSettableClock(): SettableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = instant.getTime() - Date.now();
    },
  };
}
