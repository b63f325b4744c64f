/**
 * One entry on one event: its stored routine row and its score, either of which may be missing.
 *
 * @typedef {object} Routine
 * @property {object} event
 * @property {number | null} value In thousandths.
 * @property {string} teamId The team that it counts for.
 * @property {number} [order] Its position in that team's line-up.
 * @property {boolean} isRequired The All Around is partial without it.
 * @property {boolean} isExhibition
 * @property {boolean} isScratched Never true once there is a score.
 * @property {Rank} [officialRank]
 * @property {{ mode, inputs, deduction }} [calculation]
 */

export function buildRoutine({ event, isRequired, entryTeamId, row, score }) {
  return {
    event,
    value: score ? score.value : null,
    teamId: row?.teamId ?? entryTeamId,
    order: row?.order,
    isRequired,
    isExhibition: Boolean(row?.isExhibition),
    isScratched: Boolean(row?.isScratched) && !score,
    officialRank: score?.officialRank,
    calculation: score?.calculation,
  };
}

export const findRoutine = (entry, eventId) =>
  entry.routines.find((routine) => routine.event.id === eventId);

export const hasScore = (routine) => routine.value !== null;

/** A routine that counts is ranked on its event, and competes for its team's top N. */
export const isCounted = (routine) => hasScore(routine) && !routine.isExhibition;

export const isCountedInAllAround = (routine) => isCounted(routine) && routine.event.inAllAround;

export const isInLineup = (routine) => routine.order !== undefined;

export const isForOtherTeam = (routine, entry) => routine.teamId !== entry.teamId;

export const getLineupKey = (routine, entry) =>
  `${routine.teamId}/${entry.gymnast.gender}/${routine.event.id}`;

/**
 * True if `routine` has a score or is still to get one. Where a team has a line-up on an event, only
 * its routines are. `sheet` is the meet sheet that holds `entry`.
 */
function isExpected(routine, entry, sheet) {
  if (hasScore(routine)) return true;
  if (entry.isAbsent || routine.isScratched) return false;
  return (
    isInLineup(routine) ||
    sheet.lineupKeys.size === 0 ||
    !sheet.lineupKeys.has(getLineupKey(routine, entry))
  );
}

export const isPending = (routine, entry, sheet) =>
  !hasScore(routine) && isExpected(routine, entry, sheet);
