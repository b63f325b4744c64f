import CalculatorScreen from '../../screens/CalculatorScreen/CalculatorScreen';
import EventScoringScreen from '../../screens/EventScoringScreen/EventScoringScreen';
import LineupScreen from '../../screens/LineupScreen/LineupScreen';
import ScoreEntryScreen from '../../screens/ScoreEntryScreen/ScoreEntryScreen';

export default {
  ScoreEntry: ScoreEntryScreen,
  EventScoring: EventScoringScreen,
  Calculator: CalculatorScreen,
  Lineup: LineupScreen,
};
