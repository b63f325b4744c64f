import { DateTime } from 'luxon';
import { memoizeByText } from './text';

// A meet date is a calendar day ("2027-01-09"). Luxon parses it in the local zone, whereas
// `new Date` parses it as UTC and shifts it by a day in the Americas.

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export const isIsoDate = (value) =>
  typeof value === 'string' && ISO_DATE_PATTERN.test(value) && DateTime.fromISO(value).isValid;

export const toIsoDate = (timestamp) => DateTime.fromMillis(timestamp).toISODate();

export const toJsDate = (isoDate) => DateTime.fromISO(isoDate).toJSDate();

export const getToday = () => DateTime.now().toISODate();

export const getCurrentYear = () => DateTime.now().year;

export const getYear = (isoDate) => isoDate.slice(0, 4);

export const getMonthNumber = (isoDate) => Number(isoDate.slice(5, 7));

export const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1);

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Both dates parse as UTC, so the result is whole in every time zone. Luxon's diff is far slower. */
export const countDaysBetween = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;

/** The result is absolute, so a clock that was set back cannot postpone a deadline. */
export const getMinutesBetween = (startTimestamp, endTimestamp) =>
  Math.abs(
    DateTime.fromMillis(endTimestamp).diff(DateTime.fromMillis(startTimestamp)).as('minutes'),
  );

/**
 * Luxon caches each Intl formatter, and one for the system zone keeps that zone after the phone has
 * moved to another. Formatting the local wall-clock time as UTC needs no such formatter.
 */
const formatLocalTime = (dateTime, format, locale) =>
  dateTime.setZone('utc', { keepLocalTime: true }).toLocaleString(format, { locale });

function createDateFormatter(format) {
  const getFormatter = memoizeByText((locale) =>
    memoizeByText((isoDate) => formatLocalTime(DateTime.fromISO(isoDate), format, locale)),
  );
  return (isoDate, locale) => getFormatter(locale)(isoDate);
}

export const formatDate = createDateFormatter(DateTime.DATE_MED);
export const formatLongDate = createDateFormatter(DateTime.DATE_HUGE);
export const formatMonthAndDay = createDateFormatter({ month: 'short', day: 'numeric' });

export const formatMonth = createDateFormatter({ month: 'short' });
export const formatDay = createDateFormatter({ day: 'numeric' });

export const formatMonthName = (monthNumber, locale) =>
  DateTime.utc(2000, monthNumber).toLocaleString({ month: 'long' }, { locale });

export const formatFileTimestamp = (timestamp) =>
  DateTime.fromMillis(timestamp, { locale: 'en' }).toFormat('yyyy-MM-dd-HHmm');

export const formatTimestamp = (timestamp, locale) =>
  formatLocalTime(DateTime.fromMillis(timestamp), DateTime.DATETIME_MED, locale);
