import { validateTextLength } from '../roster';
import { listLiveRows } from '../rows';
import { normalizeName } from '../text';
import {
  ENTRY_FIELDS,
  findRepeatedRole,
  GYMNAST_FIELDS,
  hasAnyField,
  hasField,
  NAME_FIELDS,
  SCORE_FIELDS,
} from './columnRoles';
import { inferGender } from './importSettings';
import { buildLayout } from './layout';
import { createMeetMatcher, NEW_MEET } from './meetMatching';
import { splitFullName } from './nameText';
import { parseLevelHeading } from './recordKinds';
import { readRows } from './rowReader';
import { matchRows } from './sourceGymnasts';

// Each validator returns a translation key, or undefined if the value is valid.

// A file of new gymnasts shows that within its first records, which saves reading it twice.
const SAMPLE_RECORD_COUNT = 20;
// Fewer equal scores can be a coincidence.
const MIN_MATCHING_SCORE_COUNT = 3;

export function validateRoles(roles) {
  if (findRepeatedRole(roles)) return 'csv.errors.repeatedRole';
  const hasScores = hasAnyField(roles, SCORE_FIELDS);
  const hasNames =
    hasField(roles, 'fullName') || (hasField(roles, 'firstName') && hasField(roles, 'lastName'));
  if (!hasNames && (!hasScores || hasAnyField(roles, NAME_FIELDS))) return 'csv.errors.noNames';
  return hasField(roles, 'score') && !hasField(roles, 'event') ? 'csv.errors.noEvent' : undefined;
}

export function validateFullName(text) {
  const { firstName, lastName } = splitFullName(normalizeName(text));
  if (!firstName || !lastName) return 'skipReasons.oneName';
  return (
    validateTextLength('gymnasts', 'firstName', firstName) ??
    validateTextLength('gymnasts', 'lastName', lastName)
  );
}

/** Matches the gymnasts of `records` by the file alone, without a chosen school. */
function matchRecords(records, layout, settings, data) {
  const getMeet = createMeetMatcher(settings, data.tables);
  const importer = { layout, settings: { ...settings, school: null }, getMeet };
  return matchRows(readRows({ ...layout, records }).rows, importer, data);
}

const isUnknown = ({ candidates }) => candidates.length !== 1;

function hasUnknownGymnasts(layout, settings, data) {
  if (!layout.hasNames) return settings.gymnastName !== '';
  return [layout.records.slice(0, SAMPLE_RECORD_COUNT), layout.records].some((records) =>
    matchRecords(records, layout, settings, data).some(isUnknown),
  );
}

/** Preselects the meet that already holds the file's first scores, so that it is not added twice. */
export function suggestStoredMeet({ spreadsheet, settings }, { fields }, data) {
  if (!needsMeetName(settings, { fields })) return settings;
  const layout = buildLayout(spreadsheet, settings, data.tables);
  const matches = matchRecords(
    layout.records.slice(0, SAMPLE_RECORD_COUNT),
    layout,
    settings,
    data,
  );
  const scores = matches
    .filter((match) => !isUnknown(match))
    .flatMap(({ rows, candidates: [{ id }] }) =>
      rows.flatMap((row) => row.routines).map(({ value }) => ({ gymnastId: id, value })),
    )
    .filter(({ value }) => value !== undefined);
  const holdsScore = (meet, { gymnastId, value }) =>
    data.meetIndex[meet.id]?.scores[gymnastId]?.some((score) => score.value === value);
  const storedMeet = listLiveRows(data.tables.meets).find((meet) =>
    scores.every((score) => holdsScore(meet, score)),
  );
  return storedMeet && scores.length >= MIN_MATCHING_SCORE_COUNT
    ? { ...settings, meetId: storedMeet.id }
    : settings;
}

/**
 * Returns the `fields` for which the user gives one value, and the `ambiguousDate` whose order they
 * choose. There are none while the roles are invalid.
 */
export function listQuestions({ spreadsheet, settings }, data) {
  const { roles } = settings;
  if (validateRoles(roles)) return { fields: [] };
  const layout = buildLayout(spreadsheet, settings, data.tables);
  const isInFile = (field) =>
    hasField(roles, field) || (field === 'level' && parseLevelHeading(layout.records[0]));
  const gymnastFields = GYMNAST_FIELDS.filter((field) => !isInFile(field));
  const needsGymnastFields = gymnastFields.length > 0 && hasUnknownGymnasts(layout, settings, data);
  const hasMeets = hasField(roles, 'meet');
  const fields = [
    !layout.hasNames && 'gymnast',
    ...(needsGymnastFields ? gymnastFields : []),
    !hasMeets && hasAnyField(roles, [...SCORE_FIELDS, ...ENTRY_FIELDS]) && 'meet',
    hasMeets && !hasField(roles, 'date') && 'date',
  ];
  return { fields: fields.filter(Boolean), ambiguousDate: layout.ambiguousDate };
}

/** True if the file can go straight to the preview: its events or the route answer `questions`. */
export function isSelfContained(settings, { fields, ambiguousDate }) {
  const isAnswered = (field) =>
    (field === 'gender' && inferGender(settings.roles)) ||
    (field === 'meet' && settings.meetId && settings.meetId !== NEW_MEET);
  return !validateRoles(settings.roles) && !ambiguousDate && fields.every(isAnswered);
}

export const needsMeetName = (settings, { fields }) =>
  fields.includes('meet') && settings.meetId === NEW_MEET;

export function validateAnswers(settings, { fields, ambiguousDate }) {
  const isUnanswered = (field, answer) => fields.includes(field) && !answer;
  if (isUnanswered('gymnast', settings.gymnastId ?? settings.gymnastName)) {
    return 'csv.errors.noGymnast';
  }
  if (isUnanswered('school', settings.school)) return 'errors.schoolRequired';
  if (isUnanswered('level', settings.level)) return 'errors.levelRequired';
  if (ambiguousDate && !settings.dateOrder) return 'csv.errors.noDateOrder';
  return needsMeetName(settings, { fields }) &&
    validateTextLength('meets', 'name', settings.newMeet.name)
    ? 'csv.errors.noMeetName'
    : undefined;
}

/** Drops the answers to questions that were not asked, which must not affect the import. */
export function keepAskedAnswers(settings, { fields }) {
  return {
    ...settings,
    school: fields.includes('school') ? settings.school : null,
    newMeet: {
      ...settings.newMeet,
      isHosted: needsMeetName(settings, { fields }) && settings.newMeet.isHosted,
    },
  };
}

/** The headers of the columns that have values, but from which nothing is imported. */
export function listUnusedHeaders({ spreadsheet, settings: { roles, meetId } }) {
  const hasMeet = meetId !== null || hasField(roles, 'meet');
  const meetFields = [...ENTRY_FIELDS, 'session', 'date', 'event'];
  const isUsed = (role) => role && (hasMeet || !meetFields.includes(role.field));
  return spreadsheet.columns
    .filter(({ example }, index) => example !== '' && !isUsed(roles[index]))
    .map(({ header }) => header);
}
