export * from './changeText';
export { mergeIntoData, reuseEqualData } from './dataMerge';
export { joinGroups } from './duplicates';
export { compareSurvivors } from './joins';
export { mergeDatasets } from './merge';
export * from './mergePlan';
export { groupChangedRows, stampRestoredRows } from './removals';
