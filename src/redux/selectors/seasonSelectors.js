import {
  buildTeamMeets,
  findEntryRow,
  getSeasonYear,
  listTeamParticipation,
  matchesFields,
} from '../../domain';
import { selectSettings } from '../SettingsSlice';
import { selectIsFollowed } from './historySelectors';
import { selectMeetSheet } from './meetSelectors';
import {
  selectData,
  selectEvents,
  selectGymnasts,
  selectLiveRows,
  selectMeetIndex,
  selectMeets,
} from './tableSelectors';

export const selectSeasonStartMonth = (state) => selectSettings(state).seasonStartMonth;

export const selectTargets = (state) => selectLiveRows(state, 'targets');

// The next three selectors return new lists of memoized items, newest meet first. Compared with
// shallowEqual, they do not change on a save in a meet that the teams are not in.

export const selectTeamParticipation = (state, teamIds) =>
  listTeamParticipation(teamIds, selectMeets(state), selectMeetIndex(state));

export const selectMeetsOfTeam = (state, teamId) =>
  selectTeamParticipation(state, [teamId]).map(({ meet }) => meet);

export function selectTeamMeets(state, teamId, seasonYear) {
  const startMonth = selectSeasonStartMonth(state);
  const meets = selectMeetsOfTeam(state, teamId).filter(
    (meet) => getSeasonYear(meet.date, startMonth) === seasonYear,
  );
  return buildTeamMeets(
    teamId,
    meets,
    selectGymnasts(state),
    selectEvents(state),
    selectData(state),
  );
}

/**
 * Returns `{ meet, gymnastIds }` for each meet from `today` on in which the stored entry of any of
 * `gymnastIds` differs from `fields`.
 */
export function selectOutdatedMeets(state, gymnastIds, fields, today) {
  const meetIndex = selectMeetIndex(state);
  const isOutdated = (entryRow) => entryRow && !matchesFields(entryRow, fields);
  return selectMeets(state)
    .filter((meet) => meet.date >= today && meet.id in meetIndex)
    .map((meet) => ({
      meet,
      gymnastIds: gymnastIds.filter((id) => isOutdated(findEntryRow(meetIndex[meet.id], id))),
    }))
    .filter((outdatedMeet) => outdatedMeet.gymnastIds.length > 0);
}

export const selectHasOnlyFollowedScores = (state, meetId) =>
  selectMeetSheet(state, meetId).scoredEntries.every((entry) => selectIsFollowed(state, entry.id));
