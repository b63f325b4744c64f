import {
  compareText,
  formatItemName,
  formatTeamName,
  getOnlyItem,
  groupBy,
  joinDetails,
  listEntryLevels,
} from '../../domain';

/** Groups `entries` by team. Women and men are never summed together, so a Mixed team is split. */
export function buildTeamSections(entries, { tables, t }) {
  const groups = groupBy(entries, (entry) => `${entry.teamId}/${entry.gymnast.gender}`);
  return [...groups]
    .map(([id, items]) => {
      const team = tables.teams[items[0].teamId];
      const onlyLevel = getOnlyItem(listEntryLevels(items, tables));
      const levelName = onlyLevel && formatItemName(onlyLevel, t);
      const title = joinDetails([
        formatTeamName(team, tables),
        team.gender === 'Mixed' && t(`genders.${items[0].gymnast.gender}`),
        levelName !== team.name && levelName,
      ]);
      return { id, title, items };
    })
    .sort((left, right) => compareText(left.title, right.title));
}
