import { LANGUAGE_OPTIONS } from '../i18n/languages';
import { THEME_IDS } from '../theme/palettes';
import { getMinutesBetween, MONTH_NUMBERS } from './dates';

export const RANDOM_INTERVAL_RANGE = { min: 15, max: 1440 };

/** The settings that a backup file carries. All others belong to one device. */
export const DEFAULT_PREFERENCES = {
  themeId: THEME_IDS[0],
  randomTheme: false,
  randomIntervalMin: 60,
  language: LANGUAGE_OPTIONS[0],
  seasonStartMonth: 8,
};

export const isValidRandomInterval = (minutes) =>
  Number.isInteger(minutes) &&
  minutes >= RANDOM_INTERVAL_RANGE.min &&
  minutes <= RANDOM_INTERVAL_RANGE.max;

const PREFERENCE_VALIDATORS = {
  themeId: (value) => THEME_IDS.includes(value),
  randomTheme: (value) => typeof value === 'boolean',
  randomIntervalMin: isValidRandomInterval,
  language: (value) => LANGUAGE_OPTIONS.includes(value),
  seasonStartMonth: (value) => MONTH_NUMBERS.includes(value),
};

/** Returns the valid preferences of `settings` and drops every other field. */
export function pickPreferences(settings) {
  return Object.fromEntries(
    Object.entries(PREFERENCE_VALIDATORS)
      .filter(([field, isValid]) => isValid(settings[field]))
      .map(([field]) => [field, settings[field]]),
  );
}

export const isRandomThemeDue = (settings, now) =>
  settings.randomTheme &&
  getMinutesBetween(settings.themeChangedAt, now) >= settings.randomIntervalMin;

/** `randomFraction` is in [0, 1). The result never equals `currentThemeId`. */
export function pickRandomTheme(currentThemeId, randomFraction) {
  const candidates = THEME_IDS.filter((themeId) => themeId !== currentThemeId);
  return candidates[Math.floor(randomFraction * candidates.length)];
}
