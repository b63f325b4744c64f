import { View } from 'react-native';
import { formatRank, getMedal } from '../../domain';
import { CARD_RADIUS, createStyleHook, SPACING } from '../../theme';
import { AppText, useI18n } from '../ui';

/** A small rank beside a score. `color` is the theme role of a rank that wins no medal. */
export default function RankPill({ rank, color = 'onSurfaceVariant', children, ...textProps }) {
  const { t } = useI18n();
  const styles = useStyles();
  const medal = getMedal(rank);
  if (!rank) return null;
  return (
    <View style={[styles.pill, styles[medal]]}>
      <AppText
        isCompact
        role="img"
        aria-label={t('season.spokenRank', { rank: formatRank(rank) })}
        variant="labelSmall"
        color={medal ? 'onMedal' : color}
        {...textProps}
      >
        {children ?? formatRank(rank)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  pill: { borderRadius: CARD_RADIUS, paddingHorizontal: SPACING.sm, paddingVertical: 1 },
  gold: { backgroundColor: colors.gold },
  silver: { backgroundColor: colors.silver },
  bronze: { backgroundColor: colors.bronze },
}));
