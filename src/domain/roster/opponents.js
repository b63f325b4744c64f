import { findMostCommon } from '../collections';
import { formatTeamName } from '../labels';
import { isLive, listLiveRows } from '../rows';
import { GYMNAST_GENDERS } from '../tables';
import { normalizeName, toNameKey } from '../text';
import { createImportSession } from './importSession';

/**
 * The `{ name, gender }` of each team that an opponent fields. They mirror one school's selected
 * teams, because a team without gymnasts is ranked with the team of the same name.
 */
function listTeamTemplates(selectedTeamIds, tables, t) {
  const selectedTeams = selectedTeamIds.map((id) => tables.teams[id]).filter(isLive);
  if (selectedTeams.length > 0) {
    return selectedTeams.filter((team) => team.schoolId === selectedTeams[0].schoolId);
  }
  const gender =
    findMostCommon(listLiveRows(tables.teams).map((team) => team.gender)) ?? GYMNAST_GENDERS[0];
  return [{ name: t(`genders.${gender}`), gender }];
}

/** The roster's teams that `nameKey` names. Of a school's, those that match `templates` if any do. */
function findKnownTeams(nameKey, templates, tables) {
  const namedTeams = listLiveRows(tables.teams).filter((team) =>
    [formatTeamName(team, tables), tables.schools[team.schoolId].name].some(
      (name) => toNameKey(name) === nameKey,
    ),
  );
  const matchingTeams = namedTeams.filter((team) =>
    templates.some(({ name }) => toNameKey(name) === toNameKey(team.name)),
  );
  return matchingTeams.length > 0 ? matchingTeams : namedTeams;
}

/**
 * Returns `{ teamIds, changes }` for the opponent typed as `text`: a school ("Westfield") or one of
 * its teams ("Westfield JV"). Rows that already exist are reused.
 */
export function planOpponent({ text, selectedTeamIds }, { tables, t }, context) {
  const name = normalizeName(text);
  const nameKey = toNameKey(name);
  const templates = listTeamTemplates(selectedTeamIds, tables, t);
  const knownTeams = findKnownTeams(nameKey, templates, tables);
  if (knownTeams.length > 0) return { teamIds: knownTeams.map((team) => team.id), changes: {} };

  const namedTemplate = [...templates, ...listLiveRows(tables.teams)].find((team) =>
    nameKey.endsWith(` ${toNameKey(team.name)}`),
  );
  const session = createImportSession(tables, context);
  const school = session.findOrCreateRow('schools', {
    name: namedTemplate ? name.slice(0, -namedTemplate.name.length).trim() : name,
  });
  const teams = (namedTemplate ? [namedTemplate] : templates).map((team) =>
    session.findOrCreateRow('teams', { schoolId: school.id, name: team.name, gender: team.gender }),
  );
  return { teamIds: teams.map((team) => team.id), changes: session.getChanges() };
}
