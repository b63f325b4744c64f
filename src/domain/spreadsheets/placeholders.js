import { GYMNAST_FIELDS } from './columnRoles';
import { isBlankCell } from './scoreCells';

const PLACEHOLDER_PATTERN = new RegExp(
  `^(${[
    '[?¿ ]+|xxx+|n\\.a\\.|n/d|s/[cdn]',
    't\\.?b\\.?[acd]\\.?( ?#?\\d+| \\(.*\\))?',
    'to be (announced|confirmed|decided|determined)|unknown|unassigned|not sure|open spot',
    '(por|a) (asignar|confirmar|definir|determinar)|pendiente|vacante|desconocid[oa]|ningun[oa]',
    'sin (asignar|nombre|club|equipo|nivel|categor[ií]a)',
  ].join('|')})$`,
  'i',
);
// In any other column, these two mean "not available" and "not a number".
const REAL_NAME_PATTERN = /^nan?$/i;

const CLEARABLE_FIELDS = [
  ...GYMNAST_FIELDS,
  'birthYear',
  'division',
  'number',
  'session',
  'meet',
  'event',
];

/** True if `text` is blank or stands for a missing value, such as "N/A", "?" or "TBD". */
export const isPlaceholder = (text) => isBlankCell(text) || PLACEHOLDER_PATTERN.test(text);

export function clearPlaceholders(cells) {
  for (const field of CLEARABLE_FIELDS) {
    if (cells[field] && isPlaceholder(cells[field])) cells[field] = '';
  }
}

/** Clears the whole name of `cells` for "TBD TBD", and only the last name for "Emma TBD". */
export function clearPlaceholderName(cells) {
  const fields = ['firstName', 'lastName'].filter((field) => isPlaceholder(cells[field]));
  if (fields.length === 2 || (cells.fullName && isPlaceholder(cells.fullName))) {
    Object.assign(cells, { fullName: '', firstName: '', lastName: '' });
    return;
  }
  for (const field of fields) {
    if (!REAL_NAME_PATTERN.test(cells[field])) cells[field] = '';
  }
}
