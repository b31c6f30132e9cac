import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  boostApp,
  getCreditCatalog,
  invalidateTopics,
  listCreditTransactions,
  usePagedQuery,
  type CreditPack,
} from '@/shared/api';
import { showSnackbar } from '@/shared/components';
import { useRefreshApps } from '@/shared/queries';
import { useRuntime } from '@/shared/runtime';
import type { Billing } from '@/shared/services';

import { buyPack, recoverPurchases, type PurchaseOutcome } from './purchases';

export const CREDITS_KEY = ['credits'];
export const STORE_PACKS_KEY = ['store-packs'];

/** Written by the purchase mutations only, and never fetched. */
const PURCHASE_OUTCOMES_KEY = ['purchase-outcomes'];

export interface PricedPack extends CreditPack {
  localizedPrice: string;
}

export function useCreditTransactions() {
  return usePagedQuery({
    queryKey: [...CREDITS_KEY, 'transactions'],
    fetchPage: (cursor) => listCreditTransactions({ cursor }),
  });
}

export function useCreditCatalog() {
  return useQuery({ queryKey: [...CREDITS_KEY, 'catalog'], queryFn: () => getCreditCatalog() });
}

/** Those of the server's `packs` that the store sells, with the store's prices. */
export function usePricedPacks(billing: Billing, packs: CreditPack[]) {
  return useQuery({
    queryKey: [...STORE_PACKS_KEY, packs],
    async queryFn(): Promise<PricedPack[]> {
      const storePacks = await billing.listPacks(packs.map(({ id }) => id));
      return packs.flatMap((pack) => {
        const storePack = storePacks.find(({ id }) => id === pack.id);
        return storePack ? [{ ...pack, localizedPrice: storePack.localizedPrice }] : [];
      });
    },
  });
}

/** The outcomes of the last recovery, and of the purchases made since. */
export function usePurchaseOutcomes(): PurchaseOutcome[] {
  const query = useQuery<PurchaseOutcome[]>({
    queryKey: PURCHASE_OUTCOMES_KEY,
    queryFn: skipToken,
  });
  return query.data ?? [];
}

function useConfirmCredits() {
  const { t } = useTranslation('credits');
  const queryClient = useQueryClient();
  return async function confirmCredits(outcomes: PurchaseOutcome[]) {
    const count = outcomes.reduce((sum, item) => sum + ('credits' in item ? item.credits : 0), 0);
    if (count === 0) return;
    showSnackbar(t('purchase.credited', { count }));
    await invalidateTopics(queryClient, ['me', 'credits']);
  };
}

/**
 * Buying and recovering run one after another. Closing the store sheet returns the app to the
 * foreground, and that recovery would otherwise settle the same purchase a second time.
 */
const PURCHASE_SCOPE = { id: 'purchases' };

export function useBuyPack(billing: Billing, accountId: string) {
  const queryClient = useQueryClient();
  const confirmCredits = useConfirmCredits();
  return useMutation({
    scope: PURCHASE_SCOPE,
    mutationFn: (packId: string) => buyPack(billing, packId, accountId),
    onSuccess(outcome) {
      queryClient.setQueryData<PurchaseOutcome[]>(PURCHASE_OUTCOMES_KEY, (outcomes = []) => [
        ...outcomes,
        outcome,
      ]);
      return confirmCredits([outcome]);
    },
  });
}

export function useRecoverPurchases() {
  const runtime = useRuntime();
  const confirmCredits = useConfirmCredits();
  return useMutation({
    scope: PURCHASE_SCOPE,
    mutationFn: () => recoverPurchases(runtime),
    onSuccess(outcomes) {
      runtime.queryClient.setQueryData(PURCHASE_OUTCOMES_KEY, outcomes);
      return confirmCredits(outcomes);
    },
  });
}

/** Keeps the request's id until it succeeds, so that a retry after a lost response charges once. */
export function useBoostApp(appId: string) {
  const queryClient = useQueryClient();
  const refreshApps = useRefreshApps();
  const [requestId, setRequestId] = useState(randomUUID);
  return useMutation({
    mutationFn: () => boostApp(appId, { id: requestId }),
    async onSuccess(app) {
      setRequestId(randomUUID());
      await refreshApps(app);
    },
    onSettled() {
      void invalidateTopics(queryClient, ['me', 'credits']);
    },
  });
}
