import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {buildSections} from '@lopin/domain/sectionState';
import {wordCertificate, wordEnergy} from '@lopin/domain/wording/energy';
import {wordGeohazards} from '@lopin/domain/wording/geohazard';
import {wordGlance} from '@lopin/domain/wording/glance';
import {wordArea, wordIdentity} from '@lopin/domain/wording/identity';
import {wordZones} from '@lopin/domain/wording/planning';
import {wordPlanningDetail} from '@lopin/domain/wording/planningDetail';
import {plotHeading} from '@lopin/domain/wording/plotHeading';
import {wordRisks} from '@lopin/domain/wording/risks';
import {wordSale, wordSales} from '@lopin/domain/wording/sales';
import {wordAbsence, wordSource} from '@lopin/domain/wording/section';
import {
  aCertificate,
  aGeohazardReport,
  aPlot,
  aSale,
  aSection,
  aSheet,
} from '../support/sheets';

/** Every word of a result, with plain spaces. */
const said = (words: unknown) => JSON.stringify(words).replace(/\s/g, ' ');

const risk = (code: string, level: string, scope = 'plot'): any => ({
  kind: 'natural',
  label: 'Libellé',
  code,
  level,
  scope,
});

describe('identity', () => {
  it('titles a plot by its address, or else by its reference', () => {
    assert.deepEqual(plotHeading({...aPlot(), street: '8 Rue Haute'}, 'en'), {
      title: '8 Rue Haute',
      subtitle: 'Valcérou · Plot\u00a0AB\u00a012',
    });
    assert.equal(plotHeading(aPlot(), 'fr').title, 'Parcelle AB 12');
  });

  it('writes an area as a deed does', () => {
    const inDeed = (areaM2: number) => wordArea(aPlot({areaM2}), 'fr').detail;
    assert.equal(inDeed(7), '0 ha 00 a 07 ca');
    assert.equal(inDeed(9999.6), '1 ha 00 a 00 ca');
    assert.equal(inDeed(1_230_405), '123 ha 04 a 05 ca');
  });

  it('names a measured area as such', () => {
    const words = said(wordIdentity(aPlot({areaIsMeasured: true}), 'en'));
    assert.match(words, /Measured area/);
    assert.doesNotMatch(words, /Registered area/);
  });

  it('tells buildings that are not published from no building', () => {
    const buildings = (buildingCount: number | null) =>
      wordIdentity(aPlot({buildingCount}), 'en').facts.find(
        ({label}) => label === 'Buildings',
      )?.value;
    assert.equal(buildings(null), 'Not published');
    assert.equal(buildings(0), 'None on the plan');
  });
});

describe('sales', () => {
  it('shows no zero for a missing price or area', () => {
    assert.deepEqual(wordSale(aSale({price: null, builtAreaM2: 0}), 'en'), {
      title: 'House',
      briefTitle: 'House',
      value: 'Price not published',
      lines: ['14 March 2025'],
    });
  });

  it('says all that a price paid for', () => {
    const block = aSale({
      propertyType: 'mixed',
      units: [
        {type: 'flat', count: 40},
        {type: 'business', count: 2},
      ],
      plotCount: 2,
    });
    const words = said(wordSale(block, 'fr'));
    assert.match(words, /40 appartements, 2 locaux d’activité/);
    assert.match(words, /porte sur 2 parcelles/);
  });

  it('prices farmland in cents, never at 0', () => {
    const priced = (landPricePerM2: number) =>
      said(wordSale(aSale({landPricePerM2}), 'fr').lines[1]);
    assert.equal(priced(0.45), '"0,45 €/m²"');
    assert.equal(priced(182.4), '"182 €/m²"');
  });

  it('says when the plot was sold under another reference', () => {
    const sale = aSale({formerPlotRef: '81901000AB0003'});
    assert.match(said(wordSale(sale, 'en')), /Sold as plot AB 3,/);
  });

  it('warns of a price far below those of its kind nearby', () => {
    const period = {from: '2022-01-07', to: '2026-06-30'};
    const notesOn = (changes: object) =>
      wordSales(
        {
          items: [aSale(changes)],
          period: null,
          isProvisional: false,
          neighbourhood: [
            {propertyType: 'flat', median: 10_000, period} as any,
          ],
        },
        'en',
      ).notes;
    assert.match(
      said(notesOn({propertyType: 'flat', pricePerM2: 40})),
      /far below/,
    );
    assert.deepEqual(notesOn({propertyType: 'flat', pricePerM2: 6000}), []);
    assert.deepEqual(notesOn({propertyType: 'business', pricePerM2: 900}), []);
  });

  it('does not pass off a provisional list as complete when it is empty', () => {
    const data = {
      items: [],
      period: null,
      isProvisional: true,
      neighbourhood: [],
    };
    assert.match(said(wordSales(data, 'en')), /may be missing/);
  });

  it('gives the reason where none are published', () => {
    const sales = {
      ...aSection('notCovered'),
      reason: 'salesNotPublished' as const,
    };
    assert.match(
      said(wordAbsence('sales', sales, 'en')),
      /No data from this source.*Alsace/,
    );
    assert.equal(
      wordGlance(aSheet({sales}).sections, 'en')[0].value,
      'Not published',
    );
  });
});

describe('energy', () => {
  it('counts each published class on its own ladder', () => {
    const items = [
      aCertificate(),
      aCertificate(),
      aCertificate({energyClass: 'F'}),
    ];
    assert.deepEqual(
      wordEnergy({items}, 'en').ladders.map(({steps}) =>
        steps.map(({count}) => count).join(''),
      ),
      ['0002010', '0300000'],
    );
  });

  it('notes the new electricity factor only on electric homes rated before 2027', () => {
    const isNoted = (changes: object) =>
      /rate better/.test(
        said(wordEnergy({items: [aCertificate(changes)]}, 'en')),
      );
    assert.ok(isNoted({heatingEnergy: 'electricity'}));
    assert.ok(!isNoted({heatingEnergy: 'electricity', issuedAt: '2027-01-01'}));
    assert.ok(!isNoted({heatingEnergy: 'gas'}));
  });

  it('flags an approximate match, in brief too', () => {
    const {lines, briefLines} = wordCertificate(
      aCertificate({linkMethod: 'nearest'}),
      'en',
    );
    assert.match(said(lines), /Approximate/);
    assert.match(said(briefLines), /Approximate/);
  });
});

describe('risks', () => {
  it('never lends the municipality’s grade to the plot', () => {
    const words = wordRisks(
      {
        items: [risk('radon', 'high', 'municipality')],
        isMunicipalityOnly: false,
      },
      'en',
    );
    assert.deepEqual(words.atPlot, []);
    assert.match(said(words.inMunicipality), /Radon/);
    assert.doesNotMatch(said(words), /High/);
  });

  it('tells a failed line from an unmapped one and from an empty one', () => {
    const report = aGeohazardReport({
      clayShrinkSwell: null,
      cavities: null,
      failed: ['cavities'],
    });
    const tags = Object.fromEntries(
      wordGeohazards(report, 'en').map(({title, tag}) => [title, tag.label]),
    );
    assert.equal(tags['Underground cavities'], 'Source unavailable');
    assert.equal(tags['Clay shrink-swell'], 'Not mapped');
    assert.equal(tags['Seveso sites'], 'None recorded');
    assert.equal(tags['Flood zone'], 'No mapped flood zone');
  });
});

describe('planning', () => {
  const zones = (...changes: object[]) =>
    wordZones(
      {
        items: changes.map(
          change =>
            ({zoneCode: 'ZnC', share: 1, zoneType: null, ...change}) as any,
        ),
      },
      'en',
    );
  const zone = (changes: object) => zones(changes)[0];

  it('shows shares that add up to the whole plot', () => {
    assert.deepEqual(
      zones({share: 0.605}, {share: 0.395}).map(({tag}) => tag.label),
      ['61% of the plot', '39% of the plot'],
    );
  });

  it('does not stretch a strip of zone over a plot that the plan leaves out', () => {
    const strip = {zoneCode: 'UA', zoneType: 'U', share: 0.05};
    assert.deepEqual(
      zones(strip).map(({title, tag}) => `${title}: ${tag.label}`),
      ['Zone UA · Urban: 5% of the plot', 'No published zone: 95% of the plot'],
    );
    const planning = aSection('ok', {items: [strip]});
    assert.equal(
      wordGlance(aSheet({planning}).sections, 'en')[2].value,
      'Not published',
    );
  });

  it('reads a carte communale by its sector type, never by its code', () => {
    assert.equal(
      zone({documentType: 'carte', sourceType: '03'}).title,
      'Zone ZnC · Not buildable',
    );
    assert.equal(
      zone({documentType: 'carte', sourceType: '99'}).title,
      'Zone ZnC',
    );
  });

  it('links to web addresses only', () => {
    assert.ok(zone({regulationUrl: 'https://example.com/a.pdf'}).link);
    assert.equal(zone({regulationUrl: 'file:///C:/plu.pdf'}).link, undefined);
  });

  it('explains known codes, keeps the plan’s words for others, and names a failed kind', () => {
    const items: any[] = [
      {kind: 'notice', code: '04', subCode: '01', label: 'DPUR'},
      {kind: 'easement', code: 'el7', label: 'Alignement'},
    ];
    const [prescriptions, easements, notices] = wordPlanningDetail(
      {items, failed: ['prescription']},
      'en',
    ).groups;
    assert.equal(prescriptions.caveat, 'Source unavailable');
    assert.equal(easements.entries[0].title, 'Alignement');
    assert.match(said(notices), /Reinforced urban pre-emption.*DPUR/);
  });
});

describe('the glance', () => {
  const risksChip = (items: object[], isMunicipalityOnly = false) =>
    wordGlance(
      aSheet({risks: aSection('ok', {items, isMunicipalityOnly})}).sections,
      'en',
    ).find(({section}) => section === 'risks')!;

  it('gives no finding for a section that is loading, failed or empty', () => {
    const states = {
      loading: 'Loading…',
      unavailable: 'Unavailable',
      empty: 'No data',
    };
    for (const [status, expected] of Object.entries(states)) {
      const chips = wordGlance(
        buildSections(() => aSection(status as any)),
        'en',
      );
      assert.deepEqual(
        chips.map(({value}) => value),
        Array(5).fill(expected),
      );
    }
  });

  it('keeps the doubts on a price and on a rating', () => {
    const [sale, energy] = wordGlance(
      aSheet({
        sales: aSection('ok', {items: [aSale({plotCount: 12})]}),
        energy: aSection('ok', {
          items: [aCertificate({linkMethod: 'nearest'})],
        }),
      }).sections,
      'en',
    );
    assert.equal(said(sale.detail), '"2025 · 12 plots"');
    assert.equal(energy.detail, 'Unsure match');
  });

  it('names the gravest risks at the plot, and counts the municipality’s', () => {
    const {value, detail, concern} = risksChip([
      risk('radon', 'low'),
      risk('flood', 'unknown'),
      risk('clay', 'high'),
      risk('wildfire', 'unknown', 'municipality'),
    ]);
    assert.deepEqual(
      [value, detail, concern],
      ['Clay soil, Flood', '1 more in the municipality', 'danger'],
    );
  });

  it('does not clear a plot when only its municipality is known', () => {
    const chip = risksChip([risk('flood', 'unknown', 'municipality')], true);
    assert.equal(chip.value, 'Unknown at the plot');
  });
});

it('names a retrieval date as such', () => {
  const source = {...aSection('ok').source, date: '2026-10-02'};
  assert.equal(wordSource(source, 'en').date, 'Data of 2 October 2026');
  assert.equal(
    wordSource({...source, dateKind: 'retrieved'}, 'en').date,
    'Retrieved on 2 October 2026',
  );
});
