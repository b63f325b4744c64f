import { groupBy, listUnique } from '../collections';
import { updateRow } from '../rows';
import { TABLES } from '../tables';
import { listCurrentMembers, listTeamGymnasts, resolveTeamGender } from './rosterTree';

const listMembersAfterMove = (gymnasts, teamId, tables) =>
  listUnique([...listTeamGymnasts(teamId, tables), ...gymnasts]);

/** The first of `gymnasts` who would share her name with a teammate after joining `teamId`. */
export function findMoveConflict(gymnasts, teamId, tables) {
  const getKey = (gymnast) => TABLES.gymnasts.getUniqueKey({ ...gymnast, teamId });
  const membersByKey = groupBy(listMembersAfterMove(gymnasts, teamId, tables), getKey);
  return gymnasts.find(
    (gymnast) => gymnast.teamId !== teamId && membersByKey.get(getKey(gymnast)).length > 1,
  );
}

/** Sets `fields` on all `gymnasts`. A team that they join takes a gender that admits them. */
export function buildGymnastChanges(gymnasts, fields, tables, context) {
  const changes = {
    gymnasts: gymnasts.map((gymnast) => updateRow('gymnasts', gymnast, fields, context)),
  };
  if (!fields.teamId) return changes;
  const team = tables.teams[fields.teamId];
  const gender = resolveTeamGender(team.gender, listMembersAfterMove(gymnasts, team.id, tables));
  return { ...changes, teams: [updateRow('teams', team, { gender }, context)] };
}

/** Moves those who have left the team to the end. */
export const sortByMembership = (gymnasts) => [
  ...listCurrentMembers(gymnasts),
  ...gymnasts.filter((gymnast) => gymnast.hasLeft),
];
