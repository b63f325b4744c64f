import {
  buildFormChanges,
  buildRosterImportChanges,
  buildScoreChanges,
  buildScoreIndex,
  countReferences,
  indexTables,
  INITIAL_DATASET,
  isLive,
  LIST_TABLE_NAMES,
  listDependents,
  setDeletedFlags,
  updateRow,
  validateForm,
} from '../../src/domain';
import { applyChanges } from './domainHelpers';

// Few names, so that devices often create duplicates.
const NAMES = ['Ann', 'ANN', 'Bea', 'Cat'];
const CLOCK_OFFSETS_MS = [0, -3600300, 7200600];
const SHARED_ROSTER = [
  {
    name: 'Ann',
    teams: [
      {
        name: 'Ann',
        gender: 'F',
        gymnasts: ['Ann', 'Bea'].map((firstName) => ({
          firstName,
          lastName: 'Lee',
          gender: 'F',
          level: 'Cat',
        })),
      },
    ],
  },
];

/** `pickItem` selects from an array, and `pickRow` from the live rows of a table. */
const FORM_BUILDERS = {
  schools: () => ({}),
  levels: () => ({}),
  meetTypes: () => ({}),
  events: ({ pickItem }) => ({
    gender: pickItem(['F', 'M', 'Both']),
    inAllAround: pickItem([true, false]),
  }),
  teams: ({ pickItem, pickRow }) => ({
    schoolId: pickRow('schools')?.id,
    gender: pickItem(['F', 'M', 'Mixed']),
  }),
  gymnasts: ({ pickItem, pickRow }) => ({
    lastName: 'Lee',
    gender: pickItem(['F', 'M']),
    birthYear: pickItem(['', '2014', '2015']),
    teamId: pickRow('teams')?.id,
    levelId: pickRow('levels').id,
  }),
  meets: ({ pickRow }, meet) => ({
    date: '2027-01-09',
    meetTypeId: pickRow('meetTypes').id,
    teamIds: meet?.teamIds ?? [pickRow('teams')?.id].filter(Boolean),
  }),
};

function submitForm(device, tableName, row) {
  const nameField = tableName === 'gymnasts' ? 'firstName' : 'name';
  const values = {
    id: row?.id,
    [nameField]: device.pickItem(NAMES),
    ...FORM_BUILDERS[tableName](device, row),
  };
  if (row?.builtIn || Object.keys(validateForm(tableName, values, device.tables)).length > 0) {
    return {};
  }
  return buildFormChanges(tableName, values, device.tables, device.context);
}

function writeScore({ pickRow, scoreIndex, context }, value) {
  const [meet, gymnast, event] = ['meets', 'gymnasts', 'events'].map(pickRow);
  if (!meet || !gymnast) return {};
  const scores = scoreIndex[meet.id]?.[gymnast.id] ?? [];
  return buildScoreChanges({ meet, gymnast, scores, values: { [event.id]: value } }, context);
}

function deleteRow({ pickRow, dataset, tables, scoreIndex, context }, tableName) {
  const row = pickRow(tableName);
  if (!row || row.builtIn) return {};
  if (LIST_TABLE_NAMES.includes(tableName) && countReferences(tableName, row.id, dataset) > 0) {
    return {};
  }
  return setDeletedFlags(
    { [tableName]: [row], ...listDependents(tableName, row, tables, scoreIndex) },
    true,
    context,
  );
}

/** What a user can do on one device. Each returns the change set that the app would write. */
export const USER_ACTIONS = {
  addRow: (device, tableName) => submitForm(device, tableName),
  addMeet: (device) => submitForm(device, 'meets'),
  editRow: (device, tableName) => submitForm(device, tableName, device.pickRow(tableName)),
  deleteRow,
  hideEvent: ({ pickRow, context }) => ({
    events: [updateRow(pickRow('events'), { hidden: true }, context)],
  }),
  importRoster: ({ tables, context }) => buildRosterImportChanges(SHARED_ROSTER, tables, context),
  enterScore: (device) => writeScore(device, device.pickItem([8000, 8500, 9000, 9500])),
  clearScore: (device) => writeScore(device, null),
};

/** Three devices with skewed clocks. `getRandomFraction` drives every choice, including ids. */
export function createSimulation(getRandomFraction) {
  const datasets = CLOCK_OFFSETS_MS.map(() => INITIAL_DATASET);
  let now = 1800000000000;

  const pickItem = (items) => items[Math.floor(getRandomFraction() * items.length)];
  const createId = () => `id${getRandomFraction().toString(36).slice(2)}`;

  function performAction(deviceIndex, actionName) {
    now += 1000;
    const dataset = datasets[deviceIndex];
    const device = {
      dataset,
      tables: indexTables(dataset),
      scoreIndex: buildScoreIndex(dataset.scores),
      context: { now: now + CLOCK_OFFSETS_MS[deviceIndex], createId },
      pickItem,
      // The last rows only, so that built-in items do not crowd out custom ones.
      pickRow: (tableName) => pickItem(dataset[tableName].filter(isLive).slice(-3)),
    };
    const changes = USER_ACTIONS[actionName](device, pickItem(Object.keys(FORM_BUILDERS)));
    datasets[deviceIndex] = applyChanges(dataset, changes);
    return changes;
  }

  return { datasets, pickItem, performAction };
}
