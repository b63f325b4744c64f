import { assert, constantFrom, property, string } from 'fast-check';
import {
  buildMeetReport,
  buildReportEmail,
  formatMarksCell,
  indexTables,
  normalizeName,
  parseCsv,
  parseMarksCell,
} from '../../src/domain';
import { BARS_ID, buildDataset, VAULT_ID } from '../support/buildDataset';
import { buildDisplay, buildSheet } from '../support/domainHelpers';

const DATASET = buildDataset({
  gymnasts: { 'Ann A': { team: 'JV' } },
  meets: [
    {
      scores: { 'Ann A': [9], 'Bea B': [8] },
      entries: { 'Ann A': { division: 'Junior', number: '101' } },
      routines: {
        'Ann A': { [VAULT_ID]: { teamId: 'northgate-varsity' }, [BARS_ID]: { isScratched: true } },
        'Bea B': { [VAULT_ID]: { isExhibition: true } },
      },
    },
  ],
});

function listLastCsvColumns(locale) {
  const report = buildMeetReport(buildSheet(DATASET), indexTables(DATASET));
  const { files } = buildReportEmail([report], ['csv'], buildDisplay(DATASET, locale));
  return parseCsv(files[0].text, ',').map(({ fields }) => fields.slice(-3));
}

test('the CSV ends with the division, number and marks', () => {
  expect(listLastCsvColumns('en')).toEqual([
    ['Division', 'Number', 'Marks'],
    ['Junior', '101', 'Vault: → Northgate / Varsity; Uneven Bars: SCR'],
    ['', '', 'Vault: EX'],
  ]);
});

test('the marks of a Spanish CSV parse without translation', () => {
  const [, ...rows] = listLastCsvColumns('es');
  expect(rows.flatMap((row) => parseMarksCell(row.at(-1)))).toEqual([
    { eventHeader: 'Salto', team: { schoolName: 'Northgate', teamName: 'Varsity' } },
    { eventHeader: 'Barras asimétricas', isScratched: true },
    { eventHeader: 'Salto', isExhibition: true },
  ]);
});

test.each(['fell twice', 'Vault: EX; fell', 'Vault: → Northgate'])('"%s" is malformed', (text) => {
  expect(parseMarksCell(text)).toBeNull();
});

test('names that contain separators survive a round trip', () => {
  const nameArbitrary = string({ unit: constantFrom(...'a ;:/"\\→é') })
    .map(normalizeName)
    .filter(Boolean);
  const entry = { teamId: 'own', routines: [{ event: { id: 'event' }, teamId: 'other' }] };
  assert(
    property(nameArbitrary, nameArbitrary, nameArbitrary, (eventHeader, schoolName, teamName) => {
      const tables = {
        teams: { other: { name: teamName, schoolId: 'school' } },
        schools: { school: { name: schoolName } },
      };
      const text = formatMarksCell(entry, new Map([['event', eventHeader]]), tables);
      expect(parseMarksCell(text)).toEqual([{ eventHeader, team: { schoolName, teamName } }]);
    }),
    { seed: 2027 },
  );
});
