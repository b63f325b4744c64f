import { View } from 'react-native';
import { createStyleHook, SPACING } from '../../../theme';
import AppText from './AppText';

/** `tone` is 'success' or 'warning'. */
export default function Tag({ tone, label }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      <AppText isCompact variant="labelSmall" color={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tag: { borderRadius: 6, paddingHorizontal: SPACING.sm, paddingVertical: 1 },
  success: { backgroundColor: colors.successContainer },
  warning: { backgroundColor: colors.warningContainer },
}));
