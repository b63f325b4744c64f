import {
  buildExpectedEventRows,
  createRow,
  DEFAULT_PREFERENCES,
  formatBackup,
  getRowKey,
  indexDataset,
  INITIAL_DATASET,
  patchRow,
  toThousandths,
} from '../../src/domain';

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
  excludedEventIds: [],
  scores: {},
  entries: {},
  routines: {},
};

/**
 * Builds a dataset whose ids are `idPrefix` plus the slug of each name.
 *
 *   gymnasts  { 'First Last': { school?, team?, gender?, levelId? } }; scored names are implied
 *   events    custom events: [{ name, gender, inAllAround, createdAt? }]
 *   meets     [{ name?, date?, scores: { 'First Last': points[] } }], with points in the order of
 *             her events and null for none; every team takes part. A meet also takes any of its fields,
 *             `entries` ({ 'First Last': fields }) and `routines` ({ 'First Last': { [eventId]: fields } })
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

  const addMeetRow = (tableName, fields) =>
    rowsByTable[tableName].push(createRow(tableName, fields, { now: timestamp }));

  function addScores(meetId, { id: gymnastId, gender }, pointsList) {
    const sheetEvents = rowsByTable.events.filter((event) =>
      [gender, 'Both'].includes(event.gender),
    );
    pointsList.forEach((points, index) => {
      if (points === null) return;
      const eventId = sheetEvents[index].id;
      const value = toThousandths(points);
      rowsByTable.scores.push({
        id: `${meetId}.${gymnastId}.${index}`,
        meetId,
        gymnastId,
        eventId,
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
  for (const source of meets) {
    const { scores, entries, routines, ...fields } = { ...DEFAULT_MEET, ...source };
    const meet = findOrAddRow('meets', fields.name, {
      ...fields,
      meetTypeId: 'meet-type-invitational',
    });
    for (const name of Object.keys({ ...scores, ...entries, ...routines })) {
      const gymnast = findOrAddGymnast(name);
      const key = { meetId: meet.id, gymnastId: gymnast.id };
      addScores(meet.id, gymnast, scores[name] ?? []);
      for (const [eventId, routine] of Object.entries(routines[name] ?? {})) {
        addMeetRow('routines', { ...key, eventId, ...routine });
      }
      if (entries[name] || routines[name] || scores[name].some((points) => points !== null)) {
        addMeetRow('entries', {
          ...key,
          teamId: gymnast.teamId,
          levelId: gymnast.levelId,
          ...entries[name],
        });
      }
    }
    const scoredEventIds = rowsByTable.scores
      .filter((score) => score.meetId === meet.id)
      .map((score) => score.eventId);
    if (scoredEventIds.length === 0) continue;
    rowsByTable.expectedEvents.push(
      ...buildExpectedEventRows({
        meet,
        events: rowsByTable.events,
        storedRows: [],
        scoredEventIds,
      }),
    );
  }
  for (const meet of rowsByTable.meets) {
    meet.teamIds = rowsByTable.teams.map((team) => team.id).sort();
  }
  return rowsByTable;
}

/** A dataset of one meet, "Winter Classic". */
export const buildMeetDataset = (scores, options) =>
  buildDataset({ meets: [{ scores }], ...options });

export const toBackupText = (dataset) =>
  formatBackup(
    indexDataset(dataset),
    { ...DEFAULT_PREFERENCES, deviceId: 'device-b' },
    1799452800000,
  );

/** Returns a copy of `dataset` in which the row with the id or key `key` has `fields`. */
export const patchDataset = (dataset, tableName, key, { deleted, ...fields }) => ({
  ...dataset,
  [tableName]: dataset[tableName].map((row) =>
    getRowKey(tableName, row) === key
      ? patchRow(row, { ...fields, ...(deleted && { deletedByUser: true }) })
      : row,
  ),
});

/** Returns a copy of `dataset` with a row for each of `fieldsList`. */
export const addRows = (dataset, tableName, fieldsList) => ({
  ...dataset,
  [tableName]: [
    ...dataset[tableName],
    ...fieldsList.map((fields, index) =>
      createRow(tableName, fields, { now: 1000, createId: () => `${tableName}-${index}` }),
    ),
  ],
});
