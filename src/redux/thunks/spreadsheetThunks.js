import {
  buildRosterImportChanges,
  filterNewRows,
  formatRosterCsv,
  MAX_CSV_MEGABYTES,
  readRosterCsv,
} from '../../domain';
import { selectTables } from '../selectors/tableSelectors';
import { commitChanges } from './commitChanges';
import { showNoticeWhenStored } from './noticeThunks';
import { pickFile } from './pickFile';
import { writeAndShareFile } from './sharingThunks';

/** `schools` is the part of the roster tree to export. */
export const shareRosterCsv = (title, schools) => (dispatch, getState) =>
  dispatch(
    writeAndShareFile(title, 'csv', formatRosterCsv(schools, selectTables(getState()).levels)),
  );

/** Resolves to the result of readRosterCsv, or to null if the user cancels. */
export const pickRosterCsv = () => async (dispatch) => {
  const file = await dispatch(pickFile(MAX_CSV_MEGABYTES));
  return file && readRosterCsv(file.bytes);
};

export const importRoster = (schools, updatesLevels) => async (dispatch, getState) => {
  const tables = selectTables(getState());
  const changes = dispatch(
    commitChanges((_state, context) =>
      buildRosterImportChanges(schools, tables, context, updatesLevels),
    ),
  );
  const params = { count: filterNewRows(changes, tables).gymnasts.length };
  await dispatch(showNoticeWhenStored({ messageKey: 'notices.rosterImported', params }));
};
