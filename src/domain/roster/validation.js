import { getOnlyItem } from '../collections';
import { getCurrentYear } from '../dates';
import { INITIAL_DATASET, listItemNames, listLiveRows } from '../rows';
import { areDuplicates, getMaxLength, LIST_TABLE_NAMES, MIN_BIRTH_YEAR, TABLES } from '../tables';
import { normalizeName } from '../text';
import { listTeamGymnasts, resolveTeamGender } from './rosterTree';

// Each validator returns a translation key, or undefined if the value is valid.

export function validateTextLength(tableName, fieldName, text = '') {
  const { length } = normalizeName(text);
  if (length > getMaxLength(tableName, fieldName)) return 'errors.nameTooLong';
  return length > 0 || TABLES[tableName].columns[fieldName].isOptional
    ? undefined
    : 'errors.nameRequired';
}

/**
 * The live row whose name the form `values` would take. A sync can keep two gymnasts of one name,
 * who stay editable as long as they remain distinct.
 */
export function findNameConflict(tableName, values, tables) {
  const { getUniqueKey } = TABLES[tableName];
  const row = { ...values, birthYear: Number(values.birthYear) };
  const storedRow = tables[tableName][values.id];
  const takesNewName =
    tableName === 'gymnasts' && (!storedRow || getUniqueKey(storedRow) !== getUniqueKey(row));
  return listLiveRows(tables[tableName]).find(
    (other) =>
      other.id !== row.id &&
      (takesNewName
        ? getUniqueKey(other) === getUniqueKey(row)
        : areDuplicates(tableName, row, other)),
  );
}

const validateUniqueName = (tableName, values, tables) =>
  findNameConflict(tableName, values, tables) && `errors.nameTaken.${tableName}`;

const hasBuiltInName = (tableName, row) =>
  INITIAL_DATASET[tableName].some((item) =>
    listItemNames(item).some((name) => areDuplicates(tableName, row, { ...item, name })),
  );

/** An item that is already stored under such a name stays editable. */
function validateCustomName(tableName, values, tables) {
  const storedRow = tables[tableName][values.id];
  if (storedRow?.name === values.name && storedRow.gender === values.gender) return undefined;
  return hasBuiltInName(tableName, values) ? 'builtIn.nameTaken' : undefined;
}

const validateName = (tableName, values, tables) =>
  validateTextLength(tableName, 'name', values.name) ??
  validateCustomName(tableName, values, tables) ??
  validateUniqueName(tableName, values, tables);

function validateBirthYear(text) {
  if (text.trim() === '') return undefined;
  const year = Number(text);
  const isValid = /^\d{4}$/.test(text.trim()) && year >= MIN_BIRTH_YEAR && year <= getCurrentYear();
  return isValid ? undefined : 'errors.birthYear';
}

function validateTeam(values, tables) {
  const gender = resolveTeamGender(values.gender, listTeamGymnasts(values.id, tables));
  return {
    name: validateName('teams', values, tables),
    schoolId: values.schoolId ? undefined : 'errors.schoolRequired',
    gender: gender === values.gender ? undefined : 'errors.teamGender',
  };
}

const validateGymnast = (values, tables) => ({
  firstName: validateTextLength('gymnasts', 'firstName', values.firstName),
  lastName:
    validateTextLength('gymnasts', 'lastName', values.lastName) ??
    validateUniqueName('gymnasts', values, tables),
  teamId: values.teamId ? undefined : 'errors.teamRequired',
  levelId: values.levelId ? undefined : 'errors.levelRequired',
  birthYear: validateBirthYear(values.birthYear),
});

const validateMeet = (values, tables) => ({
  name: validateName('meets', values, tables),
  location: validateTextLength('meets', 'location', values.location),
  meetTypeId: values.meetTypeId ? undefined : 'errors.meetTypeRequired',
  teamIds: values.teamIds.length > 0 ? undefined : 'errors.teamsRequired',
});

const FORM_VALIDATORS = { teams: validateTeam, gymnasts: validateGymnast, meets: validateMeet };

/** True if the only fault in `errors` is a duplicate school, team, gymnast or meet. */
export const isMergeableConflict = (tableName, errors) =>
  !LIST_TABLE_NAMES.includes(tableName) &&
  getOnlyItem(Object.values(errors)) === `errors.nameTaken.${tableName}`;

/** Returns `{ [field]: errorKey }` for the invalid form `values`. `values.id` is set on an edit. */
export function validateForm(tableName, values, tables) {
  const validate = FORM_VALIDATORS[tableName];
  const errors = validate
    ? validate(values, tables)
    : { name: validateName(tableName, values, tables) };
  return Object.fromEntries(Object.entries(errors).filter(([, errorKey]) => errorKey));
}
