import { pickRandomTheme } from '../../src/domain';
import { buildColorRoles } from '../../src/theme/colorRoles';
import { THEME_IDS } from '../../src/theme/palettes';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_ROLES_BY_BACKGROUND = {
  header: ['onHeader', 'onHeaderMuted', 'accent'],
  background: ['onSurface', 'onSurfaceVariant', 'primary', 'error'],
  surface: [
    'onSurface',
    'onSurfaceVariant',
    'onPrimaryContainer',
    'primary',
    'error',
    'warning',
    'success',
  ],
  primary: ['onPrimary'],
  primaryContainer: ['onPrimaryContainer'],
  error: ['onError'],
  errorContainer: ['onErrorContainer'],
  warningContainer: ['warning', 'onSurface'],
  successContainer: ['success'],
  inverseSurface: ['inverseOnSurface', 'inversePrimary'],
  gold: ['onMedal'],
  silver: ['onMedal'],
  bronze: ['onMedal'],
};

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const [darker, lighter] = hexColors.map(computeLuminance).sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(THEME_IDS)('the %s theme', (themeId) => {
  test('has text that passes WCAG AA', () => {
    const colors = buildColorRoles(themeId);
    const failingPairs = Object.entries(TEXT_ROLES_BY_BACKGROUND).flatMap(
      ([background, textRoles]) =>
        textRoles
          .filter(
            (role) => computeContrastRatio(colors[role], colors[background]) < MIN_CONTRAST_RATIO,
          )
          .map((role) => `${role} on ${background}`),
    );
    expect(failingPairs).toEqual([]);
  });

  test('is followed at random by every theme except itself', () => {
    const pickedIds = [0, 0.2, 0.4, 0.6, 0.999].map((fraction) =>
      pickRandomTheme(themeId, fraction),
    );
    expect(pickedIds).toEqual(THEME_IDS.filter((id) => id !== themeId));
  });
});
