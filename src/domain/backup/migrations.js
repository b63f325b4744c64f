import { buildMapById, buildObject, groupBy } from '../collections';
import { getEntryKey } from '../scoring';
import { EMPTY_DATASET, getMaxLength } from '../tables';

/** The version of the backup file, the meet file and the stored state. */
export const FORMAT_VERSION = 2;

// A migration receives the sections of a file before they are validated, so it must pass on
// malformed rows for validation to report.

const listObjects = (rows) => (Array.isArray(rows) ? rows.filter(Boolean) : []);

/** In version 1 the newest live score decided a gymnast's team and level in a meet. */
function findDecidingScore(scores) {
  const liveScores = scores.filter((score) => !score.deleted);
  return (liveScores.length > 0 ? liveScores : scores).reduce((newest, score) =>
    score.updatedAt > newest.updatedAt ? score : newest,
  );
}

/** An entry goes with its deleted meet or gymnast. Version 1 also dropped it with its last score. */
function getDeletionFields(score, parents) {
  if (!score.deleted) return { deleted: false };
  if (!parents.some((parent) => parent?.deleted)) return { deleted: true };
  return {
    deleted: true,
    deletedWithParent: true,
    fieldTimes: { deletedWithParent: score.updatedAt },
  };
}

/** Builds one entry row for each gymnast and meet of `scores`. */
function deriveEntries({ scores, gymnasts, meets }) {
  const gymnastsById = buildMapById(listObjects(gymnasts));
  const meetsById = buildMapById(listObjects(meets));
  const knownScores = listObjects(scores).filter((score) => gymnastsById.has(score.gymnastId));
  return [...groupBy(knownScores, getEntryKey).values()].map((entryScores) => {
    const score = findDecidingScore(entryScores);
    const { meetId, gymnastId, updatedAt } = score;
    const gymnast = gymnastsById.get(gymnastId);
    const deletionFields = getDeletionFields(score, [gymnast, meetsById.get(meetId)]);
    // A team and level taken from the roster are a guess, which any other device's entry beats.
    const createdAt = score.teamId || score.levelId ? updatedAt : 0;
    return {
      meetId,
      gymnastId,
      teamId: score.teamId || gymnast.teamId,
      levelId: score.levelId || gymnast.levelId,
      createdAt,
      updatedAt: deletionFields.fieldTimes ? updatedAt : createdAt,
      ...deletionFields,
    };
  });
}

const mapRows = (rows, transform) =>
  Array.isArray(rows) ? rows.map((row) => row && transform(row)) : rows;

/**
 * Version 1 gave a joined row's values to its survivor, and stamped the row. Its times and optional
 * fields are reset, because a merge would now apply them to the survivor again.
 */
function resetJoinedRow(row) {
  if (!row.mergedInto) return row;
  const { hidden, birthYear, location, topN, teamIds, ...fields } = row;
  return { ...fields, ...(teamIds && { teamIds: [] }), createdAt: 0, updatedAt: 0 };
}

/** Version 1 had no limit, and one longer location must not make the whole dataset invalid. */
function truncateLocation(meet) {
  const maxLength = getMaxLength('meets', 'location');
  return meet.location?.length > maxLength
    ? { ...meet, location: meet.location.slice(0, maxLength) }
    : meet;
}

/**
 * Version 1 did not record why a row was deleted, but gave a parent and its dependents one time.
 * `parentsByField` is `{ [foreign key]: the rows of its table }`.
 */
function markCascadedDeletions(rows, parentsByField) {
  const parentIndexes = Object.entries(parentsByField).map(([field, parents]) => ({
    field,
    deletedRowsById: buildMapById(listObjects(parents).filter((parent) => parent.deleted)),
  }));
  const isCascaded = (row) =>
    row.deleted &&
    !row.mergedInto &&
    parentIndexes.some(
      ({ field, deletedRowsById }) => deletedRowsById.get(row[field])?.updatedAt === row.updatedAt,
    );
  return mapRows(rows, (row) => (isCascaded(row) ? { ...row, deletedWithParent: true } : row));
}

const VERSION_1_ENTITY_TABLES = [
  'events',
  'levels',
  'meetTypes',
  'schools',
  'teams',
  'gymnasts',
  'meets',
];

function migrateVersion1(sections) {
  const entities = buildObject(VERSION_1_ENTITY_TABLES, (name) =>
    mapRows(sections[name], resetJoinedRow),
  );
  const { schools, teams, gymnasts, meets } = entities;
  const scores = mapRows(sections.scores, ({ teamId, levelId, ...score }) => score);
  return {
    ...entities,
    teams: markCascadedDeletions(teams, { schoolId: schools }),
    gymnasts: markCascadedDeletions(gymnasts, { teamId: teams }),
    meets: mapRows(meets, truncateLocation),
    scores: markCascadedDeletions(scores, { gymnastId: gymnasts, meetId: meets }),
    entries: deriveEntries(sections),
  };
}

// { [version]: (sections of the previous version) => sections }
const MIGRATIONS = { 2: migrateVersion1 };

/** A table that a migration does not mention is new, and starts empty. */
export function migrateSections(sections, version) {
  return version < FORMAT_VERSION
    ? migrateSections({ ...EMPTY_DATASET, ...MIGRATIONS[version + 1](sections) }, version + 1)
    : sections;
}
