export { default as EventScores } from './EventScores';
