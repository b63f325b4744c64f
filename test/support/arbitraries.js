import {
  array,
  constant,
  constantFrom,
  integer,
  option,
  record,
  string,
  subarray,
  tuple,
} from 'fast-check';
import {
  DATE,
  deriveDeleted,
  ENTITY_TABLE_NAMES,
  mapValues,
  normalizeValue,
  TABLES,
  TIMESTAMP,
  TIMESTAMP_MAP,
} from '../../src/domain';

// Values are generated from the descriptors, so a new table or field is covered without an edit.

const getFirstId = (tableName) => `${tableName}-1`;

export function createValueArbitrary(field, tableName) {
  if (field.isSet) return subarray([getFirstId(field.target), `${field.target}-2`]);
  if (field.target) return constant(getFirstId(field.target));
  if (field.values) return constantFrom(...field.values);
  if (field.fields) {
    return record(mapValues(field.fields, (nested) => createValueArbitrary(nested)));
  }
  if (field.itemField) {
    const maxLength = Math.min(field.maxCount, 6);
    return array(createValueArbitrary(field.itemField), { minLength: field.minCount, maxLength });
  }
  if (field.maxLength) return string({ unit: 'grapheme', maxLength: 4 }).filter(field.isValid);
  if (field === DATE) return constantFrom('2027-01-09', '1999-12-31');
  if (field.isValid === TIMESTAMP_MAP.isValid) {
    const times = mapValues(TABLES[tableName].fields, () => createValueArbitrary(TIMESTAMP));
    return record(times, { requiredKeys: [], noNullPrototype: true });
  }
  return integer({ min: field.min, max: field.max });
}

export function createRowArbitrary(tableName, fixedValues) {
  const { columns } = TABLES[tableName];
  const valueArbitraries = mapValues(columns, (field, name) => {
    if (name in fixedValues) return constant(fixedValues[name]);
    const arbitrary = createValueArbitrary(field, tableName);
    return (field.isOptional ? option(arbitrary, { freq: 2 }) : arbitrary).map((value) =>
      normalizeValue(field, value),
    );
  });
  return record(valueArbitraries).map((values) =>
    JSON.parse(JSON.stringify({ ...values, deleted: deriveDeleted(values) })),
  );
}

function createTableArbitrary(_table, tableName) {
  const id = getFirstId(tableName);
  const firstRow = createRowArbitrary(tableName, { id, builtIn: false, mergedInto: undefined });
  if (!ENTITY_TABLE_NAMES.includes(tableName)) return tuple(firstRow);
  return tuple(
    firstRow,
    createRowArbitrary(tableName, { id: `${tableName}-2`, builtIn: false, mergedInto: id }),
  );
}

/** A dataset with any value in every column of every table. */
export const datasetArbitrary = record(mapValues(TABLES, createTableArbitrary), {
  noNullPrototype: true,
});
