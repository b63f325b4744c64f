import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns a hook that gives `getStyles(colors)` for the current theme, built once per theme. */
export function createStyleHook(getStyles) {
  const stylesByThemeId = {};

  function getCachedStyles(theme) {
    stylesByThemeId[theme.id] ??= StyleSheet.create(getStyles(theme.colors));
    return stylesByThemeId[theme.id];
  }

  return function useStyles() {
    return getCachedStyles(useTheme());
  };
}

/** A text style for each colour role. */
export const useColorStyles = createStyleHook(({ elevation, ...colors }) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);
