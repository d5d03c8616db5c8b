import {splitRef} from '@lopin/domain/cadastralRef';
import {isMostlyZoned, type PlanningZone} from '@lopin/domain/planning';
import type {Db} from '../database';
import {idRangeOf, plotIdOf} from '../ids';

export type ZoneFacts = Omit<PlanningZone, 'plotRef' | 'share'>;

export const zoneQueries = (db: Db) => {
  const ofPlot = db.prepare<
    {plotId: number; first: number},
    {facts: string; share: number}
  >(
    `SELECT facts, pair.value ->> 1 AS share
     FROM plot_zones CROSS JOIN json_each(shares) AS pair
       CROSS JOIN zones ON zones.id = :first + (pair.value ->> 0)
     WHERE plot_id = :plotId ORDER BY pair.key`,
  );
  const rnu = db.prepare<[string]>(
    'SELECT 1 FROM rnu_municipalities WHERE commune = ?',
  );

  return {
    /** Largest share first. With no zone, `isRnu` tells the RNU from a plan not published. */
    zonesOf: (ref: string): {items: PlanningZone[]; isRnu: boolean} => {
      const {communeCode} = splitRef(ref);
      const items = ofPlot
        .all({plotId: plotIdOf(ref), first: idRangeOf(communeCode).first})
        .map(({facts, share}) => ({
          plotRef: ref,
          ...(JSON.parse(facts) as ZoneFacts),
          share,
        }));
      const isRnu = rnu.get(communeCode) !== undefined;
      return {items: isRnu && !isMostlyZoned(items) ? [] : items, isRnu};
    },
  };
};
