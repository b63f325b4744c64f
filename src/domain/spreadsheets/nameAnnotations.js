const EVENT_CODE = '(?:VT|UB|BB|FX|PH|SR|PB|HB|AA)';
const EVENT_CODES_PATTERN = new RegExp(` ${EVENT_CODE}(?:[, /]+${EVENT_CODE}){0,6}$`);
const PARENTHESES_PATTERN = / ?\(([^()]+)\)$/;
const LIST_MARKER_PATTERN = /^(\d+[.)]|[•*-]+) ?/;
// A trailing 1, 2 or 3 stays, because it may distinguish namesakes: "Emma Smith 2".
const ANNOTATION_PATTERN =
  /^#?\d+ |( ?\([^()]*\)| [-–—] [^,]*| ?[*†?]+| (#\d+|[4-9]|\d{2,})| EXH?| JV)$/g;
const EXHIBITION_PATTERN = /\b(exh?|exhibition|exhibici[oó]n)\.?\)?$/i;

/** Removes the list of events that results pages put after a specialist: "Rhea Oakes (VT, FX)". */
function removeEventList(name, eventFinder) {
  const match = PARENTHESES_PATTERN.exec(name);
  if (!match) return name.replace(EVENT_CODES_PATTERN, '');
  const isEventList = [/[,/&+]/, /[, ]+/].some((separator) =>
    match[1].split(separator).every(eventFinder.findByAlias),
  );
  return isEventList ? name.slice(0, match.index) : name;
}

/**
 * Separates the `name` in `text` from an `annotation` such as "101", "(new)", "- injured" or "*",
 * unless that leaves fewer than `minWordCount` words. It drops "1. " and a list of events.
 */
export function extractAnnotation(text, { eventFinder, minWordCount }) {
  // Validation reports this spreadsheet error.
  if (text === '#NAME?') return { name: text };
  const annotatedName = removeEventList(text, eventFinder).replace(LIST_MARKER_PATTERN, '');
  const name = annotatedName.replace(ANNOTATION_PATTERN, '');
  if (name === annotatedName || name.split(/[ ,]/).length < minWordCount) {
    return { name: annotatedName };
  }
  const annotations = annotatedName.match(ANNOTATION_PATTERN).map((match) => match.trim());
  return { name, annotation: annotations.join(' ') };
}

export const isExhibitionAnnotation = (annotation) => EXHIBITION_PATTERN.test(annotation);
