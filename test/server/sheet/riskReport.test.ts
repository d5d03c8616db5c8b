import assert from 'node:assert/strict';
import {test, type TestContext} from 'node:test';
import {openCache} from '../../../server/cache/openCache';
import {createLines} from '../../../server/sheet/geohazardLines';
import {riskReports, risksReader} from '../../../server/sheet/risks';
import {adaptersAnswered} from '../../support/contextData';
import {aPlot} from '../../support/sheets';
import {tempDir} from '../../support/stack';

/** A plot outside the flood maps, whose report gives these statuses at the point. */
const plotReportedAs = async (t: TestContext, statuses: object) => {
  const risquesNaturels = Object.fromEntries(
    Object.entries(statuses).map(([libelle, libelleStatutAdresse]) => [
      libelle,
      {present: true, libelle, libelleStatutAdresse},
    ]),
  );
  const sources = await adaptersAnswered(t, (_, url) =>
    url.includes('rapport')
      ? {risquesNaturels, risquesTechnologiques: {}}
      : {results: 0, data: []},
  );
  const cache = openCache({
    stateDir: tempDir(),
    clock: {now: () => new Date()},
    cacheMaxBytes: 1e6,
  });
  t.after(cache.close);
  const stores = {sources, cache, log: console};
  const reportOf = riskReports(stores);
  const risks = await risksReader(stores, reportOf)(aPlot(), t.signal);
  const flood = await createLines(stores, reportOf).flood(aPlot(), t.signal);
  return {...risks.data!, ...flood.value};
};

test('a report that places nothing at the point does not clear the plot', async t => {
  const {items, isMunicipalityOnly, floodZone} = await plotReportedAs(t, {
    seisme: null,
    inondation: null,
  });
  assert.deepEqual(
    [items.length, isMunicipalityOnly, floodZone],
    [2, true, null],
  );
});

test('flooding by the sea is a flood zone, and rising groundwater is not', async t => {
  const floodZoneWith = async (risk: string) =>
    (await plotReportedAs(t, {[risk]: 'Risque Existant'})).floodZone;
  assert.equal(await floodZoneWith('risqueCotier'), true);
  assert.equal(await floodZoneWith('remonteeNappe'), false);
});
