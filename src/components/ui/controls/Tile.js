import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { CARD_RADIUS, createStyleHook } from '../../../theme';

/** A small card that is a button. */
export default function Tile({ label, style, contentStyle, onPress, children }) {
  const styles = useStyles();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      style={[styles.tile, style]}
      onPress={onPress}
    >
      <View style={contentStyle}>{children}</View>
    </TouchableRipple>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { borderRadius: CARD_RADIUS, backgroundColor: colors.surface },
}));
