import { ENTITY_TABLE_NAMES, indexRows, indexTables, INITIAL_DATASET } from '../domain';
import { dataReplaced, rowsChanged } from './actions';

/*
 * { [tableName]: { [id]: row } }
 *
 * The entity tables. Deleted rows stay, so that a sync can propagate the deletion.
 */

export const INITIAL_TABLES = indexTables(INITIAL_DATASET);

const updateTables = (tables, changes) =>
  ENTITY_TABLE_NAMES.filter((tableName) => changes[tableName]?.length > 0).reduce(
    (result, tableName) => ({
      ...result,
      [tableName]: { ...tables[tableName], ...indexRows(changes[tableName]) },
    }),
    tables,
  );

function reduceTables(state = INITIAL_TABLES, action) {
  if (rowsChanged.match(action)) return updateTables(state, action.payload);
  return dataReplaced.match(action) ? action.payload.tables : state;
}

export const tablesSlice = { reducerPath: 'tables', reducer: reduceTables };
