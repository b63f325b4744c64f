import { normalizeName } from '../text';
import { parseBirthYear } from './dateText';
import { fillFromAbove } from './mergedCells';
import { extractAnnotation, isExhibitionAnnotation } from './nameAnnotations';
import { splitFullName } from './nameText';
import { clearPlaceholderName, clearPlaceholders } from './placeholders';
import {
  createHeaderClassifier,
  EXPORTED_GYMNAST_FIELDS,
  hasGymnast,
  isSummary,
  joinName,
  parseLevelHeading,
} from './recordKinds';
import { readResults } from './resultsReader';
import { validateCells, validateRecord } from './rowValidation';
import { removeNumberFormat } from './scoreCells';

/**
 * One valid record. It has the text of each field in the file, with these replaced or added:
 *
 * @typedef {object} SourceRow
 * @property {number} line
 * @property {string} firstName
 * @property {string} lastName
 * @property {'F' | 'M'} [gender]
 * @property {'F' | 'M' | 'Mixed'} [teamGender]
 * @property {number} [birthYear]
 * @property {string} [date] An ISO date.
 * @property {SourceRoutine[]} routines
 * @property {Rank} [rank] Her All Around rank.
 */

const REQUIRED_FIELDS = ['school', 'team', 'firstName', 'lastName', 'meet', 'date', 'event'];
const EXPORTED_FIELDS = ['school', 'team', ...EXPORTED_GYMNAST_FIELDS];

/** Adds the `line` and the `name` of `row` to a `{ reasonKey, params? }`. */
export const createRowMessage = (row, reason) => ({
  line: row.line,
  name: joinName(row),
  ...reason,
});

/** Returns the name fields that replace those of `cells`, and any `annotation` after the name. */
function readName(cells, { eventFinder, nameOrder }) {
  if ('fullName' in cells) {
    const { name, annotation } = extractAnnotation(cells.fullName, {
      eventFinder,
      minWordCount: 2,
    });
    return { fullName: name, annotation, ...splitFullName(name, nameOrder) };
  }
  const { name, annotation } = extractAnnotation(cells.lastName, { eventFinder, minWordCount: 1 });
  return { lastName: name, annotation };
}

function readCells({ line, fields }, layout) {
  const cells = { line };
  for (const field in layout.indexes) {
    cells[field] = normalizeName(fields[layout.indexes[field]] ?? '');
  }
  if (layout.hasExactNames) return cells;

  cells.school &&= layout.schoolNamesByText.get(cells.school) ?? cells.school;
  cells.number &&= removeNumberFormat(cells.number);
  if (layout.hasNames) {
    Object.assign(cells, readName(cells, layout));
    clearPlaceholderName(cells);
  }
  return cells;
}

function readGymnastRow({ fields }, cells, layout) {
  const requiredFields = layout.isRosterExport ? EXPORTED_FIELDS : REQUIRED_FIELDS;
  const cellError = validateCells(cells, requiredFields, layout);
  if (cellError) return { error: cellError };
  const { error, notes, zeroCount, routines, rank } = readResults(fields, cells, layout);
  if (error) return { error };

  const birthYear = cells.birthYear
    ? parseBirthYear(cells.birthYear, layout.currentYear)
    : undefined;
  const addUnreadableNote = (field, value) =>
    notes.push({
      reasonKey: 'rowNotes.unreadable',
      params: { column: layout.headers[field], value },
    });
  if (cells.birthYear && !birthYear) addUnreadableNote('birthYear', cells.birthYear);
  if (cells.annotation && isExhibitionAnnotation(cells.annotation)) {
    for (const routine of routines) routine.isExhibition = true;
  } else if (cells.annotation) {
    addUnreadableNote('lastName', cells.annotation);
  }
  const row = {
    ...cells,
    gender: layout.gendersByText.get(cells.gender),
    teamGender: layout.gendersByText.get(cells.teamGender),
    date: layout.datesByText.get(cells.date),
    birthYear,
    routines,
    rank,
  };
  return { row, notes, zeroCount };
}

/** A row without a gymnast can only create its school and team, so `school` is blank if invalid. */
function readEmptyRow({ line, fields }, cells, layout) {
  const error = validateCells({ ...cells, fullName: '' }, ['school'], layout);
  if (error && layout.isRosterExport) return { error };
  const emptyRow = {
    line,
    text: fields.filter(Boolean).join(', '),
    school: error ? '' : cells.school,
    team: cells.team,
    teamGender: layout.gendersByText.get(cells.teamGender),
  };
  return { emptyRow };
}

/**
 * Reads the records of `layout`. Returns the SourceRows as `rows`, the `emptyRows` that name no
 * gymnast, row messages for `skippedRows` and for `notes` on imported ones, and two counts.
 */
export function readRows(layout) {
  const result = { rows: [], emptyRows: [], skippedRows: [], notes: [] };
  const counts = { filledCount: 0, zeroCount: 0 };
  const classifyHeader = createHeaderClassifier(layout);
  const cellsAbove = {};
  let otherTableError;

  function readRecord(record, cells) {
    const error = otherTableError ?? validateRecord(record, layout);
    if (error) return { error };
    if (hasGymnast(cells, record, layout)) {
      if (!layout.isRosterExport && fillFromAbove(cells, cellsAbove, layout)) {
        counts.filledCount += 1;
      }
      // After filling, because a gymnast whose club is "N/A" is not in the club of the row above.
      if (!layout.hasExactNames) clearPlaceholders(cells);
      return readGymnastRow(record, cells, layout);
    }
    if (!layout.hasExactNames) clearPlaceholders(cells);
    // A heading such as "Elm Gym" or "Level 4" applies to the rows below it, but a total does not.
    if (!isSummary(record)) {
      fillFromAbove({ level: parseLevelHeading(record), ...cells }, cellsAbove, layout);
    }
    return readEmptyRow(record, cells, layout);
  }

  for (const record of layout.records) {
    const headerKind = classifyHeader(record);
    if (headerKind === 'other') {
      otherTableError = {
        reasonKey: 'skipReasons.otherTable',
        params: { headerLine: record.line },
      };
    } else if (headerKind === 'same') {
      otherTableError = undefined;
      continue;
    }
    const cells = readCells(record, layout);
    const { error, row, emptyRow, notes = [], zeroCount = 0 } = readRecord(record, cells);
    if (error) result.skippedRows.push(createRowMessage(cells, error));
    if (row) result.rows.push(row);
    if (emptyRow) result.emptyRows.push(emptyRow);
    for (const note of notes) result.notes.push(createRowMessage(cells, note));
    counts.zeroCount += zeroCount;
  }
  return { ...result, ...counts };
}
