import MeetDetailScreen from '../../screens/MeetDetailScreen/MeetDetailScreen';
import MeetFormScreen from '../../screens/MeetFormScreen/MeetFormScreen';
import DeductionScreen from '../../screens/TeamEditScreen/DeductionScreen';
import TeamTotalsScreen from '../../screens/TeamEditScreen/TeamTotalsScreen';
import TeamResultsScreen from '../../screens/TeamResultsScreen/TeamResultsScreen';

export default {
  MeetForm: MeetFormScreen,
  MeetDetail: MeetDetailScreen,
  TeamResults: TeamResultsScreen,
  TeamTotals: TeamTotalsScreen,
  Deduction: DeductionScreen,
};
