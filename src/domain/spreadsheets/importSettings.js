import { getOnlyItem, listUnique } from '../collections';
import { isIsoDate } from '../dates';
import { getLevelKey, standardizeLevelName } from '../roster';
import { listLiveRows } from '../rows';
import { getLevelOrder, GYMNAST_GENDERS, sortRows } from '../tables';
import { toNameKey } from '../text';
import { GYMNAST_FIELDS, hasAnyField, hasField, NAME_FIELDS, SCORE_FIELDS } from './columnRoles';
import { toHeaderKey } from './headerKeys';
import { NEW_MEET } from './meetMatching';
import { isPlaceholder } from './placeholders';
import { LEVEL_PER_TEAM, TEAM_PER_GENDER, TEAM_PER_LEVEL } from './sourceGymnasts';

/**
 * Everything that the user can decide about a spreadsheet.
 *
 * @typedef {object} ImportSettings
 * @property {(Role | null)[]} roles One per column.
 *
 * For what the file lacks:
 * @property {string | null} gymnastId Whose scores a file without names holds,
 * @property {string} gymnastName or her name if she is new.
 * @property {string | null} school A name.
 * @property {string} team A name, TEAM_PER_LEVEL or TEAM_PER_GENDER.
 * @property {'F' | 'M'} gender
 * @property {string | null} level A name or LEVEL_PER_TEAM.
 * @property {string | null} meetId An id, NEW_MEET, or null to import only the roster.
 * @property {{ name, date, isHosted }} newMeet
 * @property {number} topN That of each new meet.
 * @property {string | null} dateOrder One of DATE_ORDERS.
 *
 * In the preview:
 * @property {string[]} excludedIds Nodes of the file's roster tree to leave out.
 * @property {number[]} includedLines Rows without a gymnast whose school and team are created.
 * @property {string | null} resultLevelId That of new entries without a level, instead of the nearest.
 * @property {boolean} updatesLevels
 * @property {boolean} keepsZeros
 * @property {boolean} [keepsRanks] Overrides the default of ImportPlan's `reportRanks`.
 */

// As the app names a report, with the " (1)" that a second download adds.
const REPORT_NAME_PATTERN = /^(.+)-(\d{4}-\d{2}-\d{2})\b[^.]*\.csv$/i;

const USUAL_TEAM_NAMES = ['Varsity', 'Junior Varsity', 'JV', 'Girls', 'Boys'];

const SPANISH_GENDER_KEYS = ['sexo', 'genero'];

const replaceRole = (roles, columnIndex, role) =>
  roles.map((other, index) => (index === columnIndex ? role : other));

/** The only gender that has all the events of `roles`, if there is one. */
export function inferGender(roles) {
  const events = roles.filter((role) => role?.event?.item).map((role) => role.event);
  return getOnlyItem(
    GYMNAST_GENDERS.filter((gender) => events.every((event) => event.genders.includes(gender))),
  );
}

/** Takes the meet from the name of a report's file, or its date from a stored meet of that name. */
function suggestMeet({ fileName = '', roles, columns }, tables, today) {
  const [, title = '', fileDate] = REPORT_NAME_PATTERN.exec(fileName) ?? [];
  const date = isIsoDate(fileDate) ? fileDate : undefined;
  const getExample = (field) => columns[roles.findIndex((role) => role?.field === field)]?.example;
  // The report of a single gymnast has her name after the meet's.
  const nameSuffix = ` ${getExample('firstName')} ${getExample('lastName')}`.replace(/['’-]/g, ' ');
  const name = getExample('meet') ?? title.replaceAll('-', ' ').replace(nameSuffix, '');
  const storedMeet = sortRows('meets', listLiveRows(tables.meets)).find(
    (meet) => name && toHeaderKey(meet.name) === toHeaderKey(name) && (!date || meet.date === date),
  );
  return { name: storedMeet?.name ?? name, date: storedMeet?.date ?? date ?? today };
}

/** Drops the role of each GYMNAST_FIELDS column that gives no value, so that the user is asked. */
function dropEmptyRoles(roles, { columns, records, isRosterExport, isReport }) {
  if (isRosterExport || isReport) return roles;
  return roles.map((role, index) => {
    if (!GYMNAST_FIELDS.includes(role?.field)) return role;
    // Without an "F" or an "H" in its column, "M" may be masculino or mujer.
    const isSpanishGender = SPANISH_GENDER_KEYS.includes(toHeaderKey(columns[index].header));
    const isValue = (text = '') => !isPlaceholder(text) && !(isSpanishGender && /^m$/i.test(text));
    return records.some(({ fields }) => isValue(fields[index])) ? role : null;
  });
}

/** Beside scores or divisions and no school, "Team" is the club, unless it holds a known team. */
function suggestRoles({ roles, records }, tables) {
  const teamIndex = roles.findIndex((role) => role?.field === 'team');
  const isMeetSheet = hasAnyField(roles, [...SCORE_FIELDS, 'division']);
  if (teamIndex < 0 || hasField(roles, 'school') || !isMeetSheet) return roles;
  const teamNames = [...USUAL_TEAM_NAMES, ...listLiveRows(tables.teams).map(({ name }) => name)];
  const teamRecord = records.find(({ fields }) => !isPlaceholder(fields[teamIndex] ?? ''));
  const teamKey = toNameKey(teamRecord?.fields[teamIndex] ?? '');
  if (teamNames.map(toNameKey).includes(teamKey)) return roles;
  return replaceRole(roles, teamIndex, { field: 'school' });
}

/**
 * True if every team of the file is named after a level. A roster that lacks such a level has its
 * Varsity at another one, which a new team must share to be ranked against it.
 */
function areTeamsLevels(roles, { records }, tables) {
  const teamIndex = roles.findIndex((role) => role?.field === 'team');
  const teamNames = listUnique(records.map(({ fields }) => fields[teamIndex])).filter(Boolean);
  const levelKeys = listLiveRows(tables.levels).map(({ name }) => getLevelKey(name));
  const isRosterEmpty = listLiveRows(tables.gymnasts).length === 0;
  const isLevel = (name) =>
    levelKeys.includes(getLevelKey(name)) ||
    (isRosterEmpty && getLevelOrder(standardizeLevelName(name)) >= 0);
  return teamNames.length > 0 && teamNames.every(isLevel);
}

/** The initial ImportSettings. `meetId` is the meet from whose menu the import was opened. */
export function createImportSettings(spreadsheet, tables, { meetId, today, topN }) {
  const roles = dropEmptyRoles(suggestRoles(spreadsheet, tables), spreadsheet);
  const hasScores = hasAnyField(roles, SCORE_FIELDS);
  const isOfOneGymnast = hasScores && !hasAnyField(roles, NAME_FIELDS);
  return {
    roles,
    gymnastId: null,
    gymnastName: '',
    school: getOnlyItem(listLiveRows(tables.schools))?.name ?? null,
    // A single gymnast stays on her team when she moves up.
    team: isOfOneGymnast ? TEAM_PER_GENDER : TEAM_PER_LEVEL,
    gender: inferGender(roles) ?? GYMNAST_GENDERS[0],
    level: areTeamsLevels(roles, spreadsheet, tables) ? LEVEL_PER_TEAM : null,
    meetId: meetId ?? (hasScores ? NEW_MEET : null),
    newMeet: { ...suggestMeet(spreadsheet, tables, today), isHosted: false },
    topN,
    dateOrder: null,
    excludedIds: [],
    includedLines: [],
    resultLevelId: null,
    updatesLevels: false,
    // The app writes a zero only for a routine that scored one.
    keepsZeros: spreadsheet.isReport,
  };
}

/** Gives one column `role`, and updates the settings that follow from the roles. */
export function assignRole(settings, columnIndex, role) {
  const roles = replaceRole(settings.roles, columnIndex, role);
  const keepsLevel = settings.level !== LEVEL_PER_TEAM || hasField(roles, 'team');
  return {
    ...settings,
    roles,
    gender: inferGender(roles) ?? settings.gender,
    level: keepsLevel ? settings.level : null,
    meetId: settings.meetId ?? (hasAnyField(roles, SCORE_FIELDS) ? NEW_MEET : null),
    excludedIds: [],
    includedLines: [],
  };
}
