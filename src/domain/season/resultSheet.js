import { weakMapMemoize } from 'reselect';
import { buildMeetSheet } from '../scoring';

/**
 * A MeetSheet for reading results. It gives unscored gymnasts their roster level instead of that of
 * a nearby meet, so a save in another meet does not invalidate it.
 */
export const getResultSheet = weakMapMemoize((meet, gymnasts, events, meetRows) =>
  buildMeetSheet(meet, gymnasts, events, meetRows),
);
