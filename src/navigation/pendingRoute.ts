import {readStoredValue, writeStoredValue} from '../services/storage';
import type {RouteTarget} from './types';

const PENDING_ROUTE_KEY = 'session.pendingRoute';
const PENDING_ROUTE_LIFETIME_MS = 30 * 60_000;

interface PendingRoute {
  target: RouteTarget;
  expiresAt: number;
}

let pendingRoute: PendingRoute | null = null;

/**
 * Remembers the route to open after sign-in. It is stored because a phone may
 * unload the app while its user reads the emailed code.
 */
export function savePendingRoute(target: RouteTarget): void {
  pendingRoute = {target, expiresAt: Date.now() + PENDING_ROUTE_LIFETIME_MS};
  void writeStoredValue(PENDING_ROUTE_KEY, pendingRoute);
}

export async function restorePendingRoute(): Promise<void> {
  pendingRoute = await readStoredValue(PENDING_ROUTE_KEY);
}

export function getPendingRoute(): RouteTarget | null {
  return pendingRoute && pendingRoute.expiresAt > Date.now()
    ? pendingRoute.target
    : null;
}

/** Sign-in itself deletes the stored copy. */
export function clearPendingRoute(): void {
  pendingRoute = null;
}
