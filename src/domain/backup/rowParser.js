import { mapValues } from '../collections';
import { normalizeValue } from '../tables';
import { UserFacingError } from '../UserFacingError';

// A schema is `{ [section]: { [name]: Field } }`.

export const createRowError = (messageKey, section, index, field) =>
  new UserFacingError(messageKey, { section, position: index + 1, field });

/** Converts the field `name` of `row` to its stored form. Returns false if it is invalid. */
function parseValue(row, name, field) {
  const fileValue = row?.[name] ?? '';
  const isBlank = fileValue === '';
  if (isBlank ? !field.isOptional : !field.isValid(fileValue)) return false;
  const value = isBlank
    ? field.defaultValue
    : normalizeValue(field, field.fromFile?.(fileValue) ?? fileValue);
  if (value === undefined) delete row[name];
  else row[name] = value;
  return true;
}

/**
 * Converts the rows in place, so that a large file is in memory once. Only the fields that a row has
 * or needs are visited, since most optional ones are absent.
 */
function parseRows(rows, section, fields) {
  if (!Array.isArray(rows)) throw new UserFacingError('fileErrors.invalidSection', { section });
  const neededNames = Object.keys(fields).filter(
    (name) => !fields[name].isOptional || fields[name].defaultValue !== undefined,
  );

  function parseField(index, name) {
    if (!parseValue(rows[index], name, fields[name])) {
      throw createRowError('fileErrors.invalidField', section, index, name);
    }
  }

  for (const name of neededNames) {
    const { isValid, isOptional, fromFile, normalize } = fields[name];
    const needsParsing = isOptional || normalize;
    // Consecutive rows mostly share their values, and comparing is quicker than validating.
    let previousValue;
    for (let index = 0; index < rows.length; index += 1) {
      const value = rows[index]?.[name];
      const isRepeated = index > 0 && value === previousValue;
      if (needsParsing || !(isRepeated || isValid(value))) parseField(index, name);
      else if (fromFile) rows[index][name] = fromFile(value);
      previousValue = value;
    }
  }
  rows.forEach((row, index) => {
    const names = Object.keys(row);
    if (names.length === neededNames.length) return;
    for (const name of names.filter((candidate) => !neededNames.includes(candidate))) {
      if (Object.hasOwn(fields, name)) parseField(index, name);
      else delete row[name];
    }
  });
  return rows;
}

/**
 * Converts and returns the arrays of `file` that `schema` describes, dropping unknown fields. Throws a
 * UserFacingError that locates the first invalid field.
 */
export const parseSections = (file, schema) =>
  mapValues(schema, (fields, section) => parseRows(file[section], section, fields));

function collectIds(rows, section) {
  const ids = new Set();
  rows.forEach((row, index) => {
    if (ids.add(row.id).size === index) {
      throw createRowError('fileErrors.repeatedId', section, index, 'id');
    }
  });
  return ids;
}

/** Throws a UserFacingError that locates the first repeated id or broken reference. */
export function assertReferences(sections, schema) {
  const idsBySection = mapValues(
    sections,
    (rows, section) => schema[section].id && collectIds(rows, section),
  );
  for (const [section, rows] of Object.entries(sections)) {
    for (const [name, { target, isSet }] of Object.entries(schema[section])) {
      if (!target) continue;
      const isKnownId = (id) => id === undefined || idsBySection[target].has(id);
      // Consecutive rows mostly share their references, and comparing is quicker than a look-up.
      let checkedValue;
      for (let index = 0; index < rows.length; index += 1) {
        const value = rows[index][name];
        if (value === checkedValue) continue;
        checkedValue = value;
        if (!(isSet ? value.every(isKnownId) : isKnownId(value))) {
          throw createRowError('fileErrors.brokenReference', section, index, name);
        }
      }
    }
  }
}
