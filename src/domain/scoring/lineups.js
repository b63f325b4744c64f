import { isLive, listMeetRows } from '../rows';
import { GYMNAST_GENDERS } from '../tables';
import { sortByValue } from './ranks';
import { findRoutine, hasScore, isInLineup } from './routines';

/**
 * @typedef {{ teamId: string, gender: 'F' | 'M', eventId: string }} LineupKey
 * @typedef {{ id: string, entry: Entry, routine: Routine }} RoutineItem `id` is the gymnast's.
 */

/** The RoutineItem of each entry whose score sheet has `eventId`, by name. */
export const listRoutineItems = (sheet, eventId) =>
  sheet.entries
    .map((entry) => ({ id: entry.id, entry, routine: findRoutine(entry, eventId) }))
    .filter((item) => item.routine);

/** Those of `items` that are in a line-up, in its order. */
export const sortLineup = (items) =>
  sortByValue(
    items.filter((item) => isInLineup(item.routine)),
    (item) => item.routine.order,
    false,
  );

/** Splits the routines that count for a team into its `lineup` and its `reserves`. */
export function splitTeamRoutines(sheet, { teamId, gender, eventId }) {
  const items = listRoutineItems(sheet, eventId).filter(
    ({ entry, routine }) => routine.teamId === teamId && entry.gymnast.gender === gender,
  );
  return { lineup: sortLineup(items), reserves: items.filter((item) => !isInLineup(item.routine)) };
}

export const listLineupIds = (sheet, lineupKey) =>
  splitTeamRoutines(sheet, lineupKey).lineup.map((item) => item.id);

/** Returns `{ gender, event }` for each line-up that `team` can have. */
export function listLineupEvents(sheet, team) {
  const members = sheet.entries.filter((entry) => entry.teamId === team.id);
  const isContested = (gender) =>
    members.length > 0
      ? members.some((entry) => entry.gymnast.gender === gender)
      : [gender, 'Mixed'].includes(team.gender);
  return GYMNAST_GENDERS.filter(isContested).flatMap((gender) =>
    sheet.meetEvents[gender]
      .filter(({ isOffered }) => isOffered)
      .map(({ event }) => ({ gender, event })),
  );
}

/**
 * Returns `{ gymnast, teamId }` for those of `gymnasts` whom a team can borrow for one event: its
 * school's first, and then the rest of the meet's.
 */
export function listBorrowableGymnasts(sheet, lineupKey, gymnasts, teamsById) {
  const teamIdsByGymnast = new Map(
    listRoutineItems(sheet, lineupKey.eventId).map(({ id, routine }) => [id, routine.teamId]),
  );
  const isEntered = ({ gymnast }) => teamIdsByGymnast.has(gymnast.id);
  const isSameSchool = ({ teamId }) =>
    teamsById[teamId].schoolId === teamsById[lineupKey.teamId].schoolId;
  const candidates = gymnasts
    .filter((gymnast) => gymnast.gender === lineupKey.gender)
    .map((gymnast) => ({ gymnast, teamId: teamIdsByGymnast.get(gymnast.id) ?? gymnast.teamId }))
    .filter((candidate) => candidate.teamId !== lineupKey.teamId)
    .filter((candidate) => isEntered(candidate) || !candidate.gymnast.hasLeft);
  return [
    ...candidates.filter(isSameSchool),
    ...candidates.filter((candidate) => !isSameSchool(candidate) && isEntered(candidate)),
  ];
}

/**
 * Returns the `{ [gymnastId]: EntryEdit }` that sets `lineups`, each a LineupKey with its ordered
 * `gymnastIds`. No score changes, and a scored routine that leaves a line-up keeps its team.
 */
export function buildLineupEdits(sheet, lineups) {
  const entriesById = new Map(sheet.entries.map((entry) => [entry.id, entry]));
  const edits = {};
  const getEdit = (gymnastId) => (edits[gymnastId] ??= { routineFields: {} });

  for (const { gymnastIds, ...lineupKey } of lineups) {
    const { teamId, eventId } = lineupKey;
    for (const { id, routine } of splitTeamRoutines(sheet, lineupKey).lineup) {
      getEdit(id).routineFields[eventId] = {
        order: null,
        ...(!hasScore(routine) && { teamId: null }),
      };
    }
    gymnastIds.forEach((gymnastId, index) => {
      const entry = entriesById.get(gymnastId);
      const edit = getEdit(gymnastId);
      const isAdded = !(eventId in edit.routineFields);
      // She is entered for this team, because an entry for her own would add that team to the meet.
      if (!entry) edit.fields = { teamId };
      else if (isAdded && entry.isAbsent) edit.fields = { isAbsent: false };
      const isBorrowed = (entry?.teamId ?? teamId) !== teamId;
      edit.routineFields[eventId] = {
        order: index + 1,
        teamId: isBorrowed ? teamId : null,
        ...(isAdded && { isScratched: false }),
      };
    });
  }
  return edits;
}

/** The routine fields with which `entry` counts for `teamId`, at the end of any line-up it has. */
export function buildCountingFields(sheet, entry, eventId, teamId) {
  const { lineup } = splitTeamRoutines(sheet, { teamId, gender: entry.gymnast.gender, eventId });
  return {
    teamId: teamId === entry.teamId ? null : teamId,
    order: lineup.length > 0 ? lineup.at(-1).routine.order + 1 : null,
  };
}

/** A test on the stored rows, which is cheaper than building the meet's sheet. */
export const hasLineups = (meetRows) =>
  listMeetRows(meetRows, 'routines').some((row) => isLive(row) && isInLineup(row));

/**
 * Like buildLineupEdits, for the line-ups and exhibitions that `team` had in `sourceSheet`. It omits
 * whoever is not in `sheet`, is absent or scratched, or already has a score for another team.
 */
export function buildReusedLineupEdits(sheet, sourceSheet, team) {
  const lineups = [];
  const exhibitions = [];
  for (const { gender, event } of listLineupEvents(sheet, team)) {
    const lineupKey = { teamId: team.id, gender, eventId: event.id };
    const items = listRoutineItems(sheet, event.id);
    const gymnastIds = [];
    for (const sourceItem of splitTeamRoutines(sourceSheet, lineupKey).lineup) {
      const item = items.find(({ id }) => id === sourceItem.id);
      if (!item || item.entry.isAbsent || item.routine.isScratched) continue;
      if (hasScore(item.routine) && item.routine.teamId !== team.id) continue;
      gymnastIds.push(item.id);
      if (sourceItem.routine.isExhibition && !hasScore(item.routine)) exhibitions.push(item);
    }
    if (gymnastIds.length > 0) lineups.push({ ...lineupKey, gymnastIds });
  }

  const edits = buildLineupEdits(sheet, lineups);
  for (const { id, routine } of exhibitions) {
    edits[id].routineFields[routine.event.id].isExhibition = true;
  }
  return edits;
}
