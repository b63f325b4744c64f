import { toIsoDate } from '../dates';
import { createImportSession, filterRosterTree, listRosterGymnasts } from '../roster';
import { concatChanges } from '../rows';
import { listEntryLevels } from '../scoring';
import { planMerge } from '../sync';
import { hasField } from './columnRoles';
import { resolveDivisions } from './divisions';
import { buildLayout } from './layout';
import { importEntries, importMeets, listAssumedEntries } from './meetImport';
import { createMeetMatcher } from './meetMatching';
import { coversSeveralTeams, getRankKey, listUnexplainedRankKeys } from './reportRanks';
import { buildSourceTree, hasOtherLevel, importRoster } from './rosterImport';
import { readRows } from './rowReader';
import { formatLevelChange, listSourceGymnasts } from './sourceGymnasts';

/**
 * What importing a spreadsheet would do. Nothing changes until its `mergePlan` is applied.
 *
 * @typedef {object} ImportPlan
 * @property {MergePlan} mergePlan
 * @property {object[]} schools The roster tree of the file, selected or not.
 * @property {object[]} skippedRows `{ line, name, reasonKey, params }` for each invalid row.
 * @property {object[]} notes The same, for rows that are imported all the same.
 * @property {object[]} emptyRows The rows without a gymnast that the user can include.
 * @property {string[]} levelChanges "Maya Alvarez (Level 7 → Level 8)" for each that the file implies.
 * @property {object[]} assumedLevels The levels of past results for which the file has none.
 * @property {SourceGymnast[]} namesakes New gymnasts whose name another team of the school has.
 * @property {number} filledCount The rows that take their school or team from the row above.
 * @property {number} zeroCount
 * @property {{ count, isKept }} [reportRanks] The ranks of a report that may be official.
 */

const sortByLine = (items) => items.sort((left, right) => left.line - right.line);

/** Returns the `mergePlan` for `importedMeets` and, for a report of one meet, `reportRanks`. */
function planEntries(importedMeets, importer, data) {
  const { layout, session, settings } = importer;
  function planWithRanks(isOfficial) {
    const entryChanges = importEntries(importedMeets, importer, data, isOfficial);
    return planMerge(data, concatChanges([session.getChanges(), ...entryChanges]));
  }

  // Release 1.0 wrote no event ranks, and its one rank was computed on the sorted column.
  const isFirstReleaseReport = layout.isReport && !hasField(layout.roles, 'eventRank');
  // A report of several meets comes from Email scores, which writes no computed rank.
  const hasComputedRanks = layout.isReport && !hasField(layout.roles, 'meet');
  if (isFirstReleaseReport || !hasComputedRanks || importedMeets.length === 0) {
    return { mergePlan: planWithRanks(() => !isFirstReleaseReport) };
  }

  const unrankedPlan = planWithRanks(() => false);
  const rankKeys = new Set(listUnexplainedRankKeys(importedMeets[0], unrankedPlan.data));
  // Leaving teams out of the import also leaves computed ranks unexplained.
  const isKept =
    settings.keepsRanks ?? (importer.isWholeFile && coversSeveralTeams(importedMeets[0]));
  const mergePlan =
    isKept && rankKeys.size > 0
      ? planWithRanks((...args) => rankKeys.has(getRankKey(...args)))
      : unrankedPlan;
  return { mergePlan, reportRanks: { count: rankKeys.size, isKept } };
}

/** Returns the ImportPlan for `spreadsheet` with `settings`, whose questions are all answered. */
export function planSpreadsheet({ spreadsheet, settings }, data, { context, t }) {
  const layout = buildLayout(spreadsheet, settings, data.tables);
  const session = createImportSession(data.tables, context);
  const getMeet = createMeetMatcher(settings, data.tables);
  const importer = { layout, settings, session, getMeet, context, t };

  const { rows, emptyRows, skippedRows: invalidRows, ...details } = readRows(layout);
  const source = listSourceGymnasts(resolveDivisions(rows, layout.headers.session), importer, data);
  const skippedRows = sortByLine([...invalidRows, ...source.skippedRows]);
  const includedRows = emptyRows.filter(
    ({ line, school }) =>
      school && (layout.isRosterExport || settings.includedLines.includes(line)),
  );
  const schools = buildSourceTree(sortByLine([...source.gymnasts, ...includedRows]), session);
  const excludedIds = new Set(settings.excludedIds);
  const selectedIds = schools
    .flatMap((school) => (school.teams.length > 0 ? school.teams : [school]))
    .map(({ id }) => id)
    .filter((id) => !excludedIds.has(id));
  const selectedSchools = filterRosterTree(schools, selectedIds);
  const gymnasts = listRosterGymnasts(selectedSchools);
  const levelChanges = gymnasts
    .filter((gymnast) => hasOtherLevel(gymnast, session))
    .map((gymnast) => formatLevelChange(gymnast, importer));

  const importedMeets = importMeets(importRoster(selectedSchools, importer), importer);
  const isWholeFile = excludedIds.size === 0 && skippedRows.length === 0;
  const { mergePlan, reportRanks } = planEntries(importedMeets, { ...importer, isWholeFile }, data);
  const assumedEntries = listAssumedEntries(
    importedMeets,
    data,
    mergePlan.data,
    toIsoDate(context.now),
  );
  return {
    ...details,
    mergePlan,
    reportRanks,
    assumedLevels: listEntryLevels(assumedEntries, mergePlan.data.tables),
    schools,
    skippedRows,
    emptyRows: layout.isRosterExport ? [] : emptyRows,
    levelChanges,
    namesakes: gymnasts.filter((gymnast) => gymnast.hasNamesake),
  };
}
