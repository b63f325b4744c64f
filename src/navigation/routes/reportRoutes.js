import EmailScoresScreen from '../../screens/EmailScoresScreen/EmailScoresScreen';
import MeetReportScreen from '../../screens/MeetReportScreen/MeetReportScreen';

export default {
  MeetReport: MeetReportScreen,
  EmailScores: EmailScoresScreen,
};
