const BYTE_ORDER_MARK = '\uFEFF';
const LF = 0x0a;
const CR = 0x0d;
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

/** Stops counting at `maxLineCount`, so that a huge file is refused before it is decoded. */
export function exceedsLineCount(bytes, maxLineCount) {
  let lineCount = 1;
  for (let index = 0; index < bytes.length - 1 && lineCount <= maxLineCount; index += 1) {
    if (bytes[index] === LF || (bytes[index] === CR && bytes[index + 1] !== LF)) lineCount += 1;
  }
  return lineCount > maxLineCount;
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
    record.lastLine = line;
    if (record.fields.some((field) => field !== '')) records.push(record);
    line += 1;
  }
  return records;
}
