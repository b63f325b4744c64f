import { Avatar } from 'react-native-paper';
import { createStyleHook, FONT_FAMILIES, MAX_COMPACT_FONT_SCALE } from '../../theme';

export default function CircleBadge({ label }) {
  const styles = useStyles();
  return (
    <Avatar.Text
      aria-hidden
      size={40}
      label={label}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.circle}
      labelStyle={styles.label}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  circle: { backgroundColor: colors.primaryContainer },
  label: { color: colors.onPrimaryContainer, fontFamily: FONT_FAMILIES.semiBold, fontSize: 15 },
}));
