import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down from `durationSeconds`, starting on mount. */
export function useCooldown(durationSeconds: number) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { isRunning, remainingSeconds, restart: () => setRemainingSeconds(durationSeconds) };
}
