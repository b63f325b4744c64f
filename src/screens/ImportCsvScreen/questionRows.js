import { buildGymnastOptions } from '../../components';
import {
  DATE_ORDERS,
  formatDate,
  formatGymnastName,
  formatItemName,
  getMaxLength,
  GYMNAST_GENDERS,
  hasAnyField,
  hasField,
  LEVEL_PER_TEAM,
  listLiveRows,
  listUnique,
  NEW_MEET,
  SCORE_FIELDS,
  sortRows,
  TEAM_PER_GENDER,
  TEAM_PER_LEVEL,
  validateFullName,
} from '../../domain';
import { createTextOption } from './textOption';

// Each builder takes `{ settings, onChange, tables, t, locale }` and returns the props of a SelectRow.

const listSortedRows = (tableName, tables) => sortRows(tableName, listLiveRows(tables[tableName]));

const toNameOption = (name) => ({ value: name, label: name });

/** A typed name is not among `options`, and is its own label. */
const buildSelectProps = (options, value) => ({
  value,
  label: options.find((option) => option.value === value)?.label ?? value,
  getOptions: () => options,
});

function buildGymnastRow({ settings, onChange, tables, t }) {
  const gymnast = tables.gymnasts[settings.gymnastId];
  return {
    description: t('csv.whoseScores'),
    value: settings.gymnastId,
    label: gymnast ? formatGymnastName(gymnast) : settings.gymnastName,
    getOptions: () => buildGymnastOptions(listSortedRows('gymnasts', tables), tables),
    textOption: {
      label: t('add.gymnasts'),
      fieldLabel: t('csv.fields.fullName'),
      maxLength: getMaxLength('gymnasts', 'firstName'),
      validateText: validateFullName,
      onSave: (gymnastName) => onChange({ gymnastId: null, gymnastName }),
    },
    onChange: (gymnastId) => onChange({ gymnastId, gymnastName: '' }),
  };
}

function buildNameRow(field, tableName, options, { settings, onChange, t }) {
  const setName = (name) => onChange({ [field]: name });
  return {
    ...buildSelectProps(options, settings[field]),
    textOption: createTextOption(tableName, setName, t),
    onChange: setName,
  };
}

function buildSchoolRow(form) {
  const options = listSortedRows('schools', form.tables).map(({ name }) => toNameOption(name));
  return buildNameRow('school', 'schools', options, form);
}

function buildTeamRow(form) {
  const { settings, tables, t } = form;
  const teams = listSortedRows('teams', tables).filter(
    ({ schoolId }) =>
      hasField(settings.roles, 'school') || tables.schools[schoolId].name === settings.school,
  );
  const options = [
    { value: TEAM_PER_LEVEL, label: t('csv.teamPerLevel') },
    { value: TEAM_PER_GENDER, label: t('csv.teamPerGender') },
    ...listUnique(teams.map(({ name }) => name)).map(toNameOption),
  ];
  return buildNameRow('team', 'teams', options, form);
}

const listLevelOptions = (valueName, { tables, t }) =>
  listSortedRows('levels', tables)
    .filter((level) => !level.hidden)
    .map((level) => ({ value: level[valueName], label: formatItemName(level, t) }));

function buildLevelRow(form) {
  const teamOption = { value: LEVEL_PER_TEAM, label: form.t('csv.levelPerTeam') };
  const options = [
    ...(hasField(form.settings.roles, 'team') ? [teamOption] : []),
    ...listLevelOptions('name', form),
  ];
  return buildNameRow('level', 'levels', options, form);
}

/** For the preview. `assumedLevels` are those of an ImportPlan. */
export function buildResultLevelRow(assumedLevels, form) {
  const { settings, onChange, t } = form;
  const automaticOption = { value: null, label: t('csv.nearestLevel') };
  return {
    title: t('csv.resultLevel'),
    description: t('csv.missingTitle'),
    label: assumedLevels.map((level) => formatItemName(level, t)).join(', '),
    value: settings.resultLevelId,
    getOptions: () => [automaticOption, ...listLevelOptions('id', form)],
    onChange: (resultLevelId) => onChange({ resultLevelId }),
  };
}

function buildGenderRow({ settings, onChange, t }) {
  const options = GYMNAST_GENDERS.map((value) => ({ value, label: t(`genders.${value}`) }));
  return {
    ...buildSelectProps(options, settings.gender),
    onChange: (gender) => onChange({ gender }),
  };
}

function buildMeetRow({ settings: { roles, meetId }, onChange, tables, t, locale }) {
  const fixedOptions = [
    { value: null, label: t('csv.noMeet'), description: t('csv.noMeetHint') },
    { value: NEW_MEET, label: t('csv.newMeet') },
  ].filter(({ value }) => value !== null || !hasAnyField(roles, SCORE_FIELDS));
  const toMeetOption = ({ id, name, date }) => ({
    value: id,
    label: name,
    description: formatDate(date, locale),
  });
  return {
    description: t('csv.forEveryRow'),
    value: meetId,
    label: tables.meets[meetId]?.name ?? fixedOptions.find(({ value }) => value === meetId).label,
    getOptions: () => [...fixedOptions, ...listSortedRows('meets', tables).map(toMeetOption)],
    onChange: (id) => onChange({ meetId: id }),
  };
}

function buildDateOrderRow(ambiguousDate, { settings, onChange, t, locale }) {
  const options = DATE_ORDERS.map((value) => ({
    value,
    label: formatDate(ambiguousDate[value], locale),
  }));
  return {
    ...buildSelectProps(options, settings.dateOrder),
    title: t('csv.dateOrder'),
    description: t('csv.dateOrderHint', { text: ambiguousDate.text }),
    onChange: (dateOrder) => onChange({ dateOrder }),
  };
}

const QUESTIONS = {
  gymnast: { titleKey: 'common.gymnast', buildRow: buildGymnastRow },
  school: { titleKey: 'common.school', buildRow: buildSchoolRow },
  gender: { titleKey: 'common.gender', buildRow: buildGenderRow },
  team: { titleKey: 'common.team', buildRow: buildTeamRow },
  level: { titleKey: 'common.level', buildRow: buildLevelRow },
  meet: { titleKey: 'common.meet', buildRow: buildMeetRow },
};

/** Returns the props of a SelectRow for each of `questions` that a chip answers. */
export const buildQuestionRows = ({ fields, ambiguousDate }, form) => [
  ...(ambiguousDate ? [buildDateOrderRow(ambiguousDate, form)] : []),
  ...fields
    .filter((field) => field in QUESTIONS)
    .map((field) => ({
      title: form.t(QUESTIONS[field].titleKey),
      description: form.t('csv.forNewGymnasts'),
      ...QUESTIONS[field].buildRow(form),
    })),
];
