import { PALETTES } from './palettes';
import { DARK_STATUS_COLORS, LIGHT_STATUS_COLORS } from './statusColors';

/** Maps a palette onto every colour role of Paper, so that none keeps its default. */
export function buildColorRoles(themeId) {
  const { isDark, colors } = PALETTES[themeId];
  const { surface } = colors;
  return {
    ...colors,
    ...(isDark ? DARK_STATUS_COLORS : LIGHT_STATUS_COLORS),
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.onPrimaryContainer,
    tertiary: colors.primary,
    onTertiary: colors.onPrimary,
    tertiaryContainer: colors.primaryContainer,
    onTertiaryContainer: colors.onPrimaryContainer,
    onBackground: colors.onSurface,
    surfaceVariant: colors.primaryContainer,
    surfaceDisabled: colors.outlineVariant,
    onSurfaceDisabled: colors.outline,
    inverseSurface: colors.onSurface,
    inverseOnSurface: surface,
    inversePrimary: colors.primaryContainer,
    shadow: '#000000',
    scrim: '#000000',
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}
