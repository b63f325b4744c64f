import { listUnique } from '../collections';
import { getMonthNumber, getYear } from '../dates';

// A season is identified by the year in which it starts. `startMonth` is 1 to 12.

export const getSeasonYear = (isoDate, startMonth) =>
  Number(getYear(isoDate)) - (getMonthNumber(isoDate) < startMonth ? 1 : 0);

/** "2026–27", or "2026" for a season that starts in January. */
export const formatSeason = (seasonYear, startMonth) =>
  startMonth === 1 ? String(seasonYear) : `${seasonYear}–${String(seasonYear + 1).slice(-2)}`;

/** The seasons of `meets`, in input order. */
export const listSeasonYears = (meets, startMonth) =>
  listUnique(meets.map((meet) => getSeasonYear(meet.date, startMonth)));

/** Each of `items` has a `meet`. A null `seasonYear` matches every item. */
export const filterBySeason = (items, seasonYear, startMonth) =>
  items.filter(
    ({ meet }) => seasonYear === null || getSeasonYear(meet.date, startMonth) === seasonYear,
  );
