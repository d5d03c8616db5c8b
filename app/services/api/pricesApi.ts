import type {ThunkServices} from '../../redux/store';
import type {Billing} from '../device/Billing';
import {api} from './api';
import {toFailure} from './failure';

type Prices = Awaited<ReturnType<Billing['prices']>>;

/** Asked of the phone's store, not of our server. */
export const pricesApi = api.injectEndpoints({
  endpoints: build => ({
    prices: build.query<Prices, void>({
      queryFn: (_arg, {extra}) =>
        (extra as ThunkServices).device.billing.prices().then(
          data => ({data}),
          error => ({error: toFailure(error)}),
        ),
    }),
  }),
});
