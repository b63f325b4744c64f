import { getMaxLength, validateTextLength } from '../../domain';

/** The `textOption` of a SelectRow that names a new row of `tableName`. */
export const createTextOption = (tableName, onSave, t) => ({
  label: t(`add.${tableName}`),
  maxLength: getMaxLength(tableName, 'name'),
  validateText: (text) => validateTextLength(tableName, 'name', text),
  onSave,
});
