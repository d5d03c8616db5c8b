import assert from 'node:assert/strict';
import {statSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {createMovableClock} from '../../../dev/clock';
import {openCache} from '../../../server/cache/openCache';
import {tempDir} from '../../support/stack';

const HOUR_MS = 3_600_000;
const MEGABYTE = 1024 * 1024;
const stay = new AbortController().signal;
const fail = () => Promise.reject(new Error('down'));

const open = (stateDir = tempDir(), cacheMaxBytes = MEGABYTE) => {
  const clock = createMovableClock();
  const cache = openCache({stateDir, clock, cacheMaxBytes});
  return {cache, clock, stateDir, shelf: cache.answers('test', HOUR_MS)};
};

test('an answer is kept across a restart, even when it is null', async () => {
  const first = open();
  await first.shelf('a', async () => null, stay);
  first.cache.close();
  assert.equal((await open(first.stateDir).shelf('a', fail, stay)).value, null);
});

test('two shelves do not share a key', async () => {
  const {cache, shelf} = open();
  await shelf('a', async () => 1, stay);
  await assert.rejects(cache.answers('other', HOUR_MS)('a', fail, stay));
});

test('a failure is not stored', async () => {
  const {shelf} = open();
  await assert.rejects(shelf('a', fail, stay), /down/);
  assert.equal((await shelf('a', async () => 1, stay)).value, 1);
});

test('a stale answer keeps its date until a refresh succeeds', async () => {
  const {shelf, clock} = open();
  const old = await shelf('a', async () => 'old', stay);
  clock.advance(2 * HOUR_MS);
  assert.deepEqual(await shelf('a', fail, stay), old);
  await nextTurn();
  assert.deepEqual(await shelf('a', async () => 'new', stay), old);
  await nextTurn();
  const fresh = await shelf('a', fail, stay);
  assert.equal(fresh.value, 'new');
  assert.ok(fresh.fetchedAt > old.fetchedAt);
});

test('a call is shared, and dropped only when its last waiter leaves', async () => {
  const {shelf} = open();
  const calls: AbortSignal[] = [];
  const hang = (signal: AbortSignal) => new Promise(() => calls.push(signal));
  const waiters = [new AbortController(), new AbortController()];
  const waits = Promise.allSettled(
    waiters.map(({signal}) => shelf('a', hang, signal)),
  );
  await nextTurn();
  const abortedAfterEach = waiters.map(waiter => {
    waiter.abort();
    return calls.map(call => call.aborted);
  });
  assert.deepEqual(abortedAfterEach, [[false], [true]]);
  await waits;
});

test('the file keeps to its limit by dropping the least recently used', async () => {
  const {cache, clock, stateDir} = open();
  const tiles = cache.images('tiles', Infinity);
  for (let index = 0; index < 300; index++) {
    await tiles(`${index}`, async () => Buffer.alloc(10_000, index), stay);
    clock.advance(HOUR_MS);
    await tiles('0', fail, stay);
  }
  await assert.rejects(tiles('1', fail, stay));
  assert.equal((await tiles('299', fail, stay)).value.length, 10_000);
  cache.close();
  const size = () => statSync(join(stateDir, 'cache.db')).size;
  assert.ok(size() <= MEGABYTE);

  open(stateDir, MEGABYTE / 4).cache.close();
  assert.ok(size() <= MEGABYTE / 4);
});
