import axios, {AxiosError} from 'axios';
import {openSession} from '../../app/auth/session';
import {memoryStorage} from '../support/memoryStorage';

const NOW_S = 1_900_000_000;
const REFUSED = {
  status: 401,
  data: {error: {code: 'unauthorized', message: ''}},
};

const tokensUntil = (exp: number) => ({
  accessToken: `x.${Buffer.from(JSON.stringify({exp})).toString('base64url')}.x`,
  refreshToken: `refresh-${exp}`,
});
const EXPIRED = tokensUntil(NOW_S);
/** Expired for the server, though not by the phone's clock. */
const STALE = tokensUntil(NOW_S + 60);
const FRESH = tokensUntil(NOW_S + 900);

const signedInWith = async (
  tokens: typeof FRESH,
  answerRefresh: () => any = () => ({status: 200, data: FRESH}),
) => {
  const keychain = new Map<string, string>();
  const device: any = {
    clock: {now: () => new Date(NOW_S * 1000)},
    secureStorage: memoryStorage(keychain),
  };
  const refresh = jest.fn(answerRefresh);
  const answer = ({url, headers: {Authorization: bearer}}: any) => {
    if (url === '/auth/refresh') {
      return refresh();
    }
    return !bearer || bearer === `Bearer ${FRESH.accessToken}`
      ? {status: 200, data: bearer ? 'user' : 'guest'}
      : REFUSED;
  };
  const http = axios.create({
    adapter: async config => {
      const response = {headers: {}, config, ...(await answer(config))};
      if (response.status !== 200) {
        throw new AxiosError(
          'Failed',
          '',
          config,
          null,
          response.status && response,
        );
      }
      return response;
    },
  });
  const onExpired = jest.fn();
  const session = await openSession(device, http, onExpired);
  await session.start(tokens);
  const whoAmI = async () => (await http.get('/who')).data;
  return {session, whoAmI, refresh, onExpired, keychain};
};

test.each([
  ['the phone', EXPIRED],
  ['the server alone', STALE],
])('calls share one refresh when %s sees the expiry', async (_who, tokens) => {
  const {whoAmI, refresh, keychain} = await signedInWith(tokens);
  expect(await Promise.all([whoAmI(), whoAmI(), whoAmI()])).toEqual([
    'user',
    'user',
    'user',
  ]);
  expect(refresh).toHaveBeenCalledTimes(1);
  expect([...keychain.values()].join()).toContain(FRESH.refreshToken);
});

test('a refused refresh ends the session once, and reading goes on as a guest', async () => {
  const {whoAmI, onExpired, keychain} = await signedInWith(
    STALE,
    () => REFUSED,
  );
  expect(await Promise.all([whoAmI(), whoAmI()])).toEqual(['guest', 'guest']);
  expect(onExpired).toHaveBeenCalledTimes(1);
  expect(keychain.size).toBe(0);
});

test.each([
  ['no answer', {}],
  ['a server fault', {status: 503}],
  ['a proxy’s 401', {status: 401, data: '<html>'}],
  ['a hotspot’s page', {status: 200, data: '<html>'}],
])('%s to a refresh signs nobody out', async (_what, answer) => {
  const {whoAmI, refresh, onExpired} = await signedInWith(EXPIRED);
  refresh.mockReturnValueOnce(answer);
  await expect(whoAmI()).rejects.toThrow();
  expect(await whoAmI()).toBe('user');
  expect(onExpired).not.toHaveBeenCalled();
});

test('a call refused again after its refresh is not repeated for ever', async () => {
  const {whoAmI, refresh} = await signedInWith(STALE, () => ({
    status: 200,
    data: STALE,
  }));
  await expect(whoAmI()).rejects.toThrow();
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('a refresh that lands after signing out is dropped', async () => {
  const {session, whoAmI, keychain} = await signedInWith(EXPIRED, async () => {
    await session.end();
    return {status: 200, data: FRESH};
  });
  expect(await whoAmI()).toBe('guest');
  expect(keychain.size).toBe(0);
});
