import { groupBy, listUnique } from '../collections';
import { isLive } from '../rows';
import { buildMeetSheet } from '../scoring';
import { sortRows } from '../tables';
import { buildGymnastReport } from './reportModel';

/**
 * One buildGymnastReport for each meet of `participation`, limited to the gymnasts that it lists
 * there. `gymnasts` and `events` are the live rows of those tables.
 */
export function buildGymnastReports(participation, { tables, meetIndex, gymnasts, events }) {
  const gymnastsByTeamId = groupBy(gymnasts, (gymnast) => gymnast.teamId);

  // Searching the whole roster once per meet would take quadratic time over many seasons.
  function listCandidates(meet) {
    const members = meet.teamIds.flatMap((teamId) => gymnastsByTeamId.get(teamId) ?? []);
    const entrants = Object.keys(meetIndex[meet.id].entries).map((id) => tables.gymnasts[id]);
    return sortRows('gymnasts', listUnique([...members, ...entrants]).filter(isLive));
  }

  return participation.map(({ meet, gymnasts: participants }) => {
    const sheet = buildMeetSheet(meet, listCandidates(meet), events, meetIndex[meet.id]);
    return buildGymnastReport(sheet, tables, new Set(participants.map(({ id }) => id)));
  });
}
