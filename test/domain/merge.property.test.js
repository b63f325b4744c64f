import { array, assert, constantFrom, integer, oneof, property, record } from 'fast-check';
import { createRandom } from '../../dev/sample/random';
import {
  diffDatasets,
  ENTITY_TABLE_NAMES,
  getUniqueKey,
  indexRows,
  indexTables,
  isLive,
  mapTables,
  mergeDatasets,
  PARENT_KEYS,
  readBackup,
  validateForm,
} from '../../src/domain';
import { toBackupText } from '../support/buildDataset';
import { createSimulation, USER_ACTIONS } from '../support/syncSimulation';

const stepArbitrary = record({
  deviceIndex: integer({ min: 0, max: 2 }),
  actionName: oneof(
    { weight: 3, arbitrary: constantFrom(...Object.keys(USER_ACTIONS)) },
    { weight: 1, arbitrary: constantFrom('enterScore') },
    { weight: 1, arbitrary: constantFrom('syncLatestFile', 'syncLatestFile', 'syncStaleFile') },
  ),
});

const historyArbitrary = record({
  seed: integer({ min: 1, max: 1000000 }),
  steps: array(stepArbitrary, { maxLength: 80, size: 'max' }),
});

const getRoutineKey = (score) => getUniqueKey('scores', score);

/** Scores that a merge deleted in favour of a live score for the same routine. */
function listReplacedScores({ scores }) {
  const scoredRoutines = new Set(scores.filter(isLive).map(getRoutineKey));
  return scores.filter((score) => score.deleted && scoredRoutines.has(getRoutineKey(score)));
}

/** Runs `steps`, and then passes a file along all three devices and back. */
function runHistory({ seed, steps }) {
  const { datasets, pickItem, performAction } = createSimulation(createRandom(seed));
  const files = [...datasets];
  const merges = [];
  const writtenScores = [];

  function syncDevice(deviceIndex, file) {
    datasets[deviceIndex] = mergeDatasets(datasets[deviceIndex], file);
    merges.push({ file, result: datasets[deviceIndex] });
  }

  for (const { deviceIndex, actionName } of steps) {
    if (actionName === 'syncLatestFile') syncDevice(deviceIndex, pickItem(datasets));
    else if (actionName === 'syncStaleFile') syncDevice(deviceIndex, pickItem(files));
    else writtenScores.push(...(performAction(deviceIndex, actionName).scores ?? []));
    files.push(datasets[deviceIndex]);
  }
  for (const [target, source] of [
    [1, 0],
    [2, 1],
    [0, 2],
    [1, 2],
  ]) {
    syncDevice(target, datasets[source]);
  }
  return { datasets, files, merges, writtenScores };
}

const checkHistories = (checkOutcome) =>
  assert(
    property(historyArbitrary, (history) => {
      checkOutcome(runHistory(history));
    }),
  );

function listDuplicateNames(dataset) {
  const tables = indexTables(dataset);
  return ENTITY_TABLE_NAMES.flatMap((tableName) =>
    dataset[tableName]
      .filter(isLive)
      .filter((row) =>
        Object.values(validateForm(tableName, { ...row, birthYear: '' }, tables)).includes(
          `errors.nameTaken.${tableName}`,
        ),
      ),
  );
}

function listOrphans(dataset) {
  const tables = indexTables(dataset);
  return Object.entries(PARENT_KEYS).flatMap(([tableName, parentKeys]) =>
    dataset[tableName]
      .filter(isLive)
      .filter((row) =>
        Object.entries(parentKeys).some(
          ([foreignKey, parentTable]) => tables[parentTable][row[foreignKey]].deleted,
        ),
      ),
  );
}

test('all devices hold the same data once they have exchanged files', () => {
  checkHistories(({ datasets }) => {
    const [first, ...others] = datasets.map((dataset) => mapTables(dataset, indexRows));
    expect(others).toEqual([first, first]);
  });
});

test('no merge leaves two live rows with one name', () => {
  checkHistories(({ merges }) =>
    expect(merges.flatMap(({ result }) => listDuplicateNames(result))).toEqual([]),
  );
});

test('no merge leaves two live scores for one routine', () => {
  checkHistories(({ merges }) => {
    for (const { result } of merges) {
      const routineKeys = result.scores.filter(isLive).map(getRoutineKey);
      expect(new Set(routineKeys).size).toBe(routineKeys.length);
    }
  });
});

test('no merge leaves an orphan', () => {
  checkHistories(({ merges }) =>
    expect(merges.flatMap(({ result }) => listOrphans(result))).toEqual([]),
  );
});

test('repeating a sync changes nothing', () => {
  checkHistories(({ merges }) => {
    for (const { file, result } of merges) {
      expect(diffDatasets(result, mergeDatasets(result, file)).isIdentical).toBe(true);
    }
  });
});

test('a score that nobody deleted or replaced is still there', () => {
  checkHistories(({ datasets, merges, writtenScores }) => {
    const removedScores = [
      ...writtenScores.filter((score) => score.deleted),
      ...merges.flatMap(({ result }) => listReplacedScores(result)),
    ];
    const finalScores = indexRows(datasets[0].scores);
    const expectedScores = writtenScores.filter(
      ({ id }) => !removedScores.some((score) => score.id === id),
    );
    expect(expectedScores.filter(({ id }) => finalScores[id].deleted)).toEqual([]);
  });
});

test('the merged data survives a backup', () => {
  checkHistories(({ datasets: [dataset] }) =>
    expect(readBackup(Buffer.from(toBackupText(dataset))).dataset).toEqual(dataset),
  );
});
