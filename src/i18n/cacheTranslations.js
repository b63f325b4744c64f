/** A report looks up the same few event and level names for each of its rows. */
export function cacheTranslations(t) {
  const textsByKey = {};
  return (key, params) => (params ? t(key, params) : (textsByKey[key] ??= t(key)));
}
