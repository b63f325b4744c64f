import { buildObject, groupBy, sumValues } from '../collections';
import { formatTeamName } from '../labels';
import { compareText, GYMNAST_GENDERS } from '../rows';
import { ALL_AROUND } from './allAround';
import { buildDivision, getEntryValue } from './entries';
import { assignRanks, sortByValue } from './ranks';

/** Sums the `topN` highest values. Exactly `topN` count even if the last one is tied. */
export function sumTopScores(entries, getValue, topN) {
  const countedEntries = sortByValue(entries, getValue)
    .slice(0, topN)
    .filter((entry) => getValue(entry) !== null);
  return {
    total: countedEntries.length > 0 ? sumValues(countedEntries.map(getValue)) : null,
    countedIds: countedEntries.map((entry) => entry.id),
    isIncomplete: countedEntries.length < topN,
  };
}

function buildTeamResult(entries, events, topN) {
  const columns = buildObject([...events.map((event) => event.id), ALL_AROUND], (columnId) =>
    sumTopScores(entries, (entry) => getEntryValue(entry, columnId), topN),
  );
  const eventTotals = events
    .filter((event) => event.inAllAround)
    .map((event) => columns[event.id].total)
    .filter((total) => total !== null);
  return {
    entries,
    columns,
    total: eventTotals.length > 0 ? sumValues(eventTotals) : null,
    isIncomplete: events.some((event) => event.inAllAround && columns[event.id].isIncomplete),
  };
}

function rankTeams(division, tables, topN) {
  const results = [...groupBy(division.entries, (entry) => entry.teamId)]
    .map(([teamId, entries]) => ({
      id: `${division.gender}/${teamId}`,
      name: formatTeamName(tables.teams[teamId], tables),
      ...buildTeamResult(entries, division.events, topN),
    }))
    .sort((left, right) => compareText(left.name, right.name));
  const getTotal = (result) => result.total;
  return assignRanks(sortByValue(results, getTotal), getTotal);
}

/** Returns one division per gender, each with its `teams` ranked by team total. */
export function buildTeamStandings(sheet, tables, levelId) {
  return GYMNAST_GENDERS.map((gender) => buildDivision(sheet, gender, levelId))
    .filter((division) => division.entries.length > 0)
    .map((division) => ({ ...division, teams: rankTeams(division, tables, sheet.meet.topN) }));
}
