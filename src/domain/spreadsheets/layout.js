import { listUnique } from '../collections';
import { getCurrentYear } from '../dates';
import { normalizeName } from '../text';
import { getRoleKey, hasAnyField, NAME_FIELDS } from './columnRoles';
import { parseDates } from './dateText';
import { createEventFinder } from './eventNames';
import { parseGenders } from './genderText';
import { listMergedFields } from './mergedCells';
import { detectNameOrder } from './nameText';
import { resolveSchoolNames } from './spellings';

/** Returns `{ event, eventScore?, eventRank? }` with the column indexes of each event. */
function listEventColumns(roles) {
  const columnsByKey = new Map();
  roles.forEach((role, index) => {
    if (!role?.event) return;
    const key = `${getRoleKey({ event: role.event })}/${role.event.gender}`;
    columnsByKey.set(key, { ...columnsByKey.get(key), event: role.event, [role.field]: index });
  });
  return [...columnsByKey.values()];
}

/**
 * Adds to `spreadsheet` what reading its records with `settings` needs: the index and the header of
 * each field, and the values that depend on their whole column.
 */
export function buildLayout(spreadsheet, settings, tables) {
  const { roles } = settings;
  const indexes = {};
  const headers = {};
  roles.forEach((role, index) => {
    if (!role || role.event) return;
    indexes[role.field] = index;
    headers[role.field] = spreadsheet.columns[index].header;
  });

  function listRawTexts(field) {
    if (!(field in indexes)) return [];
    return listUnique(spreadsheet.records.map(({ fields }) => fields[indexes[field]] ?? ''));
  }
  const listTexts = (field) => listRawTexts(field).map(normalizeName);
  const eventFinder = createEventFinder(tables);
  const { datesByText, ambiguous } = parseDates(listTexts('date'), settings.dateOrder);

  return {
    ...spreadsheet,
    roles,
    indexes,
    headers: { firstName: headers.fullName, lastName: headers.fullName, ...headers },
    usedCount: roles.filter(Boolean).length,
    hasNames: hasAnyField(roles, NAME_FIELDS),
    // The app's own files hold names exactly as they are stored, in two columns.
    hasExactNames: (spreadsheet.isRosterExport || spreadsheet.isReport) && !('fullName' in indexes),
    nameOrder: detectNameOrder(headers.fullName ?? '', listRawTexts('fullName'), eventFinder),
    mergedFields: listMergedFields(spreadsheet, indexes),
    eventColumns: listEventColumns(roles),
    eventFinder,
    schoolNamesByText: resolveSchoolNames(listTexts('school'), tables),
    gendersByText: parseGenders([...listTexts('gender'), ...listTexts('teamGender')]),
    datesByText,
    ambiguousDate: ambiguous,
    currentYear: getCurrentYear(),
    keepsZeros: settings.keepsZeros,
  };
}
