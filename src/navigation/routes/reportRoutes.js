import AwardsScreen from '../../screens/AwardsScreen/AwardsScreen';
import EmailScoresScreen from '../../screens/EmailScoresScreen/EmailScoresScreen';
import MeetEntriesScreen from '../../screens/MeetEntriesScreen/MeetEntriesScreen';
import MeetReportScreen from '../../screens/MeetReportScreen/MeetReportScreen';

export default {
  MeetReport: MeetReportScreen,
  EmailScores: EmailScoresScreen,
  MeetEntries: MeetEntriesScreen,
  Awards: AwardsScreen,
};
