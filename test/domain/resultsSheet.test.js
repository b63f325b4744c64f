import {
  buildEventCodes,
  buildResultsSheet,
  formatEntryText,
  formatMeetSummaryText,
  formatReportsHtml,
  INITIAL_DATASET,
} from '../../src/domain';
import { i18n } from '../../src/i18n';
import {
  addRows,
  BARS_ID,
  buildDataset,
  buildMeetDataset,
  MEET_ID,
  patchDataset,
  VAULT_ID,
} from '../support/buildDataset';
import { buildDisplay, buildSheet } from '../support/domainHelpers';

const MEET_DAY = '2027-01-09';
const NEXT_DAY = '2027-01-10';

function buildDual() {
  const dataset = buildDataset({
    gymnasts: {
      'Cat C': { team: 'JV' },
      'Dee D': { school: 'Westfield' },
      'Eve E': { school: 'Westfield' },
    },
    meets: [
      {
        topN: 1,
        scores: {
          'Ann A': [9.5, null, 9],
          'Bea B': [9.9],
          'Cat C': [8, 8.5],
          'Dee D': [9],
          'Eve E': [7],
        },
        entries: { 'Ann A': { officialRank: { position: 4, isTied: true } } },
        routines: {
          'Ann A': { [BARS_ID]: { isScratched: true } },
          'Bea B': { [VAULT_ID]: { isExhibition: true } },
          'Cat C': { [BARS_ID]: { teamId: 'northgate-varsity' } },
        },
      },
    ],
  });
  const key = { meetId: MEET_ID, gender: 'F' };
  const deduction = {
    ...key,
    teamId: 'northgate-varsity',
    value: 300,
    occurrence: 1,
    reason: '<late>',
  };
  const typedTotal = { ...key, teamId: 'westfield-varsity', eventId: BARS_ID, value: 8800 };
  return addRows(addRows(dataset, 'deductions', [deduction]), 'teamTotals', [typedTotal]);
}

const DUAL = buildDual();

function buildHtml(dataset, options) {
  const display = buildDisplay(dataset);
  const report = buildResultsSheet(buildSheet(dataset), display.tables, {
    today: NEXT_DAY,
    ...options,
  });
  return formatReportsHtml([report], display);
}

const getFirstSection = (html) => html.match(/<section.*?<\/section>/s)[0];

const buildSummary = (today) =>
  formatMeetSummaryText(buildSheet(DUAL), { today }, buildDisplay(DUAL));

function buildEntryText(gymnastId, dataset = DUAL) {
  const { entries, meet, events } = buildSheet(dataset);
  return formatEntryText(
    entries.find(({ id }) => id === gymnastId),
    meet,
    events,
    buildDisplay(dataset),
  );
}

describe('the HTML', () => {
  test('opens with the team standings', () => {
    expect(getFirstSection(buildHtml(DUAL))).toMatch(
      /gold.*Northgate Varsity.*26\.700.*silver.*Westfield Varsity.*17\.800/s,
    );
  });

  test('has no standings for a single team', () => {
    expect(buildHtml(buildMeetDataset({ 'Ann A': [9], 'Bea B': [8] }))).not.toContain('Team total');
  });

  test('has no team rank while the meet is in progress', () => {
    const standingsHtml = getFirstSection(buildHtml(DUAL, { today: MEET_DAY }));
    expect(standingsHtml).toContain('Meet in progress');
    expect(standingsHtml).not.toMatch(/gold|silver|bronze/);
  });

  test.each([
    ['a deduction', 'Deduction −0.300 (&lt;late&gt;)'],
    ['a typed total', '8.800<small>total only</small>'],
    ['an exhibition', '9.900<small>EX</small>'],
    ['a scratch', '–<small>SCR</small>'],
    ['a routine for another team', '8.500<small>* 1</small>'],
  ])('marks %s', (_mark, expectedHtml) => {
    expect(buildHtml(DUAL)).toContain(expectedHtml);
  });

  test('ends with a key to the event codes and the marks in use', () => {
    const [, key] = buildHtml(DUAL).match(/<p class="key">(.*)<\/p>/);
    expect(key.replaceAll('\u00A0', ' ').split(' · ')).toEqual([
      'VT = Vault',
      'UB = Uneven Bars',
      'BB = Balance Beam',
      'FX = Floor',
      'AA = All Around',
      'T = Tie',
      'SCR = Scratch',
      '* = Counts for Northgate Varsity',
      'EX = Exhibition',
    ]);
  });

  test('names each routine in the key if they count for different teams', () => {
    const dataset = addRows(DUAL, 'routines', [
      { meetId: MEET_ID, gymnastId: 'ann-a', eventId: VAULT_ID, teamId: 'northgate-jv' },
    ]);
    expect(buildHtml(dataset)).toMatch(
      /Ann A, Vault: Counts for Northgate JV.*Cat C, Bars: Counts for Northgate Varsity/,
    );
  });
});

describe('the shared team results', () => {
  test('list the top three on an event, without exhibitions', () => {
    expect(buildSummary(NEXT_DAY)).toContain(
      '\nVault: 1. Ann A (Northgate Varsity) 9.500; 2. Dee D (Westfield Varsity) 9.000; 3. Cat C (Northgate JV) 8.000\n',
    );
  });

  test('list the All Around', () => {
    const dataset = buildMeetDataset({ 'Ann A': [9, 9, 9, 9], 'Bea B': [8, 8, 8, 8] });
    expect(
      formatMeetSummaryText(buildSheet(dataset), { today: MEET_DAY }, buildDisplay(dataset)),
    ).toContain('All Around: 1. Ann A (Northgate Varsity) 36.000; 2. Bea B');
  });

  test.each([
    '1. Northgate Varsity\nTeam total 26.700',
    'Deduction −0.300 (<late>)',
    'Bars 8.800 (total only)',
    'Ann A: Bars (Scratch)',
    'Bea B: Vault 9.900 (Exhibition)',
    'Cat C: Bars 8.500 (Counts for Northgate Varsity)',
  ])('include %j', (expectedText) => {
    expect(buildSummary(NEXT_DAY)).toContain(expectedText);
  });

  test('rank no team while the meet is in progress', () => {
    expect(buildSummary(MEET_DAY)).toMatch(/Meet in progress.*\n\nNorthgate Varsity\nTeam total/s);
  });
});

describe('a shared score', () => {
  test('carries the official ranks and a scratch', () => {
    const dataset = patchDataset(DUAL, 'scores', `${MEET_ID}.ann-a.0`, {
      officialRank: { position: 2, isTied: false },
    });
    expect(buildEntryText('ann-a', dataset).split('\n').slice(2)).toEqual([
      'Vault 9.500 (place 2)',
      'Uneven Bars (Scratch)',
      'Balance Beam 9.000',
      'All Around 18.500 (place 4T, partial)',
    ]);
  });

  test('has no All Around if its only score is an exhibition', () => {
    expect(buildEntryText('bea-b').split('\n').slice(2)).toEqual(['Vault 9.900 (Exhibition)']);
  });
});

test.each([
  [
    ['Tumbling', 'Tumbletrak'],
    ['TUMB', 'TUMK'],
  ],
  [['Beam Bonus'], ['BEBO']],
  [['Acro Agility'], ['ACAG']],
  [
    ['Tumbling', 'Tumblering', 'Tumbleswing'],
    ['TUMB', 'TUMG', 'TUM2'],
  ],
])('the custom events %j are headed %j', (names, expectedCodes) => {
  const customEvents = names.map((name) => ({ id: name, name }));
  const codes = buildEventCodes([...customEvents, ...INITIAL_DATASET.events], i18n.getFixedT('en'));
  expect(names.map((name) => codes[name])).toEqual(expectedCodes);
});
