import { HttpStatusCode } from 'axios';

import { getProblem, verifyPurchase } from '@/shared/api';
import type { Runtime } from '@/shared/runtime';
import type { Billing, UnfinishedPurchase } from '@/shared/services';

/** `pending` waits for the payment. `confirming` waits for the server or for the store's answer. */
export type PurchaseOutcome =
  | { state: 'credited'; credits: number }
  | { state: 'pending' | 'confirming' | 'invalid' | 'cancelled' | 'failed' };

/**
 * Sends a receipt to the server, and finishes the purchase only if the server credited it. Any
 * other purchase stays unfinished: it is sent again later, and the store refunds one that never
 * succeeds. That includes an invalid one, which may belong to another member on this phone.
 */
async function settlePurchase(
  billing: Billing,
  { status, receipt }: Pick<UnfinishedPurchase, 'status' | 'receipt'>,
): Promise<PurchaseOutcome> {
  try {
    const { state, credits = 0 } = await verifyPurchase({ receipt });
    if (state !== 'credited') return { state };
    // If this fails, the next recovery sends the receipt again, which credits nothing twice.
    await billing.finish(receipt).catch(console.warn);
    return { state, credits };
  } catch (error) {
    if (getProblem(error)?.status === HttpStatusCode.Conflict) return { state: 'invalid' };
    return { state: status === 'pending' ? 'pending' : 'confirming' };
  }
}

/** Opens the store sheet and settles what the member bought. */
export async function buyPack(
  billing: Billing,
  packId: string,
  accountId: string,
): Promise<PurchaseOutcome> {
  const result = await billing.buy(packId, accountId).catch(() => ({ status: 'failed' }) as const);
  return 'receipt' in result ? settlePurchase(billing, result) : { state: result.status };
}

/** Settles the purchases that were interrupted, or that completed while the app was closed. */
export async function recoverPurchases({ services }: Runtime): Promise<PurchaseOutcome[]> {
  const { billing } = services;
  if (!billing) return [];
  const purchases = await billing.listUnfinishedPurchases();
  return Promise.all(purchases.map((purchase) => settlePurchase(billing, purchase)));
}
