import {AxiosError} from 'axios';
import {signOut} from '../../app/auth/signOut';
import {selectUser, signedIn} from '../../app/redux/accountSlice';
import {openStore} from '../../app/redux/openStore';
import {accountApi} from '../../app/services/api/accountApi';
import {savedApi} from '../../app/services/api/savedApi';
import {memoryStorage} from '../support/memoryStorage';

const {me, deleteAccount, verifyPurchase} = accountApi.endpoints;
const UNEXPIRED = Buffer.from('{"exp":1}').toString('base64url');

jest.useFakeTimers();
const settle = () => jest.advanceTimersByTimeAsync(1);

/** A phone whose calls wait until the test answers them. */
const aPhone = async () => {
  const store = await openStore({
    storage: memoryStorage(),
    secureStorage: memoryStorage(),
    sharing: {forgetFiles: async () => {}},
    clock: {now: () => new Date(0)},
  } as any);
  const {http, session} = store.dispatch((_dispatch, _state, extra) => extra);
  const calls: any[] = [];
  http.defaults.adapter = config =>
    new Promise((resolve, reject) => {
      const answer = (status: number, data?: unknown) => {
        const response: any = {status, data, config, headers: {}};
        return status === 200
          ? resolve(response)
          : reject(new AxiosError('Failed', '', config, null, response));
      };
      calls.push({...config, answer});
    });
  const signIn = async (id: string) => {
    await session.start({
      accessToken: `${id}.${UNEXPIRED}.x`,
      refreshToken: id,
    });
    store.dispatch(signedIn({id} as any));
  };
  return {store, calls, signIn};
};

test('one user’s calls are neither answered to the next nor sent again as theirs', async () => {
  const {store, calls, signIn} = await aPhone();
  await signIn('first');
  store.dispatch(savedApi.endpoints.savedPlots.initiate());
  store.dispatch(deleteAccount.initiate());
  await settle();
  store.dispatch(signOut());
  await signIn('next');
  calls[0].answer(200, {items: [{note: 'private'}]});
  calls[1].answer(401);
  await settle();

  expect(store.getState().saved.plots).toEqual([]);
  expect(calls.map(({url}) => url)).toEqual([
    '/saved/plots',
    '/me',
    '/auth/session',
  ]);
});

test('an answer from before a purchase does not undo it by coming last', async () => {
  const {store, calls, signIn} = await aPhone();
  const withPass = {id: 'buyer', passUntil: '1970-01-02T00:00:00.000Z'};
  await signIn('buyer');
  store.dispatch(me.initiate());
  const verifying = store.dispatch(
    verifyPurchase.initiate({} as any, {track: false}),
  );
  await settle();
  calls[1].answer(200, {user: withPass});
  await verifying;
  calls[0].answer(200, {...withPass, passUntil: null});
  await settle();
  calls[2].answer(200, withPass);
  await settle();
  expect(selectUser(store.getState())).toEqual(withPass);
});

test('a maintenance page in place of an answer leaves the saved plots alone', async () => {
  const {store, calls, signIn} = await aPhone();
  await signIn('reader');
  const asking = store.dispatch(savedApi.endpoints.savedPlots.initiate());
  await settle();
  calls[0].answer(200, '<html>Back soon</html>');
  expect((await asking).error).toMatchObject({code: 'unreachable'});
  expect(store.getState().saved.plots).toEqual([]);
});
