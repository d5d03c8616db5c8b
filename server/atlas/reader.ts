import {workerData} from 'node:worker_threads';
import type {WorkerData} from '../workers/startWorkers';
import {openForReading, type Db} from './database';
import type {Loadable, StoredPart} from './parts';
import {certificateQueries} from './read/certificates';
import {municipalityQueries} from './read/municipalities';
import {plotQueries} from './read/plots';
import {shapeQueries} from './read/shapes';
import {zoneQueries} from './read/zones';

/** Synchronous answers from what is on disk now. Nothing here loads anything. */
export const createReader = (db: Db) => {
  const storedPart = db.prepare<[string, Loadable], StoredPart>(
    `SELECT edition_date AS editionDate, loaded_at AS loadedAt,
       checked_at AS checkedAt, row_count AS rowCount
     FROM parts WHERE commune = ? AND part = ?`,
  );
  return {
    db,
    storedPart: (code: string, part: Loadable): StoredPart | null =>
      storedPart.get(code, part) ?? null,
    ...municipalityQueries(db),
    ...plotQueries(db),
    ...certificateQueries(db),
    ...zoneQueries(db),
    ...shapeQueries(db),
  };
};

export type AtlasReader = ReturnType<typeof createReader>;

let ofThisThread: AtlasReader | undefined;

/** The read-only atlas of a pool worker, opened on first use. */
export const workerAtlas = (): AtlasReader =>
  (ofThisThread ??= createReader(
    openForReading((workerData as WorkerData).stateDir),
  ));
