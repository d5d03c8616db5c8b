import assert from 'node:assert/strict';
import {test} from 'node:test';
import {at, box, refOf, TOWN} from '../../support/dataFolder';
import {clientFor, eventually} from '../../support/stack';
import {serve, startBeside} from './support';

test('a server told to stop answers the tap under way, drops its loads and exits cleanly', async t => {
  const stack = await serve(t, [{plots: [{outline: box(0, 0, 40)}]}]);
  for (const source of ['cadastre', 'addresses'] as const) {
    stack.faults.add({source, kind: 'slow', delayMs: 600_000});
  }
  const server = startBeside(stack, 'main.ts', [], {
    LOPIN_PORT: '0',
    LOPIN_TOKEN_SECRET: 's'.repeat(32),
    // No mail is sent.
    LOPIN_SMTP_URL: `smtp://${new URL(stack.url).host}`,
  });
  t.after(() => server.child.kill('SIGKILL'));
  const {get} = clientFor(
    await eventually(() => /listening at ([^"]+)/.exec(server.output())![1]!),
  );

  const {lat, lon} = at(5, 5);
  const tap = get(`/plots/at?lat=${lat}&lon=${lon}`);
  await eventually(() => assert.ok(stack.callsFor(/cadastre/)));
  server.child.kill('SIGTERM');
  await eventually(() => assert.rejects(get('/health')));
  stack.faults.clear('cadastre');

  assert.equal((await tap).body.cadastralRef, refOf(1));
  await eventually(() => assert.equal(server.child.exitCode, 0));
  assert.doesNotMatch(server.output(), /"stack"/);
  assert.equal(stack.atlas.state(TOWN, 'plots').status, 'ready');
});
