// A score value is an integer number of thousandths, so that sums and ties are exact. Files and
// users have decimal points.

export const THOUSANDTHS_PER_POINT = 1000;
export const MAX_SCORE_VALUE = 20 * THOUSANDTHS_PER_POINT;

/** The limit of a typed sum, such as a team's event total or an All Around target. */
export const MAX_TOTAL_VALUE = 10 * MAX_SCORE_VALUE;

export const toPoints = (value) => value / THOUSANDTHS_PER_POINT;

export const toThousandths = (points) => Math.round(points * THOUSANDTHS_PER_POINT);
