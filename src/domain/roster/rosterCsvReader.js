import { buildObject, groupBy, listUnique } from '../collections';
import { decodeUtf8, parseCsv } from '../files';
import { GYMNAST_GENDERS, MAX_NAME_LENGTHS, normalizeName, toNameKey } from '../rows';
import { UserFacingError } from '../UserFacingError';
import { parseGender } from './genderText';
import { ROSTER_CSV_COLUMNS } from './rosterCsvExport';
import { findHeader, identifyColumns } from './rosterCsvHeader';
import { resolveTeamGender } from './rosterTree';

export const MAX_CSV_MEGABYTES = 5;

// ZIP (.xlsx, .numbers, .ods) and OLE (.xls).
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const GYMNAST_COLUMNS = ['first_name', 'last_name', 'gender', 'level'];
const MAX_COLUMN_LENGTHS = {
  school: MAX_NAME_LENGTHS.schools,
  team: MAX_NAME_LENGTHS.teams,
  first_name: MAX_NAME_LENGTHS.gymnasts,
  last_name: MAX_NAME_LENGTHS.gymnasts,
  level: MAX_NAME_LENGTHS.levels,
};

// `cells` is { [column]: text } for one record.

const hasGymnast = (cells) => GYMNAST_COLUMNS.some((column) => cells[column] !== '');

const getSchoolKey = (cells) => toNameKey(cells.school);
const getTeamKey = (cells) => `${getSchoolKey(cells)}\n${toNameKey(cells.team)}`;
const getFullName = (cells) => `${cells.first_name} ${cells.last_name}`.trim();
const getGymnastKey = (cells) => `${getTeamKey(cells)}\n${toNameKey(getFullName(cells))}`;

/** Two stray quotes, such as ditto marks, enclose the rows between them in one field. */
const enclosesRow = (field, { delimiter, columns }) =>
  field.split(delimiter).length >= columns.filter(Boolean).length;

function validateRecord(record, header) {
  const { line, lastLine, fields } = record;
  if (lastLine > line && fields.some((field) => enclosesRow(field, header))) {
    return { reasonKey: 'skipReasons.enclosedRows', params: { lastLine } };
  }
  if (record.hasUnmatchedQuote) return { reasonKey: 'skipReasons.unmatchedQuote' };
  const hasExtraFields = fields.slice(header.columns.length).some((field) => field !== '');
  return hasExtraFields ? { reasonKey: 'skipReasons.extraFields' } : null;
}

function validateCells(cells) {
  const requiredColumns = hasGymnast(cells) ? ['school', 'team', ...GYMNAST_COLUMNS] : ['school'];
  const blankColumn = requiredColumns.find((column) => cells[column] === '');
  if (blankColumn) return { reasonKey: 'skipReasons.blank', params: { column: blankColumn } };

  for (const [column, maxLength] of Object.entries(MAX_COLUMN_LENGTHS)) {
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

function partitionRecords(records, header) {
  const validRows = [];
  const skippedRows = [];
  const linesByGymnastKey = new Map();

  function validateUniqueness(cells, line) {
    if (!hasGymnast(cells)) return null;
    const firstLine = linesByGymnastKey.get(getGymnastKey(cells));
    if (firstLine) return { reasonKey: 'skipReasons.duplicate', params: { firstLine } };
    linesByGymnastKey.set(getGymnastKey(cells), line);
    return null;
  }

  for (const record of records) {
    const cells = buildObject(ROSTER_CSV_COLUMNS, (column) =>
      normalizeName(record.fields[header.columns.indexOf(column)] ?? ''),
    );
    const error =
      validateRecord(record, header) ??
      validateCells(cells) ??
      validateUniqueness(cells, record.line);
    if (!error) validRows.push(cells);
    else if (!isRepeatedHeader(record, header)) {
      skippedRows.push({ line: record.line, name: getFullName(cells), ...error });
    }
  }
  return { validRows, skippedRows };
}

const isRepeatedHeader = (record, header) =>
  identifyColumns(record.fields).join() === header.columns.join();

function buildTeamNode([id, rows]) {
  const gymnasts = rows.filter(hasGymnast).map((cells) => ({
    firstName: cells.first_name,
    lastName: cells.last_name,
    gender: parseGender(cells.gender),
    level: cells.level,
  }));
  const declaredGenders = listUnique(rows.map((cells) => parseGender(cells.team_gender))).filter(
    Boolean,
  );
  const declaredGender = declaredGenders.length === 1 ? declaredGenders[0] : undefined;
  return { id, name: rows[0].team, gender: resolveTeamGender(declaredGender, gymnasts), gymnasts };
}

function buildSchoolNode([id, rows]) {
  const teamRows = rows.filter((cells) => cells.team !== '');
  return { id, name: rows[0].school, teams: [...groupBy(teamRows, getTeamKey)].map(buildTeamNode) };
}

/**
 * Returns `{ schools, skippedRows }`. `schools` is a roster tree whose ids are derived from names,
 * and each skipped row is `{ line, name, reasonKey, params }`. Throws a UserFacingError if the file as a
 * whole is unusable.
 */
export function readRosterCsv(bytes) {
  if (
    WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))
  ) {
    throw new UserFacingError('fileErrors.workbook');
  }
  const text = decodeUtf8(bytes, 'fileErrors.notUtf8');
  const header = findHeader(text);
  const records = parseCsv(text, header.delimiter).filter((record) => record.line > header.line);
  if (records.length === 0) throw new UserFacingError('fileErrors.emptyCsv');

  const { validRows, skippedRows } = partitionRecords(records, header);
  return { schools: [...groupBy(validRows, getSchoolKey)].map(buildSchoolNode), skippedRows };
}
