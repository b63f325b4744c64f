import { listTranslations } from '../translations';
import { hasField, HEADER_KEYS_BY_FIELD, NAME_FIELDS } from './columnRoles';
import { createEventReference, parseEventHeader } from './eventNames';
import { listHeaderKeys, toHeaderKey } from './headerKeys';

const RANK_WORDS = 'place|placing|placement|plc|pl|rank|rk|position|pos|puesto|lugar|posicion';
const BARE_RANK_PATTERN = new RegExp(`^(${RANK_WORDS})\\d*$`);
const RANK_AFFIX_PATTERN = new RegExp(`^(puestoen|${RANK_WORDS})|(${RANK_WORDS})$`);
const SCORE_AFFIX_PATTERN = /^nota (de |en )?|[ _](final score|score|final|total|nota)$/i;
// Entry forms qualify a header and add a hint: "Athlete First Name", "DOB (mm/dd/yy)".
const QUALIFIER_PATTERN =
  /^(athlete|gymnast|student|child|competiti(on|ve)|comp|current)(['’]s)?[ _]/i;
const HINT_PATTERN = /\([^()]*\)$/;
const QUALIFIABLE_FIELDS = [...NAME_FIELDS, 'school', 'gender', 'level', 'birthYear', 'date'];
const ALL_LEVELS_RANK_KEYS = listHeaderKeys('report.rankAcrossLevels');
const REPORT_FIELDS = ['firstName', 'lastName', 'level', 'allAround', 'partial'];

const FIELDS_BY_KEY = new Map([
  ...Object.entries(HEADER_KEYS_BY_FIELD).flatMap(([field, keys]) =>
    keys.split(' ').map((key) => [key, field]),
  ),
  ...ALL_LEVELS_RANK_KEYS.map((key) => [key, 'rank']),
]);

/** True for the CSV that the app's own report writes. */
export const isReportLayout = (roles) => REPORT_FIELDS.every((field) => hasField(roles, field));

export const hasAllLevelsRank = (headers) =>
  listTranslations('report.rankAcrossLevels').some((header) => headers.includes(header));

function findField(header) {
  const getField = (text) => FIELDS_BY_KEY.get(toHeaderKey(text));
  const field = getField(header);
  if (field) return field;
  if (getField(header.replace(SCORE_AFFIX_PATTERN, '')) === 'allAround') return 'allAround';
  const baseField = getField(header.replace(HINT_PATTERN, '').replace(QUALIFIER_PATTERN, ''));
  return QUALIFIABLE_FIELDS.includes(baseField) ? baseField : undefined;
}

/** The role that `header` gives on its own, or null. */
export function identifyHeader(header, eventFinder) {
  const field = findField(header);
  if (field) return { field };
  const { name, gender } = parseEventHeader(header.replace(SCORE_AFFIX_PATTERN, ''));
  const event = eventFinder.findByName(header) ?? eventFinder.findByAlias(name);
  return event ? { field: 'eventScore', event: { ...event, gender } } : null;
}

/** In a report, each column between Level and All Around is an event, stored here or not. */
function identifyReportEvents(roles, headers, eventFinder) {
  const fields = roles.map((role) => role?.field);
  const startIndex = fields.indexOf('level') + 1;
  const endIndex = fields.indexOf('partial') - 1;
  if (fields[startIndex - 2] !== 'team' || fields[endIndex] !== 'allAround') return roles;

  const sharedGender = fields.includes('gender') ? 'Both' : undefined;
  return roles.map((role, index) => {
    if (index < startIndex || index >= endIndex || headers[index] === '') return role;
    const { name, gender = sharedGender, inAllAround } = parseEventHeader(headers[index]);
    const event = eventFinder.findByName(name) ?? createEventReference(name, inAllAround);
    return { field: 'eventScore', event: { ...event, gender } };
  });
}

/**
 * In Spain "Paralelas" and "Barra" are the women's bars and beam, or the men's parallel and high
 * bar. The sheet is a men's one if it has another men's event.
 */
function identifySpanishBars(roles, keys, eventFinder) {
  const hasEvent = (name) => roles.some((role) => role?.event?.name === name);
  const isMensSheet = ['Pommel Horse', 'Rings', 'High Bar'].some(hasEvent);
  const hasBeam = !isMensSheet && (keys.includes('barra') || hasEvent('Balance Beam'));
  const toRole = (name) => ({ field: 'eventScore', event: eventFinder.findByName(name) });
  return roles.map((role, index) => {
    if (keys[index] === 'barra') return role ?? toRole(isMensSheet ? 'High Bar' : 'Balance Beam');
    const isUnevenBars = keys[index] === 'paralelas' && hasBeam && !hasEvent('Uneven Bars');
    return isUnevenBars ? toRole('Uneven Bars') : role;
  });
}

/** The role of the ranks of a score column, or null for any other column. */
function toRankRole(role) {
  if (role?.field === 'allAround') return { field: 'rank' };
  return role?.field === 'eventScore' ? { ...role, field: 'eventRank' } : null;
}

/** "Vault place" and "Puesto en Salto" name their column. */
function identifyNamedRanks(roles, keys, eventFinder) {
  return roles.map((role, index) => {
    const columnKey = keys[index].replace(RANK_AFFIX_PATTERN, '');
    if (role || columnKey === '' || columnKey === keys[index]) return role;
    return toRankRole(roles[keys.indexOf(columnKey)] ?? identifyHeader(columnKey, eventFinder));
  });
}

/**
 * Each of several "Place" columns belongs to the score before it, or to the one after it if only
 * that reading fits them all. A single one is the rank of the whole row.
 */
function identifyBareRanks(roles, keys) {
  const indexes = [...keys.keys()].filter(
    (index) => !roles[index] && BARE_RANK_PATTERN.test(keys[index]),
  );
  const rankRoles = roles.map(toRankRole);
  const fitsOffset = (offset) => indexes.every((index) => rankRoles[index + offset]);
  const scoreOffset = !fitsOffset(-1) && fitsOffset(1) ? 1 : -1;
  const candidates = rankRoles.filter(Boolean);
  const rowRole = candidates.length === 1 ? candidates[0] : { field: 'rank' };
  const precedesScore = (index) => rankRoles.slice(index).some(Boolean);

  return roles.map((role, index) => {
    if (!indexes.includes(index)) return role;
    if (indexes.length > 1) return rankRoles[index + scoreOffset] ?? rowRole;
    return (precedesScore(index) && rankRoles[index - 1]) || rowRole;
  });
}

/** Resolves the headers whose meaning depends on another column. */
function resolveDependentFields(roles) {
  const hasLastName = hasField(roles, 'lastName');
  const hasBothNames = hasLastName && hasField(roles, 'firstName');
  const hasEventColumns = hasField(roles, 'eventScore');
  const hasEventRows = hasField(roles, 'event') && !hasEventColumns;
  const hasMeet = hasField(roles, 'meet');
  const replacements = {
    ...(hasLastName ? { fullName: hasBothNames ? null : 'firstName' } : { firstName: 'fullName' }),
    ...(!hasEventRows && { event: null, score: null, order: null }),
    ...(hasEventColumns && !hasMeet && { event: 'meet' }),
    ...(!hasEventColumns && !hasEventRows && !hasMeet && { date: null }),
  };
  return roles.map((role) => {
    if (!role || !(role.field in replacements)) return role;
    return replacements[role.field] && { field: replacements[role.field] };
  });
}

/** Returns the Role, or null, of each of `headers`. */
export function identifyColumns(headers, eventFinder) {
  const keys = headers.map(toHeaderKey);
  let roles = headers.map((header) => identifyHeader(header, eventFinder));
  roles = isReportLayout(roles)
    ? identifyReportEvents(roles, headers, eventFinder)
    : identifySpanishBars(roles, keys, eventFinder);
  roles = identifyNamedRanks(roles, keys, eventFinder);
  return resolveDependentFields(identifyBareRanks(roles, keys));
}
