import { readConfigureGlobal } from 'fast-check';
import {
  areDuplicates,
  ENTITY_TABLE_NAMES,
  getRowKey,
  indexTables,
  isLive,
  joinKeyFields,
  mapValues,
  mergeDatasets,
  readSyncFile,
  TABLES,
  toDataset,
} from '../../src/domain';
import { createOracle } from '../support/syncOracle';
import { runHistory } from '../support/syncSimulation';

const { seed: firstSeed, numRuns } = readConfigureGlobal();

// A history is far more work than a run of the other property tests.
const HISTORY_COUNT = Math.ceil(numRuns / 5);

const orderlyHistories = [];
const chaoticHistories = [];

beforeAll(async () => {
  jest.useFakeTimers();
  for (let seed = firstSeed; seed < firstSeed + HISTORY_COUNT; seed += 1) {
    const history = await runHistory(seed, { isChaotic: false });
    orderlyHistories.push({ ...history, oracle: createOracle(history.edits, history.datasets[0]) });
    chaoticHistories.push(await runHistory(seed, { isChaotic: true }));
  }
}, HISTORY_COUNT * 10000);

/** Expects `listFaults(history)` to be empty for each of `histories`, and names the first seed if not. */
function expectNoFaults(histories, listFaults) {
  for (const history of histories) {
    expect({ seed: history.seed, faults: listFaults(history) }).toEqual({
      seed: history.seed,
      faults: [],
    });
  }
}

const expectNoMergeFaults = (listFaults) =>
  expectNoFaults([...orderlyHistories, ...chaoticHistories], ({ merges }) =>
    merges.flatMap(listFaults),
  );

const indexByKey = (dataset) =>
  mapValues(dataset, (rows, tableName) =>
    Object.fromEntries(rows.map((row) => [getRowKey(tableName, row), row])),
  );

test('all devices hold the same data once they have exchanged files', () => {
  for (const { seed, datasets } of [...orderlyHistories, ...chaoticHistories]) {
    const [first, second, third] = datasets.map((dataset) => ({ seed, ...indexByKey(dataset) }));
    expect([first, second]).toEqual([third, third]);
  }
});

test('no merge leaves duplicates, other than gymnasts who may be different children', () => {
  expectNoMergeFaults(({ result }) =>
    ENTITY_TABLE_NAMES.filter((tableName) => tableName !== 'gymnasts').flatMap((tableName) => {
      const rows = result[tableName].filter(isLive);
      return rows.filter((row) =>
        rows.some((other) => other !== row && areDuplicates(tableName, row, other)),
      );
    }),
  );
});

test('no merge leaves two live scores for one routine', () => {
  expectNoMergeFaults(({ result }) =>
    result.scores
      .filter(isLive)
      .map((score) => joinKeyFields('scores', score))
      .filter((key, index, keys) => keys.indexOf(key) !== index),
  );
});

test('no merge leaves a live row with a deleted parent', () => {
  expectNoMergeFaults(({ result }) => {
    const tables = indexTables(result);
    return Object.entries(TABLES).flatMap(([tableName, { references }]) =>
      result[tableName]
        .filter(isLive)
        .filter((row) =>
          references.some(
            ({ name, target, onDelete }) =>
              onDelete !== 'keep' && tables[target][row[name]]?.deleted,
          ),
        ),
    );
  });
});

test('no merge leaves a live score without a live entry', () => {
  expectNoMergeFaults(({ result }) => {
    const entryKeys = result.entries.filter(isLive).map((entry) => joinKeyFields('entries', entry));
    return result.scores.filter(
      (score) => isLive(score) && !entryKeys.includes(joinKeyFields('entries', score)),
    );
  });
});

test('a merge of only the affected rows equals a merge of all rows', () => {
  for (const { seed, merges } of [...orderlyHistories, ...chaoticHistories]) {
    for (const { local, file, plan } of merges) {
      const expectedDataset = mergeDatasets(local, readSyncFile(file).dataset);
      expect({ seed, ...indexByKey(toDataset(plan.data)) }).toEqual({
        seed,
        ...indexByKey(expectedDataset),
      });
    }
  }
});

test('merging a file again changes nothing', () => {
  for (const { seed, merges } of [...orderlyHistories, ...chaoticHistories]) {
    for (const { result, repeatedPlan } of merges) {
      expect({ seed, ...toDataset(repeatedPlan.data) }).toEqual({ seed, ...result });
    }
  }
});

test('merging a file again asks nothing', () => {
  expectNoMergeFaults(({ repeatedPlan }) => [...repeatedPlan.conflicts, ...repeatedPlan.namesakes]);
});

describe('with correct clocks', () => {
  test('every field holds the last value that anybody gave it', () => {
    expectNoFaults(orderlyHistories, ({ oracle }) => oracle.listLostEdits());
  });

  test('a row is gone only if somebody deleted it or a parent', () => {
    expectNoFaults(orderlyHistories, ({ oracle }) => oracle.listLostRows());
  });

  test('a score entered after a deletion survives it', () => {
    expectNoFaults(orderlyHistories, ({ oracle }) => oracle.listLateLostScores());
  });

  test('every routine shows the last value that was typed and not cleared', () => {
    for (const { seed, oracle } of orderlyHistories) {
      expect({ seed, ...oracle.getShownScores() }).toEqual({ seed, ...oracle.getExpectedScores() });
    }
  });
});
