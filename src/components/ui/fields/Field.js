import { StyleSheet, View } from 'react-native';
import { HelperText } from 'react-native-paper';
import { SPACING } from '../../../theme';
import { useAnnouncement } from '../hooks';
import { Caption } from '../text';

export const FIELD_HEIGHT = 52;

/** A form control with its label above, and its error or hint below. */
export default function Field({ label, error, hint, children }) {
  useAnnouncement(error);
  return (
    <View>
      <Caption aria-hidden variant="titleSmall" style={styles.label}>
        {label}
      </Caption>
      {children}
      {Boolean(error) && (
        <HelperText type="error" role="alert" style={styles.helper}>
          {error}
        </HelperText>
      )}
      {!error && Boolean(hint) && (
        <HelperText type="info" style={styles.helper}>
          {hint}
        </HelperText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  helper: { paddingHorizontal: SPACING.xs, paddingBottom: 0, fontSize: 14 },
});
