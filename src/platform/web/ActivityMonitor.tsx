import {useEffect, useEffectEvent, type ReactNode} from 'react';
import type {ActivityMonitorProps} from '../types';

const ACTIVITY_EVENTS = ['pointerdown', 'keydown', 'input', 'wheel'];

export function ActivityMonitor({
  onActivity,
  children,
}: ActivityMonitorProps): ReactNode {
  const handleActivity = useEffectEvent(onActivity);

  useEffect(() => {
    const controller = new AbortController();
    for (const eventName of ACTIVITY_EVENTS) {
      window.addEventListener(eventName, () => handleActivity(), {
        capture: true,
        passive: true,
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  }, []);

  return children;
}
