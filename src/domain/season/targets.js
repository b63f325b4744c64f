import { formatDate, formatMonthAndDay } from '../dates';
import { joinDetails } from '../labels';
import { validateForm } from '../roster';
import {
  ALL_AROUND,
  filterEntries,
  formatScore,
  isDistantMeet,
  parseScore,
  parseTeamTotal,
} from '../scoring';
import { TOP_N_RANGE } from '../tables';
import { buildSeries, summarizeSeries } from './progress';

export const getTargetColumnId = (target) => target.eventId ?? ALL_AROUND;

export const filterTargets = (targets, { levelId, gender }) =>
  targets.filter((target) => target.levelId === levelId && target.gender === gender);

/**
 * Measures one gymnast's `history` against `target`. `reachedPoints` are the first SeriesPoints that
 * meet it, at most `requiredCount`. `shortfall` is what her best lacks, or null without a best.
 */
export function computeTargetProgress(target, history) {
  const points = buildSeries(filterEntries(history, target), getTargetColumnId(target));
  const reachedPoints = points
    .filter((point) => point.isComparable && point.value >= target.value)
    .slice(0, target.requiredCount);
  const { best } = summarizeSeries(points);
  return {
    reachedPoints,
    remainingCount: target.requiredCount - reachedPoints.length,
    isReached: reachedPoints.length === target.requiredCount,
    shortfall: best === null ? null : Math.max(0, target.value - best),
  };
}

export function formatRequiredCount(requiredCount, t) {
  if (requiredCount === 1) return t('targets.once');
  return requiredCount === 2 ? t('targets.twice') : t('targets.times', { requiredCount });
}

/** "Move up · 36.000 twice". `eventName` precedes the score if given. */
export function formatTarget({ name, value, requiredCount }, eventName, t) {
  const words = [
    eventName,
    formatScore(value),
    requiredCount > 1 && formatRequiredCount(requiredCount, t),
  ];
  return joinDetails([name, words.filter(Boolean).join(' ')]);
}

/** "0.225 to go", "Dec 5 · 1 more time to go" or "Dec 5 and Jan 9". */
export function formatTargetProgress(
  { reachedPoints, remainingCount, shortfall },
  today,
  { t, locale },
) {
  if (shortfall === null) return t('targets.noScore');
  if (shortfall > 0) return t('targets.shortfall', { score: formatScore(shortfall) });
  const dates = reachedPoints.map(({ meet }) =>
    isDistantMeet(meet, today)
      ? formatDate(meet.date, locale)
      : formatMonthAndDay(meet.date, locale),
  );
  return joinDetails([
    dates.length > 1
      ? t('targets.dateList', { dates: dates.slice(0, -1).join(', '), lastDate: dates.at(-1) })
      : dates[0],
    remainingCount > 0 && t('targets.remaining', { count: remainingCount }),
  ]);
}

// The target form holds `scoreText` in place of `value`.

function parseTargetScore({ eventId, scoreText }) {
  if (eventId) return parseScore(scoreText);
  // An All Around target has the same limit as the largest team total on one event.
  const { value, errorKey } = parseTeamTotal(scoreText, TOP_N_RANGE.max);
  return { value, errorKey: errorKey && 'targets.totalRange' };
}

export function validateTargetForm(values, tables) {
  const { value, errorKey = 'targets.scoreRequired' } = parseTargetScore(values);
  return {
    ...validateForm('targets', values, tables),
    ...(!value && { scoreText: errorKey }),
    ...(!values.levelId && { levelId: 'errors.levelRequired' }),
  };
}

export function parseTargetForm(values) {
  const { scoreText, ...fields } = values;
  return { ...fields, value: parseTargetScore(values).value };
}
