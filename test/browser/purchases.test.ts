import assert from 'node:assert/strict';
import {beforeEach, describe, test} from 'node:test';
import {
  buyPass,
  fillSignIn,
  newEmail,
  returnToApp,
  signInOnPhone,
} from '../support/account';
import {previewForSuite, type Phone} from '../support/browser';
import {section} from '../support/plotSheet';
import {eventually} from '../support/stack';

const unlockButton = (phone: Phone, title = 'Geohazards') =>
  section(phone, title).getByRole('button', {name: 'Unlock with Pro'});
const proLine = (phone: Phone) =>
  section(phone, 'Geohazards').getByText('Seismic zone').first();

describe('Pro and the pass', () => {
  const preview = previewForSuite({preload: []});
  const storeAnswers = (answer: string) =>
    preview.stack.call('PUT', '/dev/store', {body: {answer}});
  const orders = async () =>
    (await preview.stack.get('/dev/store')).body.orders;
  const changeLastOrder = async (change: string) =>
    preview.stack.post(`/dev/store/orders/${(await orders())[0].id}/${change}`);
  const openHouse = (phone: Phone) =>
    phone.openLink(`lopin://plot/${preview.stack.stop('house').cadastralRef}`);
  const signedInOnSheet = async (passMinutes?: number) => {
    const phone = await preview.openPhone();
    await signInOnPhone(phone, preview.stack, {passMinutes});
    await openHouse(phone);
    return phone;
  };
  beforeEach(() => storeAnswers('confirm'));

  test('acceptance check 5: 24-hour pass', async () => {
    const phone = await preview.openPhone();
    await openHouse(phone);
    await unlockButton(phone).click();
    await phone.page
      .getByRole('heading', {name: 'In-depth geohazard analysis'})
      .waitFor();
    await buyPass(phone);
    await fillSignIn(phone, preview.stack);
    await proLine(phone).waitFor();

    await phone.button('Back').click();
    await phone.tab('Settings').click();
    await phone.text(/^(24\sh|23\sh 5\d\smin) remaining$/).waitFor();
    await phone.skipMinutes(23 * 60 + 1);
    await phone.text(/^5\d\smin remaining$/).waitFor();
  });

  test('acceptance check 6: Pass expiry', async () => {
    const {stack} = preview;
    const phone = await preview.openPhone();
    const email = await signInOnPhone(phone, stack, {passMinutes: 60});
    await openHouse(phone);
    await proLine(phone).waitFor();
    // Only now is the pass brought to its last minute, which a slow start could use up.
    const passUntil = new Date(+stack.clock.now() + 60_000);
    await stack.post('/dev/pass', {email, passUntil});
    await phone.button('Back').click();
    await phone.tab('Settings').click();
    await phone.text(/^1\smin remaining$/).waitFor();

    await phone.skipMinutes(2);
    await openHouse(phone);
    await unlockButton(phone).waitFor();
    await unlockButton(phone, 'Planning detail').waitFor();
    assert.equal(await proLine(phone).count(), 0);
  });

  test('an open sheet locks when the pass ends, with no server to ask', async () => {
    const phone = await signedInOnSheet(10);
    await proLine(phone).waitFor();
    await phone.page.context().setOffline(true);
    await phone.skipMinutes(10);
    await unlockButton(phone).waitFor();
    assert.equal(await proLine(phone).count(), 0);
  });

  test('a refusal or a timeout returns to the sheet, still free, with a message', async () => {
    const phone = await signedInOnSheet();
    for (const [answer, message] of [
      ['refuse', 'The store refused the payment'],
      ['timeout', 'The store did not answer in time'],
    ] as const) {
      await storeAnswers(answer);
      await unlockButton(phone).click();
      await buyPass(phone);
      await phone.text(message).waitFor();
      await unlockButton(phone).waitFor();
    }
  });

  test('a pending purchase unlocks when confirmed, and locks when refunded', async () => {
    const phone = await signedInOnSheet();
    await storeAnswers('pending');
    await unlockButton(phone).click();
    await buyPass(phone);
    await phone.text('The store has not confirmed your payment yet').waitFor();
    await changeLastOrder('confirm');
    await proLine(phone).waitFor();

    await changeLastOrder('refund');
    await returnToApp(phone);
    await unlockButton(phone).waitFor();
  });

  test('an interrupted purchase stays open at the store until the next launch sends it', async () => {
    const phone = await signedInOnSheet();
    await unlockButton(phone).click();
    await phone.page.route('**/purchases/verify', route => route.abort());
    await buyPass(phone);
    await phone.button('Activate my purchase').waitFor();
    assert.equal((await orders())[0].isFinished, false);

    await phone.page.unrouteAll();
    await phone.page.reload();
    await phone.tab('Settings').click();
    await phone.text(/remaining$/).waitFor();
    await eventually(async () => assert.ok((await orders())[0].isFinished));
  });

  test('a payment that is not yet recorded is not made again, unless its receipt is bad', async () => {
    const phone = await signedInOnSheet();
    const before = (await orders()).length;
    const paymentsAfterBuying = async () => {
      await unlockButton(phone).click();
      await buyPass(phone);
      await phone.button('Activate my purchase').waitFor();
      await phone.button('Close').click();
      return (await orders()).length - before;
    };
    await phone.page.route('**/purchases/verify', route => route.abort());
    assert.equal(await paymentsAfterBuying(), 1);
    assert.equal(await paymentsAfterBuying(), 1);

    const json = {error: {code: 'bad_receipt', message: ''}};
    await phone.page.route('**/purchases/verify', route =>
      route.fulfill({status: 400, json}),
    );
    assert.equal(await paymentsAfterBuying(), 2);
  });

  test('a phone whose clock is two days ahead gets its 24 hours, on one refresh', async () => {
    const {stack} = preview;
    const phone = await signedInOnSheet();
    const setHoursAhead = (hours: number) =>
      phone.send({
        type: 'clock',
        clockLeadMs: stack.clock.leadMs() + hours * 3_600_000,
      });
    const asked: string[] = [];
    phone.page.on('request', request => asked.push(request.url()));
    await setHoursAhead(48);
    await unlockButton(phone).click();
    await buyPass(phone);
    await proLine(phone).waitFor();
    assert.equal(asked.filter(url => url.endsWith('/refresh')).length, 1);
    await setHoursAhead(72.1);
    await unlockButton(phone).waitFor();
  });

  test('a guest whose account already has Pro is not charged', async () => {
    const email = newEmail();
    await preview.stack.signInWithPass(email);
    const before = await orders();
    const phone = await preview.openPhone();
    await openHouse(phone);
    await unlockButton(phone).click();
    await buyPass(phone);
    await fillSignIn(phone, preview.stack, email);
    await proLine(phone).waitFor();
    assert.equal((await orders()).length, before.length);
  });

  test('a subscription is managed at the store, and restored only once its account is gone', async () => {
    const onPaywall = async () => {
      const phone = await preview.openPhone();
      await signInOnPhone(phone, preview.stack);
      await phone.tab('Settings').click();
      await phone.button(/Free plan/).click();
      return phone;
    };
    const first = await onPaywall();
    await first.radio(/Pro monthly/).click();
    await first.button('Subscribe to Pro').click();
    await first.button('Manage subscription').click();
    assert.match((await first.openedUrls())[0]!, /subscriptions$/);
    assert.equal(await first.button(/Free plan|Extend/).count(), 0);

    const second = await onPaywall();
    await second.button('Restore a purchase').click();
    await second.text('belongs to another Lopin account').waitFor();

    await first.button('Delete account').click();
    await first.text('does not cancel your subscription').waitFor();
    await first.button('Delete for good').click();
    await first.text('You are browsing as a guest').waitFor();
    await second.button('Restore a purchase').click();
    await second.button('Manage subscription').waitFor();
  });
});
