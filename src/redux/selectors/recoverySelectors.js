import { createSelector } from '@reduxjs/toolkit';
import { addPlaceholderRows, EMPTY_DATASET, mergeDatasets } from '../../domain';
import { getDocumentMeetId } from '../persistence/stateDecoder';
import { selectLoadDamage } from '../StorageSlice';
import { selectDataset, selectTables } from './tableSelectors';

/** After a failed load, the unreadable documents as `parts`: `[{ name, meetId?, meet? }]`. */
export const selectDamage = createSelector(
  [selectLoadDamage, selectTables],
  ({ names, hasReadableData }, tables) => ({
    hasReadableData,
    parts: names.map((name) => {
      const meetId = getDocumentMeetId(name);
      return { name, meetId, meet: tables.meets[meetId] };
    }),
  }),
);

/** After a failed load, the rows that could be read, with placeholders for those they refer to. */
export const selectReadableDataset = (state, today) =>
  mergeDatasets(EMPTY_DATASET, addPlaceholderRows(selectDataset(state), today));
