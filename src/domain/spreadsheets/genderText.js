import { toNameKey } from '../text';

const GENDER_PATTERNS = {
  F: /^(f|w|g|female|girl|woman|women|wag|femenin[oa]|mujer|mujere|niña|chica|gaf)s?$/,
  M: /^(m|b|h|male|boy|man|men|mag|masculin[oa]|hombre|niño|chico|gam)s?$/,
  Mixed: /^(mixed|mix|coed|both|mixto)$/,
};

/** Returns 'F', 'M' or 'Mixed' for text such as "Girls" or "men's", and undefined otherwise. */
export function parseGender(text) {
  const key = toNameKey(text).replace(/['.-]/g, '');
  return Object.keys(GENDER_PATTERNS).find((gender) => GENDER_PATTERNS[gender].test(key));
}

/** Maps each of the `texts` of a file to its gender. Beside "H" (hombre), "M" means mujer. */
export function parseGenders(texts) {
  const keys = texts.map(toNameKey);
  const isSpanish = keys.includes('h') && !keys.includes('f');
  return new Map(
    texts.map((text, index) => [text, isSpanish && keys[index] === 'm' ? 'F' : parseGender(text)]),
  );
}
