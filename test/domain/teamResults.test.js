import { ALL_AROUND, buildTeamStandings, formatStandingsText, indexTables } from '../../src/domain';
import { buildMeetDataset, VAULT_ID } from '../support/buildDataset';
import { buildDisplay, buildSheet } from '../support/domainHelpers';

const NINES = [9, 9, 9, 9];

function buildStandings(scores, options, levelId = null) {
  const dataset = buildMeetDataset(scores, options);
  return buildTeamStandings(buildSheet(dataset), indexTables(dataset), levelId);
}

const buildFirstTeam = (...args) => buildStandings(...args)[0].teams[0];

test('exactly three scores count when third place is tied', () => {
  const team = buildFirstTeam({ 'A A': [9.5], 'B B': [9.4], 'C C': [9.3], 'D D': [9.3] });
  expect(team.columns[VAULT_ID]).toEqual({
    total: 28200,
    countedIds: ['a-a', 'b-b', 'c-c'],
    isIncomplete: false,
  });
});

test('a specialist counts in the team total but not in the team All Around', () => {
  const team = buildFirstTeam({ 'A A': NINES, 'B B': NINES, 'C C': NINES, 'D D': [9.8] });
  expect([team.total, team.columns[ALL_AROUND].total]).toEqual([108800, 108000]);
});

test('fewer than N scores are summed and flagged incomplete', () => {
  expect(buildFirstTeam({ 'A A': [9], 'B B': [8] }).columns[VAULT_ID]).toMatchObject({
    total: 17000,
    isIncomplete: true,
  });
});

test('an event outside the All Around has a total that the team total excludes', () => {
  const team = buildFirstTeam(
    { 'A A': [...NINES, 7] },
    { events: [{ name: 'Tumbling', gender: 'F', inAllAround: false }] },
  );
  expect([team.columns.tumbling.total, team.total]).toEqual([7000, 36000]);
});

test('a Mixed team has a separate Vault for each gender', () => {
  const [women, men] = buildStandings(
    { 'A A': [9], 'B B': [null, null, null, 13] },
    { gymnasts: { 'B B': { gender: 'M' } } },
  );
  expect(women.teams[0]).toMatchObject({ total: 9000, columns: { [VAULT_ID]: { total: 9000 } } });
  expect(men.teams[0]).toMatchObject({
    total: 13000,
    columns: { 'event-m-vault': { total: 13000 } },
  });
});

test('the team total ranks the teams even if the All Around disagrees', () => {
  const scores = { 'A A': [9, 9], 'B B': [5], 'C C': [5], 'D D': [null, 5], 'E E': [null, 5] };
  const [{ teams }] = buildStandings(scores, { gymnasts: { 'A A': { team: 'JV' } } });
  expect(teams.map((team) => [team.name, team.total, team.columns[ALL_AROUND].total])).toEqual([
    ['Northgate Varsity', 20000, 15000],
    ['Northgate JV', 18000, 18000],
  ]);
});

test('the level filter excludes other levels from the totals', () => {
  const gymnasts = { 'B B': { levelId: 'level-4' } };
  expect(buildFirstTeam({ 'A A': [9], 'B B': [8] }, { gymnasts }, 'level-4').total).toBe(8000);
});

test('shared standings state that levels are ranked together', () => {
  const dataset = buildMeetDataset(
    { 'A A': [9], 'B B': [8] },
    { gymnasts: { 'B B': { levelId: 'level-4' } } },
  );
  const divisions = buildTeamStandings(buildSheet(dataset), indexTables(dataset), null);
  expect(formatStandingsText(divisions, dataset.meets[0], buildDisplay(dataset))).toContain(
    'Women · All levels ranked together\n\n1. Northgate Varsity\nTeam total 17.000 (incomplete)',
  );
});
