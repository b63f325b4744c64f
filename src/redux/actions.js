import { createAction } from '@reduxjs/toolkit';

// Every slice that holds rows handles these actions, so a change across tables is a single step.

/** An edit or an import. The payload is a change set: `{ [tableName]: row[] }`. */
export const rowsChanged = createAction('data/rowsChanged');

/** A restore or a merge. The payload is `{ dataset, preferences?, restorePoints }`. */
export const datasetReplaced = createAction('data/datasetReplaced');
