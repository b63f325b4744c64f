import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppIcon, AppText, useI18n } from '../components';
import { HomeScreen, MeetsScreen, ProgressScreen, RosterScreen, SettingsScreen } from '../screens';
import { BOTTOM_BAR_HEIGHT, createStyleHook, SPACING } from '../theme';
import renderScreenLayout from './renderScreenLayout';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Home', component: HomeScreen, icon: 'home', labelKey: 'tabs.home' },
  { name: 'Roster', component: RosterScreen, icon: 'account-group', labelKey: 'tabs.roster' },
  { name: 'Meets', component: MeetsScreen, icon: 'podium', labelKey: 'tabs.meets' },
  { name: 'Progress', component: ProgressScreen, icon: 'chart-line', labelKey: 'tabs.progress' },
  { name: 'Settings', component: SettingsScreen, icon: 'cog', labelKey: 'tabs.settings' },
];

const getTabColor = (isFocused) => (isFocused ? 'primary' : 'onSurfaceVariant');

function buildTabOptions(icon, label, styles) {
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <View style={[styles.pill, focused && styles.focusedPill]}>
        <AppIcon name={icon} color={getTabColor(focused)} />
      </View>
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="labelSmall"
        color={getTabColor(focused)}
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    ),
  };
}

export default function TabNavigator() {
  const { t } = useI18n();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarLabelPosition: 'below-icon',
    tabBarIconStyle: styles.pill,
    tabBarStyle: [styles.bar, { height: BOTTOM_BAR_HEIGHT + bottom }],
  };

  return (
    <Tab.Navigator screenLayout={renderScreenLayout} screenOptions={screenOptions}>
      {TABS.map(({ name, component, icon, labelKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={buildTabOptions(icon, t(labelKey), styles)}
        />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { paddingTop: SPACING.xs, elevation: 0 },
  pill: { width: 56, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
  focusedPill: { backgroundColor: colors.primaryContainer },
  label: { marginTop: SPACING.xxs },
}));
