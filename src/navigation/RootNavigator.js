import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'react-native-paper';
import { useAutomaticRestorePoint } from '../components';
import extendStackRouter from './extendStackRouter';
import renderScreenLayout from './renderScreenLayout';
import meetRoutes from './routes/meetRoutes';
import reportRoutes from './routes/reportRoutes';
import rosterRoutes from './routes/rosterRoutes';
import scoringRoutes from './routes/scoringRoutes';
import settingsRoutes from './routes/settingsRoutes';
import spreadsheetRoutes from './routes/spreadsheetRoutes';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

// Every screen here covers the tab bar. The first is the initial route.
const COMPONENTS_BY_ROUTE = {
  Tabs: TabNavigator,
  ...meetRoutes,
  ...scoringRoutes,
  ...reportRoutes,
  ...rosterRoutes,
  ...spreadsheetRoutes,
  ...settingsRoutes,
};

const SCREEN_OPTIONS = { headerShown: false };

export default function RootNavigator() {
  const theme = useTheme();
  useAutomaticRestorePoint();
  return (
    <NavigationContainer theme={theme.navigation}>
      <Stack.Navigator
        UNSTABLE_router={extendStackRouter}
        screenLayout={renderScreenLayout}
        screenOptions={SCREEN_OPTIONS}
      >
        {Object.entries(COMPONENTS_BY_ROUTE).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
