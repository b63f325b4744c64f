import { createImportSession } from './importSession';
import { parseFormValues } from './rowChanges';
import { validateForm, validateTextLength } from './validation';

// The gymnast form can hold `schoolName` and `teamName` in place of `teamId`. Each names a stored
// row or a new one.

function findNamedTeam({ schoolName, teamName }, tables) {
  const { findRow } = createImportSession(tables);
  const school = findRow('schools', { name: schoolName });
  return school && findRow('teams', { schoolId: school.id, name: teamName });
}

/** Like validateForm, with the errors in the order of the form's fields. */
export function validateGymnastWithTeam(values, tables) {
  const gymnast = { ...values, teamId: findNamedTeam(values, tables)?.id };
  const { firstName, lastName, levelId, birthYear } = validateForm('gymnasts', gymnast, tables);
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

export function buildGymnastWithTeamChanges({ schoolName, teamName, ...values }, tables, context) {
  const session = createImportSession(tables, context);
  const school = session.findOrCreateRow('schools', { name: schoolName });
  const team = session.findOrCreateRow('teams', {
    schoolId: school.id,
    name: teamName,
    gender: values.gender,
  });
  session.addGymnast({ ...parseFormValues(values), teamId: team.id });
  return session.getChanges();
}
