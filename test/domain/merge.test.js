import {
  countUserRows,
  indexDataset,
  isLive,
  mapValues,
  mergeDatasets,
  planMerge,
} from '../../src/domain';
import { buildDataset, buildMeetDataset, MAYA_ID, patchDataset } from '../support/buildDataset';
import { buildSheet } from '../support/domainHelpers';

const BASE = buildMeetDataset({ 'Maya Alvarez': [9.25] });
const SCORE_ID = BASE.scores[0].id;

const DEVICE_A = { idPrefix: 'a-' };
const DEVICE_B = { idPrefix: 'b-', timestamp: 2000 };

const patchScore = (fields) => patchDataset(BASE, 'scores', SCORE_ID, fields);
const mergeLiveRows = (local, incoming) =>
  mapValues(mergeDatasets(local, incoming), (rows) => rows.filter(isLive));
const previewMerge = (local, incoming) => planMerge(indexDataset(local), incoming);

describe('rows with the same id', () => {
  test('the newer one wins in both directions', () => {
    const edited = patchScore({ value: 9300, updatedAt: 2000 });
    expect(mergeDatasets(BASE, edited)).toEqual(edited);
    expect(mergeDatasets(edited, BASE)).toEqual(edited);
  });

  test('a cleared score stays cleared after syncing an older file', () => {
    expect(mergeLiveRows(patchScore({ deleted: true, updatedAt: 2000 }), BASE).scores).toEqual([]);
  });

  test('a deletion wins a tie', () => {
    expect(mergeLiveRows(BASE, patchScore({ deleted: true })).scores).toEqual([]);
  });

  test('both devices resolve a tie between edits alike', () => {
    const edited = patchScore({ value: 9300 });
    expect(mergeDatasets(BASE, edited)).toEqual(mergeDatasets(edited, BASE));
  });
});

test('a new score restores a gymnast deleted on the other device', () => {
  const withoutMaya = patchDataset({ ...BASE, scores: [] }, 'gymnasts', MAYA_ID, {
    deleted: true,
    updatedAt: 2000,
  });
  expect(mergeLiveRows(withoutMaya, BASE)).toMatchObject({
    gymnasts: [{ id: MAYA_ID, updatedAt: 2001 }],
    scores: [{ value: 9250 }],
  });
});

describe('rows with the same name', () => {
  const vaultDevice = buildMeetDataset({ 'Maya Alvarez': [9.5] }, DEVICE_A);
  const barsDevice = buildMeetDataset(
    { 'MAYA Alvarez': [null, 9.2] },
    { ...DEVICE_B, gymnasts: { 'MAYA Alvarez': { levelId: 'level-8' } } },
  );

  test('two identical rosters and meets become one, with all scores', () => {
    const merged = mergeDatasets(vaultDevice, barsDevice);
    expect(countUserRows(merged)).toMatchObject({
      schools: 1,
      teams: 1,
      gymnasts: 1,
      meets: 1,
      scores: 2,
    });
    expect(buildSheet(merged).entries).toMatchObject([{ allAround: { total: 18700 } }]);
  });

  test('the smallest id survives with the newest fields', () => {
    expect(mergeLiveRows(barsDevice, vaultDevice).gymnasts).toMatchObject([
      { id: 'a-maya-alvarez', levelId: 'level-8' },
    ]);
  });

  test('a birth year survives a newer duplicate without one', () => {
    const withBirthYear = patchDataset(vaultDevice, 'gymnasts', 'a-maya-alvarez', {
      birthYear: 2014,
    });
    expect(mergeLiveRows(withBirthYear, barsDevice).gymnasts[0].birthYear).toBe(2014);
  });

  test('the newer of two scores for one routine stays', () => {
    expect(
      mergeLiveRows(vaultDevice, buildMeetDataset({ 'Maya Alvarez': [9.4] }, DEVICE_B)).scores,
    ).toMatchObject([{ value: 9400 }]);
  });

  test('clearing a score does not erase one that another device entered separately', () => {
    const cleared = patchDataset(vaultDevice, 'scores', vaultDevice.scores[0].id, {
      deleted: true,
      updatedAt: 9000,
    });
    expect(
      mergeLiveRows(cleared, buildMeetDataset({ 'Maya Alvarez': [9.4] }, DEVICE_B)).scores,
    ).toMatchObject([{ value: 9400 }]);
  });

  test('teams of different genders become Mixed', () => {
    const mensDevice = buildDataset({ ...DEVICE_B, gymnasts: { 'Theo Marsh': { gender: 'M' } } });
    expect(mergeLiveRows(vaultDevice, mensDevice).teams).toMatchObject([{ gender: 'Mixed' }]);
  });

  test('a meet keeps a top N and a location that a newer duplicate never set', () => {
    const fields = { topN: 5, location: 'Fieldhouse' };
    expect(
      mergeLiveRows(patchDataset(vaultDevice, 'meets', 'a-winter-classic', fields), barsDevice)
        .meets,
    ).toMatchObject([fields]);
  });

  test('a curly and a straight apostrophe are the same name', () => {
    const merged = mergeLiveRows(
      buildMeetDataset({ 'Jo O’Neill': [9] }, DEVICE_A),
      buildMeetDataset({ "Jo O'Neill": [] }, DEVICE_B),
    );
    expect(merged.gymnasts).toHaveLength(1);
  });

  test('meets pool their teams', () => {
    const jvDevice = buildMeetDataset({}, { ...DEVICE_B, gymnasts: { 'Ann Lee': { team: 'JV' } } });
    expect(mergeLiveRows(vaultDevice, jvDevice).meets).toMatchObject([
      { teamIds: ['a-northgate-varsity', 'b-northgate-jv'] },
    ]);
  });

  test('a custom event for both genders absorbs one for women', () => {
    const buildWithEvent = (device, gender) =>
      buildDataset({ ...device, events: [{ name: 'Tumbling', gender, inAllAround: false }] });
    const { events } = mergeLiveRows(
      buildWithEvent(DEVICE_A, 'Both'),
      buildWithEvent(DEVICE_B, 'F'),
    );
    expect(events.filter((event) => !event.builtIn)).toMatchObject([{ gender: 'Both' }]);
  });
});

describe('the preview', () => {
  test('lists the old and new value of a changed score', () => {
    expect(previewMerge(BASE, patchScore({ value: 9300, updatedAt: 2000 })).changed).toMatchObject([
      { previousRow: { value: 9250 }, row: { value: 9300 } },
    ]);
  });

  test('counts a cleared score as removed', () => {
    expect(previewMerge(BASE, patchScore({ deleted: true, updatedAt: 2000 }))).toMatchObject({
      added: [],
      changed: [],
      removals: [{ row: { value: 9250 } }],
    });
  });

  test('reports no visible change when only ids are merged', () => {
    const duplicate = buildMeetDataset({ 'Maya Alvarez': [9.25] }, DEVICE_A);
    expect(previewMerge(BASE, duplicate)).toMatchObject({
      isIdentical: false,
      added: [],
      changed: [],
      removals: [],
      conflicts: [],
    });
  });

  test('is identical for a copy of the same data', () => {
    expect(previewMerge(BASE, JSON.parse(JSON.stringify(BASE))).isIdentical).toBe(true);
  });
});
