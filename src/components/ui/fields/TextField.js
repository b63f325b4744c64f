import { TextInput } from 'react-native-paper';
import { CONTROL_RADIUS, createStyleHook } from '../../../theme';
import Field, { FIELD_HEIGHT } from './Field';

export default function TextField({
  label,
  error,
  hint,
  inputRef,
  onChange,
  onSubmit,
  ...inputProps
}) {
  const styles = useStyles();
  return (
    <Field label={label} error={error} hint={hint}>
      <TextInput
        ref={inputRef}
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        style={styles.input}
        outlineStyle={styles.outline}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        {...inputProps}
      />
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: { height: FIELD_HEIGHT, backgroundColor: colors.surface },
  outline: { borderRadius: CONTROL_RADIUS },
}));
