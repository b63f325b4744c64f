import { countUserRows } from '../../src/domain';
import { editEntry, pickBackupToRestore, selectEntry, shareMeetFile } from '../../src/redux';
import { buildDataset, MEET_ID, patchDataset, VAULT_ID } from '../support/buildDataset';
import { createSeededStore } from '../support/storeHelpers';
import { exportFile, getDataset, mergeFile } from '../support/syncDevices';

const DATASET = patchDataset(
  buildDataset({
    gymnasts: { 'Tessa Chen': {}, 'Nora Brandt': { school: 'Ridgeview' } },
    meets: [
      { scores: { 'Maya Alvarez': [9.5] } },
      { name: 'Opener', scores: { 'Maya Alvarez': [8.125], 'Nora Brandt': [7] } },
    ],
  }),
  'meets',
  MEET_ID,
  { teamIds: ['northgate-varsity'] },
);

let coach;
let volunteer;
let fileText;

beforeEach(async () => {
  coach = await createSeededStore(DATASET);
  volunteer = await createSeededStore();
  fileText = await exportFile(coach, shareMeetFile(MEET_ID));
});

async function returnVolunteerScore() {
  await mergeFile(volunteer, fileText);
  volunteer.store.dispatch(editEntry(MEET_ID, 'tessa-chen', { values: { [VAULT_ID]: 9000 } }));
  return mergeFile(coach, await exportFile(volunteer, shareMeetFile(MEET_ID)));
}

test('the file holds no other meet, team or gymnast', () => {
  expect(fileText).not.toMatch(/opener|ridgeview|nora|8\.125/i);
});

test('it gives an empty device the meet with its teams', async () => {
  await mergeFile(volunteer, fileText);

  expect(countUserRows(getDataset(volunteer))).toMatchObject({
    schools: 1,
    teams: 1,
    gymnasts: 2,
    meets: 1,
    scores: 1,
  });
});

test('the file that comes back adds only the new score', async () => {
  const plan = await returnVolunteerScore();

  expect(plan).toMatchObject({ added: [{ tableName: 'scores' }], changed: [], removals: [] });
  expect(selectEntry(coach.store.getState(), MEET_ID, 'tessa-chen').values).toEqual({
    [VAULT_ID]: 9000,
  });
});

test('the merge is limited to the scores of the gymnast that it changes', async () => {
  const { merged } = await returnVolunteerScore();

  expect(merged.scores.map((score) => score.gymnastId)).toEqual(['tessa-chen']);
});

test('Restore refuses it', async () => {
  coach.services.behavior.pickedFile = { content: fileText };

  await expect(coach.store.dispatch(pickBackupToRestore())).rejects.toThrow(
    'fileErrors.isMeetFile',
  );
});
