import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import {MAX_QUERY_LENGTH} from '@lopin/domain/limits';
import {RATE_LIMITS} from '../../../server/http/rateLimits';
import {box, refOf, writeDataFolder} from '../../support/dataFolder';
import {startTestStack, type TestStack} from '../../support/stack';

const startLimited = (trustedProxies?: string) =>
  startTestStack({
    dataDir: writeDataFolder([{plots: [{outline: box(0, 0, 20)}]}]),
    preload: [],
    overrides: {isExemptFromRateLimits: undefined, trustedProxies},
  });

type Client = {address: string; forwardedFor?: string};

const send = (
  stack: TestStack,
  call: string,
  {address, forwardedFor}: Client,
) => {
  const [method, url] = call.split(' ');
  return stack.app.inject({
    method: method as 'GET',
    url,
    remoteAddress: address,
    headers: forwardedFor ? {'x-forwarded-for': forwardedFor} : {},
  });
};

/** How many of `count` calls are let through. */
const countAllowed = async (
  stack: TestStack,
  call: string,
  count: number,
  clientOf: (index: number) => Client,
) => {
  const replies = await Promise.all(
    Array.from({length: count}, (_, index) =>
      send(stack, call, clientOf(index)),
    ),
  );
  return replies.filter(({statusCode}) => statusCode !== 429).length;
};

const SIGN_IN = 'POST /auth/code';
const {max: SIGN_INS} = RATE_LIMITS.signIn;
const posingAsMany = (address: string) => (index: number) => ({
  address,
  forwardedFor: `198.51.100.${index}`,
});

describe('limits', () => {
  let stack: TestStack;
  before(async () => {
    stack = await startLimited();
  });
  after(() => stack.close());

  for (const [call, {max}] of Object.entries({
    [SIGN_IN]: RATE_LIMITS.signIn,
    'POST /auth/session': RATE_LIMITS.signIn,
    [`POST /reports/${refOf(1)}`]: RATE_LIMITS.reports,
    'POST /share/resolve': RATE_LIMITS.shares,
    'GET /plots/at': RATE_LIMITS.standard,
  })) {
    it(`${call} takes ${max} calls a minute from each client`, async () => {
      const client = {address: '192.0.2.1'};
      assert.equal(await countAllowed(stack, call, max + 5, () => client), max);

      const refusal = await send(stack, call, client);
      assert.equal(refusal.json().error.code, 'rate_limited');
      assert.ok(Number(refusal.headers['retry-after']) > 0);
      assert.equal(refusal.headers['x-robots-tag'], 'noindex');
      assert.equal(
        await countAllowed(stack, call, 1, () => ({address: '192.0.2.2'})),
        1,
      );
    });
  }

  it('leaves room for fast panning, and none is set on health checks', async () => {
    const count = RATE_LIMITS.standard.max + 5;
    for (const call of ['GET /tiles/registry/0/0/0.png', 'GET /health']) {
      assert.equal(
        await countAllowed(stack, call, count, () => ({address: '192.0.2.3'})),
        count,
      );
    }
  });

  it('counts the addresses of one IPv6 network as one client', async () => {
    const clientOf = (index: number) => ({address: `2001:db8::${index + 1}`});
    assert.equal(await countAllowed(stack, SIGN_IN, 30, clientOf), SIGN_INS);
  });

  it('believes no X-Forwarded-For by default', async () => {
    assert.equal(
      await countAllowed(stack, SIGN_IN, 30, posingAsMany('127.0.0.1')),
      SIGN_INS,
    );
  });

  it('refuses query text past its length, naming the field', async () => {
    const ask = (length: number) =>
      stack.get(`/places?q=${'a'.repeat(length)}`);
    assert.equal((await ask(MAX_QUERY_LENGTH)).status, 200);
    const {status, body} = await ask(MAX_QUERY_LENGTH + 1);
    assert.deepEqual([status, body.error.field], [400, 'q']);
  });
});

describe('limits behind a trusted proxy', () => {
  const PROXY = '192.0.2.200';
  let stack: TestStack;
  before(async () => {
    stack = await startLimited(`203.0.113.0/24, ${PROXY}`);
  });
  after(() => stack.close());

  it('count each client that the proxy names', async () => {
    assert.equal(
      await countAllowed(stack, SIGN_IN, 30, posingAsMany(PROXY)),
      30,
    );
  });

  it('ignore what a client claims, through the proxy or around it', async () => {
    const through = (index: number) => ({
      address: PROXY,
      forwardedFor: `198.51.100.${index}, 192.0.2.7`,
    });
    assert.equal(await countAllowed(stack, SIGN_IN, 30, through), SIGN_INS);
    assert.equal(
      await countAllowed(stack, SIGN_IN, 30, posingAsMany('192.0.2.8')),
      SIGN_INS,
    );
  });
});
