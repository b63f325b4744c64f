import { decodeUtf8, INITIAL_DATASET, readBackup } from '../../src/domain';
import { buildMeetDataset, patchDataset, toBackupText } from '../support/buildDataset';
import { captureErrorMessage } from '../support/domainHelpers';

const DATASET = buildMeetDataset({ 'Maya Alvarez': [8.075, 9.2] });
const TEXT = toBackupText(DATASET);

const readText = (text) => readBackup(decodeUtf8(Buffer.from(text)));

function buildEditedText(editFile) {
  const file = JSON.parse(TEXT);
  editFile(file);
  return JSON.stringify(file);
}

const editFirstRow = (tableName, fields) =>
  buildEditedText((file) => Object.assign(file[tableName][0], fields));
const editEnvelope = (fields) => buildEditedText((file) => Object.assign(file, fields));

test('the file has the envelope and decimal scores', () => {
  expect(JSON.parse(TEXT)).toMatchObject({
    format: 'gsk-backup',
    version: 2,
    deviceId: 'device-b',
    scores: [{ value: 8.075 }, { value: 9.2 }],
  });
});

test('deleted rows survive a backup', () => {
  const dataset = patchDataset(DATASET, 'scores', DATASET.scores[0].id, { deleted: true });
  expect(readText(toBackupText(dataset)).dataset).toEqual(dataset);
});

const reverseKeys = (_key, value) =>
  value?.constructor?.name === 'Object'
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ['a byte-order mark', `\uFEFF${TEXT}`],
  ['CRLF', JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(JSON.parse(TEXT), reverseKeys)],
  ['an unknown field', editFirstRow('schools', { mascot: 'Owl' })],
  ['no settings', editEnvelope({ settings: undefined })],
  ['no topN or location', editFirstRow('meets', { topN: undefined, location: null })],
  [
    'no timestamps or flags on a level',
    editFirstRow('levels', {
      createdAt: undefined,
      updatedAt: undefined,
      deleted: undefined,
      hidden: undefined,
    }),
  ],
])('a file with %s gives the same dataset', (_description, text) => {
  expect(readText(text).dataset).toEqual(DATASET);
});

test('a file cannot rename or delete a built-in event', () => {
  expect(readText(editFirstRow('events', { name: 'Jump', deleted: true })).dataset.events).toEqual(
    INITIAL_DATASET.events,
  );
});

test('only preferences are read from settings', () => {
  const settings = [
    { themeId: 'arena', passwordEnabled: true, deviceId: 'other', randomIntervalMin: 1 },
  ];
  expect(readText(editEnvelope({ settings })).preferences).toEqual({ themeId: 'arena' });
});

test.each([
  ['plain text', 'hello', 'This file is not a recognised backup.'],
  ['JSON null', 'null', 'This file is not a recognised backup.'],
  ['another format', '{"format":"other"}', 'This file is not a recognised backup.'],
  [
    'a free-edition file',
    '{"format":"gsk-free-backup","version":1}',
    'Import from the free edition',
  ],
  ['a newer version', editEnvelope({ version: 3 }), 'newer version'],
  ['a truncated file', TEXT.slice(0, 500), 'cut short'],
  ['a missing table', editEnvelope({ teams: undefined }), '“teams” is missing'],
  ['a score without an entry', editEnvelope({ entries: [] }), 'the “entry” of entry 1'],
  [
    'a location over its limit',
    editFirstRow('meets', { location: 'x'.repeat(10001) }),
    'invalid “location”',
  ],
  ['missing scores', editEnvelope({ scores: undefined }), '“scores” is missing'],
  ['scores that are no array', editEnvelope({ scores: {} }), '“scores” is missing or invalid'],
  [
    'a repeated key',
    buildEditedText((file) => file.entries.push(file.entries[0])),
    'in entries, entry 2 repeats an earlier id',
  ],
  [
    'a missing reference',
    editFirstRow('gymnasts', { teamId: null }),
    'missing or invalid “teamId”',
  ],
  ['a null row', editEnvelope({ schools: [null] }), 'in schools, entry 1'],
  [
    'a score over 20',
    editFirstRow('scores', { value: 21 }),
    'in scores, entry 1 has a missing or invalid “value”',
  ],
  ['a score with four decimals', editFirstRow('scores', { value: 9.1234 }), 'invalid “value”'],
  ['an impossible date', editFirstRow('meets', { date: '2027-02-30' }), 'invalid “date”'],
  [
    'a broken reference',
    editFirstRow('gymnasts', { teamId: 'missing' }),
    'the “teamId” of entry 1 is not in the file',
  ],
  [
    'a repeated id',
    editFirstRow('scores', { id: DATASET.scores[1].id }),
    'entry 2 repeats an earlier id',
  ],
  [
    'a mergedInto cycle',
    editFirstRow('schools', { deleted: true, mergedInto: 'northgate' }),
    'invalid “mergedInto”',
  ],
])('rejects %s', (_description, text, expectedMessage) => {
  expect(captureErrorMessage(() => readText(text))).toContain(expectedMessage);
});

test.each(['__proto__', 'constructor', 'toString'])('rejects the id %s', (id) => {
  expect(
    captureErrorMessage(() => readText(TEXT.replaceAll('"winter-classic"', `"${id}"`))),
  ).toContain('in meets, entry 1 has a missing or invalid “id”');
});
