import { weakMapMemoize } from 'reselect';
import { countDaysBetween } from '../dates';
import { isLive } from '../rows';
import { findEntryRow, getEntry } from './entries';
import { getMeetEvents } from './meetEvents';
import { sortByValue } from './ranks';

const attachMeet = weakMapMemoize((entry, meet) => ({ ...entry, id: meet.id, meet }));

/** Returns the scored entries of `gymnast` in the order of `meets`, each with its `meet` and that id. */
export function buildHistory(gymnast, meets, events, meetIndex) {
  return meets
    .filter((meet) => meetIndex[meet.id]?.scores[gymnast.id]?.some(isLive))
    .map((meet) => {
      const meetRows = meetIndex[meet.id];
      return attachMeet(getEntry(gymnast, meetRows, getMeetEvents(meet, events, meetRows)), meet);
    });
}

/** The other `meets` that are nearer in time to a past `meet` than `today` is, nearest first. */
export function listNearbyMeets(meet, meets, today) {
  if (meet.date >= today) return [];
  const getDistance = (date) => Math.abs(countDaysBetween(meet.date, date));
  const maxDistance = getDistance(today);
  const nearbyMeets = meets.filter(
    (other) => other !== meet && getDistance(other.date) < maxDistance,
  );
  return sortByValue(nearbyMeets, (other) => getDistance(other.date), false);
}

/** The level of `gymnast` at the first of `nearbyMeets` that she entered, or else her current one. */
export function findNearestLevelId(gymnast, nearbyMeets, meetIndex) {
  for (const { id } of nearbyMeets) {
    const entryRow = meetIndex[id] && findEntryRow(meetIndex[id], gymnast.id);
    if (entryRow) return entryRow.levelId;
  }
  return gymnast.levelId;
}
