import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {ApiError, isRetryableError} from '../utils/ApiError';
import {httpClient} from './httpClient';

const HEALTH_TIMEOUT_MS = 5_000;
const OFFLINE_POLL_INTERVAL_MS = 3_000;

let pendingCheck: Promise<void> | null = null;

/** Rejects unless the server at serverUrl (default: the configured one) is ready. */
export async function requestHealth(serverUrl?: string): Promise<void> {
  const {data} = await httpClient.get<{status?: unknown} | null>('/health', {
    baseURL: serverUrl,
    timeout: HEALTH_TIMEOUT_MS,
  });
  // A captive portal or an unrelated website can answer any path with 200.
  if (data?.status !== 'ok') {
    throw new ApiError(
      'service_unavailable',
      "the /health body has no status 'ok'",
    );
  }
}

/** Updates onlineManager. Online means that the server answers, whatever the network reports. */
export function checkConnectivity(): void {
  if (!httpClient.defaults.baseURL) {
    return;
  }
  pendingCheck ??= requestHealth()
    .then(
      () => true,
      (error: unknown) => !isRetryableError(error),
    )
    .then(isReachable => {
      pendingCheck = null;
      onlineManager.setOnline(isReachable);
    });
}

/** Feeds React Query's online and focus state. Returns the function that stops it. */
export function monitorConnectivity(): () => void {
  // NetInfo's own reachability test would call a third-party host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // Replaces React Query's default listener, which trusts navigator.onLine.
  onlineManager.setEventListener(() => undefined);

  const unsubscribeNetInfo = NetInfo.addEventListener(checkConnectivity);
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  const pollTimer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) {
      checkConnectivity();
    }
  }, OFFLINE_POLL_INTERVAL_MS);

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
    clearInterval(pollTimer);
  };
}
