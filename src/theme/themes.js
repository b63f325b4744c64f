import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { buildColorRoles } from './colorRoles';
import { PALETTES, THEME_IDS } from './palettes';
import { NAVIGATION_FONTS, TEXT_VARIANTS } from './typography';

function buildTheme(themeId) {
  const { isDark } = PALETTES[themeId];
  const colors = buildColorRoles(themeId);
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    id: themeId,
    colors,
    fonts: TEXT_VARIANTS,
    navigation: {
      dark: isDark,
      fonts: NAVIGATION_FONTS,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
    },
  };
}

/** Paper themes by id. Each carries the matching React Navigation theme as `navigation`. */
export const THEMES = Object.fromEntries(
  THEME_IDS.map((themeId) => [themeId, buildTheme(themeId)]),
);
