import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {describe, test} from 'node:test';
import {CREDITS} from '@lopin/domain/credits';
import {fillSignIn, returnToApp, signInOnPhone} from '../support/account';
import {newUser} from '../support/accountServer';
import {previewForSuite, type Phone} from '../support/browser';
import {section} from '../support/plotSheet';
import {eventually} from '../support/stack';

const PLOT_ROW = /m² · /;

const requestsTo = ({page}: Phone, path: string) => {
  const seen: {body: unknown; token?: string}[] = [];
  page.on('request', request => {
    if (request.url().endsWith(path)) {
      seen.push({
        body: request.postDataJSON(),
        token: request.headers().authorization,
      });
    }
  });
  return seen;
};

const storedOn = ({page}: Phone) =>
  page.evaluate<string>('JSON.stringify(localStorage)');

const swipeLeft = async ({page, button}: Phone, row: RegExp) => {
  const {x, y, width} = (await button(row).boundingBox())!;
  await page.mouse.move(x + width - 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width - 210, y + 20, {steps: 10});
  await page.mouse.up();
};

describe('accounts and saved items', () => {
  const preview = previewForSuite({preload: []});
  const refOf = (stop: string) => preview.stack.stop(stop).cadastralRef;
  const openHouse = async (phone: Phone) => {
    await phone.openLink(`lopin://plot/${refOf('house')}`);
    await section(phone, 'Identity').getByText(refOf('house')).waitFor();
  };
  /** On Saved, signed in to an account that saved these plots from another phone. */
  const phoneWithSaved = async (...stops: string[]) => {
    const user = await newUser(preview.stack);
    for (const stop of stops) {
      await user.call('POST', '/saved/plots', {
        plotRef: refOf(stop),
        note: `The ${stop}`,
      });
    }
    const phone = await preview.openPhone();
    await signInOnPhone(phone, preview.stack, {email: user.email});
    await phone.tab('Saved').click();
    await phone
      .button(PLOT_ROW)
      .nth(stops.length - 1)
      .waitFor();
    return {phone, user};
  };

  test('acceptance check 1: Empty app', async () => {
    const phone = await preview.openPhone({isFreshInstall: true});
    await phone.button('Open the map').click();
    await phone.tab('Saved').click();
    await phone.text('No saved plot yet').waitFor();
    await phone.text('Save a plot from its sheet').waitFor();
  });

  test('acceptance check 11: Consent default', async () => {
    const phone = await preview.openPhone({isFreshInstall: true});
    const events = requestsTo(phone, '/events');
    await phone.button('Open the map').click();
    await openHouse(phone);
    await phone.button('Back').click();
    await phone.tab('Settings').click();
    await phone.button(/Free plan/).click();
    await phone.button('Close').click();
    assert.equal(await phone.page.getByRole('switch').isChecked(), false);
    assert.deepEqual(events, []);
  });

  test('acceptance check 12: Account deletion', async () => {
    const {phone, user} = await phoneWithSaved('house', 'field');
    await phone.tab('Settings').click();
    await phone.button('Delete account').click();
    await phone.button('Delete for good').click();
    await phone.text('You are browsing as a guest').waitFor();

    await signInOnPhone(phone, preview.stack, {email: user.email});
    await phone.tab('Saved').click();
    await phone.text('No saved plot yet').waitFor();
  });

  test('with consent, events leave with a name alone, and the account keeps the record', async () => {
    const user = await newUser(preview.stack);
    const consentBecomes = (analytics: boolean) =>
      eventually(async () =>
        assert.equal((await user.read('/me')).consent.analytics, analytics),
      );
    const phone = await preview.openPhone({isFreshInstall: true});
    const events = requestsTo(phone, '/events');
    await phone.page.getByRole('switch').click();
    await phone.button('Sign in').click();
    await fillSignIn(phone, preview.stack, user.email);
    await phone.button('Open the map').click();
    await openHouse(phone);
    await eventually(() =>
      assert.deepEqual(events, [
        {body: {name: 'sheet_opened'}, token: undefined},
      ]),
    );
    await consentBecomes(true);

    await phone.button('Back').click();
    await phone.tab('Settings').click();
    await phone.page.getByRole('switch').click();
    await consentBecomes(false);
  });

  test('a guest’s save goes on after signing in', async () => {
    const phone = await preview.openPhone();
    await openHouse(phone);
    await phone.button('Save').click();
    await phone.button('Continue with email').click();
    const email = await fillSignIn(phone, preview.stack);
    await phone.button('Saved').waitFor();
    const {items} = await (
      await newUser(preview.stack, email)
    ).read('/saved/plots');
    assert.deepEqual(
      items.map((item: any) => item.plotRef),
      [refOf('house')],
    );
  });

  test('a swipe deletes a plot, and Undo brings it back with its note', async () => {
    const {phone, user} = await phoneWithSaved('house');
    await swipeLeft(phone, PLOT_ROW);
    await phone.text('No saved plot yet').waitFor();
    await eventually(async () =>
      assert.deepEqual(await user.read('/saved/plots'), {items: []}),
    );
    await phone.button('Undo').click();
    await phone.button('Edit the note: The house').waitFor();
  });

  test('a deletion that fails says so, and the row still opens', async () => {
    const {phone} = await phoneWithSaved('house');
    await phone.page.route('**/saved/plots/*', route => route.abort());
    await swipeLeft(phone, PLOT_ROW);
    await phone.text('Lopin cannot be reached').waitFor();
    // Taps count again once the row has sprung back.
    await eventually(async () => {
      await phone.button(PLOT_ROW).click();
      await section(phone, 'Identity').waitFor({timeout: 1000});
    });
  });

  test('a typed note is not lost to a failure, a stray tap or a deletion elsewhere', async () => {
    const {phone, user} = await phoneWithSaved('house');
    await phone.page.route('**/saved/plots', route =>
      route.request().method() === 'GET' ? route.continue() : route.abort(),
    );
    await phone.button(/Edit the note/).click();
    await phone.field('Note').fill('Visit on Saturday');
    await phone.button('Save the note').click();
    await phone.text('Lopin cannot be reached').waitFor();
    await phone.page.unrouteAll();
    const [{id}] = (await user.read('/saved/plots')).items;
    await user.call('DELETE', `/saved/plots/${id}`);
    await eventually(async () => {
      await returnToApp(phone);
      await phone.text('No saved plot yet').waitFor({timeout: 1000});
    });
    await phone.button('Close').click();
    await phone.text('Keep your changes?').waitFor();
    await phone.button('Save the note').click();
    await phone.button('Edit the note: Visit on Saturday').waitFor();
    assert.equal(
      (await user.read('/saved/plots')).items[0].note,
      'Visit on Saturday',
    );
  });

  test('a saved search is renamed, swiped away and brought back', async () => {
    const {phone, user} = await phoneWithSaved('house');
    const communeCodes = [preview.stack.tour.municipalities[0]!.code];
    await user.call('POST', '/saved/searches', {
      name: 'Home',
      areaMode: 'municipalities',
      communeCodes,
    });
    await phone.tab('Map').click();
    await phone.tab('Saved').click();
    await phone.radio('Searches').click();
    await phone.button('Edit Home').click();
    await phone.field('Name').fill('Gardens');
    await phone.button('Rename').click();
    await phone.field('Name').waitFor({state: 'detached'});
    await swipeLeft(phone, /^Gardens/);
    await phone.text('No saved search yet').waitFor();
    await phone.button('Undo').click();
    await phone.button(/^Gardens/).waitFor();
  });

  test('offline and after a restart, saved plots show but cannot be changed', async () => {
    const {phone} = await phoneWithSaved('house');
    await phone.page.evaluate(
      `sessionStorage['preview/phone'] = '{"isOnline":false}'`,
    );
    await phone.page.reload();
    await phone.tab('Saved').click();
    await phone
      .text('You are offline, so saved items cannot be changed.')
      .waitFor();
    await phone.button('Edit the note: The house').click();
    assert.equal(await phone.button('Save the note').isDisabled(), true);
  });

  test('an expired token is renewed in silence, and a refused one leads to sign-in', async () => {
    const {phone, user} = await phoneWithSaved('house');
    const refreshes = requestsTo(phone, '/auth/refresh');
    await phone.skipMinutes(20);
    await user.call('POST', '/saved/plots', {
      plotRef: refOf('field'),
      note: 'Later',
    });
    await phone.tab('Map').click();
    await phone.tab('Saved').click();
    await phone.button('Edit the note: Later').waitFor();
    assert.equal(refreshes.length, 1);

    await user.call('DELETE', '/me');
    await returnToApp(phone);
    await phone.text('Your session has ended').waitFor();
    await phone.button('Close').click();
    await phone.text('No saved plot yet').waitFor();
  });

  test('the export is a file, and signing out leaves nothing of the user', async () => {
    const {phone, user} = await phoneWithSaved('house');
    const traces = [user.email, user.id, refOf('house'), 'refreshToken'];
    const tracesLeft = async () => {
      const stored = await storedOn(phone);
      return traces.filter(trace => stored.includes(trace));
    };
    await phone.tab('Settings').click();
    const download = phone.page.waitForEvent('download');
    await phone.button('Export my data').click();
    const data = JSON.parse(
      readFileSync(await (await download).path(), 'utf8'),
    );
    assert.equal(data.savedPlots[0].note, 'The house');

    assert.deepEqual(await tracesLeft(), traces);
    await phone.page.route('**/saved/plots', () => {});
    const asked = phone.page.waitForRequest('**/saved/plots');
    await returnToApp(phone);
    const inFlight = await asked;
    await phone.button('Sign out').click();
    await eventually(() =>
      assert.ok(inFlight.failure(), 'a late answer is dropped'),
    );
    await eventually(async () => assert.deepEqual(await tracesLeft(), []));
  });

  test('tokens that outlive a reinstall sign nobody in', async () => {
    const phone = await preview.openPhone();
    await signInOnPhone(phone, preview.stack);
    await phone.page.evaluate(`Object.keys(localStorage)
      .filter(key => key.includes('/plain/'))
      .forEach(key => localStorage.removeItem(key))`);
    assert.match(await storedOn(phone), /refreshToken/);
    await phone.page.reload();
    await phone.button('Sign in').waitFor();
    assert.doesNotMatch(await storedOn(phone), /refreshToken/);
  });

  test('the chosen language outlives a restart, and every source is credited', async () => {
    const phone = await preview.openPhone();
    await phone.tab('Settings').click();
    await phone.button(/Language/).click();
    await phone.radio('Français').click();
    await phone.page.reload();
    await phone.tab('Réglages').click();
    await phone.button('Mentions légales et crédits').click();
    await phone.text('Lopin n’est pas affilié à l’État').waitFor();
    for (const link of await phone.page.getByRole('link').all()) {
      await link.click();
    }
    assert.deepEqual(
      await phone.openedUrls(),
      Object.values(CREDITS).flatMap(({url, licenceUrl}) => [url, licenceUrl]),
    );
  });
});
