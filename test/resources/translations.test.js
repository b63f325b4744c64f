import fs from 'node:fs';
import path from 'node:path';
import { resolveLocale } from '../../src/i18n';
import en from '../../src/i18n/en';
import es from '../../src/i18n/es';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');

/** The default export of each subject file in `directory`. */
const loadSubjects = (directory) =>
  fs
    .readdirSync(directory)
    .filter((file) => file !== 'index.js')
    .map((file) => require(path.join(directory, file)).default);

// The suffixes of each key that the source builds with a template literal. They cannot be read
// from the strings themselves, because a missing or unused suffix would then pass.
const DYNAMIC_KEYS = Object.assign({}, ...loadSubjects(path.join(__dirname, 'dynamicKeys')));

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
      (DYNAMIC_KEYS[prefix] ?? ['<not listed in dynamicKeys/>']).map(
        (suffix) => `${prefix}.${suffix}`,
      ),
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

test.each([
  ['en', en],
  ['es', es],
])('each group of %s strings comes from exactly one subject file', (language, strings) => {
  const groupNames = loadSubjects(path.join(SOURCE_DIRECTORY, 'i18n', language)).flatMap(
    Object.keys,
  );
  expect(groupNames.sort()).toEqual(Object.keys(strings).sort());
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
