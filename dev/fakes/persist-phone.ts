import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '@/shared/storage';

import type { PhoneStore } from './phone-state';

const STORAGE_KEY = 'dev:phone';

/** Restores the simulated phone and stores each change, so that it survives a reload. */
export async function persistPhone(phone: PhoneStore): Promise<void> {
  const storedState = await readStoredValue(STORAGE_KEY, z.looseObject({}));
  phone.subscribe((state) => void writeStoredValue(STORAGE_KEY, state));
  phone.setState({ ...storedState });
}
