import type {SourceName} from '../../sources/baseUrls';
import type {Batches} from '../../sources/batches';
import type {CoreSources} from '../../sources/coreSources';
import type {createPlanning} from '../../sources/planning';
import {SourceError} from '../../sources/SourceError';
import {idRangeOf} from '../ids';
import type {Loadable, Part, Priority, StoredPart} from '../parts';
import type {AtlasReader} from '../reader';
import {pacedLoop} from './pacing';
import {tablesIn} from './tables';

export type LoaderTools = {
  /** Over the connection that writes. */
  atlas: AtlasReader;
  sources: CoreSources & {planning: ReturnType<typeof createPlanning>};
};

export type Order = {communeCode: string; priority: Priority; sentAt: Date};

/** Runs under the write lock, so it does nothing but write. */
export type Write = () => void;

type Edition = Pick<StoredPart, 'editionDate' | 'rowCount'>;

/** Changes whenever something that a join read is written. */
const VERSION = `
  SELECT json_array(
    (SELECT json_group_array(loaded_at) FROM parts
     WHERE commune = :communeCode AND part IN (SELECT value FROM json_each(:parts))),
    (SELECT count(*) FROM placements WHERE commune = :communeCode))`;

/** Later than every other, even if the clock was set back. */
const NEXT_STAMP =
  'max(:now, ifnull((SELECT max(loaded_at) FROM parts), 0) + 1)';
const THIS_PART = 'commune = :communeCode AND part = :part';

/** The last few rows of a municipality may really go; more than these do not all at once. */
const FEW_ROWS = 3;

/** A provider in the middle of an upload answers "nothing", which must not erase what we hold. */
export const refuseIfEmptied = (
  source: SourceName,
  rows: unknown[],
  rowsHeld = 0,
) => {
  if (rows.length === 0 && rowsHeld > FEW_ROWS) {
    throw new SourceError(source, 'it now has nothing where it had data');
  }
};

/** What every task of the loader works with. */
export const createJob = (
  {atlas, sources}: LoaderTools,
  {communeCode, priority, sentAt}: Order,
) => {
  const {db} = atlas;
  const range = idRangeOf(communeCode);
  const each = pacedLoop(priority === 'tap');
  const receivedAt = Date.now();
  const now = () => new Date(sentAt.getTime() + Date.now() - receivedAt);
  const mark = (sql: string, values: object) =>
    db.prepare(sql).run({communeCode, now: now().getTime(), ...values});
  let skippedRows = 0;

  return {
    atlas,
    db,
    sources,
    communeCode,
    firstId: range.first,
    tables: tablesIn(db, range),
    callOptions: {isBackground: priority !== 'tap'},
    now,
    each,
    skippedRows: () => skippedRows,

    download: async <Item, Row>(
      batches: Batches<Item>,
      toRow: (item: Item) => Row,
    ): Promise<Row[]> => {
      const rows: Row[] = [];
      for await (const {items, skipped} of batches) {
        skippedRows += skipped;
        await each(items, item => rows.push(toRow(item)));
      }
      return rows;
    },

    /**
     * Joins without the lock, then writes in one transaction. If another job or
     * process replaced one of `partsRead` in between, it joins again.
     */
    commit: async (partsRead: readonly Part[], join: () => Promise<Write>) => {
      const version = db
        .prepare(VERSION)
        .pluck()
        .bind({communeCode, parts: JSON.stringify(partsRead)});
      const writeIfStill = db.transaction((joinedOn: unknown, write: Write) => {
        const isUnchanged = version.get() === joinedOn;
        if (isUnchanged) {
          write();
        }
        return isUnchanged;
      });
      let isWritten = false;
      while (!isWritten) {
        const joinedOn = version.get();
        isWritten = writeIfStill.immediate(joinedOn, await join());
      }
    },

    markLoaded: (part: Loadable, edition: Edition) =>
      mark(
        `REPLACE INTO parts
         VALUES (:communeCode, :part, :editionDate, ${NEXT_STAMP}, :now, :rowCount)`,
        {part, ...edition},
      ),

    /** Tells whoever caches by `loadedAt`, such as tiles, that some rows changed. */
    markChanged: (part: Part) =>
      mark(`UPDATE parts SET loaded_at = ${NEXT_STAMP} WHERE ${THIS_PART}`, {
        part,
      }),

    markChecked: (part: Part) =>
      mark(`UPDATE parts SET checked_at = :now WHERE ${THIS_PART}`, {part}),
  };
};

export type Job = ReturnType<typeof createJob>;
