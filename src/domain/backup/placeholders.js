import { buildMapById, buildObject, mapValues } from '../collections';
import { createRow, INITIAL_DATASET, patchRow, upsertRows } from '../rows';
import {
  combineGenders,
  DATE,
  ENTITY_TABLE_NAMES,
  listReferencedIds,
  TABLE_NAMES,
  TABLES,
} from '../tables';

function getPlaceholderValue(field, rowNumber, today) {
  if (field.isOptional || field.isSet) return undefined;
  if (field.target) return INITIAL_DATASET[field.target][0]?.id ?? `placeholder-${field.target}`;
  if (field.maxLength) return `?${rowNumber}`;
  if (field === DATE) return today;
  return field.values ? field.values[0] : Math.max(field.min, 0);
}

/** Returns `{ [tableName]: (id) => fields }` for the fields that results depend on. */
function createFieldInferrers({ events, scores, expectedEvents }) {
  const eventsById = buildMapById(events);
  const maleIds = new Set(
    scores
      .filter((score) => eventsById.get(score.eventId)?.gender === 'M')
      .map((score) => score.gymnastId),
  );
  return {
    teams: () => ({ gender: 'Mixed' }),
    gymnasts: (id) => ({ gender: maleIds.has(id) ? 'M' : 'F' }),
    events(id) {
      const rows = expectedEvents.filter((row) => row.eventId === id);
      const inAllAround = rows.length > 0;
      return { inAllAround, gender: inAllAround ? combineGenders(rows, 'Both') : 'Both' };
    },
  };
}

/** The ids of the parents of each row that has `deletedWithParent` but no deleted parent in `dataset`. */
function inferDeletedIds(dataset) {
  const rowsById = buildObject(ENTITY_TABLE_NAMES, (name) => buildMapById(dataset[name]));
  return new Set(
    TABLE_NAMES.flatMap((tableName) => {
      const parents = TABLES[tableName].references.filter(({ onDelete }) => onDelete === 'cascade');
      const hasDeletedParent = (row) =>
        parents.some(({ name, target }) => rowsById[target].get(row[name])?.deleted);
      return dataset[tableName]
        .filter((row) => row.deletedWithParent && !hasDeletedParent(row))
        .flatMap((row) => parents.map(({ name }) => row[name]));
    }),
  );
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
  const fieldInferrers = createFieldInferrers(result);
  const deletedIds = inferDeletedIds(result);

  function addPlaceholder(tableName, id) {
    knownIds[tableName].add(id);
    const fields = {
      ...mapValues(TABLES[tableName].fields, (field) =>
        getPlaceholderValue(field, knownIds[tableName].size, today),
      ),
      ...fieldInferrers[tableName]?.(id),
    };
    const row = createRow(tableName, fields, { now: 0, createId: () => id });
    result[tableName].push(deletedIds.has(id) ? patchRow(row, { deletedByUser: true }) : row);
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
