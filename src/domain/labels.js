import { groupBy, listUnique } from './collections';

// Display names shared by screens and exports. `t` is i18next's translate function: built-in rows
// are translated by id, and custom rows keep the name that the user typed.

const MAX_EVENT_CODE_LENGTH = 4;

export const joinDetails = (parts) => parts.filter(Boolean).join(' · ');

export const formatGymnastName = (gymnast) => `${gymnast.firstName} ${gymnast.lastName}`;

export const formatTeamName = (team, tables) =>
  `${tables.schools[team.schoolId].name} ${team.name}`;

/** Returns a Map by team id. A school with only one team among `entries` needs no team name. */
export function buildTeamLabels(entries, tables) {
  const teams = listUnique(entries.map((entry) => tables.teams[entry.teamId]));
  const teamsBySchoolId = groupBy(teams, (team) => team.schoolId);
  const formatLabel = (team) =>
    teamsBySchoolId.get(team.schoolId).length > 1
      ? formatTeamName(team, tables)
      : tables.schools[team.schoolId].name;
  return new Map(teams.map((team) => [team.id, formatLabel(team)]));
}

/** `item` is an event, a level or a meet type. */
export const formatItemName = (item, t) =>
  item.builtIn ? t(`builtIn.names.${item.id}`) : item.name;

export const formatLevelCode = (level, t) =>
  level.builtIn ? t(`builtIn.codes.${level.id}`) : level.name;

/** The preferred header: "UB", or for custom events "MUSH" (Mushroom) and "DM" (Double Mini). */
function formatEventCode(event, t) {
  if (event.builtIn) return t(`builtIn.codes.${event.id}`);
  const words = event.name.split(' ').map((word) => [...word]);
  const characters = words.length > 1 ? words.map(([initial]) => initial) : words[0];
  return characters.slice(0, MAX_EVENT_CODE_LENGTH).join('').toUpperCase();
}

/** The first code for a custom `event` that is not in the Set `usedCodes`. */
function findUnusedCode(event, usedCodes, t) {
  const words = event.name
    .toUpperCase()
    .split(' ')
    .map((word) => [...word]);
  const characters = words.flat();
  const prefix = characters.slice(0, MAX_EVENT_CODE_LENGTH - 1).join('');
  const candidates = [
    formatEventCode(event, t),
    words.length > 1
      ? [words[0], words.at(-1)].flatMap((word) => word.slice(0, 2)).join('')
      : prefix + characters.at(-1),
    ...Array.from({ length: usedCodes.size }, (_, index) => `${prefix}${index + 2}`),
  ];
  return candidates.find((code) => !usedCodes.has(code));
}

/** Returns `{ [eventId]: code }` for the columns of one table. No two of them share a code. */
export function buildEventCodes(events, t) {
  const builtInCodes = events
    .filter((event) => event.builtIn)
    .map((event) => formatEventCode(event, t));
  const usedCodes = new Set([t('scores.allAroundCode'), ...builtInCodes]);
  const codesByEventId = {};
  for (const event of events) {
    const code = event.builtIn ? formatEventCode(event, t) : findUnusedCode(event, usedCodes, t);
    usedCodes.add(code);
    codesByEventId[event.id] = code;
  }
  return codesByEventId;
}

export const formatEventShortName = (event, t) =>
  event.builtIn ? t(`builtIn.shortNames.${event.id}`) : event.name;

export const appendGender = (label, gender, t) => `${label} (${t(`genders.${gender}`)})`;

/** The short name, with the gender appended if another of `events` has the same short name. */
export function formatDistinctEventName(event, events, t) {
  const name = formatEventShortName(event, t);
  const isAmbiguous = events.some(
    (other) => other.id !== event.id && formatEventShortName(other, t) === name,
  );
  return isAmbiguous ? appendGender(name, event.gender, t) : name;
}

const isNamedAfterLevel = (team, level, t) =>
  [level.name, formatItemName(level, t)].includes(team.name);

/**
 * Accepts a gymnast or a meet entry. Clubs often name a team after its level, which is then
 * omitted.
 */
export function formatTeamAndLevel({ teamId, levelId }, tables, t) {
  const team = tables.teams[teamId];
  const level = tables.levels[levelId];
  return joinDetails([
    formatTeamName(team, tables),
    !isNamedAfterLevel(team, level, t) && formatItemName(level, t),
  ]);
}

/** For a list under the heading of `levelId`, where a team named after that level is its school. */
export function formatTeamInLevel({ teamId, levelId }, tables, t) {
  const team = tables.teams[teamId];
  const level = tables.levels[levelId];
  const repeatsLevel = level && isNamedAfterLevel(team, level, t);
  return repeatsLevel ? tables.schools[team.schoolId].name : formatTeamName(team, tables);
}

export function formatRowName(tableName, row, tables) {
  if (tableName === 'gymnasts') return formatGymnastName(row);
  if (tableName === 'teams') return formatTeamName(row, tables);
  return row.name;
}

/** `{ teams: 2, gymnasts: 14, scores: 0 }` becomes "2 teams, 14 gymnasts". */
export const formatRowCounts = (rowCounts, t) =>
  Object.entries(rowCounts)
    .filter(([, count]) => count > 0)
    .map(([tableName, count]) => t(`counts.${tableName}`, { count }))
    .join(', ');

/** `school` is a node of the roster tree. */
export const formatSchoolSummary = (school, t) =>
  joinDetails([
    t('counts.teams', { count: school.teams.length }),
    t('counts.gymnasts', { count: school.memberCount }),
  ]);

/** `team` is a node of the roster tree. */
export const formatTeamSummary = (team, t) =>
  joinDetails([t(`genders.${team.gender}`), t('counts.gymnasts', { count: team.memberCount })]);

/** "Maya, Tessa and 3 more", with `maxCount` names written out. */
export function formatNameList(names, maxCount, t) {
  const listedNames = names.slice(0, maxCount).join(', ');
  const otherCount = names.length - maxCount;
  return otherCount > 0 ? t('common.andMore', { names: listedNames, otherCount }) : listedNames;
}
