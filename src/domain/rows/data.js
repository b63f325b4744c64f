import { buildObject, mapValues } from '../collections';
import { MEET_TABLE_NAMES } from '../tables';
import { buildMeetIndex, listMeetRows } from './meetIndex';
import { concatRows, indexTables } from './rows';

/** The rows of the meets `meetIds`, as the meet tables of a dataset. */
export function flattenMeets(meetIndex, meetIds) {
  const meetRowsList = meetIds.map((id) => meetIndex[id]).filter(Boolean);
  return buildObject(MEET_TABLE_NAMES, (tableName) =>
    concatRows(meetRowsList.map((meetRows) => listMeetRows(meetRows, tableName))),
  );
}

/** Converts `data` to a dataset whose meet tables hold only the meets `meetIds`. */
export const toDataset = ({ tables, meetIndex }, meetIds = Object.keys(meetIndex)) => ({
  ...mapValues(tables, (rowsById) => Object.values(rowsById)),
  ...flattenMeets(meetIndex, meetIds),
});

/** Converts a dataset to `data`. */
export const indexDataset = (dataset) => ({
  tables: indexTables(dataset),
  meetIndex: buildMeetIndex(dataset),
});
