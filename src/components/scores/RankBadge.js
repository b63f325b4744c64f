import { View } from 'react-native';
import { formatRank, getMedal } from '../../domain';
import { createStyleHook } from '../../theme';
import { AppText } from '../ui';

/** `row` has the `rank` and `isTied` of assignRanks. */
export default function RankBadge({ row }) {
  const styles = useStyles();
  const medal = getMedal(row.rank);
  return (
    <View style={[styles.badge, styles[medal]]}>
      <AppText isCompact variant="labelMedium" color={medal ? 'onMedal' : 'onSurfaceVariant'}>
        {formatRank(row)}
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
