export { default as CompletionBar } from './CompletionBar';
export { default as Scoreboard } from './Scoreboard';
export { default as TeamRankDialog } from './TeamRankDialog';
export { default as TopNStepper } from './TopNStepper';
export { default as useScoreboardText } from './useScoreboardText';
