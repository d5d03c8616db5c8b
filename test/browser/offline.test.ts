import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {newEmail, signInOnPhone} from '../support/account';
import {previewForSuite, type Phone} from '../support/browser';
import {openSheet, section} from '../support/plotSheet';
import {eventually} from '../support/stack';

const BANNER = /^Offline, data from \d{1,2} \w+ \d{4}$/;

const stored = ({page}: Phone) =>
  page.evaluate<string>('Object.entries(localStorage).join()');

describe('offline', () => {
  const preview = previewForSuite();
  const house = () => preview.stack.stop('house').cadastralRef;
  const card = (phone: Phone) => phone.button(/· Plot\s[A-Z]+\s\d+/).first();

  it('acceptance check 10: Offline cache', async () => {
    const phone = await preview.openPhone();
    await signInOnPhone(phone, preview.stack, {passMinutes: 60});
    await openSheet(phone, house());
    assert.ok(await phone.button('PDF').isEnabled());

    await phone.setOnline(false);
    await phone.page.reload();
    await phone.tab('Saved').click();
    await phone.radio(/^Recent/).click();
    await card(phone).click();

    await phone.text(BANNER).waitFor();
    await section(phone, 'Sales of the last 5 years')
      .getByText('€312,000')
      .waitFor();
    await section(phone, 'Geohazards').getByText('Seismic zone').waitFor();
    assert.ok(await phone.button('PDF').isDisabled());
    await phone.text('The PDF and saving need a connection.').waitFor();

    await phone.setOnline(true);
    await phone.text(BANNER).waitFor({state: 'detached'});
    assert.ok(await phone.button('PDF').isEnabled());
  });

  it('falls back on the phone’s copy when the server cannot be reached', async () => {
    const phone = await preview.openPhone();
    await openSheet(phone, house());
    await phone.button('Back').click();

    await phone.page.route('**/plots/**', route => route.abort());
    await openSheet(phone, house());
    await phone.text(BANNER).waitFor();
    await phone.button(/^Last sale, €312,000/).waitFor();

    await phone.openLink(
      `lopin://plot/${preview.stack.stop('field').cadastralRef}`,
    );
    await phone.text('This sheet could not be opened').waitFor();
    await phone.page.unrouteAll();
    await phone.button('Retry').click();
    await section(phone, 'Identity').waitFor();
  });

  it('stores a plot saved on another phone, and locks it offline when the pass ends', async () => {
    const {stack} = preview;
    const email = newEmail();
    const other = await stack.signIn(email);
    await stack.post('/saved/plots', {plotRef: house()}, other.accessToken);

    const phone = await preview.openPhone();
    await signInOnPhone(phone, stack, {email, passMinutes: 10});
    await eventually(async () =>
      assert.match(await stored(phone), /seismicZone/),
    );
    await phone.setOnline(false);
    await phone.tab('Saved').click();
    await card(phone).click();
    const geohazards = section(phone, 'Geohazards');
    await geohazards.getByText('Seismic zone').waitFor();

    await phone.skipMinutes(11);
    await geohazards.getByRole('button', {name: 'Unlock with Pro'}).waitFor();
    assert.equal(await geohazards.getByText('Seismic zone').count(), 0);
  });

  it('keeps no plot of a user who signs out', async () => {
    const phone = await preview.openPhone();
    await signInOnPhone(phone, preview.stack, {passMinutes: 60});
    await openSheet(phone, house());
    assert.ok((await stored(phone)).includes(house()));

    await phone.button('Back').click();
    await phone.tab('Settings').click();
    await phone.button('Sign out').click();
    await eventually(async () =>
      assert.ok(!(await stored(phone)).includes(house())),
    );
  });
});
