import { buildMeetIndex, indexDataset, toDataset } from '../rows';
import { reuseEqualData } from './dataEquality';
import { mergeDatasets } from './merge';
import {
  combineScopes,
  findChangedScope,
  findDependentScope,
  findMovedScoreScope,
  flattenScope,
  replaceScope,
} from './mergeScope';

/** Merges the rows of `scope`, and starts again with a wider one if others turn out to matter. */
function mergeScope(data, incoming, scope) {
  const local = { ...toDataset(data, []), ...flattenScope(data.meetIndex, scope) };
  const merged = mergeDatasets(local, incoming);
  const mergedData = indexDataset(merged);
  const dependentScope = findDependentScope(data, mergedData, scope);
  if (dependentScope.size > 0) {
    return mergeScope(data, incoming, combineScopes(scope, dependentScope));
  }
  const meetIndex = replaceScope(data.meetIndex, scope, mergedData.meetIndex);
  return { data: reuseEqualData(data, { ...mergedData, meetIndex }), local, incoming, merged };
}

/**
 * Gives the result of mergeDatasets, but where it can it merges only the rows that `incoming` affects,
 * so that the cost barely grows with the seasons stored. Returns the merged `data`, and the three
 * datasets of the merge for those rows: `local`, `incoming` and `merged`.
 */
export function mergeIntoData(data, incomingDataset) {
  const incomingIndex = buildMeetIndex(incomingDataset);
  const scope = findChangedScope(data.meetIndex, incomingIndex);
  const incoming = { ...incomingDataset, ...flattenScope(incomingIndex, scope) };
  const localScores = flattenScope(data.meetIndex, scope).scores;
  const movedScope = findMovedScoreScope(data.meetIndex, localScores, incoming.scores);
  return mergeScope(data, incoming, combineScopes(scope, movedScope));
}
