import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {after, afterEach, before} from 'node:test';
import type {Point} from '@lopin/domain/geo';
import type {Browser, Page} from 'playwright-core';
import type {SharedListing} from '../../app/services/device/Device';
import {launchChromium} from '../../dev/launchChromium';
import type {SampleListing} from '../../dev/listings/sample';
import {pixelOf} from '../../dev/pixelOf';
import type {PhoneEvent, PhoneState} from '../../dev/preview/remote';
import {serveBuiltPreview} from '../../dev/servePreview';
import {eventually, startTestStack, type TestStack} from './stack';

type PhoneOptions = Partial<PhoneState> & {
  language?: 'en' | 'fr';
  width?: number;
  height?: number;
  /** Starts on onboarding rather than on the map. */
  isFreshInstall?: boolean;
  /** A `lopin://` link that launches the app. */
  launchedBy?: string;
};

const drive = (page: Page, stack: TestStack) => {
  const map = () => page.locator('.map[data-viewport]:visible');
  const viewport = async () =>
    JSON.parse((await map().getAttribute('data-viewport'))!);
  const send = (event: PhoneEvent) =>
    page.evaluate(
      message => new BroadcastChannel('lopin-preview').postMessage(message),
      event,
    );
  const role =
    (name: Parameters<Page['getByRole']>[0]) => (label: string | RegExp) =>
      page.getByRole(name, {name: label, exact: true});

  return {
    page,
    map,
    viewport,
    send,
    button: role('button'),
    tab: role('tab'),
    radio: role('radio'),
    field: role('textbox'),
    /** Screens under the top one stay in the page, hidden. */
    text: (text: string | RegExp) =>
      page.getByText(text).filter({visible: true}),
    openLink: (url: string) =>
      send({type: 'incoming', incoming: {kind: 'link', url}}),
    share: (listing: SharedListing) =>
      send({type: 'incoming', incoming: {kind: 'share', listing}}),
    /** The side panel's airplane mode, which outlives a reload. */
    setOnline: async (isOnline: boolean) => {
      await page.evaluate(
        `sessionStorage['preview/phone'] = '{"isOnline":${isOnline}}'`,
      );
      await send({type: 'state'});
    },
    /** Waits until a bottom sheet has finished sliding up. */
    sheetIsUp: () => page.getByRole('dialog').getByRole('heading').hover(),
    /** The file that an action hands to the share sheet. */
    fileFrom: async (action: Promise<void>) => {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        action,
      ]);
      const bytes = readFileSync(await download.path());
      return {name: download.suggestedFilename(), bytes};
    },
    /** The addresses that the app asked the phone to open; none is really opened. */
    openedUrls: () => page.evaluate<string[]>('window.openedUrls'),
    tapMap: async (point: Point) => {
      const position = await eventually(async () => {
        const shown = await viewport();
        const {west, south, east, north} = shown.bounds;
        const {lat, lon} = point;
        assert.ok(
          shown.zoom > 10 &&
            lon > west &&
            lon < east &&
            lat > south &&
            lat < north,
          'the map does not show this point',
        );
        return pixelOf(point, shown);
      }, 20_000);
      await map().click({position});
    },
    /** Moves the server's clock and the phone's together. */
    skipMinutes: async (minutes: number) => {
      stack.clock.advance(minutes * 60_000);
      await send({type: 'clock', clockLeadMs: stack.clock.leadMs()});
    },
  };
};

export type Phone = ReturnType<typeof drive>;

/** The built preview in Chromium, over a real server. */
const startPreview = async (
  stackOptions?: Parameters<typeof startTestStack>[0],
) => {
  const stack = await startTestStack(stackOptions);
  const site = await serveBuiltPreview(
    stack.url,
    process.env.LOPIN_PREVIEW_DIR,
  );
  const browser: Browser = await launchChromium();
  const pageErrors: Error[] = [];

  const openPhone = async ({
    language = 'en',
    width = 390,
    height = 800,
    isFreshInstall,
    launchedBy,
    ...phoneState
  }: PhoneOptions = {}) => {
    const record = {analytics: false, decidedAt: stack.clock.now()};
    const consent = {
      name: `${stack.tour ? 'sample' : 'folder'}/plain/lopin/consent/`,
      value: JSON.stringify({version: 0, value: {record}}),
    };
    const context = await browser.newContext({
      viewport: {width, height},
      locale: language === 'fr' ? 'fr-FR' : 'en-GB',
      timezoneId: 'Europe/Paris',
      // A click can miss a control that is still sliding in.
      reducedMotion: 'reduce',
      permissions: ['clipboard-read', 'clipboard-write'],
      storageState: {
        cookies: [],
        origins: [
          {
            origin: new URL(site.url).origin,
            localStorage: isFreshInstall ? [] : [consent],
          },
        ],
      },
    });
    await context.addInitScript(`
      sessionStorage['preview/phone'] ??= '${JSON.stringify(phoneState)}';
      window.openedUrls = [];
      window.open = url => window.openedUrls.push(url);
    `);
    const page = await context.newPage();
    page.on('pageerror', error => pageErrors.push(error));
    await page.goto(
      site.url + (launchedBy ? `?open=${encodeURIComponent(launchedBy)}` : ''),
    );
    await page
      .locator('[role=button], [role=tab]')
      .first()
      .waitFor({state: 'attached'});
    return drive(page, stack);
  };

  return {
    stack,
    url: site.url,
    openPhone,
    sampleListing: async (id: string): Promise<SampleListing> => {
      const {body} = await stack.get('/dev/listings');
      return body.items.find((item: SampleListing) => item.id === id);
    },
    /** Closes every phone, and fails if one of them threw. */
    reset: async () => {
      await Promise.all(browser.contexts().map(context => context.close()));
      stack.faults.clear();
      assert.deepEqual(pageErrors.splice(0), []);
    },
    close: async () => {
      await browser.close();
      await site.close();
      await stack.close();
    },
  };
};

export type Preview = Awaited<ReturnType<typeof startPreview>>;

/** One preview for the enclosing suite. Its fields are set once the suite starts. */
export const previewForSuite = (
  ...options: Parameters<typeof startPreview>
) => {
  const preview = {} as Preview;
  before(async () => {
    Object.assign(preview, await startPreview(...options));
  });
  afterEach(() => preview.reset());
  after(() => preview.close());
  return preview;
};
