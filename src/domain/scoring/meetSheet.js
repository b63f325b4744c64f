import { weakMapMemoize } from 'reselect';
import { listUnique } from '../collections';
import { isLive, listMeetRows } from '../rows';
import { findEntryRow, getEntry } from './entries';
import { getMeetEvents } from './meetEvents';
import { getLineupKey, isInLineup } from './routines';

/**
 * Everything that a meet records, joined with the roster.
 *
 * @typedef {object} MeetSheet
 * @property {object} meet
 * @property {object} meetRows The stored rows.
 * @property {object} meetEvents The result of getMeetEvents.
 * @property {object[]} events Every live event, in display order.
 * @property {Entry[]} entries Sorted by name.
 * @property {Entry[]} scoredEntries
 * @property {Set<string>} lineupKeys The getLineupKey of each line-up that is set.
 * @property {string[]} teamIds The meet's teams that are not deleted.
 */

// Memoized by the entry rows alone, which most saves do not change.
const filterMeetGymnasts = weakMapMemoize((meet, gymnasts, entries) => {
  const teamIds = new Set(meet.teamIds);
  const meetRows = { entries };
  return gymnasts.filter(
    (gymnast) =>
      (teamIds.has(gymnast.teamId) && !gymnast.hasLeft) || findEntryRow(meetRows, gymnast.id),
  );
});

/** Those of `gymnasts` who have an entry row in `meet` or are still on one of its teams. */
const listMeetGymnasts = (meet, gymnasts, meetRows) =>
  filterMeetGymnasts(meet, gymnasts, meetRows.entries);

function collectLineupKeys(entries) {
  const lineupKeys = new Set();
  for (const entry of entries) {
    for (const routine of entry.routines) {
      if (isInLineup(routine)) lineupKeys.add(getLineupKey(routine, entry));
    }
  }
  return lineupKeys;
}

/** Those of `gymnasts` whom `meet` lists without a stored entry row. */
export const listUnstoredGymnasts = (meet, gymnasts, meetRows) =>
  listMeetGymnasts(meet, gymnasts, meetRows).filter(({ id }) => !findEntryRow(meetRows, id));

/**
 * `gymnasts` are all live ones, sorted by name. See getEntry for `getDefaultLevelId`, and
 * listLiveTeamIds for `teamIds`.
 */
export function buildMeetSheet(
  meet,
  gymnasts,
  events,
  meetRows,
  getDefaultLevelId,
  teamIds = meet.teamIds,
) {
  const meetEvents = getMeetEvents(meet, events, meetRows);
  const entries = listMeetGymnasts(meet, gymnasts, meetRows).map((gymnast) =>
    getEntry(gymnast, meetRows, meetEvents, getDefaultLevelId),
  );
  return {
    meet,
    meetRows,
    meetEvents,
    events,
    entries,
    scoredEntries: entries.filter((entry) => entry.hasScores),
    lineupKeys: collectLineupKeys(entries),
    teamIds,
  };
}

/** Returns `meet.teamIds` itself unless one of the teams is deleted. */
export function listLiveTeamIds(meet, teamsById) {
  const liveIds = meet.teamIds.filter((teamId) => isLive(teamsById[teamId]));
  return liveIds.length === meet.teamIds.length ? meet.teamIds : liveIds;
}

/** The ids of the live teams of `meet`, and of any other team that a gymnast is entered for. */
export const listMeetTeamIds = (meet, meetRows, teamsById) =>
  listUnique([
    ...listLiveTeamIds(meet, teamsById),
    ...listMeetRows(meetRows, 'entries')
      .filter(isLive)
      .map((entry) => entry.teamId),
  ]);
