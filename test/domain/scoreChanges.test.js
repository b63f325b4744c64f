import { buildScoreChanges } from '../../src/domain';
import { BARS_ID, buildMeetDataset, VAULT_ID } from '../support/buildDataset';
import { createContext } from '../support/domainHelpers';

const {
  meets: [meet],
  gymnasts: [gymnast],
  scores,
} = buildMeetDataset({ 'Maya Alvarez': [9.5, 9.2] });
const [vaultScore, barsScore] = scores;
const NEW_AFFILIATION = { teamId: 'other-team', levelId: 'level-8' };

const buildChanges = (input, now = 5000) =>
  buildScoreChanges({ meet, gymnast, scores, values: {}, ...input }, createContext(now));

test('editing Bars writes no other score', () => {
  const changes = buildChanges({ values: { [VAULT_ID]: 9500, [BARS_ID]: 9300 } });
  expect(changes).toEqual({ meets: [], scores: [{ ...barsScore, value: 9300, updatedAt: 5000 }] });
});

test('clearing a score marks its row deleted', () => {
  expect(buildChanges({ values: { [VAULT_ID]: null } }).scores).toEqual([
    { ...vaultScore, deleted: true, updatedAt: 5000 },
  ]);
});

test('a blank field creates no row', () => {
  expect(buildChanges({ values: { 'event-f-floor': null } }).scores).toEqual([]);
});

test('a correction on a slow clock still increases updatedAt', () => {
  expect(buildChanges({ values: { [VAULT_ID]: 9000 } }, 1).scores[0].updatedAt).toBe(1001);
});

test('a new score takes the team and level of her other scores in the meet', () => {
  const changes = buildChanges({
    gymnast: { ...gymnast, ...NEW_AFFILIATION },
    values: { 'event-f-floor': 0 },
  });
  expect(changes.scores).toMatchObject([
    { value: 0, teamId: 'northgate-varsity', levelId: 'level-7' },
  ]);
});

test('a corrected affiliation applies to all her scores', () => {
  expect(buildChanges({ affiliation: NEW_AFFILIATION }).scores).toMatchObject([
    NEW_AFFILIATION,
    NEW_AFFILIATION,
  ]);
});

test('a corrected team joins the meet', () => {
  expect(buildChanges({ affiliation: NEW_AFFILIATION }).meets[0].teamIds).toEqual([
    'northgate-varsity',
    'other-team',
  ]);
});
