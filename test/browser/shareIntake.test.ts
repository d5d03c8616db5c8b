import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import type {SampleListing} from '../../dev/listings/sample';
import {previewForSuite, type Phone} from '../support/browser';
import {eventually} from '../support/stack';

const UNMATCHED = "Couldn't match this listing";

describe('share intake', () => {
  const preview = previewForSuite({preload: []});

  const sample = (id: string) => preview.sampleListing(id);
  const share = async (listing: SampleListing['listing'], on?: Phone) => {
    const phone = on ?? (await preview.openPhone());
    await phone.share(listing);
    return phone;
  };
  const sheetOf = ({page}: Phone, ref: string | null) =>
    page.getByRole('region', {name: 'Identity'}).getByText(ref!).waitFor();

  it('acceptance check 9: Share intake', async () => {
    const {listing} = await sample('address');
    const phone = await preview.openPhone();
    await phone.page.route('**/share/resolve', async route => {
      await phone.text('Locating…').waitFor();
      await route.continue();
    });
    await share(listing, phone);
    await sheetOf(phone, preview.stack.stop('house').cadastralRef);

    await phone.button('Back').click();
    await phone.text('The match and its neighbours').waitFor();
    await phone
      .button(/from the listed position/)
      .first()
      .waitFor();
  });

  it('opens the sheet at a cold start, and leaves no step behind it', async () => {
    const {listing, cadastralRef} = await sample('certificate');
    const phone = await preview.openPhone({
      launchedBy: `lopin://share?url=${encodeURIComponent(listing.url!)}`,
    });
    await sheetOf(phone, cadastralRef);
    await phone.button('Back').click();
    await phone.field('Search the map').waitFor();
  });

  it('lists candidates on a map, for a link pasted in the search bar', async () => {
    const {listing} = await sample('candidates');
    const {candidates} = (await preview.stack.post('/share/resolve', listing))
      .body;
    const phone = await preview.openPhone();
    await phone.field('Search the map').fill(listing.url!);

    await phone.text(`${candidates.length} possible plots`).waitFor();
    await phone.page.getByLabel('Aerial map of the possible plots').waitFor();
    await phone
      .button(/m², classes/)
      .nth(1)
      .click();
    await sheetOf(phone, candidates[1].cadastralRef);
  });

  it('asks for the description when the site refuses, with the link’s town filled in', async () => {
    const {listing, description, cadastralRef} = await sample('refused');
    const phone = await share(listing);
    await phone.text(UNMATCHED).waitFor();
    assert.equal(
      await phone.field('Town').inputValue(),
      preview.stack.tour.townName,
    );

    await phone.field('Link or description').fill(description!);
    await phone.button('Find the property').click();
    await sheetOf(phone, cadastralRef);
  });

  it('finds a home from typed figures, and keeps them through a fault and a failure', async () => {
    const {cadastralRef} = await sample('refused');
    const {body} = await preview.stack.get(
      `/plots/${cadastralRef}/sheet/energy`,
    );
    const {livingAreaM2, issuedAt} = body.data.items[0];
    const phone = await share({});
    await phone.radio('Type figures').click();
    await phone.field('Town').fill(preview.stack.tour.townName.slice(0, -1));
    await phone.button(new RegExp(`^${preview.stack.tour.townName}`)).click();
    await phone
      .field('Living area')
      .fill(`${livingAreaM2} m²`.replace('.', ','));
    await phone.field('Date').fill('31/02/2025');
    await phone.button('Find the property').click();
    await phone.text('Write it like 12/03/2025.').waitFor();

    await phone.field('Date').fill(issuedAt.split('-').reverse().join('.'));
    await phone.page.route('**/share/resolve', route => route.abort(), {
      times: 1,
    });
    await phone.button('Find the property').click();
    await phone.text(/Lopin cannot be reached/).waitFor();
    await phone.button('Find the property').click();
    await sheetOf(phone, cadastralRef);
  });

  it('asks before dropping typed text', async () => {
    const phone = await share({});
    await phone.field('Link or description').fill('Maison de 118 m²');
    await phone.button('Back').click();
    await phone.button('Keep editing').click();
    await phone.page.getByRole('dialog').waitFor({state: 'detached'});
    assert.equal(
      await phone.field('Link or description').inputValue(),
      'Maison de 118 m²',
    );

    await phone.button('Back').click();
    await phone.button('Leave').click();
    await phone.field('Search the map').waitFor();
  });

  it('goes back from the form to the candidates that led to it', async () => {
    const phone = await share((await sample('candidates')).listing);
    await phone.button('Not there? Add details').click();
    await phone.button('Back').click();
    await phone.text(/^\d+ possible plots$/).waitFor();
    await phone.button('Back').click();
    await phone.field('Search the map').waitFor();
  });

  it('says when nothing matches, and offers manual search', async () => {
    const phone = await share((await sample('unknown')).listing);
    await phone.text(UNMATCHED).waitFor();
    await phone.text(/No public record in this town fits/).waitFor();
    await phone.button('Search manually').last().click();
    await eventually(async () =>
      assert.equal(
        await phone.field('Search the map').inputValue(),
        preview.stack.tour.townName,
      ),
    );
  });

  it('retries after a failure, and waits by itself while the town loads', async () => {
    const {listing, cadastralRef} = await sample('certificate');
    const phone = await preview.openPhone();
    const refusals = ['source_unavailable', 'still_loading'];
    await phone.page.route('**/share/resolve', async route => {
      const code = refusals.shift();
      if (code) {
        return route.fulfill({status: 503, json: {error: {code, message: ''}}});
      }
      await phone.text(/Loading this town’s records/).waitFor();
      return route.continue();
    });
    await share(listing, phone);
    await phone.text(/A public source is not answering/).waitFor();
    await phone.button('Retry').click();
    await sheetOf(phone, cadastralRef);
  });
});
