import { StyleSheet, View } from 'react-native';
import { ListRow, Segments } from '../../components';
import { SPACING } from '../../theme';

/** A question of the preview, answered with segments. `children` go between the two. */
export default function ChoiceRow({ title, description, children, ...segmentProps }) {
  return (
    <>
      <ListRow wraps title={title} description={description} />
      {children}
      <View style={styles.segments}>
        <Segments label={`${title}, ${description}`} {...segmentProps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
