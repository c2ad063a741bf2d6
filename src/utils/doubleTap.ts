export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Resolves with request's result, but not before DOUBLE_TAP_INTERVAL_MS. The second tap of a
 * double tap then hits the busy button, not the Return button that takes its position.
 */
export async function waitForDoubleTapInterval<Result>(
  request: Promise<Result>,
): Promise<Result> {
  const [result] = await Promise.all([
    request,
    new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS)),
  ]);
  return result;
}
