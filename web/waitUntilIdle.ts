import {queryClient} from '../src/services/queryClient';
import {getSessionState} from '../src/services/sessionStore';

const IDLE_DELAY_MS = 2000;

/** Resolves once a user is signed in and no query has been active for IDLE_DELAY_MS. */
export function waitUntilIdle(): Promise<void> {
  return new Promise(resolve => {
    let timerId: number | undefined;
    const unsubscribe = queryClient.getQueryCache().subscribe(event => {
      if (event.type !== 'updated') {
        return;
      }
      clearTimeout(timerId);
      if (getSessionState().session && queryClient.isFetching() === 0) {
        timerId = window.setTimeout(() => {
          unsubscribe();
          resolve();
        }, IDLE_DELAY_MS);
      }
    });
  });
}
