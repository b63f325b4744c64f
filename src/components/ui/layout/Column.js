import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';

/** Stacks its children with the standard gap. */
export default function Column({ style, ...viewProps }) {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
});
