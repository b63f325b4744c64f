import { findMostCommon } from '../collections';
import { decodeUtf8, exceedsLineCount, exceedsSize, parseCsv } from '../files';
import { UserFacingError } from '../UserFacingError';
import { identifyColumns, identifyHeader, isReportLayout } from './columnDetection';
import { getRoleKey, NAME_FIELDS } from './columnRoles';
import { createEventFinder } from './eventNames';
import { toHeaderKey } from './headerKeys';
import { splitHeader } from './headerRows';
import { ROSTER_CSV_COLUMNS } from './rosterCsvExport';

/**
 * The cells of a file or of pasted text.
 *
 * @typedef {object} Spreadsheet
 * @property {string} [fileName]
 * @property {string} delimiter
 * @property {{ header: string, example: string }[]} columns `example` is the first value.
 * @property {(Role | null)[]} roles What the headers suggest.
 * @property {object[]} records The result of parseCsv, below the header.
 * @property {boolean} isRosterExport It has exactly the headers that Export CSV writes.
 * @property {boolean} isReport It is the CSV of a meet report.
 */

export const MAX_CSV_MEGABYTES = 5;
const MAX_LINE_COUNT = 50000;
const MAX_COLUMN_COUNT = 200;
// Longer than any valid cell, and short enough to show in a message.
const MAX_CELL_LENGTH = 2000;

const DELIMITERS = ['\t', ';', ',', '|'];
// The header may follow a title or a "sep=;" line, but must start within these limits.
const HEADER_SEARCH_LENGTH = 20000;
const HEADER_SEARCH_RECORD_COUNT = 50;

// ZIP (.xlsx, .numbers, .ods) and OLE (.xls).
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

function decodeSpreadsheet(bytes) {
  if (exceedsSize(bytes.length, MAX_CSV_MEGABYTES)) {
    throw new UserFacingError('fileErrors.tooLarge', { maxMegabytes: MAX_CSV_MEGABYTES });
  }
  const hasSignature = (signature) => signature.every((byte, index) => bytes[index] === byte);
  if (WORKBOOK_SIGNATURES.some(hasSignature)) throw new UserFacingError('sheetErrors.workbook');
  if (exceedsLineCount(bytes, MAX_LINE_COUNT)) {
    throw new UserFacingError('sheetErrors.tooManyLines', { maxCount: MAX_LINE_COUNT });
  }
  return decodeUtf8(bytes, 'sheetErrors.notUtf8');
}

const findBest = (items, getScore) =>
  items.reduce((best, item) => (getScore(item) > getScore(best) ? item : best));

/** One known word proves no header, unless it names the gymnast: a data row may say "Vault". */
function countKnownHeaders({ fields }, eventFinder) {
  const textFields = fields.filter((field) => Number.isNaN(Number(field)));
  const keys = new Set(textFields.map((field) => getRoleKey(identifyHeader(field, eventFinder))));
  keys.delete(null);
  return keys.size > 1 || NAME_FIELDS.some((field) => keys.has(field)) ? keys.size : 0;
}

/**
 * Returns the `delimiter` and the `header` record that name the most columns. Without any header,
 * the delimiter is the first that splits most records, into `columnCount` fields.
 */
function findLayout(text, eventFinder) {
  const layouts = DELIMITERS.flatMap((delimiter) => {
    const records = parseCsv(text.slice(0, HEADER_SEARCH_LENGTH), delimiter).slice(
      0,
      HEADER_SEARCH_RECORD_COUNT,
    );
    const columnCount = findMostCommon(records.map(({ fields }) => fields.length));
    return records.map((record) => {
      const knownCount = countKnownHeaders(record, eventFinder);
      return { delimiter, columnCount, knownCount, header: knownCount > 0 ? record : undefined };
    });
  });
  if (layouts.length === 0) throw new UserFacingError('sheetErrors.emptyCsv');
  const layout = findBest(layouts, ({ knownCount }) => knownCount);
  return layout.header ? layout : findBest(layouts, ({ columnCount }) => Number(columnCount > 1));
}

/** Returns the Spreadsheet in `file`, or throws a UserFacingError if it is unusable as a whole. */
export function readSpreadsheet(file, { tables, t }) {
  const text = decodeSpreadsheet(file.bytes);
  const eventFinder = createEventFinder(tables);
  const { delimiter, header, columnCount } = findLayout(text, eventFinder);
  const allRecords = parseCsv(text, delimiter);
  for (const record of allRecords) {
    record.fields = record.fields.map((field) => field.slice(0, MAX_CELL_LENGTH));
  }
  const { headers, records } = header
    ? splitHeader(allRecords, header.line, eventFinder)
    : { headers: Array(columnCount).fill(''), records: allRecords };
  // A spreadsheet that once had formatting far to the right saves thousands of empty columns.
  if (headers.splice(MAX_COLUMN_COUNT).some(Boolean)) {
    throw new UserFacingError('sheetErrors.tooManyColumns', { maxCount: MAX_COLUMN_COUNT });
  }
  if (records.length === 0) throw new UserFacingError('sheetErrors.emptyCsv');

  const roles = identifyColumns(headers, eventFinder);
  const listSortedKeys = (names) => names.filter(Boolean).map(toHeaderKey).sort().join();
  return {
    fileName: file.name,
    delimiter,
    columns: headers.map((name, index) => ({
      header: name || t('csv.unnamedColumn', { number: index + 1 }),
      example: records.find(({ fields }) => fields[index])?.fields[index] ?? '',
    })),
    roles,
    records,
    isRosterExport: listSortedKeys(headers) === listSortedKeys(ROSTER_CSV_COLUMNS),
    isReport: isReportLayout(roles),
  };
}
