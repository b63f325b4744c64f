import { buildObject, listUnique, mapValues, MEET_TABLE_NAMES } from '../../domain';
import { decodeMeet, encodeMeet } from './meetCodec';

/*
 * The meet documents hold a checkpoint of the meet index. The journal holds what has changed since,
 * so that the size of a save does not depend on the size of its meet:
 *
 *   { meetId, tables }   every row of the changed owners of one meet, or null if there are none
 *
 * A change that does not fit is stored as a new checkpoint, in one commit with an empty journal.
 */

export const JOURNAL_NAME = 'journal';

// A higher limit makes each save larger, and a lower one makes checkpoints more frequent.
export const MAX_JOURNAL_OWNER_COUNT = 25;

/** The keys that were added, removed or given another object. No two keys may share an object. */
export function listChangedKeys(previous, next) {
  if (previous === next) return [];
  // An immutable update keeps the key order, so most keys are ruled out without a look-up.
  const previousValues = Object.values(previous);
  const nextValues = Object.values(next);
  const differsAtIndex = (_key, index) => previousValues[index] !== nextValues[index];
  return listUnique([
    ...Object.keys(next).filter(differsAtIndex),
    ...Object.keys(previous).filter(differsAtIndex),
  ]).filter((key) => previous[key] !== next[key]);
}

/** Returns the journal that turns `checkpoint` into `meetIndex`, or null if none can. */
export function buildJournal(checkpoint, meetIndex) {
  const [meetId, ...otherMeetIds] = listChangedKeys(checkpoint, meetIndex);
  const previous = checkpoint[meetId];
  const next = meetIndex[meetId];
  if (otherMeetIds.length > 0 || !previous || !next) return null;

  const ownerIds = listUnique(
    MEET_TABLE_NAMES.flatMap((name) => listChangedKeys(previous[name], next[name])),
  );
  const isRemoved = (ownerId) =>
    MEET_TABLE_NAMES.some((name) => ownerId in previous[name] && !(ownerId in next[name]));
  if (ownerIds.length > MAX_JOURNAL_OWNER_COUNT || ownerIds.some(isRemoved)) return null;

  const changedRows = mapValues(next, (rowsByOwner) =>
    buildObject(
      ownerIds.filter((ownerId) => ownerId in rowsByOwner),
      (ownerId) => rowsByOwner[ownerId],
    ),
  );
  return { meetId, tables: encodeMeet(changedRows) };
}

/** Returns the rows of a stored `journal` as a meet index. */
export const decodeJournal = (journal) =>
  journal === null ? {} : { [journal.meetId]: decodeMeet(journal.meetId, journal.tables) };

/** `journalIndex` is the result of decodeJournal. `checkpoint` lacks its meet if that is damaged. */
export const applyJournal = (checkpoint, journalIndex) => ({
  ...checkpoint,
  ...mapValues(journalIndex, (meetRows, meetId) =>
    mapValues(meetRows, (rowsByOwner, name) => ({ ...checkpoint[meetId]?.[name], ...rowsByOwner })),
  ),
});
