const SYSTEM_LANGUAGE = 'system';
export const FALLBACK_LANGUAGE = 'en';
const SUPPORTED_LANGUAGES = [FALLBACK_LANGUAGE, 'es'];

/** The values of the `language` setting. The first is the default. */
export const LANGUAGE_OPTIONS = [SYSTEM_LANGUAGE, ...SUPPORTED_LANGUAGES];

const getLanguageCode = (tag) => tag.split('-')[0];

/**
 * Returns the locale for the `language` setting. It keeps the region of a matching entry of
 * `deviceTags` ("en-GB"), so that dates are ordered as the user expects.
 */
export function resolveLocale(language, deviceTags) {
  const candidates = language === SYSTEM_LANGUAGE ? SUPPORTED_LANGUAGES : [language];
  return deviceTags.find((tag) => candidates.includes(getLanguageCode(tag))) ?? candidates[0];
}
