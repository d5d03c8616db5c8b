import type {Sale, UnitType} from '@lopin/domain/sale';
import type {SaleRow} from '../sources/saleRow';

export type DeedRow = Omit<SaleRow, 'point'>;
export type DeedRows<Row = DeedRow> = [Row, ...Row[]];
type Deed = Omit<Sale, 'plotRef'>;

const MAIN_UNIT_TYPES: UnitType[] = ['house', 'flat', 'business'];
/** Those that the official statistics keep: an exchange's value is no market price. */
const MARKET_NATURES: Sale['nature'][] = ['sale', 'offPlan', 'auction'];
const LAND_MARKET_NATURES: Sale['nature'][] = [
  'sale',
  'buildingLand',
  'auction',
];
// A transfer for a token euro is a gift.
const TOKEN_PRICE = 1;

const groupRows = <Row>(
  rows: Row[],
  keyOf: (row: Row) => string,
): DeedRows<Row>[] => {
  const groups = new Map<string, DeedRows<Row>>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) {
      group.push(row);
    } else {
      groups.set(key, [row]);
    }
  }
  return [...groups.values()];
};

const landKey = (row: DeedRow) =>
  `${row.formerPlotRef ?? row.plotRef} ${row.landUse} ${row.landAreaM2}`;

const unitKey = (row: DeedRow) =>
  `${row.formerPlotRef ?? row.plotRef} ${row.unitType} ${row.builtAreaM2} ${row.rooms} ${row.lot}`;

/**
 * A unit repeats under each clause and land use. Rows that are alike under the
 * same one are twins, as in a block sold whole, unless they name the same lot.
 * Outbuildings have no area to tell them apart, and bear their home's lot number.
 */
const unitsOf = (rows: DeedRow[]): DeedRow[] =>
  groupRows(
    rows.filter(row => row.unitType),
    unitKey,
  ).flatMap(([first, ...others]) => [
    first,
    ...others.filter(
      row =>
        (!row.lot || row.unitType === 'outbuilding') &&
        row.clause === first.clause &&
        landKey(row) === landKey(first),
    ),
  ]);

const landAreaOf = (rows: DeedRow[]): number | null =>
  groupRows(rows, landKey).reduce(
    (total, [land]) => total + (land.landAreaM2 ?? 0),
    0,
  ) || null;

const countUnits = (units: DeedRow[]): Sale['units'] =>
  [...MAIN_UNIT_TYPES, 'outbuilding' as const]
    .map(type => ({
      type,
      count: units.filter(unit => unit.unitType === type).length,
    }))
    .filter(({count}) => count > 0);

const propertyTypeOf = (
  rows: DeedRows,
  [first, second]: Sale['units'],
): Sale['propertyType'] => {
  if (first) {
    return second && second.type !== 'outbuilding' ? 'mixed' : first.type;
  }
  // A home sold off-plan or as a lot often has no unit yet, and is not land.
  return rows[0].nature !== 'offPlan' &&
    rows.some(row => row.landAreaM2) &&
    rows.every(row => !row.lot)
    ? 'land'
    : 'unknown';
};

const perM2 = (price: number | null, areaM2: number | null, digits: number) =>
  (price &&
    price > TOKEN_PRICE &&
    areaM2 &&
    Number((price / areaM2).toFixed(digits))) ||
  null;

/** What all the rows of one deed say together. */
export const toDeed = (rows: DeedRows): Deed => {
  const [{date, price, nature}] = rows;
  const units = unitsOf(rows);
  const counts = countUnits(units);
  const propertyType = propertyTypeOf(rows, counts);
  const landAreaM2 = landAreaOf(rows);

  const [main, another] = units.filter(unit => unit.unitType !== 'outbuilding');
  const sold = !another && MARKET_NATURES.includes(nature) ? main : undefined;
  const builtAreaM2 = sold?.builtAreaM2 ?? null;
  const isLandOnMarket =
    propertyType === 'land' && LAND_MARKET_NATURES.includes(nature);

  return {
    date,
    price,
    nature,
    propertyType,
    units: counts,
    plotCount: new Set(rows.map(row => row.plotRef)).size,
    builtAreaM2,
    rooms: sold?.rooms ?? null,
    pricePerM2: perM2(price, builtAreaM2, 0),
    landAreaM2,
    // Farmland goes for cents.
    landPricePerM2: isLandOnMarket ? perM2(price, landAreaM2, 2) : null,
  };
};

// The publisher gives each row of a deed without a price an id of its own.
const deedKey = ({deedId, date, nature, price}: DeedRow) =>
  `${date} ${price === null ? nature : deedId}`;

/** The publisher moves the sales of a divided plot to one of its parts. */
const formerRefOf = (plotRef: string, rows: DeedRow[]) => {
  const refIn = (row: DeedRow) => row.formerPlotRef ?? row.plotRef;
  return rows.map(refIn).includes(plotRef)
    ? undefined
    : rows.filter(row => row.plotRef === plotRef).map(refIn)[0];
};

/** The deeds among `rows` that name a plot, newest first. */
export const salesOf = (plotRef: string, rows: DeedRow[]): Sale[] =>
  groupRows(rows, deedKey)
    .filter(deed =>
      deed.some(row => [row.plotRef, row.formerPlotRef].includes(plotRef)),
    )
    .map(deed => ({
      plotRef,
      formerPlotRef: formerRefOf(plotRef, deed),
      ...toDeed(deed),
    }))
    .sort(
      (a, b) => b.date.localeCompare(a.date) || (b.price ?? 0) - (a.price ?? 0),
    );
