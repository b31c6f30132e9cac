import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** Returns undefined when `json` is absent, malformed or does not match `schema`. */
export function parseStoredValue<T>(json: string | null, schema: z.ZodType<T>): T | undefined {
  if (json === null) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Resolves to undefined when the value is absent or does not match `schema`. */
export async function readStoredValue<T>(key: string, schema: z.ZodType<T>) {
  return parseStoredValue(await AsyncStorage.getItem(key), schema);
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function removeStoredValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function listStoredKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}
