import {
  createImportSettings,
  formatRosterCsv,
  getToday,
  isSelfContained,
  keepAskedAnswers,
  listQuestions,
  MAX_CSV_MEGABYTES,
  planSpreadsheet,
  readSpreadsheet,
  suggestStoredMeet,
  UserFacingError,
} from '../../domain';
import { selectData, selectTables } from '../selectors/tableSelectors';
import { selectSettings } from '../SettingsSlice';
import { createWriteContext } from './commitChanges';
import { pickFile } from './pickFile';
import { writeAndShareFile } from './sharingThunks';

/** `schools` is the part of the roster tree to export. */
export const shareRosterCsv = (title, schools) => (dispatch, getState) =>
  dispatch(
    writeAndShareFile(title, 'csv', formatRosterCsv(schools, selectTables(getState()).levels)),
  );

const pasteCells =
  () =>
  async (_dispatch, _getState, { clipboard }) => {
    const text = await clipboard.readText();
    if (text.trim() === '') throw new UserFacingError('sheetErrors.emptyClipboard');
    return { bytes: new TextEncoder().encode(text) };
  };

/** Returns the ImportPlan for `request`, which is `{ spreadsheet, settings }`. */
export const planSpreadsheetImport = (request, t) => (_dispatch, getState, services) =>
  planSpreadsheet(request, selectData(getState()), { context: createWriteContext(services), t });

/**
 * Reads a picked file or, if `isPasted`, the clipboard. Resolves to `{ spreadsheet, settings, plan }`,
 * without a plan if the user has questions to answer first, or to null if they cancel.
 */
export const openSpreadsheet =
  ({ isPasted, meetId, t }) =>
  async (dispatch, getState) => {
    const file = await dispatch(isPasted ? pasteCells() : pickFile(MAX_CSV_MEGABYTES));
    if (!file) return null;
    const data = selectData(getState());
    const spreadsheet = readSpreadsheet(file, { tables: data.tables, t });
    const settings = createImportSettings(spreadsheet, data.tables, {
      meetId,
      today: getToday(),
      topN: selectSettings(getState()).defaultTopN,
    });
    const questions = listQuestions({ spreadsheet, settings }, data);
    if (!isSelfContained(settings, questions)) {
      return {
        spreadsheet,
        settings: suggestStoredMeet({ spreadsheet, settings }, questions, data),
      };
    }

    const request = { spreadsheet, settings: keepAskedAnswers(settings, questions) };
    return { ...request, plan: dispatch(planSpreadsheetImport(request, t)) };
  };
