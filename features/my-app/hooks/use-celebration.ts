import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { z } from 'zod';

import type { App } from '@/shared/api';
import { REQUIRED_TESTER_COUNT } from '@/shared/components';
import { getMemberKey, readStoredValue, writeStoredValue } from '@/shared/storage';

/** Visible on the first day of each round's test, until the owner dismisses it. */
export function useCelebration(app: App) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const storageKey = getMemberKey(app.ownerId, `celebrated-round:${app.id}`);
  const queryKey = ['celebrated-round', storageKey];
  const round = app.settings?.round ?? 1;
  const hasJustStarted =
    app.status === 'testing' && app.dayNumber === 1 && app.testerCount >= REQUIRED_TESTER_COUNT;

  const { data: celebratedRound } = useQuery({
    queryKey,
    queryFn: async () => (await readStoredValue(storageKey, z.number())) ?? 0,
    // A live update also reaches a hidden tab, where the animation would end unseen.
    enabled: hasJustStarted && isFocused,
  });

  return {
    isVisible: hasJustStarted && celebratedRound !== undefined && celebratedRound < round,
    dismiss() {
      queryClient.setQueryData(queryKey, round);
      void writeStoredValue(storageKey, round);
    },
  };
}
