const PARTICLES = new Set(
  'al bin da das de del della den der di do dos du el la las le los mac san st st. ten ter van von'.split(
    ' ',
  ),
);
const SUFFIX_PATTERN = /,? (jr\.?|sr\.?|ii|iii|iv)$/i;

const EVENT_CODE = '(?:VT|UB|BB|FX|PH|SR|PB|HB|AA)';
const EVENT_CODES_PATTERN = new RegExp(` ${EVENT_CODE}(?:[, /]+${EVENT_CODE}){0,6}$`);
const PARENTHESES_PATTERN = / ?\(([^()]+)\)$/;
const LIST_MARKER_PATTERN = /^(\d+[.)]|[•*-]+) ?/;
const ANNOTATION_PATTERN = /^#?\d+ | ?\([^()]*\)$| [-–—] [^,]*$| ?\*+$/g;

/**
 * Separates what a list adds to a full name: "1. ", which is dropped, and an `annotation` such as
 * "101", "(new)", "- injured" or "*". It keeps whatever is needed for a first and a last name.
 */
export function extractAnnotation(text) {
  const annotatedName = text.replace(LIST_MARKER_PATTERN, '');
  const name = annotatedName.replace(ANNOTATION_PATTERN, '');
  if (name === annotatedName || !/[ ,]/.test(name)) return { name: annotatedName };
  const annotations = annotatedName.match(ANNOTATION_PATTERN).map((match) => match.trim());
  return { name, annotation: annotations.join(' ') };
}

/** Removes the list of events that results pages put after a specialist: "Rhea Oakes (VT, FX)". */
export function removeEventList(name, eventFinder) {
  const match = PARENTHESES_PATTERN.exec(name);
  if (!match) return name.replace(EVENT_CODES_PATTERN, '');
  const isEventList = [/[,/&+]/, /[, ]+/].some((separator) =>
    match[1].split(separator).every(eventFinder.findByAlias),
  );
  return isEventList ? name.slice(0, match.index) : name;
}

/** Reads "Last, First", or else takes the last word and its particles as the last name. */
export function splitFullName(fullName) {
  const suffix = SUFFIX_PATTERN.exec(fullName);
  const name = suffix ? fullName.slice(0, suffix.index) : fullName;
  const appendSuffix = (lastName) => (suffix ? `${lastName} ${suffix[1]}`.trim() : lastName);

  const commaIndex = name.lastIndexOf(',');
  if (commaIndex >= 0) {
    return {
      firstName: name.slice(commaIndex + 1).trim(),
      lastName: appendSuffix(name.slice(0, commaIndex).trim()),
    };
  }
  const words = name.split(' ');
  let splitIndex = Math.max(words.length - 1, 1);
  while (splitIndex > 1 && PARTICLES.has(words[splitIndex - 1].toLowerCase())) splitIndex -= 1;
  return {
    firstName: words.slice(0, splitIndex).join(' '),
    lastName: appendSuffix(words.slice(splitIndex).join(' ')),
  };
}
