/** A report or a roster looks up the same few names, counts and captions for each of its rows. */
export function cacheTranslations(t) {
  const texts = {};
  return (key, params) => {
    const cacheKey = params ? key + JSON.stringify(params) : key;
    return (texts[cacheKey] ??= t(key, params));
  };
}
