import {after, before} from 'node:test';
import {newEmail} from './account';
import {startTestStack, tempDir, type TestStack} from './stack';

type Options = Parameters<typeof startTestStack>[0];

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A well-formed reference; accounts never ask whether the plot exists. */
export const plotRef = (number: number) =>
  `75118000AO${String(number).padStart(4, '0')}`;

/** The real server with no open data, which accounts do not need. */
export const startAccountServer = (options?: Options) =>
  startTestStack({dataDir: tempDir(), preload: [], ...options});

/** One server for the enclosing suite. Its fields are set once the suite starts. */
export const accountServerForSuite = (
  options?: () => Options | Promise<Options>,
) => {
  const stack = {} as TestStack;
  before(async () => {
    Object.assign(stack, await startAccountServer(await options?.()));
  });
  after(() => stack.close());
  return stack;
};

/** A signed-in client that renews its token when the clock has been moved. */
export const newUser = async (stack: TestStack, email = newEmail()) => {
  let tokens = await stack.signIn(email);
  const call = async (method: string, path: string, body?: unknown) => {
    const send = () =>
      stack.call(method, path, {body, token: tokens.accessToken});
    const answer = await send();
    if (answer.status !== 401) {
      return answer;
    }
    tokens = (await stack.post('/auth/refresh', tokens)).body;
    return send();
  };
  const read = async (path: string) => (await call('GET', path)).body;
  return {
    email,
    id: (await read('/me')).id as string,
    call,
    read,
    verify: (store: string, product: string, receipt: string) =>
      call('POST', '/purchases/verify', {store, product, receipt}),
  };
};

export type TestUser = Awaited<ReturnType<typeof newUser>>;
