/** The stored form of a name: NFC, trimmed, with single spaces and no control characters. */
export const normalizeName = (text) =>
  text
    .replaceAll('\u200B', '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');

/** Names and dates recur in every list, and normalizing or formatting one is a native call on Hermes. */
export function memoizeByText(transform) {
  const cache = new Map();
  return (text) => cache.get(text) ?? cache.set(text, transform(text)).get(text);
}

/** The form in which names are compared. iOS keyboards type ’ where others type '. */
export const toNameKey = memoizeByText((text) =>
  normalizeName(text).normalize('NFKC').toLowerCase().replace(/[‘’]/g, "'"),
);

// Letters that Unicode decomposition leaves intact, and the apostrophe that iOS keyboards insert.
const CHARACTER_FOLDS = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');

/** Removes case and accents. */
export const foldText = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => CHARACTER_FOLDS[character]);

const SORTED_DIGIT_COUNT = 12;

// Padding sorts "Level 2" before "Level 10".
const toSortKey = memoizeByText((text) =>
  foldText(text).replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGIT_COUNT, '0')),
);

/** Orders numbers by value, and strings by code unit. */
export const compareValues = (left, right) => Number(left > right) - Number(left < right);

/** Alphabetical order. It avoids Intl.Collator, which makes a JNI call per comparison on Android. */
export const compareText = (left, right) => compareValues(toSortKey(left), toSortKey(right));

/** A stable sort in the order of compareText, which calls `getText` once per item. */
export const sortByText = (items, getText) =>
  items
    .map((item) => ({ item, key: toSortKey(getText(item)) }))
    .sort((left, right) => compareValues(left.key, right.key))
    .map(({ item }) => item);

const MAX_UNBROKEN_LENGTH = 20;

/** Keeps a short `name` on one line. A longer one keeps its spaces, because it may not fit one. */
export const preventLineBreaks = (name) =>
  name.length <= MAX_UNBROKEN_LENGTH ? name.replaceAll(' ', '\u00A0') : name;
