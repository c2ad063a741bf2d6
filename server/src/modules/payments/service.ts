import type {ServiceContext} from '../../core/context';

/** Null when no payment gateway is configured. */
export async function getCheckoutUrl(
  _context: ServiceContext,
  _reservationId: string,
): Promise<string | null> {
  return null;
}
