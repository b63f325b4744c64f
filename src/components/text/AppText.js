import { Text, useTheme } from 'react-native-paper';
import { MAX_COMPACT_FONT_SCALE } from '../../theme';

/** `color` names a theme role. `isCompact` caps text scaling where the layout cannot grow. */
export default function AppText({
  variant = 'bodyMedium',
  color = 'onSurface',
  isCompact = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
      style={[{ color: colors[color] }, style]}
      {...textProps}
    />
  );
}
