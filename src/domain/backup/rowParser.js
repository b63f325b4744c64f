import { mapTables } from '../rows';
import { UserFacingError } from '../UserFacingError';

export const createRowError = (messageKey, section, index, field) =>
  new UserFacingError(messageKey, { section, position: index + 1, field });

function parseRows(sourceRows, section, fieldTypes) {
  if (!Array.isArray(sourceRows)) {
    throw new UserFacingError('fileErrors.invalidSection', { section });
  }
  const fields = Object.keys(fieldTypes);
  return sourceRows.map((sourceRow, index) => {
    const row = {};
    for (const field of fields) {
      const type = fieldTypes[field];
      const value = sourceRow?.[field] ?? '';
      if (value === '' && type.isOptional) {
        if (type.defaultValue !== undefined) row[field] = type.defaultValue;
      } else if (type.isValid(value)) {
        row[field] = type.convert ? type.convert(value) : value;
      } else {
        throw createRowError('fileErrors.invalidField', section, index, field);
      }
    }
    return row;
  });
}

function collectIds(rows, section) {
  const ids = new Set();
  rows.forEach(({ id }, index) => {
    if (ids.has(id)) throw createRowError('fileErrors.repeatedId', section, index, 'id');
    if (id !== undefined) ids.add(id);
  });
  return ids;
}

function assertReferences(rows, section, field, targetIds) {
  const isKnownId = (id) => id === undefined || targetIds.has(id);
  const index = rows.findIndex((row) =>
    Array.isArray(row[field]) ? !row[field].every(isKnownId) : !isKnownId(row[field]),
  );
  if (index >= 0) throw createRowError('fileErrors.brokenReference', section, index, field);
}

/**
 * Returns the arrays of `file` that `schema` (`{ [section]: { [field]: fieldType } }`) describes,
 * without unknown fields. Throws a UserFacingError that locates the first invalid field, repeated
 * id or broken reference. `foreignKeys` is `{ [section]: { [field]: targetSection } }`.
 */
export function parseSections(file, schema, foreignKeys) {
  const sections = mapTables(schema, (fieldTypes, section) =>
    parseRows(file[section], section, fieldTypes),
  );
  const idsBySection = mapTables(sections, collectIds);
  for (const [section, targetsByField] of Object.entries(foreignKeys)) {
    for (const [field, targetSection] of Object.entries(targetsByField)) {
      assertReferences(sections[section], section, field, idsBySection[targetSection]);
    }
  }
  return sections;
}
