import { StyleSheet, View } from 'react-native';
import { formatScore, joinDetails } from '../../domain';
import { SPACING } from '../../theme';
import { AppText, Tag, useAnnouncement } from '../ui';
import ScoreText from './ScoreText';

/** A large live score under the app bar. `tag` is the props of a Tag. Each change is announced. */
export default function HeaderScore({ label, value, tag, caption }) {
  useAnnouncement(value !== null && joinDetails([`${label} ${formatScore(value)}`, tag?.label]), {
    isLive: true,
  });

  return (
    <View accessible role="status" aria-live="polite" style={styles.panel}>
      <View>
        <AppText isCompact color="onHeaderMuted">
          {label}
        </AppText>
        <ScoreText
          value={value}
          variant="scoreDisplay"
          color={value === null ? 'onHeaderMuted' : 'accent'}
        />
      </View>
      <View style={styles.status}>
        {tag && <Tag {...tag} />}
        {caption && (
          <AppText isCompact color="onHeaderMuted" style={styles.caption}>
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  status: { flex: 1, alignItems: 'flex-end', gap: SPACING.xs, paddingBottom: SPACING.sm },
  caption: { textAlign: 'right' },
});
