import { getOnlyItem, groupBy, listUnique } from '../collections';
import { formatGymnastName, formatTeamName } from '../labels';
import { findEntryWithNumber, formatEntryNumber } from '../reports';
import { getRoutineLevelId, hasScore, isInLineup, matchesRoutineFilters } from '../scoring';
import { listRoutineItems, sortLineup } from '../scoring/lineups';
import { compareValues, sortByText } from '../text';

/**
 * One card of Score by event: a team's routines, or in a hosted meet everyone's by number.
 *
 * @typedef {object} EventSection
 * @property {string} id The same on every event.
 * @property {string} [teamId] Absent in the section that is ordered by number.
 * @property {'F' | 'M'} [gender] Women and men are never summed together, so a Mixed team is split.
 * @property {string} [levelId] Set if all its routines share a level.
 * @property {boolean} hasLineup
 * @property {RoutineItem[]} items
 */

/** Her name, after her number in a hosted meet. */
export const formatScoringName = (entry, meet) =>
  [meet.isHosted && formatEntryNumber(entry), formatGymnastName(entry.gymnast)]
    .filter(Boolean)
    .join(' ');

function buildTeamSection(id, teamItems, sheet, filters) {
  const getLevelId = ({ entry, routine }) => getRoutineLevelId(routine, entry, sheet);
  const lineup = sortLineup(teamItems);
  const hasLineup = lineup.length > 0;
  const scoredReserves = teamItems.filter(
    ({ routine }) => !isInLineup(routine) && hasScore(routine),
  );
  const items = (hasLineup ? [...lineup, ...scoredReserves] : teamItems).filter(
    ({ entry, routine }) => matchesRoutineFilters(routine, entry, sheet, filters),
  );
  return {
    id,
    teamId: teamItems[0].routine.teamId,
    gender: teamItems[0].entry.gymnast.gender,
    levelId: getOnlyItem(listUnique(items.map(getLevelId))),
    hasLineup,
    items,
  };
}

/** A line-up keeps its own order. Everyone else is listed by number, and then those without one. */
function orderByNumber(sections) {
  const items = sections
    .filter((section) => !section.hasLineup)
    .flatMap((section) => section.items);
  const numberedItems = sortByText(
    items.filter(({ entry }) => entry.number),
    ({ entry }) => entry.number,
  );
  if (numberedItems.length === 0) return sections;
  return [
    ...sections.filter((section) => section.hasLineup),
    {
      id: 'numbers',
      hasLineup: false,
      items: [...numberedItems, ...items.filter(({ entry }) => !entry.number)],
    },
  ];
}

/** Returns the EventSections of `eventId`. A null `teamId` or `levelId` matches every routine. */
export function buildEventSections(sheet, tables, eventId, teamId, levelId) {
  const itemsBySection = groupBy(
    listRoutineItems(sheet, eventId),
    ({ entry, routine }) => `${routine.teamId}/${entry.gymnast.gender}`,
  );
  const sections = [...itemsBySection]
    .map(([id, items]) => buildTeamSection(id, items, sheet, { teamId, levelId }))
    .filter((section) => section.items.length > 0)
    .sort((left, right) => compareValues(left.id, right.id));
  const sortedSections = sortByText(sections, (section) =>
    formatTeamName(tables.teams[section.teamId], tables),
  );
  return sheet.meet.isHosted ? orderByNumber(sortedSections) : sortedSections;
}

/** `sections` with `{ id, position? }` as items, which storing a score does not change. */
export const buildEventLayout = (sections) =>
  sections.map((section) => ({
    ...section,
    items: section.items.map(({ id, routine }, index) => ({
      id,
      position: isInLineup(routine) ? index + 1 : undefined,
    })),
  }));

export const findGymnastSection = (sections, gymnastId) =>
  sections.find((section) => section.items.some((item) => item.id === gymnastId));

/** Of gymnasts who share the number `text`, one without a score comes first. */
export function findEntryByNumber(sections, text) {
  const items = sections.flatMap((section) => section.items);
  const unscoredItems = items.filter(({ routine }) => !hasScore(routine));
  return findEntryWithNumber(
    [...unscoredItems, ...items].map(({ entry }) => entry),
    text,
  );
}
