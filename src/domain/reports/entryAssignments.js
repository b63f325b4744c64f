import { groupBy, listUnique } from '../collections';
import { getGroup } from '../scoring';
import { compareText, normalizeName, toNameKey } from '../text';
import { listEntryGroups } from './reportModel';

// What the host of a meet gives its entries before it starts: divisions and numbers.

const DEFAULT_FIRST_NUMBER = 101;
const NUMBER_PATTERN = /^\d{1,6}$/;

/** Each level and division of `entries`, scored or not. */
export const groupEntriesByDivision = (entries, tables) =>
  listEntryGroups(
    entries.map((entry) => ({ ...entry, group: getGroup({ ranksLevelsTogether: false }, entry) })),
    tables,
  );

export const listDivisions = (entries) =>
  listUnique(entries.map((entry) => entry.division).filter(Boolean)).sort(compareText);

/** The one of `divisions` that `text` names, ignoring case, or else `text` as a new name. */
export const resolveDivision = (text, divisions) =>
  divisions.find((division) => toNameKey(division) === toNameKey(text)) ?? normalizeName(text);

/**
 * Returns `{ name, entries }` for each span of `yearCount` birth years, youngest first. Entries
 * without a birth year are in none.
 */
export function splitByBirthYear(entries, yearCount, t) {
  const getBirthYear = (entry) => entry.gymnast.birthYear;
  const datedEntries = entries
    .filter(getBirthYear)
    .sort((left, right) => getBirthYear(right) - getBirthYear(left));
  const getSpanIndex = (entry) =>
    Math.floor((getBirthYear(datedEntries[0]) - getBirthYear(entry)) / yearCount);

  return [...groupBy(datedEntries, getSpanIndex).values()].map((spanEntries) => {
    const years = listUnique([spanEntries.at(-1), spanEntries[0]].map(getBirthYear));
    return { name: t('entries.born', { years: years.join('–') }), entries: spanEntries };
  });
}

/** Returns null unless `text` is a whole number of at most six digits. */
export const parseEntryNumber = (text) => (NUMBER_PATTERN.test(text.trim()) ? Number(text) : null);

/** "007" and "7" are the same number. */
const toNumberKey = (text) => parseEntryNumber(text) ?? toNameKey(text);

export const findEntryWithNumber = (entries, text) =>
  entries.find(({ number }) => number && toNumberKey(number) === toNumberKey(text));

/** One more than the highest number in use. */
export function suggestFirstNumber(entries) {
  const highestNumber = entries.reduce(
    (max, { number = '' }) => Math.max(max, parseEntryNumber(number) ?? 0),
    0,
  );
  return highestNumber > 0 ? highestNumber + 1 : DEFAULT_FIRST_NUMBER;
}

/**
 * Returns `{ [gymnastId]: { number } }`, counting up from `firstNumber` in the order of `entries`.
 * With `keepsExisting`, it numbers only the entries without one and skips the numbers in use.
 */
export function assignNumbers(entries, firstNumber, keepsExisting) {
  const keptEntries = new Set(keepsExisting ? entries.filter((entry) => entry.number) : []);
  const usedNumbers = new Set([...keptEntries].map((entry) => toNumberKey(entry.number)));
  const fieldsByGymnastId = {};
  let nextNumber = firstNumber;
  for (const entry of entries) {
    if (keptEntries.has(entry)) continue;
    while (usedNumbers.has(nextNumber)) nextNumber += 1;
    fieldsByGymnastId[entry.id] = { number: String(nextNumber) };
    nextNumber += 1;
  }
  return fieldsByGymnastId;
}
