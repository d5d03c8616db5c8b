import type {Product, Receipt} from '@lopin/domain/products';

/** A paid purchase. `transactionId` is what the store needs to finish it. */
export type StorePurchase = Receipt & {transactionId: string};

export type PurchaseResult =
  | {status: 'active'; purchase: StorePurchase}
  | {status: 'pending'}
  | {status: 'failed'; reason: 'cancelled' | 'refused' | 'timeout'};

export type Billing = {
  /** The store's own localised prices. Rejects when the store cannot be reached. */
  prices: () => Promise<Partial<Record<Product, string>>>;
  /** `accountId`, a UUID, binds the purchase to the user. Never rejects. */
  purchase: (product: Product, accountId: string) => Promise<PurchaseResult>;
  /** Asks the store for what its account owns; it may ask for a password. */
  restore: () => Promise<StorePurchase[]>;
  /** Paid but not finished: interrupted, or approved while the app was closed. */
  unfinished: () => Promise<StorePurchase[]>;
  /** Purchases that complete on their own, such as a pending one or a renewal. */
  onPurchase: (listener: (purchase: StorePurchase) => void) => () => void;
  /** Call it only once the server has recorded the purchase. */
  finish: (purchase: StorePurchase) => Promise<void>;
  manageUrl: string;
};
