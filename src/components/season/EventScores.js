import { StyleSheet, View } from 'react-native';
import { formatEventShortName, formatOwnMark } from '../../domain';
import { SPACING } from '../../theme';
import { ScoreText } from '../scores';
import { Caption, EventIcon, useI18n, useIsNarrow } from '../ui';
import RankPill from './RankPill';

/** Six events take two lines of three. */
const getColumnCount = (eventCount) => (eventCount === 5 || eventCount === 6 ? 3 : 4);

/**
 * One column per item of `events`, with a dash where `entry` has no score, so that the rows of a
 * list line up. It also shows `entry.ranks`, if any.
 */
export default function EventScores({ entry, events, isLarge = false }) {
  const { t } = useI18n();
  const largeVariant = useIsNarrow() ? 'scoreSmall' : 'scoreMedium';
  const width = `${Math.floor(100 / getColumnCount(events.length))}%`;
  return (
    <View style={styles.grid}>
      {events.map((event) => {
        const mark = formatOwnMark(entry, event.id, t);
        return (
          <View key={event.id} style={[styles.cell, { width }]}>
            {isLarge && <EventIcon event={event} size={28} />}
            <Caption isCompact variant={isLarge ? 'bodyMedium' : 'bodySmall'} numberOfLines={1}>
              {formatEventShortName(event, t)}
            </Caption>
            <ScoreText
              value={entry.values[event.id]}
              variant={isLarge ? largeVariant : 'scoreCell'}
            />
            <RankPill rank={entry.ranks?.[event.id]} />
            {mark && (
              <Caption isCompact variant="labelSmall" numberOfLines={1}>
                {mark}
              </Caption>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: { alignItems: 'center' },
});
