import { Icon, useTheme } from 'react-native-paper';

/** `color` names a theme role. */
export default function AppIcon({ name, color = 'primary', size = 24 }) {
  const { colors } = useTheme();
  return <Icon source={name} color={colors[color]} size={size} />;
}
