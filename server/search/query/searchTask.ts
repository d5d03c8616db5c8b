import type {Db} from '../../atlas/database';
import {isStale, type Part} from '../../atlas/parts';
import {workerAtlas} from '../../atlas/reader';
import {findMatches, stopsOf} from './findMatches';
import {readRows} from './readRows';
import type {SearchJob} from './searchJob';

/** When each of these municipalities had the part last checked; absent if not loaded. */
const checksOf = (db: Db, codes: string[], part: Part) =>
  new Map(
    db
      .prepare<[string, Part], [string, number]>(
        `SELECT commune, checked_at FROM json_each(?)
         CROSS JOIN parts ON commune = value AND part = ?`,
      )
      .raw()
      .all(JSON.stringify(codes), part),
  );

const search = (db: Db, job: SearchJob) => {
  const loaded = job.parts.map(part => ({
    part,
    checks: checksOf(db, job.codes, part),
  }));
  const isReady = ({code}: {code: string}) =>
    loaded.every(({checks}) => checks.has(code));
  const stops = stopsOf(job);
  const ready = stops.filter(isReady);

  const matches = findMatches(db, job, ready);
  const truncated = matches.length > job.cap;
  const listed = matches.slice(0, job.cap);
  const {rows, unplaced} = readRows(db, job, listed);

  const lastKey = truncated ? listed.at(-1)!.key : Infinity;
  const relevant = stops.filter(({bestKey}) => bestKey <= lastKey);
  const stale: {code: string; part: Part}[] = [];
  let checkedAt = job.now.getTime();
  for (const {code} of relevant.filter(isReady)) {
    for (const {part, checks} of loaded) {
      const check = {checkedAt: checks.get(code)!};
      checkedAt = Math.min(checkedAt, check.checkedAt);
      if (isStale(part, check, job.now)) {
        stale.push({code, part});
      }
    }
  }
  const listedCodes = [...new Set(rows.map(row => row.communeCode))];
  const detailed = checksOf(db, listedCodes, 'certificates');

  return {
    // Text crosses threads far faster than 500 outlines, and spares the HTTP thread the work.
    itemsJson: JSON.stringify(rows),
    count: rows.length,
    truncated,
    readyCount: ready.length,
    checkedAt,
    stale,
    unplaced,
    /** Not loaded, though they could change the answer; the likeliest first. */
    missing: relevant.filter(stop => !isReady(stop)).map(({code}) => code),
    /** Listed without their addresses and certificates. */
    undetailed: listedCodes.filter(code => !detailed.has(code)),
  };
};

/** One transaction, so that a load in between cannot mix two states of the atlas. */
const searchTask = (job: SearchJob) => {
  const {db} = workerAtlas();
  return db.transaction(search)(db, job);
};

export type Findings = ReturnType<typeof searchTask>;

export default searchTask;
