import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {shareInFlight} from '../../../server/sources/shareInFlight';

const setUp = () => {
  const share = shareInFlight<string>();
  const calls: {
    signal: AbortSignal;
    resolve: (value: string) => void;
    reject: (error: Error) => void;
  }[] = [];
  const ask = (key: string, waiter?: AbortSignal) =>
    share(
      key,
      signal =>
        new Promise((resolve, reject) => calls.push({signal, resolve, reject})),
      waiter,
    );
  return {calls, ask};
};

describe('a call in flight', () => {
  it('is shared by those who ask for the same key', async () => {
    const {calls, ask} = setUp();
    const answers = Promise.all([ask('a'), ask('a'), ask('b')]);
    calls.forEach(({resolve}, index) => resolve(`call ${index}`));
    assert.deepEqual(await answers, ['call 0', 'call 0', 'call 1']);
  });

  it('is dropped only when its last waiter leaves, and the next one starts anew', async () => {
    const {calls, ask} = setUp();
    const [first, second] = [new AbortController(), new AbortController()];
    const [one, other] = [ask('a', first.signal), ask('a', second.signal)];
    first.abort();
    await assert.rejects(one, {name: 'AbortError'});
    assert.equal(calls[0]!.signal.aborted, false);
    second.abort();
    await assert.rejects(other, {name: 'AbortError'});
    assert.equal(calls[0]!.signal.aborted, true);

    const late = ask('a');
    calls[0]!.reject(new Error('aborted'));
    calls[1]!.resolve('fresh');
    assert.equal(await late, 'fresh');
  });

  it('is not remembered once it has failed', async () => {
    const {calls, ask} = setUp();
    const failing = ask('a');
    calls[0]!.reject(new Error('down'));
    await assert.rejects(failing, /down/);
    void ask('a');
    assert.equal(calls.length, 2);
  });
});
