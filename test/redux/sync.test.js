import { DEFAULT_MERGE_CHOICES, formatGymnastName, INITIAL_DATASET } from '../../src/domain';
import {
  addDeduction,
  deleteRow,
  editEntry,
  saveForm,
  selectEntry,
  selectNotice,
  undoChange,
  updateFields,
} from '../../src/redux';
import {
  BARS_ID,
  buildDataset,
  buildMeetDataset,
  MEET_ID,
  patchDataset,
  toBackupText,
  VAULT_ID,
} from '../support/buildDataset';
import { createSeededStore } from '../support/storeHelpers';
import {
  exportFile,
  getDataset,
  listLiveDeviceRows,
  mergeDevice,
  mergeFile,
  restoreLatestPoint,
} from '../support/syncDevices';

const ANN_ID = 'ann-lee';
const VARSITY_ID = 'northgate-varsity';
const HOUR_MS = 3600000;

const DATASET = patchDataset(
  buildMeetDataset(
    { 'Ann Lee': [9.1, 8.5], 'Bea Cole': [] },
    { gymnasts: { 'Cat Dunn': { team: 'JV' }, 'Nora Brandt': { school: 'Ridgeview' } } },
  ),
  'meets',
  MEET_ID,
  { teamIds: [VARSITY_ID] },
);

let deviceA;
let deviceB;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });
  deviceA = await createSeededStore(DATASET);
  deviceB = await createSeededStore(DATASET);
});

/** Each action happens a second after the previous one. */
function dispatchOn(device, action) {
  jest.setSystemTime(Date.now() + 1000);
  return device.store.dispatch(action);
}

const setScore = (device, gymnastId, value, eventId = VAULT_ID) =>
  dispatchOn(device, editEntry(MEET_ID, gymnastId, { values: { [eventId]: value } }));

const editAnn = (device, fields) => dispatchOn(device, updateFields('gymnasts', ANN_ID, fields));

const getValues = (device, gymnastId = ANN_ID) =>
  selectEntry(device.store.getState(), MEET_ID, gymnastId).values;

const listNames = (device) => listLiveDeviceRows(device, 'gymnasts').map(formatGymnastName);

const findLiveRow = (device, tableName, id) =>
  listLiveDeviceRows(device, tableName).find((row) => row.id === id);

/** Syncs both ways, and resolves to `read(device)`, which must be the same on both. */
async function syncAndRead(read) {
  await mergeDevice(deviceA, deviceB);
  await mergeDevice(deviceB, deviceA);
  expect(read(deviceB)).toEqual(read(deviceA));
  return read(deviceA);
}

describe('a correction and a cleared score on A', () => {
  beforeEach(() => {
    setScore(deviceA, ANN_ID, 9500);
    setScore(deviceA, ANN_ID, null, BARS_ID);
  });

  test('survive B deleting the meet and undoing that', async () => {
    dispatchOn(deviceB, deleteRow('meets', MEET_ID));
    dispatchOn(deviceB, undoChange());

    expect(await syncAndRead(getValues)).toEqual({ [VAULT_ID]: 9500 });
  });

  test('survive B changing her level in the meet', async () => {
    dispatchOn(deviceB, editEntry(MEET_ID, ANN_ID, { fields: { levelId: 'level-8' } }));

    expect(await syncAndRead(getValues)).toEqual({ [VAULT_ID]: 9500 });
  });

  test('are no conflict on B', async () => {
    expect(await mergeDevice(deviceB, deviceA)).toMatchObject({
      conflicts: [],
      changed: [{ previousRow: { value: 9100 }, row: { value: 9500 } }],
      removals: [{ row: { value: 8500 } }],
    });
  });
});

test('Undo puts the earlier rows back exactly', () => {
  dispatchOn(deviceA, deleteRow('schools', 'northgate'));
  dispatchOn(deviceA, undoChange());

  expect(getDataset(deviceA)).toEqual(DATASET);
});

test('Undo ends when a file is written', async () => {
  dispatchOn(deviceA, deleteRow('meets', MEET_ID));

  await exportFile(deviceA);

  expect(selectNotice(deviceA.store.getState())).toBeNull();
});

describe.each([
  ['enter', 'bea-cole'],
  ['correct', ANN_ID],
])('when B and then A %s one score', (_verb, gymnastId) => {
  const getVault = (device) => getValues(device, gymnastId)[VAULT_ID];

  beforeEach(() => {
    setScore(deviceB, gymnastId, 9500);
    setScore(deviceA, gymnastId, 8500);
  });

  test('A sees both values, with its own chosen', async () => {
    expect((await mergeDevice(deviceA, deviceB)).conflicts).toMatchObject([
      { local: { value: 8500 }, incoming: { value: 9500 }, defaultSide: 'local' },
    ]);
  });

  test('B sees both values, with A’s chosen', async () => {
    expect((await mergeDevice(deviceB, deviceA)).conflicts).toMatchObject([
      { local: { value: 9500 }, incoming: { value: 8500 }, defaultSide: 'incoming' },
    ]);
  });

  describe.each([
    ['local', 8500],
    ['incoming', 9500],
  ])('and A chooses the %s value', (side, expectedValue) => {
    beforeEach(() =>
      mergeDevice(deviceA, deviceB, ({ conflicts }) => ({
        ...DEFAULT_MERGE_CHOICES,
        conflictSides: { [conflicts[0].id]: side },
      })),
    );

    test('both end with it', async () => {
      expect(await syncAndRead(getVault)).toBe(expectedValue);
    });

    test('neither is asked again', async () => {
      const plans = [await mergeDevice(deviceA, deviceB), await mergeDevice(deviceB, deviceA)];

      expect(plans.flatMap((plan) => plan.conflicts)).toEqual([]);
    });
  });
});

test('a surname fixed on A survives a level changed on B', async () => {
  editAnn(deviceA, { lastName: 'Leigh' });
  editAnn(deviceB, { levelId: 'level-8' });

  expect(await syncAndRead((device) => findLiveRow(device, 'gymnasts', ANN_ID))).toMatchObject({
    lastName: 'Leigh',
    levelId: 'level-8',
  });
});

describe('a team that A adds to a meet', () => {
  const getTeamIds = (device) => findLiveRow(device, 'meets', MEET_ID).teamIds;

  beforeEach(() => {
    dispatchOn(deviceA, saveForm('meets', { id: MEET_ID, teamIds: [VARSITY_ID, 'northgate-jv'] }));
  });

  test('stays when B changes top N and back', async () => {
    [4, 3].forEach((topN) => dispatchOn(deviceB, updateFields('meets', MEET_ID, { topN })));

    expect(await syncAndRead(getTeamIds)).toEqual(['northgate-jv', VARSITY_ID]);
  });

  test('stays when B adds another', async () => {
    dispatchOn(
      deviceB,
      saveForm('meets', { id: MEET_ID, teamIds: [VARSITY_ID, 'ridgeview-varsity'] }),
    );

    expect(await syncAndRead(getTeamIds)).toEqual([
      'northgate-jv',
      VARSITY_ID,
      'ridgeview-varsity',
    ]);
  });
});

describe('a school that B deletes by mistake', () => {
  beforeEach(() => {
    dispatchOn(deviceB, deleteRow('schools', 'northgate'));
  });

  test('comes back on both once A goes back to its restore point', async () => {
    await mergeDevice(deviceA, deviceB);
    await restoreLatestPoint(deviceA);

    expect(await syncAndRead(getValues)).toEqual({ [VAULT_ID]: 9100, [BARS_ID]: 8500 });
  });

  test('comes back on both if A keeps it in the preview', async () => {
    await mergeDevice(deviceA, deviceB, ({ removals }) => ({
      ...DEFAULT_MERGE_CHOICES,
      keptRemovalIds: [removals[0].id],
    }));

    expect(await syncAndRead(getValues)).toEqual({ [VAULT_ID]: 9100, [BARS_ID]: 8500 });
  });

  test('is otherwise deleted on both', async () => {
    expect(await syncAndRead(listNames)).toEqual(['Nora Brandt']);
  });
});

describe.each(['before', 'after'])('when A deletes a team %s B’s edit', (order) => {
  test.each([
    ['moves Ann out of it', () => editAnn(deviceB, { teamId: 'northgate-jv' })],
    ['scores Ann', () => setScore(deviceB, ANN_ID, 9000, 'event-f-floor')],
  ])('and B %s, she keeps her earlier scores', async (_description, editOnB) => {
    const steps = [() => dispatchOn(deviceA, deleteRow('teams', VARSITY_ID)), editOnB];
    (order === 'before' ? steps : steps.reverse()).forEach((runStep) => runStep());

    expect(await syncAndRead(getValues)).toMatchObject({ [VAULT_ID]: 9100, [BARS_ID]: 8500 });
  });
});

describe('two gymnasts of one name and team, born in different years', () => {
  const EMMA = {
    firstName: 'Emma',
    lastName: 'Smith',
    teamId: VARSITY_ID,
    gender: 'F',
    levelId: 'level-4',
  };
  const listEmmas = (device) =>
    listNames(device)
      .filter((name) => name.startsWith('Emma'))
      .sort();

  beforeEach(() => {
    for (const [device, birthYear] of [
      [deviceA, '2012'],
      [deviceB, '2018'],
    ]) {
      const { gymnasts } = dispatchOn(device, saveForm('gymnasts', { ...EMMA, birthYear }));
      setScore(device, gymnasts[0].id, Number(birthYear));
    }
  });

  test('both keep their score', async () => {
    const listValues = (device) =>
      listLiveDeviceRows(device, 'scores')
        .map(({ value }) => value)
        .sort();

    expect(await syncAndRead(listValues)).toEqual([2012, 2018, 8500, 9100]);
  });

  test('can be told apart in the preview', async () => {
    await mergeDevice(deviceA, deviceB, ({ namesakes: [{ gymnasts }] }) => ({
      ...DEFAULT_MERGE_CHOICES,
      firstNames: { [gymnasts[1].id]: 'Emma Jo' },
    }));

    expect(await syncAndRead(listEmmas)).toEqual(['Emma Jo Smith', 'Emma Smith']);
  });

  test('can be joined in the preview', async () => {
    await mergeDevice(deviceA, deviceB, ({ namesakes }) => ({
      ...DEFAULT_MERGE_CHOICES,
      joinedNamesakeIds: [namesakes[0].id],
    }));

    expect(await syncAndRead(listEmmas)).toEqual(['Emma Smith']);
  });

  test('are asked about only once', async () => {
    await mergeDevice(deviceA, deviceB);

    expect((await mergeDevice(deviceA, deviceB)).namesakes).toEqual([]);
  });
});

test('A’s score shows again when B clears the mistake that superseded it', async () => {
  setScore(deviceA, 'bea-cole', 9100);
  setScore(deviceB, 'bea-cole', 7000);
  await mergeDevice(deviceA, deviceB);
  setScore(deviceB, 'bea-cole', null);

  expect(await syncAndRead((device) => getValues(device, 'bea-cole'))).toEqual({
    [VAULT_ID]: 9100,
  });
});

test('clearing a score also clears the one that it superseded', async () => {
  setScore(deviceA, 'bea-cole', 9100);
  setScore(deviceB, 'bea-cole', 7000);
  await mergeDevice(deviceA, deviceB);
  setScore(deviceA, 'bea-cole', null);

  expect(await syncAndRead((device) => getValues(device, 'bea-cole'))).toEqual({});
});

test.each([
  ['a-', 'b-'],
  ['b-', 'a-'],
])(
  'a gymnast that only A has joined stays one when B renames her (ids %s, %s)',
  async (prefixA, prefixB) => {
    const createDevice = (idPrefix) =>
      createSeededStore(buildDataset({ idPrefix, gymnasts: { 'Ann Lee': {} } }));
    [deviceA, deviceB] = [await createDevice(prefixA), await createDevice(prefixB)];
    await mergeDevice(deviceA, deviceB);

    dispatchOn(deviceB, updateFields('gymnasts', prefixB + ANN_ID, { firstName: 'Anne' }));

    expect(await syncAndRead(listNames)).toEqual(['Anne Lee']);
  },
);

test('an edit on a clock that is an hour slow survives another device’s repair of the row', async () => {
  const deviceC = await createSeededStore(DATASET);
  editAnn(deviceA, { birthYear: 2012 });
  await mergeDevice(deviceB, deviceA);
  dispatchOn(deviceA, deleteRow('gymnasts', ANN_ID));
  setScore(deviceC, ANN_ID, 9000, 'event-f-floor');
  await mergeDevice(deviceA, deviceC);

  jest.setSystemTime(Date.now() - HOUR_MS);
  editAnn(deviceB, { lastName: 'Adams' });

  expect(await syncAndRead(listNames)).toContain('Ann Adams');
});

test('an entry that both create is one entry, with the team that one of them chose', async () => {
  dispatchOn(deviceA, editEntry(MEET_ID, 'cat-dunn', { fields: { teamId: VARSITY_ID } }));
  setScore(deviceB, 'cat-dunn', 9000);

  const listEntries = (device) =>
    getDataset(device).entries.filter((row) => row.gymnastId === 'cat-dunn');
  expect(await syncAndRead(listEntries)).toMatchObject([{ teamId: VARSITY_ID }]);
});

test('a deduction that both record is subtracted once', async () => {
  for (const device of [deviceA, deviceB]) {
    dispatchOn(
      device,
      addDeduction({ meetId: MEET_ID, teamId: VARSITY_ID, gender: 'F', value: 300 }),
    );
  }

  expect(await syncAndRead((device) => listLiveDeviceRows(device, 'deductions'))).toHaveLength(1);
});

test('a row of a file with only the specified fields wins whole if its updatedAt is newer', async () => {
  editAnn(deviceA, { lastName: 'Leigh' });

  await mergeFile(
    deviceA,
    toBackupText(
      patchDataset(DATASET, 'gymnasts', ANN_ID, { firstName: 'Anne', updatedAt: Date.now() + 1 }),
    ),
  );

  expect(listNames(deviceA)).toContain('Anne Lee');
});

test('a sync that only adds can be gone back on', async () => {
  const emptyDevice = await createSeededStore();
  await mergeDevice(emptyDevice, deviceB);

  await restoreLatestPoint(emptyDevice);

  expect(getDataset(emptyDevice)).toEqual(INITIAL_DATASET);
});

test('a later calculation that confirms a score stays with that score', async () => {
  const calculation = { mode: 'sum', inputs: [4000, 5100], deduction: 0 };
  setScore(deviceB, ANN_ID, 8000);
  dispatchOn(
    deviceA,
    editEntry(MEET_ID, ANN_ID, {
      values: { [VAULT_ID]: 9100 },
      scoreFields: { [VAULT_ID]: { calculation } },
    }),
  );

  await mergeDevice(deviceB, deviceA);

  const [routine] = selectEntry(deviceB.store.getState(), MEET_ID, ANN_ID).routines;
  expect(routine).toMatchObject({ value: 9100, calculation });
});
