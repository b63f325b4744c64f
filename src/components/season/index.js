export { default as ChartPanel, MIN_CHART_POINT_COUNT } from './chart/ChartPanel';
export { default as EventScores } from './EventScores';
export { default as RankedTotal } from './RankedTotal';
export { default as RankPill } from './RankPill';
export { default as SeasonFilter } from './SeasonFilter';
export { default as TargetProgressRow } from './TargetProgressRow';
export { default as TargetRow } from './TargetRow';
export { default as useGymnastResults } from './useGymnastResults';
