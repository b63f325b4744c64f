import { useWindowDimensions, View } from 'react-native';
import { AppText, Caption, Row, ScoreText } from '../../components';
import { formatRank, getMedal } from '../../domain';
import { createStyleHook, SPACING } from '../../theme';

const BADGE_SIZE = 44;
// In a narrower window, at the user's text size, a long name would break within a word.
const MIN_INLINE_SCORE_WIDTH = 350;

/** A name is never shortened here, since it is read aloud. */
export default function AwardRow({ line: { rank, name, detail, value } }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_SCORE_WIDTH;
  const medal = getMedal(rank);
  const score = <ScoreText value={value} variant="scoreLarge" />;
  return (
    <Row accessible style={styles.row}>
      <View style={[styles.badge, styles[medal]]}>
        <AppText isCompact variant="scoreMedium" color={medal ? 'onMedal' : 'onSurfaceVariant'}>
          {formatRank(rank)}
        </AppText>
      </View>
      <View style={styles.names}>
        <AppText variant="titleLarge">{name}</AppText>
        {detail !== '' && <Caption>{detail}</Caption>}
        {isStacked && score}
      </View>
      {!isStacked && score}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: 80,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  gold: { backgroundColor: colors.gold },
  silver: { backgroundColor: colors.silver },
  bronze: { backgroundColor: colors.bronze },
  names: { flex: 1 },
}));
