import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  accountServerForSuite,
  MINUTE,
  newUser,
  plotRef,
} from '../../support/accountServer';

const PARIS = {areaMode: 'municipalities', communeCodes: ['75118']};

const KINDS = [
  {
    path: '/saved/plots',
    max: 500,
    label: 'note',
    longest: 500,
    nth: (n: number) => ({plotRef: plotRef(n)}),
  },
  {
    path: '/saved/searches',
    max: 200,
    label: 'name',
    longest: 60,
    nth: (n: number) => ({...PARIS, name: `Search ${n}`}),
  },
];

describe('saved items', () => {
  const stack = accountServerForSuite();

  for (const {path, max, label, longest, nth} of KINDS) {
    test(`${path}: a guest is refused before any input is judged`, async () => {
      assert.equal((await stack.get(path)).status, 401);
      assert.equal((await stack.post(path, {})).status, 401);
    });

    test(`${path}: saving twice makes one item, which every phone sees`, async () => {
      const phone = await newUser(stack);
      const tablet = await newUser(stack, phone.email);
      const [first, second] = await Promise.all(
        [phone, tablet].map(user => user.call('POST', path, nth(1))),
      );
      assert.deepEqual(first!.body, second!.body);
      assert.deepEqual(await tablet.read(path), {items: [first!.body]});
    });

    test(`${path}: nobody reads or changes another’s item`, async () => {
      const [owner, other] = [await newUser(stack), await newUser(stack)];
      const {body: item} = await owner.call('POST', path, nth(1));
      const itemPath = `${path}/${item.id}`;
      assert.deepEqual(await other.read(path), {items: []});
      assert.equal(
        (await other.call('PATCH', itemPath, {[label]: 'x'})).status,
        404,
      );
      assert.equal((await other.call('DELETE', itemPath)).status, 404);
      await other.call('POST', path, {...item, [label]: 'x'});
      assert.deepEqual(await owner.read(path), {items: [item]});
    });

    test(`${path}: the ${label} stays text, up to ${longest} characters`, async () => {
      const user = await newUser(stack);
      const {body: item} = await user.call('POST', path, nth(1));
      const edit = (text: string) =>
        user.call('PATCH', `${path}/${item.id}`, {[label]: text});
      const text =
        "'; DROP TABLE users; -- <b>é</b>".padEnd(longest - 1, '.') + '🏡';
      await edit(text);
      assert.equal((await edit(`${text}.`)).body.error.field, label);
      assert.equal((await user.read(path)).items[0][label], text);
    });

    test(`${path}: an item saved back after its deletion returns to its place`, async () => {
      const user = await newUser(stack);
      const {body: older} = await user.call('POST', path, {
        ...nth(1),
        [label]: 'older',
      });
      stack.clock.advance(MINUTE);
      await user.call('POST', path, {...nth(2), [label]: 'newer'});
      const labels = async () =>
        (await user.read(path)).items.map((item: any) => item[label]);
      await user.call('DELETE', `${path}/${older.id}`);
      assert.deepEqual(await labels(), ['newer']);
      await user.call('POST', path, older);
      assert.deepEqual(await labels(), ['newer', 'older']);
    });

    test(`${path}: a full list of ${max} refuses only what is new`, async () => {
      const user = await newUser(stack);
      for (let n = 1; n <= max; n++) {
        await user.call('POST', path, nth(n));
      }
      const {status, body} = await user.call('POST', path, nth(max + 1));
      assert.deepEqual([status, body.error.code], [400, 'limit_reached']);
      assert.equal((await user.call('POST', path, nth(1))).status, 200);
      assert.equal((await user.read(path)).items.length, max);
    });
  }

  test('saving a plot again, however it is spelt, keeps its note', async () => {
    const user = await newUser(stack);
    await user.call('POST', '/saved/plots', {
      plotRef: plotRef(18),
      note: 'Visit',
    });
    const {body} = await user.call('POST', '/saved/plots', {
      plotRef: '75118 000 ao 0018',
    });
    assert.equal(body.note, 'Visit');
  });

  test('a search comes back whole, and obeys the rules of searches', async () => {
    const user = await newUser(stack);
    const search = {
      name: 'Near work',
      areaMode: 'isochrone',
      origin: {lat: 48.89, lon: 2.33},
      minutes: 15,
      travelMode: 'bike',
      filters: {energyMin: 'F', areaMin: 120.5, hasPool: false},
    };
    await user.call('POST', '/saved/searches', search);
    const [saved] = (await user.read('/saved/searches')).items;
    assert.deepEqual(saved, {...saved, ...search});
    for (const fault of [{minutes: 61}, {name: '  '}]) {
      const {body} = await user.call('POST', '/saved/searches', {
        ...search,
        ...fault,
      });
      assert.deepEqual([body.error.field], Object.keys(fault));
    }
  });
});
