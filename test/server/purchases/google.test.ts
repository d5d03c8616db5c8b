import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {createMovableClock} from '../../../dev/clock';
import {createGoogleVerifier} from '../../../server/purchases/googleVerifier';
import {
  accountServerForSuite,
  DAY,
  newUser,
  type TestUser,
} from '../../support/accountServer';
import {startGooglePlay} from '../../support/googlePlay';

const play = await startGooglePlay();

// Each user makes one purchase, whose token is the user's id.
describe('purchases from Google Play', () => {
  const clock = createMovableClock();
  const google = createGoogleVerifier({...play.clients, clock});
  const stack = accountServerForSuite(() => ({
    clock,
    overrides: {storeVerifiers: {google}},
  }));
  after(play.close);

  const inDays = (days: number) =>
    new Date(+clock.now() + days * DAY).toISOString();
  const passPath = ({id}: TestUser) => `products/pass_24h/tokens/${id}`;
  const setPass = (user: TestUser, fields?: object) =>
    play.answers.set(passPath(user), {
      purchaseState: 0,
      acknowledgementState: 0,
      obfuscatedExternalAccountId: user.id,
      ...fields,
    });
  const setPlan = (
    {id}: TestUser,
    state: string,
    order?: number,
    expiryTime?: string,
    fields?: object,
  ) =>
    play.answers.set(`subscriptionsv2/tokens/${id}`, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: {obfuscatedExternalAccountId: id},
      lineItems: [
        {
          productId: 'pro_month',
          expiryTime,
          latestSuccessfulOrderId: order && `${id}..${order}`,
        },
      ],
      ...fields,
    });
  const notify = async (notification: object, claims?: object) => {
    const json = JSON.stringify({packageName: 'fr.lopin.app', ...notification});
    const body = {message: {data: Buffer.from(json).toString('base64')}};
    const token = await play.pushToken(claims);
    return (await stack.post('/purchases/notifications/google', body, token))
      .status;
  };
  const planBecomes = async (
    ...[user, ...state]: Parameters<typeof setPlan>
  ) => {
    setPlan(user, ...state);
    assert.equal(
      await notify({subscriptionNotification: {purchaseToken: user.id}}),
      200,
    );
    return user.read('/me');
  };
  const voidOrder = (
    {id}: TestUser,
    order: number,
    productType: number,
    refundType = 1,
  ) =>
    notify({
      voidedPurchaseNotification: {
        purchaseToken: id,
        orderId: `${id}..${order}`,
        productType,
        refundType,
      },
    });
  const present = (user: TestUser, product: string) =>
    user.verify('google', product, user.id);

  test('a pending pass is acknowledged once paid, and starts when the app is back', async () => {
    const user = await newUser(stack);
    const paid = {oneTimeProductNotification: {purchaseToken: user.id}};
    setPass(user, {purchaseState: 2});
    await notify(paid);
    const {body} = await present(user, 'pass_24h');
    assert.deepEqual(
      [body.purchase.status, body.user.passUntil],
      ['pending', null],
    );
    assert.deepEqual(play.posted, []);

    clock.advance(DAY);
    setPass(user);
    await notify(paid);
    assert.deepEqual(play.posted, [`${passPath(user)}:acknowledge`]);

    clock.advance(2 * DAY);
    const earliestEnd = inDays(1);
    assert.ok(
      (await present(user, 'pass_24h')).body.user.passUntil >= earliestEnd,
    );
  });

  test('a partial refund takes back its share, and a full one the rest', async () => {
    const user = await newUser(stack);
    setPass(user, {quantity: 3, refundableQuantity: 3});
    const {body} = await present(user, 'pass_24h');
    setPass(user, {quantity: 3, refundableQuantity: 2});
    await voidOrder(user, 1, 2, 2);
    const {passUntil} = await user.read('/me');
    assert.equal(Date.parse(body.user.passUntil) - Date.parse(passUntil), DAY);
    await voidOrder(user, 1, 2);
    assert.equal((await user.read('/me')).passUntil, null);
  });

  test('a subscription follows its states', async () => {
    const user = await newUser(stack);
    const [first, grace, second] = [30, 37, 60].map(inDays);
    assert.equal((await planBecomes(user, 'PENDING')).proUntil, null);
    assert.equal((await planBecomes(user, 'ACTIVE', 1, first)).proUntil, first);
    assert.ok(
      play.posted.includes(
        `subscriptions/pro_month/tokens/${user.id}:acknowledge`,
      ),
    );
    assert.equal(
      (await planBecomes(user, 'IN_GRACE_PERIOD', 1, grace)).proUntil,
      grace,
    );
    assert.equal((await planBecomes(user, 'ON_HOLD', 1, grace)).plan, 'free');
    assert.equal((await planBecomes(user, 'ACTIVE', 2, second)).plan, 'pro');
    assert.equal(
      (await planBecomes(user, 'CANCELED', 2, second)).proUntil,
      second,
    );
    assert.equal((await planBecomes(user, 'EXPIRED', 2, second)).plan, 'free');
    assert.equal((await user.read('/me/export')).purchases.length, 2);
  });

  test('a refunded renewal stays refunded, and spares the month before', async () => {
    const user = await newUser(stack);
    const {proUntil} = await planBecomes(user, 'ACTIVE', 1, inDays(1));
    await planBecomes(user, 'ACTIVE', 2, inDays(31));
    await voidOrder(user, 2, 1);
    const {body} = await present(user, 'pro_month');
    assert.deepEqual(
      [body.purchase.status, body.user.proUntil],
      ['refunded', proUntil],
    );
  });

  test('a subscription that replaces another ends it, for good', async () => {
    const [before, next] = [await newUser(stack), await newUser(stack)];
    await planBecomes(before, 'CANCELED', 1, inDays(20));
    await planBecomes(next, 'ACTIVE', 1, inDays(20), {
      linkedPurchaseToken: before.id,
    });
    assert.equal((await before.read('/me')).plan, 'free');
    assert.equal((await next.read('/me')).plan, 'pro');
    const late = await planBecomes(before, 'CANCELED', 1, inDays(20));
    assert.equal(late.plan, 'free');
  });

  test('a replacement that names no account stays with the same user', async () => {
    const user = await newUser(stack);
    const replacement = {...user, id: 'replacement'};
    const end = inDays(50);
    await planBecomes(user, 'CANCELED', 1, inDays(20));
    const {proUntil} = await planBecomes(replacement, 'ACTIVE', 1, end, {
      linkedPurchaseToken: user.id,
      externalAccountIdentifiers: undefined,
    });
    assert.equal(proUntil, end);
    assert.match(play.posted.at(-1)!, /replacement:acknowledge$/);
  });

  test('an unknown token is a bad receipt, and a failing API is not', async () => {
    const user = await newUser(stack);
    for (const [answer, code] of [
      [400, 'bad_receipt'],
      [410, 'bad_receipt'],
      [403, 'store_unavailable'],
      [503, 'store_unavailable'],
    ] as const) {
      play.answers.set(passPath(user), answer);
      assert.equal((await present(user, 'pass_24h')).body.error.code, code);
    }
    assert.equal(
      await notify({oneTimeProductNotification: {purchaseToken: user.id}}),
      503,
    );
  });

  test('only our own push subscription is heard', async () => {
    const ping = {testNotification: {version: '1.0'}};
    assert.equal(await notify(ping), 200);
    for (const claims of [
      {aud: 'other'},
      {email: 'other@example.com'},
      {email_verified: false},
      {iss: 'other'},
    ]) {
      assert.equal(await notify(ping, claims), 401);
    }
    assert.equal(
      (await stack.post('/purchases/notifications/google', {})).status,
      401,
    );
  });
});
