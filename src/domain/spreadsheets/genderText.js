import { toNameKey } from '../text';

const GENDER_PATTERNS = {
  F: /^(f|w|female|girl|woman|women|wag|femenino|mujer|mujere)s?$/,
  M: /^(m|male|boy|man|men|mag|masculino|hombre)s?$/,
  Mixed: /^(mixed|mix|coed|both|mixto)$/,
};

/** Returns 'F', 'M' or 'Mixed' for text such as "Girls" or "men's", and undefined otherwise. */
export function parseGender(text) {
  const key = toNameKey(text).replace(/['.-]/g, '');
  return Object.keys(GENDER_PATTERNS).find((gender) => GENDER_PATTERNS[gender].test(key));
}
