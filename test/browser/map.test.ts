import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {shortRef} from '@lopin/domain/cadastralRef';
import {previewForSuite, type Phone} from '../support/browser';
import {eventually} from '../support/stack';

const tileAddresses = (phone: Phone) =>
  phone
    .map()
    .locator('img[src*="/tiles/"]')
    .evaluateAll((images: HTMLImageElement[]) =>
      images.map(image => (image.naturalWidth > 0 ? image.src : 'not loaded')),
    );

const waitForTiles = (phone: Phone, ...layers: string[]) =>
  eventually(async () => {
    const shown = (await tileAddresses(phone)).map(url =>
      url.split('/').at(-4),
    );
    assert.deepEqual([...new Set(shown)], layers);
  });

describe('the map', () => {
  const preview = previewForSuite({preload: []});
  const search = (phone: Phone, text: string) =>
    phone.field('Search the map').fill(text);

  test('tiles appear by themselves once a slow registry has answered', async () => {
    preview.stack.faults.add({source: 'cadastre', kind: 'slow', delayMs: 1500});
    const phone = await preview.openPhone();
    await phone.text('Loading this area…').waitFor();
    await waitForTiles(phone, 'registry');
    await phone.text('Loading this area…').waitFor({state: 'hidden'});
  });

  test('without permission it shows France and says why', async () => {
    const phone = await preview.openPhone({allowsLocation: false});
    await phone.button('Location off').waitFor();
    await phone.text('Zoom in to see plots').waitFor();
    const {west, east} = (await phone.viewport()).bounds;
    assert.ok(west < -4.8 && east > 9.5, 'from Brittany to Corsica');
    assert.deepEqual(await tileAddresses(phone), []);
  });

  test('a tapped plot stays outlined behind its sheet', async () => {
    const phone = await preview.openPhone();
    await phone.tapMap(preview.stack.stop('house').point);
    await phone.button('Back').click();
    await phone.tab('Map').waitFor();
    assert.equal(await phone.map().locator('path[data-tone=plot]').count(), 1);
  });

  test('a tap on a road says that there is no plot there', async () => {
    const {lat, lon} = preview.stack.tour.home;
    const road = [];
    for (let step = 0; road.length < 4 && step < 150; step++) {
      const point = {lat: lat + step * 1e-5, lon};
      const {status} = await preview.stack.get(
        `/plots/at?lat=${point.lat}&lon=${lon}`,
      );
      road.push(...(status === 404 ? [point] : []));
    }
    const phone = await preview.openPhone();
    await phone.tapMap(road[2]);
    await phone.text('No plot here').waitFor();
  });

  test('an address lands on its plot', async () => {
    const {address, cadastralRef} = preview.stack.stop('riverside');
    const phone = await preview.openPhone();
    await search(phone, address!.toLowerCase());
    await phone.page.keyboard.press('Enter');
    await phone.text(cadastralRef).waitFor();
  });

  test('a reference as a deed writes it opens its sheet', async () => {
    const {cadastralRef} = preview.stack.stop('house');
    const [section, number] = shortRef(cadastralRef).split(' ');
    const phone = await preview.openPhone();
    await search(
      phone,
      `${preview.stack.tour.townName}, section ${section} n° ${number}`,
    );
    await phone.button(new RegExp(`${section} ${number}`)).click();
    await phone.button('Back').waitFor();
    await phone.text(cadastralRef).waitFor();
  });

  test('a municipality moves the map to its plots', async () => {
    const {name} = preview.stack.tour.municipalities[1];
    const phone = await preview.openPhone({allowsLocation: false});
    await search(phone, name);
    await phone
      .button(new RegExp(`^${name}`))
      .first()
      .click();
    await waitForTiles(phone, 'registry');
  });

  test('layers have a legend and a source, and the choice is remembered', async () => {
    const phone = await preview.openPhone();
    await phone.button('Map layers').click();
    for (const name of [
      'Energy certificates',
      'Risks',
      'Urban planning',
      'Land registry',
    ]) {
      await phone.page.getByRole('switch', {name}).click();
    }
    await phone.radio('Aerial').click();
    await phone.text('AU to be developed').waitFor();
    assert.equal(
      await phone.page.getByRole('link', {name: /^Source/}).count(),
      3,
    );

    await phone.page.reload();
    await waitForTiles(phone, 'risks', 'planning,energy');
    assert.match((await phone.map().getAttribute('class'))!, /aerial/);
  });

  test('panning renders no component', async () => {
    const phone = await preview.openPhone();
    await waitForTiles(phone, 'registry');
    await phone.page.addInitScript(`
      window.renders = 0;
      window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: () => window.renders++,
      };
    `);
    await phone.page.reload({waitUntil: 'networkidle'});
    const before = await phone.page.evaluate<number>('renders');
    const {bounds} = await phone.viewport();

    const stateAsked = phone.page.waitForResponse(/\/state\?/);
    await phone.page.mouse.move(200, 400);
    await phone.page.mouse.down();
    await phone.page.mouse.move(120, 330, {steps: 10});
    await phone.page.mouse.up();
    await (await stateAsked).finished();
    await waitForTiles(phone, 'registry');

    assert.ok(before > 0 && (await phone.viewport()).bounds.west > bounds.west);
    assert.equal(await phone.page.evaluate('renders'), before);
  });
});
