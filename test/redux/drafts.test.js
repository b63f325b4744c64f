import { loadStore } from '../../dev/loadStore';
import {
  deleteRow,
  draftEdited,
  moveScore,
  restoreBackup,
  selectFieldState,
  selectIsScoreSuspect,
  selectUnsavedEntryKeys,
  undoNotice,
  updateFields,
} from '../../src/redux';
import {
  BARS_ID,
  buildDataset,
  buildMeetDataset,
  MAYA_ID,
  MEET_ID,
  patchDataset,
  VAULT_ID,
} from '../support/buildDataset';
import { createSeededStore, waitForWrites } from '../support/storeHelpers';

const MAYA_VAULT = { meetId: MEET_ID, gymnastId: MAYA_ID, eventId: VAULT_ID };
const TESSA_VAULT = { ...MAYA_VAULT, gymnastId: 'tessa-chen' };
const UNSCORED_MEET = buildMeetDataset({ 'Maya Alvarez': [], 'Tessa Chen': [] });

const typeScore = (store, { meetId, gymnastId, eventId }, text) =>
  store.dispatch(
    draftEdited({ meetId, gymnastId, kind: 'scores', columnId: eventId, draft: { text } }),
  );
const getShownValue = (store, routineKey) => selectFieldState(store.getState(), routineKey).value;

describe('a draft', () => {
  let store;
  let services;
  const listOffers = () => selectUnsavedEntryKeys(store.getState());

  beforeEach(async () => {
    ({ store, services } = await createSeededStore(UNSCORED_MEET));
    typeScore(store, MAYA_VAULT, '925');
  });

  test('is persisted', async () => {
    await waitForWrites(store);
    expect(getShownValue(await loadStore(services), MAYA_VAULT)).toBe(9250);
  });

  test.each([
    ['meets', MEET_ID],
    ['gymnasts', MAYA_ID],
  ])('is not offered while its row of %s is deleted', (tableName, id) => {
    store.dispatch(deleteRow(tableName, id, 'Name'));
    expect(listOffers()).toEqual([]);
    store.dispatch(undoNotice());
    expect(listOffers()).toEqual([{ meetId: MEET_ID, gymnastId: MAYA_ID }]);
  });

  test('is not offered once its event has left the meet', () => {
    store.dispatch(updateFields('meets', MEET_ID, { excludedEventIds: [VAULT_ID] }));
    expect(listOffers()).toEqual([]);
  });

  test('is not offered after a restore without its meet', async () => {
    await store.dispatch(restoreBackup({ dataset: buildDataset({}) }));
    expect(listOffers()).toEqual([]);
  });

  test('is not offered once the same score is stored', async () => {
    await store.dispatch(restoreBackup({ dataset: buildMeetDataset({ 'Maya Alvarez': [9.25] }) }));
    expect(listOffers()).toEqual([]);
  });

  test('follows its gymnast into a join', async () => {
    const dataset = patchDataset(UNSCORED_MEET, 'gymnasts', MAYA_ID, { mergedInto: 'tessa-chen' });
    await store.dispatch(restoreBackup({ dataset }));
    expect(getShownValue(store, TESSA_VAULT)).toBe(9250);
  });
});

describe('moveScore', () => {
  const getVaults = (store) => [MAYA_VAULT, TESSA_VAULT].map((key) => getShownValue(store, key));

  describe.each([
    ['moves a stored score to an empty routine', [9], [], undefined, [null, 9000]],
    ['swaps two stored scores', [9], [8], undefined, [8000, 9000]],
    ['moves a draft', [], [], '7', [null, 7000]],
    ['keeps a stored score that was typed over', [9], [], '7', [9000, 7000]],
  ])('%s', (_description, mayaPoints, tessaPoints, text, expectedValues) => {
    test('and Undo reverts it', async () => {
      const { store } = await createSeededStore(
        buildMeetDataset({ 'Maya Alvarez': mayaPoints, 'Tessa Chen': tessaPoints }),
      );
      if (text) typeScore(store, MAYA_VAULT, text);
      const initialValues = getVaults(store);
      store.dispatch(moveScore(MAYA_VAULT, TESSA_VAULT));
      expect(getVaults(store)).toEqual(expectedValues);
      store.dispatch(undoNotice());
      expect(getVaults(store)).toEqual(initialValues);
    });
  });

  test('swaps two events of one gymnast', async () => {
    const { store } = await createSeededStore(buildMeetDataset({ 'Maya Alvarez': [9, 8] }));
    const mayaBars = { ...MAYA_VAULT, eventId: BARS_ID };
    store.dispatch(moveScore(MAYA_VAULT, mayaBars));
    expect([MAYA_VAULT, mayaBars].map((key) => getShownValue(store, key))).toEqual([8000, 9000]);
  });
});

test.each([
  ['a woman at her level', {}, false],
  ['a woman at another level', { levelId: 'level-10' }, true],
  ['a man at her level', { gender: 'M' }, true],
])(
  'with a 12 stored for %s (%j), selectIsScoreSuspect is %s',
  async (_description, other, expected) => {
    const { store } = await createSeededStore(
      buildMeetDataset({ 'Maya Alvarez': [], 'Sam Lee': [12] }, { gymnasts: { 'Sam Lee': other } }),
    );
    expect(selectIsScoreSuspect(store.getState(), MAYA_VAULT, 'level-7', 11000)).toBe(expected);
  },
);
