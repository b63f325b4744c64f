import { use, useLayoutEffect, useRef, useState } from 'react';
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
import { IsPreloadedContext, useCompactFontScale, useFocusedKey } from '../ui';

// `content` is what the longest valid text needs at the default font scale.
const WIDTHS = { regular: { min: 96, content: 83 }, small: { min: 52, content: 42 } };
const MAX_TEXT_LENGTH = 16;

export function useScoreInputWidth({ isSmall = false } = {}) {
  const fontScale = useCompactFontScale();
  const { min, content } = WIDTHS[isSmall ? 'small' : 'regular'];
  return Math.max(min, content * fontScale);
}

/**
 * A numeric input that `focusRegistry` knows as `focusKey`. `isSmall` suits a rank. Focusing it selects
 * `value`, so that the next key replaces it, unless `isUnfinished`.
 */
export default function ScoreInput({
  focusRegistry,
  focusKey,
  value,
  isSmall = false,
  isUnfinished = false,
  hasError = false,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const theme = useTheme();
  const width = useScoreInputWidth({ isSmall });
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  // On Android, focus() opens no keyboard before the view is attached, which autoFocus waits for.
  const [wasPendingOnMount] = useState(() => focusRegistry.isPending(focusKey));
  const autoFocus = wasPendingOnMount && !use(IsPreloadedContext);
  // The footer acts on this field even while the keyboard is closed.
  const isCurrent = useFocusedKey(focusRegistry, (key) => key === focusKey);

  const selectsOnFocus = value !== '' && !isUnfinished;

  useLayoutEffect(() => {
    focusRegistry.registerInput(focusKey, inputRef.current);
    return () => focusRegistry.registerInput(focusKey, null);
  }, [focusRegistry, focusKey, autoFocus]);

  function handleFocus() {
    // iOS applies selectTextOnFocus to the focus() command only, and not to a tap.
    if (Platform.OS === 'ios' && selectsOnFocus) inputRef.current.setSelection(0, value.length);
    setIsFocused(true);
    focusRegistry.setFocusedKey(focusKey);
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View>
      <TextInput
        // A preloaded screen must not take the focus, so this remounts when that screen opens.
        key={autoFocus}
        ref={inputRef}
        value={value}
        inputMode="decimal"
        maxLength={MAX_TEXT_LENGTH}
        autoFocus={autoFocus}
        // Keeps the keyboard open on Android's return key, which moves to the next field.
        submitBehavior="submit"
        // The selection is applied a moment after the focus, and could swallow a quick first digit.
        selectTextOnFocus={!isFocused && selectsOnFocus}
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        placeholderTextColor={theme.colors.onSurfaceVariant}
        cursorColor={theme.colors.primary}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[
          styles.input,
          isSmall && styles.small,
          isCurrent && styles.current,
          hasError && styles.invalid,
          { width },
        ]}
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
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    paddingVertical: 0,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    fontFamily: FONT_FAMILIES.scoreSemiBold,
    fontSize: 24,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  small: { paddingLeft: 0, paddingRight: 0, fontSize: 18, textAlign: 'center' },
  // An outline, because a thicker border would trigger a layout, and Android then reselects the
  // text.
  current: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error, color: colors.error },
}));
