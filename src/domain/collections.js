/** `groups` is a Map from each key to its items. */
export function appendToGroup(groups, key, item) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Returns a Map from each key to its items, in input order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) appendToGroup(groups, getKey(item), item);
  return groups;
}

export function buildMap(items, getKey) {
  const index = new Map();
  for (const item of items) index.set(getKey(item), item);
  return index;
}

export const buildMapById = (rows) => buildMap(rows, (row) => row.id);

export const buildObject = (keys, getValue) =>
  Object.fromEntries(keys.map((key) => [key, getValue(key)]));

export const listUnique = (values) => [...new Set(values)];

export const sumValues = (values) => values.reduce((total, value) => total + value, 0);

/** Removes `value` from `values` if present, and appends it otherwise. */
export const toggleValue = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** Returns undefined unless there is exactly one item. */
export const getOnlyItem = (items) => (items.length === 1 ? items[0] : undefined);

/** Applies `transform(value, key)` to each value of `object`. */
export const mapValues = (object, transform) =>
  buildObject(Object.keys(object), (key) => transform(object[key], key));

/** Like `items.map`, but returns `items` itself if `transform` changes none of them. */
export function mapItems(items, transform) {
  const results = items.map(transform);
  return results.every((result, index) => result === items[index]) ? items : results;
}

/** The most frequent of `values`. The first to occur wins a tie. */
export function findMostCommon(values) {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.reduce(
    (largest, group) => (group.length > largest.length ? group : largest),
    [],
  )[0];
}
