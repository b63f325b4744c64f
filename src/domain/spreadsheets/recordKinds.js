import { getOnlyItem } from '../collections';
import { standardizeLevelName } from '../roster';
import { normalizeName } from '../text';
import { NAME_FIELDS } from './columnRoles';

export const EXPORTED_GYMNAST_FIELDS = ['firstName', 'lastName', 'gender', 'level'];

const SUMMARY_PATTERN =
  /^((team|grand) )?((sub)?total(s|es)?|average|promedio)\b|^team (score|result)|\btotals?:?$/i;

// A name made only of these words labels a statistic or a group: "Season High", "Junior Varsity".
const LABEL_WORDS =
  'team|event|season|personal|top|start|high|highest|low|lowest|best|avg|average|scores?|value|' +
  'junior|varsity|jv|girls|boys|mejor|nota|media|equipo|\\d+';
const LABEL_PATTERN = new RegExp(`^(?!\\d)((${LABEL_WORDS})[.:]?( |$))+$`, 'i');

// Narrower than LABEL_PATTERN, because a meet may be named "Varsity 1".
const STATISTIC_PATTERN =
  /^((season|personal|career) )?(bests?|highs?|highest|low|lowest|max|min|avg|mean|pb|pr|mejor|media|m[aá]xim[ao])( (scores?|nota|marca))?[.:]?$/i;

// Captures the level in "Xcel Gold", "LEVEL 3 GIRLS" or "Level 4 - Saturday".
const HEADING_PATTERN = /^(\p{L}+(?: ?\w+)??)(?: (?:girls|boys|women|men))?(?::.*| [-–—·(].*)?$/iu;
const STANDARD_LEVEL_PATTERN = /^(Level \d+|Xcel \w+|Elite)$/;

/** The level that `record` names, if it is a heading with no other value. */
export function parseLevelHeading({ fields }) {
  const match = HEADING_PATTERN.exec(normalizeName(getOnlyItem(fields.filter(Boolean)) ?? ''));
  return match && STANDARD_LEVEL_PATTERN.test(standardizeLevelName(match[1]))
    ? match[1]
    : undefined;
}

/** The name of a row, in the word order of the file. */
export const joinName = ({ fullName, firstName = '', lastName = '' }) =>
  fullName ?? `${firstName} ${lastName}`.trim();

export const isSummary = ({ fields }) => fields.some((field) => SUMMARY_PATTERN.test(field));

/** False for a heading, a note or a total, even if its text is in a name column. */
export function hasGymnast(cells, { fields }, layout) {
  if (layout.isRosterExport) return EXPORTED_GYMNAST_FIELDS.some((field) => cells[field]);
  if (!layout.hasNames) {
    const isStatistic = isSummary({ fields }) || STATISTIC_PATTERN.test(cells.meet ?? '');
    return Boolean(cells.date) || !isStatistic;
  }
  const name = joinName(cells);
  if (name === '' || SUMMARY_PATTERN.test(name) || LABEL_PATTERN.test(name)) return false;
  // "Total, 12" has its count in the name column.
  if (/^\d/.test(name) && isSummary({ fields })) return false;
  if (fields.filter(Boolean).length > 1) return true;
  const lacksRequiredCell = ['level', 'gender'].some(
    (field) => field in cells && !layout.mergedFields.includes(field),
  );
  return !(lacksRequiredCell || /\d/.test(name) || parseLevelHeading({ fields }));
}

/** Returns `classifyHeader(record)`, which is 'same' or 'other' for a further header row. */
export function createHeaderClassifier({ columns, indexes }) {
  const headers = columns.map(({ header }) => header.toLowerCase());
  const nameIndex = indexes[NAME_FIELDS.find((field) => field in indexes)] ?? 0;
  return function classifyHeader({ fields }) {
    if (!fields.some((field) => field.toLowerCase() === headers[nameIndex])) return undefined;
    const texts = fields.map((field) => normalizeName(field).toLowerCase());
    if (texts.every((text, index) => text === '' || text === headers[index])) return 'same';
    const sharedCount = texts.filter((text) => headers.includes(text)).length;
    return sharedCount > 1 || texts[nameIndex] === headers[nameIndex] ? 'other' : undefined;
  };
}
