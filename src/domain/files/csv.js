const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK_PATTERN = /\r\n|\r|\n/g;
// Leading apostrophes are matched too, so that text such as "'=1" survives a round trip.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const escapeFormula = (text) => (FORMULA_PATTERN.test(text) ? `'${text}` : text);

const unescapeFormula = (text) =>
  text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;

function formatField(text) {
  const escaped = escapeFormula(text);
  return /[",;\r\n]/.test(escaped) ? `"${escaped.replaceAll('"', '""')}"` : escaped;
}

/** `rows` is an array of string arrays. The byte-order mark makes Excel read UTF-8. */
export const formatCsv = (rows) =>
  BYTE_ORDER_MARK + rows.map((fields) => `${fields.map(formatField).join(',')}\r\n`).join('');

/** Stops counting at `maxLineCount`, so that a huge text is refused at once. */
export function exceedsLineCount(text, maxLineCount) {
  const lineBreakPattern = new RegExp(LINE_BREAK_PATTERN);
  for (let lineCount = 0; lineCount < maxLineCount; lineCount += 1) {
    if (!lineBreakPattern.test(text)) return false;
  }
  return lineBreakPattern.lastIndex < text.length;
}

/** Captures one field as (quoted content | unquoted content), then its terminator. */
function createFieldPattern(delimiter) {
  const quoted = ' *"([^"]*(?:""[^"]*)*)" *';
  const unquoted = `([^${delimiter}\\r\\n]*)`;
  const terminator = `([${delimiter}]|\\r\\n|\\r|\\n|$)`;
  return new RegExp(`(?:${quoted}|${unquoted})${terminator}`, 'y');
}

const hasUnmatchedQuote = (field) =>
  field.trimStart().startsWith('"') && field.match(/"/g).length % 2 === 1;

/**
 * Returns the non-blank records as `{ line, lastLine, fields, hasUnmatchedQuote }`. The two line
 * numbers are 1-based, and differ if a quoted field contains a line break.
 */
export function parseCsv(text, delimiter) {
  const fieldPattern = createFieldPattern(delimiter);
  const records = [];
  let line = 1;

  while (fieldPattern.lastIndex < text.length) {
    const record = { line, fields: [], hasUnmatchedQuote: false };
    let hasMoreFields = true;
    while (hasMoreFields) {
      const [, quoted, unquoted, terminator] = fieldPattern.exec(text);
      const field = quoted?.replaceAll('""', '"') ?? unquoted;
      record.fields.push(unescapeFormula(field.trim()));
      if (unquoted && hasUnmatchedQuote(unquoted)) record.hasUnmatchedQuote = true;
      line += quoted?.match(LINE_BREAK_PATTERN)?.length ?? 0;
      hasMoreFields = terminator === delimiter;
    }
    if (record.fields.some((field) => field !== '')) records.push({ ...record, lastLine: line });
    line += 1;
  }
  return records;
}
