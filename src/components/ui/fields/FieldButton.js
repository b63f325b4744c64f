import { CONTROL_RADIUS, createStyleHook, SPACING } from '../../../theme';
import { Touchable } from '../controls';
import { AppIcon } from '../icons';
import { Row } from '../layout';
import { NameText } from '../text';
import { FIELD_HEIGHT } from './Field';

/** Looks like a text field, and opens a picker. */
export default function FieldButton({ label, text, placeholder, icon, hasError, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={`${label}, ${text ?? placeholder}`}
      style={styles.button}
      onPress={onPress}
    >
      <Row style={[styles.outline, hasError && styles.invalid]}>
        <NameText
          variant="bodyLarge"
          color={text ? 'onSurface' : 'onSurfaceVariant'}

          style={styles.text}
        >
          {text ?? placeholder}
        </NameText>
        <AppIcon name={icon} color="onSurfaceVariant" />
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { borderRadius: CONTROL_RADIUS, backgroundColor: colors.surface },
  outline: {
    minHeight: FIELD_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  invalid: { borderWidth: 2, borderColor: colors.error },
  text: { flex: 1, marginVertical: SPACING.sm },
}));
