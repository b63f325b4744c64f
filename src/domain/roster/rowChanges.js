import { createRow, DEFAULT_TOP_N, normalizeName, updateRow } from '../rows';
import { predictTeamGender } from './rosterTree';

const CUSTOM_ITEM_FIELDS = { builtIn: false, hidden: false };

function getSortedItemDefaults(rowsById) {
  const maxSortOrder = Object.values(rowsById).reduce(
    (max, row) => Math.max(max, row.sortOrder),
    0,
  );
  return { ...CUSTOM_ITEM_FIELDS, sortOrder: maxSortOrder + 1 };
}

const DEFAULT_FIELD_GETTERS = {
  levels: getSortedItemDefaults,
  events: getSortedItemDefaults,
  meetTypes: () => CUSTOM_ITEM_FIELDS,
  gymnasts: () => ({ birthYear: null }),
  meets: () => ({ location: '', teamIds: [], topN: DEFAULT_TOP_N }),
};

/** Creates a row from `fields` and the defaults of its table. */
export const createTableRow = (tableName, fields, tables, context) =>
  createRow({ ...DEFAULT_FIELD_GETTERS[tableName]?.(tables[tableName]), ...fields }, context);

const FIELD_PARSERS = {
  name: normalizeName,
  firstName: normalizeName,
  lastName: normalizeName,
  location: normalizeName,
  birthYear: (text) => (text.trim() === '' ? null : Number(text)),
};

const parseFormValues = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([field, value]) => [
      field,
      field in FIELD_PARSERS ? FIELD_PARSERS[field](value) : value,
    ]),
  );

/** Returns the changes that save a validated form. Without an `id`, the row is new. */
export function buildFormChanges(tableName, { id, ...values }, tables, context) {
  const fields = parseFormValues(values);
  const row = id
    ? updateRow(tables[tableName][id], fields, context)
    : createTableRow(tableName, fields, tables, context);
  if (tableName !== 'gymnasts') return { [tableName]: [row] };

  const gender = predictTeamGender(row, tables);
  return { gymnasts: [row], teams: [updateRow(tables.teams[row.teamId], { gender }, context)] };
}
