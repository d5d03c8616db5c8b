import axios from 'axios';
import type {Billing, StorePurchase} from '../../app/services/device/Billing';
import type {Order, OrderOutcome, StoreState} from '../accounts/storeState';

const POLL_MS = 500;

const toPurchase = ({id, product}: Order): StorePurchase => ({
  store: 'apple',
  product,
  receipt: id,
  transactionId: id,
});

/** Buys from the dev server's stand-in store. Every phone shares its one store account. */
export const createStandInBilling = (apiUrl: string): Billing => {
  const store = axios.create({baseURL: `${apiUrl}/dev/store`});
  const listeners = new Set<(purchase: StorePurchase) => void>();

  const readOrders = async () => (await store.get<StoreState>('')).data.orders;
  const paidOrders = async (isWanted: (order: Order) => boolean) =>
    (await readOrders())
      .filter(order => order.state === 'paid' && isWanted(order))
      .map(toPurchase);

  const awaitConfirmation = (id: string) =>
    setTimeout(async () => {
      const orders = await readOrders().catch(() => []);
      const order = orders.find(candidate => candidate.id === id);
      if (order?.state === 'pending') {
        awaitConfirmation(id);
      } else if (order?.state === 'paid') {
        listeners.forEach(listener => listener(toPurchase(order)));
      }
    }, POLL_MS);

  return {
    prices: async () => ({pro_month: '14,99\u00a0€', pass_24h: '3,99\u00a0€'}),
    purchase: async (product, accountId) => {
      const {answer, order} = await store
        .post<OrderOutcome>('/orders', {product, accountId})
        .then(
          ({data}) => data,
          (): OrderOutcome => ({answer: 'timeout'}),
        );
      if (!order) {
        const reason = answer === 'refuse' ? 'refused' : 'timeout';
        return {status: 'failed', reason};
      }
      if (order.state === 'pending') {
        awaitConfirmation(order.id);
        return {status: 'pending'};
      }
      return {status: 'active', purchase: toPurchase(order)};
    },
    // As in the real stores, a finished pass cannot be restored.
    restore: () =>
      paidOrders(order => order.product === 'pro_month' || !order.isFinished),
    unfinished: () => paidOrders(order => !order.isFinished),
    onPurchase: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    finish: ({transactionId}) =>
      store.post(`/orders/${transactionId}/finish`, {}),
    manageUrl: 'https://apps.apple.com/account/subscriptions',
  };
};
