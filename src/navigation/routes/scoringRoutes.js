import EventScoringScreen from '../../screens/EventScoringScreen/EventScoringScreen';
import ScoreEntryScreen from '../../screens/ScoreEntryScreen/ScoreEntryScreen';

export default {
  ScoreEntry: ScoreEntryScreen,
  EventScoring: EventScoringScreen,
};
