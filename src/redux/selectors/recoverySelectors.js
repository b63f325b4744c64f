import { createSelector } from '@reduxjs/toolkit';
import { getDocumentMeetId } from '../persistence/stateDecoder';
import { selectLoadDamage } from '../StorageSlice';
import { selectTables } from './tableSelectors';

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
