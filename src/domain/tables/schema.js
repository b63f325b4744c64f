import { buildObject, mapValues } from '../collections';
import {
  BOOLEAN,
  createTextField,
  FLAG,
  ID,
  makeOptional,
  TIMESTAMP,
  TIMESTAMP_MAP,
} from './fields';
import { LIST_TABLES } from './listTables';
import { MEET_TABLES } from './meetTables';
import { ROSTER_TABLES } from './rosterTables';

/*
 * The domain passes data around in five shapes, all of which include deleted rows:
 *   tables     { [tableName]: { [id]: row } } for the entity tables
 *   meetIndex  the meet tables, nested by meet (see rows/meetIndex.js)
 *   data       { tables, meetIndex }, as the store holds it
 *   dataset    { [tableName]: row[] } for every table, as in a backup file
 *   changes    a partial dataset that holds only the rows to write
 */

/**
 * All that the app knows about a table. Defaults, validation, files, storage, cascades and merging
 * read it.
 *
 * @typedef {object} TableDescriptor
 * @property {Record<string, Field>} fields What a user can edit. Each field is merged on its own.
 * @property {Record<string, Field>} [metadata] What the app maintains besides the common metadata.
 *
 * An entity table has rows with ids:
 * @property {(row) => string} getUniqueKey Live rows with the same key are duplicates,
 * @property {(row, other, namesakes) => boolean} [areDistinct] unless this tells them apart.
 * @property {(rows) => object} [combineDuplicates] Fields that a join combines instead of choosing.
 * @property {(left, right) => number} compareRows The display order.
 *
 * A meet table has rows that belong to one meet:
 * @property {Record<string, Field>} keyFields What identifies a row. Rows without an id that two
 *   devices create with the same key are one row.
 * @property {string} ownerField The key field by which the rows of one meet are indexed.
 */

const COMMON_METADATA = {
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  // True if the row is deleted for any reason. See deriveDeleted.
  deleted: BOOLEAN,
  fieldTimes: makeOptional(TIMESTAMP_MAP),
};

const ENTITY_METADATA = { id: ID, ...COMMON_METADATA, mergedInto: makeOptional(ID) };

// The specified backup format gives list items no timestamps.
const LIST_METADATA = {
  ...ENTITY_METADATA,
  createdAt: makeOptional(TIMESTAMP, 0),
  updatedAt: makeOptional(TIMESTAMP, 0),
  deleted: makeOptional(BOOLEAN, false),
};

// Separate fields, so that a score which the user cleared does not come back with its meet.
const DELETION_FIELDS = { deletedByUser: FLAG, deletedWithParent: FLAG };

// The name under which a free-edition file knows the row, which outlasts a rename.
const ENTITY_FIELDS = { importKey: createTextField(400), ...DELETION_FIELDS };

function completeDescriptor(descriptor, commonMetadata, commonFields) {
  const fields = { ...descriptor.fields, ...commonFields };
  const columns = { ...commonMetadata, ...descriptor.metadata, ...descriptor.keyFields, ...fields };
  const references = Object.entries(columns)
    .filter(([, field]) => field.target)
    .map(([name, field]) => ({ name, ...field }));
  const defaultedNames = Object.keys(columns).filter(
    (name) => columns[name].defaultValue !== undefined,
  );
  return {
    ...descriptor,
    fields,
    columns,
    references,
    defaults: buildObject(defaultedNames, (name) => columns[name].defaultValue),
    keyNames: Object.keys(descriptor.keyFields ?? {}),
    visibleNames: Object.keys(descriptor.fields),
  };
}

const completeDescriptors = (descriptors, commonMetadata, commonFields) =>
  mapValues(descriptors, (descriptor) =>
    completeDescriptor(descriptor, commonMetadata, commonFields),
  );

/**
 * The descriptors, each with its `columns` (everything that a row can hold), its `references`, its
 * `defaults`, and the names of its key fields and of the fields that users see.
 */
export const TABLES = {
  ...completeDescriptors(LIST_TABLES, LIST_METADATA, ENTITY_FIELDS),
  ...completeDescriptors(ROSTER_TABLES, ENTITY_METADATA, ENTITY_FIELDS),
  ...completeDescriptors(MEET_TABLES, COMMON_METADATA, DELETION_FIELDS),
};

/** Topological order: a table references only tables before it. */
export const TABLE_NAMES = Object.keys(TABLES);
export const LIST_TABLE_NAMES = Object.keys(LIST_TABLES);
export const ENTITY_TABLE_NAMES = [...LIST_TABLE_NAMES, ...Object.keys(ROSTER_TABLES)];
export const MEET_TABLE_NAMES = Object.keys(MEET_TABLES);

export const EMPTY_DATASET = buildObject(TABLE_NAMES, () => []);

/** The key fields of a meet table's row as one string. For a score this identifies the routine. */
export function joinKeyFields(tableName, row) {
  let key = '';
  for (const name of TABLES[tableName].keyNames) key += `${row[name] ?? ''}/`;
  return key;
}

/** Identifies a row within its table. */
export const getRowKey = (tableName, row) => row.id ?? joinKeyFields(tableName, row);

export function areDuplicates(tableName, row, other) {
  const { getUniqueKey, areDistinct } = TABLES[tableName];
  return getUniqueKey(row) === getUniqueKey(other) && !areDistinct?.(row, other, [row, other]);
}

/** Returns a copy of `rows` in display order. Meets are newest first. */
export const sortRows = (tableName, rows) => [...rows].sort(TABLES[tableName].compareRows);

export const getMaxLength = (tableName, fieldName) =>
  TABLES[tableName].columns[fieldName]?.maxLength;

/** The ids that `row` holds in the field `reference`, as an array. */
export function listReferencedIds(row, { name, isSet }) {
  if (isSet) return row[name];
  return row[name] === undefined ? [] : [row[name]];
}
