import { listUnique } from '../collections';
import { isIsoDate } from '../dates';
import { toPoints, toThousandths } from '../points';
import { normalizeName } from '../text';

/**
 * @typedef {object} Field
 * @property {(fileValue: any) => boolean} isValid Checks a value that was read from a file.
 * @property {Function} [normalize] Gives the canonical form in which a value is stored.
 * @property {Function} [fromFile] Converts a file's value, if its unit differs from the stored one.
 * @property {Function} [toFile] The inverse of `fromFile`.
 * @property {boolean} [isOptional] A blank value becomes `defaultValue`, or is omitted from the row.
 * @property {any} [defaultValue]
 * @property {string} [target] The table that a reference points at.
 * @property {'cascade' | 'restrict' | 'keep'} [onDelete] What deleting the target does to the row:
 *   deletes it too, is refused, or nothing, because the reference is history.
 * @property {boolean} [isSet] The value is a set of ids, whose elements are merged one by one.
 */

const ID_PATTERN = /^[A-Za-z0-9][\w.:-]*$/;
const MAX_ID_LENGTH = 100;

// Ids become object keys, so names such as "constructor" are rejected.
const RESERVED_IDS = new Set(Object.getOwnPropertyNames(Object.prototype));

// The last millisecond of the year 9999.
const MAX_TIMESTAMP = 253402300799999;

const isString = (value) => typeof value === 'string';

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

export const makeOptional = (field, defaultValue) => ({ ...field, isOptional: true, defaultValue });

export const createEnumField = (values) => ({ values, isValid: (value) => values.includes(value) });

export const createIntegerField = ({ min, max }) => ({
  min,
  max,
  isValid: (value) => Number.isInteger(value) && value >= min && value <= max,
});

export const createNameField = (maxLength) => ({
  maxLength,
  isValid(value) {
    const length = isString(value) ? normalizeName(value).length : 0;
    return length > 0 && length <= maxLength;
  },
  normalize: normalizeName,
});

/** Optional text, which may consist of white space only. */
export const createTextField = (maxLength, defaultValue) => ({
  ...makeOptional(createNameField(maxLength), defaultValue),
  isValid: (value) => isString(value) && normalizeName(value).length <= maxLength,
});

/** Thousandths from 0 to `max` in a row, and a number with at most three decimals in a file. */
export const createPointsField = (max) => ({
  min: 0,
  max,
  isValid(points) {
    const value = toThousandths(points);
    return value >= 0 && value <= max && toPoints(value) === points;
  },
  fromFile: toThousandths,
  toFile: toPoints,
});

/** A reference needs no pattern, because it is matched against the validated ids of `target`. */
export const createReferenceField = (target, onDelete) => ({ target, onDelete, isValid: isString });

export const createListField = (itemField, { min, max }) => ({
  itemField,
  minCount: min,
  maxCount: max,
  isValid: (items) =>
    Array.isArray(items) &&
    items.length >= min &&
    items.length <= max &&
    items.every(itemField.isValid),
  fromFile: itemField.fromFile && ((items) => items.map(itemField.fromFile)),
  toFile: itemField.toFile && ((items) => items.map(itemField.toFile)),
});

export const createReferenceSetField = (target) => ({
  target,
  onDelete: 'keep',
  isSet: true,
  isValid: (ids) => Array.isArray(ids) && ids.every(isString),
  normalize: (ids) => listUnique(ids).sort(),
});

/** A nested object. It is stored with its keys in the order of `fields`, so its JSON is canonical. */
export function createObjectField(fields) {
  const entries = Object.entries(fields);
  const createConverter = (method) => (value) =>
    Object.fromEntries(
      entries.map(([name, field]) => [name, field[method]?.(value[name]) ?? value[name]]),
    );
  return {
    fields,
    isValid: (value) =>
      isObject(value) && entries.every(([name, field]) => field.isValid(value[name])),
    normalize: createConverter('normalize'),
    fromFile: createConverter('fromFile'),
    toFile: createConverter('toFile'),
  };
}

export const ID = {
  isValid: (value) =>
    isString(value) &&
    value.length <= MAX_ID_LENGTH &&
    ID_PATTERN.test(value) &&
    !RESERVED_IDS.has(value),
};

export const BOOLEAN = createEnumField([true, false]);

/** A boolean that is stored only while it is true. */
export const FLAG = makeOptional({ ...BOOLEAN, normalize: (value) => value || undefined });

export const DATE = { isValid: isIsoDate };

export const TIMESTAMP = createIntegerField({ min: 0, max: MAX_TIMESTAMP });

export const TIMESTAMP_MAP = {
  isValid: (value) => isObject(value) && Object.values(value).every(TIMESTAMP.isValid),
};

/** Returns the stored form of `value`, or undefined if the row omits the field. */
export function normalizeValue(field, value) {
  if (value === undefined || value === null) return field.defaultValue;
  const normalizedValue = field.normalize ? field.normalize(value) : value;
  return normalizedValue === '' ? field.defaultValue : normalizedValue;
}
