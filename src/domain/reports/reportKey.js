import { groupBy, listUnique } from '../collections';
import {
  buildEventCodes,
  formatEventShortName,
  formatGymnastName,
  formatItemName,
  formatTeamName,
} from '../labels';
import { isLive, listMeetRows } from '../rows';
import { findRoutine, formatRank, listRoutineMarks } from '../scoring';
import { formatDeduction } from './reportCaptions';
import { listReportEvents, listReportRows } from './reportModel';

/** The text under an event score: the codes of its marks, then its rank. */
export function formatScoreNote(row, eventId, display) {
  const routine = findRoutine(row, eventId);
  const codes = routine ? listRoutineMarks(routine, row, display).map(({ code }) => code) : [];
  return [...codes, formatRank(row.ranks[eventId])].filter(Boolean).join(' ');
}

/** A code with several meanings, such as routines for different teams, is explained per routine. */
function listMarkItems(rows, display) {
  const marks = rows.flatMap((row) =>
    row.routines.flatMap((routine) =>
      listRoutineMarks(routine, row, display).map((mark) => ({ ...mark, row, routine })),
    ),
  );
  const describeRoutine = ({ code, label, row, routine }) => ({
    code,
    label: `${formatGymnastName(row.gymnast)}, ${formatEventShortName(routine.event, display.t)}: ${label}`,
  });
  return [...groupBy(marks, ({ code }) => code).values()].flatMap((codeMarks) => {
    const [{ code, label }] = codeMarks;
    const isAmbiguous = codeMarks.some((mark) => mark.label !== label);
    return isAmbiguous ? codeMarks.map(describeRoutine) : { code, label };
  });
}

/** Returns "VT = Vault" and the like for each event code and each mark that `report` shows. */
export function listKeyItems(report, display) {
  const { t } = display;
  const events = listReportEvents(report);
  const eventCodes = buildEventCodes(events, t);
  const items = [
    ...events.map((event) => ({ code: eventCodes[event.id], label: formatItemName(event, t) })),
    { code: t('scores.allAroundCode'), label: t('scores.allAround') },
    { code: 'T', label: t('report.tie') },
    ...listMarkItems(listReportRows(report), display),
  ];
  // Vault and Floor exist for both genders.
  return listUnique(items.map(({ code, label }) => `${code}\u00A0=\u00A0${label}`));
}

/** The deductions and typed totals of a meet, which belong to no gymnast's row. */
export function listTeamNotes({ meetRows }, { tables, t }) {
  const listNotes = (tableName, formatNote) =>
    listMeetRows(meetRows, tableName)
      .filter(isLive)
      .map((row) => `${formatTeamName(tables.teams[row.teamId], tables)}: ${formatNote(row)}`);
  return [
    ...listNotes('deductions', (deduction) => formatDeduction(deduction, t)),
    ...listUnique(listNotes('teamTotals', () => t('report.typedTotals'))),
  ];
}
