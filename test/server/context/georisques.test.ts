import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {SourceError} from '../../../server/sources/SourceError';
import {adaptersAnswered, recordedJson} from '../../support/contextData';
import {needsRealData} from '../../support/realData';

const POINT = {lat: 45.763721, lon: 4.835685};
const rows = (...data: object[]) => ({results: data.length, data});

const answering = async (...given: Parameters<typeof adaptersAnswered>) =>
  (await adaptersAnswered(...given)).georisques;

describe('recorded Géorisques replies', needsRealData, () => {
  const replaying = (t: any, name: string) =>
    answering(t, () => recordedJson(`georisques/v1-${name}.json`));
  const summary = (risks: any[]) =>
    Object.fromEntries(risks.map(r => [r.code, `${r.scope} ${r.level}`]));

  test('a risk that is not at the address is not at the plot, and no grade is borrowed', async t => {
    const report = await (await replaying(t, 'rapport-lyon2')).reportAt(POINT);
    assert.deepEqual(summary(report.risks), {
      flood: 'plot unknown',
      groundwater: 'plot unknown',
      earthquake: 'plot low',
      clay: 'plot medium',
      radon: 'plot low',
      industry: 'municipality unknown',
      pipeline: 'municipality unknown',
      soilPollution: 'plot unknown',
      dam: 'municipality unknown',
    });
    assert.match(report.url!, /^https:.+codeInsee=69123/);
  });

  test('a risk not known at the address stays with the municipality, ungraded', async t => {
    const georisques = await replaying(t, 'rapport-paris11');
    const {risks} = await georisques.reportAt(POINT);
    assert.equal(summary(risks).clay, 'municipality unknown');
  });

  test('the municipality’s list is read by its numbers', async t => {
    const georisques = await replaying(t, 'gaspar-risques-17300');
    const risks = await georisques.risksIn('17300');
    assert.deepEqual(
      risks.map(({kind, code}) => `${kind} ${code}`),
      [
        'natural flood',
        'natural coastalFlood',
        'natural groundMovement',
        'natural clay',
        'natural earthquake',
        'natural storm',
        'technological dangerousGoods',
      ],
    );
  });

  test('radon, clay and prevention plans', async t => {
    const radon = await replaying(t, 'radon-75113');
    assert.equal(await radon.radonClassOf('75113'), 1);
    const clay = await replaying(t, 'rga-lille');
    assert.equal(await clay.clayAt(POINT, '59350'), 'high');
    const plans = await replaying(t, 'gaspar-pprn-13004');
    assert.deepEqual((await plans.preventionPlansIn('13004'))[0], {
      name: 'PPRN-I - SUB marine - Arles 2015',
      kind: 'natural',
    });
  });
});

test('a point is sent longitude first, with a plain comma', async t => {
  const urls: string[] = [];
  const georisques = await answering(t, (_, url) => urls.push(url) && '');
  await georisques.clayAt(POINT, '69382');
  assert.deepEqual(urls, ['/rga?latlon=4.835685,45.763721']);
});

test('an empty clay reply means none, but not where clay is unmapped', async t => {
  const georisques = await answering(t, () => '');
  assert.equal(await georisques.clayAt(POINT, '29158'), 'none');
  assert.equal(await georisques.clayAt(POINT, '75118'), null);
  assert.equal(await georisques.clayAt(POINT, '97411'), null);
});

test('an arrondissement is asked with its city, and its own row wins', async t => {
  const georisques = await answering(t, ({code_insee}) => {
    assert.equal(code_insee, '69382,69123');
    return rows(
      {code_insee: '69123', classe_potentiel: '3'},
      {code_insee: '69382', classe_potentiel: '1'},
    );
  });
  assert.equal(await georisques.radonClassOf('69382'), 1);
});

test('a reply that ignored the filter is a failure', async t => {
  const georisques = await answering(t, (_, url) =>
    url.includes('radon')
      ? rows({code_insee: '01001', classe_potentiel: '3'})
      : {totalElements: 12_000, totalPages: 240, content: []},
  );
  await assert.rejects(georisques.radonClassOf('29158'), /ignored the filter/);
  await assert.rejects(georisques.preventionPlansIn('29158'), /ignored/);
});

test('a reply of the wrong shape is a failure, never an absence of risk', async t => {
  const georisques = await answering(t, () => ({message: 'Maintenance'}));
  await assert.rejects(georisques.reportAt(POINT), SourceError);
  await assert.rejects(georisques.clayAt(POINT, '29158'), SourceError);
  await assert.rejects(georisques.floodAt(POINT), SourceError);
  await assert.rejects(georisques.cavities(POINT, 500), SourceError);
});

test('a new risk keeps its label, and a new status leaves it with the municipality', async t => {
  const tsunami = {
    present: true,
    libelle: 'Tsunami',
    libelleStatutAdresse: '?',
  };
  const georisques = await answering(t, () => ({
    risquesNaturels: {tsunami},
    risquesTechnologiques: {},
  }));
  assert.deepEqual((await georisques.reportAt(POINT)).risks, [
    {
      kind: 'natural',
      code: 'other',
      label: 'Tsunami',
      level: 'unknown',
      scope: 'municipality',
    },
  ]);
});

test('a risk with a new grade is still at the plot', async t => {
  const feuForet = {
    present: true,
    libelle: 'Feu de foret',
    libelleStatutAdresse: 'Risque Existant - très fort',
  };
  const georisques = await answering(t, () => ({
    risquesNaturels: {feuForet},
    risquesTechnologiques: {},
  }));
  const [risk] = (await georisques.reportAt(POINT)).risks;
  assert.deepEqual([risk.scope, risk.level], ['plot', 'unknown']);
});

test('disasters are read from every page, once each, newest first', async t => {
  const days = ['25/12/1999', '01/07/2022', '25/12/1999', '03/02/2010'];
  const georisques = await answering(t, ({page}) => ({
    ...rows({
      code_insee: '17091',
      libelle_risque_jo: 'Tempête',
      date_debut_evt: days[Number(page) - 1],
    }),
    results: days.length,
  }));
  assert.deepEqual(
    (await georisques.disastersIn('17091')).map(({date}) => date),
    ['2022-07-01', '2010-02-03', '1999-12-25'],
  );
});

for (const firstPage of [0, 1]) {
  test(`plans are read whole when their pages count from ${firstPage}`, async t => {
    const georisques = await answering(t, ({page = firstPage}, url) => {
      const names = url.includes('pprn') ? ['Loire', 'Cher'] : [];
      const name = names[Number(page) - firstPage];
      return {
        totalElements: names.length,
        totalPages: names.length,
        content: name ? [{idGaspar: name, libPpr: name}] : [],
      };
    });
    const plans = await georisques.preventionPlansIn('37261');
    assert.deepEqual(
      plans.map(({name}) => name),
      ['Loire', 'Cher'],
    );
  });
}

test('the most frequent flood that reaches the point counts', async t => {
  const georisques = await answering(t, () =>
    rows({scenario: {code: '04Fai'}}, {scenario: {code: '02Moy'}}),
  );
  assert.deepEqual(await georisques.floodAt(POINT), {frequency: 'medium'});
});

test('Seveso tiers are asked by name, since their numbers find nothing', async t => {
  const georisques = await answering(t, ({statutSeveso}) =>
    statutSeveso.startsWith('SEUIL_') ? rows({statutSeveso}) : rows(),
  );
  const sites = await georisques.sevesoSites(POINT, 3000);
  assert.deepEqual(
    sites.map(({site}) => site.tier),
    ['upper', 'lower'],
  );
});

test('only Seveso sites are kept, even if the provider sends others', async t => {
  const site = {longitude: 2.3, latitude: 48.7, codeAIOT: '0001'};
  const georisques = await answering(t, () =>
    rows(
      {...site, raisonSociale: 'Depot', statutSeveso: 'Seveso seuil bas'},
      {...site, raisonSociale: 'Shop', statutSeveso: 'Non Seveso'},
    ),
  );
  const sites = await georisques.sevesoSites(POINT, 3000);
  assert.deepEqual(
    sites.map(({site: {name, tier}}) => [name, tier]),
    [['Depot', 'lower']],
  );
});
