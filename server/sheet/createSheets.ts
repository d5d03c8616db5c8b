import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Plot} from '@lopin/domain/plot';
import {buildSections} from '@lopin/domain/sectionState';
import {
  isProSection,
  SECTION_NAMES,
  type Section,
  type SectionName,
  type Sheet,
} from '@lopin/domain/sheet';
import {LRUCache} from 'lru-cache';
import type {Atlas} from '../atlas/openAtlas';
import {ApiError} from '../http/ApiError';
import type {openSales} from '../sales/openSales';
import {shareInFlight} from '../sources/shareInFlight';
import {atlasReaders, identityOf} from './atlasReaders';
import {credited, withoutData} from './credit';
import {geohazardReader} from './geohazard';
import {noiseReader} from './noise';
import {planningDetailReader} from './planningDetail';
import {asMissing, type ContextStores, type Reader} from './reading';
import {riskReports, risksReader} from './risks';
import {withPatience} from './waiting';

type Stores = ContextStores & {
  atlas: Atlas;
  sales: ReturnType<typeof openSales>;
};
type Viewer = {isPro: boolean};

/** With the atlas's own wait for the plot, an answer comes within 30 s. */
const SECTION_PATIENCE_MS = 17_000;
/** How long the calls that a sheet starts stay queued, for its reader to come and wait. */
const HEAD_START_MS = 2000;

const createReaders = (stores: Stores): {[N in SectionName]: Reader<N>} => {
  const reportOf = riskReports(stores);
  return {
    ...atlasReaders(stores.atlas),
    sales: (plot, signal) => stores.sales.ofPlot(plot, signal),
    risks: risksReader(stores, reportOf),
    noise: noiseReader(stores),
    geohazard: geohazardReader(stores, reportOf),
    planningDetail: planningDetailReader(stores),
  };
};

/** Identity never lacks data: only its addresses can be late or missing. */
const unanswered = (
  name: SectionName,
  plot: Plot,
  status: 'loading' | 'unavailable',
) =>
  name === 'identity'
    ? credited(name, plot, identityOf(plot))
    : withoutData(name, plot, status);

const toSheet = (
  plot: Plot,
  sectionOf: (name: SectionName) => Section,
): Sheet => {
  const sections = buildSections(sectionOf);
  return {plot: sections.identity.data ?? plot, sections};
};

const keyOf = (plot: Plot, name: SectionName) => `${plot.cadastralRef}/${name}`;

export const createSheets = (stores: Stores) => {
  const readers = createReaders(stores);
  const share = shareInFlight<Section>();
  // Failures are not cached, so without this a client that only polls the
  // whole sheet would see `loading` for as long as a source is down.
  const unclaimed = new LRUCache<string, Section>({max: 500, ttl: 10_000});

  const plotOf = async (ref: string): Promise<Plot> => {
    const plot = await stores.atlas.findPlot(ref);
    if (!plot) {
      throw new ApiError(
        404,
        'no_plot',
        'This reference is not on the plan. The plot may have been divided or renumbered.',
      );
    }
    return plot;
  };

  const read = async <Name extends SectionName>(
    name: Name,
    plot: Plot,
    signal: AbortSignal,
  ): Promise<Section> => {
    const reading = await withPatience(
      SECTION_PATIENCE_MS,
      patience => readers[name](plot, patience),
      signal,
    ).catch(asMissing(stores.log));
    return reading
      ? credited(name, plot, reading)
      : unanswered(name, plot, 'unavailable');
  };

  const sectionFor = async (
    {isPro}: Viewer,
    plot: Plot,
    name: SectionName,
    signal?: AbortSignal,
  ): Promise<Section> =>
    isProSection(name) && !isPro
      ? withoutData(name, plot, 'locked')
      : share(keyOf(plot, name), wanted => read(name, plot, wanted), signal);

  return {
    /** What is on disk. The other sections are `loading`, and have been asked for. */
    atOnce: async (ref: string, viewer: Viewer): Promise<Sheet> => {
      const plot = await plotOf(ref);
      const ready: Partial<Record<SectionName, Section>> = {};
      let isSent = false;
      const start = async (name: SectionName, signal: AbortSignal) => {
        ready[name] = await sectionFor(viewer, plot, name, signal);
        if (isSent) {
          unclaimed.set(keyOf(plot, name), ready[name]);
        }
      };
      // Booked first, so that it comes before the cache's calls to sources.
      const turn = nextTurn();
      void withPatience(HEAD_START_MS, signal =>
        Promise.allSettled(SECTION_NAMES.map(name => start(name, signal))),
      );
      await turn;
      isSent = true;
      return toSheet(
        plot,
        name =>
          ready[name] ??
          unclaimed.get(keyOf(plot, name)) ??
          unanswered(name, plot, 'loading'),
      );
    },

    /** Waits for one section, asking again for whatever failed before. */
    section: async (
      ref: string,
      name: SectionName,
      viewer: Viewer,
      signal?: AbortSignal,
    ): Promise<Section> => {
      const plot = await plotOf(ref);
      const section = await sectionFor(viewer, plot, name, signal);
      unclaimed.delete(keyOf(plot, name));
      return section;
    },

    /** Waits for every section, so that none is `loading`. */
    settled: async (
      ref: string,
      viewer: Viewer,
      signal?: AbortSignal,
    ): Promise<Sheet> => {
      const plot = await plotOf(ref);
      const inOrder = await Promise.all(
        SECTION_NAMES.map(name => sectionFor(viewer, plot, name, signal)),
      );
      return toSheet(plot, name => inOrder[SECTION_NAMES.indexOf(name)]!);
    },
  };
};
