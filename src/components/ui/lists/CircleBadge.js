import { View } from 'react-native';
import { createStyleHook } from '../../../theme';
import { AppText } from '../text';

const DIAMETER = 40;

export default function CircleBadge({ label }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      <AppText isCompact variant="titleSmall" color="onPrimaryContainer" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));
