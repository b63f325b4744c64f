import { weakMapMemoize } from 'reselect';
import { groupBy } from '../collections';
import { THOUSANDTHS_PER_POINT } from '../points';
import { isLive, listMeetRows } from '../rows';
import { findEntryRow } from '../scoring';

const PERFECT_TEN = 10 * THOUSANDTHS_PER_POINT;
const ELITE_LEVEL_ID = 'level-elite';

/** Women below Elite are scored out of 10, so a higher value is probably a typing error. */
export const isUnusuallyHigh = (value, gender, levelId) =>
  value > PERFECT_TEN && gender === 'F' && levelId !== ELITE_LEVEL_ID;

// Memoized per meet, so that only a meet that has changed is scanned again.
const groupHighScoresByLevel = weakMapMemoize((meetRows, gymnastsById) =>
  groupBy(
    listMeetRows(meetRows, 'scores').filter(
      (score) =>
        score.value > PERFECT_TEN && isLive(score) && gymnastsById[score.gymnastId].gender === 'F',
    ),
    (score) => findEntryRow(meetRows, score.gymnastId).levelId,
  ),
);

/** True if a woman has a stored score over 10 at `levelId` that does not satisfy `isIgnored`. */
export const hasHighScores = ({ tables, meetIndex }, levelId, isIgnored) =>
  Object.values(meetIndex).some((meetRows) =>
    groupHighScoresByLevel(meetRows, tables.gymnasts)
      .get(levelId)
      ?.some((score) => !isIgnored(score)),
  );
