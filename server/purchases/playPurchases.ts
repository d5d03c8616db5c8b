import type {androidpublisher_v3 as play} from '@googleapis/androidpublisher';
import type {Product} from '@lopin/domain/products';
import type {Clock} from '../runtime';
import {APP_ID, storeUnavailable, type Statement} from './StoreVerifier';

/** By `purchaseState`. A pass is "cancelled" when refunded, or when its payment never came. */
const PASS_STATES = ['paid', 'failed', 'pending'] as const;

const UNPAID_STATES: Record<string, Statement['state']> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'failed',
};
/** A cancelled subscription runs to the end of what was paid. */
const RUNNING_STATE = /^SUBSCRIPTION_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;

/** A malformed token, an unknown one, and one that expired over 60 days ago. */
const NO_SUCH_PURCHASE = [400, 404, 410];

/** The library's errors quote the purchase token, so none is passed on. */
const ask = <Data>(call: Promise<{data: Data}>) =>
  call.then(
    ({data}) => data,
    ({status = 0}: {status?: number}) => {
      if (NO_SUCH_PURCHASE.includes(status)) {
        return null;
      }
      throw storeUnavailable();
    },
  );

type Read = (token: string) => Promise<Statement | null>;

/** Reads a purchase token's present state from the Play Developer API. */
export const createPlayReaders = (
  {purchases}: play.Androidpublisher,
  clock: Clock,
): Record<Product, Read> => ({
  pass_24h: async token => {
    const statedAt = +clock.now();
    const key = {packageName: APP_ID, productId: 'pass_24h', token};
    const pass = await ask(purchases.products.get(key));
    const state = PASS_STATES[pass?.purchaseState ?? -1];
    if (!pass || !state) {
      return null;
    }
    return {
      store: 'google',
      // A pass bought with a promotion code has no order id.
      providerRef: token,
      chainRef: token,
      product: 'pass_24h',
      quantity: pass.refundableQuantity || pass.quantity || 1,
      state,
      statedAt,
      accountId: pass.obfuscatedExternalAccountId ?? undefined,
      acknowledge: pass.acknowledgementState
        ? undefined
        : () => ask(purchases.products.acknowledge(key)),
    };
  },

  pro_month: async token => {
    const statedAt = +clock.now();
    const key = {packageName: APP_ID, token};
    const plan = await ask(purchases.subscriptionsv2.get(key));
    const item = plan?.lineItems?.find(line => line.productId === 'pro_month');
    if (!plan?.subscriptionState || !item) {
      return null;
    }
    const timeOf = (instant?: string | null) =>
      instant ? Date.parse(instant) : statedAt;
    const expiry = timeOf(item.expiryTime);
    const account =
      plan.externalAccountIdentifiers ??
      plan.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    const acknowledgement = {...key, subscriptionId: 'pro_month'};
    return {
      store: 'google',
      providerRef: item.latestSuccessfulOrderId ?? token,
      chainRef: token,
      replacedChainRef: plan.linkedPurchaseToken ?? undefined,
      product: 'pro_month',
      quantity: 1,
      state: UNPAID_STATES[plan.subscriptionState] ?? 'paid',
      statedAt,
      accountId: account?.obfuscatedExternalAccountId ?? undefined,
      period: {
        startsAt: timeOf(plan.startTime),
        endsAt: RUNNING_STATE.test(plan.subscriptionState)
          ? expiry
          : Math.min(expiry, statedAt),
      },
      acknowledge:
        plan.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
          ? () => ask(purchases.subscriptions.acknowledge(acknowledgement))
          : undefined,
    };
  },
});
