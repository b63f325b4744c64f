import { Avatar, useTheme } from 'react-native-paper';
import { createStyleHook, MAX_COMPACT_FONT_SCALE, TEXT_VARIANTS } from '../../../theme';

export default function CircleBadge({ label }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Avatar.Text
      aria-hidden
      size={40}
      label={label}
      color={colors.onPrimaryContainer}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.circle}
      labelStyle={TEXT_VARIANTS.titleSmall}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  circle: { backgroundColor: colors.primaryContainer },
}));
