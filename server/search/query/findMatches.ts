import {hasCertificateFilter, plotFiltersOf} from '@lopin/domain/search';
import type {Db} from '../../atlas/database';
import {idRangeOf} from '../../atlas/ids';
import {unpackZone} from '../zoneShape';
import {
  plotCandidates,
  unresolvedCandidates,
  type Candidates,
} from './candidates';
import type {SearchJob} from './searchJob';
import {createShortlist, type Match, type Shortlist} from './shortlist';

/** A municipality to search. None of its rows has a key below `bestKey`. */
type Stop = {code: string; firstId: number; bestKey: number};

// Each query takes this many times more than the last, whose results narrow it.
const GROWTH = 4;

/** The municipalities that may hold the best rows come first. */
export const stopsOf = ({codes, sort, zone}: SearchJob): Stop[] =>
  codes
    .map((code, index) => {
      const firstId = idRangeOf(code).first;
      const bestKeys = {
        distance: (zone?.nearestPlotM[index] ?? 0) ** 2,
        reference: firstId,
        area: -Infinity,
        newest: -Infinity,
      };
      return {code, firstId, bestKey: bestKeys[sort]};
    })
    .sort((one, other) => one.bestKey - other.bestKey || 0);

/** They do when a filter cannot be checked on them, or the sort cannot place them. */
const unresolvedComeLast = ({filters, sort}: SearchJob) =>
  plotFiltersOf(filters).length > 0 || sort === 'area' || sort === 'reference';

/** The first `cap + 1` matches in these municipalities; the extra one tells that more exist. */
export const findMatches = (db: Db, job: SearchJob, stops: Stop[]): Match[] => {
  const zone = job.zone && unpackZone(job.zone);

  const take = (source: Candidates, batch: Stop[], shortlist: Shortlist) => {
    const {isUnresolved} = source;
    const query = {
      municipalities: JSON.stringify(batch.map(({firstId}) => firstId)),
      worstKey: shortlist.worstKey(),
    };
    // Twice what could enter, since a second page reads the index again.
    let [offset, limit] = [0, 2 * shortlist.size];
    for (;;) {
      const page = source.read({...query, offset, limit});
      for (const [hopedKey, id, lon, lat] of page) {
        if (!shortlist.admits({key: hopedKey, id, isUnresolved})) {
          return;
        }
        const isInside = !zone || zone.contains({lon, lat});
        const key = isInside ? source.confirm(id, hopedKey) : undefined;
        if (key !== undefined) {
          shortlist.add({key, id, isUnresolved});
        }
      }
      if (page.length < limit) {
        return;
      }
      [offset, limit] = [offset + limit, limit * GROWTH];
    }
  };

  const bestOf = (sources: Candidates[], size: number) => {
    const shortlist = createShortlist(size);
    let left = size > 0 ? stops : [];
    for (let count = 1; left.length > 0; count *= GROWTH) {
      const batch = left.slice(0, count);
      sources.forEach(source => take(source, batch, shortlist));
      const worstKey = shortlist.worstKey();
      left = left.slice(count).filter(({bestKey}) => bestKey <= worstKey);
    }
    return shortlist.matches;
  };

  const size = job.cap + 1;
  const plots = plotCandidates(db, job);
  if (!hasCertificateFilter(job.filters)) {
    return bestOf([plots], size);
  }
  const unresolved = unresolvedCandidates(db, job);
  if (!unresolvedComeLast(job)) {
    return bestOf([plots, unresolved], size);
  }
  const first = bestOf([plots], size);
  const last = bestOf([unresolved], size - first.length);
  return [...first, ...last.map(match => ({...match, key: Infinity}))];
};
