import { toPoints } from '../../domain';

/*
 * Version 1 stored each document without an envelope, and the scores of a meet as
 *
 *   scores/<meetId>   [[gymnastId, teamId, levelId, [[id, eventId, value, updatedAt, deleted]]]]
 */

export const VERSION_1_SCORES_PREFIX = 'scores/';

/** Returns the scores as a version 1 backup file has them. */
export const decodeVersion1Scores = (meetId, groups) =>
  groups.flatMap(([gymnastId, teamId, levelId, rows]) =>
    rows.map(([id, eventId, value, updatedAt, deleted]) => ({
      id,
      meetId,
      gymnastId,
      eventId,
      teamId,
      levelId,
      value: toPoints(value),
      updatedAt,
      deleted: deleted === 1,
    })),
  );
