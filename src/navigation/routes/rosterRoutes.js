import GymnastDetailScreen from '../../screens/GymnastDetailScreen/GymnastDetailScreen';
import GymnastFormScreen from '../../screens/GymnastFormScreen/GymnastFormScreen';
import NextSeasonScreen from '../../screens/NextSeasonScreen/NextSeasonScreen';
import ProgressScreen from '../../screens/ProgressScreen/ProgressScreen';
import SchoolDetailScreen from '../../screens/SchoolDetailScreen';
import SchoolFormScreen from '../../screens/SchoolFormScreen';
import ScorePictureScreen from '../../screens/ScorePictureScreen/ScorePictureScreen';
import SearchScreen from '../../screens/SearchScreen/SearchScreen';
import TargetFormScreen from '../../screens/TargetFormScreen';
import TargetsScreen from '../../screens/TargetsScreen';
import TeamDetailScreen from '../../screens/TeamDetailScreen/TeamDetailScreen';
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
  ScorePicture: ScorePictureScreen,
  NextSeason: NextSeasonScreen,
  Targets: TargetsScreen,
  TargetForm: TargetFormScreen,
};
