import { array, assert, property } from 'fast-check';
import {
  buildMeetIndex,
  createRow,
  MEET_TABLE_NAMES,
  packRows,
  unpackRows,
  unpackRowsByOwner,
} from '../../src/domain';
import { createRowArbitrary } from '../support/arbitraries';

const createScore = (id, gymnastId, eventId, value) => ({
  id,
  meetId: 'state',
  gymnastId,
  eventId,
  value,
  updatedAt: 1000,
  deleted: false,
});

const OFFICIAL_RANK = { position: 2, isTied: true };
const SCORES = [
  createScore('a', 'maya', 'vault', 9500),
  createScore('b', 'maya', 'floor', 9200),
  { ...createScore('c', 'tessa', 'vault', 8000), officialRank: OFFICIAL_RANK },
];
const SCORES_BY_OWNER = buildMeetIndex({ scores: SCORES }).state.scores;

const buildBlock = (columns, extras = { 2: { officialRank: OFFICIAL_RANK } }) => ({
  columns: {
    id: ['a', 'b', 'c'],
    meetId: 'state',
    gymnastId: { values: ['maya', 'tessa'], counts: [2, 1] },
    eventId: { values: ['vault', 'floor'], indexes: [0, 1, 0] },
    value: [9500, 9200, 8000],
    updatedAt: [1000, 1000, 1000],
    deleted: false,
    ...columns,
  },
  extras,
});

const buildBlockWithCounts = (counts) =>
  buildBlock({ gymnastId: { values: ['maya', 'tessa'], counts } });

const copyThroughBlock = (tableName, rowsByOwner) =>
  unpackRowsByOwner(tableName, JSON.parse(JSON.stringify(packRows(tableName, rowsByOwner))));

test('packRows writes a repeated value once', () => {
  expect(packRows('scores', SCORES_BY_OWNER)).toStrictEqual(buildBlock());
});

test('unpackRows returns the rows in order', () => {
  expect(unpackRows('scores', buildBlock())).toStrictEqual(SCORES);
});

test('unpackRowsByOwner groups the rows', () => {
  expect(unpackRowsByOwner('scores', buildBlock())).toEqual(SCORES_BY_OWNER);
});

test('rows that differ only in an optional field survive a round trip', () => {
  const deduction = createRow(
    'deductions',
    { meetId: 'state', teamId: 'varsity', gender: 'F', value: 100, occurrence: 1 },
    { now: 1000 },
  );
  const rowsByOwner = { varsity: [deduction, { ...deduction, reason: 'Out of order' }] };

  expect(copyThroughBlock('deductions', rowsByOwner)).toEqual(rowsByOwner);
});

test.each(MEET_TABLE_NAMES)('any rows of %s survive a round trip', (tableName) => {
  const rowArbitrary = createRowArbitrary(tableName, { id: 'a', meetId: 'state' });
  assert(
    property(array(rowArbitrary, { minLength: 1 }), (rows) => {
      const rowsByOwner = buildMeetIndex({ [tableName]: rows }).state[tableName];

      expect(copyThroughBlock(tableName, rowsByOwner)).toEqual(rowsByOwner);
    }),
  );
});

test('a block needs no extras', () => {
  expect(unpackRows('scores', { columns: buildBlock().columns })).toHaveLength(3);
});

test.each([
  ['a short column', buildBlock({ value: [9500, 9200] })],
  ['a long column', buildBlock({ value: [9500, 9200, 8000, 7000] })],
  ['a column that is no array', buildBlock({ value: { length: 3 } })],
  ['too few indexes', buildBlock({ eventId: { values: ['vault'], indexes: [0] } })],
  ['too few counts', buildBlockWithCounts([3])],
  ['a negative count', buildBlockWithCounts([4, -1])],
  ['a fractional count', buildBlockWithCounts([1.5, 1.5])],
  ['a count that no column confirms', { columns: { gymnastId: { values: ['a'], counts: [1e9] } } }],
  ['extras for a missing row', buildBlock({}, { 3: { officialRank: OFFICIAL_RANK } })],
])('unpackRows rejects %s', (_description, block) => {
  expect(() => unpackRows('scores', block)).toThrow('do not match');
});
