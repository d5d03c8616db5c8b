import {clusterRows} from '../../../app/components/search/results/clusterRows';
import {resultsCsv} from '../../../app/components/search/results/resultsCsv';
import {createI18n} from '../../../app/i18n/createI18n';

const t = createI18n('fr').getFixedT('fr', 'search');

const row = (fields = {}): any => ({
  status: 'resolved',
  cadastralRef: '010040000E0366',
  communeName: 'Ambérieu-en-Bugey',
  address: null,
  distanceM: null,
  centroid: {lat: 45.96, lon: -0.35},
  areaM2: 1200,
  buildingCount: null,
  builtAreaM2: null,
  poolCount: 0,
  zoneType: 'U',
  certificate: null,
  ...fields,
});

const lineOf = (fields: object) =>
  resultsCsv([row(fields)], t).split('\r\n')[1];

test('the CSV suits French Excel, and leaves unknown figures empty', () => {
  expect(resultsCsv([row()], t)).toMatch(
    /^\ufeff"Référence cadastrale";"Adresse";/,
  );
  expect(lineOf({})).toBe(
    '"01004-000-0E-0366";;"Ambérieu-en-Bugey";1200;;;0;"U";;;;;;;;45,96;-0,35;',
  );
});

test.each(['=1+1', '+33 1', '-2', '@SUM(A1)', ' =1', '\t1'])(
  '%j stays text',
  address => {
    expect(lineOf({address})).toContain(`;"'${address}";`);
  },
);

test('quotes and semicolons stay within their cell', () => {
  expect(lineOf({address: 'Le "Clos";=1'})).toContain(';"Le ""Clos"";=1";');
});

test('pins gather far out and part close up, losing no row that has a point', () => {
  const points = [0, 0, 0.001, 0.5].map(lon => ({lat: 45, lon}));
  const rows = [...points, null].map(centroid => row({centroid}));
  const sizesAt = (zoom: number) =>
    clusterRows(rows, zoom).map(one => one.rows.length);
  expect([5, 12, 17, 19].map(sizesAt)).toEqual([
    [4],
    [3, 1],
    [2, 1, 1],
    [1, 1, 1, 1],
  ]);
});
