import { buildMap } from '../collections';
import { concatChanges, getValueTime, updateRow } from '../rows';
import { replaceScoreValue } from '../scoring';
import { ENTITY_TABLE_NAMES, TABLES } from '../tables';
import { listConflicts } from './conflicts';
import { mergeIntoData } from './dataMerge';
import { diffDatasets } from './diff';
import { joinGroups, listNamesakeGroups } from './duplicates';
import { buildRedirects } from './joins';
import { buildKeepChanges, groupRemovals } from './removals';

/**
 * What merging a file would do. Nothing changes until it is applied.
 *
 * @typedef {object} MergePlan
 * @property {{ data, incoming }} inputs The arguments of planMerge.
 * @property {object} data The result, with the default of every choice.
 * @property {boolean} isIdentical False even if only timestamps or deleted rows differ.
 * @property {Change[]} added
 * @property {Change[]} changed
 * @property {Change[]} removals The result of groupRemovals.
 * @property {object[]} conflicts The result of listConflicts.
 * @property {{ id, gymnasts }[]} namesakes Gymnasts who come to share a name and a team, but differ
 *   in gender or birth year.
 */

/** What the user can decide in the preview of a MergePlan. */
export const DEFAULT_MERGE_CHOICES = {
  keptRemovalIds: [],
  // { [conflictId]: 'local' | 'incoming' }
  conflictSides: {},
  joinedNamesakeIds: [],
  // { [gymnastId]: firstName }
  firstNames: {},
};

function listNewNamesakes(gymnastsById, mergedGymnasts) {
  const { getUniqueKey } = TABLES.gymnasts;
  const hasNewKey = (gymnast) =>
    gymnastsById[gymnast.id]?.deleted !== false ||
    getUniqueKey(gymnastsById[gymnast.id]) !== getUniqueKey(gymnast);
  return listNamesakeGroups('gymnasts', mergedGymnasts)
    .filter((gymnasts) => gymnasts.some(hasNewKey))
    .map((gymnasts) => ({ id: gymnasts[0].id, gymnasts }));
}

/** Returns the MergePlan for `incoming`, a dataset or a change set. */
export function planMerge(data, incoming) {
  const result = mergeIntoData(data, incoming);
  const { local, merged } = result;
  const redirects = buildRedirects(merged);
  const { added, changed, removed } = diffDatasets(local, merged, redirects);
  const conflicts = listConflicts(result, redirects);
  const conflictIds = new Set(conflicts.map((conflict) => conflict.id));
  return {
    inputs: { data, incoming },
    data: result.data,
    merged,
    redirects,
    isIdentical:
      result.data.meetIndex === data.meetIndex &&
      ENTITY_TABLE_NAMES.every((name) => result.data.tables[name] === data.tables[name]),
    added,
    changed: changed.filter((change) => !conflictIds.has(change.id)),
    removals: groupRemovals(removed, redirects),
    conflicts,
    namesakes: listNewNamesakes(data.tables.gymnasts, merged.gymnasts),
  };
}

/** Plans again if the store's `data` has changed since `plan` was made, as it does by an Undo. */
export function refreshMergePlan(plan, data) {
  const { data: plannedData, incoming } = plan.inputs;
  const isCurrent = plannedData.tables === data.tables && plannedData.meetIndex === data.meetIndex;
  return isCurrent ? plan : planMerge(data, incoming);
}

/**
 * Entering the chosen value again makes it the latest on every device. Its time exceeds that of the
 * other value, which may come from a clock that is ahead.
 */
function buildConflictChanges({ conflicts, merged }, conflictSides, context) {
  const getChosenScore = (conflict) => conflict[conflictSides[conflict.id]];
  const conflictsByScoreId = buildMap(
    conflicts.filter(({ id, defaultSide }) => (conflictSides[id] ?? defaultSide) !== defaultSide),
    (conflict) => getChosenScore(conflict).id,
  );
  return {
    scores: merged.scores
      .filter((score) => conflictsByScoreId.has(score.id))
      .map((score) => {
        const conflict = conflictsByScoreId.get(score.id);
        const now = Math.max(context.now, getValueTime(conflict[conflict.defaultSide]) + 1);
        return replaceScoreValue(score, getChosenScore(conflict), { now });
      }),
  };
}

const buildNamesakeChanges = ({ namesakes }, { joinedNamesakeIds, firstNames }, context) => ({
  gymnasts: namesakes.flatMap(({ id, gymnasts }) =>
    joinedNamesakeIds.includes(id)
      ? joinGroups('gymnasts', gymnasts, [gymnasts])
      : gymnasts
          .filter((gymnast) => gymnast.id in firstNames)
          .map((gymnast) =>
            updateRow('gymnasts', gymnast, { firstName: firstNames[gymnast.id] }, context),
          ),
  ),
});

/** Returns the `data` that results from `plan` with the user's `choices`. */
export function resolveMergePlan(plan, choices, context) {
  const changes = concatChanges([
    buildKeepChanges(plan, choices.keptRemovalIds, context),
    buildConflictChanges(plan, choices.conflictSides, context),
    buildNamesakeChanges(plan, choices, context),
  ]);
  const hasChanges = Object.values(changes).some((rows) => rows.length > 0);
  return hasChanges ? mergeIntoData(plan.data, changes).data : plan.data;
}
