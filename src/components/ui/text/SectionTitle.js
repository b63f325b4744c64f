import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';
import Caption from './Caption';

export default function SectionTitle({ children }) {
  return (
    <Caption role="heading" variant="titleSmall" style={styles.title}>
      {children}
    </Caption>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
