// The current time, refreshed each minute.
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

const MINUTE_MS = 60_000;

export function useCurrentMinute(): number {
  const { getCurrentTimeMs } = useServices();
  const [nowMs, setNowMs] = useState(getCurrentTimeMs);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(getCurrentTimeMs()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [getCurrentTimeMs]);

  return nowMs;
}
