import { DEFAULT_PREFERENCES, formatBackup, INITIAL_DATASET } from '../../src/domain';

export const MEET_ID = 'winter-classic';
export const MAYA_ID = 'maya-alvarez';
export const VAULT_ID = 'event-f-vault';
export const BARS_ID = 'event-f-uneven-bars';

const DEFAULT_GYMNAST = { school: 'Northgate', team: 'Varsity', gender: 'F', levelId: 'level-7' };
const DEFAULT_MEET = {
  name: 'Winter Classic',
  date: '2027-01-09',
  location: '',
  topN: 3,
  scores: {},
};

/**
 * Builds a dataset whose ids are `idPrefix` plus the slug of each name.
 *
 *   gymnasts  { 'First Last': { school?, team?, gender?, levelId? } }; scored names are implied
 *   events    custom events: [{ name, gender, inAllAround, createdAt? }]
 *   meets     [{ name?, date?, scores: { 'First Last': points[] } }], with points in the order of
 *             her events and null for none; every team takes part
 */
export function buildDataset({
  gymnasts = {},
  events = [],
  meets = [],
  idPrefix = '',
  timestamp = 1000,
}) {
  const rowsByTable = Object.fromEntries(
    Object.entries(INITIAL_DATASET).map(([tableName, rows]) => [tableName, [...rows]]),
  );
  const toId = (name) =>
    idPrefix +
    name
      .toLowerCase()
      .match(/[a-z0-9]+/g)
      .join('-');

  function findOrAddRow(tableName, name, fields) {
    const existingRow = rowsByTable[tableName].find((row) => row.id === toId(name));
    if (existingRow) return existingRow;
    const row = {
      id: toId(name),
      createdAt: timestamp,
      updatedAt: timestamp,
      deleted: false,
      ...fields,
    };
    rowsByTable[tableName].push(row);
    return row;
  }

  function findOrAddGymnast(name) {
    const { school, team: teamName, gender, levelId } = { ...DEFAULT_GYMNAST, ...gymnasts[name] };
    const schoolId = findOrAddRow('schools', school, { name: school }).id;
    const team = findOrAddRow('teams', `${school} ${teamName}`, {
      schoolId,
      name: teamName,
      gender,
    });
    if (team.gender !== gender) team.gender = 'Mixed';
    const [firstName, ...lastNames] = name.split(' ');
    return findOrAddRow('gymnasts', name, {
      teamId: team.id,
      firstName,
      lastName: lastNames.join(' '),
      gender,
      levelId,
      birthYear: null,
    });
  }

  function addScores(meetId, { id: gymnastId, gender, teamId, levelId }, pointsList) {
    const sheetEvents = rowsByTable.events.filter((event) =>
      [gender, 'Both'].includes(event.gender),
    );
    pointsList.forEach((points, index) => {
      if (points === null) return;
      const eventId = sheetEvents[index].id;
      const value = Math.round(points * 1000);
      rowsByTable.scores.push({
        id: `${meetId}.${gymnastId}.${index}`,
        meetId,
        gymnastId,
        eventId,
        teamId,
        levelId,
        value,
        updatedAt: timestamp,
        deleted: false,
      });
    });
  }

  events.forEach((event, index) =>
    findOrAddRow('events', event.name, {
      sortOrder: 10 + index,
      builtIn: false,
      hidden: false,
      ...event,
    }),
  );
  Object.keys(gymnasts).forEach(findOrAddGymnast);
  for (const meet of meets) {
    const { scores, ...fields } = { ...DEFAULT_MEET, ...meet };
    const { id } = findOrAddRow('meets', fields.name, {
      ...fields,
      meetTypeId: 'meet-type-invitational',
    });
    for (const [name, pointsList] of Object.entries(scores)) {
      addScores(id, findOrAddGymnast(name), pointsList);
    }
  }
  for (const meet of rowsByTable.meets) meet.teamIds = rowsByTable.teams.map((team) => team.id);
  return rowsByTable;
}

/** A dataset of one meet, "Winter Classic". */
export const buildMeetDataset = (scores, options) =>
  buildDataset({ meets: [{ scores }], ...options });

export const toBackupText = (dataset) =>
  formatBackup(dataset, { ...DEFAULT_PREFERENCES, deviceId: 'device-b' }, 1799452800000);

/** Returns a copy of `dataset` in which the row `id` has `fields`. */
export const patchDataset = (dataset, tableName, id, fields) => ({
  ...dataset,
  [tableName]: dataset[tableName].map((row) => (row.id === id ? { ...row, ...fields } : row)),
});
