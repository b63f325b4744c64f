import { mapValues } from '../../domain';
import { rowsChanged } from '../actions';
import { selectTables } from '../selectors/tableSelectors';

export const createWriteContext = (services) => ({
  now: Date.now(),
  createId: services.crypto.createId,
});

/**
 * Dispatches the change set that `buildChanges(state, context)` returns, without the rows that are
 * unchanged, and returns it.
 */
export const commitChanges = (buildChanges) => (dispatch, getState, services) => {
  const tables = selectTables(getState());
  const changes = mapValues(
    buildChanges(getState(), createWriteContext(services)),
    (rows, tableName) => rows.filter((row) => row !== tables[tableName]?.[row.id]),
  );
  if (Object.values(changes).some((rows) => rows.length > 0)) dispatch(rowsChanged(changes));
  return changes;
};
