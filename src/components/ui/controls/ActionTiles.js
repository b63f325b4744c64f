import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import { useIsNarrow } from '../hooks';
import { AppIcon } from '../icons';
import { AppText } from '../text';
import Tile from './Tile';

/** One tile for each of `actions` (`[{ icon, label, onPress, onPreload? }]`), at most three to a line. */
export default function ActionTiles({ actions }) {
  const thirdStyle = useIsNarrow() ? styles.fitted : styles.third;
  const tileStyle = actions.length === 4 ? styles.half : thirdStyle;
  return (
    <View style={styles.grid}>
      {actions.map(({ icon, label, onPress, onPreload }) => (
        <Tile
          key={label}
          label={label}
          style={[styles.tile, tileStyle]}
          onPreload={onPreload}
          onPress={() => onPress()}
        >
          <AppIcon name={icon} />
          <AppText isCompact variant="titleSmall" style={styles.label}>
            {label}
          </AppText>
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  third: { flexGrow: 1, flexBasis: '30%' },
  // Equal widths would clip a long word.
  fitted: { flexGrow: 1, minWidth: '30%' },
  half: { flexGrow: 1, flexBasis: '45%' },
  tile: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.md,
  },
  label: { textAlign: 'center' },
});
