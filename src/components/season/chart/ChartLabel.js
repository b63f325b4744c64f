import { useTheme } from 'react-native-paper';
import { Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../../theme';

/** `color` names a theme role. Other props go to the SVG Text. */
export default function ChartLabel({ color = 'onSurfaceVariant', ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text fontFamily={FONT_FAMILIES.medium} fontSize={12} fill={colors[color]} {...textProps} />
  );
}
