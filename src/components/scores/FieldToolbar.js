import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { IconAction } from '../ui';

/** The icons at the start of a footer. `actions` are props of IconAction, or false to omit one. */
export default function FieldToolbar({ actions }) {
  return (
    <View style={styles.toolbar}>
      {actions.filter(Boolean).map((action) => (
        <IconAction key={action.icon} color="primary" {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginLeft: -SPACING.md, marginRight: -SPACING.sm },
});
