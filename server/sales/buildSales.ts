import {renameSync, rmSync} from 'node:fs';
import {setImmediate as nextTurn} from 'node:timers/promises';
import Database from 'better-sqlite3';
import type {Batches} from '../sources/batches';
import type {SaleRow} from '../sources/saleRow';
import type {SalesFile} from '../sources/salesFiles';
import {SourceError} from '../sources/SourceError';
import {toDeed, type DeedRows} from './deed';
import {isComparable} from './neighbourhood';
import {
  bandOf,
  FINISHING_STEPS,
  packRows,
  SALES_FORMAT,
  salesPaths,
  TABLES,
  versionOf,
} from './schema';

export type SalesProgress = {
  file: string;
  fileNumber: number;
  fileCount: number;
  /** Read so far in this file. */
  rows: number;
};

type Build = {
  stateDir: string;
  files: SalesFile[];
  rowsOf: (file: SalesFile) => Batches<SaleRow>;
  onProgress: (progress: SalesProgress) => void;
  signal: AbortSignal;
};

const CACHE_KB = 64 * 1024;
const ROWS_BETWEEN_REPORTS = 100_000;
/** Past both, so many plots would read as never sold that the file is refused. */
const MAX_SKIPPED = {rows: 100, share: 0.01};

/** Goes on with an interrupted build of the same release, or else starts afresh. */
const openBuild = (path: string, versions: string[]) => {
  const earlier = new Database(path);
  if (earlier.pragma('user_version', {simple: true}) === SALES_FORMAT) {
    const loaded = earlier
      .prepare<[], string>('SELECT version FROM files')
      .pluck()
      .all();
    if (loaded.every(version => versions.includes(version))) {
      return {db: earlier, loaded};
    }
  }
  earlier.close();
  rmSync(path);
  return {db: new Database(path).exec(TABLES), loaded: [] as string[]};
};

const runWriter = (db: Database.Database) => {
  const addRun = db.prepare('INSERT INTO runs VALUES (?, ?, ?, ?, ?)');
  const addPlot = db.prepare('INSERT INTO plot_deeds VALUES (?, ?)');
  const addPrice = db.prepare(
    'INSERT INTO home_prices VALUES (?, ?, ?, ?, ?, ?, ?)',
  );

  return (run: DeedRows<SaleRow>) => {
    const [{deedId, date, nature, price}] = run;
    addRun.run(deedId, date, nature, price, packRows(run));

    const refs = new Set<string>();
    for (const {plotRef, formerPlotRef} of run) {
      refs.add(plotRef).add(formerPlotRef ?? plotRef);
    }
    for (const ref of refs) {
      addPlot.run(ref, deedId);
    }

    const home = run.find(
      ({unitType}) => unitType === 'house' || unitType === 'flat',
    );
    if (home?.point) {
      const {pricePerM2} = toDeed(run);
      const {lat, lon} = home.point;
      if (isComparable(pricePerM2)) {
        addPrice.run(
          home.unitType,
          bandOf(lat),
          lon,
          lat,
          date,
          pricePerM2,
          deedId,
        );
      }
    }
  };
};

/** One transaction a file, so that a kill loses only the file in hand. */
const loadFile = async (
  db: Database.Database,
  file: SalesFile,
  {files, rowsOf, onProgress}: Build,
) => {
  const write = runWriter(db);
  let run: DeedRows<SaleRow> | undefined;
  let [rows, skipped, reported] = [0, 0, 0];
  const report = () => {
    reported = rows;
    onProgress({
      file: file.name,
      fileNumber: files.indexOf(file) + 1,
      fileCount: files.length,
      rows,
    });
  };

  db.exec('BEGIN');
  for await (const batch of rowsOf(file)) {
    for (const row of batch.items) {
      if (run?.[0].deedId === row.deedId) {
        run.push(row);
        continue;
      }
      if (run) {
        write(run);
      }
      run = [row];
    }
    rows += batch.items.length;
    skipped += batch.skipped;
    if (rows - reported >= ROWS_BETWEEN_REPORTS) {
      report();
    }
  }
  if (skipped > Math.max(MAX_SKIPPED.rows, rows * MAX_SKIPPED.share)) {
    throw new SourceError(
      'salesFiles',
      `${skipped} rows of ${file.name} could not be read`,
    );
  }
  if (run) {
    write(run);
  }
  const {publishedAt, period} = file;
  db.prepare('INSERT INTO files VALUES (?, ?, ?, ?, ?, ?)').run(
    versionOf(file),
    publishedAt,
    period.from,
    period.to,
    rows,
    skipped,
  );
  db.exec('COMMIT');
  report();
};

/** Builds sales.db beside the one in use, and swaps it in once whole. */
export const buildSales = async (build: Build): Promise<void> => {
  const {building, live} = salesPaths(build.stateDir);
  const {db, loaded} = openBuild(building, build.files.map(versionOf));
  try {
    db.pragma(`cache_size = -${CACHE_KB}`);
    for (const file of build.files) {
      if (!loaded.includes(versionOf(file))) {
        await loadFile(db, file, build);
      }
    }
    for (const step of FINISHING_STEPS) {
      await nextTurn(null, {signal: build.signal});
      db.exec(step);
    }
  } finally {
    db.close();
  }
  renameSync(building, live);
};
