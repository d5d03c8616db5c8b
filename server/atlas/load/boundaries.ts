import type {Point} from '@lopin/domain/geo';
import {innerPoint} from '../../geometry/outline';
import type {Db} from '../database';
import {idRangeOf} from '../ids';
import {FRANCE} from '../parts';
import {refreshSearchIndex} from '../searchIndex';
import type {Job} from './job';
import {LINK_TABLES, tablesIn, toShape, type Shape} from './tables';

type MunicipalityRow = Shape & Point & {id: number; code: string; name: string};

const ALL_IDS = {first: 0, last: Number.MAX_SAFE_INTEGER};

/** After a merger the old plots would lie under the new municipality's, with dead references. */
const dropMergedMunicipalities = (db: Db) => {
  const merged = db
    .prepare<[string], string>(
      'SELECT commune FROM parts WHERE commune <> ? EXCEPT SELECT code FROM municipalities',
    )
    .pluck()
    .all(FRANCE);
  for (const code of merged) {
    const tables = tablesIn(db, idRangeOf(code));
    for (const table of ['plots', 'structures', 'zones'] as const) {
      tables.replaceShapes(table, []);
    }
    for (const table of LINK_TABLES) {
      tables.replace(table, []);
    }
    for (const table of ['parts', 'placements', 'rnu_municipalities']) {
      db.prepare(`DELETE FROM ${table} WHERE commune = ?`).run(code);
    }
    refreshSearchIndex(db, code);
  }
};

export const loadBoundaries = async (job: Job) => {
  const {year, items} = await job.sources.boundaries.latest(
    job.now(),
    job.callOptions,
  );
  const byCode = new Map<string, MunicipalityRow>();
  await job.each(items, ({code, name, outline}) => {
    const {lat, lon} = innerPoint(outline);
    const id = idRangeOf(code).first;
    byCode.set(code, {id, code, name, lat, lon, ...toShape(outline)});
  });
  const rows = [...byCode.values()];

  await job.commit([], async () => () => {
    const tables = tablesIn(job.db, ALL_IDS);
    tables.replaceShapes('municipalities', rows);
    tables.replace('municipality_outlines', rows);
    dropMergedMunicipalities(job.db);
    job.markLoaded('boundaries', {
      editionDate: `${year}-01-01`,
      rowCount: rows.length,
    });
  });
};
