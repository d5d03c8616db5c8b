import {rangeAfterTap} from '../../../app/components/search/builder/ratingRange';
import {
  draftOf,
  readDraft,
} from '../../../app/components/search/builder/readDraft';
import {searchDraftSlice} from '../../../app/redux/searchDraftSlice';

const blank = searchDraftSlice.getInitialState();
const inLyon = {...blank, municipalities: [{code: '69123', name: 'Lyon'}]};
const typing = (draft, typed) =>
  readDraft({...draft, typed: {...draft.typed, ...typed}});

test('typed areas become numbers, and an empty one is no filter', () => {
  const {request, faults} = typing(inLyon, {
    areaMin: '1 200 m²',
    areaMax: '1200,5',
  });
  expect(faults).toEqual({});
  expect(request.filters).toEqual({areaMin: 1200, areaMax: 1200.5});
});

test('a number that cannot be read is a fault, never a dropped filter', () => {
  expect(
    typing(inLyon, {areaMin: '2 ha', areaMax: '1,200', unbuiltAreaMin: '-1'})
      .faults,
  ).toEqual({
    'filters.areaMin': 'notANumber',
    'filters.areaMax': 'ambiguous',
    'filters.unbuiltAreaMin': 'negative',
  });
});

test('the fields of another mode are neither judged nor sent', () => {
  const origin = {kind: 'position', point: {lat: 45.7, lon: 4.8}};
  const {request, faults} = typing({...inLyon, origin}, {minutes: 'soon'});
  expect(faults).toEqual({});
  expect(request.origin).toBeUndefined();
});

test('a saved search fills the form that asks it again', () => {
  const saved = {
    areaMode: 'isodistance' as const,
    origin: {lat: 45.7, lon: 4.8},
    travelMode: 'bike' as const,
    distanceKm: 2.5,
    labels: {origin: '8 Rue Haute'},
    filters: {areaMax: 900, hasPool: false},
  };
  expect(readDraft(draftOf(saved))).toEqual({request: saved, faults: {}});
});

test.each([
  ['F', 'F'],
  ['GE', 'EFG'],
  ['BDB', 'CD'],
  ['AGD', 'D'],
  ['CC', ''],
])('tapping the classes %s selects %s', (taps, range) => {
  expect(([...taps] as any[]).reduce(rangeAfterTap, []).join('')).toBe(range);
});
