import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {buyPass, fillSignIn, signInOnPhone} from '../support/account';
import {previewForSuite, type Phone, type Preview} from '../support/browser';
import {box, refOf, writeDataFolder} from '../support/dataFolder';
import {eventually} from '../support/stack';

const rows = (phone: Phone) =>
  phone.page.getByTestId('results').getByTestId('result');
const heading = (phone: Phone, name: string | RegExp) =>
  phone.page.getByRole('heading', {name, exact: true});
const check = (phone: Phone, name: string) =>
  phone.page.getByRole('checkbox', {name}).click();

const openSearch = async (
  {openPhone, stack}: Preview,
  passMinutes?: number,
) => {
  const phone = await openPhone();
  if (passMinutes) {
    await signInOnPhone(phone, stack, {passMinutes});
  }
  await phone.tab('Search').click();
  return phone;
};

const pickMunicipality = async (phone: Phone, name: string, detail = '') => {
  await phone.field('Add a municipality').fill(name);
  await phone.button(new RegExp(`^${name} ${detail}`)).click();
};

/** Runs the search and gives its final count. */
const run = async (phone: Phone) => {
  await phone.button('Search plots').click();
  return parseInt(await heading(phone, /^\d+ results?$/).innerText(), 10);
};

/** The list draws only what is near the screen, so it is read while scrolling to its end. */
const readAllRows = async (phone: Phone, count: number) => {
  const texts = new Set<string>();
  await eventually(async () => {
    (await rows(phone).allTextContents()).forEach(text => texts.add(text));
    await rows(phone)
      .last()
      .evaluate(row => row.scrollIntoView());
    assert.ok(texts.size >= count, `${texts.size} rows so far`);
  }, 120_000);
  (await rows(phone).allTextContents()).forEach(text => texts.add(text));
  return [...texts];
};

describe('a search that matches 520 plots', () => {
  const plots = Array.from({length: 520}, (_, index) => ({
    outline: box((index % 26) * 20, Math.floor(index / 26) * 20, 20),
  }));
  const preview = previewForSuite({
    dataDir: writeDataFolder([{name: 'Millechamps', plots}]),
    preload: [],
  });

  test('acceptance check 7: Search count accuracy', async () => {
    const phone = await openSearch(preview, 60);
    await pickMunicipality(phone, 'Millechamps');
    assert.equal(await run(phone), 500);
    await phone.text('More plots match. These are the first 500.').waitFor();
    assert.deepEqual(
      (await readAllRows(phone, 500)).map(
        text => text.match(/\d{9}A\d{4}/)![0],
      ),
      Array.from({length: 500}, (_, index) => refOf(index + 1)),
    );
  });

  test('a row opens its sheet, and going back keeps the place in the list', async () => {
    const phone = await openSearch(preview);
    await pickMunicipality(phone, 'Millechamps');
    await readAllRows(phone, await run(phone));
    const row = rows(phone).filter({hasText: refOf(48)});
    await row.hover();
    const before = await row.boundingBox();
    // In the wake of a scroll, whose end is reported once the sheet covers the list.
    await row.evaluate(async (card: HTMLElement) => {
      const list = card.closest('[data-testid=results]')!;
      list.dispatchEvent(new Event('scroll'));
      card.click();
      await new Promise(resolve => setTimeout(resolve, 200));
    });
    await phone.page
      .getByRole('region', {name: 'Identity'})
      .getByText(refOf(48))
      .waitFor();
    await phone.button('Back').click();
    await eventually(
      async () => assert.deepEqual(await row.boundingBox(), before),
      10_000,
    );
  });

  test('without road data a zone says so, and leads back to the form', async () => {
    const phone = await openSearch(preview, 60);
    await phone.radio('Distance').click();
    await phone.button('Choose an address or a point').click();
    await phone.map().click();
    await phone.button('Start from here').click();
    await phone.button('Search plots').click();
    await phone.text('Travel zones are unavailable').waitFor();
    await phone.button('Change the search').click();
    await phone.button('Point on the map').waitFor();
  });
});

describe('searching the sample town', () => {
  const preview = previewForSuite({preload: ['roads']});
  const nameOf = (rank: number) => preview.stack.tour.municipalities[rank].name;

  test('acceptance check 4: Free plan search limits', async () => {
    const phone = await openSearch(preview);
    await phone.radio('Travel time Locked: needs Pro').waitFor();
    await phone.radio('Distance Locked: needs Pro').waitFor();
    await phone.field('Area from').fill('1 200');
    await pickMunicipality(phone, nameOf(0));
    await pickMunicipality(phone, nameOf(1));
    await heading(phone, 'Lopin Pro').waitFor();

    await buyPass(phone);
    await fillSignIn(phone, preview.stack);
    await phone.radio('Travel time').waitFor();
    await phone.button(`Remove ${nameOf(0)}`).waitFor();
    assert.equal(await phone.field('Area from').inputValue(), '1 200');
    await phone.button(`Remove ${nameOf(1)}`).waitFor();
  });

  test('acceptance check 8: Unresolved refs', async () => {
    const {addresses} = (
      await preview.stack.post('/dev/unresolved', {count: 3, times: 2})
    ).body;
    const phone = await openSearch(preview);
    await pickMunicipality(phone, nameOf(0));
    await phone.radio('House').click();
    const count = await run(phone);
    const listed = await readAllRows(phone, count);
    const unresolved = listed.filter(text => text.includes('Unresolved'));
    assert.equal(listed.length, count);
    assert.equal(unresolved.length, 3);
    unresolved.forEach((text, index) =>
      assert.ok(text.includes(addresses[index]), text),
    );
  });

  test('faults show beside their fields, and an empty search says what to do', async () => {
    const phone = await openSearch(preview);
    await phone.field('Area from').fill('9 000 000 m²');
    await phone.field('Area up to').fill('1200,5');
    await phone.button('Search plots').click();
    await phone
      .text('Type a municipality, then pick it from the list.')
      .waitFor();
    await phone.text('The minimum is above the maximum.').waitFor();

    await phone.field('Area up to').fill('');
    await pickMunicipality(phone, nameOf(0));
    assert.equal(await run(phone), 0);
    await phone.text('No plot matches; widen filters').waitFor();
  });

  test('rows so far show with the progress, and a municipality that fails is named', async () => {
    const {faults, tour} = preview.stack;
    faults.add({
      source: 'certificates',
      kind: 'slow',
      matching: tour.municipalities[2].code,
      delayMs: 60_000,
    });
    faults.add({
      source: 'certificates',
      kind: 'html',
      matching: tour.municipalities[3].code,
    });
    const phone = await openSearch(preview, 60);
    for (const rank of [0, 2, 3]) {
      await pickMunicipality(phone, nameOf(rank));
    }
    await check(phone, 'Energy class G');
    const counted = run(phone);
    await heading(phone, /results so far$/).waitFor();
    await phone.text(/Still searching: \d of 3 municipalities ready/).waitFor();
    await phone
      .text(`Not searched, because their data did not load: ${nameOf(3)}.`)
      .waitFor();
    faults.clear();
    assert.ok((await counted) > 0);
  });

  test('a walk is mapped, exported and saved, and locks when the pass ends', async () => {
    const phone = await openSearch(preview, 10);
    await phone.radio('Travel time').click();
    await phone.button('Choose an address or a point').click();
    await phone.button('Use my position').click();
    await phone.button('Start from here').click();
    await phone.radio('Walk').click();
    await check(phone, 'Energy class F');
    await check(phone, 'Energy class G');
    const count = await run(phone);

    await phone.radio('Map').click();
    await phone.page
      .getByRole('link', {name: '© OpenStreetMap contributors'})
      .waitFor();
    const {zoom} = await phone.viewport();
    await phone
      .button(/results here$/)
      .first()
      .click();
    await eventually(async () =>
      assert.ok((await phone.viewport()).zoom > zoom),
    );

    const csv = String(
      (await phone.fileFrom(phone.button('Export as CSV').click())).bytes,
    );
    assert.equal(csv.trim().split('\r\n').length, 1 + count);

    await phone.button('Save this search').click();
    await phone.field('Name').fill('  ');
    await phone.text('Give it a name of 1 to 60 characters.').waitFor();
    await phone.field('Name').fill('Near the office');
    await phone.button('Save').click();
    await phone.button('Back').click();
    await phone.tab('Saved').click();
    await phone.radio('Searches').click();
    const saved = phone.button(/^Near the office 15.min on foot Energy F to G/);
    await saved.click();
    await heading(phone, `${count} results`).waitFor();

    await phone.skipMinutes(11);
    await phone.text('This search needs Pro').waitFor();
    await phone.button('Back').click();
    await saved.click();
    await buyPass(phone);
    await heading(phone, `${count} results`).waitFor();
  });

  test('what led to the paywall goes on after paying, also when frames are late', async () => {
    const phone = await preview.openPhone();
    await signInOnPhone(phone, preview.stack);
    await phone.page.addInitScript(`
      window.requestAnimationFrame = draw => setTimeout(() => draw(performance.now()), 500);
      window.cancelAnimationFrame = id => clearTimeout(id);
    `);
    await phone.page.reload();
    await phone.tab('Search').click();
    await phone.radio('Travel time Locked: needs Pro').click();
    await buyPass(phone);
    await phone.button('Choose an address or a point').waitFor();
  });

  test('offline, the search is disabled and says why', async () => {
    const phone = await openSearch(preview);
    await phone.page.context().setOffline(true);
    await phone.text('Search needs a connection.').waitFor();
    assert.equal(await phone.button('Search plots').isDisabled(), true);
  });
});
