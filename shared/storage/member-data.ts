import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { LocalImage } from '@/shared/services';

import { listStoredKeys, readStoredValue, removeStoredValue } from './stored-value';

export const localImageSchema = z.object({ uri: z.string(), mimeType: z.string() });

const MEMBER_KEY_PATTERN = /^member:([^:]+):/;

/** The key of a value that belongs to one member. Deleting the account removes all such values. */
export function getMemberKey(memberId: string, name: string): string {
  return `member:${memberId}:${name}`;
}

/** The members who have values on this phone, whether or not they are signed in. */
export async function listStoredMemberIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return [...new Set(keys.flatMap((key) => MEMBER_KEY_PATTERN.exec(key)?.[1] ?? []))];
}

function findImages(value: unknown): LocalImage[] {
  const image = localImageSchema.safeParse(value).data;
  if (image) return [image];
  return typeof value === 'object' && value ? Object.values(value).flatMap(findImages) : [];
}

/** The files that the member's stored values refer to, such as a draft's icon or screenshots. */
export async function listMemberImages(memberId: string): Promise<LocalImage[]> {
  const keys = await listStoredKeys(getMemberKey(memberId, ''));
  return findImages(await Promise.all(keys.map((key) => readStoredValue(key, z.unknown()))));
}

export async function removeMemberValues(memberId: string): Promise<void> {
  const keys = await listStoredKeys(getMemberKey(memberId, ''));
  await Promise.all(keys.map(removeStoredValue));
}
