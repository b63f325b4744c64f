import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { indexRows, INITIAL_DATASET } from '../domain';
import { datasetReplaced, rowsChanged } from './actions';

/*
 * { ids: string[], entities: { [id]: row } }
 *
 * One slice per table except scores. Deleted rows stay, so that a sync can propagate the deletion.
 * docs/files-and-sync.md lists the fields of each row.
 */

const adapter = createEntityAdapter();

export const createTableState = (rows) => ({
  ids: rows.map((row) => row.id),
  entities: indexRows(rows),
});

export const createTableSlice = (tableName) =>
  createSlice({
    name: tableName,
    initialState: createTableState(INITIAL_DATASET[tableName]),
    reducers: {},
    extraReducers: (builder) =>
      builder
        .addCase(rowsChanged, (state, { payload }) => {
          adapter.setMany(state, payload[tableName] ?? []);
        })
        .addCase(datasetReplaced, (_state, { payload }) =>
          createTableState(payload.dataset[tableName]),
        ),
  });
