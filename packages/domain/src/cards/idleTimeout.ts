export const CARD_IDLE_TIMEOUT_MS = 120_000;
/** The final part of CARD_IDLE_TIMEOUT_MS, during which a countdown is shown. */
export const CARD_IDLE_WARNING_MS = 30_000;

/**
 * Returns the time until a card session ends; 0 once it has ended. The distance
 * is absolute, so setting the device's clock back cannot keep a session open.
 */
export function getRemainingIdleMs(
  lastActivityMs: number,
  nowMs: number,
): number {
  return Math.max(0, CARD_IDLE_TIMEOUT_MS - Math.abs(nowMs - lastActivityMs));
}
