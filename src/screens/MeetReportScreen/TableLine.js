import { Animated, View } from 'react-native';
import { ALL_AROUND } from '../../domain';
import { createStyleHook } from '../../theme';

/**
 * The columns of one header or body line. The whole table scrolls sideways as one view, so each
 * line cancels that movement (`table.pinnedStyle`) and applies it to its events alone
 * (`table.eventsStyle`). Both run on the native driver.
 */
export default function TableLine({ table, rank, name, caption, renderCell }) {
  const styles = useStyles();
  const { layout, section, pinnedStyle, eventsStyle } = table;

  const renderColumn = (columnId, width, style) => (
    <View key={columnId} style={[styles.cell, { width }, style]}>
      {renderCell(columnId)}
    </View>
  );

  return (
    <Animated.View style={[styles.line, { width: layout.tableWidth }, pinnedStyle]}>
      <View style={[styles.rank, { width: layout.rankWidth }]}>{rank}</View>
      <View style={styles.name}>{name}</View>
      <View style={[styles.events, { width: layout.eventsWidth }]}>
        <Animated.View style={[styles.line, eventsStyle]}>
          {section.events.map((event) => renderColumn(event.id, layout.eventWidth))}
        </Animated.View>
      </View>
      {renderColumn(
        ALL_AROUND,
        layout.totalWidth,
        section.rankColumnId === ALL_AROUND && styles.ranked,
      )}
      {caption && (
        <View style={[styles.caption, { left: layout.rankWidth, right: layout.totalWidth }]}>
          {caption}
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  line: { flexDirection: 'row' },
  rank: { alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1, justifyContent: 'center' },
  events: { flexDirection: 'row', overflow: 'hidden' },
  cell: { justifyContent: 'center' },
  // Runs on under the event scores, because the name column alone would cut off the team.
  caption: { position: 'absolute', bottom: 7, paddingRight: 4 },
  ranked: { backgroundColor: colors.primaryContainer },
}));
