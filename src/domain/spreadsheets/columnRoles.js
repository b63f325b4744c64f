import { toNameKey } from '../text';

/**
 * What a column holds. An unused column has the role null.
 *
 * @typedef {object} Role
 * @property {string} field One of ASSIGNABLE_FIELDS, or 'eventScore' or 'eventRank'.
 * @property {EventReference} [event] The event of those two.
 */

/** The usual headers of each field, in the form of toHeaderKey. */
export const HEADER_KEYS_BY_FIELD = {
  fullName:
    'name names fullname athlete athletename gymnast gymnastname competitor student studentname ' +
    'participant gimnasta atleta deportista participante nombrecompleto nombreyapellidos ' +
    'nombreyapellido apellidosynombre',
  firstName: 'firstname first fname givenname forename nombre nombres',
  lastName: 'lastname last lname surname familyname apellido apellidos primerapellido',
  school: 'school schoolname club clubname gym gymname escuela colegio gimnasio',
  team: 'team teamname squad equipo',
  gender: 'gender sex mf genero sexo',
  level: 'level lvl lv lev nivel',
  birthYear:
    'birthyear yearofbirth yob born dob dateofbirth birthdate birthday nacimiento ' +
    'anodenacimiento fechadenacimiento fechanacimiento fnacimiento fechanac fnac',
  division: 'division div agegroup agegrp agediv agedivision category categoria grupodeedad',
  number: '# number no num bib bibnumber athlete# comp# dorsal numero',
  session: 'session sess sesion',
  meet: 'meet meetname competition torneo competicion competencia',
  date: 'date meetdate fecha',
  allAround: 'aa allaround aascore aatotal total totalscore general gral',
  rank: 'overallplace overallrank',
  event: 'event apparatus aparato',
  score: 'score finalscore nota notafinal puntuacion',
  order: 'order orden',
  marks: 'marks marcas',
  partial: 'partial parcial',
  teamGender: 'teamgender generodelequipo',
};

export const ASSIGNABLE_FIELDS = Object.keys(HEADER_KEYS_BY_FIELD);

export const NAME_FIELDS = ['fullName', 'firstName', 'lastName'];
/** What a new gymnast needs, apart from a name. */
export const GYMNAST_FIELDS = ['school', 'gender', 'team', 'level'];
export const SCORE_FIELDS = ['eventScore', 'score'];
/** What only a meet can record, apart from scores. */
export const ENTRY_FIELDS = ['division', 'number', 'rank', 'eventRank', 'order', 'marks'];

export const hasField = (roles, field) => roles.some((role) => role?.field === field);

export const hasAnyField = (roles, fields) => fields.some((field) => hasField(roles, field));

export function getRoleKey(role) {
  if (!role?.event) return role?.field ?? null;
  return `${role.field}/${toNameKey(role.event.name)}`;
}

/** The first role that two columns have. Women and men may each have a column for one event. */
export function findRepeatedRole(roles) {
  const keys = roles.map((role) => role && `${getRoleKey(role)}/${role.event?.gender}`);
  return roles.find((role, index) => role && keys.indexOf(keys[index]) !== index);
}
