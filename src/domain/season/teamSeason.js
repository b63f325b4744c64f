import { weakMapMemoize } from 'reselect';
import { groupBy } from '../collections';
import { joinDetails } from '../labels';
import { getOwnedRows, isLive, listMeetRows } from '../rows';
import {
  buildTeamStandings,
  findEntryRow,
  findEventRow,
  formatTeamOutcome,
  isMeetInProgress,
} from '../scoring';
import { getResultSheet } from './resultSheet';

/**
 * One team at one meet. A Mixed team has one for each gender.
 *
 * @typedef {object} TeamMeet
 * @property {string} id The meet's id.
 * @property {object} meet
 * @property {MeetSheet} sheet
 * @property {Standings} standings
 * @property {object} result The team's item of `standings.teams`.
 */

/**
 * Returns a Map from each team with a result in `meet` to `{ meet, gymnasts: [{ id }] }`: its own
 * gymnasts who have scores. It builds no entries, because it runs for every meet of a team.
 */
const indexParticipationByTeam = weakMapMemoize((meet, meetRows) => {
  const index = new Map();
  const addTeam = (teamId) =>
    index.get(teamId) ?? index.set(teamId, { meet, gymnasts: [] }).get(teamId);

  for (const [id, scores] of Object.entries(meetRows.scores)) {
    if (!scores.some(isLive)) continue;
    addTeam(findEntryRow(meetRows, id).teamId).gymnasts.push({ id });
    for (const routine of getOwnedRows(meetRows, 'routines', id)) {
      if (routine.teamId && isLive(routine) && findEventRow(scores, routine.eventId)) {
        addTeam(routine.teamId);
      }
    }
  }
  for (const row of listMeetRows(meetRows, 'teamTotals').filter(isLive)) addTeam(row.teamId);
  return index;
});

/** The teams that the rows of a meet reference. For any other team, its scores need no index. */
const collectTeamIds = weakMapMemoize((meetRows) => {
  const teamIds = new Set();
  for (const tableName of ['entries', 'routines', 'teamTotals']) {
    for (const row of listMeetRows(meetRows, tableName)) teamIds.add(row.teamId);
  }
  return teamIds;
});

/** Returns `{ meet, gymnasts }` for each of `meets` and each of `teamIds` with a result in it. */
export const listTeamParticipation = (teamIds, meets, meetIndex) =>
  meets
    .filter(
      ({ id }) =>
        id in meetIndex && teamIds.some((teamId) => collectTeamIds(meetIndex[id]).has(teamId)),
    )
    .map((meet) => indexParticipationByTeam(meet, meetIndex[meet.id]))
    .flatMap((index) =>
      teamIds.filter((teamId) => index.has(teamId)).map((teamId) => index.get(teamId)),
    );

/** Combines the items of listTeamParticipation by meet, and drops the meets without gymnasts. */
export const mergeParticipation = (participation) =>
  [...groupBy(participation, ({ meet }) => meet)]
    .map(([meet, items]) => ({ meet, gymnasts: items.flatMap(({ gymnasts }) => gymnasts) }))
    .filter(({ gymnasts }) => gymnasts.length > 0);

const listSheetTeamMeets = weakMapMemoize((sheet, tables) =>
  buildTeamStandings(sheet, tables, null).flatMap((standings) =>
    standings.teams.map((result) => ({
      id: sheet.meet.id,
      meet: sheet.meet,
      sheet,
      standings,
      result,
    })),
  ),
);

/** Returns the TeamMeets of `teamId` in the order of `meets`. Each keeps its identity until its meet changes. */
export const buildTeamMeets = (teamId, meets, gymnasts, events, { tables, meetIndex }) =>
  meets
    .flatMap((meet) =>
      listSheetTeamMeets(getResultSheet(meet, gymnasts, events, meetIndex[meet.id]), tables),
    )
    .filter(({ result }) => result.teamId === teamId);

/** Returns a SeriesPoint per final team total, oldest first. Only a complete one is comparable. */
export const buildTeamSeries = (teamMeets, today) =>
  teamMeets
    .filter(({ sheet, result }) => result.total !== null && !isMeetInProgress(sheet, today))
    .map(({ id, meet, result }) => ({
      id,
      meet,
      value: result.total,
      segmentKey: meet.topN,
      isComparable: !result.isIncomplete,
    }))
    .reverse();

/** "Won by 1.150" or "2nd of 6 · incomplete". A meet in progress has no outcome yet. */
export const formatTeamMeetOutcome = ({ sheet, standings, result }, today, t) =>
  isMeetInProgress(sheet, today) && !result.rank?.isOfficial
    ? t('season.inProgress')
    : joinDetails([
        formatTeamOutcome(result, standings, t),
        result.isIncomplete && t('teamResults.incomplete'),
      ]);
