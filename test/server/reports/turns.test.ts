import assert from 'node:assert/strict';
import {it} from 'node:test';
import {createApi} from '../../../server/http/createApi';
import {reportRoutes} from '../../../server/reports/routes';
import {systemClock} from '../../../server/runtime';
import {aSheet, REF} from '../../support/sheets';

it('gives reports half of the threads, and refuses those that a full queue cannot hold', async () => {
  let release = () => {};
  const held = new Promise<void>(resolve => (release = resolve));
  let started = 0;
  const run = async () => {
    started += 1;
    await held;
    return Buffer.from('%PDF-');
  };
  const app = await createApi({
    clock: systemClock,
    isExemptFromRateLimits: () => true,
  } as any);
  app.addHook('onRequest', async request => {
    request.viewer = {userId: 'pro', isPro: true};
  });
  reportRoutes(app, {
    clock: systemClock,
    sheets: {settled: async () => aSheet()},
    workers: {threads: 4, run},
  } as any);

  const answers = Array.from({length: 23}, async () =>
    app.inject({method: 'POST', url: `/reports/${REF}`}),
  );
  const refusal = await Promise.race(answers);
  assert.equal(refusal.statusCode, 503);
  assert.ok(refusal.headers['retry-after']);
  assert.equal(started, 2);

  release();
  const served = (await Promise.all(answers)).filter(
    ({statusCode}) => statusCode === 200,
  );
  assert.equal(served.length, 22);
  await app.close();
});
