import {productSchema, type Product, type Store} from '@lopin/domain/products';
import type {Billing, PurchaseResult, StorePurchase} from '../Billing';
import type {
  NativeOutcome,
  NativePurchase,
  Spec,
} from './specs/NativeLopinBilling';

// Long enough to add a card and pass the bank's check.
const PURCHASE_TIMEOUT_MS = 5 * 60_000;

const MANAGE_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

const isSubscription = (product: Product) => product === 'pro_month';

export const createBilling = (native: Spec, store: Store): Billing => {
  const listeners = new Set<(purchase: StorePurchase) => void>();
  const announce = (purchase: StorePurchase) =>
    listeners.forEach(listener => listener(purchase));

  /** A product that this version does not sell is left unfinished, for one that does. */
  const known = ({
    productId,
    transactionId,
    receipt,
  }: NativePurchase): StorePurchase[] => {
    const product = productSchema.safeParse(productId).data;
    return product ? [{store, product, transactionId, receipt}] : [];
  };

  const toResult = (outcome: NativeOutcome): PurchaseResult => {
    const [purchase] = outcome.purchase ? known(outcome.purchase) : [];
    if (purchase) {
      return {status: 'active', purchase};
    }
    return outcome.status === 'pending'
      ? {status: 'pending'}
      : {status: 'failed', reason: 'cancelled'};
  };

  return {
    manageUrl: MANAGE_URLS[store],
    prices: async () => {
      const prices = await Promise.all(
        productSchema.options.map(async product => [
          product,
          await native.getPrice(product, isSubscription(product)),
        ]),
      );
      return Object.fromEntries(prices.filter(([, price]) => price));
    },
    purchase: (product, accountId) =>
      new Promise(resolve => {
        let isLate = false;
        const timer = setTimeout(() => {
          isLate = true;
          resolve({status: 'failed', reason: 'timeout'});
        }, PURCHASE_TIMEOUT_MS);
        native
          .purchase(product, isSubscription(product), accountId)
          .then(toResult)
          .then(result =>
            // Paid after the wait ended: it must still reach the server.
            isLate && result.status === 'active'
              ? announce(result.purchase)
              : resolve(result),
          )
          .catch(() => resolve({status: 'failed', reason: 'refused'}))
          .finally(() => clearTimeout(timer));
      }),
    restore: async () => (await native.restore()).flatMap(known),
    unfinished: async () => (await native.getUnfinished()).flatMap(known),
    finish: ({transactionId, product}) =>
      native.finish(transactionId, isSubscription(product)),
    onPurchase: listener => {
      listeners.add(listener);
      const subscription = native.onPurchase(purchase =>
        known(purchase).forEach(each => listener(each)),
      );
      return () => {
        listeners.delete(listener);
        subscription.remove();
      };
    },
  };
};
