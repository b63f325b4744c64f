import { formatGymnastName, formatItemName, formatTeamName, sortByText } from '../../domain';

// An option is `{ value, label, description? }`.

export const buildItemOptions = (items, t) =>
  items.map((item) => ({ value: item.id, label: formatItemName(item, t) }));

export const buildTeamOptions = (teams, tables) =>
  sortByText(
    teams.map((team) => ({ value: team.id, label: formatTeamName(team, tables) })),
    ({ label }) => label,
  );

export const buildGymnastOptions = (gymnasts, tables) =>
  gymnasts.map((gymnast) => ({
    value: gymnast.id,
    label: formatGymnastName(gymnast),
    description: formatTeamName(tables.teams[gymnast.teamId], tables),
  }));
