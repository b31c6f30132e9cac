import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/**
 * Counts down from `durationSeconds`, starting on mount. It reads the clock instead of counting
 * ticks, because Android stops timers while the member is in their mail app.
 */
export function useCooldown(durationSeconds: number) {
  const [startMs, setStartMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSeconds = Math.round(Math.max(nowMs - startMs, 0) / SECOND_MS);
  const remainingSeconds = durationSeconds - elapsedSeconds;
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { isRunning, remainingSeconds, restart: () => setStartMs(Date.now()) };
}
