export { default as NoScoresYet } from './NoScoresYet';
export { default as RankBadge } from './RankBadge';
export { default as ScoreField, SCORE_FIELD_HEIGHT } from './ScoreField';
export { default as ScoreText } from './ScoreText';
export { default as TotalScore } from './TotalScore';
export { default as useScoreFields } from './useScoreFields';
export { default as useEntryActions } from './useEntryActions';
