import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import type {Request} from 'playwright-core';
import {signInOnPhone} from '../support/account';
import {previewForSuite, type Phone} from '../support/browser';
import {openSheet, section, settled} from '../support/plotSheet';
import {eventually} from '../support/stack';

describe('the plot sheet', () => {
  const preview = previewForSuite();
  const refOf = (stop: string) => preview.stack.stop(stop).cadastralRef;
  const launch = (stop: string, options = {}) =>
    preview.openPhone({launchedBy: `lopin://plot/${refOf(stop)}`, ...options});
  const clipboard = ({page}: Phone) =>
    page.evaluate<string>('navigator.clipboard.readText()');
  const dropped = ({page}: Phone, path: string) =>
    page.waitForEvent('requestfailed', (request: Request) =>
      request.url().includes(path),
    );

  it('acceptance check 2: Plot sheet from the map', async () => {
    const {cadastralRef, point} = preview.stack.stop('house');
    const phone = await preview.openPhone();
    await phone.tapMap(point);

    const identity = section(phone, 'Identity');
    const {plot} = (await preview.stack.get(`/plots/${cadastralRef}/sheet`))
      .body;
    assert.equal(
      await identity.getByText(/^\w{14}$/).innerText(),
      cadastralRef,
    );
    await identity.getByText(`${plot.areaM2} m²`, {exact: true}).waitFor();
    await identity.getByRole('link', {name: /Source: .*Cadastre/}).click();
    assert.match(
      (await phone.openedUrls())[0],
      new RegExp(`^https://cadastre.*${cadastralRef}`),
    );
  });

  it('acceptance check 3: Five-year sales window', async () => {
    const phone = await preview.openPhone();
    await phone.tapMap(preview.stack.stop('house').point);
    const sales = section(phone, 'Sales of the last 5 years');
    await sales.getByText('€312,000').waitFor();
    assert.equal(await sales.getByText(/^€[\d,]+$/).count(), 1);
    assert.equal(await phone.text('248,000').count(), 0);
  });

  it('opens from a link with its sections in order, and jumps to one from its chip', async () => {
    const phone = await launch('house');
    await settled(phone);
    assert.deepEqual(
      await phone.page
        .getByRole('region')
        .evaluateAll(cards => cards.map(card => card.ariaLabel)),
      [
        'Identity',
        'Sales of the last 5 years',
        'Energy',
        'Risks',
        'Aircraft noise',
        'Planning',
        'Geohazards',
        'Planning detail',
      ],
    );
    await phone.button(/^Main risks/).click();
    await eventually(async () => {
      const {y} = (await section(phone, 'Risks').boundingBox())!;
      assert.ok(y > 56 && y < 80, `the card is at ${y}`);
    });
  });

  it('says why a link leads to no plot', async () => {
    const phone = await preview.openPhone({
      launchedBy: `lopin://plot/${refOf('house').slice(0, 8)}ZZ9999`,
    });
    await phone.text(/may have been divided or renumbered/).waitFor();
  });

  it('offers a listing’s other plots', async () => {
    const {listing} = await preview.sampleListing('address');
    const phone = await preview.openPhone();
    await phone.share(listing);
    await phone.button(/^See the \d+ other plots$/).click();
    await phone.text('The match and its neighbours').waitFor();
  });

  it('waits for a slow source in its own section, and gives it up on leaving', async () => {
    preview.stack.faults.add({source: 'noise', kind: 'slow', delayMs: 60_000});
    const phone = await launch('riverside');
    await section(phone, 'Planning')
      .getByText(/of the plot/)
      .first()
      .waitFor();
    await section(phone, 'Aircraft noise').getByRole('progressbar').waitFor();
    await phone.button('Aircraft noise, Loading…').waitFor();
    await Promise.all([
      dropped(phone, '/sheet/noise'),
      phone.button('Back').click(),
    ]);
  });

  it('offers a failing source again, and shows its answer once it is back', async () => {
    preview.stack.faults.add({source: 'noise', kind: 'down'});
    const phone = await launch('airfield');
    const noise = section(phone, 'Aircraft noise');
    const retry = noise.getByRole('button', {
      name: 'Source unavailable, retry',
    });
    await retry.waitFor();
    await phone.button('Aircraft noise, Unavailable').waitFor();

    preview.stack.faults.clear();
    await retry.click();
    await noise.getByText(/^Zone [A-D]$/).waitFor();
    assert.equal(await retry.count(), 0);
  });

  it('says when a source has nothing, and still credits it', async () => {
    const energy = section(await launch('field'), 'Energy');
    await energy.getByText('No data from this source').waitFor();
    await energy.getByRole('link', {name: /ADEME.*\d{4}/}).waitFor();
  });

  it('shows the newest of 200 certificates, and more at a tap', async () => {
    const energy = section(await launch('block'), 'Energy');
    const certificates = energy.getByRole('link', {name: /^Certificate/});
    await energy.getByText('200 current certificates').waitFor();
    assert.equal(await certificates.count(), 3);
    await energy.getByRole('button', {name: 'Show 25 more of 197'}).click();
    await certificates.nth(27).waitFor();
  });

  it('says "No imagery here" only when there is known to be none', async () => {
    const without = await launch('house', {imagery: 'none'});
    await without.button('Street view').click();
    await without.text('No imagery here').waitFor();
    assert.deepEqual(await without.openedUrls(), []);

    const unsure = await launch('house', {imagery: 'unknown'});
    await unsure.button('Street view').click();
    await eventually(async () =>
      assert.match((await unsure.openedUrls())[0], /map_action=pano/),
    );
  });

  it('copies the reference, and shares it with the address and both links', async () => {
    const {cadastralRef, address} = preview.stack.stop('house');
    const phone = await launch('house');
    await settled(phone);
    await phone.button('Copy the reference').click();
    await phone.text('Reference copied').waitFor();
    assert.equal(await clipboard(phone), cadastralRef);

    await phone.button('Share').click();
    await eventually(async () => {
      const shared = await clipboard(phone);
      for (const part of [
        address!,
        'https://cadastre.data.gouv.fr/',
        `lopin://plot/${cadastralRef}`,
      ]) {
        assert.ok(shared.includes(part), `${part} is not in ${shared}`);
      }
    });
  });

  it('leads a free user from the PDF to the paywall', async () => {
    const phone = await launch('house');
    await phone.button('PDF').click();
    await phone.button('Buy the 24-hour pass').waitFor();
  });

  it('shows the PDF’s progress, cancels it, reports a failure, then downloads it', async () => {
    const phone = await preview.openPhone();
    const {page} = phone;
    await signInOnPhone(phone, preview.stack, {passMinutes: 60});
    await openSheet(phone, refOf('house'));

    await page.route('**/reports/*', () => {}, {times: 1});
    await Promise.all([
      page.waitForRequest('**/reports/*'),
      phone.button('PDF').click(),
    ]);
    await phone.text('Preparing the report…').waitFor();
    await Promise.all([
      dropped(phone, '/reports/'),
      phone.button('Cancel').click(),
    ]);
    await phone.text('Preparing the report…').waitFor({state: 'detached'});
    assert.equal(await page.getByRole('alert').count(), 0);

    await page.route('**/reports/*', route => route.fulfill({status: 503}), {
      times: 1,
    });
    await phone.button('PDF').click();
    await phone.text('The report could not be made').waitFor();

    const {name, bytes} = await phone.fileFrom(phone.button('PDF').click());
    assert.equal(name, `Lopin-${refOf('house')}.pdf`);
    assert.match(bytes.toString('latin1'), /^%PDF-[^]*%%EOF\s*$/);
  });
});
