import { DateTime } from 'luxon';
import { getOnlyItem, mapValues } from '../collections';
import { getYear } from '../dates';
import { MIN_BIRTH_YEAR } from '../tables';
import { removeNumberFormat } from './scoreCells';

export const DATE_ORDERS = ['monthFirst', 'dayFirst'];

// The first three letters of each month in English and Spanish.
const MONTH_PREFIXES = 'jan|ene feb mar apr|abr may jun jul aug|ago sep|set oct nov dec|dic'
  .split(' ')
  .map((prefixes) => prefixes.split('|'));
const TIME_PATTERN = /[t ]\d{1,2}:\d{2}.*$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
// A spreadsheet stores a date as the number of days since its epoch.
const SERIAL_DATE_PATTERN = /^([2-5]\d{4})(?:[.,]\d+)?$/;
const SERIAL_EPOCH = DateTime.utc(1899, 12, 30);
const YEAR_PATTERN = /^\d{4}$/;
const LAST_TWO_DIGIT_YEAR = 2060;

function expandYear(digits) {
  if (digits.length !== 2) return Number(digits);
  const year = 2000 + Number(digits);
  return year > LAST_TWO_DIGIT_YEAR ? year - 100 : year;
}

function buildIsoDate([yearDigits, month, day]) {
  const year = expandYear(yearDigits);
  if (year < MIN_BIRTH_YEAR || year > 9999) return undefined;
  return DateTime.utc(year, Number(month), Number(day)).toISODate() ?? undefined;
}

/** Returns `[year, month, day]` for each of DATE_ORDERS, or nothing if `text` is no date. */
function splitDate(text) {
  const repeatReading = (parts) => ({ monthFirst: parts, dayFirst: parts });
  const serialMatch = SERIAL_DATE_PATTERN.exec(text);
  if (serialMatch) {
    const date = SERIAL_EPOCH.plus({ days: Number(serialMatch[1]) });
    return repeatReading(date.toISODate().split('-'));
  }
  const numbers = COMPACT_DATE_PATTERN.exec(text)?.slice(1) ?? text.match(/\d{1,4}/g) ?? [];
  const [first, second, third] = numbers;
  // The last match, because the weekday "martes" starts like March.
  const month = (text.match(/[a-z]+/g) ?? [])
    .map((word) => MONTH_PREFIXES.findIndex((prefixes) => prefixes.includes(word.slice(0, 3))) + 1)
    .findLast(Boolean);

  if (month && numbers.length === 2) {
    return repeatReading(first.length === 4 ? [first, month, second] : [second, month, first]);
  }
  if (numbers.length !== 3) return {};
  if (first.length === 4) return repeatReading(numbers);
  return { monthFirst: [third, first, second], dayFirst: [third, second, first] };
}

/** Returns the ISO date that `text` means in each of DATE_ORDERS, or undefined where it is none. */
const parseDateReadings = (text) =>
  mapValues(
    splitDate(text.normalize('NFKC').toLowerCase().replace(TIME_PATTERN, '')),
    buildIsoDate,
  );

/**
 * Maps each of the `texts` of a file to its ISO date. A date such as 9/19/2026 settles the order of
 * the others. If none does, `ambiguous` holds the first that reads two ways and `dateOrder` decides.
 */
export function parseDates(texts, dateOrder) {
  const readings = texts.map((text) => ({ text, ...parseDateReadings(text) }));
  const validReadings = readings.filter(({ monthFirst, dayFirst }) => monthFirst ?? dayFirst);
  const provenOrder = getOnlyItem(
    DATE_ORDERS.filter((order) => validReadings.every((reading) => reading[order])),
  );
  const isAmbiguous = ({ monthFirst, dayFirst }) =>
    !provenOrder && monthFirst && dayFirst && monthFirst !== dayFirst;
  return {
    ambiguous: readings.find(isAmbiguous),
    datesByText: new Map(
      validReadings.map((reading) => [
        reading.text,
        reading[provenOrder ?? dateOrder] ?? reading.monthFirst ?? reading.dayFirst,
      ]),
    ),
  };
}

/** Reads a year or a date of birth. Returns undefined for any other text. */
export function parseBirthYear(text, currentYear) {
  const digits = removeNumberFormat(text);
  const dates = YEAR_PATTERN.test(digits) ? [digits] : Object.values(parseDateReadings(text));
  const year = Number(getYear(dates.find(Boolean) ?? ''));
  return year >= MIN_BIRTH_YEAR && year <= currentYear ? year : undefined;
}
