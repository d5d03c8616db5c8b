import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {boundsOf} from '@lopin/domain/geo';
import Database from 'better-sqlite3';
import {PARTS} from '../../../server/atlas/parts';
import {currentGraphIn} from '../../../server/search/routing/roadGraph';
import {SOURCE_NAMES} from '../../../server/sources/baseUrls';
import {at, box, refOf, TOWN} from '../../support/dataFolder';
import {serve, startAtlasStack, startBeside, type AtlasStack} from './support';

const startLoad = (stack: AtlasStack, ...words: string[]) =>
  startBeside(stack, 'commands/load.ts', words);
const load = (stack: AtlasStack, ...words: string[]) =>
  startLoad(stack, ...words).ended;

const village = (code: string, x: number) => ({
  code,
  outline: box(x, 0, 1000),
  plots: [{outline: box(x, 0, 40)}],
});

test('a running server answers from the places, sales and roads that the command loads', async t => {
  const stack = await startAtlasStack({});
  t.after(stack.close);
  const {cadastralRef, point} = stack.stop('house');
  const roadsDir = join(stack.dataDir, 'roads');
  const roads = join(roadsDir, readdirSync(roadsDir)[0]!);

  const {code, output} = await load(
    stack,
    cadastralRef.slice(0, 2),
    '--sales',
    '--roads',
    roads,
  );
  assert.equal(code, 0, output);
  assert.match(
    output,
    /\[1\/\d+\] \d{5} .+: plots [\d,]+, addresses [\d,]+, certificates/,
  );
  assert.match(output, /sales of \d{4}-/);
  assert.ok(currentGraphIn(stack.stateDir));

  for (const source of SOURCE_NAMES) {
    stack.faults.add({source, kind: 'down'});
  }
  assert.equal((await stack.tap(point)).body.cadastralRef, cadastralRef);
  for (const name of ['sales', 'energy', 'planning']) {
    assert.equal((await stack.section(cadastralRef, name)).status, 'ok', name);
  }
});

test('only the chosen parts load, a failure stops nothing else, and a second run completes it', async t => {
  const stack = await serve(t, [
    village(TOWN, 0),
    village('03902', 3000),
    village('2A901', 6000),
    village('04901', 9000),
  ]);
  const words = ['3,', '2a901', '--parts', 'Zoning, plots'];
  stack.faults.add({source: 'cadastre', kind: 'html', matching: TOWN});
  const first = await load(stack, ...words);
  assert.equal(first.code, 1);
  assert.match(first.output, /03901 Bourgneuf: plots FAILED \(Source cadastre/);
  assert.match(first.output, /1 of 3 municipalities/);

  stack.faults.clear();
  const second = await load(stack, ...words);
  assert.equal(second.code, 0);
  assert.match(
    second.output,
    /2A901 Bourgneuf: plots up to date, zoning up to date/,
  );
  const loadedOf = (code: string) =>
    PARTS.filter(part => stack.atlas.storedPart(code, part));
  assert.deepEqual(
    [loadedOf(TOWN), loadedOf('04901')],
    [['plots', 'zoning'], []],
  );

  await load(stack, '2A', '--parts', 'plots', '--force');
  assert.equal(stack.callsFor(/bucket.*2A901-parcelles/), 2);
});

test('a load killed in mid-write leaves no half-loaded municipality, and resumes', async t => {
  const SIDE = 150;
  const plots = Array.from({length: SIDE ** 2}, (_, index) => ({
    ref: `${TOWN}${100 + Math.floor(index / SIDE)}0A${1000 + (index % SIDE)}`,
    outline: box((index % SIDE) * 6, Math.floor(index / SIDE) * 6, 6),
  }));
  const stack = await serve(t, [{plots}, village('03902', 3000)]);
  await stack.tap(at(3010, 10));
  await stack.atlas.ensure('03902', PARTS, 'tap');
  const visible = () => stack.atlas.plotsIn(boundsOf(box(0, 0, 1000))).length;

  const probe = new Database(join(stack.stateDir, 'atlas.db'), {timeout: 0});
  const isWriting = () => {
    try {
      probe.exec('BEGIN IMMEDIATE; ROLLBACK');
      return false;
    } catch {
      return true;
    }
  };
  const {child, ended} = startLoad(stack, TOWN, '--parts', 'plots');
  while (child.exitCode === null && !isWriting()) {
    await sleep(10);
  }
  child.kill('SIGKILL');
  assert.equal((await ended).code, null);
  assert.equal(probe.pragma('integrity_check', {simple: true}), 'ok');
  probe.close();
  assert.deepEqual(
    [stack.atlas.state(TOWN, 'plots').status, visible()],
    ['missing', 0],
  );

  const {output} = await load(stack, '03', '--parts', 'plots');
  assert.match(output, /03902 Bourgneuf: plots up to date/);
  assert.equal(visible(), plots.length);
  assert.equal(
    (await stack.tap(at(3010, 10))).body.cadastralRef,
    refOf(1, '03902'),
  );
});

test('the command explains itself, and names a mistake without a stack trace', async t => {
  const stack = await serve(t, [village(TOWN, 0)]);
  for (const [words, code, message] of [
    [['--help'], 0, /Usage: npm run load/],
    [[], 1, /Name something to load/],
    [['03', '--parts', 'pools'], 1, /--parts takes some of plots/],
    [['03', '03990'], 1, /"03990" is neither a department nor/],
    [['--roads', 'missing.osm.pbf'], 1, /Cannot read .*missing.osm.pbf/],
  ] as const) {
    const result = await load(stack, ...words);
    assert.equal(result.code, code);
    assert.match(result.output, message);
    assert.doesNotMatch(result.output, /\n\s+at /);
  }
  assert.equal(stack.callsFor(/parcelles/), 0);
});
