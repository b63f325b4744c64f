import { buildGymnastReport, buildMeetReport, buildReportEmail } from '../../src/domain';
import { BARS_ID, buildDataset, MAYA_ID, patchDataset, VAULT_ID } from '../support/buildDataset';
import { buildDisplay, buildSheet } from '../support/domainHelpers';
import { findEntry, planImport } from '../support/spreadsheetHelpers';

const FIFTH = { position: 5, isTied: false };
const GYMNASTS = {
  'Maya Alvarez': {},
  'Ann Lee': { team: 'JV' },
  'Nora Brandt': { school: 'Ridgeview' },
  'Zoe Park': { school: 'Ridgeview', levelId: 'level-elite' },
  'Leo Sol': { team: 'Boys', gender: 'M' },
};
const SCORES = {
  'Maya Alvarez': [9, 9, 9, 9],
  'Ann Lee': [8.5, null, 8, 0],
  'Nora Brandt': [9.5, 9.5, 9, 9.5],
  'Zoe Park': [13, 13, 13, 13],
};

const buildMeet = (fields, events) =>
  buildDataset({ gymnasts: GYMNASTS, events, meets: [{ scores: SCORES, ...fields }] });

const writeCsv = (reports, dataset, locale) =>
  buildReportEmail(reports, ['csv'], buildDisplay(dataset, locale)).files[0];

const writeMeetCsv = (dataset, locale, options) =>
  writeCsv(
    [buildMeetReport(buildSheet(dataset), buildDisplay(dataset).tables, options)],
    dataset,
    locale,
  );

const importFile = ({ name, text }, options) => planImport(text, { fileName: name, ...options });

const listOfficialRanks = ({ scores, entries }) =>
  [...scores, ...entries].map((row) => row.officialRank).filter(Boolean);

describe.each(['en', 'es'])('a report in %s', (locale) => {
  const MEETS = [
    ['one gender', buildMeet()],
    ['both genders', buildMeet({ scores: { ...SCORES, 'Leo Sol': [12, 11, 12, 13, 12, 11] } })],
    ['levels ranked together', buildMeet({ ranksLevelsTogether: true })],
    [
      'a hosted meet',
      buildMeet({ isHosted: true, entries: { 'Ann Lee': { division: 'Jr A', number: '7' } } }),
    ],
    ['an official rank', buildMeet({ entries: { 'Maya Alvarez': { officialRank: FIFTH } } })],
    [
      'an event that was not contested',
      buildMeet({
        excludedEventIds: [VAULT_ID],
        scores: { 'Maya Alvarez': [null, 9, 9, 9], 'Ann Lee': [null, 8, 8, 8] },
      }),
    ],
    [
      'marks',
      buildMeet({
        routines: {
          'Maya Alvarez': { [VAULT_ID]: { isExhibition: true } },
          'Ann Lee': {
            [VAULT_ID]: { teamId: 'northgate-varsity' },
            [BARS_ID]: { isScratched: true },
          },
        },
      }),
    ],
    [
      'custom events',
      buildMeet({ scores: { 'Maya Alvarez': [9, 9, 9, 9, 7, 6], 'Ann Lee': [8, 8, 8, 8, 8, 8] } }, [
        { name: 'Bars', gender: 'F', inAllAround: true },
        { name: 'Tumbling', gender: 'Both', inAllAround: false },
      ]),
    ],
  ];

  test.each(MEETS)('with %s gives the same report on another phone', (_description, dataset) => {
    const file = writeMeetCsv(dataset, locale);
    const plan = importFile(file);
    expect([...plan.skippedRows, ...plan.notes]).toEqual([]);
    expect(writeMeetCsv(plan.dataset, locale)).toEqual(file);
  });

  test.each(MEETS)('with %s changes nothing on its own phone', (_description, dataset) => {
    expect(importFile(writeMeetCsv(dataset, locale), { dataset }).mergePlan.isIdentical).toBe(true);
  });

  test('of several meets keeps their dates and official ranks', () => {
    const dataset = buildDataset({
      meets: [
        { scores: SCORES, entries: { 'Maya Alvarez': { officialRank: FIFTH } } },
        { name: 'Opener', date: '2026-10-03', scores: SCORES },
      ],
    });
    const reports = dataset.meets.map((meet) =>
      buildGymnastReport(
        buildSheet(dataset, meet),
        buildDisplay(dataset).tables,
        new Set([MAYA_ID]),
      ),
    );
    const imported = importFile(writeCsv(reports, dataset, locale)).dataset;
    expect(imported.meets.map(({ date }) => date)).toEqual(['2027-01-09', '2026-10-03']);
    expect(listOfficialRanks(imported)).toEqual([FIFTH]);
  });
});

describe('computed ranks do not become official', () => {
  test('in a whole report', () => {
    expect(listOfficialRanks(importFile(writeMeetCsv(buildMeet())).dataset)).toEqual([]);
  });

  test('in the report of one team', () => {
    const file = writeMeetCsv(buildMeet(), 'en', { teamId: 'northgate-varsity' });
    expect(listOfficialRanks(importFile(file).dataset)).toEqual([]);
  });

  test('when a school is left out of the import', () => {
    const file = writeMeetCsv(buildMeet());
    const [team] = importFile(file).schools.find(({ name }) => name === 'Ridgeview').teams;
    expect(listOfficialRanks(importFile(file, { excludedIds: [team.id] }).dataset)).toEqual([]);
  });
});

test('the ranks in the report of one team are kept on request', () => {
  const file = writeMeetCsv(buildMeet(), 'en', { teamId: 'northgate-varsity' });
  const { dataset } = importFile(file, { keepsRanks: true });
  expect(findEntry(dataset, 'Maya Alvarez').officialRank).toEqual({ position: 2, isTied: false });
});

test('the report of one gymnast names its meet without her', () => {
  const file = writeMeetCsv(buildMeet({ scores: { 'Maya Alvarez': [9] } }));
  expect(importFile(file).dataset.meets).toMatchObject([
    { name: 'Winter Classic', date: '2027-01-09' },
  ]);
});

test('an old report still matches a gymnast who has changed teams', () => {
  const dataset = patchDataset(buildMeet(), 'gymnasts', MAYA_ID, { teamId: 'northgate-jv' });
  expect(importFile(writeMeetCsv(dataset), { dataset }).mergePlan.isIdentical).toBe(true);
});

test.each([
  'Place (all levels together),First name,Last name,School,Team,Level,Vault,Uneven Bars,Balance Beam,Floor,All Around,Partial',
  'Puesto,Nombre,Apellido,Escuela,Equipo,Nivel,Salto,Barras asimétricas,Viga de equilibrio,Suelo,General,Parcial',
])('a report of release 1.0 gives its scores and no rank: %s', (header) => {
  const { dataset } = planImport([
    header,
    '4,Ivy,Stone,Elm,A,Level 3,9.000,0.000,8.000,8.500,25.500,',
  ]);
  expect(Object.values(findEntry(dataset, 'Ivy Stone').values)).toEqual([9000, 0, 8000, 8500]);
  expect(listOfficialRanks(dataset)).toEqual([]);
});
