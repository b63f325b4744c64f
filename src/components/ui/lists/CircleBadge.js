import { View } from 'react-native';
import { createStyleHook } from '../../../theme';
import { AppText } from '../text';

export default function CircleBadge({ label }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      <AppText isCompact variant="titleSmall" color="onPrimaryContainer">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  circle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));
