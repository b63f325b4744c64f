import {
  buildFreeEditionChanges,
  countUserRows,
  indexDataset,
  INITIAL_DATASET,
  mergeDatasets,
  readFreeEdition,
} from '../../src/domain';
import {
  BARS_ID,
  buildMeetDataset,
  patchDataset,
  toBackupText,
  VAULT_ID,
} from '../support/buildDataset';
import { captureErrorMessage, createContext } from '../support/domainHelpers';

const createScore = (event, value) => ({ meetId: 1, gymnastId: 'g1', event, value });

const FILE = {
  format: 'gsk-free-backup',
  version: 1,
  gymnasts: [
    {
      id: 'g1',
      firstName: 'Maya',
      lastName: 'Alvarez',
      gender: 'F',
      level: '4',
      team: 'Varsity',
      school: 'Northgate',
    },
  ],
  meets: [{ id: 1, name: 'Winter Classic', date: '2027-01-09', type: 'State' }],
  scores: [createScore('Vault', 8.075), createScore('bars', 9.2)],
};

function importFile(file, dataset = INITIAL_DATASET) {
  const source = readFreeEdition(JSON.stringify(file));
  return mergeDatasets(
    dataset,
    buildFreeEditionChanges(source, indexDataset(dataset), createContext()),
  );
}

test('maps names onto built-in levels, events and meet types', () => {
  const dataset = importFile(FILE);
  expect(dataset).toMatchObject({
    gymnasts: [{ firstName: 'Maya', levelId: 'level-4' }],
    meets: [{ meetTypeId: 'meet-type-state', teamIds: [dataset.teams[0].id] }],
    scores: [
      { eventId: VAULT_ID, value: 8075 },
      { eventId: BARS_ID, value: 9200 },
    ],
  });
});

test('gives a gymnast without a school or team default ones', () => {
  const gymnasts = [{ ...FILE.gymnasts[0], team: undefined, school: undefined }];
  expect(importFile({ ...FILE, gymnasts })).toMatchObject({
    schools: [{ name: 'My Gym' }],
    teams: [{ name: 'Team' }],
  });
});

test('creates an unknown event outside the All Around', () => {
  expect(importFile({ ...FILE, scores: [createScore('Tumbling', 9)] }).events.at(-1)).toMatchObject(
    { name: 'Tumbling', inAllAround: false },
  );
});

test('never overwrites a score', () => {
  const { scores } = importFile(FILE, buildMeetDataset({ 'Maya Alvarez': [9.5] }));
  expect(scores.map((score) => score.value)).toEqual([9500, 9200]);
});

test('records the file’s level for a gymnast who has moved up since', () => {
  expect(importFile(FILE, buildMeetDataset({ 'Maya Alvarez': [] }))).toMatchObject({
    gymnasts: [{ levelId: 'level-7' }],
    entries: [{ levelId: 'level-4' }],
  });
});

test('does not bring back a cleared score', () => {
  const dataset = importFile(FILE);
  const cleared = patchDataset(dataset, 'scores', dataset.scores[0].id, { deleted: true });
  expect(importFile(FILE, cleared)).toEqual(cleared);
});

test('adds nothing the second time', () => {
  const dataset = importFile(FILE);
  expect(importFile(FILE, dataset)).toEqual(dataset);
});

test.each([
  ['schools', { name: 'Summit' }],
  ['teams', { name: 'Juniors' }],
  ['gymnasts', { lastName: 'Ortiz' }],
  ['meets', { name: 'Snow Cup', date: '2027-01-10' }],
])('adds nothing the second time after a rename in %s', (tableName, fields) => {
  const dataset = importFile(FILE);
  const renamed = patchDataset(dataset, tableName, dataset[tableName][0].id, fields);

  expect(importFile(FILE, renamed)).toEqual(renamed);
});

test('keeps a girl and a boy of one name apart', () => {
  const gymnasts = [FILE.gymnasts[0], { ...FILE.gymnasts[0], id: 'g2', gender: 'M' }];

  expect(countUserRows(importFile({ ...FILE, gymnasts })).gymnasts).toBe(2);
});

test.each([
  ['a full backup', JSON.parse(toBackupText(INITIAL_DATASET)), 'Open it with Restore or Sync'],
  ['a score of an unknown gymnast', { ...FILE, gymnasts: [] }, '“gymnastId” of entry 1'],
  [
    'two values for one routine',
    { ...FILE, scores: [createScore('Vault', 9), createScore('vault', 8)] },
    'two different scores',
  ],
])('rejects %s', (_description, file, expectedMessage) => {
  expect(captureErrorMessage(() => importFile(file))).toContain(expectedMessage);
});

test.each([
  ['F', 'UB', BARS_ID],
  ['F', 'Salto', VAULT_ID],
  ['M', 'Floor Exercise', 'event-m-floor'],
  ['M', 'Pommel', 'event-m-pommel-horse'],
  ['M', 'Horizontal Bar', 'event-m-high-bar'],
])('for gender %s, the event "%s" is %s', (gender, name, eventId) => {
  const file = {
    ...FILE,
    gymnasts: [{ ...FILE.gymnasts[0], gender }],
    scores: [createScore(name, 9)],
  };
  expect(importFile(file).scores).toMatchObject([{ eventId }]);
});
