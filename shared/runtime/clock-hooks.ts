import { useEffect, useReducer } from 'react';

import { useRuntime } from './runtime-provider';
import type { ServerClock } from './server-clock';
import { useOnForeground } from './use-on-foreground';

const RENDER_INTERVAL_MS = 30_000;

export function useServerClock(): ServerClock {
  return useRuntime().serverClock;
}

/** The corrected time. The component renders again every 30 s and in the foreground. */
export function useNow(): Date {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useOnForeground(forceRender);
  useEffect(() => {
    const timer = setInterval(forceRender, RENDER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return useServerClock().now();
}
