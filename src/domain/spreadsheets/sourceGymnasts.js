import { weakMapMemoize } from 'reselect';
import { formatGymnastName, formatItemName } from '../labels';
import { standardizeLevelName } from '../roster';
import { listLiveRows } from '../rows';
import { findEntryRow } from '../scoring';
import { getMaxLength } from '../tables';
import { normalizeName, toNameKey } from '../text';
import { matchGymnasts } from './gymnastMatching';
import { splitFullName } from './nameText';
import { createRowMessage } from './rowReader';
import { createBlankError } from './rowValidation';

/**
 * One gymnast of a file, with whatever it lacks taken from the roster or the settings.
 *
 * @typedef {object} SourceGymnast
 * @property {object} [stored] The gymnast that she already is.
 * @property {string} firstName
 * @property {string} lastName
 * @property {string} school
 * @property {string} team
 * @property {'F' | 'M' | 'Mixed'} [teamGender]
 * @property {'F' | 'M'} gender
 * @property {string} [level] That of her latest meet, unless a later one is stored.
 * @property {number} [birthYear]
 * @property {boolean} [hasNamesake] She is new, but another team of her school has that name.
 * @property {number} line That of her first row.
 * @property {SourceRow[]} rows
 */

// The control character keeps these apart from every name, since normalizeName removes it.
export const TEAM_PER_LEVEL = '\0teamPerLevel';
export const TEAM_PER_GENDER = '\0teamPerGender';
export const LEVEL_PER_TEAM = '\0levelPerTeam';

/** Like matchGymnasts. The rows of a file without names belong to the gymnast of `settings`. */
export function matchRows(rows, { layout, settings, getMeet }, data) {
  const { hasNames, hasExactNames } = layout;
  const matchAll = (namedRows) =>
    matchGymnasts(
      namedRows,
      { getMeet, defaultSchool: settings.school, hasNames, hasExactNames },
      data,
    );
  if (hasNames) return matchAll(rows);

  const stored = data.tables.gymnasts[settings.gymnastId];
  const { firstName, lastName } = stored ?? splitFullName(normalizeName(settings.gymnastName));
  const matches = matchAll(rows.map((row) => ({ ...row, firstName, lastName })));
  return stored ? matches.map((match) => ({ ...match, candidates: [stored] })) : matches;
}

const formatLevel = weakMapMemoize((level, session, t) =>
  formatItemName(session.findLevel(level) ?? { name: standardizeLevelName(level) }, t),
);

export function formatLevelChange({ stored, level }, { session, t }) {
  const storedLevel = formatItemName(session.tables.levels[stored.levelId], t);
  return `${formatGymnastName(stored)} (${storedLevel} → ${formatLevel(level, session, t)})`;
}

function getDefaultTeamName({ gender, level }, { settings, session, t }) {
  if (settings.team === TEAM_PER_LEVEL) return formatLevel(level, session, t);
  if (settings.team === TEAM_PER_GENDER) return t(`firstSteps.defaultTeamNames.${gender}`);
  return settings.team;
}

const listLaterMeetRows = weakMapMemoize(({ tables, meetIndex }, date) =>
  listLiveRows(tables.meets)
    .filter((meet) => meet.date > date && meet.id in meetIndex)
    .map((meet) => meetIndex[meet.id]),
);

const hasLaterEntry = (gymnast, meet, data) =>
  listLaterMeetRows(data, meet.date).some((meetRows) => findEntryRow(meetRows, gymnast.id));

function completeGymnast({ latestRow, candidates: [stored], hasNamesake }, importer, data) {
  const { settings, session } = importer;
  const { firstName, lastName, birthYear, teamGender } = latestRow;
  if (stored) {
    const team = session.tables.teams[stored.teamId];
    const meet = importer.getMeet(latestRow);
    return {
      firstName,
      lastName,
      birthYear,
      teamGender,
      stored,
      school: (latestRow.team && latestRow.school) ?? session.tables.schools[team.schoolId].name,
      team: latestRow.team ?? team.name,
      gender: stored.gender,
      level: meet && hasLaterEntry(stored, meet, data) ? undefined : latestRow.level,
    };
  }

  const defaultLevel = settings.level === LEVEL_PER_TEAM ? latestRow.team : settings.level;
  const { school = settings.school, gender = settings.gender, level = defaultLevel } = latestRow;
  const { team = getDefaultTeamName({ gender, level }, importer) } = latestRow;
  return { firstName, lastName, birthYear, teamGender, school, team, gender, level, hasNamesake };
}

/** A new gymnast needs a school, a gender and a level, from her row or from `settings`. */
function validateMatch({ latestRow, candidates }, { layout, settings }) {
  if (candidates.length > 1) return { reasonKey: 'skipReasons.ambiguous' };
  if (candidates.length === 1) return undefined;
  const blankField = ['gender', 'level'].find(
    (field) => field in layout.indexes && !latestRow[field],
  );
  if (blankField) return createBlankError(blankField, layout);
  if (!(latestRow.school ?? settings.school)) return { reasonKey: 'errors.schoolRequired' };
  const maxLength = getMaxLength('levels', 'name');
  if (!latestRow.level && settings.level === LEVEL_PER_TEAM && latestRow.team.length > maxLength) {
    return { reasonKey: 'skipReasons.tooLong', params: { column: layout.headers.team, maxLength } };
  }
  return (latestRow.level ?? settings.level) ? undefined : { reasonKey: 'errors.levelRequired' };
}

/** The report of another phone may hold a women's event with the name of a men's one. */
function validateEvents(row, { gender }, { layout, t }) {
  const routine = row.routines.find(({ event }) => event.item && !event.genders.includes(gender));
  if (!routine || layout.isReport) return undefined;
  const params = { event: formatItemName(routine.event.item, t), gender: t(`genders.${gender}`) };
  return { reasonKey: 'skipReasons.eventGender', params };
}

const getGymnastKey = (gymnast) =>
  gymnast.stored?.id ??
  [gymnast.school, gymnast.team, formatGymnastName(gymnast)]
    .map(toNameKey)
    .concat(gymnast.gender, gymnast.birthYear)
    .join('\n');

/** Returns the SourceGymnasts of `rows` as `gymnasts`, and messages for the `skippedRows`. */
export function listSourceGymnasts(rows, importer, data) {
  const gymnasts = [];
  const skippedRows = [];
  const linesByKey = new Map();

  function validateUniqueness(row, gymnast) {
    const key = `${getGymnastKey(gymnast)}\n${importer.getMeet(row)?.key}\n${row.event && row.routines[0]?.event.name}`;
    const firstLine = linesByKey.get(key);
    if (firstLine) return { reasonKey: 'skipReasons.duplicate', params: { firstLine } };
    if (!row.event || row.routines.length > 0) linesByKey.set(key, row.line);
    return undefined;
  }

  for (const match of matchRows(rows, importer, data)) {
    const matchError = validateMatch(match, importer);
    const gymnast = matchError ? undefined : completeGymnast(match, importer, data);
    const validRows = match.rows.filter((row) => {
      const error =
        matchError ?? validateEvents(row, gymnast, importer) ?? validateUniqueness(row, gymnast);
      if (error) skippedRows.push(createRowMessage(row, error));
      return !error;
    });
    if (validRows.length > 0) {
      gymnasts.push({ ...gymnast, line: validRows[0].line, rows: validRows });
    }
  }
  return { gymnasts, skippedRows };
}
