const hasOnlyCount = (params) => Object.keys(params).join() === 'count';

/** A report or a roster looks up the same few names and counts for each of its rows. */
export function cacheTranslations(t) {
  const texts = {};
  return (key, params) => {
    if (!params) return (texts[key] ??= t(key));
    if (hasOnlyCount(params)) return (texts[`${key}/${params.count}`] ??= t(key, params));
    return t(key, params);
  };
}
