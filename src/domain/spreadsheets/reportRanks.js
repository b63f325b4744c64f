import { buildMapById, groupBy } from '../collections';
import { listLiveRows } from '../rows';
import { ALL_AROUND, buildMeetSheet, formatRank, rankEntries } from '../scoring';

/*
 * The app's report does not say which of its ranks are official. A computed rank of an ordinary
 * meet must not become one, because it would then be a medal on her page.
 */

export const getRankKey = (meetId, gymnastId, columnId) => `${meetId}/${gymnastId}/${columnId}`;

/** Returns `{ gymnastId, columnId, rank }` for each rank of `sources`. */
const listSourceRanks = (sources) =>
  sources
    .flatMap(({ gymnast, row, routines }) => [
      { gymnastId: gymnast.id, columnId: ALL_AROUND, rank: row.rank },
      ...routines.map(({ eventId, rank }) => ({ gymnastId: gymnast.id, columnId: eventId, rank })),
    ])
    .filter(({ rank }) => rank);

/**
 * The keys of the ranks of one imported meet that its scores in `data` do not explain. One such rank
 * brings in those of its whole column and group, since an official rank hides the computed ones.
 */
export function listUnexplainedRankKeys({ meet, sources }, { tables, meetIndex }) {
  const [gymnasts, events] = [tables.gymnasts, tables.events].map(listLiveRows);
  const sheet = buildMeetSheet(meet, gymnasts, events, meetIndex[meet.id]);
  const entriesById = buildMapById(rankEntries(sheet));
  const sourceRanks = listSourceRanks(sources).filter(({ gymnastId }) =>
    entriesById.has(gymnastId),
  );
  const ranksByColumn = groupBy(
    sourceRanks,
    ({ gymnastId, columnId }) => `${entriesById.get(gymnastId).group.key}/${columnId}`,
  );
  const isUnexplained = ({ gymnastId, columnId, rank }) =>
    formatRank(entriesById.get(gymnastId).ranks[columnId]) !== formatRank(rank);
  return [...ranksByColumn.values()]
    .filter((ranks) => ranks.some(isUnexplained))
    .flat()
    .map(({ gymnastId, columnId }) => getRankKey(meet.id, gymnastId, columnId));
}

/**
 * True if the ranks that listUnexplainedRankKeys finds must be official or hosted. The report of a
 * single team may hide the gymnasts among whom its ranks were computed.
 */
export const coversSeveralTeams = ({ sources }) =>
  sources.some(({ teamId }) => teamId !== sources[0].teamId);
