import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, Pressable, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  CONTROL_RADIUS,
  createStyleHook,
  FONT_FAMILIES,
  MAX_COMPACT_FONT_SCALE,
  SPACING,
  TOUCH_TARGET,
} from '../../theme';
import { useCompactFontScale } from '../ui';

const INPUT_WIDTH = 100;

export default function ScoreInput({ ref, hasError, onFocus, onBlur, ...inputProps }) {
  const styles = useStyles();
  const theme = useTheme();
  const width = INPUT_WIDTH * useCompactFontScale();
  const [isFocused, setIsFocused] = useState(false);

  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);

  function handleFocus() {
    setIsFocused(true);
    onFocus();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <View>
      <TextInput
        ref={inputRef}
        inputMode="decimal"
        // Keeps the keyboard open on Android's return key, which moves to the next field.
        submitBehavior="submit"
        // The selection is applied a moment after the focus, and could swallow a quick first digit.
        selectTextOnFocus={!isFocused && inputProps.value !== ''}
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        cursorColor={theme.colors.primary}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.input, isFocused && styles.focused, hasError && styles.invalid, { width }]}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...inputProps}
      />
      {/* On Android, a right-aligned input consumes drags and blocks the list from scrolling. */}
      {Platform.OS === 'android' && !isFocused && (
        <Pressable
          accessible={false}
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={() => inputRef.current.focus()}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    height: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.onSurface,
    fontFamily: FONT_FAMILIES.scoreSemiBold,
    fontSize: 24,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  // An outline, because a thicker border would trigger a layout, and Android then reselects the
  // text.
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error, color: colors.error },
}));
