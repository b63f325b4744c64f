import { buildObject, mapValues } from '../collections';
import { createRow, INITIAL_DATASET, upsertRows } from '../rows';
import { DATE, ENTITY_TABLE_NAMES, listReferencedIds, TABLE_NAMES, TABLES } from '../tables';

function getPlaceholderValue(field, rowNumber, today) {
  if (field.isOptional || field.isSet) return undefined;
  if (field.target) return INITIAL_DATASET[field.target][0]?.id ?? `placeholder-${field.target}`;
  if (field.maxLength) return `?${rowNumber}`;
  if (field === DATE) return today;
  return field.values ? field.values[0] : Math.max(field.min, 0);
}

/**
 * Adds a row for each id that `dataset` refers to but lacks, so that the readable part of damaged
 * storage can be used. Its times are 0, so the real row replaces it in a sync with any backup.
 */
export function addPlaceholderRows(dataset, today) {
  const result = mapValues(dataset, (rows, tableName) =>
    upsertRows(tableName, INITIAL_DATASET[tableName], rows),
  );
  const knownIds = buildObject(
    ENTITY_TABLE_NAMES,
    (name) => new Set(result[name].map((row) => row.id)),
  );

  function addPlaceholder(tableName, id) {
    knownIds[tableName].add(id);
    const fields = mapValues(TABLES[tableName].fields, (field) =>
      getPlaceholderValue(field, knownIds[tableName].size, today),
    );
    result[tableName].push(createRow(tableName, fields, { now: 0, createId: () => id }));
  }

  for (const tableName of [...TABLE_NAMES].reverse()) {
    for (const reference of TABLES[tableName].references) {
      for (const id of result[tableName].flatMap((row) => listReferencedIds(row, reference))) {
        if (!knownIds[reference.target].has(id)) addPlaceholder(reference.target, id);
      }
    }
  }
  return result;
}
