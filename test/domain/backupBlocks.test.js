import { generateDataset } from '../../bench/generateDataset';
import { readBackup } from '../../src/domain';
import {
  buildMeetDataset,
  MAYA_ID,
  MEET_ID,
  toBackupText,
  VAULT_ID,
} from '../support/buildDataset';
import { captureErrorMessage } from '../support/domainHelpers';

const DATASET = buildMeetDataset({ 'Maya Alvarez': [8.075, 9.2] });
const LARGE_DATASET = generateDataset(10000);

/** The backup of DATASET with its scores as one block, whose columns `columns` overrides. */
function buildBlockText(columns) {
  const listCells = (name) => DATASET.scores.map((score) => score[name]);
  const block = {
    columns: {
      id: listCells('id'),
      meetId: MEET_ID,
      gymnastId: { values: [MAYA_ID], counts: [2] },
      eventId: listCells('eventId'),
      value: [8.075, 9.2],
      updatedAt: listCells('updatedAt'),
      deleted: false,
      ...columns,
    },
  };
  return JSON.stringify({ ...JSON.parse(toBackupText(DATASET)), scores: [block] });
}

test('a file of 9,999 scores has one row for each', () => {
  expect(JSON.parse(toBackupText(generateDataset(9999))).scores.length).toBe(9999);
});

test('a file of 10,000 scores has one block for each meet', () => {
  expect(JSON.parse(toBackupText(LARGE_DATASET)).scores.length).toBe(LARGE_DATASET.meets.length);
});

test('a file of 10,000 scores survives a round trip', () => {
  expect(readBackup(toBackupText(LARGE_DATASET)).dataset).toEqual(LARGE_DATASET);
});

test('an unknown column is ignored', () => {
  expect(readBackup(buildBlockText({ judge: ['Kim', 'Lou'] })).dataset).toEqual(DATASET);
});

test.each([
  ['a short column', { value: [9] }, '“scores” is missing or invalid'],
  ['a missing column', { value: undefined }, 'missing or invalid “value”'],
  [
    'an index without a value',
    { eventId: { values: [VAULT_ID], indexes: [0, 1] } },
    'entry 2 has a missing or invalid “eventId”',
  ],
  ['a score over 20', { value: [9, 21] }, 'in scores, entry 2 has a missing or invalid “value”'],
  ['a repeated id', { id: 'same' }, 'entry 2 repeats an earlier id'],
])('a block with %s is refused', (_description, columns, expectedMessage) => {
  expect(captureErrorMessage(() => readBackup(buildBlockText(columns)))).toContain(expectedMessage);
});
