import {CARD_IDLE_WARNING_MS} from '@lendcrate/domain';
import {useCallback, useEffect, useLayoutEffect, useRef, useState} from 'react';
import {
  readRemainingIdleMs,
  recordCardActivity,
  setIsInCheckout,
} from '../services/cardSession';
import {signOut} from '../services/session';

const CHECK_INTERVAL_MS = 1000;

interface CardIdleTimeout {
  /** False until the idle time from before the launch has been checked. */
  isChecked: boolean;
  /** Seconds until sign-out while the warning applies, otherwise null. */
  warningSeconds: number | null;
  recordActivity: () => void;
  dismissWarning: () => void;
}

/** Signs out when the card session is idle. Mount it once per card session. */
export function useCardIdleTimeout(): CardIdleTimeout {
  const [isChecked, setIsChecked] = useState(false);
  const [warningSeconds, setWarningSeconds] = useState<number | null>(null);
  const isActivityRecorded = useRef(false);

  useEffect(() => {
    let isMounted = true;
    async function checkIdleTime(): Promise<void> {
      isActivityRecorded.current = false;
      const remainingMs = await readRemainingIdleMs();
      if (!isMounted) {
        return;
      }
      if (remainingMs === 0) {
        await signOut();
        return;
      }
      setIsChecked(true);
      setWarningSeconds(
        remainingMs <= CARD_IDLE_WARNING_MS
          ? Math.ceil(remainingMs / 1000)
          : null,
      );
    }
    // A session whose activity cannot be stored would never time out.
    void recordCardActivity().then(checkIdleTime, () => signOut());
    const intervalId = setInterval(checkIdleTime, CHECK_INTERVAL_MS);
    return () => {
      isMounted = false;
      clearInterval(intervalId);
    };
  }, []);

  // Scrolling reports activity on every frame; one write per check is enough.
  const recordActivity = useCallback(() => {
    if (!isActivityRecorded.current) {
      isActivityRecorded.current = true;
      void recordCardActivity();
    }
  }, []);

  function dismissWarning(): void {
    recordActivity();
    setWarningSeconds(null);
  }

  return {isChecked, warningSeconds, recordActivity, dismissWarning};
}

/** Applies the longer checkout timeout while the calling component is mounted. */
export function useCheckoutIdleTimeout(): void {
  // A layout effect runs before the effect in which a browser leaves for the checkout page.
  useLayoutEffect(() => {
    void setIsInCheckout(true);
    return () => {
      void setIsInCheckout(false);
    };
  }, []);
}
