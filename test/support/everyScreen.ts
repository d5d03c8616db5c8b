import assert from 'node:assert/strict';
import type {Route} from 'playwright-core';
import {createI18n} from '../../app/i18n/createI18n';
import {buyPass, fillSignIn, newEmail} from './account';
import type {Phone, Preview} from './browser';
import {openSheet} from './plotSheet';
import {eventually} from './stack';

type Look = (name: string, phone: Phone) => Promise<void>;
type Options = Parameters<Preview['openPhone']>[0];

/** From a fresh install to a pass holder offline, stopping at every screen and sheet. */
export const walkEveryScreen = async (
  {stack, openPhone, sampleListing}: Preview,
  options: Options,
  look: Look,
) => {
  const phone = await openPhone({
    ...options,
    isFreshInstall: true,
    imagery: 'none',
    allowsLocation: false,
  });
  const {page} = phone;
  const t: any = createI18n(options?.language ?? 'en').t;
  const press = (key: string, values?: object) =>
    phone.button(t(key, values)).last().click();
  const choose = (key: string) => phone.radio(t(key)).click();
  const openTab = (name: string) => phone.tab(t(`tabs.${name}`)).click();
  const row = (start: string) => phone.button(new RegExp(`^${start}`)).first();
  const back = () => press('back');
  const stop = async (name: string, sign: {waitFor: () => Promise<void>}) => {
    await sign.waitFor();
    await look(name, phone);
  };
  const saying = (key: string) => phone.text(t(key)).first();
  const sheet = async (name: string) => {
    await phone.sheetIsUp();
    await look(name, phone);
  };
  const leaveSheet = async (key = 'close') => {
    await press(key);
    await page.getByRole('dialog').waitFor({state: 'detached'});
  };
  const share = async (id: string) =>
    phone.share((await sampleListing(id)).listing);
  /** Leaves a request unanswered during these steps, then fails it. */
  const whileHeld = async (path: string, steps: () => Promise<void>) => {
    const held: Route[] = [];
    await page.route(`**/api${path}`, route => held.push(route));
    await steps();
    await eventually(() => assert.ok(held[0]));
    await held[0].abort();
    await page.unrouteAll();
  };
  const house = stack.stop('house');
  const town = stack.tour.townName;
  const results = page.getByTestId('result').first();

  await stop('onboarding', saying('onboarding:title'));
  await press('openMap');
  await stop('map', saying('map:status.tooFar'));
  await press('map:layers.title');
  for (const layer of ['energy', 'risks', 'planning']) {
    await page.getByRole('switch', {name: t(`map:layers.${layer}`)}).click();
  }
  await sheet('layers');
  await leaveSheet();
  await phone.field(t('map:search.label')).click();
  await stop('search bar', saying('listing:title'));
  await page.keyboard.insertText(house.address!.slice(0, 10));
  await stop('suggestions', row(house.address!.slice(0, 6)));
  await press('clear');
  await openTab('Saved');
  await stop('nothing saved', saying('saved:plots.emptyTitle'));
  await openTab('Settings');
  await stop('guest settings', saying('settings:guest'));
  await row(t('settings:language.title')).click();
  await sheet('language');
  await leaveSheet();
  for (const name of ['credits', 'privacy', 'terms']) {
    await press(`legal:${name}.title`);
    await stop(name, saying(`legal:${name}.sections.0.title`));
    await back();
  }

  await whileHeld('/share/resolve', async () => {
    await share('candidates');
    await stop('locating', saying('listing:comparing'));
  });
  await stop('failed listing', saying('listing:unmatched'));
  await press('retry');
  await stop('candidates', saying('listing:candidates.message'));
  await press('listing:candidates.refine');
  await phone.field(t('listing:form.certificateDate')).fill('31/02');
  await press('listing:form.submit');
  await stop('listing figures', saying('listing:faults.notADate'));
  await press('listing:manualSearch');
  await sheet('leave the form');
  await leaveSheet();
  await back();
  await saying('listing:candidates.message').waitFor();
  await back();
  await share('refused');
  await stop('unmatched listing', saying('listing:unmatched'));
  await back();

  await openTab('Search');
  await press('search:run');
  await stop('search', saying('search:faults.noMunicipality'));
  await phone.field(t('search:where.add')).fill(town);
  await row(town).click();
  await whileHeld('/search', async () => {
    await press('search:run');
    await stop('searching', page.getByRole('progressbar'));
  });
  await stop('failed search', saying('search:results.failed'));
  await press('retry');
  await stop('free results', results);
  await back();

  await openSheet(phone, house.cadastralRef);
  await press('sheet:actions.streetView');
  await stop('free sheet', saying('sheet:noImagery'));
  await press('close');
  await press('sheet:actions.save');
  await sheet('sign-in prompt');
  await leaveSheet('account:prompt.accept');
  await stop('sign-in', saying('account:howItWorks'));
  await phone.field(t('account:email')).fill(newEmail());
  await press('account:sendCode');
  await stop('code', saying('account:checkMail'));
  await press('account:changeAddress');
  await fillSignIn(phone, stack);
  await press('saved:note.add');
  await phone.field(t('saved:note.label')).fill('312 000 €');
  await sheet('note');
  await leaveSheet('saved:note.save');
  await press('sheet:actions.pdf');
  await stop('paywall', saying('paywall:offers.pass_24h.detail'));
  await buyPass(phone);
  await saying('paywall:farewells.unlocked').waitFor();
  await back();
  for (const id of ['block', 'field', 'riverside', 'airfield', 'split']) {
    await openSheet(phone, stack.stop(id).cadastralRef);
    await look(`${id} sheet`, phone);
    await back();
  }

  stack.faults.add({source: 'noise', kind: 'html'});
  await openSheet(phone, stack.stop('rnu').cadastralRef);
  await saying('sheet:retrySource').scrollIntoViewIfNeeded();
  await look('failed source', phone);
  await back();

  await choose('search:where.isochrone');
  await press('search:origin.choose');
  await press('search:origin.locate');
  await stop('starting point', saying('search:origin.denied'));
  await phone.field(t('search:origin.field')).fill(house.address!);
  await row(house.address!).click();
  await press('search:origin.confirm');
  await choose('search:dwellings.house');
  await stop('travel time', row(house.address!));
  await press('search:run');
  await stop('results', results);
  await press('search:sort.label', {order: t('search:sort.distance')});
  await sheet('sort');
  await leaveSheet();
  await choose('search:results.map');
  await stop('result map', phone.map());
  await press('search:save.title');
  await phone.field(t('saved:searches.name')).fill(town);
  await sheet('save search');
  await leaveSheet('search:save.confirm');
  await back();
  await choose('search:all');
  await phone.field(t('search:plot.areaMin')).fill('9000000');
  await press('search:run');
  await stop('no results', saying('search:results.empty'));
  await back();

  await openTab('Saved');
  await stop('saved plots', saying('saved:swipeHint'));
  await choose('saved:searches.tab');
  await stop('saved searches', row(town));
  await press('saved:searches.edit', {name: town});
  await sheet('rename search');
  await leaveSheet();
  await choose('saved:recent.tab');
  await stop('recent', phone.button(/m²/).first());
  await openTab('Settings');
  await stop('settings', saying('settings:plan.active'));
  await press('settings:deleteAccount');
  await sheet('delete account');
  await leaveSheet();

  await openTab('Search');
  await press('search:run');
  await saying('search:results.empty').waitFor();
  await phone.skipMinutes(25 * 60);
  await stop('locked search', saying('search:results.locked'));
  await back();

  await phone.setOnline(false);
  await stop('offline search', saying('search:offline'));
  await openSheet(phone, house.cadastralRef);
  await stop('offline sheet', saying('sheet:needsConnection'));
  await phone.openLink(`lopin://plot/${house.cadastralRef.slice(0, -4)}0001`);
  await stop('sheet not stored', saying('sheet:notOpened'));
};
