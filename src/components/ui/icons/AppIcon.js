import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, Text } from 'react-native';
import { useColorStyles } from '../../../theme';

/**
 * Decorative. `color` names a theme role. It draws the glyph itself, because the fonts are loaded at
 * startup and the libraries' icons mount four more components each.
 */
export default function AppIcon({ name, color = 'primary', size, style }) {
  const colorStyles = useColorStyles();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, colorStyles[color], size && { fontSize: size }, style]}
    >
      {String.fromCodePoint(MaterialCommunityIcons.glyphMap[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: MaterialCommunityIcons.getFontFamily(), fontSize: 24 },
});
