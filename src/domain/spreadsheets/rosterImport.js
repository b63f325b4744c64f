import { getOnlyItem, groupBy, listUnique } from '../collections';
import { resolveTeamGender } from '../roster';
import { toNameKey } from '../text';

// A member is a SourceGymnast, or a row that names only a school or a team.

const getSchoolKey = (member) => toNameKey(member.school);
const getTeamKey = (member) => `${getSchoolKey(member)}\n${toNameKey(member.team)}`;

/** Returns the roster tree of `members`. Its ids are derived from names, and its nodes have `isNew`. */
export function buildSourceTree(members, { findRow }) {
  function buildTeamNode([id, teamMembers], schoolId) {
    const name = teamMembers[0].team;
    const gymnasts = teamMembers.filter((member) => member.rows);
    const declaredGenders = listUnique(teamMembers.map((member) => member.teamGender));
    const gender = resolveTeamGender(getOnlyItem(declaredGenders.filter(Boolean)), gymnasts);
    return { id, name, gender, gymnasts, isNew: !findRow('teams', { schoolId, name }) };
  }

  return [...groupBy(members, getSchoolKey)].map(([id, schoolMembers]) => {
    const name = schoolMembers[0].school;
    const schoolId = findRow('schools', { name })?.id;
    const teamMembers = schoolMembers.filter((member) => member.team);
    const teams = [...groupBy(teamMembers, getTeamKey)].map((team) =>
      buildTeamNode(team, schoolId),
    );
    return { id, name, teams, isNew: !schoolId };
  });
}

export const hasOtherLevel = ({ stored, level }, { findLevel }) =>
  Boolean(stored && level) && findLevel(level)?.id !== stored.levelId;

function importGymnast(source, teamId, { session, settings }) {
  const { stored, firstName, lastName, gender, birthYear, level } = source;
  const getLevelId = () => session.findOrCreateLevel(level).id;
  if (!stored) {
    const levelId = getLevelId();
    return session.addGymnast({ teamId, firstName, lastName, gender, birthYear, levelId });
  }
  return session.editRow('gymnasts', stored.id, {
    ...(birthYear && { birthYear }),
    ...(level && settings.updatesLevels && { levelId: getLevelId() }),
  });
}

/**
 * Creates whatever the session lacks of the roster tree `schools`. Returns `{ row, gymnast, teamId }`
 * for each SourceRow in it.
 */
export function importRoster(schools, importer) {
  const { session } = importer;
  return schools.flatMap((school) => {
    const schoolId = session.findOrCreateRow('schools', { name: school.name }).id;
    return school.teams.flatMap(({ name, gender, gymnasts }) => {
      const teamId = session.findOrCreateRow('teams', { schoolId, name, gender }).id;
      return gymnasts.flatMap((source) => {
        const gymnast = importGymnast(source, teamId, importer);
        return source.rows.map((row) => ({ row, gymnast, teamId }));
      });
    });
  });
}
