import {departmentOf} from '@lopin/domain/commune';
import type {Plot} from '@lopin/domain/plot';
import {salesWindowStart, type SalesData} from '@lopin/domain/sale';
import type {Section, Source} from '@lopin/domain/sheet';
import {toDay} from '@lopin/domain/wire';
import {milliseconds} from 'date-fns/milliseconds';
import {LRUCache} from 'lru-cache';
import type {Clock} from '../runtime';
import type {CoreSources} from '../sources/coreSources';
import {shareInFlight} from '../sources/shareInFlight';
import {salesOf, type DeedRow} from './deed';
import {neighbourhoodPrices} from './neighbourhood';
import type {SalesStore} from './salesStore';

type SoldPlot = Pick<Plot, 'cadastralRef' | 'communeCode' | 'centroid'>;
type Dating = Pick<Source, 'date' | 'dateKind'>;
type PlotSales = Omit<Section<'sales'>, 'source'> & Dating;
type SectionRows = {rows: DeedRow[]; fetchedOn: string};

/** Alsace and Moselle keep their own land book; Mayotte is not published. */
const UNPUBLISHED_DEPARTMENTS = ['57', '67', '68', '976'];
const SECTION_ID_LENGTH = 10;
const MAX_CACHED_ROWS = 100_000;
const SECTION_TTL_MS = milliseconds({days: 1});

const NOT_COVERED: PlotSales = {
  status: 'notCovered',
  reason: 'salesNotPublished',
  data: null,
  date: null,
  dateKind: 'edition',
};

const answer = (data: SalesData, dating: Dating): PlotSales => ({
  status: data.items.length > 0 ? 'ok' : 'empty',
  data,
  ...dating,
});

/** The content of a sheet's sales section. */
export const createPlotSales = (
  store: SalesStore,
  salesApi: CoreSources['salesApi'],
  clock: Clock,
) => {
  const sections = new LRUCache<string, SectionRows>({
    maxSize: MAX_CACHED_ROWS,
    sizeCalculation: ({rows}) => rows.length + 1,
    ttl: SECTION_TTL_MS,
  });
  const share = shareInFlight<SectionRows>();

  /** The API may hold only part of a deed, so no price is divided by an area. */
  const fromSectionApi = async (
    ref: string,
    since: string,
    waiter?: AbortSignal,
  ) => {
    const sectionId = ref.slice(0, SECTION_ID_LENGTH);
    const fetchSection = async (signal: AbortSignal) => {
      const rows = await salesApi.sectionOf(ref, {signal});
      const section = {rows, fetchedOn: toDay(clock.now())};
      sections.set(sectionId, section);
      return section;
    };
    const {rows, fetchedOn} =
      sections.get(sectionId) ?? (await share(sectionId, fetchSection, waiter));
    const items = salesOf(ref, rows)
      .filter(({date}) => date >= since)
      .map(sale => ({...sale, pricePerM2: null, landPricePerM2: null}));
    return answer(
      {items, period: null, isProvisional: true, neighbourhood: []},
      {date: fetchedOn, dateKind: 'retrieved'},
    );
  };

  return async (
    {cadastralRef, communeCode, centroid}: SoldPlot,
    signal?: AbortSignal,
  ): Promise<PlotSales> => {
    const since = salesWindowStart(clock.now());
    const sales = store.current();
    if (UNPUBLISHED_DEPARTMENTS.includes(departmentOf(communeCode))) {
      return {...NOT_COVERED, date: sales?.release.editionDate ?? null};
    }
    if (!sales) {
      return fromSectionApi(cadastralRef, since, signal);
    }
    const {editionDate, period: published} = sales.release;
    const today = toDay(clock.now());
    const period = {
      from: published.from > since ? published.from : since,
      to: published.to < today ? published.to : today,
    };
    return answer(
      {
        items: salesOf(cadastralRef, sales.rowsOf(cadastralRef, since)),
        period: period.from <= period.to ? period : null,
        isProvisional: false,
        neighbourhood: neighbourhoodPrices(
          sales.pricesAround(centroid, period.from),
          period,
        ),
      },
      {date: editionDate, dateKind: 'edition'},
    );
  };
};
