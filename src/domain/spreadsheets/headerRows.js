import { normalizeName } from '../text';
import { identifyHeader } from './columnDetection';
import { parsePoints } from './scoreCells';

const SCORE_LABEL_PATTERN = /^(score|final|total|nota)$/i;

/** True if `upperRow` names events and `lowerRow` their columns, such as "SV", "Score" and "Place". */
function isTwoRowHeader([upperRow, lowerRow], eventFinder) {
  if (!upperRow || !lowerRow) return false;
  const hasEvent = ({ fields }) => fields.some((text) => identifyHeader(text, eventFinder)?.event);
  return (
    hasEvent(upperRow) &&
    !hasEvent(lowerRow) &&
    lowerRow.fields.some((text) => SCORE_LABEL_PATTERN.test(text)) &&
    lowerRow.fields.every((text) => parsePoints(text) === undefined)
  );
}

/** An event's merged cell spans the columns up to the next text: "Vault Score", "Vault Place". */
function joinHeaderRows([upperRow, lowerRow], eventFinder) {
  const columnCount = Math.max(upperRow.fields.length, lowerRow.fields.length);
  let scoreHeader = '';
  return Array.from({ length: columnCount }, (_, index) => {
    const upperText = upperRow.fields[index] ?? '';
    const lowerText = lowerRow.fields[index] ?? '';
    if (upperText) {
      const field = identifyHeader(upperText, eventFinder)?.field;
      scoreHeader = ['eventScore', 'allAround'].includes(field) ? upperText : '';
    }
    const isSelfDescribing =
      !SCORE_LABEL_PATTERN.test(lowerText) && identifyHeader(lowerText, eventFinder);
    const prefix = scoreHeader && isSelfDescribing ? '' : scoreHeader || upperText;
    return lowerText ? `${prefix} ${lowerText}` : upperText;
  });
}

/** Removes each repetition of the two `headerRows`, as at the top of a printed page. */
function removeRepeatedHeaders(records, headerRows) {
  const startsHeader = (index) =>
    headerRows.every(({ fields }, offset) =>
      fields.every((text, column) => text === records[index + offset]?.fields[column]),
    );
  return records.filter((_, index) => !startsHeader(index) && !startsHeader(index - 1));
}

/**
 * Splits `allRecords` into the `headers` on `headerLine` and the `records` below them. The header
 * may include the row before or after that line.
 */
export function splitHeader(allRecords, headerLine, eventFinder) {
  const headerIndex = allRecords.findLastIndex(({ line }) => line <= headerLine);
  const getRowPair = (index) => [allRecords[index], allRecords[index + 1]];
  const upperIndex = [headerIndex, headerIndex - 1].find((index) =>
    isTwoRowHeader(getRowPair(index), eventFinder),
  );
  if (upperIndex === undefined) {
    return {
      headers: allRecords[headerIndex].fields.map(normalizeName),
      records: allRecords.slice(headerIndex + 1),
    };
  }
  const headerRows = getRowPair(upperIndex);
  return {
    headers: joinHeaderRows(headerRows, eventFinder).map(normalizeName),
    records: removeRepeatedHeaders(allRecords.slice(upperIndex + 2), headerRows),
  };
}
