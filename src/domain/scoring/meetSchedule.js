import { DateTime } from 'luxon';

const RECENT_MEET_COUNT = 5;
const DAYS_PER_WEEK = 7;

/** What Home lists of `meets`, which are sorted newest first. `recentMeets` include today's. */
export const buildMeetSchedule = (meets, today) => ({
  todayMeets: meets.filter((meet) => meet.date === today),
  nextMeet: meets.filter((meet) => meet.date > today).at(-1),
  recentMeets: meets.filter((meet) => meet.date <= today).slice(0, RECENT_MEET_COUNT),
});

/** "Tomorrow", "In 5 days" or "In 2 weeks", for a `meet` after `today`. */
export function formatTimeUntilMeet(meet, today, t) {
  const { days } = DateTime.fromISO(meet.date).diff(DateTime.fromISO(today), 'days');
  const dayCount = Math.round(days);
  if (dayCount === 1) return t('meets.tomorrow');
  return dayCount < 2 * DAYS_PER_WEEK
    ? t('meets.inDays', { dayCount })
    : t('meets.inWeeks', { weekCount: Math.floor(dayCount / DAYS_PER_WEEK) });
}
