import { isDeepStrictEqual } from 'node:util';

/*
 * Says what three devices must end with, from the order in which their users acted. It imports
 * nothing from the app and reads no timestamp: an edit is a value that differs before and after a
 * user's action.
 */

const METADATA_NAMES = [
  'id',
  'createdAt',
  'updatedAt',
  'fieldTimes',
  'replacedTimes',
  'mergedInto',
  'isSuperseded',
  'deleted',
  'deletedByUser',
  'deletedWithParent',
];

const KEY_NAMES = {
  entries: ['meetId', 'gymnastId'],
  routines: ['meetId', 'gymnastId', 'eventId'],
  teamEntries: ['meetId', 'teamId', 'gender'],
  teamTotals: ['meetId', 'teamId', 'gender', 'eventId'],
  deductions: ['meetId', 'teamId', 'gender', 'value', 'occurrence', 'reason'],
  expectedEvents: ['meetId', 'gender', 'eventId'],
};

// A join combines these instead of choosing one.
const COMBINED_FIELDS = ['teams.gender', 'events.gender'];

/** `dataset` is the final one. It tells the oracle only which rows were joined. */
export function createOracle(edits, dataset) {
  const survivorIds = new Map(
    Object.values(dataset)
      .flat()
      .filter((row) => row.mergedInto)
      .map((row) => [row.id, row.mergedInto]),
  );
  const joinedIds = new Set(survivorIds.values());
  const resolveId = (value) => survivorIds.get(value) ?? value;
  const getKey = (tableName, row, resolve) =>
    [tableName, ...(KEY_NAMES[tableName] ?? ['id']).map((name) => resolve(row[name]))].join();
  const indexRows = (source, resolve) =>
    new Map(
      Object.entries(source).flatMap(([tableName, rows]) =>
        rows
          .filter((row) => !row.mergedInto)
          .map((row) => [getKey(tableName, row, resolve), { tableName, row }]),
      ),
    );

  // { [final key]: { lastWrite, lastDeletion, values } }, where the first two are step indexes.
  const histories = new Map();

  function recordEdit(stepIndex, tableName, previousRow, row) {
    const key = getKey(tableName, row, resolveId);
    if (!histories.has(key)) {
      histories.set(key, { lastWrite: -1, lastDeletion: -1, values: new Map() });
    }
    const history = histories.get(key);
    if (row.deletedByUser && !previousRow.deletedByUser) history.lastDeletion = stepIndex;
    if (!row.deleted) history.lastWrite = stepIndex;
    // A new value replaces a score's calculation, whichever device stored that.
    if (previousRow?.value !== row.value) history.values.delete('calculation');
    // A new calculation enters its value again.
    if (!isDeepStrictEqual(previousRow?.calculation, row.calculation)) {
      history.values.set('value', { name: 'value', value: row.value, stepIndex });
    }
    // A new row's fields are defaults, except the value that the user typed.
    const names = previousRow
      ? Object.keys({ ...previousRow, ...row })
      : Object.keys(row.fieldTimes ?? {});
    for (const name of tableName === 'scores' && !previousRow ? ['value'] : names) {
      if (
        METADATA_NAMES.includes(name) ||
        (previousRow && isDeepStrictEqual(previousRow[name], row[name]))
      ) {
        continue;
      }
      if (!Array.isArray(row[name])) {
        history.values.set(name, { name, value: resolveId(row[name]), stepIndex });
        continue;
      }
      const toggledIds = [...previousRow[name], ...row[name]].filter(
        (id) => previousRow[name].includes(id) !== row[name].includes(id),
      );
      for (const id of toggledIds) {
        history.values.set(`${name}.${resolveId(id)}`, {
          name,
          element: resolveId(id),
          value: row[name].includes(id),
        });
      }
    }
  }

  edits.forEach(({ before, after }, stepIndex) => {
    const previousRows = indexRows(before, String);
    indexRows(after, String).forEach(({ tableName, row }, key) => {
      const previousRow = previousRows.get(key)?.row;
      if (previousRow !== row) recordEdit(stepIndex, tableName, previousRow, row);
    });
  });

  const finalRows = indexRows(dataset, resolveId);
  const getHistory = (tableName, id) => histories.get([tableName, id].join());
  const isLiveRow = (tableName, id) => !finalRows.get([tableName, id].join()).row.deleted;

  /** The fields that do not hold the last value that anybody gave them. */
  const listLostEdits = () =>
    [...histories].flatMap(([key, { values }]) => {
      const { tableName, row } = finalRows.get(key);
      const isCombined = ({ name, value }) =>
        joinedIds.has(row.id) &&
        (COMBINED_FIELDS.includes(`${tableName}.${name}`) || (name === 'teamIds' && !value));
      return [...values.values()]
        .filter((edit) => !isCombined(edit))
        .filter(
          ({ name, element, value }) =>
            JSON.stringify(element ? row[name].includes(element) : row[name]) !==
            JSON.stringify(value),
        )
        .map((edit) => ({ key, ...edit, row }));
    });

  /** The rows that are deleted although nobody deleted them after their last edit, nor a parent. */
  const listLostRows = () =>
    [...finalRows].filter(([key, { row }]) => {
      const history = histories.get(key);
      const hasDeletedParent = ['school', 'team', 'gymnast', 'meet', 'event'].some(
        (parent) => row[`${parent}Id`] && !isLiveRow(`${parent}s`, row[`${parent}Id`]),
      );
      return (
        row.deleted &&
        !row.isSuperseded &&
        !hasDeletedParent &&
        !(history?.lastDeletion > history?.lastWrite)
      );
    });

  const toRoutineKey = ({ meetId, gymnastId, eventId }) => [meetId, gymnastId, eventId].join();

  /** For each routine of a live gymnast and meet, the last value that was typed and not cleared. */
  const getExpectedScores = () =>
    Object.fromEntries(
      dataset.scores
        .filter(
          (score) => isLiveRow('gymnasts', score.gymnastId) && isLiveRow('meets', score.meetId),
        )
        .map((score) => ({ score, history: getHistory('scores', score.id) }))
        .filter(({ history }) => history.lastWrite > history.lastDeletion)
        .map(({ score, history }) => ({ score, ...history.values.get('value') }))
        .sort((left, right) => left.stepIndex - right.stepIndex)
        .map(({ score, value }) => [toRoutineKey(score), value]),
    );

  const getShownScores = () =>
    Object.fromEntries(
      dataset.scores
        .filter((score) => !score.deleted)
        .map((score) => [toRoutineKey(score), score.value]),
    );

  /** The scores that are gone although they were entered after every deletion of any row. */
  function listLateLostScores() {
    const lastDeletion = Math.max(
      -1,
      ...[...histories.values()].map((history) => history.lastDeletion),
    );
    return dataset.scores.filter(
      (score) =>
        score.deleted &&
        !score.isSuperseded &&
        getHistory('scores', score.id).lastWrite > lastDeletion,
    );
  }

  return { listLostEdits, listLostRows, getExpectedScores, getShownScores, listLateLostScores };
}
