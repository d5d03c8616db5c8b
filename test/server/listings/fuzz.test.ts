import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {MAX_SHARE_BODY_BYTES} from '@lopin/domain/limits';
import {listingFactsSchema, type ListingRequest} from '@lopin/domain/listing';
import {readWrittenDay} from '@lopin/domain/listingDate';
import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {fr} from 'date-fns/locale/fr';
import fc from 'fast-check';
import {findListingLink} from '../../../server/listings/readLink';
import readTask from '../../../server/listings/readTask';
import {readText} from '../../../server/listings/text/readText';

fc.configureGlobal({seed: 6, numRuns: 300});

const PIECES =
  'DPE|GES|classe énergie|A|D|:|-|(|)|.|,|\n|\u202f|1|87,5|1 200|m²|kWh/m²/an|€|entre|et|à|usage standard|12/03/2025|mars|75018|Paris|rue|section|terrain|maison|\ufdfa|\ud800|https://|www.pap.fr/annonces/'.split(
    '|',
  );
const prose = fc
  .array(fc.oneof(fc.constantFrom(...PIECES), fc.string({unit: 'binary'})), {
    size: 'medium',
  })
  .map(pieces => pieces.join(' '));

/** Any JSON, under the keys that the readers look for. */
const {json} = fc.letrec(tie => ({
  json: fc.oneof(
    {maxDepth: 3},
    fc.jsonValue({maxDepth: 1}),
    prose,
    fc.array(tie('json'), {maxLength: 3}),
    fc.dictionary(
      fc.constantFrom(
        ...'@type @graph address geo latitude location attributes sections body name toString __proto__'.split(
          ' ',
        ),
      ),
      tie('json'),
    ),
  ),
}));

const pageAround = (data: unknown) => {
  const text = JSON.stringify;
  return `<script type="application/ld+json">${text([data, {'@type': 'House', address: data, offers: data, additionalProperty: data}])}</script>
    <script id="__NEXT_DATA__">${text({props: {pageProps: {ad: data}}})}</script>
    <script id="__NUXT_DATA__">${text(data)}</script>
    <script id="__UFRN_LIFECYCLE_SERVERREQUEST__">JSON.parse(${text(text({app_cldp: {data: {classified: data}}}))})</script>
    <div data-estate='${text(data)}'>`;
};

const givesValidFacts = (request: ListingRequest) => {
  const read = readTask(request);
  [...read.data, ...read.prose].forEach(clues =>
    listingFactsSchema.parse(clues),
  );
};

describe('the listing readers', () => {
  it('give only valid facts, from any text, link or page data', () => {
    fc.assert(
      fc.property(prose, json, (text, data) =>
        givesValidFacts({url: text, text, html: pageAround(data) + text}),
      ),
    );
  });

  it('read the same figures in any case and spacing', () => {
    const figuresOf = (text: string) => ({
      ...readText(text),
      towns: [],
      refs: [],
    });
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...PIECES), {size: 'medium'}),
        pieces =>
          assert.deepEqual(
            figuresOf(pieces.join('\u00a0 ').toUpperCase()),
            figuresOf(pieces.join(' ')),
          ),
      ),
    );
  });

  it('read back any day in any usual spelling', () => {
    fc.assert(
      fc.property(
        fc.date({
          min: new Date(2021, 0),
          max: new Date(2060, 0),
          noInvalidDate: true,
        }),
        fc.constantFrom(
          'dd/MM/yyyy',
          'd.M.yy',
          'ddMMyyyy',
          'yyyy-MM-dd',
          'd MMMM yyyy',
          'd MMM yyyy',
        ),
        fc.constantFrom(fr, enGB),
        (day, pattern, locale) =>
          readWrittenDay(format(day, pattern, {locale})) ===
          format(day, 'yyyy-MM-dd'),
      ),
    );
  });

  it('find no other host in a link that was tampered with', () => {
    const link = 'https://www.bienici.com/annonce/ag1';
    fc.assert(
      fc.property(
        fc.nat(link.length),
        fc.constantFrom(
          '@',
          '.',
          '\\',
          '#',
          ':1',
          '%2e',
          '。',
          'example.org',
          '.example.org',
          '@example.org',
        ),
        (at, piece) => {
          const found = findListingLink(
            link.slice(0, at) + piece + link.slice(at),
          );
          return (
            !found || /^https:\/\/(www\.)?bienici\.com$/.test(found.url.origin)
          );
        },
      ),
    );
  });

  // Reading that grew faster than the text would take hours on any of these.
  it('get through the largest body of repeated text or tags', () => {
    for (const piece of [
      '1',
      '1 ',
      ' ',
      'a.',
      'A ',
      'dpe ',
      '1 rue ',
      '1 m2',
      '\ufdfa',
      '<div>',
      '<b></i>',
      '<p>1',
      '<!--',
    ]) {
      const body = piece.repeat(
        MAX_SHARE_BODY_BYTES / Buffer.byteLength(piece),
      );
      givesValidFacts(piece.startsWith('<') ? {html: body} : {text: body});
    }
  });
});
