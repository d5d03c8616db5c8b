import type {Product} from '@lopin/domain/products';

export const STORE_ANSWERS = [
  'confirm',
  'refuse',
  'timeout',
  'pending',
] as const;
type StoreAnswer = (typeof STORE_ANSWERS)[number];

export type Order = {
  /** Also its receipt. */
  id: string;
  product: Product;
  accountId: string;
  state: 'pending' | 'paid' | 'refunded';
  orderedAt: number;
  isFinished: boolean;
};

/** The answer of `GET /dev/store`. */
export type StoreState = {answer: StoreAnswer; orders: Order[]};

/** The answer of `POST /dev/store/orders`. */
export type OrderOutcome = {answer: StoreAnswer; order?: Order};
