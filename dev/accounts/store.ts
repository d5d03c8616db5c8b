import {randomUUID} from 'node:crypto';
import {productSchema} from '@lopin/domain/products';
import {addMonths} from 'date-fns/addMonths';
import {z} from 'zod';
import type {Api} from '../../server/http/createApi';
import {
  badReceipt,
  forgedNotification,
  type Statement,
  type StoreVerifier,
} from '../../server/purchases/StoreVerifier';
import type {Clock} from '../../server/runtime';
import {
  STORE_ANSWERS,
  type Order,
  type OrderOutcome,
  type StoreState,
} from './storeState';

const CHANGES = {
  confirm: {state: 'paid'},
  refund: {state: 'refunded'},
  finish: {isFinished: true},
} satisfies Record<string, Partial<Order>>;

const newOrderSchema = z.object({product: productSchema, accountId: z.uuid()});
const changeSchema = z.object({
  id: z.string(),
  change: z.enum(['confirm', 'refund', 'finish']),
});

/** An app store that takes no money: the stand-in billing orders here, and the server verifies here. */
export const createStore = (clock: Clock) => {
  const state: StoreState = {answer: 'confirm', orders: []};

  const findOrder = (id: unknown, refusal = badReceipt) => {
    const order = state.orders.find(candidate => candidate.id === id);
    if (!order) {
      throw refusal();
    }
    return order;
  };
  const statementOf = (order: Order): Statement => ({
    store: 'apple',
    providerRef: order.id,
    chainRef: order.id,
    product: order.product,
    quantity: 1,
    state: order.state,
    statedAt: +clock.now(),
    accountId: order.accountId,
    period:
      order.product === 'pro_month'
        ? {startsAt: order.orderedAt, endsAt: +addMonths(order.orderedAt, 1)}
        : undefined,
  });

  const verifier: StoreVerifier = {
    verify: async ({receipt}) => statementOf(findOrder(receipt)),
    readNotification: async ({bearer}) =>
      statementOf(findOrder(bearer, forgedNotification)),
  };

  const addRoutes = (app: Api) => {
    app.get('/dev/store', () => state);
    app.put(
      '/dev/store',
      {schema: {body: z.object({answer: z.enum(STORE_ANSWERS)})}},
      ({body}) => Object.assign(state, body),
    );
    app.post(
      '/dev/store/orders',
      {schema: {body: newOrderSchema}},
      ({body}): OrderOutcome => {
        const {answer} = state;
        if (answer === 'refuse' || answer === 'timeout') {
          return {answer};
        }
        const order: Order = {
          ...body,
          id: randomUUID(),
          state: answer === 'confirm' ? 'paid' : 'pending',
          orderedAt: +clock.now(),
          isFinished: false,
        };
        state.orders.unshift(order);
        return {answer, order};
      },
    );
    app.post(
      '/dev/store/orders/:id/:change',
      {schema: {params: changeSchema}},
      async ({params: {id, change}}) => {
        Object.assign(findOrder(id), CHANGES[change]);
        if (change === 'refund') {
          await app.inject({
            method: 'POST',
            url: '/purchases/notifications/apple',
            headers: {authorization: `Bearer ${id}`},
          });
        }
        return state;
      },
    );
  };

  return {verifier, addRoutes};
};
