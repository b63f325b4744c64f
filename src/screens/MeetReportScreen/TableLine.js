import { Animated, StyleSheet, View } from 'react-native';

/**
 * One header or body line: `leading`, the `eventCells` and `trailing`. A table that overflows
 * scrolls sideways as one view, so each line cancels that movement (`table.pinnedStyle`) and
 * applies it to its events alone (`table.eventsStyle`). Both run on the native driver.
 */
export default function TableLine({
  table: { layout, pinnedStyle, eventsStyle },
  leading,
  eventCells,
  trailing,
}) {
  if (!pinnedStyle) {
    return (
      <View style={styles.line}>
        {leading}
        {eventCells}
        {trailing}
      </View>
    );
  }
  return (
    <Animated.View style={[styles.line, { width: layout.tableWidth }, pinnedStyle]}>
      {leading}
      <View style={[styles.viewport, { width: layout.eventsWidth }]}>
        <Animated.View style={[styles.events, eventsStyle]}>{eventCells}</Animated.View>
      </View>
      {trailing}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  events: { flexDirection: 'row' },
  line: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  viewport: { flexDirection: 'row', overflow: 'hidden' },
});
