import type {Purchase} from '@lopin/domain/products';
import type {AppThunk} from '../../redux/store';
import {accountApi} from '../../services/api/accountApi';
import {failureCode} from '../../services/api/failure';
import type {StorePurchase} from '../../services/device/Billing';

/**
 * `taken` belongs to another account. `unrecorded` got no verdict and `rejected` a bad
 * one; both will be sent again.
 */
export type Delivery = Purchase['status'] | 'taken' | 'unrecorded' | 'rejected';

const REFUSALS: Record<string, Delivery> = {
  purchase_taken: 'taken',
  bad_receipt: 'rejected',
};
const LEFT_OPEN: Delivery[] = ['unrecorded', 'rejected', 'pending'];

/** Sends receipts to the server, and finishes at the store only what it has recorded. */
export const deliverPurchases =
  (purchases: StorePurchase[]): AppThunk<Promise<Delivery[]>> =>
  async (dispatch, _getState, {device}) => {
    const deliveries: Delivery[] = [];
    for (const purchase of purchases) {
      const {data, error} = await dispatch(
        accountApi.endpoints.verifyPurchase.initiate(purchase, {track: false}),
      );
      const delivery =
        data?.purchase.status ??
        REFUSALS[failureCode(error) ?? ''] ??
        'unrecorded';
      if (!LEFT_OPEN.includes(delivery)) {
        // If this fails, the store offers it again and the server knows it already.
        await device.billing.finish(purchase).catch(() => {});
      }
      deliveries.push(delivery);
    }
    return deliveries;
  };
