import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { usePlatform } from '../platform/platform';

/** The current time, which re-renders the caller every `intervalMs` and when the app resumes. */
export function useNow(intervalMs = 30_000): Date {
  const { getNow } = usePlatform();
  const [timeMs, setTimeMs] = useState(() => getNow().getTime());
  useEffect(() => {
    const updateTime = (): void => setTimeMs(getNow().getTime());
    const timer = setInterval(updateTime, intervalMs);
    // Timers do not run while the app is suspended.
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [getNow, intervalMs]);
  return new Date(timeMs);
}
