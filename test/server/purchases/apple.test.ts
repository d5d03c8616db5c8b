import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {createAppleVerifier} from '../../../server/purchases/appleVerifier';
import {
  accountServerForSuite,
  DAY,
  HOUR,
  newUser,
  type TestUser,
} from '../../support/accountServer';
import {createAppleSigner} from '../../support/appleSigner';

const APP = {bundleId: 'fr.lopin.app', environment: 'Production'};
const appAppleId = 1234;
const apple = await createAppleSigner();

describe('purchases from the App Store', () => {
  const verifier = createAppleVerifier({
    appAppleId,
    rootCertificates: [apple.root],
    checksOnline: false,
  });
  const stack = accountServerForSuite(() => ({
    overrides: {storeVerifiers: {apple: verifier}},
  }));
  const now = () => +stack.clock.now();
  let transactions = 0;

  const pass = (user: TestUser) => ({
    ...APP,
    transactionId: `${++transactions}`,
    originalTransactionId: `${transactions}`,
    productId: 'pass_24h',
    purchaseDate: now(),
    appAccountToken: user.id,
  });
  const month = (user: TestUser, first?: {originalTransactionId: string}) => ({
    ...pass(user),
    ...(first && {originalTransactionId: first.originalTransactionId}),
    productId: 'pro_month',
    expiresDate: now() + 30 * DAY,
  });
  const signed = (payload: object) => {
    stack.clock.advance(1);
    return apple.sign({...payload, signedDate: now()});
  };
  const present = async (user: TestUser, transaction: any) =>
    user.verify('apple', 'pass_24h', await signed(transaction));
  const notice = async (
    notificationType: string,
    transaction: any,
    renewal?: object,
  ) => ({
    signedPayload: await signed({
      notificationType,
      data: {
        ...APP,
        environment: transaction.environment,
        appAppleId:
          transaction.environment === 'Production' ? appAppleId : undefined,
        signedTransactionInfo: await signed(transaction),
        signedRenewalInfo: renewal && (await signed({...APP, ...renewal})),
      },
    }),
  });
  const refundOf = (transaction: object) =>
    notice('REFUND', {...transaction, revocationDate: now()});
  const send = async (body: object) =>
    (await stack.post('/purchases/notifications/apple', body)).status;
  const endOf = async (user: TestUser, name: 'proUntil' | 'passUntil') =>
    Date.parse((await user.read('/me'))[name]) || null;

  test('a pass runs 24 hours from its verification, not from its payment', async () => {
    const user = await newUser(stack);
    const paid = pass(user);
    stack.clock.advance(3 * DAY);
    const before = now();
    const {body} = await present(user, paid);
    const startsAt = Date.parse(body.purchase.startsAt);
    assert.ok(startsAt >= before && startsAt <= now());
    assert.equal(await endOf(user, 'passUntil'), startsAt + DAY);
    assert.deepEqual(
      [body.purchase.status, body.user.plan],
      ['active', 'free'],
    );

    stack.clock.advance(DAY);
    assert.equal((await present(user, paid)).body.purchase.status, 'expired');
  });

  test('passes add up, and a refund takes back only its own time', async () => {
    const user = await newUser(stack);
    const [first, second, double] = [
      pass(user),
      pass(user),
      {...pass(user), quantity: 2},
    ];
    const start = Date.parse(
      (await present(user, first)).body.purchase.startsAt,
    );
    stack.clock.advance(HOUR);
    await present(user, second);
    await present(user, double);
    assert.equal(await endOf(user, 'passUntil'), start + 4 * DAY);
    await send(await refundOf(second));
    assert.equal(await endOf(user, 'passUntil'), start + 3 * DAY);
  });

  test('the refund of a spent pass leaves a later one whole', async () => {
    const user = await newUser(stack);
    const spent = pass(user);
    await present(user, spent);
    stack.clock.advance(2 * DAY);
    const {body} = await present(user, pass(user));
    await send(await refundOf(spent));
    assert.equal(
      await endOf(user, 'passUntil'),
      Date.parse(body.user.passUntil),
    );
  });

  test('a receipt sent twenty times at once, by two users, grants once', async () => {
    const users = [await newUser(stack), await newUser(stack)];
    const receipt = await signed({
      ...pass(users[0]!),
      appAccountToken: undefined,
    });
    const answers = await Promise.all(
      Array.from({length: 20}, (_, n) =>
        users[n % 2]!.verify('apple', 'pass_24h', receipt),
      ),
    );
    const granted = answers.filter(({status}) => status === 200);
    assert.equal(granted.length, 10);
    assert.equal(
      new Set(granted.map(({body}) => JSON.stringify(body))).size,
      1,
    );
  });

  test('a receipt goes to the account that paid, whoever presents it', async () => {
    const [payer, other] = [await newUser(stack), await newUser(stack)];
    const paid = month(payer);
    const {status, body} = await present(other, paid);
    assert.deepEqual([status, body.error.code], [409, 'purchase_taken']);
    assert.equal(await endOf(other, 'proUntil'), null);
    assert.equal(await endOf(payer, 'proUntil'), paid.expiresDate);
  });

  test('a subscription moves once its account is deleted, and its renewals follow', async () => {
    const [gone, heir, third] = [
      await newUser(stack),
      await newUser(stack),
      await newUser(stack),
    ];
    const first = month(gone);
    await present(gone, first);
    await gone.call('DELETE', '/me');
    assert.equal((await present(heir, first)).body.user.plan, 'pro');

    stack.clock.advance(30 * DAY);
    const renewal = month(gone, first);
    assert.equal((await present(third, renewal)).status, 409);
    assert.equal(await endOf(heir, 'proUntil'), renewal.expiresDate);
  });

  test('grace keeps Pro, a restore does not cut it short, and expiry ends it', async () => {
    const user = await newUser(stack);
    const paid = month(user);
    await present(user, paid);
    stack.clock.advance(31 * DAY);
    const gracePeriodExpiresDate = now() + 15 * DAY;
    await send(
      await notice('DID_FAIL_TO_RENEW', paid, {gracePeriodExpiresDate}),
    );
    await present(user, paid);
    assert.equal(await endOf(user, 'proUntil'), gracePeriodExpiresDate);
    await send(await notice('EXPIRED', paid, {}));
    assert.equal((await user.read('/me')).plan, 'free');
  });

  test('a grace period counts when a later receipt overtakes its notice, but not when its end does', async () => {
    const user = await newUser(stack);
    const paid = month(user);
    stack.clock.advance(31 * DAY);
    const gracePeriodExpiresDate = now() + 15 * DAY;
    const grace = await notice('DID_FAIL_TO_RENEW', paid, {
      gracePeriodExpiresDate,
    });
    await present(user, paid);
    await send(grace);
    assert.equal(await endOf(user, 'proUntil'), gracePeriodExpiresDate);
    await send(await notice('EXPIRED', paid, {}));
    await send(grace);
    assert.equal(await endOf(user, 'proUntil'), paid.expiresDate);
  });

  test('a pass confirmed after its account was deleted waits for its next owner', async () => {
    const gone = await newUser(stack);
    const paid = pass(gone);
    await gone.call('DELETE', '/me');
    await send(await notice('ONE_TIME_CHARGE', paid));
    stack.clock.advance(2 * DAY);
    const earliestEnd = now() + DAY;
    const {body} = await present(await newUser(stack), paid);
    assert.ok(Date.parse(body.user.passUntil) >= earliestEnd);
  });

  test('a pass announced while the app is closed waits for its receipt', async () => {
    const user = await newUser(stack);
    const paid = pass(user);
    await send(await notice('ONE_TIME_CHARGE', paid));
    assert.equal((await user.read('/me')).passUntil, null);

    const earliestEnd = now() + DAY;
    const end = Date.parse((await present(user, paid)).body.user.passUntil);
    assert.ok(end >= earliestEnd && end <= now() + DAY);
    await send(await notice('ONE_TIME_CHARGE', paid));
    assert.equal(await endOf(user, 'passUntil'), end);
  });

  test('notifications give the same result in any order, repeated or not', async () => {
    for (const order of ['01234', '43210', '3142031', '2403112']) {
      const user = await newUser(stack);
      const first = month(user);
      const second = {...month(user, first), expiresDate: now() + 60 * DAY};
      const notices = [
        await refundOf(first),
        await notice('REFUND_REVERSED', first, {}),
        await notice('DID_RENEW', second, {}),
        await notice('DID_CHANGE_RENEWAL_STATUS', second, {}),
        await refundOf(second),
      ];
      for (const index of order) {
        assert.equal(await send(notices[Number(index)]!), 200);
      }
      assert.equal(await endOf(user, 'proUntil'), first.expiresDate, order);
    }
  });

  test('a receipt kept from before its refund grants nothing', async () => {
    const user = await newUser(stack);
    const paid = pass(user);
    const receipt = await signed(paid);
    await send(await refundOf(paid));
    const {body} = await user.verify('apple', 'pass_24h', receipt);
    assert.deepEqual(
      [body.purchase.status, body.user.passUntil],
      ['refunded', null],
    );
  });

  test('the Sandbox works beside Production, for receipts and notifications', async () => {
    const user = await newUser(stack);
    const paid = {...pass(user), environment: 'Sandbox'};
    assert.equal((await present(user, paid)).body.purchase.status, 'active');
    await send(await refundOf(paid));
    assert.equal(await endOf(user, 'passUntil'), null);
  });

  test('another signer, app, environment or product is refused', async () => {
    const user = await newUser(stack);
    const forger = await createAppleSigner();
    const forged = await forger.sign({...pass(user), signedDate: now()});
    for (const receipt of [
      'nonsense',
      forged,
      await signed({...pass(user), bundleId: 'com.example.other'}),
      await signed({...pass(user), environment: 'Xcode'}),
      await signed({...pass(user), productId: 'other'}),
    ]) {
      const {status, body} = await user.verify('apple', 'pass_24h', receipt);
      assert.deepEqual([status, body.error.code], [400, 'bad_receipt']);
    }
    const data = {...APP, appAppleId, signedTransactionInfo: forged};
    assert.equal(await send({signedPayload: await signed({data})}), 401);
    assert.equal(await send({signedPayload: await forger.sign({data})}), 401);
    assert.equal(await send({}), 401);
    assert.equal(await endOf(user, 'passUntil'), null);
  });

  test('a test notification is accepted', async () => {
    const payload = {notificationType: 'TEST', data: {...APP, appAppleId}};
    assert.equal(await send({signedPayload: await signed(payload)}), 200);
  });

  test('a store that is not set up refuses receipts', async () => {
    const user = await newUser(stack);
    const {status, body} = await user.verify('google', 'pass_24h', 'token');
    assert.deepEqual([status, body.error.code], [503, 'store_not_configured']);
  });
});
