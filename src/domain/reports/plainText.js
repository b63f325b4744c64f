import { formatDate } from '../dates';
import {
  formatEventShortName,
  formatGymnastName,
  formatItemName,
  formatTeamAndLevel,
  joinDetails,
} from '../labels';
import { formatRank, formatScore } from '../scoring';
import {
  formatMeetAndDate,
  formatSectionCaption,
  formatSectionTitle,
  formatStandingsTitle,
} from './reportCaptions';

const joinLines = (lines) => lines.filter(Boolean).join('\n');
const joinParagraphs = (paragraphs) => paragraphs.join('\n\n');

const appendNote = (text, note) => (note ? `${text} (${note})` : text);

const prependRank = (rank, text) => (rank ? `${formatRank(rank)}. ${text}` : text);

const formatMeetHeading = (meet, { locale }) =>
  joinLines([meet.name, joinDetails([formatDate(meet.date, locale), meet.location])]);

function formatAllAroundLine({ total, isPartial }, t) {
  if (total === null) return null;
  return appendNote(
    `${t('scores.allAround')} ${formatScore(total)}`,
    isPartial && t('scores.partial'),
  );
}

const listEventScores = (entry, events, formatName, t) =>
  events
    .filter((event) => event.id in entry.values)
    .map((event) =>
      appendNote(
        `${formatName(event, t)} ${formatScore(entry.values[event.id])}`,
        !event.inAllAround && t('scores.outsideAllAround'),
      ),
    );

/** One gymnast's scores at one meet, short enough for a text message. */
export function formatEntryText(entry, meet, events, display) {
  return joinLines([
    formatGymnastName(entry.gymnast),
    formatMeetAndDate(meet, display),
    ...listEventScores(entry, events, formatItemName, display.t),
    formatAllAroundLine(entry.allAround, display.t),
  ]);
}

export function formatReportRow(row, { events, rankColumnId }, { tables, t }) {
  return joinLines([
    prependRank(
      row.ranks[rankColumnId],
      appendNote(formatGymnastName(row.gymnast), formatTeamAndLevel(row, tables, t)),
    ),
    joinDetails(listEventScores(row, events, formatEventShortName, t)),
    formatAllAroundLine(row.allAround, t),
  ]);
}

const formatSectionHeading = (section, report, display) =>
  joinLines([formatSectionTitle(section, display), formatSectionCaption(section, report, display)]);

export function formatReportsText(reports, display) {
  return joinParagraphs(
    reports.flatMap((report) => [
      formatMeetHeading(report.meet, display),
      ...report.sections.flatMap((section) => [
        formatSectionHeading(section, report, display),
        ...section.rows.map((row) => formatReportRow(row, section, display)),
      ]),
    ]),
  );
}

/** The headings of `report` without its rows. */
export const formatReportSummary = (report, display) =>
  joinParagraphs([
    formatMeetHeading(report.meet, display),
    ...report.sections.map((section) => formatSectionHeading(section, report, display)),
  ]);

function formatTeamResult(team, events, t) {
  const formatTotal = (label, { total, isIncomplete }) =>
    appendNote(`${label} ${formatScore(total)}`, isIncomplete && t('teamResults.incomplete'));
  return joinLines([
    prependRank(team.rank, team.name),
    formatTotal(t('teamResults.teamTotal'), team),
    joinDetails(
      events.map((event) => formatTotal(formatEventShortName(event, t), team.columns[event.id])),
    ),
    appendNote(
      formatTotal(t('teamResults.teamAllAround'), team.allAround),
      team.allAround.hasPartial && t('scores.partial'),
    ),
  ]);
}

export function formatStandingsText(standingsList, meet, display) {
  const { t } = display;
  return joinParagraphs([
    joinLines([
      formatMeetHeading(meet, display),
      t('teamResults.shareHeading', { count: meet.topN }),
    ]),
    ...standingsList.flatMap((standings) => [
      formatStandingsTitle(standings, display),
      ...standings.teams.map((team) => formatTeamResult(team, standings.events, t)),
    ]),
  ]);
}
