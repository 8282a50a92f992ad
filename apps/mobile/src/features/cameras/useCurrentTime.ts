import { useEffect, useState } from 'react';

/** Returns epoch milliseconds and renders again every `intervalMs`, so that "9 min ago" stays true. */
export function useCurrentTime(intervalMs = 60_000): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
