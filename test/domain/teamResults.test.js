import {
  buildPublishedStandings,
  buildTeamStandings,
  EACH_GROUP,
  formatRank,
  indexTables,
} from '../../src/domain';
import {
  addRows,
  buildDataset,
  buildMeetDataset,
  MEET_ID,
  VAULT_ID,
} from '../support/buildDataset';
import { buildSheet } from '../support/domainHelpers';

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
  expect([team.total, team.allAround.total]).toEqual([108800, 108000]);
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
  expect(teams.map((team) => [team.name, team.total, team.allAround.total])).toEqual([
    ['Northgate Varsity', 20000, 15000],
    ['Northgate JV', 18000, 18000],
  ]);
});

test('the level filter excludes other levels from the totals', () => {
  const gymnasts = { 'B B': { levelId: 'level-4' } };
  expect(buildFirstTeam({ 'A A': [9], 'B B': [8] }, { gymnasts }, 'level-4').total).toBe(8000);
});

describe('ranking', () => {
  const GYMNASTS = {
    'A A': { school: 'East' },
    'B B': { school: 'West' },
    'C C': { school: 'East', team: 'JV', levelId: 'level-4' },
    'D D': { school: 'West', team: 'JV', levelId: 'level-4' },
  };
  const SCORES = { 'A A': [9], 'B B': [8], 'C C': [8.5], 'D D': [7] };
  const EAST = { meetId: MEET_ID, teamId: 'east-varsity', gender: 'F' };

  const buildMeet = (meet, gymnasts) =>
    buildDataset({ gymnasts: { ...GYMNASTS, ...gymnasts }, meets: [{ scores: SCORES, ...meet }] });

  const describeStandings = (dataset, levelFilter) =>
    buildTeamStandings(buildSheet(dataset), indexTables(dataset), levelFilter).map(({ teams }) =>
      teams.map(({ rank, name, total }) => `${formatRank(rank)} ${name} ${total}`.trim()),
    );

  test('varsity never meets JV', () => {
    expect(describeStandings(buildMeet())).toEqual([
      ['1 East Varsity 9000', '2 West Varsity 8000'],
      ['1 East JV 8500', '2 West JV 7000'],
    ]);
  });

  test('teams that share a level through another team are ranked together', () => {
    const dataset = buildMeet(
      { scores: { ...SCORES, 'E E': [1] } },
      { 'E E': { school: 'West', levelId: 'level-4' } },
    );

    expect(describeStandings(dataset).map((teams) => teams.length)).toEqual([4]);
  });

  test('"Each group" splits a team by level', () => {
    const dataset = buildMeet(
      { scores: { ...SCORES, 'E E': [1] } },
      { 'E E': { school: 'West', levelId: 'level-4' } },
    );

    expect(describeStandings(dataset, EACH_GROUP)).toEqual([
      ['1 East Varsity 9000', '2 West Varsity 8000'],
      ['1 East JV 8500', '2 West JV 7000', '3 West Varsity 1000'],
    ]);
  });

  test('"Each group" is published from the lowest level, like the awards', () => {
    const dataset = buildMeet();
    const { standingsList } = buildPublishedStandings(buildSheet(dataset), indexTables(dataset), {
      levelFilter: EACH_GROUP,
      today: '2027-02-01',
    });

    expect(standingsList.map(({ levelIds }) => levelIds)).toEqual([['level-4'], ['level-7']]);
  });

  test('a meet can rank all levels together', () => {
    expect(describeStandings(buildMeet({ ranksLevelsTogether: true }))[0][1]).toBe(
      '2 East JV 8500',
    );
  });

  test.each([
    [false, 'East Varsity 9000'],
    [true, '1 East Varsity 9000'],
  ])('the only team is ranked only at a hosted meet (hosted: %s)', (isHosted, expectedText) => {
    expect(describeStandings(buildMeet({ isHosted, scores: { 'A A': [9] } }))).toEqual([
      [expectedText],
    ]);
  });

  test('a routine can count for another team', () => {
    const routines = { 'D D': { [VAULT_ID]: { teamId: 'west-varsity' } } };

    expect(describeStandings(buildMeet({ routines }))).toEqual([
      ['1 West Varsity 15000', '2 East Varsity 9000'],
      ['East JV 8500'],
    ]);
  });

  test('an exhibition is in no team total', () => {
    const meet = {
      scores: { ...SCORES, 'E E': [9.9] },
      routines: { 'E E': { [VAULT_ID]: { isExhibition: true } } },
    };

    expect(describeStandings(buildMeet(meet, { 'E E': { school: 'West' } }))[0][1]).toBe(
      '2 West Varsity 8000',
    );
  });

  test('a deduction comes off the team total', () => {
    const dataset = addRows(buildMeet(), 'deductions', [{ ...EAST, value: 1100, occurrence: 1 }]);

    expect(describeStandings(dataset)[0]).toEqual(['1 West Varsity 8000', '2 East Varsity 7900']);
  });

  test('a team with typed totals only is ranked with the teams of its name', () => {
    const withOpponent = addRows(buildMeet({}, { 'E E': { school: 'North' } }), 'teams', [
      { schoolId: 'north', name: 'JV', gender: 'F' },
    ]);
    const dataset = addRows(withOpponent, 'teamTotals', [
      { ...EAST, teamId: 'teams-0', eventId: VAULT_ID, value: 25000 },
    ]);

    expect(describeStandings(dataset)[1]).toEqual([
      '1 North JV 25000',
      '2 East JV 8500',
      '3 West JV 7000',
    ]);
  });
});

test('the team All Around is flagged when it holds a partial All Around', () => {
  expect(buildFirstTeam({ 'A A': NINES, 'B B': [9] }).allAround.hasPartial).toBe(true);
});
