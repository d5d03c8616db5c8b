import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {at, box, TOWN, writeDataFolder} from '../../support/dataFolder';
import {inMunicipalities, searchToTheEnd} from '../../support/search';
import {startTestStack, type TestStack} from '../../support/stack';

describe('the rules of a search', () => {
  const trip = {areaMode: 'isochrone', origin: at(0, 0), minutes: 10};
  let stack: TestStack;
  before(async () => {
    const plots = Array.from({length: 51}, (_, index) => ({
      outline: box(index * 10, 0, 10),
      areaM2: index + 1,
    }));
    stack = await startTestStack({
      dataDir: writeDataFolder([{plots}]),
      preload: [],
    });
  });
  after(() => stack.close());

  test('the cap comes after the sort, and exactly 50 matches are not truncated', async () => {
    const all = await searchToTheEnd(stack, {
      ...inMunicipalities([TOWN]),
      sort: 'area',
    });
    assert.deepEqual(
      [all.count, all.truncated, (all.items[0] as any).areaM2],
      [50, true, 51],
    );
    const fifty = await searchToTheEnd(
      stack,
      inMunicipalities([TOWN], {areaMax: 50.5}),
    );
    assert.deepEqual([fifty.count, fifty.truncated], [50, false]);
  });

  test('zones, a second municipality and the planning filter need Pro', async () => {
    for (const request of [
      trip,
      {...trip, areaMode: 'isodistance', distanceKm: 1},
      inMunicipalities([TOWN, '03902']),
      inMunicipalities([TOWN], {zoneTypes: ['U']}),
    ]) {
      const {status, body} = await stack.post('/search', request);
      assert.deepEqual([status, body.error.code], [403, 'pro_required']);
    }
  });

  test('a repeated code, nulls and the fields of another mode do no harm', async () => {
    const filters = {
      hasPool: null,
      energyMin: 'A',
      energyMax: 'G',
      zoneTypes: [],
    };
    const request = {
      ...inMunicipalities([TOWN, ` ${TOWN}`], filters),
      minutes: 0,
      origin: null,
    };
    for (const sent of [filters, undefined]) {
      const answer = await searchToTheEnd(stack, {...request, filters: sent});
      assert.equal(answer.count, 50);
    }
  });

  test('bad input is refused, naming its field', async () => {
    const filtered = (filters: object) => inMunicipalities([TOWN], filters);
    const many = Array.from({length: 21}, (_, index) => `03${901 + index}`);
    for (const [field, request] of [
      ['communeCodes', inMunicipalities([])],
      ['communeCodes', inMunicipalities(many)],
      ['communeCodes', inMunicipalities(['99999'])],
      ['communeCodes.0', inMunicipalities(["1' OR 1"])],
      ['sort', {...filtered({}), sort: 'distance'}],
      ['origin', {...trip, origin: null}],
      ['minutes', {...trip, minutes: 4}],
      ['minutes', {...trip, minutes: 61}],
      ['minutes', {...trip, minutes: 7.5}],
      ['distanceKm', {...trip, areaMode: 'isodistance', distanceKm: 0.4}],
      ['filters.areaMax', filtered({areaMax: -1})],
      ['filters.areaMin', filtered({areaMin: 10, areaMax: 9})],
      ['filters.energyMin', filtered({energyMin: 'F', energyMax: 'B'})],
      ['filters.ghgMin', filtered({ghgMin: 'G', ghgMax: 'F'})],
      ['filters', filtered({hasPools: true})],
    ]) {
      const {status, body} = await stack.post('/search', request);
      assert.deepEqual([status, body.error?.field], [400, field]);
    }
  });
});
