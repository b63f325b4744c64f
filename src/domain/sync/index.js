export * from './changeText';
export { reuseEqualData } from './dataEquality';
export { mergeIntoData } from './dataMerge';
export { joinGroups } from './duplicates';
export { compareSurvivors } from './joins';
export { mergeDatasets } from './merge';
export * from './mergePlan';
export { groupChangedRows, stampRestoredRows } from './removals';
