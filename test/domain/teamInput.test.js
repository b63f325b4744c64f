import { formatTeamName, parseTeamDeduction, parseTeamTotal, planOpponent } from '../../src/domain';
import { applyChanges, buildDisplay, createContext } from '../support/domainHelpers';
import { DUAL_DATASET } from '../support/dualDataset';

test.each(['0.3', '.3', ',3', ' 0,300 '])('the deduction "%s" is three tenths', (text) => {
  expect(parseTeamDeduction(text)).toEqual({ value: 300 });
});

test.each(['', '.', '0', '300', '0.0001', '1e1'])('the deduction "%s" is refused', (text) => {
  expect(parseTeamDeduction(text).errorKey).toBe('deductions.invalid');
});

test.each([
  ['34.925', 34925],
  ['80', 80000],
  ['', null],
])('the total "%s" of four scores has the value %s', (text, expectedValue) => {
  expect(parseTeamTotal(text, 4)).toEqual({ value: expectedValue });
});

test.each(['349', '80.001', '34.9251', '3.4.9'])(
  'the total "%s" of four scores is refused',
  (text) => {
    expect(parseTeamTotal(text, 4).errorKey).toBe('teamTotals.invalid');
  },
);

describe('an opponent', () => {
  const BOTH_TEAM_IDS = ['northgate-varsity', 'northgate-jv'];
  const planTeams = (text, selectedTeamIds) =>
    planOpponent({ text, selectedTeamIds }, buildDisplay(DUAL_DATASET), createContext());

  test.each([
    ['Elm Park', ['northgate-varsity'], ['Elm Park Varsity']],
    ['Elm Park', BOTH_TEAM_IDS, ['Elm Park Varsity', 'Elm Park JV']],
    [' Elm Park  jv', BOTH_TEAM_IDS, ['Elm Park JV']],
    ['Elm Park', [], ['Elm Park Women']],
    ['Westfield', ['northgate-jv'], ['Westfield JV']],
    ['Westfield', [], ['Westfield Varsity', 'Westfield JV']],
  ])('typed as "%s" against %j fields %j', (text, selectedTeamIds, expectedNames) => {
    const { teamIds, changes } = planTeams(text, selectedTeamIds);
    const { tables } = buildDisplay(applyChanges(DUAL_DATASET, changes));
    expect(teamIds.map((id) => formatTeamName(tables.teams[id], tables))).toEqual(expectedNames);
  });

  test('that is on the roster is not created again', () => {
    expect(planTeams('westfield jv', BOTH_TEAM_IDS)).toEqual({
      teamIds: ['westfield-jv'],
      changes: {},
    });
  });
});
