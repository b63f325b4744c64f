import { StyleSheet, Text } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, TEXT_VARIANTS, useColorStyles } from '../../../theme';

/**
 * `color` names a theme role. `isCompact` caps text scaling where the layout cannot grow. Unlike
 * Paper's Text it builds no style per render, which matters in a table of scores.
 */
export default function AppText({
  variant = 'bodyMedium',
  color = 'onSurface',
  isCompact = false,
  style,
  ...textProps
}) {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);
