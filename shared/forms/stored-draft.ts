import { useEffect, useMemo, useState } from 'react';
import type { z } from 'zod';

import { useAuthSession } from '@/shared/runtime';
import {
  getMemberKey,
  readStoredValue,
  removeStoredValue,
  writeStoredValue,
} from '@/shared/storage';

export interface DraftStorage<Draft> {
  read(name: string): Promise<Draft | undefined>;
  write(name: string, draft: Draft): Promise<void>;
  remove(name: string): Promise<void>;
}

/** The signed-in member's unsent input, kept on the phone under names that the caller chooses. */
export function useDraftStorage<Draft>(schema: z.ZodType<Draft>): DraftStorage<Draft> {
  const memberId = useAuthSession()?.memberId ?? '';
  return useMemo(
    () => ({
      read: (name) => readStoredValue(getMemberKey(memberId, name), schema),
      write: (name, draft) => writeStoredValue(getMemberKey(memberId, name), draft),
      remove: (name) => removeStoredValue(getMemberKey(memberId, name)),
    }),
    [memberId, schema],
  );
}

/** Reads a draft once. Returns undefined until then, so that a form can mount with its values. */
export function useInitialDraft<Draft>(storage: DraftStorage<Draft>, name: string) {
  const [loaded, setLoaded] = useState<{ name: string; draft: Draft | undefined }>();
  useEffect(() => {
    void storage.read(name).then((draft) => setLoaded({ name, draft }));
  }, [storage, name]);
  return loaded?.name === name ? loaded : undefined;
}
