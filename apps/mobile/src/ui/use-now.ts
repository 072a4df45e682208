import { useEffect, useState } from 'react';
import { usePlatform } from '../platform/platform';

/** The current time, which re-renders the caller every `intervalMs`. */
export function useNow(intervalMs = 30_000): Date {
  const { getNow } = usePlatform();
  const [timeMs, setTimeMs] = useState(() => getNow().getTime());
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(getNow().getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [getNow, intervalMs]);
  return new Date(timeMs);
}
