import { createAction, isAnyOf } from '@reduxjs/toolkit';

// Every slice that holds rows handles these actions, so a change across tables is a single step.

/** The payload is a change set: `{ [tableName]: row[] }`. */
export const rowsChanged = createAction('data/rowsChanged');

/** The payload is `{ dataset }`. */
export const fileMerged = createAction('data/fileMerged');

/** The payload is `{ dataset, preferences, restorePoints }`. */
export const backupRestored = createAction('data/backupRestored');

export const isDatasetReplacement = isAnyOf(fileMerged, backupRestored);
