export interface StorePack {
  /** The store's product id, which is also the pack's id in the server's catalogue. */
  id: string;
  /** Formatted by the store in the member's currency. */
  localizedPrice: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: string }
  | { status: 'pending'; receipt: string }
  | { status: 'cancelled' }
  | { status: 'failed' };

export interface UnfinishedPurchase {
  status: 'purchased' | 'pending';
  packId: string;
  receipt: string;
}

/** The store's billing for consumable credit packs. docs/release.md describes the adapter. */
export interface Billing {
  /** Resolves to those of `packIds` that the store sells. Rejects when the store is unreachable. */
  listPacks(packIds: string[]): Promise<StorePack[]>;
  /** Opens the store sheet. `accountId` comes from the server and binds the purchase to the member. */
  buy(packId: string, accountId: string): Promise<PurchaseResult>;
  /** Consumes a purchase that the server has credited. */
  finish(receipt: string): Promise<void>;
  /** Includes purchases that completed while the app was closed. */
  listUnfinishedPurchases(): Promise<UnfinishedPurchase[]>;
}
