import { randomUUID } from 'expo-crypto';

import type { Billing } from '@/shared/services';

import type { PhoneStore } from './phone-state';

const PRICES = ['$1.99', '$4.99', '$9.99'];
const HIGHEST_PRICE = '$19.99';

/** Its receipts have the format that the fake store of the server's dev entry reads. */
export function createFakeBilling(phone: PhoneStore): Billing {
  return {
    async listPacks(packIds) {
      if (phone.getState().isStoreUnreachable) throw new Error('The fake store is unreachable.');
      return packIds.map((id, index) => ({ id, localizedPrice: PRICES[index] ?? HIGHEST_PRICE }));
    },

    async buy(packId, accountId) {
      const outcome = phone.getState().purchaseOutcome;
      if (outcome === 'cancelled' || outcome === 'failed') return { status: outcome };
      const status = outcome === 'pending' ? 'pending' : 'purchased';
      const receipt = `fake:${outcome}:${packId}:${accountId}:${randomUUID()}`;
      phone.setState((state) => ({
        unfinishedPurchases: [...state.unfinishedPurchases, { status, packId, receipt }],
      }));
      return { status, receipt };
    },

    finish: async (receipt) =>
      phone.setState((state) => ({
        unfinishedPurchases: state.unfinishedPurchases.filter((item) => item.receipt !== receipt),
      })),

    listUnfinishedPurchases: async () => phone.getState().unfinishedPurchases,
  };
}
