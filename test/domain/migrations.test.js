import { isLive, mergeDatasets, readBackup } from '../../src/domain';
import backupV1 from '../fixtures/backup-v1.json';

const DELETION_TIME = 1900000000000;
const [ZOE] = backupV1.gymnasts;
const [MEET] = backupV1.meets;

const migrateBackup = (sections) =>
  readBackup(JSON.stringify({ ...backupV1, ...sections })).dataset;

const deleteRows = (rows) =>
  rows.map((row) => (row.deleted ? row : { ...row, deleted: true, updatedAt: DELETION_TIME }));

test('the scores that version 1 deleted with a team come back with their gymnast', () => {
  const withoutTeam = migrateBackup({
    teams: deleteRows(backupV1.teams),
    gymnasts: deleteRows(backupV1.gymnasts),
    scores: deleteRows(backupV1.scores),
  });
  const withLaterEdit = migrateBackup({
    gymnasts: [{ ...ZOE, lastName: 'Lee', updatedAt: DELETION_TIME + 1000 }, backupV1.gymnasts[1]],
  });

  const { scores } = mergeDatasets(withoutTeam, withLaterEdit);

  expect(scores.filter(isLive).map((score) => score.value)).toEqual([8075, 0]);
});

test('a row that version 1 joined does not overwrite its survivor', () => {
  const joinedMeet = {
    ...MEET,
    id: 'zz-joined',
    topN: 9,
    deleted: true,
    mergedInto: MEET.id,
    updatedAt: DELETION_TIME,
  };

  const { meets } = mergeDatasets(migrateBackup({ meets: [MEET, joinedMeet] }), {});

  expect(meets.filter(isLive)).toMatchObject([{ topN: 4 }]);
});

test('a row that version 1 joined does not replace a default of its survivor', () => {
  const survivor = { ...MEET, topN: 3, updatedAt: MEET.createdAt };
  const joinedMeet = { ...MEET, id: 'zz-joined', topN: 9, deleted: true, mergedInto: MEET.id };

  const { meets } = mergeDatasets(migrateBackup({ meets: [survivor, joinedMeet] }), {});

  expect(meets.filter(isLive)).toMatchObject([{ topN: 3 }]);
});
