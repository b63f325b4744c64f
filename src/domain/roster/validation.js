import { getOnlyItem } from '../collections';
import { getCurrentYear } from '../dates';
import {
  getUniqueKey,
  LIST_TABLE_NAMES,
  listLiveRows,
  MAX_NAME_LENGTHS,
  MIN_BIRTH_YEAR,
  normalizeName,
  toNameKey,
} from '../rows';
import { isEventForGender } from '../scoring';
import { listTeamGymnasts, resolveTeamGender } from './rosterTree';

// Each validator returns a translation key, or undefined if the value is valid.

export function validateNameLength(tableName, name) {
  const { length } = normalizeName(name);
  if (length === 0) return 'errors.nameRequired';
  return length > MAX_NAME_LENGTHS[tableName] ? 'errors.nameTooLong' : undefined;
}

function hasNameConflict(tableName, values, tables) {
  const otherRows = listLiveRows(tables[tableName]).filter((row) => row.id !== values.id);
  if (tableName === 'events') {
    return otherRows.some(
      (event) =>
        toNameKey(event.name) === toNameKey(values.name) &&
        (values.gender === 'Both' || isEventForGender(event, values.gender)),
    );
  }
  const uniqueKey = getUniqueKey(tableName, values);
  return otherRows.some((row) => getUniqueKey(tableName, row) === uniqueKey);
}

const validateUniqueName = (tableName, values, tables) =>
  hasNameConflict(tableName, values, tables) ? `errors.nameTaken.${tableName}` : undefined;

const validateName = (tableName, values, tables) =>
  validateNameLength(tableName, values.name) ?? validateUniqueName(tableName, values, tables);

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
  firstName: validateNameLength('gymnasts', values.firstName),
  lastName:
    validateNameLength('gymnasts', values.lastName) ??
    validateUniqueName('gymnasts', values, tables),
  teamId: values.teamId ? undefined : 'errors.teamRequired',
  levelId: values.levelId ? undefined : 'errors.levelRequired',
  birthYear: validateBirthYear(values.birthYear),
});

const validateMeet = (values, tables) => ({
  name: validateName('meets', values, tables),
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
