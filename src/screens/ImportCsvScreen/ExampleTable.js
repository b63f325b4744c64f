import { useWindowDimensions, View } from 'react-native';
import { AppText, Row, useCompactFontScale, useI18n } from '../../components';
import { CONTROL_RADIUS, createStyleHook, SPACING } from '../../theme';

// The share of the window that one column needs at the default text size.
const MIN_COLUMN_WIDTH = 80;

/** A small spreadsheet that shows what the importer takes. */
export default function ExampleTable() {
  const { t } = useI18n();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontScale = useCompactFontScale();
  const maxColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const rows = t('csv.example')
    .split('\n')
    .map((line) => line.split('|').slice(0, maxColumnCount));

  return (
    <View accessible style={styles.table}>
      {rows.map((cells, rowIndex) => (
        <Row key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.header : styles.divided]}>
          {cells.map((cell, columnIndex) => (
            <AppText
              key={columnIndex}
              isCompact
              variant={rowIndex === 0 ? 'titleSmall' : 'bodyMedium'}
              color={rowIndex === 0 ? 'onPrimaryContainer' : 'onSurface'}
              numberOfLines={1}
              style={columnIndex === 0 ? styles.nameCell : styles.cell}
            >
              {cell}
            </AppText>
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  table: {
    overflow: 'hidden',
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  header: { backgroundColor: colors.primaryContainer },
  divided: { borderTopWidth: 1, borderColor: colors.outlineVariant },
  nameCell: { flex: 2 },
  cell: { flex: 1, textAlign: 'right' },
}));
