import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, describe, it} from 'node:test';
import {toPosition} from '@lopin/domain/geo';
import {MAX_BODY_BYTES, MAX_SHARE_BODY_BYTES} from '@lopin/domain/limits';
import {toWorld} from '@lopin/domain/mercator';
import {errorSchema} from '@lopin/domain/wire';
import fc from 'fast-check';
import {damaged, fitting, routesOf, urlOf} from '../../support/openApi';
import {startTestStack} from '../../support/stack';

const FUZZ = {
  seed: Number(process.env.LOPIN_FUZZ_SEED ?? 8),
  numRuns: Number(process.env.LOPIN_FUZZ_RUNS ?? 30),
};
/** These succeed only with a secret that fuzzing cannot know. */
const ALWAYS_REFUSED = [
  'POST /auth/session',
  'POST /purchases/notifications/{store}',
];

const logLines: string[] = [];
const stack = await startTestStack({
  overrides: {
    logger: {
      level: 'trace',
      stream: {write: (line: string) => logLines.push(line)},
    },
  },
});
after(() => stack.close());
const routes = await routesOf(stack);

const {cadastralRef, address, point} = stack.stop('house');
const {code, name: town, postcode} = stack.tour.municipalities[0]!;
const [place] = (await stack.get(`/places?q=${encodeURIComponent(address!)}`))
  .body.items;
const [x, y] = toWorld(toPosition(point)).map(share =>
  Math.floor(share * 2 ** 17),
);
const now = [stack.clock.now().toISOString()];
const refs = [cadastralRef, stack.stop('field').cadastralRef];

// prettier-ignore
const KNOWN = {
  ref: refs, plotRef: refs, addressId: [place.addressId], q: [address, town, cadastralRef],
  lat: [point.lat], lon: [point.lon], origin: [point],
  west: [point.lon], south: [point.lat], east: [point.lon + 0.002], north: [point.lat + 0.002],
  layers: ['registry', 'planning,energy,registry'], z: [17], x: [x], y: [y],
  communeCode: [code], communeCodes: [[code]], minutes: [5], distanceKm: [0.5], withDetails: [true, false],
  url: ['https://www.leboncoin.fr/vi/1.htm'], text: [address, `Maison 118 m² à ${town}`],
  town: [town], postcode: [postcode], address: [address],
  certificateId: ['2581E0000001A'], certificateDate: ['2025-03-12'],
  email: ['someone@example.org'], code: ['123456'], decidedAt: now, savedAt: now, createdAt: now,
};

/** A new user for each route, since some routes end sessions and delete things. */
const newUser = async (signIn: typeof stack.signIn) => {
  const {accessToken: token, refreshToken} = await signIn(
    `${randomUUID()}@example.org`,
  );
  const plot = await stack.post('/saved/plots', {plotRef: cadastralRef}, token);
  const search = await stack.post(
    '/saved/searches',
    {name: town, areaMode: 'municipalities', communeCodes: [code]},
    token,
  );
  const bought = await stack.post('/dev/store/orders', {
    product: 'pass_24h',
    accountId: plot.body.userId,
  });
  const own = {
    id: [plot.body.id, search.body.id],
    refreshToken: [refreshToken],
    receipt: [bought.body.order.id],
  };
  return {token, own};
};

const assertWellAnswered = (
  answer: {status: number; headers: Headers; body: any},
  sent: unknown,
) => {
  const {status, headers, body} = answer;
  const story = `${status} for ${JSON.stringify(sent).slice(0, 600)}\n${status === 500 ? logLines.findLast(line => line.includes('stack')) : ''}`;
  assert.ok(
    status < 500 || (status === 503 && headers.has('retry-after')),
    story,
  );
  assert.ok(status < 400 || errorSchema.safeParse(body).success, story);
  assert.equal(headers.get('x-robots-tag'), 'noindex', story);
};

describe('every route, as a guest, a free user and a Pro user', () => {
  for (const route of routes) {
    const name = `${route.method} ${route.path}`;
    it(`${name} answers or refuses clearly`, {timeout: 300_000}, async () => {
      const statuses = [];
      for (const {token, own} of [
        {token: undefined, own: {}},
        await newUser(stack.signIn),
        await newUser(stack.signInWithPass),
      ]) {
        for (const parts of fc.sample(
          damaged(fitting(route.schema, {...KNOWN, ...own})),
          FUZZ,
        )) {
          const answer = await stack.call(route.method, urlOf(route, parts), {
            token,
            body: parts.body,
          });
          assertWellAnswered(answer, parts);
          statuses.push(answer.status);
        }
      }
      const hasSucceeded = statuses.some(status => status < 300);
      assert.equal(hasSucceeded, !ALWAYS_REFUSED.includes(name), `${statuses}`);
    });
  }

  it('refuses a body that is broken, of another type or too large', async () => {
    const {token, own} = await newUser(stack.signInWithPass);
    for (const route of routes.filter(({schema}) => schema.properties.body)) {
      const limit =
        route.path === '/share/resolve' ? MAX_SHARE_BODY_BYTES : MAX_BODY_BYTES;
      const [parts] = fc.sample(
        fitting(route.schema, {...KNOWN, ...own}),
        FUZZ,
      );
      for (const [payload, expected, type = 'application/json'] of [
        ['{"cut": ', 400],
        [' ', 400],
        ['{"__proto__": {"isPro": true}}', 400],
        ['['.repeat(20_000) + ']'.repeat(20_000), 400],
        ['0'.padEnd(limit), 400],
        ['0'.padEnd(limit + 1), 413],
        ['<a/>', 415, 'application/xml'],
      ] as [string, number, string?][]) {
        // Over a socket, a refused upload may be cut before its answer is read.
        const reply = await stack.app.inject({
          method: route.method as 'POST',
          url: urlOf(route, parts),
          headers: {authorization: `Bearer ${token}`, 'content-type': type},
          payload,
        });
        const sent = `${route.path} ${payload.slice(0, 20)}`;
        assert.equal(reply.statusCode, expected, sent);
        assertWellAnswered(
          {
            status: expected,
            headers: new Headers(reply.headers as any),
            body: reply.json(),
          },
          sent,
        );
      }
    }
  });

  it('refuses an unknown route, a broken address and a bad token in the same shape', async () => {
    for (const [path, expected, token] of [
      [`/nowhere/${cadastralRef}`, 404],
      [`/plots/${cadastralRef}%E0%A4%A/sheet`, 400],
      [`/plots/${cadastralRef}/sheet`, 401, 'not.a.token'],
    ] as [string, number, string?][]) {
      const answer = await stack.get(path, token);
      assert.equal(answer.status, expected, path);
      assertWellAnswered(answer, path);
    }
  });

  it('has logged each route’s pattern, and no address, email, plot, link or query', () => {
    const log = logLines.join('').toLowerCase();
    assert.match(
      log,
      /"route":"get \/plots\/:ref\/sheet","status":200,"ms":\d+/,
    );
    const street = address!.split(' ').slice(1, 4).join(' ');
    for (const secret of [
      ...refs,
      street,
      town,
      encodeURIComponent(town),
      place.addressId,
      point.lat.toFixed(7).slice(0, -3),
      '@example.org',
      'leboncoin',
      `/${x}/${y}`,
      'bearer ',
      'q=',
    ]) {
      assert.ok(!log.includes(secret.toLowerCase()), secret);
    }
  });
});
