import { StyleSheet, View } from 'react-native';
import { FONT_FAMILIES, SPACING } from '../../../theme';
import { useIsExtraNarrow } from '../hooks';
import { EventIcon } from '../icons';
import { AppText, Caption } from '../text';

const MAX_STATS_PER_LINE = 5;

function getCellStyle(statCount, isGrid, isExtraNarrow) {
  if (statCount > MAX_STATS_PER_LINE) return styles.thirdCell;
  if (isGrid) return isExtraNarrow ? styles.halfCell : styles.quarterCell;
  return statCount < 3 ? styles.halfCell : styles.lineCell;
}

/** `stats` is `[{ label, text, note?, event? }]`. An `event` shows its apparatus. More than five wrap. */
export default function StatRow({ stats, isGrid = false, variant = 'scoreLarge', color }) {
  const cellStyle = getCellStyle(stats.length, isGrid, useIsExtraNarrow());
  return (
    <View style={styles.row}>
      {stats.map(({ label, text, note, event }, index) => (
        <View key={index} accessible style={cellStyle}>
          <View style={styles.heading}>
            {event && <EventIcon event={event} color="onSurfaceVariant" size={16} />}
            <Caption isCompact variant="bodySmall" numberOfLines={1} style={styles.label}>
              {label}
            </Caption>
          </View>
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
  lineCell: { flexGrow: 1, minWidth: 50, paddingRight: SPACING.xs },
  halfCell: { minWidth: '50%', paddingRight: SPACING.xs },
  quarterCell: { minWidth: '25%', paddingRight: SPACING.xs },
  thirdCell: { minWidth: '33%', paddingRight: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { maxWidth: 96 },
  // As narrow as a score, so that a note does not shift the columns.
  note: { fontFamily: FONT_FAMILIES.scoreMedium, fontSize: 11 },
});
