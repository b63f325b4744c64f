import { normalizeName } from '../text';
import { extractAnnotation } from './nameAnnotations';

/**
 * What a whole column of full names says about their word order.
 *
 * @typedef {object} NameOrder
 * @property {boolean} isLastFirstByHeader As under "Apellidos y nombre".
 * @property {boolean} isLastFirstByCase At least half of its names are like "SMITH Jane".
 * @property {boolean} hasSingleOutlier Just one of many is, which may be a typo: "MIA Frost".
 */

const PARTICLES = new Set(
  'al bin da das de del della den der di do dos du el la las le los mac san st st. ten ter van von'.split(
    ' ',
  ),
);
const SUFFIX = '(jr\\.?|sr\\.?|ii|iii|iv)';
const TRAILING_SUFFIX_PATTERN = new RegExp(`,? ${SUFFIX}$`, 'i');
const SUFFIX_WORD_PATTERN = new RegExp(`^${SUFFIX}$`, 'i');

const LAST_FIRST_HEADER_PATTERN = /(last|surname|apellido).*(first|nombre)/i;
// Only the end of a word counts, because of "McDONALD" and "d'AMATO".
const UPPERCASE_WORD_PATTERN = /\p{Lu}[\p{Lu}ß]$/u;
const INITIALS_PATTERN = /^\p{Lu}J$/u;
// Other pairs of letters may be initials or a last name: "KC Smith", "NG Amy".
const THREE_UPPERCASE_PATTERN = /\p{Lu}{3}/u;

const isParticle = (word) => PARTICLES.has(word.toLowerCase());

const isUppercaseName = (word) => UPPERCASE_WORD_PATTERN.test(word) && !INITIALS_PATTERN.test(word);

const isMixedCaseName = (word) =>
  word !== word.toUpperCase() && !isUppercaseName(word) && !PARTICLES.has(word);

/** The length of the uppercase last name that starts `words`, as in "van der BERG Jr. Theo". */
function countUppercasePrefix(words) {
  let count = 0;
  for (const [index, word] of words.entries()) {
    if (isUppercaseName(word) || (count > 0 && SUFFIX_WORD_PATTERN.test(word))) count = index + 1;
    else if (isMixedCaseName(word) || (count === 0 && !isParticle(word))) break;
  }
  return count;
}

/** True for "SMITH Jane", but not for "KC Smith" or "JANE SMITH". */
function startsWithUppercaseLastName(name) {
  if (!THREE_UPPERCASE_PATTERN.test(name)) return false;
  const words = name.split(' ');
  const prefix = words.slice(0, countUppercasePrefix(words)).join(' ');
  return THREE_UPPERCASE_PATTERN.test(prefix) && words.some(isMixedCaseName);
}

/** Returns the NameOrder of the column with `header` and the distinct cells `texts`. */
export function detectNameOrder(header, texts, eventFinder) {
  const names = texts.filter((text) => /\s/.test(text));
  const lastFirstCount = names
    .filter((text) => THREE_UPPERCASE_PATTERN.test(text))
    .map((text) => extractAnnotation(normalizeName(text), { eventFinder, minWordCount: 2 }).name)
    .filter((name) =>
      startsWithUppercaseLastName(name.replace(TRAILING_SUFFIX_PATTERN, '')),
    ).length;
  const isLastFirstByCase = lastFirstCount > 0 && lastFirstCount >= names.length / 2;
  return {
    isLastFirstByHeader: LAST_FIRST_HEADER_PATTERN.test(header),
    isLastFirstByCase,
    hasSingleOutlier: lastFirstCount === 1 && !isLastFirstByCase,
  };
}

function splitLastFirst(words) {
  const prefixCount = countUppercasePrefix(words);
  const hasBoundary = prefixCount > 0 && prefixCount < words.length;
  const splitIndex = hasBoundary ? prefixCount : 1;
  return {
    firstWords: words.slice(splitIndex),
    lastWords: words.slice(0, splitIndex),
    isNameAmbiguous: !hasBoundary && words.length > 2,
  };
}

/** The last name is the last word or the trailing uppercase words, with their particles. */
function splitFirstLast(words) {
  const hasUppercaseEnd = isUppercaseName(words.at(-1)) && isMixedCaseName(words[0]);
  let splitIndex = Math.max(
    hasUppercaseEnd ? words.findIndex(isUppercaseName) : words.length - 1,
    1,
  );
  while (splitIndex > 1 && isParticle(words[splitIndex - 1])) splitIndex -= 1;
  return { firstWords: words.slice(0, splitIndex), lastWords: words.slice(splitIndex) };
}

function splitWords(name, { isLastFirstByHeader, isLastFirstByCase, hasSingleOutlier }) {
  const commaIndex = name.lastIndexOf(',');
  if (commaIndex >= 0) {
    const listWords = (text) => text.trim().split(' ');
    return {
      firstWords: listWords(name.slice(commaIndex + 1)),
      lastWords: listWords(name.slice(0, commaIndex)),
    };
  }
  const words = name.split(' ');
  if ((isLastFirstByHeader || isLastFirstByCase) && countUppercasePrefix(words) > 0) {
    return splitLastFirst(words);
  }
  if (startsWithUppercaseLastName(name)) {
    return { ...splitLastFirst(words), isNameAmbiguous: hasSingleOutlier };
  }
  // Without a comma or uppercase, nothing shows whether the cell follows such a header.
  return { ...splitFirstLast(words), isNameAmbiguous: isLastFirstByHeader };
}

/** "O'NEIL" becomes "O'Neil", and "McDONALD" becomes "McDonald". A suffix such as "III" stays. */
const toTitleCase = (word) =>
  SUFFIX_WORD_PATTERN.test(word)
    ? word
    : word.replace(/\p{Lu}{2,}/gu, (letters) => letters[0] + letters.slice(1).toLowerCase());

/**
 * Returns `{ firstName, lastName, isNameAmbiguous }` for "First Last", "Last, First" or
 * "LAST First". A last name that is uppercase only to stand out gets its usual case.
 */
export function splitFullName(fullName, nameOrder = {}) {
  const suffix = TRAILING_SUFFIX_PATTERN.exec(fullName);
  const name = suffix ? fullName.slice(0, suffix.index) : fullName;
  const { firstWords, lastWords, isNameAmbiguous } = splitWords(name, nameOrder);
  if (suffix) lastWords.push(suffix[1]);
  const needsTitleCase =
    lastWords.some(isUppercaseName) &&
    (nameOrder.isLastFirstByCase || firstWords.some(isMixedCaseName));
  return {
    firstName: firstWords.join(' '),
    lastName: (needsTitleCase ? lastWords.map(toTitleCase) : lastWords).join(' ').trim(),
    isNameAmbiguous,
  };
}
