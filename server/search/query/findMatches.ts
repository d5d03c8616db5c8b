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

  const visit = (
    route: Stop[],
    sources: Candidates[],
    shortlist: Shortlist,
  ) => {
    const mayHelp = ({bestKey, firstId}: Stop) =>
      shortlist.admits({key: bestKey, id: firstId, isUnresolved: false});
    let left = shortlist.size > 0 ? route.filter(mayHelp) : [];
    for (let count = 1; left.length > 0; count *= GROWTH) {
      const batch = left.slice(0, count);
      sources.forEach(source => take(source, batch, shortlist));
      left = left.slice(count).filter(mayHelp);
    }
    return shortlist.matches;
  };

  const best = createShortlist(job.cap + 1);
  const plots = plotCandidates(db, job);
  if (!hasCertificateFilter(job.filters)) {
    visit(stops, [plots], best);
    if (job.sort === 'newest') {
      // Unrated plots all tie, so the lowest references settle it.
      const byReference = stops
        .map(stop => ({...stop, bestKey: 0}))
        .sort((one, other) => one.firstId - other.firstId);
      visit(byReference, [plotCandidates(db, job, 'unrated')], best);
    }
    return best.matches;
  }
  const unresolved = unresolvedCandidates(db, job);
  if (!unresolvedComeLast(job)) {
    return visit(stops, [plots, unresolved], best);
  }
  const first = visit(stops, [plots], best);
  const last = visit(
    stops,
    [unresolved],
    createShortlist(best.size - first.length),
  );
  return [...first, ...last.map(match => ({...match, key: Infinity}))];
};
