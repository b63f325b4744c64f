import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { SPACING } from '../../../theme';
import ListRow from './ListRow';

/** The whole row toggles, but only the switch is exposed to a screen reader. */
export default function SwitchRow({ title, value, onChange, ...rowProps }) {
  return (
    <ListRow
      wraps
      role="none"
      accessible={false}
      focusable={false}
      title={title}
      action={
        <Switch
          accessible
          accessibilityLabel={title}
          value={value}
          style={styles.switch}
          onValueChange={onChange}
        />
      }
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  switch: { marginHorizontal: SPACING.md },
});
