import {registerSW} from 'virtual:pwa-register';
import {navigationRef} from '../src/navigation/navigationRef';

/** A shared device can stay on one page load for weeks. */
const UPDATE_CHECK_INTERVAL_MS = 60 * 60_000;
const RELOAD_POLL_INTERVAL_MS = 1000;

/** Waits until Home is the only screen, so that the reload discards no form. */
function scheduleReload(): void {
  // Polls, because the navigation container and its listeners are replaced with every session.
  const intervalId = setInterval(() => {
    const stack = navigationRef.getRootState()?.routes;
    if (stack?.length === 1 && stack[0]?.name === 'Home') {
      // A second reload would cancel a slow first one.
      clearInterval(intervalId);
      location.reload();
    }
  }, RELOAD_POLL_INTERVAL_MS);
}

export function registerServiceWorker(): void {
  registerSW({
    immediate: true,
    onNeedReload: scheduleReload,
    onRegisteredSW(_scriptUrl, registration) {
      // An update check rejects while offline.
      setInterval(
        () => registration?.update().catch(() => undefined),
        UPDATE_CHECK_INTERVAL_MS,
      );
    },
  });
}
