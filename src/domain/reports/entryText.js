import {
  formatEventShortName,
  formatGymnastName,
  formatItemName,
  formatTeamAndLevel,
  joinDetails,
} from '../labels';
import {
  ALL_AROUND,
  formatRank,
  formatScore,
  getOfficialRanks,
  hasScore,
  listRoutineMarks,
} from '../scoring';
import { appendNotes, joinLines, prependRank } from './plainText';
import { formatMeetAndDate } from './reportCaptions';

const formatRankNote = (rank, t) => rank && `${t('report.rankPrefix')} ${formatRank(rank)}`;

/** "Vault 9.500 (place 2)" or "Bars (Scratch)". `label` names the event. */
export function formatRoutineText({ label, routine, entry, rank }, display) {
  const { t } = display;
  return appendNotes(hasScore(routine) ? `${label} ${formatScore(routine.value)}` : label, [
    formatRankNote(rank, t),
    ...listRoutineMarks(routine, entry, display).map((mark) => mark.label),
    !routine.event.inAllAround && t('scores.outsideAllAround'),
  ]);
}

/** The scored and scratched routines of `entry` on `events`. */
export const listReportedRoutines = (entry, events) =>
  entry.routines.filter(
    (routine) => events.includes(routine.event) && (hasScore(routine) || routine.isScratched),
  );

const listRoutineTexts = (entry, events, formatEventName, display) =>
  listReportedRoutines(entry, events).map((routine) => {
    const label = formatEventName(routine.event, display.t);
    return formatRoutineText(
      { label, routine, entry, rank: entry.ranks[routine.event.id] },
      display,
    );
  });

function formatAllAroundLine({ allAround: { total, isPartial }, ranks }, t) {
  if (total === null) return null;
  return appendNotes(`${t('scores.allAround')} ${formatScore(total)}`, [
    formatRankNote(ranks[ALL_AROUND], t),
    isPartial && t('scores.partial'),
  ]);
}

/**
 * One gymnast's scores at one meet, short enough for a text message. An `entry` without `ranks`
 * shows its official ones.
 */
export function formatEntryText(entry, meet, events, display) {
  const rankedEntry = { ranks: getOfficialRanks(entry), ...entry };
  return joinLines([
    formatGymnastName(entry.gymnast),
    formatMeetAndDate(meet, display),
    ...listRoutineTexts(rankedEntry, events, formatItemName, display),
    formatAllAroundLine(rankedEntry, display.t),
  ]);
}

export function formatReportRow(row, { events, rankColumnId }, display) {
  const { tables, t } = display;
  const affiliation = joinDetails([formatTeamAndLevel(row, tables, t), row.division]);
  return joinLines([
    prependRank(
      row.ranks[rankColumnId],
      appendNotes(formatGymnastName(row.gymnast), [affiliation]),
    ),
    joinDetails(listRoutineTexts(row, events, formatEventShortName, display)),
    formatAllAroundLine(row, t),
  ]);
}
