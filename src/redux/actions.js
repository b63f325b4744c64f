import { createAction } from '@reduxjs/toolkit';

// Every slice that holds rows handles these actions, so a change across tables is a single step.

/** An edit or an import. The payload is a change set: `{ [tableName]: row[] }`. */
export const rowsChanged = createAction('data/rowsChanged');

/** A restore or a merge. The payload is `{ tables, meetIndex, preferences? }`. */
export const dataReplaced = createAction('data/dataReplaced');

/** A backup or a meet file is about to be written. */
export const dataExported = createAction('data/dataExported');
