import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {distanceM, polygonsOf, toPoint} from '@lopin/domain/geo';
import {containsPoint} from '../../../server/geometry/outline';
import {
  needsRealData,
  openDataDir,
  readExpected,
  REAL_DATA_DAY,
} from '../../support/realData';
import {inMunicipalities, refsOf, searchToTheEnd} from '../../support/search';
import {stackForSuite} from '../../support/stack';

describe('searches on real data', needsRealData, () => {
  const stack = stackForSuite({
    dataDir: openDataDir,
    now: REAL_DATA_DAY,
    preload: ['roads'],
  });

  test('each expected search lists exactly its plots', async () => {
    for (const {communeCode, filters, refs} of readExpected().searches) {
      const answer = await searchToTheEnd(
        stack,
        inMunicipalities([communeCode], filters),
      );
      assert.deepEqual(refsOf(answer), refs);
    }
  });

  test('Paris is one free municipality, and covers its arrondissements', async () => {
    const {filters, refs} = readExpected().searches.find(
      one => one.communeCode === '75118',
    );
    const answer = await searchToTheEnd(
      stack,
      inMunicipalities(['75056'], filters),
    );
    assert.ok(answer.coverage.complete && answer.coverage.total > 1);
    assert.deepEqual(
      refsOf(answer).filter(ref => ref!.startsWith('75118')),
      refs,
    );
  });

  test('a corner plot’s row gives the address of its certificate', async () => {
    const {items} = await searchToTheEnd(
      stack,
      inMunicipalities(['75118'], {energyMin: 'D'}),
    );
    assert.equal(
      items.find(row => row.cadastralRef === '75118000AD0006')?.address,
      '162 Boulevard Ney',
    );
  });

  test('certificates whose plots are not on the plan stay listed, as unresolved', async () => {
    const {items} = await searchToTheEnd(
      stack,
      inMunicipalities(['75103'], {energyMin: 'B'}),
    );
    assert.ok(items.length > 0);
    assert.ok(items.every(row => row.status === 'unresolved' && row.address));
    assert.equal(new Set(items.map(row => row.address)).size, items.length);
  });

  test('a five-minute walk follows the streets of Paris', async () => {
    const {accessToken} = await stack.signInWithPass('walker@example.com');
    const plots = await searchToTheEnd(stack, inMunicipalities(['75103']));
    const origin = plots.items[0].centroid!;
    const walk = {
      areaMode: 'isochrone',
      origin,
      minutes: 5,
      travelMode: 'walk',
    };
    const answer = await searchToTheEnd(stack, walk, accessToken);

    const reach = polygonsOf(answer.zone!)
      .flat(2)
      .map(corner => distanceM(origin, toPoint(corner)));
    assert.ok(
      Math.max(...reach) > 300 && Math.max(...reach) < 600,
      String(reach),
    );
    assert.equal(refsOf(answer)[0], refsOf(plots)[0]);
    assert.deepEqual(
      refsOf(answer).sort(),
      plots.items
        .filter(row => containsPoint(answer.zone!, row.centroid!))
        .map(row => row.cadastralRef),
    );
  });
});
