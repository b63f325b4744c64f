import { mapValues } from '../collections';
import { getYear } from '../dates';
import { formatRowName } from '../labels';
import { foldText } from '../text';

/** Also drops apostrophes and hyphens, so that "obrien" finds O’Brien. */
const foldForSearch = (text) => foldText(text).replace(/['‘ʼ´`-]/g, '');

const splitQuery = (query) =>
  foldForSearch(query)
    .split(/[\s,]+/)
    .filter(Boolean);

/** Keeps the items whose folded text contains every word of `query`, in any order. */
function filterByFoldedText(items, query, getFoldedText) {
  const words = splitQuery(query);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const foldedText = getFoldedText(item);
    return words.every((word) => foldedText.includes(word));
  });
}

export const filterByQuery = (items, query, getText) =>
  filterByFoldedText(items, query, (item) => foldForSearch(getText(item)));

/** Splits `text` into `{ text, isMatch }` segments that mark the words of `query`. */
export function splitByMatches(text, query) {
  const foldedText = foldForSearch(text);
  const ranges = splitQuery(query)
    .map((word) => ({ start: foldedText.indexOf(word), length: word.length }))
    .filter(({ start }) => start >= 0);

  const segments = [];
  let offset = 0;
  for (const character of text) {
    const isMatch = ranges.some(({ start, length }) => offset >= start && offset < start + length);
    if (segments.at(-1)?.isMatch === isMatch) segments.at(-1).text += character;
    else segments.push({ text: character, isMatch });
    offset += foldForSearch(character).length;
  }
  return segments;
}

/** Folds each name once, so that a query over a large roster only compares strings. */
export const buildSearchIndex = (rowsByTable, tables) =>
  mapValues(rowsByTable, (rows, tableName) =>
    rows.map((row) => {
      const name = formatRowName(tableName, row, tables);
      return {
        id: row.id,
        row,
        name,
        foldedName: foldForSearch(row.date ? `${name} ${getYear(row.date)}` : name),
      };
    }),
  );

export const querySearchIndex = (searchIndex, query) =>
  mapValues(searchIndex, (items) => filterByFoldedText(items, query, (item) => item.foldedName));
