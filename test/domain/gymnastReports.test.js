import {
  buildGymnastReports,
  buildMeetIndex,
  buildReportEmail,
  listParticipation,
  pickParticipation,
  REPORT_FORMATS,
} from '../../src/domain';
import { buildDataset, VAULT_ID } from '../support/buildDataset';
import { buildDisplay, listSortedRows } from '../support/domainHelpers';

// Ann competed for Westfield at the Opener, and has since moved to Northgate.
const DATASET = buildDataset({
  gymnasts: { 'Bea B': { school: 'Westfield' }, 'Cat C': { team: 'JV' } },
  meets: [
    {
      isHosted: true,
      scores: { 'Ann A': [9], 'Bea B': [9.875], 'Cat C': [7.125] },
      routines: {
        'Bea B': { [VAULT_ID]: { teamId: 'northgate-jv' } },
        'Cat C': { [VAULT_ID]: { teamId: 'northgate-varsity' } },
      },
    },
    {
      name: 'Opener',
      date: '2026-10-01',
      scores: { 'Ann A': [8] },
      entries: { 'Ann A': { teamId: 'westfield-varsity' } },
    },
  ],
});

function buildAnnsEmail(format, teamIds) {
  const meetIndex = buildMeetIndex(DATASET);
  const display = buildDisplay(DATASET);
  const participation = pickParticipation(listParticipation(DATASET.meets, meetIndex), {
    gymnastIds: ['ann-a'],
    meetIds: DATASET.meets.map((meet) => meet.id),
    teamIds,
  });
  const reports = buildGymnastReports(participation, {
    tables: display.tables,
    meetIndex,
    gymnasts: listSortedRows(DATASET, 'gymnasts'),
    events: listSortedRows(DATASET, 'events'),
  });
  return buildReportEmail(reports, [format], display);
}

test.each(REPORT_FORMATS)('one family’s %s has no other child’s name or score', (format) => {
  expect(JSON.stringify(buildAnnsEmail(format))).not.toMatch(/\b(Bea|Cat|9\.875|7\.125)\b/);
});

test('her rank at a hosted meet is among everyone there', () => {
  expect(buildAnnsEmail('txt').body).toContain('Vault 9.000 (place 2)');
});

test.each([
  [undefined, ['Vault 9.000', 'Vault 8.000']],
  [['northgate-varsity', 'northgate-jv'], ['Vault 9.000']],
  [['westfield-varsity'], ['Vault 8.000']],
])('an email for the teams %j has the scores %j', (teamIds, expectedScores) => {
  expect(buildAnnsEmail('txt', teamIds).body.match(/Vault [\d.]+/g)).toEqual(expectedScores);
});
