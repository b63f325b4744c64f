import { getMaxLength, GYMNAST_GENDERS } from '../tables';
import { parseGender } from './genderText';

const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|[A-Z/0]+[!?])$/;
const GYMNAST_COLUMNS = ['first_name', 'last_name', 'gender', 'level'];
const MAX_COLUMN_LENGTHS = {
  school: getMaxLength('schools', 'name'),
  team: getMaxLength('teams', 'name'),
  first_name: getMaxLength('gymnasts', 'firstName'),
  last_name: getMaxLength('gymnasts', 'lastName'),
  level: getMaxLength('levels', 'name'),
};

// `cells` is { [column]: text } for one record. Both validators return `{ reasonKey, params? }`
// for a row to skip, and null for a valid one.

export const hasGymnast = (cells) => GYMNAST_COLUMNS.some((column) => cells[column] !== '');

/** Two stray quotes, such as ditto marks, enclose the rows between them in one field. */
const enclosesRow = (field, { delimiter, columns }) =>
  field.split(delimiter).length >= columns.filter(Boolean).length;

export function validateRecord(record, header) {
  const { line, lastLine, fields } = record;
  if (lastLine > line && fields.some((field) => enclosesRow(field, header))) {
    return { reasonKey: 'skipReasons.enclosedRows', params: { lastLine } };
  }
  if (record.hasUnmatchedQuote) return { reasonKey: 'skipReasons.unmatchedQuote' };
  if (fields.length === 1) return { reasonKey: 'skipReasons.noColumns' };
  const hasExtraFields = fields.slice(header.columns.length).some((field) => field !== '');
  return hasExtraFields ? { reasonKey: 'skipReasons.extraFields' } : null;
}

export function validateCells(cells) {
  const requiredColumns = hasGymnast(cells) ? ['school', 'team', ...GYMNAST_COLUMNS] : ['school'];
  const blankColumn = requiredColumns.find((column) => cells[column] === '');
  if (blankColumn) return { reasonKey: 'skipReasons.blank', params: { column: blankColumn } };

  for (const [column, maxLength] of Object.entries(MAX_COLUMN_LENGTHS)) {
    if (SPREADSHEET_ERROR_PATTERN.test(cells[column])) {
      return {
        reasonKey: 'skipReasons.spreadsheetError',
        params: { column, value: cells[column] },
      };
    }
    if (cells[column].length > maxLength) {
      return { reasonKey: 'skipReasons.tooLong', params: { column, maxLength } };
    }
  }
  if (hasGymnast(cells) && !GYMNAST_GENDERS.includes(parseGender(cells.gender))) {
    return { reasonKey: 'skipReasons.gender', params: { value: cells.gender } };
  }
  if (cells.team_gender !== '' && !parseGender(cells.team_gender)) {
    return { reasonKey: 'skipReasons.teamGender', params: { value: cells.team_gender } };
  }
  return null;
}
