import { useState } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  createStyleHook,
  FONT_FAMILIES,
  GAP,
  MAX_COMPACT_FONT_SCALE,
  TOUCH_TARGET,
} from '../../theme';
import useCompactFontScale from '../hooks/useCompactFontScale';

const INPUT_WIDTH = 100;

export default function ScoreInput({ hasError, onFocus, onBlur, ...inputProps }) {
  const styles = useStyles();
  const theme = useTheme();
  const width = INPUT_WIDTH * useCompactFontScale();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <TextInput
      inputMode="decimal"
      // Keeps the keyboard open on Android's return key, which moves to the next field.
      submitBehavior="submit"
      blurOnSubmit={false}
      selectTextOnFocus
      autoComplete="off"
      autoCorrect={false}
      aria-invalid={hasError}
      keyboardAppearance={theme.dark ? 'dark' : 'light'}
      cursorColor={theme.colors.primary}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={[styles.input, isFocused && styles.focused, hasError && styles.invalid, { width }]}
      onFocus={handleFocus}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    height: TOUCH_TARGET,
    paddingHorizontal: GAP,
    paddingVertical: 0,
    borderRadius: GAP,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.onSurface,
    fontFamily: FONT_FAMILIES.scoreSemiBold,
    fontSize: 24,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  focused: { borderWidth: 2, borderColor: colors.primary, paddingHorizontal: GAP - 1 },
  invalid: { borderColor: colors.error, color: colors.error },
}));
