import fs from 'node:fs';
import path from 'node:path';
import {
  ENTITY_TABLE_NAMES,
  EVENT_GENDERS,
  INITIAL_DATASET,
  LEVEL_PRESETS,
  REPORT_FORMATS,
  ROSTER_CSV_COLUMNS,
  TABLE_NAMES,
  TEAM_GENDERS,
} from '../../src/domain';
import { LANGUAGE_OPTIONS, resolveLocale } from '../../src/i18n';
import en from '../../src/i18n/en';
import es from '../../src/i18n/es';
import { THEME_IDS } from '../../src/theme/palettes';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
const PASSWORD_MODES = ['enable', 'change', 'disable'];
const ROSTER_TABLE_NAMES = ['schools', 'teams', 'gymnasts'];

const listBuiltInIds = (...tableNames) =>
  tableNames.flatMap((tableName) => INITIAL_DATASET[tableName].map((row) => row.id));

// The suffixes of each key that the source builds with a template literal.
const DYNAMIC_KEYS = {
  add: ENTITY_TABLE_NAMES.filter((tableName) => tableName !== 'meets'),
  'builtIn.codes': listBuiltInIds('events', 'levels'),
  'builtIn.names': listBuiltInIds('events', 'levels', 'meetTypes'),
  'builtIn.shortNames': listBuiltInIds('events'),
  counts: TABLE_NAMES,
  'csv.examples': ROSTER_CSV_COLUMNS,
  'csv.newRows': ROSTER_TABLE_NAMES,
  'email.formatHints': ['html', 'csv'],
  'email.formats': REPORT_FORMATS,
  'errors.nameTaken': ENTITY_TABLE_NAMES,
  'forms.edit': ENTITY_TABLE_NAMES,
  'forms.new': ENTITY_TABLE_NAMES,
  genders: [...TEAM_GENDERS, ...EVENT_GENDERS],
  'home.stepHints': ROSTER_TABLE_NAMES,
  'home.steps': ROSTER_TABLE_NAMES,
  languages: LANGUAGE_OPTIONS,
  'lists.presetHints': Object.keys(LEVEL_PRESETS),
  'lists.presets': Object.keys(LEVEL_PRESETS),
  'meetDetail.statuses': ['unscored', 'partial', 'all'],
  'merge.totals': ['added', 'changed', 'removed'],
  'password.actions': PASSWORD_MODES,
  'password.fields': ['currentPassword', 'newPassword', 'confirmation'],
  'password.notices': PASSWORD_MODES,
  'password.titles': PASSWORD_MODES,
  'progress.chartTypes': ['line', 'bar'],
  'progress.stats': ['best', 'average', 'latest'],
  tables: ENTITY_TABLE_NAMES,
  themes: THEME_IDS,
};

const flattenStrings = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );

const sortUnique = (values) => [...new Set(values)].sort();

function listUsedKeys() {
  const source = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.startsWith('i18n'))
    .map((file) => fs.readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
  const findAll = (pattern) => [...source.matchAll(pattern)].map(([, key]) => key);
  return [
    ...findAll(/\bt\('([^']+)'/g),
    ...findAll(/['"](\w+(?:\.\w+)+)['"]/g).filter((key) => key.split('.')[0] in en),
    ...findAll(/`(\w+(?:\.\w+)*)\.\$\{/g).flatMap((prefix) =>
      (DYNAMIC_KEYS[prefix] ?? ['<not in DYNAMIC_KEYS>']).map((suffix) => `${prefix}.${suffix}`),
    ),
  ];
}

test('the English strings are exactly those that the source uses', () => {
  const definedKeys = flattenStrings(en).map(([key]) => key.replace(/_(one|other)$/, ''));
  expect(sortUnique(definedKeys)).toEqual(sortUnique(listUsedKeys()));
});

test('Spanish has the same keys and placeholders as English', () => {
  const mapPlaceholders = (strings) =>
    Object.fromEntries(
      flattenStrings(strings).map(([key, text]) => [key, sortUnique(text.match(/{{\w+}}/g))]),
    );
  expect(mapPlaceholders(es)).toEqual(mapPlaceholders(en));
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  jest.isolateModules(() => {
    const t = require('../../src/i18n').i18n.getFixedT('es-MX');
    expect([0, 1, 2].map((count) => t('counts.teams', { count }))).toEqual([
      '0 equipos',
      '1 equipo',
      '2 equipos',
    ]);
  });
});

test.each([
  ['system', ['es-MX', 'en-US'], 'es-MX'],
  ['system', ['fr-FR', 'en-GB'], 'en-GB'],
  ['system', ['fr-FR'], 'en'],
  ['es', ['en-US'], 'es'],
])(
  'the language setting %s with the device languages %j gives %s',
  (language, deviceTags, expectedLocale) => {
    expect(resolveLocale(language, deviceTags)).toBe(expectedLocale);
  },
);
