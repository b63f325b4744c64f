import { getMaxLength, validateTextLength } from '../../domain';

/** Returns the error message if `text` does not fit the entry field `fieldName`. */
export function validateEntryText(fieldName, text, t) {
  const errorKey = validateTextLength('entries', fieldName, text);
  return errorKey && t(errorKey, { maxLength: getMaxLength('entries', fieldName) });
}
