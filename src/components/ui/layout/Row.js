import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';

/** Lines up its children side by side, vertically centred. */
export default function Row({ wraps = false, style, ...viewProps }) {
  return <View style={[styles.row, wraps && styles.wrapping, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
});
