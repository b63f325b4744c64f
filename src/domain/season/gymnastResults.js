import { weakMapMemoize } from 'reselect';
import {
  findRoutine,
  getGroup,
  getMedal,
  getOfficialRanks,
  listPendingRoutines,
  listPublishedEntries,
} from '../scoring';
import { getResultSheet } from './resultSheet';

const attachOfficialRanks = weakMapMemoize((entry) => ({
  ...entry,
  ranks: getOfficialRanks(entry),
}));

const isGroupInProgress = (group, sheet, today) =>
  sheet.meet.date >= today &&
  sheet.entries.some(
    (entry) =>
      getGroup(sheet.meet, entry).key === group.key && listPendingRoutines(entry, sheet).length > 0,
  );

/** A computed rank is provisional, and is left out, until the whole group has competed. */
const attachHostedRanks = weakMapMemoize((entry, sheet, today) => {
  const { group, ranks } = listPublishedEntries(sheet).find(({ id }) => id === entry.gymnast.id);
  return isGroupInProgress(group, sheet, today) ? attachOfficialRanks(entry) : { ...entry, ranks };
});

/** Adds the official and hosted `ranks` to each entry of `history`. */
export const buildGymnastResults = (history, gymnasts, events, meetIndex, today) =>
  history.map((entry) => {
    const { meet } = entry;
    if (!meet.isHosted) return attachOfficialRanks(entry);
    return attachHostedRanks(
      entry,
      getResultSheet(meet, gymnasts, events, meetIndex[meet.id]),
      today,
    );
  });

/** Counts the first, second and third ranks in `results`, on events and in the All Around. */
export function countMedals(results) {
  const counts = { gold: 0, silver: 0, bronze: 0 };
  const medals = results.flatMap(({ ranks }) => Object.values(ranks).map(getMedal));
  for (const medal of medals.filter(Boolean)) counts[medal] += 1;
  return counts;
}

/** "Exhibition" or "Scratch", the marks that affect her own result on `eventId`, or else null. */
export function formatOwnMark(entry, eventId, t) {
  const routine = findRoutine(entry, eventId);
  if (routine?.isScratched) return t('marks.scratch');
  return routine?.isExhibition ? t('marks.exhibition') : null;
}
