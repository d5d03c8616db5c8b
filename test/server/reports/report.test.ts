import assert from 'node:assert/strict';
import {execFileSync, spawnSync} from 'node:child_process';
import {after, afterEach, before, describe, it} from 'node:test';
import {FORMATS} from '@lopin/domain/format';
import type {Sheet} from '@lopin/domain/sheet';
import {startTestStack, type TestStack} from '../../support/stack';

const needsPoppler = {
  skip:
    !!spawnSync('pdftotext', ['-v']).error &&
    'pdftotext (poppler-utils) is not installed',
};

const pagesOf = (pdf: Buffer) =>
  execFileSync('pdftotext', ['-raw', '-', '-'], {input: pdf, encoding: 'utf8'})
    .split('\f')
    .slice(0, -1)
    .map(page => page.replace(/\s+/g, ' '));

describe('POST /reports/{ref}', () => {
  let stack: TestStack;
  let token: string;
  before(async () => {
    stack = await startTestStack();
    token = (await stack.signInWithPass('pro@example.com')).accessToken;
  });
  afterEach(() => stack.faults.clear());
  after(() => stack.close());

  const pathOf = (stop: string) => `/reports/${stack.stop(stop).cadastralRef}`;
  const read = async (stop: string) =>
    pagesOf((await stack.post(pathOf(stop), {language: 'en'}, token)).body);

  it('refuses guests and free users, and asks no source for them', async () => {
    const free = await stack.signIn('free@example.com');
    for (const asker of [undefined, free.accessToken]) {
      const {status, body} = await stack.post(pathOf('house'), {}, asker);
      assert.deepEqual([status, body.error.code], [403, 'pro_required']);
    }
    assert.ok(!stack.faults.calls.some(({source}) => source === 'georisques'));
  });

  it('refuses an unknown language or plot', async () => {
    const german = await stack.post(pathOf('house'), {language: 'de'}, token);
    assert.deepEqual(
      [german.status, german.body.error.field],
      [400, 'language'],
    );
    const gone = await stack.post(
      `${pathOf('house').slice(0, -6)}ZZ9999`,
      {},
      token,
    );
    assert.deepEqual([gone.status, gone.body.error.code], [404, 'no_plot']);
  });

  it('answers a request with no body with a named PDF', async () => {
    const {headers, body} = await stack.post(pathOf('house'), undefined, token);
    assert.equal(headers.get('content-type'), 'application/pdf');
    assert.equal(
      headers.get('content-disposition'),
      `attachment; filename="Lopin-${stack.stop('house').cadastralRef}.pdf"`,
    );
    assert.equal(body.subarray(0, 5).toString(), '%PDF-');
  });

  it(
    'takes its language from the body, else the header, else French',
    needsPoppler,
    async () => {
      const cases = [
        [{language: 'fr'}, 'en-GB', /Rapport de parcelle/],
        [{}, 'en-GB,fr;q=0.8', /Plot report/],
        [{}, '*', /Rapport de parcelle/],
      ] as const;
      for (const [body, accepted, title] of cases) {
        const headers = {'accept-language': accepted};
        const answer = await stack.call('POST', pathOf('house'), {
          body,
          headers,
          token,
        });
        assert.match(pagesOf(answer.body)[0], title);
      }
    },
  );

  it(
    'opens on the summary, the plan and what the report does not replace',
    needsPoppler,
    async () => {
      const [first, second] = await read('house');
      assert.ok(first.includes(stack.stop('house').cadastralRef));
      assert.match(first, /Last sale €312,000/);
      assert.match(first, /Scale 1:\d+/);
      assert.match(
        first,
        /replaces neither the statutory risk statement .* nor a planning certificate/,
      );
      assert.match(second, /^Identity/);
    },
  );

  it(
    'gives every section in order with its source, link and date, on numbered pages',
    needsPoppler,
    async () => {
      const {body: pdf} = await stack.post(
        pathOf('house'),
        {language: 'en'},
        token,
      );
      const pages = pagesOf(pdf);
      const sheet: Sheet = (
        await stack.get(
          `/plots/${stack.stop('house').cadastralRef}/sheet`,
          token,
        )
      ).body;
      const squeezed = (text: string) => text.replace(/\s/g, '');
      let rest = squeezed(pages.join(''));
      for (const {source} of Object.values(sheet.sections)) {
        assert.ok(
          pdf.includes(`/URI (${source.url})`),
          `${source.url} is not linked`,
        );
        for (const part of [
          source.name,
          FORMATS.en.date(source.date!),
          new URL(source.url).origin,
        ]) {
          const index = rest.indexOf(squeezed(part));
          assert.ok(index >= 0, `${part} is missing`);
          rest = rest.slice(index + 1);
        }
      }
      pages.forEach((page, index) =>
        assert.ok(page.includes(`Page ${index + 1} of ${pages.length}`)),
      );
      assert.match(pages.join(), /196 kWh\/m²\/year.*Seismic zone/);
      assert.doesNotMatch(pages.join(), /248,000|undefined|null|NaN/);
    },
  );

  it('accounts for all 200 certificates of a block', needsPoppler, async () => {
    const text = (await read('block')).join();
    const listed = text.match(/\b\d{4}[A-Z]\d{7}[A-Z]\b/g)!.length;
    assert.match(text, /200 current certificates/);
    assert.ok(text.includes(`${200 - listed} more are listed in the app`));
    assert.match(text, /40 flats.*?€4,800,000/);
  });

  it(
    'says that a source has nothing on a bare field',
    needsPoppler,
    async () => {
      assert.match(
        (await read('field')).join(),
        /ADEME, DPE .{0,120} No data from this source/,
      );
    },
  );

  it(
    'names an unavailable source on the first page, and finds nothing in its name',
    needsPoppler,
    async () => {
      stack.faults.add({source: 'noise', kind: 'html'});
      const pages = await read('airfield');
      assert.match(
        pages[0],
        /unavailable when this report was made Aircraft noise \(DGAC/,
      );
      assert.match(pages.join(), /Source unavailable/);
      assert.doesNotMatch(pages.join(), /No zone|Outside any noise zone/);
    },
  );
});
