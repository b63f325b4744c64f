import { View } from 'react-native';
import { createStyleHook, SPACING } from '../../../theme';
import AppText from './AppText';

const TEXT_COLORS = { neutral: 'onSurfaceVariant', success: 'success', warning: 'warning' };

/** `tone` is 'neutral', 'success' or 'warning'. */
export default function Tag({ tone = 'neutral', label }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      <AppText isCompact variant="labelSmall" color={TEXT_COLORS[tone]} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tag: { borderRadius: 6, paddingHorizontal: SPACING.sm, paddingVertical: 1 },
  neutral: { backgroundColor: colors.background },
  success: { backgroundColor: colors.successContainer },
  warning: { backgroundColor: colors.warningContainer },
}));
