import { sumValues } from '../collections';
import { parseMarksCell } from '../reports';
import { validateTextLength } from '../roster';
import { formatScore } from '../scoring';
import { createEventReference } from './eventNames';
import { findFootnoteMark, parsePoints, parseRankCell, parseScoreCell } from './scoreCells';

/**
 * What a row says about one event. Every property but `event` is optional.
 *
 * @typedef {object} SourceRoutine
 * @property {EventReference} event
 * @property {number} value
 * @property {Rank} rank
 * @property {number} order
 * @property {boolean} isScratched
 * @property {boolean} isExhibition
 * @property {{ schoolName, teamName }} team The team that it counts for, if not her own.
 */

/** A file has either one column per event, or an Event column and one row per routine. */
function listRoutineColumns(cells, { eventColumns, eventFinder, indexes }) {
  if (!cells.event) return eventColumns;
  const event = eventFinder.findByAlias(cells.event) ?? createEventReference(cells.event);
  return [
    ...eventColumns,
    { event, eventScore: indexes.score, eventRank: indexes.rank, order: indexes.order },
  ];
}

const isValidTeam = ({ schoolName, teamName }) =>
  !validateTextLength('schools', 'name', schoolName) &&
  !validateTextLength('teams', 'name', teamName);

/** Adds the marks of a report's Marks cell to `routines`. Returns false if `text` is not one. */
function applyMarks(text, routines, { eventColumns, columns }) {
  const marks = parseMarksCell(text)?.map(({ eventHeader, ...mark }) => ({
    ...mark,
    event: eventColumns.find(({ eventScore }) => columns[eventScore]?.header === eventHeader)
      ?.event,
  }));
  if (!marks?.every(({ event, team }) => event && (!team || isValidTeam(team)))) return false;
  for (const mark of marks) {
    const routine = routines.find(({ event }) => event === mark.event);
    if (routine) Object.assign(routine, mark);
    else routines.push(mark);
  }
  return true;
}

function checkAllAround(text, routines) {
  const total = parsePoints(text.split(/[ (]/)[0]);
  if (!total) return undefined;
  const values = routines
    .filter(({ event, value, isExhibition }) => value && event.inAllAround && !isExhibition)
    .map(({ value }) => value);
  const sum = sumValues(values);
  if (sum === total) return undefined;
  return {
    reasonKey: values.length > 0 ? 'rowNotes.allAround' : 'rowNotes.onlyAllAround',
    params: { sum: formatScore(sum), total: formatScore(total) },
  };
}

/**
 * Returns `{ routines, rank, zeroCount, notes }` for the `fields` of one record, or
 * `{ error }` if one of its scores is invalid.
 */
export function readResults(fields, cells, layout) {
  const results = { routines: [], zeroCount: 0, notes: [] };
  const describeCell = (reasonKey, index, params) => ({
    reasonKey,
    params: { column: layout.columns[index].header, value: fields[index], ...params },
  });

  function describeInvalidScore(index) {
    const mark = findFootnoteMark(fields[index]);
    return describeCell(mark ? 'skipReasons.footnoteMark' : 'skipReasons.score', index, { mark });
  }

  function readRank(index) {
    if (!fields[index]) return undefined;
    const cell = parseRankCell(fields[index]);
    if (!cell) results.notes.push(describeCell('rowNotes.unreadable', index));
    return cell?.rank;
  }

  for (const { event, eventScore, eventRank, order } of listRoutineColumns(cells, layout)) {
    const cell = parseScoreCell(fields[eventScore] ?? '');
    if (!cell) return { error: describeInvalidScore(eventScore) };
    if (cell.value === 0) results.zeroCount += 1;
    if (cell.value === 0 && !layout.keepsZeros) continue;
    const rank = readRank(eventRank) ?? cell.rank;
    const { value, isScratched, isExhibition } = cell;
    const position = readRank(order)?.position;
    if (value !== undefined || isScratched || rank || position) {
      results.routines.push({ event, value, rank, order: position, isScratched, isExhibition });
    }
  }

  if (!cells.event) results.rank = readRank(layout.indexes.rank);
  if (cells.marks && !applyMarks(cells.marks, results.routines, layout)) {
    results.notes.push(describeCell('rowNotes.unreadable', layout.indexes.marks));
  }
  if (cells.allAround) {
    const [, rankText = ''] = cells.allAround.split(/[ ()]+/);
    results.rank ??= parseRankCell(rankText)?.rank;
    const note = checkAllAround(cells.allAround, results.routines);
    if (note) results.notes.push(note);
  }
  return results;
}
