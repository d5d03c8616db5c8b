import {shortRef} from '../cadastralRef';
import {FORMATS} from '../format';
import type {Language} from '../language';
import type {NeighbourhoodPrices, Sale, SalesData} from '../sale';
import {joined, present} from './parts';
import {SALES_TEXT} from './text/sales';

/** The source gives a home's whole area even when a share of it, or a landing, was sold. */
const SUSPECT_SHARE_OF_MEDIAN = 0.25;

const describe = (units: Sale['units'], language: Language) => {
  const text = SALES_TEXT[language];
  const [first] = units;
  return units.length === 1 && first?.count === 1
    ? text.properties[first.type]
    : units.map(({type, count}) => text.units[type](count)).join(', ');
};

export const wordSale = (sale: Sale, language: Language) => {
  const text = SALES_TEXT[language];
  const format = FORMATS[language];
  const title =
    describe(sale.units, language) || text.properties[sale.propertyType];
  const mainUnits = sale.units.filter(({type}) => type !== 'outbuilding');
  return {
    title,
    briefTitle:
      sale.plotCount > 1
        ? text.plots(sale.plotCount)
        : describe(mainUnits, language) || title,
    value: sale.price ? format.euros(sale.price) : text.noPrice,
    lines: present(
      joined(
        format.date(sale.date),
        sale.nature !== 'sale' && text.natures[sale.nature],
      ),
      joined(
        !!sale.builtAreaM2 && format.area(sale.builtAreaM2),
        !!sale.rooms && text.rooms(sale.rooms),
        !!sale.pricePerM2 && format.eurosPerM2(sale.pricePerM2),
      ),
      joined(
        !!sale.landAreaM2 && text.land(format.area(sale.landAreaM2)),
        !!sale.landPricePerM2 && format.eurosPerM2(sale.landPricePerM2),
      ),
      sale.plotCount > 1 && text.severalPlots(sale.plotCount),
      sale.formerPlotRef && text.formerPlot(shortRef(sale.formerPlotRef)),
    ),
  };
};

const wordPrices = (prices: NeighbourhoodPrices, language: Language) => {
  const text = SALES_TEXT[language].nearby;
  const format = FORMATS[language];
  return {
    title: text.titles[prices.propertyType],
    value: format.eurosPerM2(prices.median),
    lines: [
      text.middleHalf(
        format.euros(prices.lowerQuartile),
        format.eurosPerM2(prices.upperQuartile),
      ),
      text.basis(
        format.number(prices.count),
        format.distance(prices.radiusM),
        format.month(prices.period.from),
        format.month(prices.period.to),
      ),
    ],
  };
};

const hasSuspectPrice = ({items, neighbourhood}: SalesData) =>
  neighbourhood.some(({propertyType, median}) =>
    items.some(
      sale =>
        sale.propertyType === propertyType &&
        (sale.pricePerM2 ?? median) < median * SUSPECT_SHARE_OF_MEDIAN,
    ),
  );

/** All but the sales themselves, which are worded one by one as they are shown. */
export const wordSales = (data: SalesData, language: Language) => {
  const text = SALES_TEXT[language];
  const {date} = FORMATS[language];
  return {
    notes: present(
      data.period && text.period(date(data.period.from), date(data.period.to)),
      data.isProvisional &&
        (data.items.length > 0 ? text.provisional : text.provisionalNone),
      hasSuspectPrice(data) && text.suspectPrice,
    ),
    nearby: data.neighbourhood.length > 0 && {
      heading: text.nearby.heading,
      caveat: text.nearby.caveat,
      entries: data.neighbourhood.map(prices => wordPrices(prices, language)),
    },
  };
};
