import { isIsoDate } from '../dates';
import { validateNameLength } from '../roster';
import { normalizeName } from '../rows';
import { isValidPoints, toThousandths } from '../scoring';

// A field type is `{ isValid(value), convert?(value), isOptional?, defaultValue? }`.

const ID_PATTERN = /^[A-Za-z0-9][\w.:-]{0,99}$/;
// The last millisecond of the year 9999.
const MAX_TIMESTAMP = 253402300799999;

const isString = (value) => typeof value === 'string';

// Ids become object keys, so names such as "constructor" are rejected.
const isId = (value) => isString(value) && ID_PATTERN.test(value) && !(value in Object.prototype);

export const makeOptional = (type, defaultValue) => ({ ...type, isOptional: true, defaultValue });

export const createEnumType = (values) => ({ isValid: (value) => values.includes(value) });

export const createIntegerType = ({ min, max }) => ({
  isValid: (value) => Number.isInteger(value) && value >= min && value <= max,
});

export const createNameType = (tableName) => ({
  isValid: (value) => isString(value) && !validateNameLength(tableName, value),
  convert: normalizeName,
});

export const ID = { isValid: isId };
export const ID_LIST = { isValid: (value) => Array.isArray(value) && value.every(isId) };
export const TEXT = { isValid: isString, convert: normalizeName };
export const BOOLEAN = createEnumType([true, false]);
export const INTEGER = { isValid: Number.isSafeInteger };
export const TIMESTAMP = createIntegerType({ min: 0, max: MAX_TIMESTAMP });
export const DATE = { isValid: isIsoDate };
export const POINTS = { isValid: isValidPoints, convert: toThousandths };

/** A foreign key needs no pattern, because assertReferences matches it against validated ids. */
export const REFERENCE = { isValid: isString };
