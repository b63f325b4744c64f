import { sample } from 'fast-check';
import { LIST_TABLE_NAMES, TABLES, validateForm } from '../../src/domain';
import * as redux from '../../src/redux';
import { createValueArbitrary } from './arbitraries';

// Each action gets `{ store, pickItem, pickRow }`. `pickItem` selects from an array, and `pickRow`
// from the live rows of a table.

// Few names, so that devices often create duplicates.
const NAMES = ['Ann', 'ANN', 'Bea', 'Cat'];
const SEEDS = [1, 2, 3];

const FORM_TABLE_NAMES = [
  'events',
  'levels',
  'meetTypes',
  'targets',
  'schools',
  'teams',
  'teams',
  'gymnasts',
  'gymnasts',
  'gymnasts',
  'meets',
  'meets',
];

const FIXED_VALUES = {
  name: NAMES,
  firstName: NAMES,
  lastName: ['Lee'],
  birthYear: ['', '2014', '2015'],
  builtIn: [false],
  location: ['', 'Hall'],
};

/** Any field of any table gets a value from its descriptor, so a new one is covered without an edit. */
function pickValue(user, name, field) {
  if (name in FIXED_VALUES) return user.pickItem(FIXED_VALUES[name]);
  if (field.isSet) {
    return [user.pickRow(field.target)?.id, user.pickRow(field.target)?.id].filter(Boolean);
  }
  if (field.isOptional && user.pickItem([true, false, false])) return null;
  if (field.target) return user.pickRow(field.target)?.id;
  if (field.values) return user.pickItem(field.values);
  return sample(createValueArbitrary(field), { seed: user.pickItem(SEEDS), numRuns: 1 })[0];
}

const pickValues = (user, tableName, names) =>
  Object.fromEntries(
    names.map((name) => [name, pickValue(user, name, TABLES[tableName].columns[name])]),
  );

const pickOneValue = (user, tableName) =>
  pickValues(user, tableName, [user.pickItem(TABLES[tableName].visibleNames)]);

const isComplete = (values) => !Object.values(values).includes(undefined);

function submitForm({ store }, tableName, values, row) {
  const formValues = { ...row, birthYear: String(row?.birthYear ?? ''), ...values };
  const errors = validateForm(tableName, formValues, redux.selectTables(store.getState()));
  if (isComplete(values) && Object.keys(errors).length === 0) {
    store.dispatch(redux.saveForm(tableName, values));
  }
}

function editRandomEntry({ store, pickRow }, buildEdit) {
  const [meet, gymnast, event] = ['meets', 'gymnasts', 'events'].map(pickRow);
  if (meet && gymnast) store.dispatch(redux.editEntry(meet.id, gymnast.id, buildEdit(event.id)));
}

function editRandomScore({ store, pickRow }, buildEdit) {
  const score = pickRow('scores');
  if (score) {
    store.dispatch(redux.editEntry(score.meetId, score.gymnastId, buildEdit(score.eventId)));
  }
}

function deleteRandomRow({ store, pickItem, pickRow }) {
  const tableName = pickItem(FORM_TABLE_NAMES);
  const row = pickRow(tableName);
  if (!row || row.builtIn) return;
  if (
    LIST_TABLE_NAMES.includes(tableName) &&
    redux.selectReferenceCount(store.getState(), tableName, row.id) > 0
  ) {
    return;
  }
  store.dispatch(redux.deleteRow(tableName, row.id));
}

const pickScore = (user) => user.pickItem([8000, 8500, 9000, 9500]);

/** What a user can do on one device, through the app's own thunks. */
export const USER_ACTIONS = {
  addRow(user) {
    const tableName = user.pickItem(FORM_TABLE_NAMES);
    submitForm(user, tableName, pickValues(user, tableName, TABLES[tableName].visibleNames));
  },
  editRow(user) {
    const tableName = user.pickItem(FORM_TABLE_NAMES);
    const row = user.pickRow(tableName);
    if (row?.builtIn) {
      user.store.dispatch(redux.updateFields(tableName, row.id, { hidden: !row.hidden }));
    } else if (row) {
      submitForm(user, tableName, { id: row.id, ...pickOneValue(user, tableName) }, row);
    }
  },
  deleteRow: deleteRandomRow,
  deleteRowAndUndo(user) {
    user.store.dispatch(redux.noticeDismissed());
    deleteRandomRow(user);
    user.store.dispatch(redux.undoChange());
  },
  enterScore: (user) =>
    editRandomEntry(user, (eventId) => ({ values: { [eventId]: pickScore(user) } })),
  correctScore: (user) =>
    editRandomScore(user, (eventId) => ({ values: { [eventId]: pickScore(user) } })),
  clearScore: (user) => editRandomScore(user, (eventId) => ({ values: { [eventId]: null } })),
  editScoreField(user) {
    const { value, ...fields } = pickOneValue(user, 'scores');
    editRandomScore(user, (eventId) => ({ scoreFields: { [eventId]: fields } }));
  },
  editEntry: (user) => editRandomEntry(user, () => ({ fields: pickOneValue(user, 'entries') })),
  editRoutine: (user) =>
    editRandomEntry(user, (eventId) => ({
      routineFields: { [eventId]: pickOneValue(user, 'routines') },
    })),
  editTeamRow(user) {
    const tableName = user.pickItem(['teamEntries', 'teamTotals', 'deductions']);
    const { keyNames, visibleNames } = TABLES[tableName];
    const key = pickValues(user, tableName, keyNames);
    if (isComplete(key)) {
      user.store.dispatch(
        redux.editTeamRow(tableName, key, pickValues(user, tableName, visibleNames)),
      );
    }
  },
};
