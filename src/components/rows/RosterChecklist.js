import { GroupedChecklist } from '../ui';

/** The ids that select all of `schools`: each team, and each school that has none. */
export const listRosterSelectionIds = (schools) =>
  schools
    .flatMap((school) => (school.teams.length > 0 ? school.teams : [school]))
    .map(({ id }) => id);

/** A multi-select of the schools and teams of a roster tree. Other props go to GroupedChecklist. */
export default function RosterChecklist({
  schools,
  describeSchool,
  describeTeam,
  lockedTeamIds = [],
  ...checklistProps
}) {
  const groups = schools.map((school) => ({
    id: school.id,
    title: school.name,
    description: describeSchool?.(school),
    items: school.teams.map((team) => ({
      id: team.id,
      title: team.name,
      description: describeTeam(team),
      isLocked: lockedTeamIds.includes(team.id),
    })),
  }));
  return <GroupedChecklist groups={groups} {...checklistProps} />;
}
