import { buildMapById, buildObject, groupBy, listUnique, mapValues } from '../collections';
import { buildMeetIndex, deriveDeleted, findBuiltInRow, isLive, patchRow } from '../rows';
import { buildExpectedEventRows } from '../scoring';
import { compareSurvivors } from '../sync';
import {
  ENTITY_TABLE_NAMES,
  getRowKey,
  LIST_TABLE_NAMES,
  MEET_TABLE_NAMES,
  TABLES,
} from '../tables';
import { migrateSections } from './migrations';
import { assertReferences, createRowError, parseSections } from './rowParser';

const SCHEMA = mapValues(TABLES, (table) => table.columns);

const DELETION_FLAGS_REMOVED = {
  deletedByUser: undefined,
  deletedWithParent: undefined,
  isSuperseded: undefined,
};

/** `deleted` is the specified field, so it decides where the reasons for it are missing or stale. */
function reconcileDeletion(row) {
  if (row.deleted === deriveDeleted(row)) return row;
  // A join is permanent.
  if (row.mergedInto) return { ...row, deleted: true };
  return patchRow(row, row.deleted ? { deletedByUser: true } : DELETION_FLAGS_REMOVED);
}

/** A file can hide and reorder a built-in item, but cannot edit it, delete it or declare one. */
function protectBuiltInItem(tableName, item) {
  const builtInItem = findBuiltInRow(tableName, item.id);
  if (!builtInItem) return patchRow(item, { builtIn: false });
  const { hidden, sortOrder, updatedAt, fieldTimes } = item;
  return patchRow(builtInItem, { hidden, sortOrder, updatedAt, fieldTimes });
}

/** Fixes the events of each scored meet that has none, as its first score would have. */
function listMissingExpectedEvents({ meets, events, scores, expectedEvents }) {
  const fixedMeetIds = new Set(expectedEvents.map((row) => row.meetId));
  const scoresByMeet = groupBy(
    scores.filter((score) => isLive(score) && !fixedMeetIds.has(score.meetId)),
    (score) => score.meetId,
  );
  return meets
    .filter((meet) => scoresByMeet.has(meet.id))
    .flatMap((meet) => {
      const scoredEventIds = listUnique(scoresByMeet.get(meet.id).map((score) => score.eventId));
      return buildExpectedEventRows({ meet, events, storedRows: [], scoredEventIds });
    });
}

/**
 * Converts the sections of a file of `version` to a dataset: migrates them, and then validates each
 * field. References are checked by assertIntegrity.
 */
export function parseDataset(sections, version) {
  const dataset = mapValues(parseSections(migrateSections(sections, version), SCHEMA), (rows) =>
    rows.map(reconcileDeletion),
  );
  for (const tableName of LIST_TABLE_NAMES) {
    dataset[tableName] = dataset[tableName].map((item) => protectBuiltInItem(tableName, item));
  }
  return {
    ...dataset,
    expectedEvents: [...dataset.expectedEvents, ...listMissingExpectedEvents(dataset)],
  };
}

/** `mergedInto` must point at a row that would survive the join, which rules out cycles. */
function assertJoinTargets(tableName, rows) {
  const rowsById = buildMapById(rows);
  const index = rows.findIndex((row) => {
    if (!row.mergedInto) return false;
    const survivor = rowsById.get(row.mergedInto);
    return !(survivor && compareSurvivors(survivor, row) < 0);
  });
  if (index >= 0) throw createRowError('fileErrors.invalidField', tableName, index, 'mergedInto');
}

/** Only rows of one owner can have the same key, so most rows need no key string. */
function assertUniqueKeys(tableName, rows, meetIndex) {
  for (const meetRows of Object.values(meetIndex)) {
    for (const ownerRows of Object.values(meetRows[tableName])) {
      if (ownerRows.length === 1) continue;
      const keys = new Set();
      const repeatedRow = ownerRows.find(
        (row, index) => keys.add(getRowKey(tableName, row)).size === index,
      );
      if (repeatedRow) {
        throw createRowError('fileErrors.repeatedId', tableName, rows.indexOf(repeatedRow), 'id');
      }
    }
  }
}

function assertEntriesExist(tableName, rows, meetIndex) {
  const index = rows.findIndex((row) => !meetIndex[row.meetId]?.entries[row.gymnastId]);
  if (index >= 0) throw createRowError('fileErrors.brokenReference', tableName, index, 'entry');
}

/** Throws a UserFacingError that locates a repeated key or a broken reference. */
export function assertIntegrity(dataset) {
  assertReferences(dataset, SCHEMA);
  for (const tableName of ENTITY_TABLE_NAMES) assertJoinTargets(tableName, dataset[tableName]);
  const keyedTableNames = MEET_TABLE_NAMES.filter((name) => !SCHEMA[name].id);
  const meetIndex = buildMeetIndex(buildObject(keyedTableNames, (name) => dataset[name]));
  for (const name of keyedTableNames) assertUniqueKeys(name, dataset[name], meetIndex);
  for (const name of ['scores', 'routines']) assertEntriesExist(name, dataset[name], meetIndex);
}
