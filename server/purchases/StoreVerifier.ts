import type {Product, Receipt, Store} from '@lopin/domain/products';
import {ApiError, tryAgainLater} from '../http/ApiError';

/** The bundle id on the App Store, and the package name on Google Play. */
export const APP_ID = 'fr.lopin.app';

/** As a `statedAt`, this outranks whatever the store goes on to say. */
export const FINAL = Number.MAX_SAFE_INTEGER;

/** What a store says of one payment. Instants are milliseconds. */
export type Statement = {
  store: Store;
  /** Names this payment; each renewal has its own. */
  providerRef: string;
  /** Shared by a subscription's renewals. */
  chainRef: string;
  /** A subscription that this one takes over, and which therefore ends. */
  replacedChainRef?: string;
  product: Product;
  quantity: number;
  state: 'pending' | 'paid' | 'refunded' | 'failed';
  /** When the store said so. An older statement never overrules a newer one. */
  statedAt: number;
  /** The account id that the app gave to the store. */
  accountId?: string;
  /** A subscription's. Passes are placed by the ledger. */
  period?: {startsAt: number; endsAt: number};
  /** 0 when there is no grace period; left out when the statement does not say. */
  graceEndsAt?: number;
  /** Set while the store waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<unknown>;
};

type StoreNotification = {body: unknown; bearer?: string};

export type StoreVerifier = {
  verify: (receipt: Receipt) => Promise<Statement>;
  /** Null for a genuine notification that changes nothing here. */
  readNotification: (
    notification: StoreNotification,
  ) => Promise<Statement | null>;
};

export const badReceipt = () =>
  new ApiError(400, 'bad_receipt', 'receipt: not a purchase of this app', {
    field: 'receipt',
  });

export const forgedNotification = () =>
  new ApiError(401, 'unauthorized', 'The store did not send this.');

export const storeUnavailable = () =>
  tryAgainLater('store_unavailable', 'The store is not answering.', 30);
