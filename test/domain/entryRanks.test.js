import { ALL_AROUND, formatRank, rankEntries } from '../../src/domain';
import { buildDataset, VAULT_ID } from '../support/buildDataset';
import { buildSheet } from '../support/domainHelpers';

const SCORES = { 'Ann A': [9.5, 9, 9, 9], 'Bea B': [9.2, 9, 9, 9], 'Cat C': [9, 9, 9, 9] };
const BEA_AT_LEVEL_5 = { 'Bea B': { team: 'JV', levelId: 'level-5' } };

/** The ranks in `columnId` of Ann, Bea and Cat. */
function listRanks(meet, gymnasts, columnId = ALL_AROUND) {
  const dataset = buildDataset({ gymnasts, meets: [{ scores: SCORES, ...meet }] });
  return rankEntries(buildSheet(dataset)).map((entry) => formatRank(entry.ranks[columnId]));
}

test('a Level 5 takes no rank between two Level 7s', () => {
  expect(listRanks({}, BEA_AT_LEVEL_5)).toEqual(['1', '', '2']);
});

test('a meet can rank all levels together', () => {
  expect(listRanks({ ranksLevelsTogether: true }, BEA_AT_LEVEL_5)).toEqual(['1', '2', '3']);
});

test('women and men are ranked apart', () => {
  expect(listRanks({ isHosted: true }, { 'Ann A': { gender: 'M' } })).toEqual(['1', '1', '2']);
});

test('divisions are ranked apart, whatever their case', () => {
  const entries = {
    'Ann A': { division: 'Sr' },
    'Bea B': { division: 'Jr A' },
    'Cat C': { division: 'jr a' },
  };

  expect(listRanks({ entries })).toEqual(['', '1', '2']);
});

test('a hosted meet ranks the only gymnast of a group', () => {
  expect(listRanks({ isHosted: true }, BEA_AT_LEVEL_5)).toEqual(['1', '1', '2']);
});

test.each([
  [false, ''],
  [true, '3'],
])(
  'a partial All Around is ranked only at a hosted meet (hosted: %s)',
  (isHosted, expectedRank) => {
    expect(listRanks({ isHosted, scores: { ...SCORES, 'Ann A': [9.5] } })).toEqual([
      expectedRank,
      '1',
      '2',
    ]);
  },
);

test('a gymnast with a partial All Around is still ranked on her events', () => {
  expect(listRanks({ scores: { ...SCORES, 'Ann A': [9.5] } }, {}, VAULT_ID)).toEqual([
    '1',
    '2',
    '3',
  ]);
});

test('an exhibition has no rank and takes none from others', () => {
  const routines = { 'Ann A': { [VAULT_ID]: { isExhibition: true } } };

  expect(listRanks({ routines }, {}, VAULT_ID)).toEqual(['', '1', '2']);
});

test('a routine that counts for another team is ranked at that team’s level', () => {
  const routines = { 'Bea B': { [VAULT_ID]: { teamId: 'northgate-varsity' } } };

  expect(listRanks({ routines }, BEA_AT_LEVEL_5, VAULT_ID)).toEqual(['1', '2', '3']);
});

describe('an official rank', () => {
  const entries = { 'Cat C': { officialRank: { position: 7, isTied: true } } };

  test('replaces the computed ranks of its column', () => {
    expect(listRanks({ entries })).toEqual(['', '', '7T']);
  });

  test('leaves other columns computed', () => {
    expect(listRanks({ entries }, {}, VAULT_ID)).toEqual(['1', '2', '3']);
  });
});
