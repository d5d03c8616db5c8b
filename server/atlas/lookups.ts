import {setImmediate as nextTurn} from 'node:timers/promises';
import {splitRef} from '@lopin/domain/cadastralRef';
import type {LinkMethod} from '@lopin/domain/energy';
import type {Point} from '@lopin/domain/geo';
import type {Plot} from '@lopin/domain/plot';
import {refOfPlotId} from './ids';
import {linkHouseNumber, storedPlots} from './linking';
import type {Loading} from './loading';
import {FRANCE, type Part} from './parts';
import {holdsPlots} from './read/municipalities';
import type {AtlasReader} from './reader';

type HouseNumber = {communeCode: string; addressId: string; point?: Point};

/**
 * Questions that load what they need first, ahead of other work. Null always
 * means that there is no such plot: when the data is not there, they throw a 503.
 */
export const createLookups = (
  reader: AtlasReader,
  {ensure, request, whenReady}: Loading,
) => {
  const ensureMunicipalities = async () => {
    await ensure(FRANCE, ['boundaries'], 'tap');
    return reader.storedPart(FRANCE, 'boundaries')!;
  };

  /** False for a code under which no plot is filed; no source is asked about those. */
  const ensureIfKnown = async (code: string, part: Part) => {
    if (!reader.storedPart(code, part)) {
      await ensureMunicipalities();
      if (!reader.municipality(code) || !holdsPlots({code})) {
        return false;
      }
    }
    await ensure(code, [part], 'tap');
    return true;
  };

  return {
    ensureMunicipalities,

    findPlot: async (ref: string): Promise<Plot | null> =>
      (await ensureIfKnown(splitRef(ref).communeCode, 'plots'))
        ? reader.plot(ref)
        : null,

    findPlotAt: async (point: Point): Promise<Plot | null> => {
      let plot = reader.plotAt(point);
      if (plot) {
        // After the answer, which is the same either way. The atlas may have closed by then.
        nextTurn(plot.communeCode)
          .then(code => request(code, 'plots', 'background'))
          .catch(() => {});
        return plot;
      }
      await ensureMunicipalities();
      let failure: unknown;
      // Outlines are simplified, so near a border the plot may be a neighbour's.
      for (const {code} of reader.municipalitiesNear(point)) {
        await ensure(code, ['plots'], 'tap').catch(
          error => (failure ??= error),
        );
        plot = reader.plotAt(point);
        if (plot) {
          return plot;
        }
      }
      if (failure) {
        throw failure;
      }
      return null;
    },

    findPlotsWithin: async (point: Point, radiusM: number) => {
      await ensureMunicipalities();
      await Promise.all(
        reader
          .municipalitiesNear(point, radiusM)
          .map(({code}) => ensure(code, ['plots'], 'tap')),
      );
      return reader.plotsWithin(point, radiusM);
    },

    /** `point` places a house number that is newer than the loaded addresses. */
    findPlotOfAddress: async ({
      communeCode,
      addressId,
      point,
    }: HouseNumber): Promise<{
      plotRef: string;
      linkMethod: LinkMethod;
    } | null> => {
      if (!(await ensureIfKnown(communeCode, 'addresses'))) {
        return null;
      }
      const {plotRef, linkMethod} = reader.address(addressId) ?? {};
      if (plotRef && linkMethod) {
        return {plotRef, linkMethod};
      }
      const link =
        point && linkHouseNumber(storedPlots(reader.db, communeCode), point);
      return link
        ? {plotRef: refOfPlotId(link.plot_id), linkMethod: link.link_method}
        : null;
    },

    planningOf: async ({cadastralRef, communeCode}: Plot) => {
      await whenReady(communeCode, 'zoning');
      const {editionDate, loadedAt} = reader.storedPart(communeCode, 'zoning')!;
      return {...reader.zonesOf(cadastralRef), editionDate, loadedAt};
    },
  };
};
