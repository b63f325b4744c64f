const ALWAYS_MERGED_FIELDS = ['school', 'team', 'meet', 'date', 'event'];
// A blank in these usually means "none", so they repeat only if the whole column looks merged.
const GROUP_FIELDS = ['level', 'division', 'session'];
const FILLABLE_FIELDS = [...ALWAYS_MERGED_FIELDS, ...GROUP_FIELDS];
const REPORTED_FIELDS = ['school', 'team', ...GROUP_FIELDS];
const DITTO_PATTERN = /^(["“”〃^↑]|''|same( as above)?|ditto|igual|[ií]dem)$/i;

/** Merged cells leave a value at the top of each of several runs, and at least as many blanks. */
function isMergedColumn(texts) {
  const valueCount = texts.filter(Boolean).length;
  return (
    Boolean(texts[0]) &&
    valueCount > 1 &&
    valueCount <= texts.length / 2 &&
    texts.every((text, index) => !text || text !== texts[index - 1])
  );
}

/** The fields whose blank cells repeat the value above. `indexes` is `{ [field]: columnIndex }`. */
export function listMergedFields({ records, isReport }, indexes) {
  const isMerged = (field) =>
    field in indexes && isMergedColumn(records.map(({ fields }) => fields[indexes[field]]));
  return [...ALWAYS_MERGED_FIELDS, ...(isReport ? [] : GROUP_FIELDS.filter(isMerged))];
}

/**
 * Fills the merged cells and ditto marks of `cells` from `cellsAbove`, and stores the other values
 * there for the next row. Returns whether one of REPORTED_FIELDS was filled.
 */
export function fillFromAbove(cells, cellsAbove, { mergedFields, isReport }) {
  function repeatsAbove(field) {
    // Without a column of its own, a field can only have come from a heading.
    if (cells[field] === undefined) return true;
    if (cells[field] === '') return mergedFields.includes(field);
    return !isReport && DITTO_PATTERN.test(cells[field]);
  }
  const hasChanged = (field) => !repeatsAbove(field) && cells[field] !== cellsAbove[field];
  if (hasChanged('meet')) delete cellsAbove.date;
  if (hasChanged('level')) delete cellsAbove.division;

  let isFilled = false;
  for (const field of FILLABLE_FIELDS) {
    if (!repeatsAbove(field)) {
      cellsAbove[field] = cells[field];
    } else if (cellsAbove[field]) {
      cells[field] = cellsAbove[field];
      isFilled ||= REPORTED_FIELDS.includes(field);
    }
  }
  return isFilled;
}
