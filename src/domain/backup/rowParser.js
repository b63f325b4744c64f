import { mapValues } from '../collections';
import { normalizeValue } from '../tables';
import { UserFacingError } from '../UserFacingError';

// A schema is `{ [section]: { [name]: Field } }`.

export const createRowError = (messageKey, section, index, field) =>
  new UserFacingError(messageKey, { section, position: index + 1, field });

function parseRows(sourceRows, section, fields) {
  if (!Array.isArray(sourceRows)) {
    throw new UserFacingError('fileErrors.invalidSection', { section });
  }
  return sourceRows.map((sourceRow, index) => {
    const row = {};
    for (const name in fields) {
      const field = fields[name];
      const fileValue = sourceRow?.[name] ?? '';
      let value = field.defaultValue;
      if (fileValue !== '' || !field.isOptional) {
        if (!field.isValid(fileValue)) {
          throw createRowError('fileErrors.invalidField', section, index, name);
        }
        value = normalizeValue(field, field.fromFile ? field.fromFile(fileValue) : fileValue);
      }
      if (value !== undefined) row[name] = value;
    }
    return row;
  });
}

/**
 * Returns the arrays of `file` that `schema` describes, without unknown fields. Throws a
 * UserFacingError that locates the first invalid field.
 */
export const parseSections = (file, schema) =>
  mapValues(schema, (fields, section) => parseRows(file[section], section, fields));

export function collectKeys(rows, section, getKey) {
  const keys = new Set();
  rows.forEach((row, index) => {
    if (keys.add(getKey(row)).size === index) {
      throw createRowError('fileErrors.repeatedId', section, index, 'id');
    }
  });
  return keys;
}

/** Throws a UserFacingError that locates the first repeated id or broken reference. */
export function assertReferences(sections, schema) {
  const idsBySection = mapValues(
    sections,
    (rows, section) => schema[section].id && collectKeys(rows, section, (row) => row.id),
  );
  for (const [section, rows] of Object.entries(sections)) {
    for (const [name, { target, isSet }] of Object.entries(schema[section])) {
      if (!target) continue;
      const isKnownId = (id) => id === undefined || idsBySection[target].has(id);
      const index = rows.findIndex(
        (row) => !(isSet ? row[name].every(isKnownId) : isKnownId(row[name])),
      );
      if (index >= 0) throw createRowError('fileErrors.brokenReference', section, index, name);
    }
  }
}
