import { z } from 'zod';

import type { Services } from '@/shared/services';
import { readStoredValue, writeStoredValue } from '@/shared/storage';

const STORAGE_KEY = 'server-clock';

/** A server time that is older by more than this is a correction, not a response out of order. */
const MAX_RESPONSE_DELAY_MS = 5 * 60_000;

const stateSchema = z.object({ offsetMs: z.number(), lastServerTimeMs: z.number() });

export type ServerClock = ReturnType<typeof createServerClock>;

/** The phone's clock, corrected by its last known offset to the server. */
export function createServerClock(deviceClock: Services['clock']) {
  let state = { offsetMs: 0, lastServerTimeMs: 0 };

  return {
    /** Never earlier than the last server time received, even if the phone's clock was set back. */
    now(): Date {
      const correctedMs = deviceClock.now().getTime() + state.offsetMs;
      return new Date(Math.max(correctedMs, state.lastServerTimeMs));
    },

    /** Converts a server time to the phone's clock, on which Android schedules notices. */
    toDeviceTime(serverTime: Date): Date {
      return new Date(serverTime.getTime() - state.offsetMs);
    },

    async synchronize(serverTime: Date): Promise<void> {
      const serverTimeMs = serverTime.getTime();
      const delayMs = state.lastServerTimeMs - serverTimeMs;
      if (delayMs > 0 && delayMs < MAX_RESPONSE_DELAY_MS) return;
      state = {
        offsetMs: serverTimeMs - deviceClock.now().getTime(),
        lastServerTimeMs: serverTimeMs,
      };
      await writeStoredValue(STORAGE_KEY, state);
    },

    async restore(): Promise<void> {
      state = (await readStoredValue(STORAGE_KEY, stateSchema)) ?? state;
    },
  };
}
