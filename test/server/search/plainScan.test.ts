import assert from 'node:assert/strict';
import {test} from 'node:test';
import {RATINGS} from '@lopin/domain/energy';
import {distanceM} from '@lopin/domain/geo';
import {randomInt, randomLcg} from 'd3-random';
import fc from 'fast-check';
import {containsPoint} from '../../../server/geometry/outline';
import {at, box, refOf, writeDataFolder} from '../../support/dataFolder';
import {searchToTheEnd, writeStreetGrid} from '../../support/search';
import {startTestStack} from '../../support/stack';

const TODAY = '2027-01-07';
const SINCE = {1: '2026-12-07', 6: '2026-07-07', 24: '2025-01-07'};
const CODES = '03905 03901 18903 03909 18901 03902 23904 03907 03904'.split(
  ' ',
);
const PLOTS_PER_SIDE = 20;

const random = randomLcg(0.5);
const below = (count: number) => randomInt.source(random)(count)();
const pick = (values: readonly any[]) => values[below(values.length)];

const someCertificate = () => ({
  etiquette_dpe: pick(RATINGS),
  etiquette_ges: pick(RATINGS),
  type_batiment: pick(['maison', 'appartement', 'appartement', 'immeuble']),
  date_etablissement_dpe: `${2024 + below(3)}-${pick(['01', '07', '12'])}-0${6 + below(3)}`,
  date_fin_validite_dpe: pick([
    '2027-01-06',
    TODAY,
    '2033-01-01',
    '2034-01-01',
  ]),
});

/** A square kilometre. Few distinct areas and dates, so that ties abound. */
const townOf = (code: string, index: number) => {
  const [west, south] = [
    (index % 3) * 1000 - 1500,
    Math.floor(index / 3) * 1000 - 1500,
  ];
  const corners = Array.from({length: PLOTS_PER_SIDE ** 2}, (_, rank) => [
    west + (rank % PLOTS_PER_SIDE) * 50 + 9 * random(),
    south + Math.floor(rank / PLOTS_PER_SIDE) * 50 + 9 * random(),
  ]);
  const some = (share: number) => corners.filter(() => random() < share);
  const hamlets = [...'ABCDEFGHIJKL'].map(letter => ({
    adresse_brut: `Hameau ${letter}`,
    point: at(west + 1000 * random(), south + 1000 * random()),
  }));
  return {
    code,
    // Drawn off its plots, as simplified outlines are.
    outline: box(west + 40, south - 40, 1000),
    plots: corners.map(([x, y]) => ({
      outline: box(x, y, 40),
      areaM2: 100 + 50 * below(40),
    })),
    buildings: some(index === 2 ? 0 : 0.5).map(([x, y]) =>
      box(x + 1, y + 1, 5 + below(15)),
    ),
    pools: some(0.1).map(([x, y]) => box(x + 30, y + 30, 5)),
    addresses: corners.map(([x, y], rank) => ({
      number: rank + 1,
      point: at(x + 3, y + 3),
    })),
    certificates: Array.from({length: 430}, (_, rank) => ({
      ...someCertificate(),
      ...(rank < 30 ? pick(hamlets) : {number: 1 + below(corners.length)}),
    })),
    zones: ['U', 'AUc', 'A', 'N'].map((type, band) => ({
      code: type,
      type,
      outline: box(west + 200 * band, south, 200, 1000),
    })),
  };
};

const maybe = (arbitrary: fc.Arbitrary<any>) =>
  fc.oneof(
    {arbitrary, weight: 1},
    {arbitrary: fc.constant(undefined), weight: 3},
  );
const range = (name: string, end: fc.Arbitrary<any>) =>
  maybe(
    fc.tuple(end, end).map(([one, other]) => ({
      [`${name}Min`]: one < other ? one : other,
      [`${name}Max`]: one < other ? other : one,
    })),
  );
const area = fc.nat(42).map(step => step * 50);
const metres = fc.integer({min: -1400, max: 1400});

const searches = fc
  .tuple(
    fc.oneof(
      fc.record({
        areaMode: fc.constant('municipalities'),
        communeCodes: fc.shuffledSubarray(CODES, {minLength: 1}),
        sort: fc.constantFrom(undefined, 'area', 'newest', 'reference'),
      }),
      fc.record({
        areaMode: fc.constantFrom('isochrone', 'isodistance'),
        origin: fc.tuple(metres, metres).map(([x, y]) => at(x, y)),
        travelMode: fc.constantFrom('walk', 'bike', 'drive'),
        minutes: fc.integer({min: 5, max: 20}),
        distanceKm: fc.constantFrom(0.5, 1, 2),
        sort: fc.constantFrom(
          undefined,
          'distance',
          'area',
          'newest',
          'reference',
        ),
      }),
    ),
    range('energy', fc.constantFrom(...RATINGS)),
    range('ghg', fc.constantFrom(...RATINGS)),
    range('area', area),
    fc.record({
      dwellingType: maybe(fc.constantFrom('house', 'flat')),
      issuedWithinMonths: maybe(fc.constantFrom(1, 6, 24)),
      unbuiltAreaMin: maybe(area),
      hasBuilding: maybe(fc.boolean()),
      hasPool: maybe(fc.boolean()),
      zoneTypes: maybe(fc.subarray(['U', 'AU', 'A', 'N'])),
    }),
  )
  .map(([where, ...filters]) => ({
    ...where,
    filters: Object.assign({}, ...filters),
  }));

/** The rules of a search, written plainly over everything that the atlas holds. */
const scan = ({plots, certificates}, request, zone) => {
  const {
    energyMin = 'A',
    energyMax = 'G',
    ghgMin = 'A',
    ghgMax = 'G',
  } = request.filters;
  const {dwellingType, issuedWithinMonths: months, zoneTypes} = request.filters;
  const {areaMin, areaMax, unbuiltAreaMin, hasBuilding, hasPool} =
    request.filters;
  const needsCertificate =
    energyMin + energyMax + ghgMin + ghgMax !== 'AGAG' ||
    dwellingType ||
    months;
  const plotRules = [
    areaMax !== undefined &&
      (plot => plot.areaM2 >= areaMin && plot.areaM2 <= areaMax),
    unbuiltAreaMin &&
      (plot =>
        plot.builtAreaM2 !== null &&
        plot.areaM2 - plot.builtAreaM2 >= unbuiltAreaMin),
    hasBuilding !== undefined &&
      (plot =>
        plot.buildingCount !== null && plot.buildingCount > 0 === hasBuilding),
    hasPool !== undefined && (plot => plot.poolCount > 0 === hasPool),
    zoneTypes?.length && (plot => zoneTypes.includes(plot.zoneType)),
  ].filter(Boolean);
  const sort =
    request.sort ??
    (zone ? 'distance' : needsCertificate ? 'newest' : 'reference');
  const comesLast =
    plotRules.length > 0 || ['area', 'reference'].includes(sort);

  const newestMatch = new Map();
  for (const one of certificates) {
    const home = one.plotRef ?? one.communeCode + one.address;
    if (
      !newestMatch.has(home) &&
      !one.isSuperseded &&
      one.expiresAt >= TODAY &&
      one.energyClass >= energyMin &&
      one.energyClass <= energyMax &&
      one.ghgClass >= ghgMin &&
      one.ghgClass <= ghgMax &&
      one.dwellingType === (dwellingType ?? one.dwellingType) &&
      one.issuedAt >= (SINCE[months] ?? '')
    ) {
      newestMatch.set(home, one);
    }
  }
  const rows = [
    ...plots
      .filter(plot => plotRules.every(rule => rule(plot)))
      .map(plot => ({...plot, certificate: newestMatch.get(plot.cadastralRef)}))
      .filter(({certificate}) => certificate || !needsCertificate),
    ...[...newestMatch.values()]
      .filter(({plotRef}) => needsCertificate && !plotRef)
      .map(one => ({
        communeCode: one.communeCode,
        centroid: one.point,
        certificate: one,
      })),
  ];
  const keyOf = ({cadastralRef, centroid, areaM2, certificate}) => {
    const age = -Date.parse(certificate?.issuedAt ?? '1970-01-01') / 1e6;
    const key = {
      distance: zone && distanceM(request.origin, centroid),
      area: cadastralRef ? -areaM2 : age,
      newest: age,
      reference: cadastralRef ? 0 : age,
    }[sort];
    return key + (comesLast && !cadastralRef ? 1e7 : 0);
  };
  // The sort is stable, and the rows start in the order of their references.
  return rows
    .filter(row =>
      zone
        ? containsPoint(zone, row.centroid)
        : request.communeCodes.includes(row.communeCode),
    )
    .map(row => ({row, key: keyOf(row)}))
    .sort((one, other) => one.key - other.key)
    .map(({row}) => row);
};

test('the indexed search equals a plain scan for any area, filters and sort', async t => {
  const dataDir = writeDataFolder(CODES.map(townOf));
  writeStreetGrid(dataDir, 1400);
  const now = new Date(`${TODAY}T09:00Z`);
  const stack = await startTestStack({dataDir, now, preload: ['roads']});
  t.after(stack.close);
  const {atlas} = stack.services;

  const everything = {plots: [] as any[], certificates: [] as any[]};
  for (const communeCode of [...CODES].sort()) {
    await atlas.refresh(communeCode, 'certificates');
    for (let number = 1; number <= PLOTS_PER_SIDE ** 2; number++) {
      const plot = atlas.plot(refOf(number, communeCode))!;
      const [main] = (await atlas.planningOf(plot)).items;
      everything.plots.push({...plot, zoneType: main?.zoneType});
    }
    everything.certificates.push(
      ...atlas.certificatesIn(communeCode).map(one => ({...one, communeCode})),
    );
  }

  const {accessToken} = await stack.signInWithPass('pro@example.com');
  const name = row =>
    `${row.cadastralRef ?? 'unresolved'} ${row.certificate?.id}`;
  const seen = {truncated: 0, whole: 0, unresolved: 0};
  await fc.assert(
    fc.asyncProperty(searches, async request => {
      const answer = await searchToTheEnd(stack, request, accessToken);
      const expected = scan(everything, request, answer.zone);
      assert.deepEqual(
        answer.items.map(name),
        expected.slice(0, 500).map(name),
      );
      assert.equal(answer.truncated, expected.length > 500);
      seen[answer.truncated ? 'truncated' : 'whole'] += Math.sign(answer.count);
      seen.unresolved += Number(answer.items.some(row => !row.cadastralRef));
    }),
    {seed: 2027, numRuns: 200, endOnFailure: true},
  );
  assert.ok(Math.min(...Object.values(seen)) > 10, JSON.stringify(seen));
});
