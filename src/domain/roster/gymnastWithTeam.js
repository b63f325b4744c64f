import { createRow } from '../rows';
import { parseFormValues } from './rowChanges';
import { validateForm, validateTextLength } from './validation';

// Without any school, the gymnast form holds `schoolName` and `teamName` in place of `teamId`.

/** Like validateForm, with the errors in the order of the form's fields. */
export function validateGymnastWithTeam(values, tables) {
  const { firstName, lastName, levelId, birthYear } = validateForm('gymnasts', values, tables);
  const errors = {
    firstName,
    lastName,
    schoolName: validateTextLength('schools', 'name', values.schoolName),
    teamName: validateTextLength('teams', 'name', values.teamName),
    levelId,
    birthYear,
  };
  return Object.fromEntries(Object.entries(errors).filter(([, errorKey]) => errorKey));
}

export function buildGymnastWithTeamChanges({ schoolName, teamName, ...values }, context) {
  const school = createRow('schools', { name: schoolName }, context);
  const team = createRow(
    'teams',
    { schoolId: school.id, name: teamName, gender: values.gender },
    context,
  );
  const gymnast = createRow('gymnasts', { ...parseFormValues(values), teamId: team.id }, context);
  return { schools: [school], teams: [team], gymnasts: [gymnast] };
}
