import type {Batches} from '../../sources/batches';
import type {CoreSources} from '../../sources/coreSources';
import type {createPlanning} from '../../sources/planning';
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
      db
        .prepare(
          `INSERT INTO parts VALUES (:communeCode, :part, :editionDate, :now, :now, :rowCount)
           ON CONFLICT DO UPDATE SET edition_date = :editionDate, checked_at = :now,
             loaded_at = max(:now, loaded_at + 1), row_count = :rowCount`,
        )
        .run({communeCode, part, now: now().getTime(), ...edition}),

    /** Tells whoever caches by `loadedAt`, such as tiles, that some rows changed. */
    markChanged: (part: Part) =>
      db
        .prepare(
          'UPDATE parts SET loaded_at = max(?, loaded_at + 1) WHERE commune = ? AND part = ?',
        )
        .run(now().getTime(), communeCode, part),

    markChecked: (part: Loadable) =>
      db
        .prepare(
          'UPDATE parts SET checked_at = ? WHERE commune = ? AND part = ?',
        )
        .run(now().getTime(), communeCode, part),
  };
};

export type Job = ReturnType<typeof createJob>;
