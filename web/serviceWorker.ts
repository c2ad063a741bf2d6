import {registerSW} from 'virtual:pwa-register';
import {navigationRef} from '../src/navigation/navigationRef';

/** A shared device can stay on one page load for weeks. */
const UPDATE_CHECK_INTERVAL_MS = 60 * 60_000;

/** Waits until Home is the only screen, so that the reload discards no form. */
function scheduleReload(): void {
  function reloadOnHome(): void {
    const stack = navigationRef.getRootState()?.routes;
    if (stack?.length === 1 && stack[0]?.name === 'Home') {
      location.reload();
    }
  }
  // Polls, because the navigation container and its listeners are replaced with every session.
  setInterval(reloadOnHome, 1000);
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
