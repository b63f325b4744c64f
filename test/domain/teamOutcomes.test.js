import {
  buildMeetResult,
  buildScoreboards,
  buildTeamStandings,
  formatMeetResult,
  formatOrdinal,
  formatScoreboardStatus,
  formatScoreboardText,
  formatTeamOutcome,
} from '../../src/domain';
import { addRows, buildDataset, buildMeetDataset, MEET_ID } from '../support/buildDataset';
import { buildDisplay, buildSheet } from '../support/domainHelpers';
import { DUAL_DATASET } from '../support/dualDataset';

const { t } = buildDisplay(DUAL_DATASET);

/** A meet with one gymnast for each school of `{ [schoolName]: points[] }`. */
function buildSchoolMeet(pointsBySchool) {
  const mapSchools = (getValue) =>
    Object.fromEntries(Object.keys(pointsBySchool).map((name) => [`Ann ${name}`, getValue(name)]));
  return buildDataset({
    gymnasts: mapSchools((school) => ({ school })),
    meets: [{ topN: 1, scores: mapSchools((school) => pointsBySchool[school]) }],
  });
}

const addOfficialRank = (dataset, teamId, position) =>
  addRows(dataset, 'teamEntries', [
    { meetId: MEET_ID, teamId, gender: 'F', officialRank: { position, isTied: false } },
  ]);

describe('the scoreboard', () => {
  const listScoreboards = (dataset, isInProgress = true) =>
    buildScoreboards(buildSheet(dataset), buildDisplay(dataset).tables, isInProgress);

  test.each([
    [{ Elm: [8.5], Oak: [9.25] }, 'Elm\u00A08.500 · Oak\u00A09.250', 'Oak leads by 0.750'],
    [{ Elm: [9], Oak: [9] }, 'Elm\u00A09.000 · Oak\u00A09.000', 'Tied: Elm, Oak'],
    [{ Elm: [8, 8], Oak: [9] }, 'Elm\u00A016.000\u00A0(2) · Oak\u00A09.000\u00A0(1)', ''],
    [{ Elm: [8], Oak: [] }, 'Elm\u00A08.000\u00A0(1) · Oak\u00A0–', ''],
  ])('of %j in progress reads "%s" with the status "%s"', (points, text, status) => {
    const [scoreboard] = listScoreboards(buildSchoolMeet(points));
    expect([formatScoreboardText(scoreboard), formatScoreboardStatus(scoreboard, t)]).toEqual([
      text,
      status,
    ]);
  });

  test('names the winner once the meet is over', () => {
    const [scoreboard] = listScoreboards(buildSchoolMeet({ Elm: [8, 8], Oak: [9] }), false);
    expect(formatScoreboardStatus(scoreboard, t)).toBe('Elm won by 7.000');
  });

  test('follows an official rank over the totals', () => {
    const dataset = addOfficialRank(buildSchoolMeet({ Elm: [8], Oak: [9] }), 'elm-varsity', 1);
    expect(formatScoreboardStatus(listScoreboards(dataset, false)[0], t)).toBe('Elm won');
  });

  test.each([
    [1, 0],
    [4, 1],
    [5, 0],
  ])('of %i teams is shown %i times', (teamCount, expectedCount) => {
    const schools = ['Ash', 'Elm', 'Fir', 'Oak', 'Yew'].slice(0, teamCount);
    const dataset = buildSchoolMeet(Object.fromEntries(schools.map((name) => [name, [9]])));
    expect(listScoreboards(dataset)).toHaveLength(expectedCount);
  });

  test('omits the words that long names share from its text', () => {
    const [scoreboard] = listScoreboards(
      buildSchoolMeet({ 'Northgate High School': [8], 'Westfield High School': [9] }),
    );
    expect(formatScoreboardText(scoreboard)).toBe('Northgate\u00A08.000 · Westfield\u00A09.000');
  });

  test.each([
    ['Mount Vernon', 'Mount\u00A0Vernon'],
    ['Our Lady of the Lakes', 'Our Lady of the Lakes'],
  ])('allows a line break within "%s" only if the name is long', (name, expectedName) => {
    const [scoreboard] = listScoreboards(buildSchoolMeet({ Elm: [8], [name]: [9] }));
    expect(formatScoreboardText(scoreboard)).toBe(`Elm\u00A08.000 · ${expectedName}\u00A09.000`);
  });

  test('names two teams of one school by team', () => {
    const dataset = buildMeetDataset(
      { 'Ann Lee': [8], 'Bo Kim': [9] },
      { gymnasts: { 'Ann Lee': { team: 'Blue' }, 'Bo Kim': { team: 'Gold' } } },
    );
    expect(formatScoreboardText(listScoreboards(dataset)[0])).toBe(
      'Blue\u00A08.000 · Gold\u00A09.000',
    );
  });
});

describe('a team’s outcome', () => {
  function listOutcomes(dataset) {
    const [standings] = buildTeamStandings(buildSheet(dataset), buildDisplay(dataset).tables);
    return standings.teams.map((team) => formatTeamOutcome(team, standings, t));
  }

  test.each([
    [{ Elm: [9] }, ['']],
    [{ Elm: [9.15], Oak: [8] }, ['Won by 1.150', 'Lost by 1.150']],
    [{ Elm: [9], Oak: [9] }, ['Tied for 1st', 'Tied for 1st']],
    [{ Ash: [9], Elm: [8], Oak: [7] }, ['Won by 1.000', '2nd of 3', '3rd of 3']],
  ])('for %j is %j', (points, expectedOutcomes) => {
    expect(listOutcomes(buildSchoolMeet(points))).toEqual(expectedOutcomes);
  });

  test('with an official rank claims neither a margin nor a field size', () => {
    const dataset = addOfficialRank(buildSchoolMeet({ Elm: [9], Oak: [8] }), 'elm-varsity', 1);
    expect(listOutcomes(dataset)).toEqual(['1st place', '']);
  });
});

test('ordinals follow the English rule for teens', () => {
  const ordinals = [4, 11, 13, 21, 22, 112].map((position) => formatOrdinal(position, t));
  expect(ordinals).toEqual(['4th', '11th', '13th', '21st', '22nd', '112th']);
});

describe('a meet’s result', () => {
  function describeResult(dataset, followedIds = []) {
    const sheet = buildSheet(dataset);
    const { tables } = buildDisplay(dataset);
    const followedGymnasts = followedIds.map((id) => tables.gymnasts[id]);
    const standingsList = buildTeamStandings(sheet, tables);
    const result = buildMeetResult(sheet, standingsList, followedGymnasts, tables);
    return [formatMeetResult(result, t), result.total];
  }

  test.each([
    [{ Elm: [9] }, 'Ann Elm · Level 7', 9000],
    [{ Elm: [9.15], Oak: [8] }, 'Elm by 1.150', 9150],
    [{ Elm: [9], Oak: [9] }, 'Tied: Elm, Oak', 9000],
    [{ Ash: [7], Elm: [8], Oak: [9] }, 'Oak won · 3 teams', 9000],
  ])('for %j is "%s"', (points, expectedText, expectedTotal) => {
    expect(describeResult(buildSchoolMeet(points))).toEqual([expectedText, expectedTotal]);
  });

  test('names the level where several have a winner', () => {
    expect(describeResult(DUAL_DATASET)).toEqual(['Northgate by 0.100 · Level 7', 69800]);
  });

  test('is a followed gymnast’s All Around', () => {
    expect(describeResult(DUAL_DATASET, ['tessa-chen'])).toEqual(['Tessa Chen · Level 7', 33600]);
  });

  test('lists several followed gymnasts', () => {
    expect(describeResult(DUAL_DATASET, ['tessa-chen', 'lena-park'])).toEqual([
      'Tessa 33.600 · Lena 27.900',
      null,
    ]);
  });

  test('is the total of the only team, which has not won', () => {
    const scores = { 'Ann Lee': [9, 9, 9, 9], 'Bo Kim': [8, 8, 8, 8] };
    const dataset = buildDataset({ meets: [{ topN: 2, scores }] });
    expect(describeResult(dataset)).toEqual(['Northgate Varsity', 68000]);
  });

  test('is the best All Around if the only team is incomplete', () => {
    const dataset = buildMeetDataset({ 'Ann Lee': [8, 8, 8, 8], 'Bo Kim': [9, 9, 9, 9] });
    expect(describeResult(dataset)).toEqual(['Bo Kim · Level 7', 36000]);
  });

  test.each([{ gender: 'M' }, { levelId: 'level-4' }])(
    'has both All Arounds if one gymnast has %j',
    (fields) => {
      const dataset = buildMeetDataset(
        { 'Ann Lee': [8, 8, 8, 8], 'Bo Kim': [9, 9, 9, 9] },
        { gymnasts: { 'Bo Kim': fields } },
      );
      expect(describeResult(dataset)).toEqual(['Bo 36.000 · Ann 32.000', null]);
    },
  );
});
