import { View } from 'react-native';
import { formatRank, getMedal } from '../../domain';
import { createStyleHook } from '../../theme';
import { AppText } from '../ui';

/** Without a `rank` it is blank, and keeps its width. */
export default function RankBadge({ rank }) {
  const styles = useStyles();
  const medal = getMedal(rank);
  return (
    <View style={[styles.badge, styles[medal]]}>
      <AppText isCompact variant="labelMedium" color={medal ? 'onMedal' : 'onSurfaceVariant'}>
        {formatRank(rank)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    minWidth: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  gold: { backgroundColor: colors.gold },
  silver: { backgroundColor: colors.silver },
  bronze: { backgroundColor: colors.bronze },
}));
