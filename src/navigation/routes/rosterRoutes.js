import GymnastDetailScreen from '../../screens/GymnastDetailScreen';
import GymnastFormScreen from '../../screens/GymnastFormScreen/GymnastFormScreen';
import ProgressScreen from '../../screens/ProgressScreen/ProgressScreen';
import SchoolDetailScreen from '../../screens/SchoolDetailScreen';
import SchoolFormScreen from '../../screens/SchoolFormScreen';
import SearchScreen from '../../screens/SearchScreen/SearchScreen';
import TeamDetailScreen from '../../screens/TeamDetailScreen';
import TeamFormScreen from '../../screens/TeamFormScreen';

export default {
  Search: SearchScreen,
  SchoolForm: SchoolFormScreen,
  TeamForm: TeamFormScreen,
  GymnastForm: GymnastFormScreen,
  SchoolDetail: SchoolDetailScreen,
  TeamDetail: TeamDetailScreen,
  GymnastDetail: GymnastDetailScreen,
  GymnastProgress: ProgressScreen,
};
