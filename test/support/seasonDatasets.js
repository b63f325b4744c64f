import { DateTime } from 'luxon';
import { addRows, buildDataset } from './buildDataset';

/** A result for buildWeeklyDataset with four equal scores. */
export const splitAllAround = (total, levelId) => ({ points: Array(4).fill(total / 4), levelId });

/**
 * Maya Alvarez at "Meet 1", "Meet 2" and so on, weekly from 6 June 2026. Each of `results` is
 * `{ points, levelId?, date?, officialRank?, routines? }`.
 */
export const buildWeeklyDataset = (results) =>
  buildDataset({
    meets: results.map(({ points, levelId = 'level-7', date, officialRank, routines }, index) => ({
      name: `Meet ${index + 1}`,
      date: date ?? DateTime.fromISO('2026-06-06').plus({ weeks: index }).toISODate(),
      scores: { 'Maya Alvarez': points },
      entries: { 'Maya Alvarez': { levelId, officialRank } },
      routines: { 'Maya Alvarez': routines },
    })),
  });

/** Adds the Level 7 women's target "Move up · 36.000". */
export const addMoveUpTarget = (dataset) =>
  addRows(dataset, 'targets', [
    { name: 'Move up', levelId: 'level-7', gender: 'F', value: 36000, requiredCount: 1 },
  ]);

const createDualMeet = (name, date, [mayaTotal, tessaTotal, noraTotal]) => ({
  name,
  date,
  topN: 1,
  scores: {
    'Maya Alvarez': splitAllAround(mayaTotal).points,
    'Tessa Chen': splitAllAround(tessaTotal).points,
    'Nora Brandt': splitAllAround(noraTotal).points,
  },
});

/** Northgate against Westfield, once in 2025–26 and twice in 2026–27. Nora also has a meet alone. */
export const TEAM_SEASON_DATASET = addMoveUpTarget(
  buildDataset({
    gymnasts: { 'Nora Brandt': { school: 'Westfield' } },
    meets: [
      createDualMeet('Spring Dual', '2026-03-07', [30, 31, 32]),
      createDualMeet('Autumn Dual', '2026-10-03', [32, 35, 35.5]),
      createDualMeet('Winter Dual', '2026-12-05', [37, 35, 36]),
      { name: 'Away Meet', date: '2026-12-12', scores: { 'Nora Brandt': [9] } },
    ],
  }),
);
