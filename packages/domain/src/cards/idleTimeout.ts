export const CARD_IDLE_TIMEOUT_MS = 120_000;
/** The final part of the timeout, during which a countdown is shown. */
export const CARD_IDLE_WARNING_MS = 30_000;
/** Outlasts the 15-minute payment deadline, yet ends a session that was abandoned in checkout. */
const CHECKOUT_IDLE_TIMEOUT_MS = 17 * 60_000;

export interface CardActivity {
  lastActivityMs: number;
  /** The app cannot observe input on the payment provider's page. */
  isInCheckout: boolean;
}

/**
 * Returns the time until a card session ends; 0 once it has ended. The distance
 * is absolute, so setting the device's clock back cannot keep a session open.
 */
export function getRemainingIdleMs(
  {lastActivityMs, isInCheckout}: CardActivity,
  nowMs: number,
): number {
  const timeoutMs = isInCheckout
    ? CHECKOUT_IDLE_TIMEOUT_MS
    : CARD_IDLE_TIMEOUT_MS;
  return Math.max(0, timeoutMs - Math.abs(nowMs - lastActivityMs));
}
