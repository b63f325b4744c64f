import MeetDetailScreen from '../../screens/MeetDetailScreen/MeetDetailScreen';
import MeetFormScreen from '../../screens/MeetFormScreen/MeetFormScreen';
import TeamResultsScreen from '../../screens/TeamResultsScreen/TeamResultsScreen';

export default {
  MeetForm: MeetFormScreen,
  MeetDetail: MeetDetailScreen,
  TeamResults: TeamResultsScreen,
};
