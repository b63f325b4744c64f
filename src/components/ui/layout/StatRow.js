import { StyleSheet, View } from 'react-native';
import { FONT_FAMILIES, SPACING } from '../../../theme';
import { AppText, Caption } from '../text';

const MAX_STATS_PER_LINE = 5;

/** `stats` is `[{ label, text, note? }]`. More than five wrap into a grid. */
export default function StatRow({ stats, isGrid = false, variant = 'scoreLarge', color }) {
  const cellStyle = isGrid || stats.length > MAX_STATS_PER_LINE ? styles.gridCell : styles.lineCell;
  return (
    <View style={styles.row}>
      {stats.map(({ label, text, note }, index) => (
        <View key={index} accessible style={cellStyle}>
          <Caption isCompact variant="bodySmall" numberOfLines={1} style={styles.label}>
            {label}
          </Caption>
          <AppText isCompact variant={variant} color={color}>
            {text}
          </AppText>
          {note && (
            <AppText isCompact variant="bodySmall" color="onSurfaceVariant" style={styles.note}>
              {note}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginRight: -SPACING.xs },
  lineCell: { flexGrow: 1, minWidth: 50, maxWidth: '34%', paddingRight: SPACING.xs },
  gridCell: { minWidth: '25%', paddingRight: SPACING.xs },
  label: { maxWidth: 96 },
  // As narrow as a score, so that a note does not shift the columns.
  note: { fontFamily: FONT_FAMILIES.scoreMedium, fontSize: 11 },
});
