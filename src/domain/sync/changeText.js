import { formatDate } from '../dates';
import { formatItemName, formatRowName, formatTeamAndLevel, joinDetails } from '../labels';
import { formatRank, formatScore } from '../scoring';
import { LIST_TABLE_NAMES, MEET_TABLE_NAMES, TABLES } from '../tables';

const NO_VALUE = '–';

const formatName = (tableName, row, { tables, t }) =>
  LIST_TABLE_NAMES.includes(tableName)
    ? formatItemName(row, t)
    : formatRowName(tableName, row, tables);

const formatReference = (tableName, id, display) =>
  id && formatName(tableName, display.tables[tableName][id], display);

const VALUE_FORMATTERS = {
  gender: (gender, { t }) => t(`genders.${gender}`),
  date: (date, { locale }) => formatDate(date, locale),
  value: (value) => formatScore(value),
  sortOrder: (sortOrder) => String(sortOrder + 1),
  officialRank: formatRank,
  calculation: ({ inputs, deduction }) =>
    `${inputs.map((input) => formatScore(input)).join(', ')} (−${formatScore(deduction)})`,
};

function formatValue(name, field, value, display) {
  if (field.values?.includes(true)) return display.t(value ? 'changes.yes' : 'changes.no');
  if ((value ?? '') === '') return NO_VALUE;
  if (field.target) return formatReference(field.target, value, display);
  return VALUE_FORMATTERS[name]?.(value, display) ?? String(value);
}

function formatSetChange(target, previousIds, ids, display) {
  const listMissing = (sign, sourceIds, otherIds) =>
    sourceIds
      .filter((id) => !otherIds.includes(id))
      .map((id) => `${sign} ${formatReference(target, id, display)}`);
  return [...listMissing('+', ids, previousIds), ...listMissing('−', previousIds, ids)].join(', ');
}

/** One line per changed field of a Change, such as "Level: Level 3 → Level 4". */
export const listChangedValues = ({ tableName, row, previousRow, fieldNames }, display) =>
  fieldNames.map((name) => {
    const field = TABLES[tableName].fields[name];
    const text = field.isSet
      ? formatSetChange(field.target, previousRow[name], row[name], display)
      : [previousRow, row]
          .map((version) => formatValue(name, field, version[name], display))
          .join(' → ');
    return `${display.t(`changes.fields.${name}`)}: ${text}`;
  });

/** One line per field that an added or removed row of a meet has, such as "Score: 9.500". */
export function listRecordedValues({ tableName, row }, display) {
  const { t } = display;
  if (tableName === 'deductions') {
    return [joinDetails([t('changes.deduction', { value: formatScore(row.value) }), row.reason])];
  }
  const { fields, visibleNames } = TABLES[tableName];
  return visibleNames
    .filter((name) => MEET_TABLE_NAMES.includes(tableName) && name in row)
    .map(
      (name) =>
        `${t(`changes.fields.${name}`)}: ${formatValue(name, fields[name], row[name], display)}`,
    );
}

/** Returns the `title` of `row` and the `context` that tells it from others of that title. */
export function describeRow(tableName, row, display) {
  const { tables, t, locale } = display;
  if (MEET_TABLE_NAMES.includes(tableName)) {
    return {
      title:
        formatReference('gymnasts', row.gymnastId, display) ??
        formatReference('teams', row.teamId, display),
      context: joinDetails([
        formatReference('events', row.eventId, display),
        formatReference('meets', row.meetId, display),
      ]),
    };
  }
  const title = formatName(tableName, row, display);
  if (tableName === 'gymnasts') return { title, context: formatTeamAndLevel(row, tables, t) };
  return {
    title,
    context: tableName === 'meets' ? formatDate(row.date, locale) : t(`tables.${tableName}`),
  };
}
