import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'react-native-paper';
import { useAutomaticRestorePoint } from '../components';
import * as screens from '../screens';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

// Every screen here covers the tab bar. The first is the initial route.
const COMPONENTS_BY_ROUTE = {
  Tabs: TabNavigator,
  Search: screens.SearchScreen,
  SchoolForm: screens.SchoolFormScreen,
  TeamForm: screens.TeamFormScreen,
  GymnastForm: screens.GymnastFormScreen,
  MeetForm: screens.MeetFormScreen,
  SchoolDetail: screens.SchoolDetailScreen,
  TeamDetail: screens.TeamDetailScreen,
  GymnastDetail: screens.GymnastDetailScreen,
  GymnastProgress: screens.ProgressScreen,
  MeetDetail: screens.MeetDetailScreen,
  ScoreEntry: screens.ScoreEntryScreen,
  EventScoring: screens.EventScoringScreen,
  MeetReport: screens.MeetReportScreen,
  TeamResults: screens.TeamResultsScreen,
  EmailScores: screens.EmailScoresScreen,
  ImportCsv: screens.ImportCsvScreen,
  ExportCsv: screens.ExportCsvScreen,
  CustomList: screens.CustomListScreen,
  ListItemForm: screens.ListItemFormScreen,
  Password: screens.PasswordScreen,
  Restore: screens.RestoreScreen,
  Sync: screens.SyncScreen,
  FreeEdition: screens.FreeEditionScreen,
};

// `flex: 1` bounds each card's height, so that its lists scroll instead of growing.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export default function RootNavigator() {
  const theme = useTheme();
  useAutomaticRestorePoint();
  return (
    <NavigationContainer theme={theme.navigation}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(COMPONENTS_BY_ROUTE).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
