import { countDaysBetween } from '../dates';

const RECENT_MEET_COUNT = 5;
const DAYS_PER_WEEK = 7;
const MAX_DAYS_WITHOUT_YEAR = 300;

/** What Home lists of `meets`, which are sorted newest first. `recentMeets` include today's. */
export const buildMeetSchedule = (meets, today) => ({
  todayMeets: meets.filter((meet) => meet.date === today),
  nextMeet: meets.filter((meet) => meet.date > today).at(-1),
  recentMeets: meets.filter((meet) => meet.date <= today).slice(0, RECENT_MEET_COUNT),
});

/** True if the day and month of `meet` do not tell its year. */
export const isDistantMeet = (meet, today) =>
  Math.abs(countDaysBetween(today, meet.date)) > MAX_DAYS_WITHOUT_YEAR;

/** "Tomorrow", "In 5 days" or "In 2 weeks", for a `meet` after `today`. */
export function formatTimeUntilMeet(meet, today, t) {
  const dayCount = countDaysBetween(today, meet.date);
  if (dayCount === 1) return t('meets.tomorrow');
  return dayCount < 2 * DAYS_PER_WEEK
    ? t('meets.inDays', { dayCount })
    : t('meets.inWeeks', { weekCount: Math.floor(dayCount / DAYS_PER_WEEK) });
}
