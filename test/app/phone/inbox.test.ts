import {AppState} from 'react-native';
import {readAppLink} from '../../../app/navigation/readAppLink';
import {createInbox} from '../../../app/services/device/phone/inbox';

const settled = () => new Promise(resolve => setTimeout(resolve));

const listen = (...waiting) => {
  const native = {take: async () => waiting.splice(0), onArrival: jest.fn()};
  const received = [];
  createInbox(native).subscribe(incoming => received.push(incoming));
  return {
    waiting,
    received,
    signalArrival: native.onArrival.mock.lastCall[0],
    changeAppState: AppState.addEventListener.mock.lastCall[1],
  };
};

const share = (text, ageMs = 0) => ({text, receivedAt: Date.now() - ageMs});

test('what launched the app is delivered oldest first, unless it is days old', async () => {
  const link = {link: 'lopin://share', receivedAt: Date.now()};
  const {received} = listen(
    link,
    share('recent', 1000),
    share('old', 2 * 86_400_000),
  );
  await settled();
  expect(received).toEqual([
    {kind: 'share', listing: {text: 'recent'}},
    {kind: 'link', url: 'lopin://share'},
  ]);
});

test('a share that both arrives and wakes the app is delivered once', async () => {
  const inbox = listen();
  inbox.waiting.push(share('listing'));
  inbox.signalArrival();
  inbox.changeAppState('active');
  await settled();
  expect(inbox.received).toHaveLength(1);
});

test('a share that could not open the app is delivered when the user does', async () => {
  const inbox = listen();
  inbox.waiting.push({
    ...share('title'),
    url: 'https://example.org',
    html: '<p>',
  });
  inbox.changeAppState('active');
  await settled();
  expect(inbox.received).toEqual([
    {
      kind: 'share',
      listing: {text: 'title', url: 'https://example.org', html: '<p>'},
    },
  ]);
});

test.each([
  [
    'lopin://plot/75118000ao0018',
    {kind: 'plot', cadastralRef: '75118000AO0018'},
  ],
  [
    'lopin://plot/75118000AO0018/?from=mail',
    {kind: 'plot', cadastralRef: '75118000AO0018'},
  ],
  [
    'lopin://share?url=https%3A%2F%2Fa.fr%2F1%3Fb%3D2',
    {kind: 'share', listing: {url: 'https://a.fr/1?b=2'}},
  ],
  [
    'lopin://share?text=5%&url=https://a.fr/1?b=2',
    {kind: 'share', listing: {text: '5%', url: 'https://a.fr/1?b=2'}},
  ],
  [
    'lopin://share?text=Maison+%C3%A0+Albi',
    {kind: 'share', listing: {text: 'Maison à Albi'}},
  ],
  ['lopin://share', {kind: 'share', listing: {}}],
  ['lopin://plot/../me', null],
  ['lopin://inbox', null],
  ['https://example.org/lopin://share', null],
])('%s reads as %j', (link, target) => {
  expect(readAppLink(link)).toEqual(target);
});
