import { listLineupIds } from '../../src/domain';
import {
  addToLineup,
  assignRoutineTeam,
  editEntry,
  editRoutine,
  removeFromLineup,
  reuseLineups,
  selectEntry,
  selectEventLayout,
  selectEventProgress,
  selectLineupSourceMeet,
  selectMeetSheet,
  selectMeetTeamIds,
  selectNextEventTarget,
  selectNextGymnastId,
  selectRoutine,
  undoNotice,
  updateFields,
} from '../../src/redux';
import { buildDataset, MAYA_ID, MEET_ID, VAULT_ID } from '../support/buildDataset';
import { createSeededStore } from '../support/storeHelpers';

const VARSITY_ID = 'northgate-varsity';
const JV_ID = 'northgate-jv';
const [ANN_ID, TESSA_ID, ZOE_ID] = ['ann-lee', 'tessa-chen', 'zoe-dubois'];
const LINEUP_KEY = { teamId: VARSITY_ID, gender: 'F', eventId: VAULT_ID };
const PAGE = { meetId: MEET_ID, eventId: VAULT_ID, teamId: null, levelId: null };

const DATASET = buildDataset({
  gymnasts: { 'Ann Lee': { team: 'JV' }, 'Ivy Adams': { school: 'Westfield' } },
  meets: [
    {
      routines: {
        'Zoe Dubois': { [VAULT_ID]: { order: 1 } },
        'Maya Alvarez': { [VAULT_ID]: { order: 2 } },
      },
    },
    {
      name: 'Opener',
      date: '2026-10-01',
      routines: {
        'Tessa Chen': { [VAULT_ID]: { order: 1 } },
        'Ann Lee': { [VAULT_ID]: { order: 2, teamId: VARSITY_ID, isExhibition: true } },
      },
    },
  ],
});

let store;
const getLineupIds = () => listLineupIds(selectMeetSheet(store.getState(), MEET_ID), LINEUP_KEY);
const toVaultKey = (gymnastId) => ({ meetId: MEET_ID, gymnastId, eventId: VAULT_ID });
const getVault = (gymnastId) => selectRoutine(store.getState(), toVaultKey(gymnastId));
const addGymnast = (gymnastId) => store.dispatch(addToLineup(MEET_ID, LINEUP_KEY, gymnastId));
const removeGymnast = (gymnastId) =>
  store.dispatch(removeFromLineup(MEET_ID, LINEUP_KEY, gymnastId));
const scoreVault = (gymnastId) =>
  store.dispatch(editEntry(MEET_ID, gymnastId, { values: { [VAULT_ID]: 9000 } }));

beforeEach(async () => {
  ({ store } = await createSeededStore(DATASET));
});

describe('a borrowed gymnast', () => {
  test('counts for the team on that event only', () => {
    addGymnast(ANN_ID);
    const { routines } = selectEntry(store.getState(), MEET_ID, ANN_ID);
    expect(routines.map((routine) => routine.teamId)).toEqual([VARSITY_ID, JV_ID, JV_ID, JV_ID]);
  });

  test('returns to her team if she is removed without a score', () => {
    addGymnast(ANN_ID);
    removeGymnast(ANN_ID);
    expect(getVault(ANN_ID).teamId).toBe(JV_ID);
  });

  test('keeps her score for the team if she is removed with one', () => {
    addGymnast(ANN_ID);
    scoreVault(ANN_ID);
    removeGymnast(ANN_ID);
    expect(getVault(ANN_ID)).toMatchObject({ value: 9000, teamId: VARSITY_ID });
  });

  test('does not bring her own team into the meet', () => {
    store.dispatch(updateFields('meets', MEET_ID, { teamIds: [VARSITY_ID] }));
    addGymnast(ANN_ID);
    expect(selectMeetTeamIds(store.getState(), MEET_ID)).toEqual([VARSITY_ID]);
  });
});

test('a scored routine that leaves the line-up is listed after it', () => {
  scoreVault(ZOE_ID);
  removeGymnast(ZOE_ID);
  const [section] = selectEventLayout(store.getState(), { ...PAGE, teamId: VARSITY_ID });
  expect(section.items).toEqual([{ id: MAYA_ID, position: 1 }, { id: ZOE_ID }]);
});

describe('assignRoutineTeam', () => {
  test("appends the routine to that team's line-up", () => {
    store.dispatch(assignRoutineTeam(toVaultKey(ANN_ID), VARSITY_ID));
    expect(getLineupIds()).toEqual([ZOE_ID, MAYA_ID, ANN_ID]);
  });

  test('starts no line-up for a team without one', () => {
    store.dispatch(assignRoutineTeam(toVaultKey(ZOE_ID), JV_ID));
    expect(getVault(ZOE_ID)).toMatchObject({ teamId: JV_ID, order: undefined });
  });
});

describe('reuseLineups', () => {
  const reuseOpener = () => store.dispatch(reuseLineups(MEET_ID, VARSITY_ID, 'opener'));

  test('copies the order, borrowed gymnasts and exhibitions', () => {
    reuseOpener();
    expect(getLineupIds()).toEqual([TESSA_ID, ANN_ID]);
    expect(getVault(ANN_ID).isExhibition).toBe(true);
  });

  test('omits a gymnast who has left', () => {
    store.dispatch(updateFields('gymnasts', TESSA_ID, { hasLeft: true }));
    reuseOpener();
    expect(getLineupIds()).toEqual([ANN_ID]);
  });

  test('takes no score from another team', () => {
    scoreVault(ANN_ID);
    reuseOpener();
    expect(getVault(ANN_ID)).toMatchObject({ teamId: JV_ID, isExhibition: false });
  });

  test('can be undone', () => {
    reuseOpener();
    store.dispatch(undoNotice());
    expect(getLineupIds()).toEqual([ZOE_ID, MAYA_ID]);
  });

  test('is not offered from a later meet', () => {
    expect(selectLineupSourceMeet(store.getState(), 'opener', VARSITY_ID)).toBeUndefined();
  });
});

describe('Next', () => {
  const getNextId = (gymnastId) => selectNextGymnastId(store.getState(), PAGE, gymnastId);

  test('follows the line-up', () => {
    expect(getNextId(ZOE_ID)).toBe(MAYA_ID);
  });

  test.each([
    ['scratched', editRoutine(toVaultKey(MAYA_ID), { isScratched: true })],
    ['absent', editEntry(MEET_ID, MAYA_ID, { fields: { isAbsent: true } })],
  ])('skips a gymnast who is %s', (_description, action) => {
    addGymnast(TESSA_ID);
    store.dispatch(action);
    expect(getNextId(ZOE_ID)).toBe(TESSA_ID);
  });

  test("ends with the line-up, before the next team's routines", () => {
    expect(getNextId(MAYA_ID)).toBeUndefined();
  });

  test('offers an unstarted first event after the last one', () => {
    const floorPage = { ...PAGE, eventId: 'event-f-floor' };
    expect(selectNextEventTarget(store.getState(), floorPage, MAYA_ID)).toEqual({
      eventId: VAULT_ID,
    });
  });
});

test('the progress of a team includes the routine that it borrowed', () => {
  store.dispatch(addToLineup(MEET_ID, LINEUP_KEY, ANN_ID));
  const vaultProgress = selectEventProgress(store.getState(), { ...PAGE, teamId: VARSITY_ID });
  expect(vaultProgress.expectedCount).toBe(3);
});
