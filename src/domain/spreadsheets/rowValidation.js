import { getMaxLength, GYMNAST_GENDERS } from '../tables';
import { parseLevelHeading } from './recordKinds';

const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|[A-Z/0]+[!?])$/;
const SEVERAL_NAMES_PATTERN = / (&|and|\/) /;
const MAX_LENGTHS = Object.entries({
  school: getMaxLength('schools', 'name'),
  team: getMaxLength('teams', 'name'),
  firstName: getMaxLength('gymnasts', 'firstName'),
  lastName: getMaxLength('gymnasts', 'lastName'),
  level: getMaxLength('levels', 'name'),
  division: getMaxLength('entries', 'division'),
  number: getMaxLength('entries', 'number'),
  meet: getMaxLength('meets', 'name'),
  event: getMaxLength('events', 'name'),
});

// `cells` is `{ [field]: text }` for the fields that the file has, and `layout` comes from
// buildLayout. Each validator returns `{ reasonKey, params? }` for a row to skip, or undefined.

/** Two stray quotes, such as ditto marks, enclose the rows between them in one field. */
const enclosesRow = (field, { delimiter, usedCount }) =>
  field.split(delimiter).length >= Math.max(usedCount, 2);

export function validateRecord(record, layout) {
  const { line, lastLine, fields } = record;
  if (lastLine > line && fields.some((field) => enclosesRow(field, layout))) {
    return { reasonKey: 'skipReasons.enclosedRows', params: { lastLine } };
  }
  if (record.hasUnmatchedQuote) return { reasonKey: 'skipReasons.unmatchedQuote' };
  if (fields.length === 1 && layout.columns.length > 1 && !parseLevelHeading(record)) {
    return { reasonKey: 'skipReasons.noColumns' };
  }
  const hasExtraFields = fields.slice(layout.columns.length).some(Boolean);
  return hasExtraFields ? { reasonKey: 'skipReasons.extraFields' } : undefined;
}

function validateTexts(cells, { headers }) {
  for (const [field, maxLength] of MAX_LENGTHS) {
    const value = cells[field];
    if (!value) continue;
    const column = headers[field];
    if (value.length > maxLength) {
      return { reasonKey: 'skipReasons.tooLong', params: { column, maxLength } };
    }
    if (SPREADSHEET_ERROR_PATTERN.test(value)) {
      return { reasonKey: 'skipReasons.spreadsheetError', params: { column, value } };
    }
  }
  return undefined;
}

function validateNameParts({ fullName, firstName, lastName, isNameAmbiguous }) {
  if (!fullName) return undefined;
  if (!firstName || !lastName) return { reasonKey: 'skipReasons.oneName' };
  if (SEVERAL_NAMES_PATTERN.test(fullName)) return { reasonKey: 'skipReasons.severalNames' };
  return isNameAmbiguous ? { reasonKey: 'skipReasons.nameOrder' } : undefined;
}

function validateParsedCells({ gender, teamGender, date }, { gendersByText, datesByText }) {
  if (gender && !GYMNAST_GENDERS.includes(gendersByText.get(gender))) {
    return { reasonKey: 'skipReasons.gender', params: { value: gender } };
  }
  if (teamGender && !gendersByText.get(teamGender)) {
    return { reasonKey: 'skipReasons.teamGender', params: { value: teamGender } };
  }
  if (date && !datesByText.has(date)) {
    return { reasonKey: 'skipReasons.date', params: { value: date } };
  }
  return undefined;
}

export const createBlankError = (field, { headers }) => ({
  reasonKey: 'skipReasons.blank',
  params: { column: headers[field] },
});

export function validateCells(cells, requiredFields, layout) {
  const textError = validateTexts(cells, layout) ?? validateNameParts(cells);
  if (textError) return textError;
  const blankField = requiredFields.find((field) => cells[field] === '');
  return blankField ? createBlankError(blankField, layout) : validateParsedCells(cells, layout);
}
