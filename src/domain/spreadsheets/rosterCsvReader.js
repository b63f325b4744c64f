import { buildObject, groupBy, listUnique } from '../collections';
import { decodeUtf8, parseCsv } from '../files';
import { resolveTeamGender } from '../roster';
import { normalizeName, toNameKey } from '../text';
import { UserFacingError } from '../UserFacingError';
import { parseGender } from './genderText';
import { ROSTER_CSV_COLUMNS } from './rosterCsvExport';
import { findHeader, identifyColumns } from './rosterCsvHeader';
import { hasGymnast, validateCells, validateRecord } from './rosterCsvValidation';

export const MAX_CSV_MEGABYTES = 5;

// ZIP (.xlsx, .numbers, .ods) and OLE (.xls).
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

const getSchoolKey = (cells) => toNameKey(cells.school);
const getTeamKey = (cells) => `${getSchoolKey(cells)}\n${toNameKey(cells.team)}`;
const getFullName = (cells) => `${cells.first_name} ${cells.last_name}`.trim();
const getGymnastKey = (cells) => `${getTeamKey(cells)}\n${toNameKey(getFullName(cells))}`;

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
 * and each skipped row is `{ line, name, reasonKey, params }`. Throws a UserFacingError if the file
 * as a whole is unusable.
 */
export function readRosterCsv(bytes) {
  if (
    WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))
  ) {
    throw new UserFacingError('sheetErrors.workbook');
  }
  const text = decodeUtf8(bytes, 'sheetErrors.notUtf8');
  const header = findHeader(text);
  const records = parseCsv(text, header.delimiter).filter((record) => record.line > header.line);
  if (records.length === 0) throw new UserFacingError('sheetErrors.emptyCsv');

  const { validRows, skippedRows } = partitionRecords(records, header);
  return { schools: [...groupBy(validRows, getSchoolKey)].map(buildSchoolNode), skippedRows };
}
