import {
  ALL_AROUND,
  EVERYONE,
  formatAwardGroupName,
  formatAwardsHtml,
  formatMissingRoutines,
  formatRank,
  formatScoreCardsHtml,
  formatTeamAndLevel,
  listAwardLines,
  listCeremonyGroups,
  TEAM_TOTAL,
  TOP_HALF,
} from '../../src/domain';
import { i18n } from '../../src/i18n';
import { BARS_ID, buildDataset, VAULT_ID } from '../support/buildDataset';
import { buildDisplay, buildSheet } from '../support/domainHelpers';

const MEET_DAY = '2027-01-09';

const fillSheet = (vaultPoints) => [vaultPoints, 9, 9, 9];

const FIVE_SCORES = {
  'Ann A': fillSheet(9.5),
  'Bea B': fillSheet(9.4),
  'Cat C': fillSheet(9),
  'Dee D': fillSheet(9),
  'Eve E': fillSheet(8),
};

function buildCeremony(meet, gymnasts) {
  const dataset = buildDataset({ gymnasts, meets: [{ isHosted: true, ...meet }] });
  const display = buildDisplay(dataset);
  const sheet = buildSheet(dataset);
  return { sheet, display, groups: listCeremonyGroups(sheet, display.tables, MEET_DAY) };
}

const describeLines = (group, columnId, depth, display) =>
  listAwardLines(group, columnId, depth, display).map(
    ({ rank, name }) => `${formatRank(rank)} ${name}`,
  );

test.each([
  [2, ['2 Bea B', '1 Ann A']],
  [3, ['3T Dee D', '3T Cat C', '2 Bea B', '1 Ann A']],
  [TOP_HALF, ['3T Dee D', '3T Cat C', '2 Bea B', '1 Ann A']],
  [EVERYONE, ['5 Eve E', '3T Dee D', '3T Cat C', '2 Bea B', '1 Ann A']],
])('a depth of %s reads out %j', (depth, expectedLines) => {
  const { groups, display } = buildCeremony({ scores: FIVE_SCORES });
  expect(describeLines(groups[0], VAULT_ID, depth, display)).toEqual(expectedLines);
});

test('absent gymnasts do not enlarge the top half', () => {
  const { groups, display } = buildCeremony({
    scores: { 'Ann A': fillSheet(9), 'Bea B': fillSheet(8) },
    entries: { 'Cat C': { isAbsent: true } },
  });
  expect(describeLines(groups[0], ALL_AROUND, TOP_HALF, display)).toEqual(['1 Ann A']);
});

test.each([
  [
    false,
    ['Level 4', 'Level 4 · Teams', 'Level 7 · Junior', 'Level 7 · Senior', 'Level 7 · Teams'],
  ],
  [true, ['Women', 'Junior', 'Senior', 'Women · Teams']],
])(
  'teams follow their divisions (levels ranked together: %s)',
  (ranksLevelsTogether, expectedNames) => {
    const { groups, display } = buildCeremony(
      {
        ranksLevelsTogether,
        scores: { 'Ann A': [9], 'Bea B': [9], 'Cat C': [9] },
        entries: { 'Ann A': { division: 'Senior' }, 'Bea B': { division: 'Junior' } },
      },
      { 'Cat C': { levelId: 'level-4' } },
    );
    expect(groups.map((group) => formatAwardGroupName(group, groups, display))).toEqual(
      expectedNames,
    );
  },
);

test('a routine for another team is awarded at that team’s level', () => {
  const { groups, display } = buildCeremony(
    {
      scores: { 'Ann A': [9], 'Bea B': [9.5] },
      routines: { 'Bea B': { [VAULT_ID]: { teamId: 'northgate-varsity' } } },
    },
    { 'Bea B': { team: 'JV', levelId: 'level-4' } },
  );
  const varsityGroup = groups.find(({ levelId }) => levelId === 'level-7');
  expect(describeLines(varsityGroup, VAULT_ID, EVERYONE, display)).toEqual(['2 Ann A', '1 Bea B']);
});

test('a scratch, an absence and another group’s routines are not missing', () => {
  const { groups, display } = buildCeremony({
    scores: { 'Ann A': [9, null, 9] },
    routines: { 'Ann A': { [BARS_ID]: { isScratched: true } } },
    entries: { 'Bea B': { isAbsent: true }, 'Cat C': { division: 'Senior' } },
  });
  expect(formatMissingRoutines(groups[0].missingRoutines, display.t)).toBe(
    '1 routine still missing: Ann A (Floor)',
  );
});

test('teams are ranked only at the levels that have finished', () => {
  const { groups, display } = buildCeremony(
    { scores: { 'Ann A': fillSheet(9), 'Bea B': [9] } },
    { 'Ann A': { levelId: 'level-4' } },
  );
  const teamGroups = groups.filter((group) => group.isTeamGroup);
  expect(teamGroups.map((group) => describeLines(group, TEAM_TOTAL, EVERYONE, display))).toEqual([
    ['1 Northgate Varsity'],
    [],
  ]);
});

describe('the printed pages', () => {
  const { sheet, groups, display } = buildCeremony({
    scores: { 'Ann <i>A': fillSheet(9.5), 'Bea B': [9] },
    entries: { 'Ann <i>A': { division: '<i>', number: '<i>' }, 'Bea B': { division: '<i>' } },
  });
  const awardsHtml = formatAwardsHtml({ meet: sheet.meet, groups, depth: EVERYONE }, display);
  const cardsHtml = formatScoreCardsHtml(sheet, groups, display);

  test('list first place last', () => {
    expect(awardsHtml.match(/<section>.*?<\/section>/s)[0]).toMatch(/Vault.*Bea B.*Ann/s);
  });

  test('warn of missing routines', () => {
    expect(awardsHtml).toContain('3 routines still missing: Bea B (Bars, Beam, Floor)');
  });

  test('have one card per gymnast, with her scores and ranks', () => {
    expect(cardsHtml.split('<div class="card">').slice(1)).toEqual([
      expect.stringMatching(/Ann.*\n.*\n.*Vault.*9\.500.*"gold">1</),
      expect.stringMatching(/Bea.*\n.*\n.*Vault.*9\.000.*"silver">2</),
    ]);
  });

  test('escape the user’s text', () => {
    expect(awardsHtml + cardsHtml).not.toContain('<i>');
  });
});

test.each([
  ['Level 7', 'Northgate'],
  ['Varsity', 'Northgate Varsity'],
])('a Level 7 winner of the team %j is announced for %j', (team, expectedDetail) => {
  const { groups, display } = buildCeremony({ scores: { 'Ann A': [9] } }, { 'Ann A': { team } });
  expect(listAwardLines(groups[0], VAULT_ID, 1, display)[0].detail).toBe(expectedDetail);
});

test('a team with the English name of its level does not repeat the level in Spanish', () => {
  const { sheet, display } = buildCeremony({}, { 'Ann A': { team: 'Level 7' } });
  expect(formatTeamAndLevel(sheet.entries[0], display.tables, i18n.getFixedT('es'))).toBe(
    'Northgate Level 7',
  );
});
