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
      const detail = joinDetails([
        team.gender === 'Mixed' && t(`genders.${items[0].gymnast.gender}`),
        onlyLevel && formatItemName(onlyLevel, t),
      ]);
      return { id, teamId: team.id, name: formatTeamName(team, tables), detail, items };
    })
    .sort((left, right) => compareText(left.name, right.name) || compareText(left.id, right.id));
}
