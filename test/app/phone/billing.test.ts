import {createBilling} from '../../../app/services/device/phone/billing';

const PAID = {productId: 'pass_24h', transactionId: '7', receipt: 'signed'};
const PURCHASE = {
  store: 'apple',
  product: 'pass_24h',
  transactionId: '7',
  receipt: 'signed',
};

const billingOver = native =>
  createBilling({onPurchase: () => ({remove() {}}), ...native}, 'apple');

afterEach(() => jest.useRealTimers());

test('prices are the store’s own, and a product that it lacks has none', async () => {
  const getPrice = async (_id, isSubscription) =>
    isSubscription ? '9,99 €' : null;
  expect(await billingOver({getPrice}).prices()).toEqual({pro_month: '9,99 €'});
});

test.each([
  [
    {status: 'purchased', purchase: PAID},
    {status: 'active', purchase: PURCHASE},
  ],
  [{status: 'pending'}, {status: 'pending'}],
  [{status: 'cancelled'}, {status: 'failed', reason: 'cancelled'}],
])(
  'a purchase bound to the account ends as %j, and is not finished',
  async (outcome, result) => {
    const native = {purchase: jest.fn(async () => outcome), finish: jest.fn()};
    expect(await billingOver(native).purchase('pass_24h', 'account')).toEqual(
      result,
    );
    expect(native.purchase).toHaveBeenCalledWith('pass_24h', false, 'account');
    expect(native.finish).not.toHaveBeenCalled();
  },
);

test('an error of the store is a refusal', async () => {
  const billing = billingOver({
    purchase: () => Promise.reject(new Error('declined')),
  });
  expect(await billing.purchase('pro_month', 'account')).toEqual({
    status: 'failed',
    reason: 'refused',
  });
});

test('a purchase paid after the wait has ended is still announced', async () => {
  jest.useFakeTimers();
  let pay;
  const billing = billingOver({
    purchase: () => new Promise(resolve => (pay = resolve)),
  });
  const announced = new Promise(resolve => billing.onPurchase(resolve));

  const result = billing.purchase('pass_24h', 'account');
  jest.advanceTimersByTime(5 * 60_000);
  expect(await result).toEqual({status: 'failed', reason: 'timeout'});
  pay({status: 'purchased', purchase: PAID});
  expect(await announced).toEqual(PURCHASE);
});

test('unfinished, restored and announced purchases leave out unknown products', async () => {
  const owned = [PAID, {...PAID, productId: 'pro_year'}];
  const billing = billingOver({
    getUnfinished: async () => owned,
    restore: async () => owned,
    onPurchase: emit => owned.forEach(emit),
  });
  const listener = jest.fn();
  billing.onPurchase(listener);
  expect(await billing.unfinished()).toEqual([PURCHASE]);
  expect(await billing.restore()).toEqual([PURCHASE]);
  expect(listener.mock.calls).toEqual([[PURCHASE]]);
});

test('a pass is consumed and a month acknowledged', async () => {
  const finish = jest.fn();
  await billingOver({finish}).finish(PURCHASE);
  await billingOver({finish}).finish({...PURCHASE, product: 'pro_month'});
  expect(finish.mock.calls).toEqual([
    ['7', false],
    ['7', true],
  ]);
});
