import { parseCsv } from '../files';
import { UserFacingError } from '../UserFacingError';
import { ROSTER_CSV_COLUMNS } from './rosterCsvExport';

const DELIMITERS = [',', ';', '\t'];
// The header may follow a title or a "sep=;" line, but must start within this many characters.
const HEADER_SEARCH_LENGTH = 20000;
const REQUIRED_COLUMNS = ROSTER_CSV_COLUMNS.filter((column) => column !== 'team_gender');

const toColumnKey = (text) => text.toLowerCase().replace(/[^a-z0-9]/g, '');

const COLUMNS_BY_KEY = new Map(ROSTER_CSV_COLUMNS.map((column) => [toColumnKey(column), column]));

/** Maps each field to the roster column that it names ("First Name"), or to undefined. */
export const identifyColumns = (fields) =>
  fields.map((field) => COLUMNS_BY_KEY.get(toColumnKey(field)));

const countKnownColumns = ({ columns }) => new Set(columns.filter(Boolean)).size;

function assertValidHeader({ columns, line }) {
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new UserFacingError('sheetErrors.missingColumns', {
      count: missingColumns.length,
      columns: missingColumns.join(', '),
    });
  }
  const column = columns.find((name, index) => name && columns.indexOf(name) !== index);
  if (column) throw new UserFacingError('sheetErrors.repeatedColumn', { column, line });
}

/** Returns `{ delimiter, line, columns }` for the record that names the most roster columns. */
export function findHeader(text) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseCsv(text.slice(0, HEADER_SEARCH_LENGTH), delimiter).map(({ line, fields }) => ({
      delimiter,
      line,
      columns: identifyColumns(fields),
    })),
  );
  if (candidates.length === 0) throw new UserFacingError('sheetErrors.emptyCsv');

  const header = candidates.reduce((best, candidate) =>
    countKnownColumns(candidate) > countKnownColumns(best) ? candidate : best,
  );
  assertValidHeader(header);
  return header;
}
