import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { TotalScore } from '../scores';
import { useIsNarrow } from '../ui';
import RankPill from './RankPill';

/** A TotalScore with its `rank`, which goes below it where a row's title needs the width. */
export default function RankedTotal({ rank, total, isPartial }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={isNarrow ? styles.stacked : styles.inline}>
      <RankPill rank={rank} />
      <TotalScore total={total} isPartial={isPartial} />
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
});
