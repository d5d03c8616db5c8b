import {randomUUID} from 'node:crypto';
import {MAX_SAVED_PLOTS, MAX_SAVED_SEARCHES} from '@lopin/domain/limits';
import type {
  NewSavedPlot,
  NewSavedSearch,
  SavedPlot,
  SavedSearch,
} from '@lopin/domain/saved';
import type {Database} from 'better-sqlite3';
import {ApiError} from '../http/ApiError';
import type {Clock} from '../runtime';
import {notAfterNow, toInstant} from './database';

type OwnedRow = {id: string; user_id: string; saved_at: number};
type PlotRow = OwnedRow & {plot_ref: string; note: string};
type SearchRow = OwnedRow & {name: string; request: string};

type Kind<Row, Item> = {
  table: 'saved_plots' | 'saved_searches';
  /** The one column that can be edited. */
  label: 'note' | 'name';
  max: number;
  /** Returns the row that is already there, when the same thing is saved twice. */
  upsertSql: string;
  toItem: (row: Row) => Item;
};

// Another user's item is answered exactly like one that does not exist.
const notFound = () => new ApiError(404, 'not_found', 'There is no such item.');

const openList = <Row extends OwnedRow, Item>(
  db: Database,
  {table, label, max, upsertSql, toItem}: Kind<Row, Item>,
) => {
  const upsert = db.prepare(upsertSql);
  const count = db
    .prepare(`SELECT count(*) FROM ${table} WHERE user_id = ?`)
    .pluck();
  const select = db.prepare<[string], Row>(
    `SELECT * FROM ${table} WHERE user_id = ? ORDER BY saved_at DESC, rowid DESC`,
  );
  const update = db.prepare<[string, string, string], Row>(
    `UPDATE OR REPLACE ${table} SET ${label} = ?
     WHERE user_id = ? AND id = ? RETURNING *`,
  );
  const remove = db.prepare<[string, string], Row>(
    `DELETE FROM ${table} WHERE user_id = ? AND id = ? RETURNING *`,
  );
  const found = (row: Row | undefined) => {
    if (!row) {
      throw notFound();
    }
    return toItem(row);
  };

  return {
    insert: db.transaction((row: Row) => {
      const stored = upsert.get(row) as Row;
      if ((count.get(row.user_id) as number) > max) {
        const message = `At most ${max} can be saved. Delete some first.`;
        throw new ApiError(400, 'limit_reached', message);
      }
      return toItem(stored);
    }),
    list: (userId: string) => select.all(userId).map(toItem),
    relabel: (userId: string, id: string, text: string) =>
      found(update.get(text, userId, id)),
    remove: (userId: string, id: string) => found(remove.get(userId, id)),
  };
};

export const createSavedItems = (db: Database, clock: Clock) => {
  const {insert: insertPlot, ...plots} = openList<PlotRow, SavedPlot>(db, {
    table: 'saved_plots',
    label: 'note',
    max: MAX_SAVED_PLOTS,
    upsertSql: `INSERT INTO saved_plots (id, user_id, plot_ref, note, saved_at)
      VALUES (@id, @user_id, @plot_ref, @note, @saved_at)
      ON CONFLICT DO UPDATE SET note = iif(@note = '', note, @note) RETURNING *`,
    toItem: row => ({
      id: row.id,
      userId: row.user_id,
      plotRef: row.plot_ref,
      note: row.note,
      savedAt: toInstant(row.saved_at),
    }),
  });
  const {insert: insertSearch, ...searches} = openList<SearchRow, SavedSearch>(
    db,
    {
      table: 'saved_searches',
      label: 'name',
      max: MAX_SAVED_SEARCHES,
      upsertSql: `INSERT INTO saved_searches (id, user_id, name, request, saved_at)
        VALUES (@id, @user_id, @name, @request, @saved_at)
        ON CONFLICT DO UPDATE SET name = name RETURNING *`,
      toItem: row => ({
        ...JSON.parse(row.request),
        id: row.id,
        userId: row.user_id,
        name: row.name,
        createdAt: toInstant(row.saved_at),
      }),
    },
  );
  const newRow = (userId: string, savedAt?: string): OwnedRow => ({
    id: randomUUID(),
    user_id: userId,
    saved_at: notAfterNow(savedAt, clock),
  });

  return {
    savedPlots: {
      ...plots,
      add: (userId: string, {plotRef, note = '', savedAt}: NewSavedPlot) =>
        insertPlot({...newRow(userId, savedAt), plot_ref: plotRef, note}),
    },
    savedSearches: {
      ...searches,
      add: (userId: string, {name, createdAt, ...request}: NewSavedSearch) =>
        insertSearch({
          ...newRow(userId, createdAt),
          name,
          request: JSON.stringify(request),
        }),
    },
  };
};
