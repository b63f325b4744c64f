export { default as CompletionBar } from './CompletionBar';
export { default as MeetResultLine } from './MeetResultLine';
export { default as MeetResultRow } from './MeetResultRow';
export { default as Scoreboard, ScoreboardRow } from './Scoreboard';
export { default as TeamRankDialog } from './TeamRankDialog';
export { default as TeamTotalsRow } from './TeamTotalsRow';
export { default as TopNStepper } from './TopNStepper';
export { default as useMeetOpener } from './useMeetOpener';
export { default as useScoreboardText } from './useScoreboardText';
